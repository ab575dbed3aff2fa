import { isDxfElement } from "@/formats/dxf/writer/build-views";
import type { DxfOptions } from "@/formats/dxf/writer/write-dxf";
import type { ExportSource } from "@/formats/export-source";
import { getElementMesh } from "@/meshes/element-mesh";
import type { ResolvedElement } from "@/model/resolved-elements";

/** The rows of the Export sheet, by file extension. */
export const EXPORT_FORMATS = ["rjproject", "dxf", "pdf", "usdz", "png"] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

function hasSurfaces(element: ResolvedElement): boolean {
  return getElementMesh(element).surfaces.length > 0;
}

/** Returns the code of the error that says why a file would be empty, or null if it would not. */
export function getEmptyErrorCode(
  format: ExportFormat,
  { elements }: ExportSource,
  options: DxfOptions,
) {
  switch (format) {
    case "rjproject":
      return null;
    case "dxf": {
      const hasEntities = elements.some((element) =>
        isDxfElement(element, options.includesOutlines),
      );
      return hasEntities ? null : "dxf-nothing-to-export";
    }
    case "pdf":
      return elements.length > 0 ? null : "pdf-nothing-to-export";
    case "usdz":
      return elements.some(hasSurfaces) ? null : "model-nothing-to-export";
    case "png":
      return elements.some(hasSurfaces) ? null : "render-empty";
  }
}
