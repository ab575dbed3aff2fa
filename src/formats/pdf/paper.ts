import type { Palette, Picture } from "@/display-list/picture/types";
import type { Bounds, Size } from "@/geometry/types";

export const POINTS_PER_MILLIMETER = 72 / 25.4;

export const PAPER_NAMES = ["A4", "A3", "A2", "Letter", "Tabloid"] as const;
export const ORIENTATIONS = ["landscape", "portrait"] as const;

export type PaperName = (typeof PAPER_NAMES)[number];
export type Orientation = (typeof ORIENTATIONS)[number];

/** Paper is white whatever the project's background. */
export const PAPER_PALETTE: Palette = { ink: "#1C1C1E", paper: "#FFFFFF", muted: "#5C5C61" };

/** The short and the long side, in millimetres. */
const PAPER_SIDES: Record<PaperName, readonly [number, number]> = {
  A4: [210, 297],
  A3: [297, 420],
  A2: [420, 594],
  Letter: [215.9, 279.4],
  Tabloid: [279.4, 431.8],
};

/** One page, for the preview and the file alike: in points, with Y down. */
export interface Page {
  readonly title: string;
  readonly size: Size;
  readonly drawing: Picture;
  /** `drawing` is clipped to it. */
  readonly drawingArea: Bounds;
  /** The border, title block, scale bar and north arrow. */
  readonly frame: Picture;
}

/** In millimetres. */
export function getPaperSize(paperName: PaperName, orientation: Orientation): Size {
  const [shortSide, longSide] = PAPER_SIDES[paperName];
  return orientation === "landscape"
    ? { width: longSide, height: shortSide }
    : { width: shortSide, height: longSide };
}

export function toPointSize({ width, height }: Size): Size {
  return { width: width * POINTS_PER_MILLIMETER, height: height * POINTS_PER_MILLIMETER };
}
