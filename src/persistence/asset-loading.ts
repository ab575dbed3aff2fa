import { parseDxf } from "@/formats/dxf/parse-dxf";
import { parseObj } from "@/formats/obj/parse-obj";
import { runInTimeSlices, type TaskOptions, yieldToEventLoop } from "@/formats/time-slices";
import { parseUsdz } from "@/formats/usdz/parse-usdz";
import { ExpectedError } from "@/model/expected-error";
import type { ParsedModel } from "@/model/parsed-model";
import type { AssetContent } from "@/model/resolved-elements";
import type { ImportedAsset } from "@/model/schemas/elements";

import type { Persistence } from "./persistence";

/** Resolves to null when the project has no file at `path`. */
export type ProjectFileReader = (path: string) => Promise<Uint8Array | null>;

const MISSING_CONTENT: AssetContent = { kind: "missing" };

/** A file that cannot be read or parsed gives `missing`, so the rest of the project opens. */
export async function loadAssetContent(
  { projectFiles, modelCache }: Pick<Persistence, "projectFiles" | "modelCache">,
  projectId: string,
  asset: ImportedAsset,
  options: TaskOptions = {},
): Promise<AssetContent> {
  const readFile: ProjectFileReader = (path) =>
    projectFiles.readFile(projectId, path).catch(() => null);

  async function readCompanionFiles() {
    const files = await Promise.all(
      asset.companionFiles.map(async ({ fileName, storedPath }) => {
        const bytes = await readFile(storedPath);
        return bytes ? [{ fileName, bytes }] : [];
      }),
    );
    return files.flat();
  }

  async function loadModel(bytes: Uint8Array): Promise<ParsedModel> {
    const cachedModel = await modelCache.readModel(projectId, asset.storedPath);
    await yieldToEventLoop(options.signal);
    if (cachedModel) return cachedModel;

    const companions = await readCompanionFiles();
    const task = asset.type === "obj" ? parseObj(bytes, companions) : parseUsdz(bytes);
    const model = await runInTimeSlices(task, options);
    // A companion whose read failed can be there the next time.
    if (companions.length === asset.companionFiles.length) {
      await modelCache.writeModel(projectId, asset.storedPath, model);
    }
    return model;
  }

  try {
    const bytes = await readFile(asset.storedPath);
    if (!bytes) return MISSING_CONTENT;
    if (asset.type !== "dxf") return { kind: "model", model: await loadModel(bytes) };
    return { kind: "drawing", drawing: await runInTimeSlices(parseDxf(bytes), options) };
  } catch (error) {
    if (error instanceof ExpectedError) return MISSING_CONTENT;
    throw error;
  }
}
