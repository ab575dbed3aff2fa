import type { i18n } from "i18next";

import type { ExportSource } from "@/formats/export-source";
import type { Plane } from "@/geometry/types";
import { getDateLocale, getDecimalSeparator } from "@/i18n/languages";
import { getElevationSide, getPlanePosition } from "@/model/elevation-planes";
import type { ResolvedAsset, ResolvedElement } from "@/model/resolved-elements";
import type { Project } from "@/model/schemas/project";
import { formatDimensionWithUnit } from "@/model/units";

const DATE_FORMAT = { day: "numeric", month: "short", year: "numeric" } as const;

/** Returns the imported assets whose file is still being read, or cannot be read. */
export function filterAssets(
  elements: readonly ResolvedElement[],
  kind: "loading" | "missing",
): ResolvedAsset[] {
  return elements
    .filter((element) => element.elementType === "importedAsset")
    .filter((asset) => asset.content.kind === kind);
}

/** Leaves out images to trace over, and the boxes that stand in for missing files. */
export function createExportSource(
  project: Project,
  visibleElements: readonly ResolvedElement[],
  { t, language }: Pick<i18n, "t" | "language">,
  deviceLanguageTags: readonly string[],
): ExportSource {
  const lengthFormat = { unit: project.unit, decimalSeparator: getDecimalSeparator(language) };
  const missingAssets = new Set<ResolvedElement>(filterAssets(visibleElements, "missing"));

  function getPlaneTitle(plane: Plane): string {
    const meters = getPlanePosition(plane);
    const position = formatDimensionWithUnit(meters, lengthFormat);
    if (plane.kind === "ground")
      return meters === 0 ? t("paper.plan") : t("paper.planAtLevel", { position });
    const title = t(`paper.elevations.${getElevationSide(plane) ?? "angled"}`);
    return t("paper.elevationAtPosition", { title, position });
  }

  return {
    project,
    elements: visibleElements.filter(
      (element) => element.elementType !== "referenceImage" && !missingAssets.has(element),
    ),
    lengthFormat,
    labels: {
      date: new Date().toLocaleDateString(getDateLocale(language, deviceLanguageTags), DATE_FORMAT),
      unitName: t(`common.units.${project.unit}`),
      getPlaneTitle,
      getSideTitle: (side) => t(`paper.elevations.${side}`),
      getFieldCaption: (field) => t(`paper.fields.${field}`),
      formatScale: (scale, paperName) => t("paper.scaleOnPaper", { scale, paperName }),
    },
  };
}
