import { LENGTH_UNITS, type LengthUnit, METERS_PER_UNIT } from "@/model/units";

const US_SURVEY_FOOT = 1200 / 3937;

export const UNIT_CODES: Record<LengthUnit, number> = { in: 1, ft: 2, mm: 4, cm: 5, m: 6 };

/** The values of `$INSUNITS` from the micrometre to the mile. Any other counts as no unit. */
export const METERS_PER_UNIT_BY_CODE: ReadonlyMap<number, number> = new Map([
  ...LENGTH_UNITS.map((unit) => [UNIT_CODES[unit], METERS_PER_UNIT[unit]] as const),
  [3, 1609.344],
  [7, 1000],
  [9, 0.0000254],
  [10, 0.9144],
  [13, 0.000001],
  [14, 0.1],
  [15, 10],
  [16, 100],
  [21, US_SURVEY_FOOT],
  [22, US_SURVEY_FOOT / 12],
  [23, US_SURVEY_FOOT * 3],
  [24, US_SURVEY_FOOT * 5280],
]);
