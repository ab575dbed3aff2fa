import type { numberErrors as english } from "../en/number-errors";

export const numberErrors = {
  "number-empty": "请输入数字",
  "number-invalid": "这不是有效的数字或算式",
  "number-ambiguous": "{{text}} 可能表示 {{integer}} 或 {{decimal}}，请输入其中之一。",
  "number-unit-unknown": "“{{unit}}”不是单位。请使用 mm、cm、m、ft 或 in。",
  "number-divided-by-zero": "除数不能为零",
  "number-too-large": "数值过大",
  "number-out-of-range": "请输入 {{minimum}} 至 {{maximum}} 之间的数值",
} satisfies typeof english;
