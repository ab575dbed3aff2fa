import { PathWriter } from "@/display-list/picture/path-writer";
import type { Picture, PicturePath, PictureText } from "@/display-list/picture/types";
import { composeMatrix2, transformPoint2 } from "@/geometry/matrix2";
import type { Contour, Point2, Size } from "@/geometry/types";

import { PAPER_PALETTE, POINTS_PER_MILLIMETER } from "./paper";

export const MILLIMETERS_TO_POINTS = composeMatrix2([0, 0], 0, POINTS_PER_MILLIMETER);

type TextStyle = Pick<PictureText, "fontSize"> &
  Partial<Pick<PictureText, "anchor" | "color" | "isBold">>;

/** Collects a page's frame. Positions are in millimetres; line widths and font sizes in points. */
export class FramePainter {
  private readonly shapes: PicturePath[] = [];
  private readonly texts: PictureText[] = [];

  /** `pageSize` is in points. */
  constructor(private readonly pageSize: Size) {}

  getPicture(): Picture {
    return { shapes: this.shapes, texts: this.texts };
  }

  addContour(boundary: Contour, strokeWidth: number, { isFilled = false } = {}): void {
    const { ink } = PAPER_PALETTE;
    const writer = new PathWriter({
      matrix: MILLIMETERS_TO_POINTS,
      size: this.pageSize,
      medium: "paper",
    });
    writer.addPolygon({ boundary, holes: [] });
    const style = { stroke: ink, strokeWidth, fill: isFilled ? ink : undefined };
    this.shapes.push({ kind: "path", pathData: writer.getPathData(), style });
  }

  addText(text: string, position: Point2, style: TextStyle): void {
    this.texts.push({
      text,
      position: transformPoint2(MILLIMETERS_TO_POINTS, position),
      anchor: "start",
      rotation: 0,
      color: PAPER_PALETTE.ink,
      ...style,
    });
  }
}
