import fc from "fast-check";

import {
  createAxisScale,
  createRotation,
  createTranslation,
  multiplyMatrices4,
} from "@/geometry/matrix4";
import { createElevationPlane, createGroundPlane } from "@/geometry/plane";
import { getPolygonArea } from "@/geometry/polygon";
import { createCircle, createRectangle, sampleEllipse } from "@/geometry/shapes";
import { getUnitVector, scaleVector } from "@/geometry/vector2";
import {
  getDistance3,
  getDotProduct3,
  WORLD_ORIGIN,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
} from "@/geometry/vector3";
import { buildSolid } from "@test/builders";
import {
  getAreaVector,
  getEdges,
  getMaxTextureStretch,
  getSignedVolume,
  getTriangles,
} from "@test/mesh-measures";

import { buildSolidMesh } from "./solid-mesh";

const angleArbitrary = fc.integer({ min: 0, max: 359 });
const signedSizeArbitrary = fc
  .tuple(fc.integer({ min: 20, max: 400 }), fc.constantFrom(1, -1))
  .map(([hundredths, sign]) => (sign * hundredths) / 100);

const planeArbitrary = fc.oneof(
  signedSizeArbitrary.map(createGroundPlane),
  angleArbitrary.map((angle) => createElevationPlane([3, -2, 0], [...getUnitVector(angle), 0])),
);

function withEitherWinding(contourArbitrary) {
  return fc
    .tuple(contourArbitrary, fc.boolean())
    .map(([contour, isReversed]) => (isReversed ? [...contour].reverse() : contour));
}

const starArbitrary = fc
  .array(fc.integer({ min: 2, max: 6 }), { minLength: 5, maxLength: 12 })
  .map((radii) =>
    radii.map((radius, index) => scaleVector(getUnitVector((360 * index) / radii.length), radius)),
  );

/** A solid that is tilted and then scaled along the world's axes, which shears and may mirror it. */
const scaledSolidArbitrary = fc
  .record({
    plane: planeArbitrary,
    profile: withEitherWinding(starArbitrary),
    holes: fc.tuple(
      withEitherWinding(fc.constant(createCircle([0.5, 0], 0.3))),
      withEitherWinding(fc.constant(createRectangle([-0.8, -0.4], [-0.2, 0.4]))),
    ),
    holeCount: fc.integer({ min: 0, max: 2 }),
    height: signedSizeArbitrary,
    tilt: fc.oneof(fc.constant(0), angleArbitrary),
    scaleX: signedSizeArbitrary,
    scaleZ: signedSizeArbitrary,
  })
  .map(({ tilt, scaleX, scaleZ, holes, holeCount, ...fields }) => {
    const transform = [
      createAxisScale(WORLD_ORIGIN, X_AXIS, scaleX),
      createAxisScale(WORLD_ORIGIN, Z_AXIS, scaleZ),
      createRotation([1, 2, 3], Y_AXIS, tilt),
    ].reduce(multiplyMatrices4);
    return {
      solid: buildSolid({ ...fields, holes: holes.slice(0, holeCount), transform }),
      volumeScale: scaleX * scaleZ,
    };
  });

function countVerticalEdges(mesh) {
  return getEdges(mesh).filter(({ start, end }) => start[2] !== end[2]).length;
}

test("bounds a box by its profile and height", () => {
  expect(buildSolidMesh(buildSolid()).bounds).toEqual({ min: [0, 0, 0], max: [4, 3, 2.8] });
});

test("gives a box twelve edges", () => {
  expect(getEdges(buildSolidMesh(buildSolid()))).toHaveLength(12);
});

test("extrudes an elevation profile toward the viewer", () => {
  const plane = createElevationPlane(WORLD_ORIGIN, [0, -1, 0]);

  const mesh = buildSolidMesh(buildSolid({ plane, height: 5 }));

  expect(mesh.bounds).toEqual({ min: [0, -5, 0], max: [4, 0, 3] });
});

