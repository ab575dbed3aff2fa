import { createInstance, type i18n } from "i18next";

import { de } from "./de";
import { en } from "./en";
import type { Language } from "./languages";
import { zhHans } from "./zh-hans";

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: "en",
    resources: {
      en: { translation: en },
      de: { translation: de },
      "zh-Hans": { translation: zhHans },
    },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
