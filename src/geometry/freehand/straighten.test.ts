import fc from "fast-check";

import { createFingerStrokeArbitrary } from "@test/finger-strokes";
import { parsePoints } from "@test/points";

import { sampleArc } from "../arc-sampling";
import { getArcInteriorFlags } from "../arcs";
import { getBounds } from "../bounds";
import { findCircumcircle } from "../circle";
import { composeMatrix2, transformPoints2 } from "../matrix2";
import { getSegments } from "../segment";
import {
  createCircle,
  createRectangle,
  detectEllipse,
  isRectangle,
  sampleEllipse,
} from "../shapes";
import { straightenPolyline } from "./straighten";
import { getDistance } from "../vector2";

const ROOM = createRectangle([0, 0], [4, 3]);
const ROTATED_ROOM = transformPoints2(composeMatrix2([0, 0], 30), ROOM);
const L_SHAPE = parsePoints("0,0 5,0 5,2 3,2 3,4 0,4");
const CHAMFERED_ROOM = parsePoints("0,0 5,0 5,2 3,4 0,4");
const ELLIPSE = sampleEllipse({ center: [1, 1], firstAxis: [2.5, 0], secondAxis: [0, 1.2] });

function checkFingerStrokes(points, closed, checkResult) {
  fc.assert(
    fc.property(createFingerStrokeArbitrary({ points, closed }), (stroke) =>
      checkResult(straightenPolyline(stroke)),
    ),
    { numRuns: 20 },
  );
}

test.each([
  ["a diagonal line", parsePoints("0,0 4,3"), false, "line"],
  ["an open corner", parsePoints("0,0 4,0 4,3"), false, "polyline"],
  ["steps", parsePoints("0,0 2,0 2,1 4,1 4,2 6,2"), false, "polyline"],
  ["a bay", parsePoints("0,0 2,0 3,1 5,1 6,0 8,0"), false, "polyline"],
  ["a room", ROOM, true, "rectangle"],
  ["a square", createRectangle([0, 0], [3, 3]), true, "rectangle"],
  ["a thin wall", createRectangle([0, 0], [6, 0.6]), true, "rectangle"],
  ["a rotated room", ROTATED_ROOM, true, "rectangle"],
  ["an L-shaped room", L_SHAPE, true, "polyline"],
  ["a room with a notch", parsePoints("0,0 5,0 5,2.6 3.6,2.6 3.6,4 0,4"), true, "polyline"],
  ["a room with a diagonal wall", CHAMFERED_ROOM, true, "polyline"],
  ["a triangle", parsePoints("0,0 5,0 2.5,3"), true, "polyline"],
])("recovers the corners of %s", (_, corners, closed, expectedShape) => {
  checkFingerStrokes(corners, closed, ({ shape, polyline }) => {
    const missedCorners = corners.filter((corner) =>
      polyline.points.every((point) => getDistance(point, corner) > 0.35),
    );

    expect([shape, polyline.points.length, missedCorners]).toEqual([
      expectedShape,
      corners.length,
      [],
    ]);
  });
});

test.each([
  ["a line", parsePoints("0,0 4,0.3"), false, 0],
  ["a room", ROOM, true, 0],
  ["an L-shaped room", L_SHAPE, true, 0],
  ["a room with a diagonal wall", CHAMFERED_ROOM, true, 1],
])("puts the near-axis sides of %s exactly on the axes", (_, corners, closed, diagonalCount) => {
  checkFingerStrokes(corners, closed, ({ polyline }) => {
    const diagonals = getSegments(polyline).filter(
      ({ start, end }) => start[0] !== end[0] && start[1] !== end[1],
    );

    expect(diagonals).toHaveLength(diagonalCount);
  });
});

