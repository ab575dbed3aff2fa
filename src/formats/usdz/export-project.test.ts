import { unzipSync } from "fflate";

import { MATERIAL_LIBRARY } from "@/model/material-library";
import {
  buildDimension,
  buildFill,
  buildImportedAsset,
  buildLayer,
  buildSolid,
  buildStroke,
} from "@test/builders";
import { buildExportSource } from "@test/export-sources";
import { PNG_BYTES } from "@test/fakes/fake-services";
import { roundValues } from "@test/model-files";
import { runToCompletion } from "@test/run-to-completion";

import { exportProjectUsdz } from "./export-project";
import { parseUsdz } from "./parse-usdz";

const TEXTURED_MATERIAL = MATERIAL_LIBRARY.find((material) => material.texturePath !== null);

async function readTexture(path) {
  return path === TEXTURED_MATERIAL.texturePath ? PNG_BYTES : null;
}

async function exportModel(project, assetContents?) {
  return runToCompletion(
    parseUsdz(await exportProjectUsdz(buildExportSource(project, assetContents), readTexture)),
  );
}

test("writes the visible solids at true size", async () => {
  const { bounds } = await exportModel({
    layers: [buildLayer(), buildLayer({ id: "hidden", visible: false })],
    solids: [buildSolid(), buildSolid({ layerId: "hidden", height: 9 })],
  });

  expect(roundValues(bounds.max)).toEqual([4, 3, 2.8]);
});

test("embeds the texture of a library material that the project does not list", async () => {
  const source = buildExportSource({ solids: [buildSolid({ materialId: TEXTURED_MATERIAL.id })] });

  const entries = unzipSync(await exportProjectUsdz(source, readTexture));

  expect(Object.values(entries)).toContainEqual(PNG_BYTES);
});

test("keeps an imported model's texture", async () => {
  const model = await exportModel({ solids: [buildSolid({ materialId: TEXTURED_MATERIAL.id })] });
  const asset = buildImportedAsset({ type: "usdz" });

  const { meshes } = await exportModel(
    { importedAssets: [asset] },
    new Map([[asset.storedPath, { kind: "model", model }]]),
  );

  expect(meshes[0].material.texture.bytes).toEqual(PNG_BYTES);
});

test("writes a pattern fill with its hatch", async () => {
  const fills = [buildFill({ mode: "pattern", colorA: "#FF0000", colorB: "#FFFFFF" })];

  const { meshes } = await exportModel({ fills });

  expect(meshes.map((mesh) => mesh.material.baseColor.toUpperCase())).toEqual([
    "#FFFFFF",
    "#FF0000",
  ]);
});

test("puts the fill of a higher layer in front", async () => {
  const { meshes } = await exportModel({
    layers: [buildLayer(), buildLayer({ id: "top", order: 1 })],
    fills: [buildFill({ layerId: "top", colorA: "#FF0000" }), buildFill()],
  });

  const [topMesh] = meshes.slice().sort((a, b) => b.positions[2] - a.positions[2]);
  expect(topMesh.material.baseColor.toUpperCase()).toBe("#FF0000");
});

test("refuses a project that has only lines and dimensions", async () => {
  const project = { strokes: [buildStroke()], dimensions: [buildDimension()] };

  await expect(exportModel(project)).rejects.toThrow("model-nothing-to-export");
});
