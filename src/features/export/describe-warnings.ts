import type { TFunction } from "i18next";

import type { PageLayout } from "@/formats/pdf/page-layout";
import type { ResolvedElement } from "@/model/resolved-elements";

import { filterAssets } from "./create-export-source";

const MAX_LISTED_CHARACTER_COUNT = 24;

// Each function returns null when there is nothing to warn of.

export function describeMissingFiles(
  visibleElements: readonly ResolvedElement[],
  t: TFunction,
): string | null {
  const fileNames = new Set(
    filterAssets(visibleElements, "missing").map((asset) => asset.fileName),
  );
  if (fileNames.size === 0) return null;
  return t("exporting.missingFiles", { fileNames: Array.from(fileNames).join(", ") });
}

export function describeMissingCharacters(
  characters: readonly string[] = [],
  t: TFunction,
): string | null {
  if (characters.length === 0) return null;
  const list = characters.slice(0, MAX_LISTED_CHARACTER_COUNT).join(" ");
  const isComplete = characters.length <= MAX_LISTED_CHARACTER_COUNT;
  return t("exporting.missingCharacters", { characters: isComplete ? list : `${list} …` });
}

export function describeCropping(layout: PageLayout | undefined, t: TFunction): string | null {
  if (!layout || layout.doesFit) return null;
  return t("exporting.doesNotFit", { paperName: layout.paperName, scale: layout.scale });
}
