import { useTranslation } from "react-i18next";

import { getDateLocale } from "@/i18n/languages";

import { useApp } from "../app-context";

export function useDateLocale(): string {
  return getDateLocale(useTranslation().i18n.language, useApp().services.getLanguageTags());
}
