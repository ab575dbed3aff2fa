import { getBounds } from "@/geometry/bounds";
import { getSignedArea } from "@/geometry/polygon";
import { createRectangle } from "@/geometry/shapes";
import { buildStroke } from "@test/builders";
import { createTestEditor } from "@test/editor-driver";
import { toPoints } from "@test/points";

import {
  combineSelection,
  createLinearArray,
  deleteSelection,
  duplicateSelection,
  mirrorSelection,
  offsetSelection,
} from "./selection-commands";

const ROOM = createRectangle([0, 0], [4, 3]);
const BAY = createRectangle([3, 1], [5, 2]);

function selectContours(...contours) {
  const strokes = contours.map((points) => buildStroke({ points }));
  const editor = createTestEditor({ strokes });
  editor.selectElements(...strokes.map((stroke) => stroke.id));
  return editor;
}

test("deletes the selection", () => {
  const editor = selectContours(ROOM, BAY);

  deleteSelection(editor.context);

  expect(editor.getStrokes()).toEqual([]);
});

test("a duplicate is selected beside its original", () => {
  const editor = selectContours(ROOM);

  duplicateSelection(editor.context);

  expect(editor.context.getSelectedElements().map(({ points }) => points[0])).toEqual([
    [0.2, -0.2],
  ]);
});

test("mirrors about the selection's centre", () => {
  const editor = selectContours(toPoints(0, 0, 4, 0, 0, 3));

  mirrorSelection(editor.context, "u");

  expect(editor.getStrokes()[0].points.flat()).toEqual([4, 0, 0, 0, 4, 3]);
});

test("an array's count includes the original", () => {
  const editor = selectContours(ROOM);

  createLinearArray(editor.context, 3, 4.5, 90);

  expect(editor.getStrokes().flatMap(({ points }) => points[0])).toEqual([0, 0, 0, 4.5, 0, 9]);
});

test.each([1, 2.5, 1001])("an array of %d is refused", (count) => {
  expect(() => createLinearArray(selectContours(ROOM).context, count, 1, 0)).toThrow(
    "array-count-out-of-range",
  );
});

test("a positive offset adds a contour outside", () => {
  const editor = selectContours(ROOM);

  offsetSelection(editor.context, 0.24);

  expect(getBounds(editor.getStrokes()[1].points)).toEqual({
    minX: -0.24,
    minY: -0.24,
    maxX: 4.24,
    maxY: 3.24,
  });
});

test("an offset that consumes the contour is refused", () => {
  expect(() => offsetSelection(selectContours(ROOM).context, -2)).toThrow("nothing-left");
});

test.each([
  ["unite", 13],
  ["subtract", 11],
])("%s leaves one contour of %d m²", (operation, expectedArea) => {
  const editor = selectContours(BAY, ROOM);

  combineSelection(editor.context, operation);

  expect(editor.getStrokes().map(({ points }) => Math.abs(getSignedArea(points)))).toEqual([
    expectedArea,
  ]);
});

test("contours that do not overlap cannot be united", () => {
  const editor = selectContours(ROOM, createRectangle([6, 0], [7, 1]));

  expect(() => combineSelection(editor.context, "unite")).toThrow("contours-do-not-overlap");
});
