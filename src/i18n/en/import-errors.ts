import type { ImportErrorCode } from "@/model/import-error";

export const importErrors = {
  "import-file-empty": "This file is empty. Download or save it again.",
  "import-file-unreadable":
    "This file could not be read. Save it on this device, then choose it under Import.",
  "import-too-large": "This is more than {{maxMegabytes}} MB, which is too large to import.",
  "import-type-unsupported":
    "Lintel cannot import {{type}} files. Choose a DXF drawing, an OBJ or USDZ model, a PNG or JPEG picture, or a Lintel package.",
  "import-type-unknown":
    "This file is not a DXF drawing, an OBJ or USDZ model, a PNG or JPEG picture, or a Lintel package.",
  "import-several-files":
    "Choose one file at a time. Only an OBJ model takes its MTL file and textures with it.",
  "import-obj-missing": "An MTL file holds only materials. Choose it together with its OBJ model.",
  "import-open-project-unsaved":
    "The open project could not be saved, so it stays open. Free some space and try again.",
  "import-conversion-too-large":
    "Up to {{maxElementCount, number}} lines and texts with {{maxPointCount, number}} points can be converted. Hide some of the drawing’s layers first.",
} satisfies Record<ImportErrorCode, string>;