test("encloses the profile's area less its holes, times the height, under any transform", () => {
  fc.assert(
    fc.property(scaledSolidArbitrary, ({ solid, volumeScale }) => {
      const area = getPolygonArea({ boundary: solid.profile, holes: solid.holes });

      expect(getSignedVolume(buildSolidMesh(solid))).toBeCloseTo(
        Math.abs(area * solid.height * volumeScale),
        6,
      );
    }),
  );
});

test("points every vertex normal to the outside of its triangle", () => {
  fc.assert(
    fc.property(scaledSolidArbitrary, ({ solid }) => {
      const inwardTriangles = getTriangles(buildSolidMesh(solid)).filter(({ points, normals }) =>
        normals.some((normal) => getDotProduct3(normal, getAreaVector(points)) < -1e-12),
      );

      expect(inwardTriangles).toEqual([]);
    }),
  );
});

test("keeps the texel density of all faces within 1% under any transform", () => {
  fc.assert(
    fc.property(scaledSolidArbitrary, ({ solid }) => {
      expect(getMaxTextureStretch(buildSolidMesh(solid))).toBeLessThan(0.01);
    }),
  );
});

test.each([
  ["profile", { profile: createCircle([512345, 5412345], 0.2) }],
  [
    "transform",
    { profile: createCircle([0, 0], 0.2), transform: createTranslation([512345, 5412345, 0]) },
  ],
])("keeps the texel density when the %s is far from the origin", (_, fields) => {
  expect(getMaxTextureStretch(buildSolidMesh(buildSolid(fields)))).toBeLessThan(0.01);
});

test("runs the texture around the profile with one seam", () => {
  const sideTriangles = getTriangles(buildSolidMesh(buildSolid())).filter(
    ({ normals }) => normals[0][2] === 0,
  );

  const cornerCoordinates = sideTriangles.flatMap(({ points, uvs }) =>
    points.map(([x, y], index) => `(${x}, ${y}): ${uvs[index][0]}`),
  );

  expect(new Set(cornerCoordinates)).toEqual(
    new Set(["(0, 0): 0", "(4, 0): 4", "(4, 3): 7", "(0, 3): 11", "(0, 0): 14"]),
  );
});

test("shades a cylinder with radial normals", () => {
  const mesh = buildSolidMesh(buildSolid({ profile: createCircle([0, 0], 1) }));

  const errors = getTriangles(mesh)
    .filter(({ normals }) => normals[0][2] === 0)
    .flatMap(({ points, normals }) =>
      points.map(([x, y], index) => getDistance3([x, y, 0], normals[index])),
    );

  expect(errors).toHaveLength(576);
  expect(Math.max(...errors)).toBeLessThan(1e-6);
});

test("draws no vertical edge on a narrow ellipse", () => {
  const profile = sampleEllipse({ center: [0, 0], firstAxis: [3, 0], secondAxis: [0, 0.1] });

  expect(countVerticalEdges(buildSolidMesh(buildSolid({ profile })))).toBe(0);
});

test("draws vertical edges only at the two corners of a half circle", () => {
  const profile = createCircle([0, 0], 1).slice(0, 49);

  expect(countVerticalEdges(buildSolidMesh(buildSolid({ profile })))).toBe(2);
});

test("gives finite normals to a profile with a repeated point", () => {
  const [first, ...others] = createRectangle([0, 0], [4, 3]);

  const { normals } = buildSolidMesh(buildSolid({ profile: [first, first, ...others] }))
    .surfaces[0];

  expect(normals.every(Number.isFinite)).toBe(true);
});

test("the texture of a cornice runs along its length", () => {
  const plane = { kind: "elevation", origin: [0, 0, 0], normal: [0, -1, 0] };
  const profile = [
    [0, 0],
    [0.2, 0.2],
    [0, 0.2],
  ];

  const { uvs } = buildSolidMesh(buildSolid({ plane, profile, height: 5 })).surfaces[0];

  expect(Math.max(...uvs.filter((_, index) => index % 2 === 0))).toBe(5);
});
