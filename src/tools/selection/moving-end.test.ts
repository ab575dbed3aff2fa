import { createRectangle } from "@/geometry/shapes";

import { chooseMovingEnd } from "./moving-end";

test("the end that moves leaves an exact side of a sketched L as it is", () => {
  const points = [
    [0, 0],
    [8, 0],
    [8, Math.PI],
    [3, Math.PI],
    [3, 6],
    [0, 6],
  ];

  expect(chooseMovingEnd({ points, closed: true }, 1, "start")).toBe("end");
});

test("a rectangle keeps the default end", () => {
  const points = createRectangle([0, 0], [4, 3]);

  expect(chooseMovingEnd({ points, closed: true }, 1, "start")).toBe("start");
});