describe("arcs", () => {
  const buildArc = (center, radius, angles) => sampleArc(center, [radius, radius], angles, 24);
  const ROUND_BAY = [...parsePoints("0,3 0,0 6,0 6,3"), ...buildArc([3, 3], 1.5, [0, 180])];
  const ROUNDED_END = [...parsePoints("0,3 0,0"), ...buildArc([4, 1.5], 1.5, [-90, 90])];

  function splitPoints(polyline) {
    const isInArc = getArcInteriorFlags(polyline);
    return {
      corners: polyline.points.filter((_, index) => !isInArc[index]),
      arcPoints: polyline.points.filter((_, index) => isInArc[index]),
    };
  }

  test.each([
    ["a round bay", 6, ROUND_BAY, true],
    ["a rounded end", 4, ROUNDED_END, true],
    ["an open arc", 2, buildArc([0, 0], 3, [20, 140]), false],
  ])("%s has %d corners", (_, cornerCount, points, closed) => {
    checkFingerStrokes(points, closed, ({ shape, polyline }) => {
      expect([shape, splitPoints(polyline).corners.length]).toEqual(["curved", cornerCount]);
    });
  });

  test("the points of a bay lie on one circle", () => {
    checkFingerStrokes(ROUND_BAY, true, ({ polyline }) => {
      const { arcPoints } = splitPoints(polyline);
      const { center, radius } = findCircumcircle(arcPoints[0], arcPoints[15], arcPoints[30]);

      for (const point of arcPoints) expect(getDistance(center, point)).toBeCloseTo(radius, 6);
    });
  });

  test("the sides beside a bay are in line", () => {
    checkFingerStrokes(ROUND_BAY, true, ({ polyline }) => {
      expect(new Set(splitPoints(polyline).corners.map(([, y]) => y)).size).toBe(2);
    });
  });

  test("a rounded end is a semicircle between its sides", () => {
    checkFingerStrokes(ROUNDED_END, true, ({ polyline }) => {
      const { maxX, minY, maxY } = getBounds(splitPoints(polyline).corners);

      expect((getBounds(polyline.points).maxX - maxX) / (maxY - minY)).toBeCloseTo(0.5, 3);
    });
  });

  test("a bay of three straight sides keeps its corners", () => {
    const points = parsePoints("0,0 6,0 6,3 4.8,3 3.8,4 2.2,4 1.2,3 0,3");

    expect(straightenPolyline({ points, closed: true }).polyline.points).toHaveLength(8);
  });

  test("a side that bows by a twentieth of its length is straight", () => {
    const points = [...parsePoints("0,0 4,0"), ...buildArc([2, -6.9], 10.1, [78.6, 101.4])];

    checkFingerStrokes(points, true, ({ shape }) => {
      expect(shape).toBe("rectangle");
    });
  });
});

test("gives a rotated room exact right angles", () => {
  checkFingerStrokes(ROTATED_ROOM, true, ({ polyline }) => {
    expect(isRectangle(polyline.points)).toBe(true);
  });
});

test("recognises a circle", () => {
  checkFingerStrokes(createCircle([1, 1], 1.5), true, ({ shape, polyline }) => {
    expect(shape).toBe("circle");
    expect(getDistance(polyline.points[0], [2.5, 1])).toBeLessThan(0.1);
  });
});

test("recognises an ellipse", () => {
  checkFingerStrokes(ELLIPSE, true, ({ shape }) => {
    expect(shape).toBe("ellipse");
  });
});

test("aligns an ellipse with the axes", () => {
  checkFingerStrokes(ELLIPSE, true, ({ polyline }) => {
    expect(detectEllipse(polyline.points).firstAxis).toEqual([expect.closeTo(2.5, 0), 0]);
  });
});

test("closes a stroke whose ends nearly meet", () => {
  const points = createCircle([0, 0], 2).slice(0, -2);

  expect(straightenPolyline({ points, closed: false }).shape).toBe("circle");
});

test("leaves a precise rectangle where it is", () => {
  expect(straightenPolyline({ points: ROOM, closed: true }).polyline.points).toEqual(ROOM);
});

test("returns at least two finite points for any scribble", () => {
  const pointArbitrary = fc.tuple(fc.nat(4), fc.nat(4));
  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 3 }), fc.boolean(), (points, closed) => {
      const coordinates = straightenPolyline({ points, closed }).polyline.points.flat();

      expect(coordinates.length >= 4 && coordinates.every(Number.isFinite)).toBe(true);
    }),
  );
});
