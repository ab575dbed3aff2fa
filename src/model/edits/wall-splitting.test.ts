import { createElevationPlane } from "@/geometry/plane";
import { buildDimension, buildLayer, buildProject, createSequentialIds } from "@test/builders";
import { buildOpening, buildRoomWalls } from "@test/building-fixtures";

import { splitWall } from "./wall-splitting";

const walls = buildRoomWalls();
const eastWall = walls[1];

function splitEastWall(fields) {
  return splitWall(
    buildProject({ walls, ...fields }),
    eastWall,
    [0.5],
    createSequentialIds("part"),
  );
}

test("a dimension on an elevation passes to the part that holds its end", () => {
  const plane = createElevationPlane([4, 0, 0], [1, 0, 0]);
  const dimension = buildDimension({ plane, end: [3, 0], endElementId: eastWall.id });

  expect(splitEastWall({ dimensions: [dimension] }).dimensions[0].endElementId).toBe("part-1");
});

test.each([{ visible: false }, { locked: true }])(
  "a door on a layer with %j passes to its part",
  (layerFields) => {
    const { openings } = splitEastWall({
      layers: [buildLayer(), buildLayer({ id: "doors", ...layerFields })],
      openings: [buildOpening(eastWall.id, { layerId: "doors" })],
    });

    expect(openings).toMatchObject([{ hostId: "part-1", offset: 0.5 }]);
  },
);
