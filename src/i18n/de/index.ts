import type { en } from "../en";
import { building } from "./building";
import { catalog } from "./catalog";
import { common } from "./common";
import { dxfErrors } from "./dxf-errors";
import { editErrors } from "./edit-errors";
import { editor } from "./editor";
import { exportErrors } from "./export-errors";
import { exporting } from "./exporting";
import { fills } from "./fills";
import { guide } from "./guide";
import { importErrors } from "./import-errors";
import { importing } from "./importing";
import { inspector } from "./inspector";
import { layers } from "./layers";
import { materials } from "./materials";
import { modelErrors } from "./model-errors";
import { numberErrors } from "./number-errors";
import { paper } from "./paper";
import { planes } from "./planes";
import { projects } from "./projects";
import { render } from "./render";
import { renderErrors } from "./render-errors";
import { settings } from "./settings";
import { storageErrors } from "./storage-errors";
import { tools } from "./tools";
import { tracing } from "./tracing";

export const de = {
  common,
  projects,
  settings,
  guide,
  editor,
  tools,
  inspector,
  layers,
  fills,
  planes,
  importing,
  tracing,
  materials,
  exporting,
  render,
  building,
  paper,
  catalog,
  errors: {
    unexpected: "Etwas ist schiefgelaufen. Bitte versuchen Sie es erneut.",
    ...numberErrors,
    ...editErrors,
    ...storageErrors,
    ...dxfErrors,
    ...modelErrors,
    ...importErrors,
    ...exportErrors,
    ...renderErrors,
  },
} satisfies typeof en;
