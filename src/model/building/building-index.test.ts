import fc from "fast-check";

import { composeMatrix2, transformPoint2, transformPoints2 } from "@/geometry/matrix2";
import { createRectangle } from "@/geometry/shapes";
import { buildProject, buildSolid, buildStroke } from "@test/builders";
import {
  buildOpening,
  buildRoom,
  buildRoomWalls,
  buildWalls,
  createIdentity,
  getRoomAreas,
} from "@test/building-fixtures";
import { parsePoints } from "@test/points";

import { replaceElements } from "../edits/element-edits";
import { diffByIdentity } from "../identity-cache";
import { resolveVisibleElements } from "../resolved-elements";
import { resolveBuilding } from "./building-index";
import { createRoomMolding, getBuiltInMoldingStyle, getMoldingLength } from "./molding";
import { getRoomSchedule } from "./room-schedule";

const NO_ASSETS = new Map();

describe("rooms", () => {
  test("measures to the inner faces at any rotation", () => {
    fc.assert(
      fc.property(fc.double({ min: -180, max: 180, noNaN: true }), (angle) => {
        const matrix = composeMatrix2([7, 2], angle);
        const walls = [
          ...buildWalls(transformPoints2(matrix, createRectangle([0, 0], [4, 3])), {}, true),
          ...buildWalls(transformPoints2(matrix, parsePoints("1,0 1,3"))),
        ];
        const rooms = [0.5, 2].map((x) => buildRoom({ position: transformPoint2(matrix, [x, 1]) }));

        expect(getRoomAreas(buildProject({ walls, rooms }))).toEqual([3, 8.4]);
      }),
    );
  });

  test("counts a doorway as closed", () => {
    const walls = buildRoomWalls();
    const project = buildProject({
      walls,
      openings: [buildOpening(walls[0].id)],
      rooms: [buildRoom()],
    });

    expect(getRoomAreas(project)).toEqual([12]);
  });

  test("leaves out a column but not a slab", () => {
    const solids = [
      buildSolid({ profile: createRectangle([0.5, 0.5], [1, 1]) }),
      buildSolid({ profile: createRectangle([1.5, 1], [3, 2]), height: 0.1 }),
    ];

    expect(
      getRoomAreas(buildProject({ walls: buildRoomWalls(), solids, rooms: [buildRoom()] })),
    ).toEqual([11.75]);
  });

  test("ends at a line across an open plan", () => {
    const strokes = [
      buildStroke({
        points: parsePoints("3,0 3,3"),
        closed: false,
      }),
    ];

    expect(
      getRoomAreas(buildProject({ walls: buildRoomWalls(), strokes, rooms: [buildRoom()] })),
    ).toEqual([9]);
  });

  test("has no area once a wall is missing", () => {
    expect(
      getRoomAreas(buildProject({ walls: buildRoomWalls().slice(1), rooms: [buildRoom()] })),
    ).toEqual([null]);
  });

  test("counts two rooms in one region once in the total", () => {
    const rooms = [buildRoom(), buildRoom({ position: [1, 1] })];

    const schedule = getRoomSchedule(
      resolveBuilding(buildProject({ walls: buildRoomWalls(), rooms })).rooms,
    );

    expect(schedule.totalArea).toBeCloseTo(12, 6);
  });
});

describe("moldings", () => {
  function resolveRoomMolding(profile) {
    const walls = buildRoomWalls({ height: 2.5 });
    const room = buildRoom();
    const openings = [buildOpening(walls[0].id), buildOpening(walls[2].id, { kind: "window" })];
    const moldings = [createRoomMolding(createIdentity(), room, getBuiltInMoldingStyle(profile))];
    return resolveBuilding(buildProject({ walls, openings, rooms: [room], moldings })).moldings[0];
  }

  test.each([
    ["skirting", "the door and its architrave", 13],
    ["dado-rail", "the door and the window", 11.8],
    ["cove-cornice", "nothing", 14],
  ])("a %s stops at %s", (profile, _, expectedLength) => {
    expect(getMoldingLength(resolveRoomMolding(profile))).toBeCloseTo(expectedLength, 4);
  });

  test("a cornice hangs from the height of the walls", () => {
    expect(resolveRoomMolding("cove-cornice").baseLevel).toBe(2.4);
  });
});

test("an opening whose host is missing is left out", () => {
  expect(resolveBuilding(buildProject({ openings: [buildOpening("missing")] })).openings).toEqual(
    [],
  );
});

test("a molding whose room is missing has no runs", () => {
  const moldings = [
    createRoomMolding(createIdentity(), buildRoom(), getBuiltInMoldingStyle("skirting")),
  ];

  expect(resolveBuilding(buildProject({ moldings })).moldings[0].runs).toEqual([]);
});

test("moving a window changes the identity of that window and its wall only", () => {
  const walls = buildRoomWalls();
  const openings = [0, 1].map((index) => buildOpening(walls[index].id, { kind: "window" }));
  const project = buildProject({ walls, openings, rooms: [buildRoom()] });
  const before = resolveVisibleElements(project, NO_ASSETS);

  const after = resolveVisibleElements(
    replaceElements(project, [{ ...openings[0], offset: 2 }]),
    NO_ASSETS,
  );

  expect(diffByIdentity(before, after).added.map(({ id }) => id)).toEqual([
    walls[0].id,
    openings[0].id,
  ]);
});
