import { createGroundPlane } from "@/geometry/plane";
import { createRectangle } from "@/geometry/shapes";
import { buildImportedAsset, buildSolid, buildStroke } from "@test/builders";
import { buildDxfLine, buildDxfText, parseDxfEntities } from "@test/dxf-builder";
import { buildExportSource } from "@test/export-sources";
import { FRONT_PLANE } from "@test/mesh-builders";
import { runToCompletion } from "@test/run-to-completion";

import { DEFAULT_PAGE_SETUP, layOutPages } from "./page-layout";

function layOutProject(project, setup = {}, assetContents?) {
  const source = buildExportSource(project, assetContents);
  return runToCompletion(layOutPages(source, { ...DEFAULT_PAGE_SETUP, ...setup }));
}

function layOutRectangle(size, setup = {}) {
  return layOutProject(
    { strokes: [buildStroke({ points: createRectangle([0, 0], size) })] },
    setup,
  );
}

const getTitles = (layout) => layout.contents.map((content) => content.title);

test.each([
  [[4, 3], 20, "landscape"],
  [[15, 10], 50, "landscape"],
  [[10, 15], 50, "portrait"],
  [[30, 20], 100, "landscape"],
])("fits a plan of %j m on A3 at 1:%d, %s", (size, scale, orientation) => {
  expect(layOutRectangle(size)).toMatchObject({ scale, orientation, doesFit: true });
});

test("reports a chosen scale at which the plan does not fit", () => {
  expect(layOutRectangle([30, 20], { scale: 50 })).toMatchObject({
    scale: 50,
    bestScale: 100,
    doesFit: false,
  });
});

test("reports a plan that fits at no standard scale", () => {
  expect(layOutRectangle([900, 600])).toMatchObject({ scale: 500, doesFit: false });
});

test("fits the text of an imported drawing as well as its lines", () => {
  const drawing = parseDxfEntities(
    buildDxfLine([0, 0], [4, 0]),
    buildDxfText("Note", { 10: [30, 0] }),
  );
  const asset = buildImportedAsset();
  const assetContents = new Map([[asset.storedPath, { kind: "drawing", drawing }]]);

  expect(layOutProject({ importedAssets: [asset] }, {}, assetContents).scale).toBe(100);
});

test("has the plan of each storey, then each elevation that was drawn on", () => {
  const layout = layOutProject({
    strokes: [buildStroke({ plane: FRONT_PLANE })],
    solids: [buildSolid({ plane: createGroundPlane(3) }), buildSolid()],
  });

  expect(getTitles(layout)).toEqual(["Plan", "Plan at 3.00 m", "Front elevation"]);
});

test("gives a slab just below the ground no plan of its own", () => {
  const solids = [buildSolid(), buildSolid({ plane: createGroundPlane(-0.2), height: 0.2 })];

  expect(getTitles(layOutProject({ solids }))).toEqual(["Plan"]);
});

test("puts a chosen side after the plan", () => {
  const layout = layOutProject({ solids: [buildSolid()] }, { viewIds: ["left", "plane-0"] });

  expect(getTitles(layout)).toEqual(["Plan", "Left elevation"]);
});

test("has no plan for a project that is drawn only in elevation", () => {
  const layout = layOutProject({ strokes: [buildStroke({ plane: FRONT_PLANE })] });

  expect(getTitles(layout)).toEqual(["Front elevation (0.00 m)"]);
});
