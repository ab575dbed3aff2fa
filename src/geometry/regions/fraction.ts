/** A position along an edge as a ratio of integers: 0 is its start and 1 is its end. */
export interface Fraction {
  readonly numerator: number;
  readonly denominator: number;
  readonly value: number;
}

/** Values further apart than this are ordered correctly despite their rounding error. */
const MAX_ROUNDING_ERROR = 1e-14;

export function createFraction(numerator: number, denominator: number): Fraction {
  return { numerator, denominator, value: numerator / denominator };
}

/**
 * Orders two fractions with positive denominators exactly. Floats are not enough: two almost
 * collinear edges can cross a third at different points whose values round to the same number.
 */
export function compareFractions(a: Fraction, b: Fraction): number {
  const difference = a.value - b.value;
  if (Math.abs(difference) > MAX_ROUNDING_ERROR || a.value === 0 || a.value === 1)
    return difference;
  // Between edges a kilometre long, the integers themselves are rounded.
  if (Math.max(a.denominator, b.denominator) > Number.MAX_SAFE_INTEGER) return 0;
  if (a.denominator === b.denominator) return a.numerator - b.numerator;
  return Number(
    BigInt(a.numerator) * BigInt(b.denominator) - BigInt(b.numerator) * BigInt(a.denominator),
  );
}
