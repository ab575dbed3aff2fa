import { GROUND_PLANE } from "@/geometry/plane";
import { createRectangle } from "@/geometry/shapes";
import { resolveBuilding } from "@/model/building/building-index";
import { estimateTextWidth } from "@/model/label";
import {
  buildDimension,
  buildFill,
  buildLabel,
  buildLayer,
  buildProject,
  buildStroke,
} from "@test/builders";
import { buildRoom, buildRoomWalls } from "@test/building-fixtures";
import { toPoints } from "@test/points";

import { DrawingIndex } from "../drawing-index";
import { PicturePainter } from "./picture-painter";

const LIGHT_PALETTE = { ink: "#1C1C1E", paper: "#FFFFFF", muted: "#6C6C70" };
const DARK_PALETTE = { ink: "#F2F2F4", paper: "#17181B", muted: "#A0A0A8" };

function paintElements(
  elements,
  { scale = 100, palette = LIGHT_PALETTE, layers = [buildLayer()] } = {},
) {
  const painter = new PicturePainter({
    matrix: [scale, 0, 0, -scale, 0, 400],
    size: { width: 500, height: 500 },
    palette,
    lengthFormat: { unit: "m", decimalSeparator: "." },
    medium: "screen",
  });
  return painter.paintDrawings(
    new DrawingIndex(GROUND_PLANE, elements).findDrawings(painter.visibleBounds),
    layers,
  );
}

test("strokes of one style share one path", () => {
  expect(paintElements(Array.from({ length: 200 }, () => buildStroke())).shapes).toHaveLength(1);
});

test("a long line is clipped just outside the picture", () => {
  const line = buildStroke({ points: toPoints(1, 1, 5000, 1), closed: false });

  expect(paintElements([line]).shapes[0].pathData).toBe("M100 300L524 300");
});

test("the default line colour turns light on a dark background", () => {
  expect(paintElements([buildStroke()], { palette: DARK_PALETTE }).shapes[0].style.stroke).toBe(
    "#F2F2F4",
  );
});

test("a stroke in the default colour takes its layer's colour", () => {
  expect(
    paintElements([buildStroke()], { layers: [buildLayer({ color: "#B76B48" })] }).shapes[0].style
      .stroke,
  ).toBe("#B76B48");
});

test("a small fill is drawn over a larger one", () => {
  const rug = buildFill({ colorA: "#FF0000", boundary: createRectangle([1, 1], [2, 2]) });

  const { shapes } = paintElements([rug, buildFill({ colorA: "#00FF00" })]);

  expect(shapes.map((shape) => shape.style.fill)).toEqual(["#00FF00", "#FF0000"]);
});

test.each([
  [100, 2],
  [1, 1],
])("a pattern at %d points per metre is painted as %d paths", (scale, expectedCount) => {
  expect(paintElements([buildFill({ mode: "pattern" })], { scale }).shapes).toHaveLength(
    expectedCount,
  );
});

test("the text of a dimension drawn from right to left is upright", () => {
  const { texts } = paintElements([buildDimension({ start: [4, 0], end: [0, 0] })]);

  expect(texts).toMatchObject([{ text: "4.00", rotation: 0 }]);
});

test.each([
  ["above its line when it has room", -0.5, 445.2],
  ["below its line when it would cover what it measures", -0.05, 418.2],
])("a dimension's text stands %s", (_, offset, expectedY) => {
  const { texts } = paintElements([buildDimension({ start: [0, 0], end: [4, 0], offset })]);

  expect(texts[0].position[1]).toBeCloseTo(expectedY, 0);
});

test("a dimension of 16 points with a small offset has no text", () => {
  const dimension = buildDimension({ start: [0, 0], end: [4, 0], offset: 0.5 });

  expect(paintElements([dimension], { scale: 4 }).texts).toEqual([]);
});

test("a room's tag moves away from a wall that it would cover", () => {
  const room = buildRoom({ name: "Bedroom", position: [3.95, 1] });
  const { rooms } = resolveBuilding(buildProject({ walls: buildRoomWalls(), rooms: [room] }));

  const [{ position, fontSize }] = paintElements(rooms).texts;

  expect(position[0] + estimateTextWidth("Bedroom", fontSize) / 2).toBeLessThanOrEqual(400);
});

test("at most 300 texts are drawn", () => {
  expect(paintElements(Array.from({ length: 350 }, () => buildLabel())).texts).toHaveLength(300);
});

test("two fills of one area stack alike in whichever order they are found", () => {
  const fills = ["#B76B48", "#5F8375"].map((colorA) => buildFill({ mode: "solid", colorA }));

  expect(paintElements(fills).shapes).toEqual(paintElements([fills[1], fills[0]]).shapes);
});
