import { common } from "./common";
import { dxfErrors } from "./dxf-errors";
import { modelErrors } from "./model-errors";
import { numberErrors } from "./number-errors";
import { projects } from "./projects";
import { settings } from "./settings";
import { storageErrors } from "./storage-errors";

export const en = {
  common,
  projects,
  settings,
  errors: {
    unexpected: "Something went wrong. Please try again.",
    ...numberErrors,
    ...storageErrors,
    ...dxfErrors,
    ...modelErrors,
  },
};
