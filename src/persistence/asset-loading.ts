import { parseDxf } from "@/formats/dxf/parse-dxf";
import { parseObj } from "@/formats/obj/parse-obj";
import { runInTimeSlices } from "@/formats/time-slices";
import { parseUsdz } from "@/formats/usdz/parse-usdz";
import { ExpectedError } from "@/model/expected-error";
import type { AssetContent } from "@/model/resolved-elements";
import type { ImportedAsset } from "@/model/schemas/elements";

/** Resolves to null when the project has no file at `path`. */
export type ProjectFileReader = (path: string) => Promise<Uint8Array | null>;

const MISSING_CONTENT: AssetContent = { kind: "missing" };

async function readCompanionFiles(asset: ImportedAsset, readFile: ProjectFileReader) {
  const files = await Promise.all(
    asset.companionFiles.map(async ({ fileName, storedPath }) => {
      const bytes = await readFile(storedPath);
      return bytes ? [{ fileName, bytes }] : [];
    }),
  );
  return files.flat();
}

/** A file that is absent or no longer parses gives `missing`, so the rest of the project opens. */
export async function loadAssetContent(
  asset: ImportedAsset,
  readFile: ProjectFileReader,
  signal?: AbortSignal,
): Promise<AssetContent> {
  try {
    const bytes = await readFile(asset.storedPath);
    if (!bytes) return MISSING_CONTENT;
    if (asset.type === "dxf") {
      return { kind: "drawing", drawing: await runInTimeSlices(parseDxf(bytes), { signal }) };
    }
    const companions = await readCompanionFiles(asset, readFile);
    const task = asset.type === "obj" ? parseObj(bytes, companions) : parseUsdz(bytes);
    return { kind: "model", model: await runInTimeSlices(task, { signal }) };
  } catch (error) {
    if (error instanceof ExpectedError) return MISSING_CONTENT;
    throw error;
  }
}
