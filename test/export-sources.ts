import { createExportSource } from "@/features/export/create-export-source";
import { createI18n } from "@/i18n/create-i18n";
import { building } from "@/i18n/en/building";
import { type AssetContents, resolveVisibleElements } from "@/model/resolved-elements";
import { createSampleProject } from "@/model/sample/sample-project";
import type { Project } from "@/model/schemas/project";

import { buildProject, createSequentialIds } from "./builders";

export function buildSampleFlat(): Project {
  return createSampleProject(building.sample, {
    createId: createSequentialIds(),
    createdAt: new Date(0),
  });
}

export function buildExportSource(
  overrides: Partial<Project>,
  assetContents: AssetContents = new Map(),
) {
  const project = buildProject(overrides);
  const elements = resolveVisibleElements(project, assetContents);
  return createExportSource(project, elements, createI18n("en"), ["en-GB"]);
}
