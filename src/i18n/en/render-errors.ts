import type { RenderErrorCode } from "@/model/render-error";

export const renderErrors = {
  "material-image-unreadable": "That file could not be read as a picture. Choose a PNG or a JPEG.",
  "render-empty": "There is nothing to render yet. Draw walls or extrude a shape first.",
  "render-failed": "The picture could not be made. Please try again.",
} satisfies Record<RenderErrorCode, string>;
