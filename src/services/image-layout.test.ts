import { getResizeLayout } from "./image-layout";

test.each([
  [
    "reduces the longer side to maxSide",
    { width: 4000, height: 3000 },
    { width: 1000, height: 750 },
  ],
  ["does not enlarge", { width: 400, height: 300 }, { width: 400, height: 300 }],
  ["keeps at least one pixel", { width: 1, height: 9000 }, { width: 1, height: 1000 }],
])("%s", (_title, source, expected) => {
  expect(getResizeLayout(source, { maxSide: 1000, format: "png" }).outputSize).toEqual(expected);
});

test("crops to the central square", () => {
  const options = { maxSide: 512, format: "png", cropToSquare: true } as const;

  expect(getResizeLayout({ width: 1170, height: 2532 }, options)).toEqual({
    crop: { originX: 0, originY: 681, width: 1170, height: 1170 },
    outputSize: { width: 512, height: 512 },
  });
});
