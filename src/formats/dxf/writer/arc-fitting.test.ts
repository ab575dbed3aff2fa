import { sampleArc } from "@/geometry/arc-sampling";
import { createCircle, sampleEllipse } from "@/geometry/shapes";

import { fitArcs } from "./arc-fitting";

const formatVertices = (vertices) =>
  vertices.map(({ point, bulge }) => `${point} ${Number(bulge.toFixed(4))}`);

test("turns a sampled circle into four quarter arcs", () => {
  const vertices = fitArcs({ points: createCircle([0, 0], 2), closed: true }, 3.75);

  expect(formatVertices(vertices)).toEqual([
    "2,0 0.4142",
    "0,2 0.4142",
    "-2,0 0.4142",
    "0,-2 0.4142",
  ]);
});

test("gives a clockwise arc between straight segments a negative bulge", () => {
  const points = [[-3, 1], ...sampleArc([0, 0], [1, 1], [90, 0], 4), [1, -3]];

  expect(formatVertices(fitArcs({ points, closed: false }, 22.5))).toEqual([
    "-3,1 0",
    "0,1 -0.4142",
    "1,0 0",
    "1,-3 0",
  ]);
});

test("keeps the sides of a regular polygon that turn by more than the limit", () => {
  const points = sampleArc([0, 0], [1, 1], [0, 360], 24).slice(1);

  expect(fitArcs({ points, closed: true }, 3.75)).toHaveLength(24);
});

test("keeps the samples of an ellipse", () => {
  const points = sampleEllipse({ center: [0, 0], firstAxis: [2, 0], secondAxis: [0, 1.9] });

  expect(fitArcs({ points, closed: true }, 3.75)).toHaveLength(96);
});

test("keeps equally spaced points on a straight line", () => {
  const points = [0, 1, 2, 3, 4, 5].map((x) => [x, 0]);

  expect(fitArcs({ points, closed: false }, 3.75)).toHaveLength(6);
});
