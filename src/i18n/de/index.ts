import { common } from "./common";
import { numberErrors } from "./number-errors";
import { projects } from "./projects";
import { settings } from "./settings";
import { storageErrors } from "./storage-errors";

export const de = {
  common,
  projects,
  settings,
  errors: {
    unexpected: "Etwas ist schiefgelaufen. Bitte versuchen Sie es erneut.",
    ...numberErrors,
    ...storageErrors,
  },
};
