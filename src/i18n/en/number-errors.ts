import type { NumberErrorCode } from "@/model/number-parsing";
import type { OutOfRangeError } from "@/model/out-of-range-error";

export const numberErrors = {
  "number-empty": "Type a number",
  "number-invalid": "That is not a number or a calculation",
  "number-ambiguous": "{{text}} could mean {{integer}} or {{decimal}}. Type one of those.",
  "number-unit-unknown": "“{{unit}}” is not a unit. Use mm, cm, m, ft or in.",
  "number-divided-by-zero": "A number cannot be divided by zero",
  "number-too-large": "That number is too large",
  "number-out-of-range": "Enter a value from {{minimum}} to {{maximum}}",
} satisfies Record<NumberErrorCode | OutOfRangeError["code"], string>;
