import { inflateSync } from "node:zlib";

import { strFromU8, unzipSync } from "fflate";

import type { Surface } from "@/meshes/types";
import { DEFAULT_MATERIAL } from "@/model/materials";
import { getAreaVectors, JPEG_BYTES, PNG_BYTES, roundValues } from "@test/model-files";
import { runToCompletion } from "@test/run-to-completion";

import { DEFAULT_MODEL_MATERIAL } from "../model-resources";
import { TaskCancelledError } from "../time-slices";
import { exportUsdz, type UsdzContent } from "./export-usdz";
import { parseUsdz } from "./parse-usdz";

const OAK = { ...DEFAULT_MATERIAL, texturePath: "assets/oak.png", uvScale: 4 };

/** A right triangle on the ground, 2 m wide and 3 m deep, that faces up. */
function buildFloor(overrides: Partial<Surface> = {}, [x, y] = [0, 0]): Surface {
  return {
    positions: Float64Array.of(x, y, 0, x + 2, y, 0, x, y + 3, 0),
    normals: Float32Array.of(0, 0, 1, 0, 0, 1, 0, 0, 1),
    uvs: Float32Array.of(0, 0, 2, 0, 0, 3),
    indices: Uint32Array.of(0, 1, 2),
    finish: { kind: "material", materialId: "oak" },
    ...overrides,
  };
}

function exportContent(overrides: Partial<UsdzContent> = {}, options = {}) {
  const textures = new Map([["assets/oak.png", PNG_BYTES]]);
  return exportUsdz(
    { surfaces: [buildFloor()], getMaterial: () => OAK, textures, ...overrides },
    options,
  );
}

async function exportAndImport(overrides: Partial<UsdzContent> = {}) {
  return runToCompletion(parseUsdz(await exportContent(overrides)));
}

function readEntries(bytes: Uint8Array, extension: string) {
  return Object.values(unzipSync(bytes, { filter: ({ name }) => name.endsWith(extension) }));
}

function readLayerText(bytes: Uint8Array) {
  return readEntries(bytes, ".usda")
    .map((layer) => strFromU8(layer))
    .join("\n");
}

describe("geometry", () => {
  test("keeps the coordinates of a model near the origin", async () => {
    const { meshes } = await exportAndImport({ surfaces: [buildFloor({}, [10, 20])] });

    expect(roundValues(meshes[0].positions)).toEqual([10, 20, 0, 12, 20, 0, 10, 23, 0]);
  });

  test("moves a model in map coordinates to the origin without losing millimetres", async () => {
    const surfaces = [buildFloor({}, [500_000.001, 5_400_000.002])];

    const { bounds } = await exportAndImport({ surfaces });

    expect(roundValues(bounds.max)).toEqual([1.001, 2.002, 0]);
  });

  test("keeps the millimetres of surfaces that lie far apart", async () => {
    const surfaces = [buildFloor(), buildFloor({}, [500_000.123, 0])];

    expect(readLayerText(await exportContent({ surfaces }))).toContain("(999.1230, ");
  });

  test("writes the surfaces of one material as one mesh", async () => {
    const { meshes } = await exportAndImport({ surfaces: [buildFloor(), buildFloor({}, [5, 0])] });

    expect(meshes.map((mesh) => Math.max(...mesh.positions))).toEqual([7]);
  });

  test("lifts each decal above the one before it", async () => {
    const decal = buildFloor({ isDecal: true });

    const { bounds } = await exportAndImport({ surfaces: [decal, decal] });

    expect(roundValues([bounds.min[2], bounds.max[2]])).toEqual([0.001, 0.0015]);
  });

  test("writes a 1 m hatch line as a 4 mm ribbon that faces its normal", async () => {
    const segments = Float64Array.of(0, 0, 0, 0.6, 0, 0.8);

    const { meshes } = await exportAndImport({
      surfaces: [],
      lines: [{ segments, color: "#222222", normal: [0, -1, 0] }],
    });

    expect(getAreaVectors(meshes[0])).toEqual([
      [0, -0.002, 0],
      [0, -0.002, 0],
    ]);
  });

  test("refuses to write an empty model", async () => {
    await expect(exportContent({ surfaces: [] })).rejects.toThrow("model-nothing-to-export");
  });
});

describe("a large surface", () => {
  const indices = Uint32Array.from({ length: 15_000 }, (_, index) => index % 3);
  const surfaces = [buildFloor({ indices })];

  test("is written as meshes of at most 2,000 triangles", async () => {
    const { meshes } = await exportAndImport({ surfaces });

    expect(meshes.map((mesh) => mesh.indices.length / 3)).toEqual([2000, 2000, 1000]);
  });

  test("can be cancelled between two meshes", async () => {
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.3 && fraction < 1 && controller.abort();

    const result = exportContent({ surfaces }, { onProgress, signal: controller.signal });

    await expect(result).rejects.toThrow(TaskCancelledError);
  });
});

test("starts the data of each entry at a multiple of 64 bytes", async () => {
  const archive = Buffer.from(await exportContent());

  expect(readEntries(archive, "").map((data) => archive.indexOf(data) % 64)).toEqual([0, 0, 0]);
});

describe("materials", () => {
  test("keeps colour, roughness, metalness and opacity", async () => {
    const glass = { baseColor: "#5F8375", roughness: 0.1, metalness: 0.2, opacity: 0.3 };

    const { meshes } = await exportAndImport({ getMaterial: () => ({ ...OAK, ...glass }) });

    expect(meshes[0].material).toMatchObject(glass);
  });

  test("bakes a uvScale of 4 into the texture coordinates", async () => {
    const layerText = readLayerText(await exportContent());

    const uvs = /primvars:st = \[(.*)\]/
      .exec(layerText)?.[1]
      .match(/[-\d.]+/g)
      ?.map(Number);
    expect(uvs).toEqual([0, 0, 8, 0, 0, 12]);
  });

  test("stores a texture once, unchanged, for the materials that share it", async () => {
    const surfaces = [
      buildFloor(),
      buildFloor({ finish: { kind: "material", materialId: "ash" } }),
    ];

    expect(readEntries(await exportContent({ surfaces }), ".png")).toEqual([PNG_BYTES]);
  });

  test("writes only the colour of a material whose texture is missing", async () => {
    const { meshes } = await exportAndImport({ textures: new Map() });

    expect(meshes[0].material).toMatchObject({ baseColor: "#F4F1EC", texture: null });
  });

  test("stores the JPEG of an imported mesh", async () => {
    const texture = { bytes: JPEG_BYTES, mimeType: "image/jpeg" } as const;
    const material = { ...DEFAULT_MODEL_MATERIAL, texture };
    const surfaces = [buildFloor({ finish: { kind: "imported", material } })];

    expect(readEntries(await exportContent({ surfaces }), ".jpg")).toEqual([JPEG_BYTES]);
  });

  test("writes a gradient as an image from its colour to its end colour", async () => {
    const finish = { kind: "color", color: "#FF8000", endColor: "#0010FF" } as const;

    const [image] = readEntries(
      await exportContent({ surfaces: [buildFloor({ finish })] }),
      ".png",
    );

    const row = inflateSync(image.subarray(Buffer.from(image).indexOf("IDAT") + 4));
    expect([row.subarray(1, 4), row.subarray(-3)].map((pixel) => pixel.toString("hex"))).toEqual([
      "ff8000",
      "0010ff",
    ]);
  });
});
