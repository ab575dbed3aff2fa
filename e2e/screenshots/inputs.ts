import { createElevationPlane, GROUND_PLANE, offsetPlane } from "@/geometry/plane";
import { createCircle, createRectangle } from "@/geometry/shapes";
import type { Point2, Point3 } from "@/geometry/types";
import { en } from "@/i18n/en";
import { includeMaterial } from "@/model/materials";
import { createSampleProject } from "@/model/sample/sample-project";
import type { Solid } from "@/model/schemas/elements";
import type { Project } from "@/model/schemas/project";
import {
  buildDimension,
  buildFill,
  buildLabel,
  buildLayer,
  buildProject,
  buildSolid,
  buildStroke,
  createSequentialIds,
} from "@test/builders";

/** 60 characters, which is the limit. */
export const LONG_NAME = "Wilhelminian townhouse, Mommsenstraße 48, second-floor flats";

const LAYER_COLORS = ["#B76B48", "#5F8375", "#007AFF", "#8A8072", "#D9A441"];

export function buildSampleFlat(names = en.building.sample): Project {
  const createdAt = new Date("2027-01-08T09:38:00Z");
  return createSampleProject(names, { createId: createSequentialIds("flat"), createdAt });
}

function buildBox([x0, y0, z0]: Point3, [x1, y1, z1]: Point3, materialId: string): Solid {
  return buildSolid({
    plane: offsetPlane(GROUND_PLANE, z0),
    profile: createRectangle([x0, y0], [x1, y1]),
    height: z1 - z0,
    materialId,
  });
}

function buildModel(id: string, name: string, date: string, solids: Solid[]): Project {
  const project = buildProject({ id, name, solids, modifiedAt: new Date(date).toISOString() });
  return solids.map((solid) => solid.materialId).reduce(includeMaterial, project);
}

export function buildMassingStudy(): Project {
  return buildModel("massing", "Courtyard", "2027-01-07", [
    { ...buildBox([0, 0, 0], [14, 12, 3.5], "plaster"), holes: [createCircle([10, 4], 2.4)] },
    buildBox([-1, 1, 3.5], [6, 12, 7], "paint-terracotta"),
    buildBox([2, 7.5, 7], [13, 12, 10], "paint-white"),
    buildBox([10.5, 8.5, 3.5], [12.5, 11.5, 7], "paint-charcoal"),
  ]);
}

function buildPavilion(): Project {
  const posts = [0.3, 2.9, 5.5].flatMap((x) =>
    [0.3, 3.5].map((y) => buildBox([x, y, 0.2], [x + 0.2, y + 0.2, 2.7], "oak")),
  );
  const beams = [0.3, 3.5].map((y) => buildBox([0, y, 2.7], [6, y + 0.2, 2.9], "oak"));
  const rafters = Array.from({ length: 15 }, (_, index) =>
    buildBox([0.15 + index * 0.4, 0, 2.9], [0.25 + index * 0.4, 4, 3.1], "oak"),
  );
  return buildModel("pavilion", "Garden pavilion", "2027-01-04", [
    buildBox([0, 0, 0], [6, 4, 0.2], "paint-white"),
    buildBox([0.5, 3.5, 0.2], [2.9, 3.7, 2.7], "paint-sage"),
    ...posts,
    ...beams,
    ...rafters,
  ]);
}

export function buildStair(): Project {
  const steps = Array.from({ length: 12 }, (_, index): Point2[] => [
    [3 - index * 0.25, index * 0.2],
    [3 - index * 0.25, (index + 1) * 0.2],
  ]).flat();
  const flight = buildSolid({
    plane: createElevationPlane([0, 0, 0], [0, -1, 0]),
    profile: [...steps, [-0.5, 2.4], [-0.5, 0]],
    holes: [createCircle([0.5, 0.95], 0.6)],
    height: 1.1,
  });
  return buildModel("stair", "Loft stair", "2026-12-28", [
    flight,
    buildBox([-0.5, 0, 0], [3.3, 0.15, 3.2], "paint-navy"),
  ]);
}

export function buildPortfolio(): Project[] {
  return [buildSampleFlat(), buildMassingStudy(), buildPavilion(), buildStair()];
}

/** One element of each drafting type. */
export function buildTerrace(): Project {
  const lawn = createRectangle([0, 3], [4, 5]);
  const pond = createCircle([2.9, 4], 0.6);
  return buildProject({
    name: "Terrace",
    strokes: [buildStroke(), buildStroke({ points: lawn }), buildStroke({ points: pond })],
    fills: [
      buildFill({ mode: "pattern", patternId: "herringbone", colorA: "#B76B48" }),
      buildFill({ mode: "pattern", patternId: "grass", boundary: lawn, holes: [pond] }),
      buildFill({ mode: "gradient", boundary: pond, colorA: "#BFDDF2", colorB: "#5B9BD0" }),
    ],
    solids: [buildBox([0, 5, 0], [4, 5.4, 1.2], "plaster")],
    dimensions: [buildDimension(), buildDimension({ start: [4, 0], end: [4, 5] })],
    labels: [buildLabel({ position: [1, 4], text: "Lawn" })],
  });
}

/** The longest name, and as many layers as a project can have. */
export function buildProjectAtLimits(): Project {
  const layers = Array.from({ length: 30 }, (_, order) =>
    buildLayer({
      id: `layer-${order + 1}`,
      name:
        order % 29 === 0
          ? `Load-bearing walls to be demolished, ${order + 1}`
          : `Layer ${order + 1}`,
      order,
      color: LAYER_COLORS[order % LAYER_COLORS.length],
      visible: order % 7 !== 6,
      locked: order % 6 === 2,
    }),
  );
  return { ...buildTerrace(), name: LONG_NAME, layers };
}
