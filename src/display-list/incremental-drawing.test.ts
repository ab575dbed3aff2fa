import fc from "fast-check";

import { createElevationPlane, GROUND_PLANE } from "@/geometry/plane";
import { getPolylineLength } from "@/geometry/segment";
import { createRectangle } from "@/geometry/shapes";
import { buildSolid } from "@test/builders";

import { DrawingIndex } from "./drawing-index";

/** Boxes that hide one another wholly, partly and in pairs. The last one crosses two others. */
const SOLIDS = [
  [0, 0, 3, 0.2, 3],
  [3, 0, 6, 0.2, 3],
  [1, 1, 5, 2, 1],
  [2, 3, 4, 4, 0.8],
  [4, 5, 5, 6, 0.5],
  [5, 3, 8, 4, 2],
  [2.5, 1.5, 3.5, 3.5, 0.9],
].map(([minX, minY, maxX, maxY, height]) =>
  buildSolid({ profile: createRectangle([minX, minY], [maxX, maxY]), height }),
);

const STEPS = fc.array(fc.record({ solids: fc.subarray(SOLIDS), queryX: fc.nat(8) }), {
  minLength: 2,
});

function measureVisibleEdges(index, { id }) {
  const outlines = index.getDrawing(id)?.outlines ?? [];
  return outlines.reduce((sum, outline) => sum + getPolylineLength(outline), 0).toFixed(3);
}

test.each([
  ["a plan", GROUND_PLANE],
  ["an elevation", createElevationPlane([0, -1, 0], [0, -1, 0])],
])("%s shows the same edges after any edits and queries as a new one", (_, plane) => {
  fc.assert(
    fc.property(STEPS, (steps) => {
      const index = new DrawingIndex(plane);
      for (const { solids, queryX } of steps) {
        index.setCollections([solids]);
        index.findDrawings({ minX: queryX, minY: 0, maxX: queryX + 1, maxY: 6 });
      }

      const newIndex = new DrawingIndex(plane, steps.at(-1).solids);
      expect(SOLIDS.map((solid) => measureVisibleEdges(index, solid))).toEqual(
        SOLIDS.map((solid) => measureVisibleEdges(newIndex, solid)),
      );
    }),
    { numRuns: 50 },
  );
});
