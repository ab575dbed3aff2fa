import { getBoundsCenter, getBoundsSize } from "@/geometry/bounds";
import type { Point2 } from "@/geometry/types";
import type { ParsedDrawing } from "@/model/parsed-drawing";
import { LENGTH_UNITS, type LengthUnit, METERS_PER_UNIT } from "@/model/units";

/** The longer side of a plan, in metres: from one room to a large site. */
const MIN_PLAN_SIZE = 3;
const TYPICAL_PLAN_SIZE = 20;
const MAX_PLAN_SIZE = 500;

/** A higher penalty needs a size closer to the typical one. 1 equals a factor of e in size. */
const UNIT_PENALTIES: Record<LengthUnit, number> = { mm: 0, cm: 1, m: 0, in: 1.6, ft: 2.5 };
const IMPERIAL_UNIT_PENALTIES: Record<LengthUnit, number> = { mm: 2, cm: 2, m: 2, in: 0, ft: 0.5 };
const FEET_AND_INCHES = /\d['’][ -]{0,3}\d[\d /]{0,8}["”]/;

/** Eastings and northings in metres, a zone prefix included. */
const MIN_MAP_COORDINATE = 100_000;
const MAX_MAP_COORDINATE = 61_000_000;

/** A survey lies at least this many times its own size from the origin. */
const MIN_MAP_DISTANCE_RATIO = 100;

type UnitEvidence = Pick<ParsedDrawing, "bounds" | "texts" | "headerMetersPerUnit">;

interface DrawingUnitAssessment {
  readonly metersPerUnit: number;
  /** Null for a header unit that the app does not offer, such as yards. */
  readonly unit: LengthUnit | null;
  /** The resulting width and height, in metres. */
  readonly size: Point2;
  readonly plausibility: "plausible" | "too-small" | "too-large" | "map-coordinates";
  /** The most plausible unit, when `size` is implausible and that unit gives a plausible one. */
  readonly alternativeUnit: LengthUnit | null;
}

function getPlanSize(drawing: UnitEvidence, metersPerUnit: number): number {
  return Math.max(...getBoundsSize(drawing.bounds)) * metersPerUnit;
}

function getPlausibility(planSize: number): DrawingUnitAssessment["plausibility"] {
  if (planSize < MIN_PLAN_SIZE) return "too-small";
  return planSize > MAX_PLAN_SIZE ? "too-large" : "plausible";
}

function hasMapCoordinates(drawing: UnitEvidence): boolean {
  const center = getBoundsCenter(drawing.bounds);
  return (
    center.every((value) => value >= MIN_MAP_COORDINATE && value <= MAX_MAP_COORDINATE) &&
    Math.max(...center) >= MIN_MAP_DISTANCE_RATIO * getPlanSize(drawing, 1)
  );
}

/** A map is in metres or feet, whatever its size. */
function assessPlausibility(drawing: UnitEvidence, metersPerUnit: number) {
  if (!hasMapCoordinates(drawing)) return getPlausibility(getPlanSize(drawing, metersPerUnit));
  return metersPerUnit < METERS_PER_UNIT.ft ? "map-coordinates" : "plausible";
}

function findMostPlausibleUnit(drawing: UnitEvidence): LengthUnit | null {
  if (hasMapCoordinates(drawing)) return "m";
  const isImperial = drawing.texts.some(({ text }) => FEET_AND_INCHES.test(text));
  const penalties = isImperial ? IMPERIAL_UNIT_PENALTIES : UNIT_PENALTIES;
  const getSize = (unit: LengthUnit) => getPlanSize(drawing, METERS_PER_UNIT[unit]);
  const getCost = (unit: LengthUnit) =>
    Math.abs(Math.log(getSize(unit) / TYPICAL_PLAN_SIZE)) + penalties[unit];
  const units = LENGTH_UNITS.filter((unit) => getPlausibility(getSize(unit)) === "plausible");
  return units.sort((a, b) => getCost(a) - getCost(b))[0] ?? null;
}

/** Describes the result of importing `drawing` at `metersPerUnit`. */
export function assessDrawingUnit(
  drawing: UnitEvidence,
  metersPerUnit: number,
): DrawingUnitAssessment {
  const [width, height] = getBoundsSize(drawing.bounds);
  const plausibility = assessPlausibility(drawing, metersPerUnit);
  return {
    metersPerUnit,
    unit: LENGTH_UNITS.find((unit) => METERS_PER_UNIT[unit] === metersPerUnit) ?? null,
    size: [width * metersPerUnit, height * metersPerUnit],
    plausibility,
    alternativeUnit: plausibility === "plausible" ? null : findMostPlausibleUnit(drawing),
  };
}

/** Assesses the default unit: the header's, or without one the most plausible. */
export function suggestDrawingUnit(drawing: UnitEvidence): DrawingUnitAssessment {
  if (drawing.headerMetersPerUnit !== null) {
    return assessDrawingUnit(drawing, drawing.headerMetersPerUnit);
  }
  const nearestUnit = getPlanSize(drawing, METERS_PER_UNIT.m) < MIN_PLAN_SIZE ? "m" : "mm";
  return assessDrawingUnit(drawing, METERS_PER_UNIT[findMostPlausibleUnit(drawing) ?? nearestUnit]);
}
