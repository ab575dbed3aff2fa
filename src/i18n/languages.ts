import type { DecimalSeparator } from "@/model/units";

export const LANGUAGES = ["en", "de", "zh-Hans"] as const;

export type Language = (typeof LANGUAGES)[number];

function getPrimarySubtag(languageTag: string): string {
  return languageTag.split("-")[0];
}

/** Returns the chosen language or, when `setting` is null, the device's first supported one. */
export function resolveLanguage(setting: string | null, deviceTags: readonly string[]): Language {
  const preferredTags = setting === null ? deviceTags : [setting, ...deviceTags];
  const supportedLanguages = preferredTags.flatMap((tag) =>
    LANGUAGES.filter((language) => getPrimarySubtag(language) === getPrimarySubtag(tag)),
  );
  return supportedLanguages[0] ?? "en";
}

export function getDecimalSeparator(language: string): DecimalSeparator {
  return language === "de" ? "," : ".";
}
