import { common } from "./common";
import { dxfErrors } from "./dxf-errors";
import { editErrors } from "./edit-errors";
import { editor } from "./editor";
import { fills } from "./fills";
import { importing } from "./importing";
import { inspector } from "./inspector";
import { layers } from "./layers";
import { materials } from "./materials";
import { modelErrors } from "./model-errors";
import { numberErrors } from "./number-errors";
import { planes } from "./planes";
import { projects } from "./projects";
import { settings } from "./settings";
import { storageErrors } from "./storage-errors";
import { tools } from "./tools";
import { tracing } from "./tracing";

export const en = {
  common,
  projects,
  settings,
  editor,
  tools,
  inspector,
  layers,
  fills,
  planes,
  importing,
  tracing,
  materials,
  errors: {
    unexpected: "Something went wrong. Please try again.",
    ...numberErrors,
    ...editErrors,
    ...storageErrors,
    ...dxfErrors,
    ...modelErrors,
  },
};
