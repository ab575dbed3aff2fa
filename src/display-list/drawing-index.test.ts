import { createTranslation } from "@/geometry/matrix4";
import { createElevationPlane, createGroundPlane, GROUND_PLANE } from "@/geometry/plane";
import { getPolylineLength } from "@/geometry/segment";
import { buildDimension, buildSolid, buildStroke } from "@test/builders";
import { runToCompletion } from "@test/run-to-completion";

import { DrawingIndex } from "./drawing-index";

const FRONT_PLANE = createElevationPlane([0, -1, 0], [0, -1, 0]);
const frontBox = buildSolid({ height: 4 });
const rearBox = buildSolid({ transform: createTranslation([2, 5, 0]) });

const getVisibleLength = (index, element) =>
  index
    .getDrawing(element.id)
    .outlines.reduce((sum, outline) => sum + getPolylineLength(outline), 0);

test("an update keeps the drawings of unchanged elements", () => {
  const stroke = buildStroke();
  const index = new DrawingIndex(GROUND_PLANE, [stroke]);
  const drawing = index.getDrawing(stroke.id);

  index.setCollections([[buildStroke(), stroke]]);

  expect(index.getDrawing(stroke.id)).toBe(drawing);
});

test("a removed element is no longer found", () => {
  const index = new DrawingIndex(GROUND_PLANE, [buildStroke()]);

  index.setCollections([[]]);

  expect(index.findDrawings({ minX: -9, minY: -9, maxX: 9, maxY: 9 })).toEqual([]);
});

test("an update that throws leaves the index as it was", () => {
  const stroke = buildStroke();
  const index = new DrawingIndex(GROUND_PLANE, [stroke]);

  expect(() => index.setCollections([[buildStroke({ plane: null })]])).toThrow(TypeError);

  expect(index.getDrawing(stroke.id)).not.toBeNull();
});

test("edges reappear when the body that hid them is removed", () => {
  const index = new DrawingIndex(FRONT_PLANE, [frontBox, rearBox]);
  const hiddenLength = getVisibleLength(index, rearBox);

  index.setCollections([[rearBox]]);

  expect(hiddenLength).toBeLessThan(9);
  expect(getVisibleLength(index, rearBox)).toBeCloseTo(13.6);
});

test("a hidden body appears when the body in front of it is removed", () => {
  const hiddenBoxes = [5, 10].map((y) => buildSolid({ transform: createTranslation([0, y, 0]) }));
  const index = new DrawingIndex(FRONT_PLANE, [frontBox, ...hiddenBoxes]);
  index.findDrawings(index.getBounds());

  index.setCollections([hiddenBoxes]);

  expect(getVisibleLength(index, hiddenBoxes[0])).toBeCloseTo(13.6);
});

test("a body that is removed during a pause of the preparation hides nothing", () => {
  const hiddenBox = buildSolid({ transform: createTranslation([0, 5, 0]) });
  const nearestBox = buildSolid({ transform: createTranslation([10, -0.5, 0]) });
  const index = new DrawingIndex(FRONT_PLANE, [nearestBox, frontBox, hiddenBox]);
  const preparation = index.prepareDrawings();
  preparation.next();

  index.setCollections([[nearestBox, hiddenBox]]);
  runToCompletion(preparation);

  expect(getVisibleLength(index, hiddenBox)).toBeCloseTo(13.6);
});

test("the bounds of a section leave out the part of a body that is cut away", () => {
  const wedge = buildSolid({
    profile: [
      [0, -5],
      [8, -5],
      [0, 3],
    ],
    height: 2,
  });

  expect(new DrawingIndex(FRONT_PLANE, [wedge]).getBounds()).toEqual({
    minX: 0,
    minY: 0,
    maxX: 4,
    maxY: 2,
  });
});

test("an elevation shows nothing from in front of its plane", () => {
  expect(
    new DrawingIndex(createElevationPlane([0, 4, 0], [0, -1, 0]), [frontBox]).getDrawing(
      frontBox.id,
    ),
  ).toBeNull();
});

test("an upper floor's plan leaves out the dimensions of the floor below", () => {
  const dimension = buildDimension();

  expect(new DrawingIndex(createGroundPlane(3), [dimension]).getDrawing(dimension.id)).toBeNull();
});

test("the lines of the floor below bound no region of an upper floor", () => {
  const stroke = buildStroke();

  expect(
    new DrawingIndex(createGroundPlane(3), [stroke]).getDrawing(stroke.id).isRegionBoundary,
  ).toBe(false);
});
