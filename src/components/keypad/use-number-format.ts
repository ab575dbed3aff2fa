import { useTranslation } from "react-i18next";

import { getDecimalSeparator } from "@/i18n/languages";
import { parseLength, parseNumber } from "@/model/number-parsing";
import { formatFieldLength, formatNumber, type ProjectUnit } from "@/model/units";

/** A length, whose value is in metres whatever unit shows it, or a plain number. */
export type NumberUnit = ProjectUnit | "degrees" | "factor" | "count";

export interface NumberFormat {
  readonly isLength: boolean;
  readonly symbol: string;
  formatValue(value: number): string;
  formatValueWithSymbol(value: number): string;
  /** Throws a `NumberError`. */
  parseText(text: string): number;
}

const PLAIN_UNITS = {
  degrees: { symbol: "°", decimalCount: 2 },
  factor: { symbol: "×", decimalCount: 4 },
  count: { symbol: "", decimalCount: 0 },
};

export function useNumberFormat(unit: NumberUnit): NumberFormat {
  const decimalSeparator = getDecimalSeparator(useTranslation().i18n.language);
  if (unit === "degrees" || unit === "factor" || unit === "count") {
    const { symbol, decimalCount } = PLAIN_UNITS[unit];
    const formatValue = (value: number) => formatNumber(value, decimalSeparator, decimalCount);
    return {
      isLength: false,
      symbol,
      formatValue,
      formatValueWithSymbol: (value) => formatValue(value) + symbol,
      parseText: (text) => parseNumber(text, decimalSeparator),
    };
  }
  const formatValue = (value: number) => formatFieldLength(value, { unit, decimalSeparator });
  return {
    isLength: true,
    symbol: unit,
    formatValue,
    formatValueWithSymbol: (value) => `${formatValue(value)} ${unit}`,
    parseText: (text) => parseLength(text, { unit, decimalSeparator }),
  };
}
