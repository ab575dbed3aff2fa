import type { numberErrors as english } from "../en/number-errors";

export const numberErrors = {
  "number-empty": "Geben Sie eine Zahl ein",
  "number-invalid": "Das ist weder eine Zahl noch eine Rechnung",
  "number-ambiguous":
    "{{text}} kann {{integer}} oder {{decimal}} bedeuten. Geben Sie eines davon ein.",
  "number-unit-unknown": "„{{unit}}“ ist keine Einheit. Verwenden Sie mm, cm, m, ft oder in.",
  "number-divided-by-zero": "Durch null kann nicht geteilt werden",
  "number-too-large": "Diese Zahl ist zu groß",
  "number-out-of-range": "Geben Sie einen Wert von {{minimum}} bis {{maximum}} ein",
} satisfies typeof english;
