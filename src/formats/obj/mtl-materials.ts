import { Color, Matrix3, SRGBColorSpace } from "three";
import { MTLLoader } from "three/examples/jsm/loaders/MTLLoader.js";

import type { MaterialBinding } from "../mesh-parts";
import {
  DEFAULT_MODEL_MATERIAL,
  getBaseName,
  type ModelResources,
  toFraction,
  toHexColor,
} from "../model-resources";
import { decodeLines } from "./obj-text";

/** A material library or texture that was picked together with an OBJ file. */
export interface CompanionFile {
  readonly fileName: string;
  readonly bytes: Uint8Array;
}

/** MTLLoader's statements for one material, by lower-case keyword. */
interface MtlStatements {
  readonly kd?: readonly number[];
  readonly map_kd?: string;
  readonly d?: string | number;
  readonly tr?: string | number;
  readonly ns?: string | number;
  readonly pr?: string;
  readonly pm?: string;
}

const MAX_SPECULAR_EXPONENT = 1000;

/** One `mtllib` record can list several files, and a file name can contain spaces. */
const LIBRARY_PATH = /\S.*?(?:\.mtl(?=\s)|$)/gi;
const NUMERIC_MAP_OPTION = /(?:^|\s)-(s|o|t|mm|bm|boost|texres)((?:\s+[-+]?[\d.]+(?=\s|$)){1,3})/g;
const KEYWORD_MAP_OPTION = /(?:^|\s)-(?:blendu|blendv|cc|clamp|imfchan|type|colorspace)\s+\S+/g;

/** iOS hands over file names with decomposed accents. */
function getMatchKey(path: string): string {
  return getBaseName(path).normalize().toLowerCase();
}

function parseTextureMap(statement: string): { path: string; uvMatrix: Matrix3 } {
  const options: Partial<Record<string, number[]>> = {};
  for (const [, name, values] of statement.matchAll(NUMERIC_MAP_OPTION)) {
    options[name] = values.trim().split(/\s+/).map(Number);
  }
  const [scaleU = 1, scaleV = 1] = options.s ?? [];
  const [offsetU = 0, offsetV = 0] = options.o ?? [];
  const path = statement.replace(NUMERIC_MAP_OPTION, "").replace(KEYWORD_MAP_OPTION, "");
  return {
    path: path.replaceAll('"', "").trim(),
    uvMatrix: new Matrix3(scaleU, 0, offsetU, 0, scaleV, offsetV, 0, 0, 1),
  };
}

/** Exporters disagree on which end of `d` and `Tr` is opaque, and none means "invisible". */
function getOpacity({ d, tr }: MtlStatements): number {
  return toFraction(d === undefined ? 1 - Number(tr) : Number(d), 1) || 1;
}

function getRoughness({ pr, ns }: MtlStatements): number {
  const roughness = pr ? Number(pr) : 1 - Math.sqrt(Number(ns) / MAX_SPECULAR_EXPONENT);
  return toFraction(roughness, DEFAULT_MODEL_MATERIAL.roughness);
}

function getDiffuseColor({ kd = [], map_kd: textureMap }: MtlStatements): string {
  const [red, green = red, blue = red] = kd.filter(Number.isFinite);
  // Maya writes black for a colour that a texture replaces.
  if (red === undefined || (textureMap && red + green + blue === 0)) {
    return DEFAULT_MODEL_MATERIAL.baseColor;
  }
  return toHexColor(new Color().setRGB(red, green, blue, SRGBColorSpace));
}

/** Returns a function from a `usemtl` name to its material. Missing files go to `resources`. */
export function createMaterialReader(
  libraryLists: readonly string[],
  companions: readonly CompanionFile[],
  resources: ModelResources,
): (name: string) => MaterialBinding {
  const bytesByKey = new Map(companions.map((file) => [getMatchKey(file.fileName), file.bytes]));

  function findCompanion(path: string): Uint8Array | undefined {
    const bytes = bytesByKey.get(getMatchKey(path));
    if (!bytes) resources.missingFileNames.add(getBaseName(path));
    return bytes;
  }

  function findLibraries(paths: readonly string[]): Uint8Array[] {
    const libraries = companions.filter((file) => getMatchKey(file.fileName).endsWith(".mtl"));
    // People rename an OBJ and its only library together, and `mtllib` keeps the old name.
    if (paths.length === 1 && libraries.length === 1) return [libraries[0].bytes];
    return paths.flatMap((path) => findCompanion(path) ?? []);
  }

  const libraryPaths = libraryLists.flatMap(
    (list) => list.replaceAll('"', "").match(LIBRARY_PATH) ?? [],
  );
  const libraryText = findLibraries([...new Set(libraryPaths)])
    .map(decodeLines)
    .join("\n");
  const { materialsInfo } = new MTLLoader().parse(libraryText, "");
  const statementsByName = new Map<string, MtlStatements>(Object.entries(materialsInfo));

  return (name) => {
    const statements = statementsByName.get(name);
    if (!statements) return { material: DEFAULT_MODEL_MATERIAL };
    const { path, uvMatrix } = parseTextureMap(statements.map_kd ?? "");
    const imageBytes = path ? findCompanion(path) : undefined;
    const texture = imageBytes ? resources.readTexture(getBaseName(path), imageBytes) : null;
    const material = resources.shareMaterial({
      name,
      // Exporters write a preview colour beside a texture, and multiplying by it would darken it.
      baseColor: texture ? "#FFFFFF" : getDiffuseColor(statements),
      roughness: getRoughness(statements),
      metalness: toFraction(Number(statements.pm), 0),
      opacity: getOpacity(statements),
      texture,
    });
    return texture ? { material, uvMatrix } : { material };
  };
}
