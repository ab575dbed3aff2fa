import RBush from "rbush";

import { transformBounds } from "@/geometry/bounds";
import { composeMatrix2 } from "@/geometry/matrix2";
import type { Bounds, Point2 } from "@/geometry/types";
import { addVectors } from "@/geometry/vector2";
import { CAP_HEIGHT_RATIO, estimateTextWidth } from "@/model/label";

import type { PictureText } from "./types";

/** Further away, a text would no longer be read as belonging to its dimension. */
const MAX_STEP_COUNT = 2;

/** A text that can move by `step` to clear others of its kind. */
export interface MovableText extends PictureText {
  readonly step: Point2;
}

function isMovable(text: PictureText): text is MovableText {
  return "step" in text;
}

function getLineBounds({ text, fontSize, rotation }: MovableText, position: Point2): Bounds {
  const halfWidth = estimateTextWidth(text, fontSize) / 2;
  const bounds = { minX: -halfWidth, minY: -fontSize * CAP_HEIGHT_RATIO, maxX: halfWidth, maxY: 0 };
  return transformBounds(composeMatrix2(position, rotation), bounds);
}

/** Staggers the movable texts that would overlap, as in a chain of short dimensions. */
export function separateTexts(texts: readonly PictureText[]): PictureText[] {
  const occupiedBounds = new RBush<Bounds>();
  return texts.map((text) => {
    if (!isMovable(text)) return text;
    let { position } = text;
    for (
      let count = 0;
      count < MAX_STEP_COUNT && occupiedBounds.collides(getLineBounds(text, position));
      count++
    ) {
      position = addVectors(position, text.step);
    }
    occupiedBounds.insert(getLineBounds(text, position));
    return { ...text, position };
  });
}
