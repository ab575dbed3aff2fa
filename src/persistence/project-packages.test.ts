import { strToU8 } from "fflate";

import { TaskCancelledError } from "@/formats/time-slices";
import { MATERIAL_LIBRARY } from "@/model/material-library";
import { DEFAULT_MATERIAL } from "@/model/materials";
import {
  buildFill,
  buildImportedAsset,
  buildLayer,
  buildProject,
  buildSolid,
  buildStroke,
} from "@test/builders";
import { PNG_BYTES } from "@test/fakes/fake-services";
import { launchStorage, stringifyProject, zipTextFiles } from "@test/storage-fixtures";

import { isProjectPackage } from "./project-packages";

const MEGABYTE = 1024 * 1024;
const PROJECT = buildProject({
  fills: [buildFill()],
  solids: [buildSolid()],
  importedAssets: [
    buildImportedAsset({
      type: "obj",
      storedPath: "assets/椅子 1.obj",
      companionFiles: [{ fileName: "chair.mtl", storedPath: "assets/chair.mtl" }],
    }),
  ],
  materials: [{ ...DEFAULT_MATERIAL, texturePath: "assets/own.png" }],
});
const FILES = {
  "project.json": stringifyProject(PROJECT),
  "thumbnail.png": "thumbnail",
  "assets/椅子 1.obj": "v 0 0 0",
  "assets/chair.mtl": "newmtl oak",
  "assets/own.png": "texture",
};

function mapPaths(mapPath: (path: string) => string) {
  return Object.fromEntries(Object.entries(FILES).map(([path, text]) => [mapPath(path), text]));
}

async function importFiles(files: Record<string, string> = FILES) {
  const storage = launchStorage();
  return { ...storage, project: await storage.importBytes(zipTextFiles(files)) };
}

describe("export", () => {
  test("a round trip restores everything under a new id", async () => {
    const { project, exportBytes, importBytes, projectStore } = await importFiles();

    const { id } = await importBytes(await exportBytes(project));

    expect([PROJECT.id, project.id]).not.toContain(id);
    expect((await projectStore.load(id)).project).toEqual({
      ...PROJECT,
      id,
      layers: [buildLayer({ projectId: id })],
    });
  });

  test("holds the thumbnail, imported files, their companions and textures", async () => {
    const { project, exportFiles } = await importFiles();

    expect(Object.keys(await exportFiles(project)).sort()).toEqual(Object.keys(FILES).sort());
  });

  test("holds no file of an element that was deleted and not yet saved", async () => {
    const { project, exportFiles } = await importFiles();

    const files = await exportFiles({ ...project, importedAssets: [] });

    expect(Object.keys(files).sort()).toEqual(["assets/own.png", "project.json", "thumbnail.png"]);
  });

  test("holds the library textures that the project uses", async () => {
    const { services, exportFiles } = launchStorage();
    jest.spyOn(services.bundledAssets, "readBytes").mockResolvedValueOnce(PNG_BYTES);
    const [material] = MATERIAL_LIBRARY.filter(({ texturePath }) => texturePath !== null);

    const files = await exportFiles(buildProject({ materials: [material] }));

    expect(files[String(material.texturePath)]).toEqual(PNG_BYTES);
  });

  test("fails rather than share a truncated asset from a full disk", async () => {
    const { project, exportFiles, fileSystem } = await importFiles({
      ...FILES,
      "assets/own.png": "x".repeat(100_000),
    });
    fileSystem.setFreeSpace(50_000);

    await expect(exportFiles(project)).rejects.toMatchObject({ code: "storage-full" });
  });
});

test("a duplicate keeps its assets after the original is deleted", async () => {
  const { project, projectPackages, projectStore, projectFiles } = await importFiles();

  const { id } = await projectPackages.duplicateProject(project.id, "Flat A copy");
  await projectStore.delete(project.id);

  expect(await projectFiles.readFile(id, "assets/chair.mtl")).toEqual(strToU8("newmtl oak"));
});

