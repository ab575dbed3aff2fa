import { common } from "./common";
import { numberErrors } from "./number-errors";
import { projects } from "./projects";
import { settings } from "./settings";
import { storageErrors } from "./storage-errors";

export const zhHans = {
  common,
  projects,
  settings,
  errors: {
    unexpected: "出错了，请重试。",
    ...numberErrors,
    ...storageErrors,
  },
};
