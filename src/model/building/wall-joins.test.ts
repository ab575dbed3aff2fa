import fc from "fast-check";

import { getBounds } from "@/geometry/bounds";
import { getPolygonArea, getSignedArea } from "@/geometry/polygon";
import { unitePolygons } from "@/geometry/polygon-boolean";
import { getUnitVector, scaleVector } from "@/geometry/vector2";
import { buildProject } from "@test/builders";
import { buildRoomWalls, buildWalls } from "@test/building-fixtures";
import { parsePoints } from "@test/points";

import { resolveBuilding } from "./building-index";

function resolveWalls(walls) {
  return resolveBuilding(buildProject({ walls })).walls;
}

test.each([
  ["inner", parsePoints("-0.2,-0.2 4.2,-0.2 4,0 0,0")],
  ["center", parsePoints("-0.1,-0.1 4.1,-0.1 3.9,0.1 0.1,0.1")],
  ["outer", parsePoints("0,0 4,0 3.8,0.2 0.2,0.2")],
])("mitres a room whose line follows the %s of its walls", (alignment, expected) => {
  expect(resolveWalls(buildRoomWalls({ alignment }))[0].footprint).toEqual(expected);
});

test("builds outside a room that is drawn clockwise", () => {
  const walls = resolveWalls(buildWalls(parsePoints("0,0 0,3 4,3 4,0"), {}, true));

  expect(getBounds(walls.flatMap(({ footprint }) => footprint))).toEqual({
    minX: -0.2,
    minY: -0.2,
    maxX: 4.2,
    maxY: 3.2,
  });
});

test("ends a T-junction at the near face of the other wall", () => {
  const walls = resolveWalls([...buildRoomWalls(), ...buildWalls(parsePoints("1,-0.2 1,3.1"))]);

  expect(walls[4].footprint).toEqual(parsePoints("1.2,0 1.2,3 1,3 1,0"));
});

test("measures a junction from the start of the wall that it meets", () => {
  const walls = resolveWalls([...buildRoomWalls(), ...buildWalls(parsePoints("1,0 1,3"))]);

  expect(walls[0].junctions).toEqual([{ side: "inner", interval: [1, 1.2], height: 2.8 }]);
});

test("has a junction on each face at a crossing", () => {
  const walls = resolveWalls([
    ...buildWalls(parsePoints("0,0 4,0")),
    ...buildWalls(parsePoints("1,-2 1,2")),
  ]);

  expect(walls[0].junctions.map(({ side, interval }) => [side, ...interval])).toEqual([
    ["outer", 1, 1.2],
    ["inner", 1, 1.2],
  ]);
});

test("gives the whole corner to the higher of two walls", () => {
  const [high, low] = buildWalls(parsePoints("0,0 4,0 4,3"));

  const walls = resolveWalls([high, { ...low, height: 1 }]);

  expect(walls.map(({ faceIntervals }) => faceIntervals.inner)).toEqual(parsePoints("0,4.2 0,3"));
});

test("bevels a corner whose mitre would be a long spike", () => {
  const walls = resolveWalls(buildWalls(parsePoints("0,0 6,0 0,1")));

  expect(getBounds(walls.flatMap(({ footprint }) => footprint)).maxX).toBeLessThan(6.1);
});

test("walls that meet at any angles form one body and do not overlap", () => {
  const spokes = fc.array(
    fc.record({
      turn: fc.integer({ min: 25, max: 80 }),
      thickness: fc.constantFrom(0.1, 0.2, 0.3),
    }),
    { minLength: 2, maxLength: 4 },
  );

  fc.assert(
    fc.property(spokes, (items) => {
      let angle = 0;
      const walls = items.flatMap(({ turn, thickness }) => {
        angle += turn;
        return buildWalls([[0, 0], scaleVector(getUnitVector(angle), 4)], {
          thickness,
          alignment: "center",
        });
      });

      const footprints = resolveWalls(walls).map(({ footprint }) => footprint);

      const union = unitePolygons(footprints.map((boundary) => ({ boundary, holes: [] })));
      const areaSum = footprints.reduce(
        (sum, contour) => sum + Math.abs(getSignedArea(contour)),
        0,
      );
      expect(union.map(getPolygonArea)).toEqual([expect.closeTo(areaSum, 3)]);
    }),
  );
});

test("of two junctions with a common end, the shorter comes first even if it was drawn last", () => {
  const [wall] = buildWalls(parsePoints("0,0 4,0"));
  const partitions = [0.3, 0.1].flatMap((thickness) =>
    buildWalls(parsePoints("2,3 2,0"), { thickness }),
  );

  const [{ junctions }] = resolveWalls([wall, ...partitions]);

  expect(junctions.map(({ interval }) => interval)).toEqual(parsePoints("1.9,2 1.7,2"));
});
