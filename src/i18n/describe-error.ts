import type { TFunction } from "i18next";

import { ExpectedError } from "@/model/expected-error";

import { en } from "./en";

function isTranslatedCode(code: string): code is keyof typeof en.errors {
  return code in en.errors;
}

/** Returns the message that the user sees for `error`. */
export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof ExpectedError && isTranslatedCode(error.code)) {
    return t(`errors.${error.code}`, { replace: error.parameters });
  }
  return t("errors.unexpected");
}
