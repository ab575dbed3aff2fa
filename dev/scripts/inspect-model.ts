import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { CompanionFile } from "@/formats/obj/mtl-materials";
import { parseObj } from "@/formats/obj/parse-obj";
import { isUsdzFile, parseUsdz } from "@/formats/usdz/parse-usdz";
import { getBounds3Size } from "@/geometry/bounds3";
import { runToCompletion } from "@test/run-to-completion";

const COMPANION_EXTENSION = /\.(mtl|png|jpe?g|bmp|gif|tga|tiff?|webp)$/i;

function readCompanions(directory: string): CompanionFile[] {
  return readdirSync(directory)
    .filter((fileName) => COMPANION_EXTENSION.test(fileName))
    .map((fileName) => ({ fileName, bytes: readFileSync(path.join(directory, fileName)) }));
}

/** Summarises an OBJ or USDZ file as the app imports it. `boundingBoxSize` is Y up. */
export function inspectModel(filePath: string): object {
  const bytes = readFileSync(filePath);
  const { meshes, bounds, missingFileNames } = isUsdzFile(bytes)
    ? runToCompletion(parseUsdz(bytes))
    : runToCompletion(parseObj(bytes, readCompanions(path.dirname(filePath))));
  const [width, depth, height] = getBounds3Size(bounds);
  return {
    triangleCount: meshes.reduce((sum, mesh) => sum + mesh.indices.length / 3, 0),
    boundingBoxSize: [width, height, depth],
    textureCount: new Set(meshes.flatMap((mesh) => mesh.material.texture ?? [])).size,
    missingFileNames,
  };
}
