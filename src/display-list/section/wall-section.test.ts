import fc from "fast-check";

import { createGroundPlane } from "@/geometry/plane";
import { getPolygonArea } from "@/geometry/polygon";
import { getPolylineLength } from "@/geometry/segment";
import { getElementMesh } from "@/meshes/element-mesh";
import { resolveBuilding } from "@/model/building/building-index";
import { OPENING_SHAPES } from "@/model/building/opening-shapes";
import { buildProject } from "@test/builders";
import { buildOpening, buildWalls } from "@test/building-fixtures";
import { toPoints } from "@test/points";

import { createDrawingView } from "../drawing-view";
import { projectMesh } from "./project-mesh";
import { findVisibleEdges } from "./visible-edges";
import { projectWallInPlan } from "./wall-section";

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** The sum of the cut's x coordinates tells where along the wall an opening lies. */
function measureProjection(projection) {
  return [
    sumValues(projection.cutPolygons.map(getPolygonArea)),
    sumValues(projection.cutPolygons.flatMap(({ boundary }) => boundary.map(([x]) => x))),
    sumValues(findVisibleEdges(projection, []).map(getPolylineLength)),
  ];
}

test("the plan of a wall equals the section of its mesh", () => {
  const inputs = fc.record({
    alignment: fc.constantFrom("inner", "center", "outer"),
    shape: fc.constantFrom(...OPENING_SHAPES),
    sill: fc.constantFrom(0, 0.9, 1.2, 1.4),
    planLevel: fc.constantFrom(-0.3, 0, 1, 3),
  });

  fc.assert(
    fc.property(inputs, ({ alignment, shape, sill, planLevel }) => {
      const walls = buildWalls(toPoints(0, 3, 0, 0, 4, 1, 5, 4), { alignment });
      const openings = [buildOpening(walls[1].id, { kind: "window", shape, sill, height: 1.4 })];
      const wall = resolveBuilding(buildProject({ walls, openings })).walls[1];
      const view = createDrawingView(createGroundPlane(planLevel));
      const meshSection = projectMesh(getElementMesh(wall), view.plane, view.cutDistance);

      expect(measureProjection(projectWallInPlan(wall, view))).toEqual(
        measureProjection(meshSection).map((value) => expect.closeTo(value, 5)),
      );
    }),
  );
});
