import { roundCoordinate } from "@/geometry/tolerances";

import { ExpectedError } from "./expected-error";
import { isCoordinate } from "./schemas/primitives";
import {
  type DecimalSeparator,
  type LengthFormat,
  type LengthUnit,
  METERS_PER_UNIT,
} from "./units";

export type NumberErrorCode =
  | "number-empty"
  | "number-invalid"
  | "number-ambiguous"
  | "number-unit-unknown"
  | "number-divided-by-zero"
  | "number-too-large";

export class NumberError extends ExpectedError<NumberErrorCode> {}

const MAX_ENTRY_LENGTH = 100;

const UNIT_PATTERNS: readonly (readonly [RegExp, LengthUnit])[] = [
  [/^(mm|millimet(er|re)s?|毫米)$/, "mm"],
  [/^(cm|[cz]entimet(er|re)s?|厘米|公分)$/, "cm"],
  [/^(m|met(er|re)s?|米)$/, "m"],
  [/^("|in|inch|inches|zoll|英寸)$/, "in"],
  [/^('|ft|foot|feet|英尺)$/, "ft"],
];

/** A number, the fraction of a mixed number such as `2 1/2`, and the unit after them. */
const QUANTITY_PATTERN = /([\d.,]+)(?: (\d+)⁄(\d+))? ?([^\d.,\s]*) ?/g;

interface Operand {
  readonly value: number;
  /** True when `value` is in metres, false when it has no unit. */
  readonly hasUnit: boolean;
}

/** Reduces the ways that people type a number to ASCII digits, operators and quotes. */
function normalizeEntry(text: string): string {
  return text
    .replace(/(\d)([¼½¾⅛⅜⅝⅞])/g, "$1 $2")
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/[−–—]/g, "-")
    .replace(/[÷⁄]/g, "/")
    .replace(/[×x]/g, "*")
    .replace(/。/g, ".")
    .replace(/[’‘′]/g, "'")
    .replace(/[”“]|''/g, '"')
    .replace(/(\d) (?=\d{3}(?![\d/]))/g, "$1") // 2 800 has a thousands space.
    .replace(/' ?- ?(?=[\d./ -]+")/g, "' ") // 9'-2" is nine feet and two inches.
    .replace(/(\d)-(?=\d+\/\d+ ?("|in))/g, "$1 ") // 2-1/2" is two and a half inches.
    .replace(/('|ft) ?(?=\d+\/\d+ ?("|in))/g, "$1 0 ") // 9' 1/2" has no whole inches.
    .replace(/(\d \d+)\/(?=\d)/g, "$1⁄") // The slash of 2 1/2 is not a division operator.
    .trim();
}

function parseDecimal(digits: string, decimalSeparator: DecimalSeparator): number {
  const singleSeparator = /^\d+([.,])\d{3}$/.exec(digits)?.[1];
  if (singleSeparator && singleSeparator !== decimalSeparator) {
    throw new NumberError("number-ambiguous", {
      text: digits,
      integer: digits.replace(singleSeparator, ""),
      decimal: digits.replace(singleSeparator, decimalSeparator),
    });
  }
  const groupedMatch = /^\d{1,3}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/.exec(digits);
  const ungrouped =
    groupedMatch && !singleSeparator ? digits.split(groupedMatch[1]).join("") : digits;
  const value = Number(ungrouped.replace(",", "."));
  if (Number.isNaN(value)) throw new NumberError("number-invalid");
  return value;
}

function parseUnit(name: string): LengthUnit {
  const unit = UNIT_PATTERNS.find(([pattern]) => pattern.test(name))?.[1];
  if (!unit) throw new NumberError("number-unit-unknown", { unit: name });
  return unit;
}

function divideNumbers(dividend: number, divisor: number): number {
  if (divisor === 0) throw new NumberError("number-divided-by-zero");
  return dividend / divisor;
}

/** Splits `9'2"` or `2 m 80 cm` into its quantities. A bare number after feet is in inches. */
function parseQuantities(text: string, decimalSeparator: DecimalSeparator) {
  if (text === "" || text.replace(QUANTITY_PATTERN, "") !== "") {
    throw new NumberError("number-invalid");
  }
  const quantities: { value: number; unit: LengthUnit | null }[] = [];
  for (const [, digits, numerator, denominator, unitName] of text.matchAll(QUANTITY_PATTERN)) {
    const previousUnit = quantities[quantities.length - 1]?.unit;
    const fraction = numerator ? divideNumbers(Number(numerator), Number(denominator)) : 0;
    const value = parseDecimal(digits, decimalSeparator) + fraction;
    const impliedUnit = previousUnit === "ft" && value < 12 ? "in" : null;
    const unit = unitName ? parseUnit(unitName) : impliedUnit;
    const isSmallerUnit =
      unit && previousUnit && METERS_PER_UNIT[unit] < METERS_PER_UNIT[previousUnit];
    if (quantities.length > 0 && !isSmallerUnit) throw new NumberError("number-invalid");
    quantities.push({ value, unit });
  }
  return quantities;
}

/** A product has at most one unit, and it applies to the result: `1/2 in` is half an inch. */
function evaluateProduct(text: string, decimalSeparator: DecimalSeparator): Operand {
  const tokens = text.split(/([*/])/);
  let value = 1;
  let productUnit: LengthUnit | null = null;
  for (let index = 0; index < tokens.length; index += 2) {
    const [first, ...rest] = parseQuantities(tokens[index].trim(), decimalSeparator);
    if (first.unit && productUnit) throw new NumberError("number-invalid");
    productUnit ??= first.unit;
    const restMeters = rest.reduce((sum, part) => sum + toMeters(part.value, part.unit), 0);
    const factor = first.value + restMeters / toMeters(1, first.unit);
    value = tokens[index - 1] === "/" ? divideNumbers(value, factor) : value * factor;
  }
  return { value: toMeters(value, productUnit), hasUnit: productUnit !== null };
}

function toMeters(value: number, unit: LengthUnit | null): number {
  return unit ? value * METERS_PER_UNIT[unit] : value;
}

/** Returns the signed terms of the sum in `text`. */
function evaluateTerms(text: string, decimalSeparator: DecimalSeparator): Operand[] {
  if (text.length > MAX_ENTRY_LENGTH) throw new NumberError("number-too-large");
  const entry = normalizeEntry(text);
  if (entry === "") throw new NumberError("number-empty");
  return entry.split(/(?=[+-])/).map((term) => {
    const { value, hasUnit } = evaluateProduct(term.replace(/^[+-]/, ""), decimalSeparator);
    return { value: term.startsWith("-") ? -value : value, hasUnit };
  });
}

function sumValues(values: readonly number[]): number {
  const sum = values.reduce((total, value) => total + value, 0);
  if (!isCoordinate(sum)) throw new NumberError("number-too-large");
  return roundCoordinate(sum);
}

/**
 * Parses a typed length such as `2,8`, `280 cm`, `9'2"` or `3.6 - 12cm` into metres. A number with
 * no unit is in `format.unit`. Throws a `NumberError`.
 */
export function parseLength(text: string, format: LengthFormat): number {
  const terms = evaluateTerms(text, format.decimalSeparator);
  return sumValues(terms.map(({ value, hasUnit }) => toMeters(value, hasUnit ? "m" : format.unit)));
}

/** Parses a typed angle, factor or count. Throws a `NumberError`. */
export function parseNumber(text: string, decimalSeparator: DecimalSeparator): number {
  const terms = evaluateTerms(text.replace(/°|[x×]\s*$/g, ""), decimalSeparator);
  if (terms.some((term) => term.hasUnit)) throw new NumberError("number-invalid");
  return sumValues(terms.map((term) => term.value));
}
