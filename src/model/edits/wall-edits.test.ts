import {
  createAxisScale,
  createRotation,
  createTranslation,
  createUniformScale,
} from "@/geometry/matrix4";
import { createRectangle } from "@/geometry/shapes";
import { WORLD_ORIGIN, X_AXIS } from "@/geometry/vector3";
import { buildDimension, buildProject, createSequentialIds } from "@test/builders";
import {
  buildOpening,
  buildRoom,
  buildRoomWalls,
  buildWalls,
  createIdentity,
  getRoomAreas,
  WALL_STYLE,
} from "@test/building-fixtures";
import { parsePoints } from "@test/points";

import { addElements, removeElements, replaceElements, transformElements } from "./element-edits";
import { addWalls, reshapeWalls, setWallLength } from "./wall-edits";
import { applyMaterialToRegion, splitWall } from "./wall-splitting";
import { findRoomRegion, resolveBuilding } from "../building/building-index";
import { getOpeningBounds } from "../building/opening-fit";
import { getOpeningSymbol } from "../building/opening-symbol";

const walls = buildRoomWalls();
const [southWall, eastWall, northWall, westWall] = walls;
const [partition] = buildWalls(parsePoints("2.8,0 2.8,3"));
const door = buildOpening(southWall.id);
const project = buildProject({ walls, openings: [door], rooms: [buildRoom()] });

function drawWalls(points, closed) {
  return addWalls(project, [{ points, closed, level: 0 }], WALL_STYLE, createIdentity);
}

function getDoorSpan(editedProject) {
  const { minX, maxX } = getOpeningBounds(resolveBuilding(editedProject).openings[0]);
  return [minX, maxX].map((x) => Number(x.toFixed(6)));
}

describe("drawing", () => {
  test.each([
    ["the same depth", 3, 7, 9],
    ["a greater depth", 4, 8, 12],
    ["a smaller depth", 2, 7, 6],
  ])("a second room of %s shares the wall between them", (_, depth, wallCount, area) => {
    const result = drawWalls(createRectangle([4.2, 0], [7.2, depth]), true);

    const rooms = [...result.rooms, buildRoom({ position: [5, 1] })];
    expect([result.walls.length, getRoomAreas({ ...result, rooms })]).toEqual([
      wallCount,
      [12, area],
    ]);
  });

  test("refuses a wall along an existing one", () => {
    expect(() => drawWalls(parsePoints("1,3 3,3"), false)).toThrow("wall-exists");
  });

  test("refuses a wall that ends in a doorway", () => {
    expect(() => drawWalls(parsePoints("1.2,0 1.2,3"), false)).toThrow("opening-crosses-junction");
  });
});

describe("joined walls", () => {
  test("a typed length keeps the room rectangular", () => {
    expect(getRoomAreas(setWallLength(project, southWall, 5, "end"))).toEqual([15]);
  });

  test("a moved corner takes the other wall with it", () => {
    expect(reshapeWalls(project, [{ ...northWall, start: [5, 3] }]).walls[1].end).toEqual([5, 3]);
  });

  test("a partition stretches to a wall that moves away", () => {
    const result = transformElements(
      addElements(project, [partition]),
      [northWall],
      createTranslation([0, 1, 0]),
    );

    expect(getRoomAreas(result)).toEqual([11.2]);
  });

  test("a door stays where it is when its wall grows at the start", () => {
    expect(
      getDoorSpan(transformElements(project, [westWall], createTranslation([-1, 0, 0]))),
    ).toEqual([1, 1.9]);
  });

  test("a room stays inside a wall that moves past its name", () => {
    expect(
      getRoomAreas(transformElements(project, [northWall], createTranslation([0, -2, 0]))),
    ).toEqual([4]);
  });

  test("a dimension follows an outer corner when the other wall thickens", () => {
    const dimension = buildDimension({
      start: [-0.2, -0.2],
      end: [4.2, -0.2],
      endElementId: southWall.id,
    });

    const result = reshapeWalls(addElements(project, [dimension]), [
      { ...eastWall, thickness: 0.5 },
    ]);

    expect(result.dimensions[0].end).toEqual([4.5, -0.2]);
  });
});

describe("openings", () => {
  test.each([
    ["shortening the wall", () => setWallLength(project, southWall, 1.5, "end")],
    ["lowering the wall", () => replaceElements(project, [{ ...southWall, height: 2 }])],
    ["moving the door", () => transformElements(project, [door], createTranslation([2.2, 0, 0]))],
  ])("refuses %s when the door would no longer fit", (_, edit) => {
    expect(edit).toThrow("opening-outside-face");
  });

  test("refuses two that overlap", () => {
    expect(() => addElements(project, [buildOpening(southWall.id, { offset: 1.5 })])).toThrow(
      "opening-overlaps-opening",
    );
  });

  test("is deleted with its wall", () => {
    expect(removeElements(project, [southWall]).openings).toEqual([]);
  });

  test("scales with its wall", () => {
    expect(
      getDoorSpan(transformElements(project, walls, createUniformScale(WORLD_ORIGIN, 2))),
    ).toEqual([2, 3.8]);
  });

  test("a mirrored room has the mirror image of its door's swing", () => {
    const result = transformElements(project, walls, createAxisScale([2, 0, 0], X_AXIS, -1));

    const leafTip = getOpeningSymbol(resolveBuilding(result).openings[0]).at(-1).points.at(-1);
    expect(leafTip).toEqual([expect.closeTo(2.965, 6), expect.closeTo(0.83, 6)]);
  });

  test("stays where it is when its wall is split", () => {
    expect(getDoorSpan(splitWall(project, southWall, [0.5], createSequentialIds()))).toEqual([
      1, 1.9,
    ]);
  });
});

test("refuses to tilt a wall", () => {
  expect(() => transformElements(project, walls, createRotation(WORLD_ORIGIN, X_AXIS, 90))).toThrow(
    "must-stay-upright",
  );
});

test("a material applied to a room stops at its partition", () => {
  const divided = addElements(project, [partition]);
  const region = findRoomRegion(divided, [1, 1], 0);

  const result = applyMaterialToRegion(
    divided,
    { region, level: 0 },
    "brick",
    createSequentialIds(),
  );

  const southParts = result.walls.filter(({ start, end }) => start[1] === 0 && end[1] === 0);
  expect(southParts.map(({ end, innerMaterialId }) => [end[0], innerMaterialId])).toEqual([
    [2.9, "brick"],
    [4, "plaster"],
  ]);
});
