/** Writes assets/licenses.json from the installed production dependencies, transitive ones too. */
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { create, type Font } from "fontkit";

import type { LicenseFile } from "@/features/settings/read-licenses";

interface LockEntry {
  license?: string;
  dependencies?: Record<string, string>;
  dev?: boolean;
  optional?: boolean;
  devOptional?: boolean;
}

const OUTPUT_PATH = "assets/licenses.json";

function readLicenseParagraphs(packageDirectory: string): string[] {
  return readdirSync(packageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice|copying)/i.test(entry.name))
    .flatMap((entry) => readFileSync(join(packageDirectory, entry.name), "utf8").split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter((paragraph) => paragraph !== "");
}

/** A font package without licence files has its notices in the fonts themselves. */
function readFontNotices(packageDirectory: string): string[] {
  return readdirSync(packageDirectory)
    .filter((name) => name.endsWith(".ttf"))
    .map((name) => create(readFileSync(join(packageDirectory, name))) as Font)
    .flatMap((font) => [font.getName("copyright"), font.getName("license")])
    .filter((notice) => notice !== null);
}

/** Returns one entry per name, direct dependencies first. Optional packages are build tools. */
function listProductionPackages() {
  const lockEntries: Record<string, LockEntry> = JSON.parse(
    readFileSync("package-lock.json", "utf8"),
  ).packages;
  const packagesByName = new Map<string, { directory: string; licenseName: string }>();
  for (const [directory, entry] of Object.entries(lockEntries)) {
    if (directory === "" || entry.dev || entry.optional || entry.devOptional) continue;
    const name = directory.replace(/^.*node_modules\//, "");
    packagesByName.set(name, { directory, licenseName: entry.license ?? "" });
  }
  const getRank = (name: string) => (lockEntries[""].dependencies?.[name] ? 0 : 1);
  return [...packagesByName].sort(
    ([first], [second]) => getRank(first) - getRank(second) || first.localeCompare(second, "en"),
  );
}

const paragraphIndices = new Map<string, number>();

function internParagraph(paragraph: string): number {
  const index = paragraphIndices.get(paragraph) ?? paragraphIndices.size;
  paragraphIndices.set(paragraph, index);
  return index;
}

const packages = listProductionPackages().map(([name, { directory, licenseName }]) => {
  const paragraphs = [...readLicenseParagraphs(directory), ...readFontNotices(directory)];
  if (paragraphs.length === 0) paragraphs.push(`SPDX-License-Identifier: ${licenseName}`);
  return [name, licenseName, paragraphs.map(internParagraph)] as const;
});
const file: LicenseFile = { paragraphs: [...paragraphIndices.keys()], packages };
writeFileSync(OUTPUT_PATH, `${JSON.stringify(file)}\n`);
console.log(`Wrote the licences of ${packages.length} packages to ${OUTPUT_PATH}`);
