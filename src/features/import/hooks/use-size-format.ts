import { useTranslation } from "react-i18next";

import { clampNumber } from "@/geometry/scalar";
import { getDecimalSeparator } from "@/i18n/languages";
import { formatNumber, METERS_PER_UNIT, type ProjectUnit } from "@/model/units";

const DECIMAL_COUNTS: Record<ProjectUnit, number> = { mm: 0, cm: 0, m: 2 };
const MIN_SIGNIFICANT_DIGITS = 2;
const MAX_DECIMAL_COUNT = 6;

/** Returns a function that writes sides, given in metres, as in "22.00 × 15.30 m". */
export function useSizeFormat(unit: ProjectUnit): (sides: readonly number[]) => string {
  const separator = getDecimalSeparator(useTranslation().i18n.language);
  return (sides) => {
    const values = sides.map((side) => side / METERS_PER_UNIT[unit]);
    const magnitude = Math.floor(Math.log10(Math.max(...values)));
    const decimalCount = clampNumber(
      MIN_SIGNIFICANT_DIGITS - 1 - magnitude,
      DECIMAL_COUNTS[unit],
      MAX_DECIMAL_COUNT,
    );
    const texts = values.map((value) => formatNumber(value, separator, decimalCount, decimalCount));
    return `${texts.join(" × ")}\u00A0${unit}`;
  };
}
