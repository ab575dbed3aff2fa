import { parsePoints } from "@test/points";

import { closeFreehandLoop, smoothFreehandPoints } from "./freehand";
import { resamplePoints } from "../polyline-sampling";
import { createCircle, getCornerFlags } from "../shapes";
import { getLength } from "../vector2";

const METERS_PER_POINT = 0.01;
const SNAP_TOLERANCE = 0.12;

describe("smoothFreehandPoints", () => {
  test("reduces a jittery line to its two ends", () => {
    const points = Array.from({ length: 101 }, (_, index) => [
      index * 0.025,
      index % 100 === 0 ? 0 : (-1) ** index * 0.008,
    ]);

    expect(smoothFreehandPoints(points, METERS_PER_POINT)).toEqual(parsePoints("0,0 2.5,0"));
  });

  test("keeps a sharp corner", () => {
    const corners = parsePoints("0,0 2,0 2,1");

    expect(smoothFreehandPoints(resamplePoints(corners, 150), METERS_PER_POINT)).toEqual(corners);
  });

  test("keeps a curve within one screen point of where it was drawn", () => {
    const points = smoothFreehandPoints(createCircle([0, 0], 0.5), METERS_PER_POINT);

    expect(Math.min(...points.map(getLength))).toBeGreaterThan(0.49);
  });

  test("rounds off a fast curve that has few touch samples", () => {
    const touchPoints = createCircle([0, 0], 0.6).filter((_, index) => index % 8 === 0);

    const points = smoothFreehandPoints(touchPoints, METERS_PER_POINT);

    expect(getCornerFlags({ points, closed: false }).slice(1, -1)).not.toContain(true);
  });

  test("reduces a resting finger to one point", () => {
    expect(smoothFreehandPoints(parsePoints("1,1 1,1 1,1"), METERS_PER_POINT)).toEqual([[1, 1]]);
  });
});

describe("closeFreehandLoop", () => {
  test.each([
    ["ends on its start", "0,0 2,0 2,2 0,2 0,0"],
    ["ends within the tolerance of its start", "0,0 2,0 2,2 0,2 0,0.1"],
    ["crosses its start by less than three tolerances", "-0.3,0 2,0 2,2 0,2 0,-0.3"],
    ["passes beside its start", "0,0 2,0 2,2 0,2 -0.05,-0.3"],
  ])("closes a stroke that %s", (_, stroke) => {
    expect(closeFreehandLoop(parsePoints(stroke), SNAP_TOLERANCE)).toEqual(
      parsePoints("0,0 2,0 2,2 0,2"),
    );
  });

  test.each([
    ["ends beyond the tolerance", "0,0 2,0 2,2 0,2 0,0.2"],
    ["overshoots by more than three tolerances", "-0.1,0 2,0 2,2 0,2 0,-0.5"],
    ["never leaves its start", "0,0 0.05,0 0.05,0.05 0,0.05 0,0.01"],
    ["goes out and back", "0,0 2,0 0,0.01"],
  ])("leaves open a stroke that %s", (_, stroke) => {
    expect(closeFreehandLoop(parsePoints(stroke), SNAP_TOLERANCE)).toBeNull();
  });

  test("keeps the crossing of a figure of eight", () => {
    expect(closeFreehandLoop(parsePoints("0,0 2,2 2,0 0,2 0,0.1"), SNAP_TOLERANCE)).toEqual(
      parsePoints("0,0 2,2 2,0 0,2"),
    );
  });
});
