import { subtractInnerContours } from "./inner-subtraction";
import { getPolygonArea } from "./polygon";
import { createRectangle } from "./shapes";

const FACE = { boundary: createRectangle([0, 0], [10, 3]), holes: [] };

function subtractRectangles(...cornerPairs) {
  const contours = cornerPairs.map(([corner, oppositeCorner]) =>
    createRectangle(corner, oppositeCorner),
  );
  return subtractInnerContours(FACE, contours);
}

test("a contour in a corner removes that corner", () => {
  const [{ boundary }] = subtractRectangles([
    [0, 0],
    [1, 2],
  ]);

  expect(boundary.map(String).sort()).toEqual(["0,2", "0,3", "1,0", "1,2", "10,0", "10,3"]);
});

test("a hole goes to the piece that it lies in when another contour splits the polygon", () => {
  const pieces = subtractRectangles(
    [
      [3, 0],
      [4, 3],
    ],
    [
      [1, 1],
      [2, 2],
    ],
  );

  expect(pieces.map(getPolygonArea)).toEqual([8, 18]);
});

test("a contour that covers the polygon leaves nothing", () => {
  expect(
    subtractRectangles([
      [0, 0],
      [10, 3],
    ]),
  ).toEqual([]);
});
