import type { Plane } from "@/geometry/types";
import type { ElevationSide } from "@/model/elevation-planes";
import type { ResolvedElement } from "@/model/resolved-elements";
import type { Project } from "@/model/schemas/project";
import type { LengthFormat } from "@/model/units";

export type TitleBlockField = "project" | "drawing" | "scale" | "unit" | "date" | "page";

/** The words of an exported drawing, in the user's language. */
export interface DrawingLabels {
  readonly date: string;
  readonly unitName: string;
  readonly getPlaneTitle: (plane: Plane) => string;
  readonly getSideTitle: (side: ElevationSide) => string;
  readonly getFieldCaption: (field: TitleBlockField) => string;
  readonly formatScale: (scale: number, paperName: string) => string;
}

/** The input of every exporter. */
export interface ExportSource {
  readonly project: Project;
  /** The elements of the visible layers. */
  readonly elements: readonly ResolvedElement[];
  readonly lengthFormat: LengthFormat;
  readonly labels: DrawingLabels;
}
