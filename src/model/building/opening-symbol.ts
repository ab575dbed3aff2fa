import type { Point2, Polyline } from "@/geometry/types";

import { getDoorSymbol } from "./door-shapes";
import { type ResolvedOpening, toPlanPoint } from "./opening-fit";
import { getWindowSymbol } from "./opening-shapes";

/** Returns the symbol with x along the opening and y behind its front face. */
function getLocalSymbol(opening: ResolvedOpening): Polyline[] {
  const { width, depth } = opening;
  switch (opening.kind) {
    case "door":
      return getDoorSymbol({ ...opening, wallThickness: depth });
    case "window":
      return getWindowSymbol({ width, wallThickness: depth }).map(({ points, closed }) => ({
        points: points.map(([x, y]): Point2 => [x, opening.swing === "front" ? y : depth - y]),
        closed,
      }));
    case "opening":
      return [0, depth].map((y) => ({
        points: [0, width].map((x): Point2 => [x, y]),
        closed: false,
      }));
  }
}

/** Returns the plan symbol in world X and Y. A door's first two lines are its jambs. */
export function getOpeningSymbol(opening: ResolvedOpening): Polyline[] {
  return getLocalSymbol(opening).map(({ points, closed }) => ({
    points: points.map((point) => toPlanPoint(opening, point)),
    closed,
  }));
}
