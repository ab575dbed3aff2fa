import { getGridSteps } from "./grid";

test.each([
  [200, { minorStep: 0.1, majorStep: 1 }],
  [50, { minorStep: 0.5, majorStep: 1 }],
  [10, { minorStep: 1, majorStep: 10 }],
])("a 0.1 m grid at %d points per metre has the steps %o", (pixelsPerMeter, expectedSteps) => {
  expect(getGridSteps(0.1, pixelsPerMeter)).toEqual(expectedSteps);
});
