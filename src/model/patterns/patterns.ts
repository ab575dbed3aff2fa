import type { HatchPattern } from "@/geometry/hatch/types";
import type { Point2 } from "@/geometry/types";

import {
  createConcreteMotif,
  createGrassMotif,
  createInsulationMotif,
  createStoneMotif,
} from "./material-motifs";
import {
  createChevron,
  createHerringbone,
  createHexagons,
  createRunningBond,
  createStackBond,
} from "./module-patterns";

export const PATTERN_IDS = [
  "diagonal",
  "cross-hatch",
  "brick",
  "square-tile",
  "hexagon-tile",
  "plank",
  "herringbone",
  "chevron",
  "concrete",
  "stone",
  "insulation",
  "grass",
] as const;

export type PatternId = (typeof PATTERN_IDS)[number];

/** A pattern at a scale of 1, in metres. */
interface SizedPattern extends HatchPattern {
  /** The typical distance between neighbouring lines. */
  readonly spacing: number;
}

/** A pattern of tiles, bricks or planks whose length and width the user can type. */
interface ModulePattern {
  readonly defaultModuleSize: Point2;
  readonly createPattern: (moduleSize: Point2) => HatchPattern;
}

function createLinePattern(spacing: number, angles: readonly number[]): SizedPattern {
  return { spacing, lineFamilies: angles.map((angleDegrees) => ({ angleDegrees, spacing })) };
}

const PATTERNS: Record<PatternId, SizedPattern | ModulePattern> = {
  diagonal: createLinePattern(0.1, [45]),
  "cross-hatch": createLinePattern(0.125, [45, 135]),
  brick: {
    defaultModuleSize: [0.225, 0.075],
    createPattern: (moduleSize) => createRunningBond(moduleSize, [0, 0.5]),
  },
  "square-tile": { defaultModuleSize: [0.3, 0.3], createPattern: createStackBond },
  "hexagon-tile": { defaultModuleSize: [0.3, 0.26], createPattern: createHexagons },
  plank: {
    defaultModuleSize: [1.2, 0.15],
    createPattern: (moduleSize) => createRunningBond(moduleSize, [0, 0.4, 0.8, 0.2, 0.6]),
  },
  herringbone: { defaultModuleSize: [0.6, 0.12], createPattern: createHerringbone },
  chevron: { defaultModuleSize: [0.6, 0.12], createPattern: createChevron },
  concrete: { spacing: 0.1, motif: createConcreteMotif() },
  stone: { spacing: 0.3, motif: createStoneMotif() },
  insulation: { spacing: 0.07, motif: createInsulationMotif() },
  grass: { spacing: 0.1, motif: createGrassMotif() },
};

/** A package can name any pattern. An unknown one is drawn as diagonal. */
function getDefinition(patternId: string): SizedPattern | ModulePattern {
  return PATTERNS[PATTERN_IDS.find((id) => id === patternId) ?? "diagonal"];
}

/** Returns the length and width of one module in metres, or null for a pattern that has none. */
export function getDefaultModuleSize(patternId: string): Point2 | null {
  const definition = getDefinition(patternId);
  return "defaultModuleSize" in definition ? definition.defaultModuleSize : null;
}

/** A null `moduleSize` selects the default. A pattern that has no module ignores it. */
export function getPattern(patternId: string, moduleSize: Point2 | null): SizedPattern {
  const definition = getDefinition(patternId);
  if (!("defaultModuleSize" in definition)) return definition;
  const size = moduleSize ?? definition.defaultModuleSize;
  return { ...definition.createPattern(size), spacing: Math.min(size[0], size[1]) };
}
