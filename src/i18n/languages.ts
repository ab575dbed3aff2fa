import type { DecimalSeparator } from "@/model/units";

export const LANGUAGES = ["en", "de", "zh-Hans"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name for itself, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  "zh-Hans": "简体中文",
};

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

/** Returns the device's regional variant of `language`, such as `en-GB`, when it has one. */
export function getDateLocale(language: string, deviceTags: readonly string[]): string {
  return deviceTags.find((tag) => getPrimarySubtag(tag) === getPrimarySubtag(language)) ?? language;
}

export function getDecimalSeparator(language: string): DecimalSeparator {
  return language === "de" ? "," : ".";
}
