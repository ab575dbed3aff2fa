import { ExpectedError } from "./expected-error";

export type RenderErrorCode = "material-image-unreadable" | "render-empty" | "render-failed";

export class RenderError extends ExpectedError<RenderErrorCode> {}