describe("import", () => {
  test.each([
    ["an enclosing directory", mapPaths((path) => `Wohnung Müller 50%/${path}`)],
    [
      "__MACOSX entries",
      {
        "__MACOSX/A/._project.json": "fork",
        ...mapPaths((path) => `A/${path}`),
        "A/.DS_Store": "",
      },
    ],
    ["paths that start with ./", mapPaths((path) => `./${path}`)],
    ["backslash separators", mapPaths((path) => `A/${path}`.replaceAll("/", "\\"))],
    [
      "a byte order mark and CRLF",
      { ...FILES, "project.json": `\uFEFF${FILES["project.json"]}\r\n\r\n` },
    ],
  ])("a package with %s gives the same files as a clean one", async (_name, files) => {
    const clean = await importFiles();
    const variant = await importFiles(files);

    expect(await variant.exportFiles(variant.project)).toEqual(
      await clean.exportFiles(clean.project),
    );
  });

  test("opens the rest of a package whose assets are missing", async () => {
    const { project, projectFiles } = await importFiles({ "project.json": FILES["project.json"] });

    expect(project.solids).toEqual(PROJECT.solids);
    expect(await projectFiles.readFile(project.id, "assets/chair.mtl")).toBeNull();
  });

  test("refuses a newer format before looking at its structure", async () => {
    const files = { "project.json": '{"formatVersion":2,"solids":{}}' };

    await expect(importFiles(files)).rejects.toMatchObject({ code: "package-too-new" });
  });

  test.each([
    ["no layers", { layers: [] }],
    ["a path that is not valid Unicode", { thumbnailPath: "\ud800.png" }],
    ["two layers with one id", { layers: [buildLayer(), buildLayer()] }],
    [
      "two elements with one id",
      { strokes: [buildStroke({ id: "a" })], fills: [buildFill({ id: "a" })] },
    ],
    ["an enormous angle", { fills: [buildFill({ rotation: 1e308 })] }],
    ["an element on an unknown layer", { solids: [buildSolid({ layerId: "other" })] }],
    [
      "an enormous coordinate",
      {
        strokes: [
          buildStroke({
            points: [
              [0, 0],
              [1e300, 0],
            ],
          }),
        ],
      },
    ],
    [
      "a path outside the package",
      { importedAssets: [buildImportedAsset({ storedPath: "../a.dxf" })] },
    ],
    [
      "a path outside assets/",
      { importedAssets: [buildImportedAsset({ storedPath: "project.json.bak" })] },
    ],
  ])("refuses a project with %s", async (_name, fields) => {
    const files = { "project.json": stringifyProject(buildProject(fields)) };

    await expect(importFiles(files)).rejects.toMatchObject({ code: "package-unreadable" });
  });

  test.each([
    ["an empty file", new Uint8Array()],
    ["a truncated zip", zipTextFiles(FILES).slice(0, 300)],
    ["a zip without project.json", zipTextFiles({ "model.usda": "#usda 1.0" })],
    [
      "a truncated project.json",
      zipTextFiles({ "project.json": FILES["project.json"].slice(0, 99) }),
    ],
    ["an entry in the parent directory", zipTextFiles({ ...FILES, "assets/../../a": "" })],
    ["an entry with an absolute path", zipTextFiles({ ...FILES, "/a": "" })],
  ])("refuses %s and leaves no file behind", async (_name, bytes) => {
    const { importBytes, fileSystem } = launchStorage();

    await expect(importBytes(bytes)).rejects.toMatchObject({ code: "package-unreadable" });
    expect(fileSystem.listFileUris()).toEqual(["file:///inbox/Flat%20A.ZIP"]);
  });

  test("reports a package that does not fit as a full disk", async () => {
    const { importBytes, fileSystem } = launchStorage();
    fileSystem.setFreeSpace(1000);

    await expect(importBytes(zipTextFiles(FILES))).rejects.toMatchObject({ code: "storage-full" });
  });
});

