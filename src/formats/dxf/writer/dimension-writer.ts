import {
  getDimensionText,
  layOutDimensionLines,
  layOutDimensionText,
} from "@/display-list/picture/paint-dimension";
import type { DimensionItem, TextItem } from "@/display-list/types";
import type { Point2 } from "@/geometry/types";
import {
  addScaledVector,
  addVectors,
  arePointsEqual,
  getAngle,
  getDirection,
  getDistance,
  getPerpendicular,
  getUnitVector,
} from "@/geometry/vector2";
import { CAP_HEIGHT_RATIO } from "@/model/label";
import type { LengthFormat } from "@/model/units";

import { encodeDimensionText } from "./encode-strings";
import type { GroupWriter } from "./group-writer";
import { beginEntity, type EntityStyle, writePolyline, writeText } from "./write-entities";
import { DEFAULT_LAYER_NAME, DIMENSION_STYLE } from "./write-tables";

const BLOCK_IS_ANONYMOUS = 1;
const ROTATED_DIMENSION = 0;

/** Converts between the drawing's coordinates and those of the layout, whose Y points down. */
function flipPoint(point: Point2): Point2 {
  return [point[0], -point[1]];
}

/** Writes each dimension as a DIMENSION entity and the block that holds its graphics. */
export class DimensionWriter {
  private blockCount = 0;

  /** `fontSize` is in metres. */
  constructor(
    private readonly blocks: GroupWriter,
    private readonly entities: GroupWriter,
    private readonly fontSize: number,
    private readonly lengthFormat: LengthFormat,
  ) {}

  /** Writes the dimension moved by `offset`. */
  addDimension(item: DimensionItem, offset: Point2, style: EntityStyle): void {
    const [origins, ends] = [item.measuredSegment, item.dimensionLine].map(({ start, end }) => [
      addVectors(start, offset),
      addVectors(end, offset),
    ]);
    const text = this.layOutText(ends, item.textOverride);
    const blockName = `*D${++this.blockCount}`;

    beginEntity(this.blocks, "BLOCK", { layerName: DEFAULT_LAYER_NAME })
      .addString(2, blockName)
      .addNumber(70, BLOCK_IS_ANONYMOUS)
      .addPoint(10, [0, 0])
      .addString(3, blockName);
    this.addLines(origins, ends, style);
    writeText(this.blocks, text, style);
    beginEntity(this.blocks, "ENDBLK", { layerName: DEFAULT_LAYER_NAME });

    beginEntity(this.entities, "DIMENSION", style)
      .addString(2, blockName)
      .addString(3, DIMENSION_STYLE)
      .addPoint(10, ends[1])
      .addPoint(11, text.center)
      .addNumber(70, ROTATED_DIMENSION)
      .addPoint(13, origins[0])
      .addPoint(14, origins[1])
      .addNumber(50, getAngle(getDirection(ends[0], ends[1])));
    if (item.textOverride !== null) {
      this.entities.addString(1, encodeDimensionText(item.textOverride));
    }
  }

  private addLines(origins: readonly Point2[], ends: readonly Point2[], style: EntityStyle): void {
    const layout = layOutDimensionLines(origins.map(flipPoint), ends.map(flipPoint), this.fontSize);
    for (const { start, end } of [...layout.lines, ...layout.ticks]) {
      if (arePointsEqual(start, end)) continue;
      writePolyline(this.blocks, { points: [start, end].map(flipPoint), closed: false }, style);
    }
  }

  private layOutText([start, end]: readonly Point2[], textOverride: string | null): TextItem {
    const { position, rotation } = layOutDimensionText(flipPoint(start), flipPoint(end), {
      fontSize: this.fontSize,
    });
    const height = this.fontSize * CAP_HEIGHT_RATIO;
    const upward = getPerpendicular(getUnitVector(-rotation));
    return {
      kind: "text",
      text: getDimensionText(getDistance(start, end), textOverride, this.lengthFormat),
      center: addScaledVector(flipPoint(position), upward, height / 2),
      height,
      rotation: -rotation,
    };
  }
}
