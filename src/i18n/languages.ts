import type { DecimalSeparator } from "@/model/units";

export const LANGUAGES = ["en", "de", "zh-Hans"] as const;

export type Language = (typeof LANGUAGES)[number];

export function getDecimalSeparator(language: string): DecimalSeparator {
  return language === "de" ? "," : ".";
}
