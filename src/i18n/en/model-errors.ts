import type { ImageErrorCode } from "@/formats/image-info";
import type { ModelErrorCode } from "@/formats/model-error";

export const modelErrors = {
  "model-unreadable": "This 3D model could not be read. Export it again as OBJ or USDZ.",
  "model-empty": "This model has no surfaces. Export it again as a polygon mesh.",
  "model-file-too-large":
    "This model is larger than {{maxMegabytes}} MB. Export it with less detail or smaller textures.",
  "model-unpacked-too-large":
    "This model unpacks to more than {{maxMegabytes}} MB. Export it with less detail or smaller textures.",
  "model-too-many-triangles":
    "This model has more than {{maxCount, number}} triangles. Export it with less detail.",
  "model-too-many-objects":
    "This model has more than {{maxCount, number}} parts. Merge some and export it again.",
  "model-face-too-detailed":
    "A face of this model has more than {{maxCount, number}} corners. Export it again with its faces triangulated.",
  "model-layer-missing":
    "This model needs “{{fileName}}”, which is not inside it. Export it again as one USDZ file.",
  "model-point-instancer":
    "This model has scattered copies (point instances), which Lintel cannot read. Export it again with instancing off.",
  "model-invalid-coordinates":
    "This model is damaged: some of its points are missing or out of range. Export it again.",
  "model-nothing-to-export":
    "There is nothing to export in 3D yet. Draw a wall or extrude a shape first.",
  "image-unreadable": "This picture could not be read. Use a PNG or JPEG.",
  "image-type-unsupported": "{{type}} pictures are not supported. Save this one as PNG or JPEG.",
  "image-too-large":
    "This picture is {{width}} × {{height}} pixels. Reduce it to {{maxSide}} or fewer on each side.",
} satisfies Record<ModelErrorCode | ImageErrorCode, string>;