describe.each([
  [
    "export",
    ({ projectPackages, project }, options) => projectPackages.exportPackage(project, options),
  ],
  [
    "duplication",
    ({ projectPackages, project }, options) =>
      projectPackages.duplicateProject(project.id, "Copy", options),
  ],
  [
    "import",
    ({ projectPackages, addInputFile }, options) =>
      projectPackages.importPackage(addInputFile(zipTextFiles(FILES)), options),
  ],
])("a running %s", (_name, startOperation) => {
  test("reports progress that rises to 1", async () => {
    const fractions = [];

    await startOperation(await importFiles(), { onProgress: (value) => fractions.push(value) });

    expect(fractions.length).toBeGreaterThan(3);
    expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  test.each([0.1, 1])("leaves no files when it is cancelled at a progress of %d", async (limit) => {
    const storage = await importFiles();
    const expectedUris = storage.fileSystem.listFileUris();
    const controller = new AbortController();
    const onProgress = (fraction) => fraction >= limit && controller.abort();

    const result = startOperation(storage, { onProgress, signal: controller.signal });

    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(storage.fileSystem.listFileUris()).toEqual(expectedUris);
  });
});

describe("limits", () => {
  function importWithHeaders(jsonSize: number, assetSizes: number[]) {
    const { services, importBytes } = launchStorage();
    jest
      .spyOn(services.archiver, "listEntries")
      .mockResolvedValue([
        { path: "project.json", size: jsonSize, isDirectory: false },
        ...assetSizes.map((size, index) => ({ path: `assets/${index}`, size, isDirectory: false })),
      ]);
    return {
      unzipArchive: jest.spyOn(services.archiver, "unzipArchive"),
      result: importBytes(zipTextFiles(FILES)),
    };
  }

  test.each([
    ["package-too-large", 1, [1000 * MEGABYTE]],
    ["package-too-many-files", 1, Array(10_000).fill(1)],
    ["package-drawing-too-large", 50 * MEGABYTE + 1, []],
  ])("refuses with %s before unpacking", async (code, jsonSize, assetSizes) => {
    const { result, unzipArchive } = importWithHeaders(jsonSize, assetSizes);

    await expect(result).rejects.toMatchObject({ code });
    expect(unzipArchive).not.toHaveBeenCalled();
  });

  test("refuses an archive that unpacks to more than its headers state", async () => {
    await expect(importWithHeaders(1, []).result).rejects.toMatchObject({
      code: "package-unreadable",
    });
  });

  test("stops an extraction that has outgrown its headers", async () => {
    const { services, fileSystem, importBytes } = launchStorage();
    services.archiver.unzipArchive = async (_archiveUri, directoryUri, { signal }) => {
      await fileSystem.createDirectory(directoryUri);
      await fileSystem.writeBytes(`${directoryUri}/project.json`, new Uint8Array(MEGABYTE));
      await new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
    };

    await expect(importBytes(zipTextFiles(FILES))).rejects.toMatchObject({
      code: "package-unreadable",
    });
  });

  test("refuses to export an oversized project before zipping it", async () => {
    const { services, fileSystem, exportBytes, project } = await importFiles();
    const zipDirectory = jest.spyOn(services.archiver, "zipDirectory");
    jest.spyOn(fileSystem, "getInfo").mockResolvedValue({ size: 400 * MEGABYTE });

    await expect(exportBytes(project)).rejects.toMatchObject({ code: "package-too-large" });
    expect(zipDirectory).not.toHaveBeenCalled();
  });

  test("accepts headers that are exactly at every limit", async () => {
    const { result } = importWithHeaders(50 * MEGABYTE, [950 * MEGABYTE, ...Array(9998).fill(0)]);

    expect((await result).name).toBe("Flat A");
  });
});

test.each([
  ["a package", true, zipTextFiles(FILES)],
  ["a package in an enclosing directory", true, zipTextFiles(mapPaths((path) => `A/${path}`))],
  ["a USDZ", false, zipTextFiles({ "model.usda": "#usda 1.0" })],
  ["a zip with a similar name in it", false, zipTextFiles({ "my-project.json": "{}" })],
  ["a DXF", false, strToU8("0\nSECTION\n2\nENTITIES\n0\nENDSEC\n0\nEOF\n")],
])("isProjectPackage of %s is %s", async (_name, expected, bytes) => {
  const { services, addInputFile } = launchStorage();

  expect(await isProjectPackage(services, addInputFile(bytes))).toBe(expected);
});
