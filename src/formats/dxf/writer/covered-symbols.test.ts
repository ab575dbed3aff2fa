import { getBounds } from "@/geometry/bounds";
import { getPolylineLength } from "@/geometry/segment";
import { createRectangle } from "@/geometry/shapes";
import { buildLayer } from "@test/builders";
import { runToCompletion } from "@test/run-to-completion";

import { getShapeLines, removeCoveredLines } from "./covered-symbols";

const layers = [buildLayer({ id: "lower", order: 0 }), buildLayer({ id: "upper", order: 1 })];

function buildSymbol(corner, oppositeCorner, stackingOrder, { layerId = "lower", ...style } = {}) {
  const boundary = createRectangle(corner, oppositeCorner);
  const polygons = [{ boundary, holes: [] }];
  return {
    element: { layerId },
    bounds: getBounds(boundary),
    items: [{ kind: "shape", pass: "symbol", polygons, stroke: "muted", fill: "paper", ...style }],
    stackingOrder,
  };
}

/** Returns the lengths of the lines that remain of each symbol. */
function getLineLengths(...symbols) {
  return runToCompletion(removeCoveredLines(symbols, layers)).map(({ items }) =>
    items.flatMap(getShapeLines).map(getPolylineLength),
  );
}

const table = buildSymbol([0, 0], [4, 4], 0.75);

test("removes the part of a symbol that a higher one covers", () => {
  expect(getLineLengths(table, buildSymbol([-1, 1], [1, 2], 0.45))).toEqual([[16], [3]]);
});

test("removes a symbol that is covered completely", () => {
  expect(getLineLengths(table, buildSymbol([1, 1], [2, 2], 0.45))).toEqual([[16], []]);
});

test("keeps symbols whole that only touch", () => {
  expect(getLineLengths(table, buildSymbol([4, 1], [5, 2], 0.45))).toEqual([[16], [4]]);
});

test("keeps what lies under an unfilled symbol", () => {
  const wallCabinet = buildSymbol([-1, 1], [1, 2], 2, { fill: undefined });

  expect(getLineLengths(table, wallCabinet)).toEqual([[16], [6]]);
});

test("puts a symbol of a higher layer on top, as the canvas does", () => {
  const chair = buildSymbol([-1, 1], [1, 2], 0.45, { layerId: "upper" });

  expect(getLineLengths(table, chair)).toEqual([[15], [6]]);
});
