import { getLuminance, mixColors } from "./color";

test("mixes each channel by the fraction", () => {
  expect(mixColors("#000080", "#20ff00", 0.25)).toBe("#084060");
});

test.each([
  ["#000000", 0],
  ["#808080", 0.2159],
  ["#00FF00", 0.7152],
  ["#FFFFFF", 1],
])("the luminance of %s is %d", (color, expected) => {
  expect(getLuminance(color)).toBeCloseTo(expected, 4);
});
