import fc from "fast-check";

import {
  buildDimension,
  buildFill,
  buildImportedAsset,
  buildLabel,
  buildProject,
  buildSolid,
  buildStroke,
} from "@test/builders";
import { createMutationArbitrary, getFuzzCaseCount } from "@test/fuzzing";
import { launchStorageWith, stringifyProject, zipTextFiles } from "@test/storage-fixtures";

import { StorageError } from "./storage-error";

const EXISTING_PROJECT = buildProject();
const PROJECT_JSON = stringifyProject(
  buildProject({
    strokes: [buildStroke()],
    dimensions: [buildDimension()],
    fills: [buildFill()],
    solids: [buildSolid()],
    labels: [buildLabel()],
    importedAssets: [buildImportedAsset()],
  }),
);
const JSON_TOKENS = PROJECT_JSON.split(/("[^"]*"|[\w.-]+)/);
const REPLACEMENT_TOKENS = [
  "",
  "null",
  "true",
  "0",
  "-1",
  "2",
  "1e999",
  "1e-999",
  "[]",
  "{}",
  "[[]]",
  '""',
  '".."',
  '"assets"',
  '"assets/survey.dxf/a"',
  '"assets/\\ud800"',
  '"project.json"',
  '"__proto__"',
  '"layer-1"',
];

function zipPackage(json: string) {
  return zipTextFiles({ "project.json": json, "thumbnail.png": "png", "assets/survey.dxf": "dxf" });
}

async function expectProjectOrRefusal(bytes: Uint8Array) {
  const { importBytes, exportBytes, projectStore } = await launchStorageWith(EXISTING_PROJECT);

  const [result] = await Promise.allSettled([importBytes(bytes)]);

  if (result.status === "fulfilled") {
    await exportBytes((await projectStore.load(result.value.id)).project);
  } else {
    expect(result.reason).toBeInstanceOf(StorageError);
    expect(result.reason.code).toMatch(/^package-/);
    expect(await projectStore.list()).toHaveLength(1);
  }
  expect((await projectStore.load(EXISTING_PROJECT.id)).project).toEqual(EXISTING_PROJECT);
}

test.each([
  [
    "zip bytes",
    createMutationArbitrary([...zipPackage(PROJECT_JSON)], fc.nat(255)).map((bytes) =>
      Uint8Array.from(bytes),
    ),
  ],
  [
    "JSON tokens",
    createMutationArbitrary(JSON_TOKENS, fc.constantFrom(...REPLACEMENT_TOKENS)).map((tokens) =>
      zipPackage(tokens.join("")),
    ),
  ],
])(
  "a package with mutated %s gives a usable project or a typed refusal",
  async (_name, packages) => {
    await fc.assert(fc.asyncProperty(packages, expectProjectOrRefusal), {
      numRuns: getFuzzCaseCount(300),
    });
  },
);
