import { createExportSource } from "@/features/export/create-export-source";
import { createI18n } from "@/i18n/create-i18n";
import { type AssetContents, resolveVisibleElements } from "@/model/resolved-elements";
import type { Project } from "@/model/schemas/project";

import { buildProject } from "./builders";

export function buildExportSource(
  overrides: Partial<Project>,
  assetContents: AssetContents = new Map(),
) {
  const project = buildProject(overrides);
  const elements = resolveVisibleElements(project, assetContents);
  return createExportSource(project, elements, createI18n("en"), ["en-GB"]);
}
