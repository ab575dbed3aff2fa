import type { TFunction } from "i18next";

import { removeExtension } from "@/formats/file-type";
import { MAX_NAME_LENGTH } from "@/model/limits";
import type { ProjectSummary } from "@/persistence/project-store";

export function getDisplayName(summary: ProjectSummary, t: TFunction): string {
  return summary.name || t("projects.damaged.name");
}

/** Returns "Flat A copy", then "Flat A copy 2". A long name is shortened to keep the suffix. */
export function createCopyName(name: string, existingNames: readonly string[], t: TFunction) {
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = ` ${t("projects.copySuffix")}${copyNumber === 1 ? "" : ` ${copyNumber}`}`;
    const copyName = truncateText(name, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!existingNames.includes(copyName)) return copyName;
  }
}

/** Returns `fileName` without its extension, cut to `MAX_NAME_LENGTH`. It can be empty. */
export function getNameFromFile(fileName: string): string {
  return truncateText(removeExtension(fileName).trim(), MAX_NAME_LENGTH);
}

/** Drops the first half of a surrogate pair that the cut splits. */
function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, "")
    .trimEnd();
}

function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/ß/g, "ss");
}

/** True when `name` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(name: string, query: string): boolean {
  const normalizedName = normalizeSearchText(name);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => normalizedName.includes(word));
}
