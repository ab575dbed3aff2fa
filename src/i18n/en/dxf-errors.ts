import type { DxfErrorCode } from "@/formats/dxf/dxf-error";

export const dxfErrors = {
  "dxf-too-large":
    "This drawing is over {{maxMegabytes}} MB. Save only the part that you need and try again.",
  "dxf-is-dwg": "This is a DWG file. Save it as DXF in your CAD program and import that.",
  "dxf-unrecognized": "This file is not a DXF drawing",
  "dxf-malformed": "This drawing is damaged. Save it again from your CAD program.",
  "dxf-incomplete": "This drawing is incomplete: its end is missing. Download or save it again.",
  "dxf-empty": "This drawing has nothing in its model space. Layout sheets are not imported.",
  "dxf-entities-unsupported":
    "This drawing has only objects that Lintel cannot import ({{types}}). Explode them into lines in your CAD program and save it again.",
  "dxf-block-self-reference":
    "The block “{{blockName}}” contains itself. Repair the drawing in your CAD program and save it again.",
  "dxf-block-nesting-too-deep":
    "This drawing has blocks nested more than {{maxDepth}} deep. Explode some of them and save it again.",
  "dxf-expansion-too-large":
    "This drawing has too much detail to open. Save only the part that you need and try again.",
  "dxf-coordinate-invalid":
    "This drawing has an object whose position or size is unreadable or far too large. Remove it in your CAD program and save again.",
} satisfies Record<DxfErrorCode, string>;
