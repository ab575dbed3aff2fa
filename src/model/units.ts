export const METERS_PER_UNIT = { mm: 0.001, cm: 0.01, m: 1, in: 0.0254, ft: 0.3048 } as const;

/** A unit that the user can type, or give to an imported file. */
export type LengthUnit = keyof typeof METERS_PER_UNIT;

export const LENGTH_UNITS = ["mm", "cm", "m", "in", "ft"] as const satisfies LengthUnit[];
export const PROJECT_UNITS = ["mm", "cm", "m"] as const satisfies LengthUnit[];

export type ProjectUnit = (typeof PROJECT_UNITS)[number];
export type DecimalSeparator = "." | ",";

export interface LengthFormat {
  readonly unit: ProjectUnit;
  readonly decimalSeparator: DecimalSeparator;
}

const MILLIMETER_DECIMAL_COUNTS: Record<ProjectUnit, number> = { mm: 0, cm: 1, m: 3 };

/** 4.215 is stored as 4.21499…, and must still round up. */
const HALF_ROUNDING_BIAS = 1e-9;

/** Rounds to `maxDecimalCount` and removes trailing zeros down to `minDecimalCount`. */
export function formatNumber(
  value: number,
  decimalSeparator: DecimalSeparator,
  maxDecimalCount: number,
  minDecimalCount = 0,
): string {
  const fixedText = (Math.abs(value) + HALF_ROUNDING_BIAS).toFixed(maxDecimalCount);
  const [integerDigits, decimalDigits = ""] = fixedText.split(".");
  const decimals = decimalDigits.replace(/0+$/, "").padEnd(minDecimalCount, "0");
  const sign = value < 0 && Number(fixedText) > 0 ? "-" : "";
  return sign + integerDigits + (decimals ? decimalSeparator + decimals : "");
}

/** For a field: up to 0.1 mm, with no trailing zeros. */
export function formatFieldLength(meters: number, format: LengthFormat): string {
  const decimalCount = MILLIMETER_DECIMAL_COUNTS[format.unit] + 1;
  return formatNumber(meters / METERS_PER_UNIT[format.unit], format.decimalSeparator, decimalCount);
}

/** As `formatFieldLength`, followed by the unit. */
export function formatLengthWithUnit(meters: number, format: LengthFormat): string {
  return `${formatFieldLength(meters, format)} ${format.unit}`;
}

/** For the readout: two decimals. */
export function formatReadoutLength(meters: number, format: LengthFormat): string {
  return formatNumber(meters / METERS_PER_UNIT[format.unit], format.decimalSeparator, 2, 2);
}

/** For a dimension: to 1 mm, with at least two decimals in metres. */
export function formatDimensionLength(meters: number, format: LengthFormat): string {
  return formatNumber(
    meters / METERS_PER_UNIT[format.unit],
    format.decimalSeparator,
    MILLIMETER_DECIMAL_COUNTS[format.unit],
    format.unit === "m" ? 2 : 0,
  );
}

/** As `formatDimensionLength`, followed by the unit. */
export function formatDimensionWithUnit(meters: number, format: LengthFormat): string {
  return `${formatDimensionLength(meters, format)} ${format.unit}`;
}

export const AREA_DECIMAL_COUNT = 2;

/** Areas are in square metres whatever the project's unit. */
export function formatArea(squareMeters: number, decimalSeparator: DecimalSeparator): string {
  return `${formatNumber(squareMeters, decimalSeparator, AREA_DECIMAL_COUNT, AREA_DECIMAL_COUNT)} m²`;
}
