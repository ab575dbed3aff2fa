// These results are derived whenever a project opens, so an exception would keep it from opening.

import polygonClipping from "polygon-clipping";

import { GROUND_PLANE } from "@/geometry/plane";
import { createRectangle } from "@/geometry/shapes";
import { getElementMesh } from "@/meshes/element-mesh";
import { resolveBuilding } from "@/model/building/building-index";
import { createFurniture } from "@/model/furniture/placement";
import { buildProject, buildSolid } from "@test/builders";
import {
  buildOpening,
  buildRoom,
  buildRoomWalls,
  createIdentity,
  getRoomAreas,
} from "@test/building-fixtures";
import { FRONT_PLANE } from "@test/mesh-builders";

import { DrawingIndex } from "./drawing-index";

beforeAll(() => {
  for (const operation of ["union", "difference"]) {
    jest.spyOn(polygonClipping, operation).mockImplementation(() => {
      throw new Error("Unable to find segment");
    });
  }
});

test("a room still leaves out its column", () => {
  const solids = [buildSolid({ profile: createRectangle([0.5, 0.5], [1, 1]) })];
  const project = buildProject({ walls: buildRoomWalls(), solids, rooms: [buildRoom()] });

  expect(getRoomAreas(project)).toEqual([11.75]);
});

test.each(["door", "window"])("a %s is a plain opening", (kind) => {
  const walls = buildRoomWalls();
  const project = buildProject({ walls, openings: [buildOpening(walls[0].id, { kind })] });

  expect(getElementMesh(resolveBuilding(project).openings[0]).surfaces).toEqual([]);
});

test("an opening through a solid's profile does not fit", () => {
  const solid = buildSolid({ plane: FRONT_PLANE, height: 0.2 });
  const face = { ringIndex: 0, segmentIndex: null, rotation: 0 };
  const project = buildProject({ solids: [solid], openings: [buildOpening(solid.id, { face })] });

  expect(resolveBuilding(project).failures).toMatchObject([{ code: "opening-outside-face" }]);
});

test("furniture still has an outline in plan", () => {
  const table = createFurniture(createIdentity(), "dining-table", 0, [0, 0]);

  expect(new DrawingIndex(GROUND_PLANE, [table]).getBounds()).toEqual({
    minX: -0.8,
    minY: -0.45,
    maxX: 0.8,
    maxY: 0.45,
  });
});
