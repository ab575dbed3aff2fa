import { strToU8 } from "fflate";

import { TaskCancelledError } from "@/formats/time-slices";
import { createFakeServices, type NamedFile } from "@test/fakes/fake-services";
import { CABINET_FILE, CABINET_MATERIAL_FILE, PHOTO_FILE, PLAN_FILE } from "@test/import-files";
import { GIF_BYTES, PNG_BYTES } from "@test/model-files";

import { readImportSource } from "./import-source";

async function readFiles(files: NamedFile[], options = {}) {
  const services = createFakeServices();
  services.documentPicker.queueFiles(...files);
  const pickedFiles = await services.documentPicker.pickFiles({ multiple: true });
  return readImportSource(services, pickedFiles, options);
}

test.each([
  ["dxf", PLAN_FILE],
  ["obj", CABINET_FILE],
  ["jpeg", PHOTO_FILE],
])("detects %s by its content under a misleading name", async (expectedType, { bytes }) => {
  expect((await readFiles([{ name: "download.usdz", bytes }])).type).toBe(expectedType);
});

test("finds an OBJ among its companions in any order", async () => {
  const source = await readFiles([PHOTO_FILE, CABINET_MATERIAL_FILE, CABINET_FILE]);

  expect(source.model.meshes[0].material.baseColor).toBe("#FF0000");
});

test("reduces an image to 4,096 pixels", async () => {
  const bytes = PNG_BYTES.slice();
  new DataView(bytes.buffer).setUint32(16, 8000);
  new DataView(bytes.buffer).setUint32(20, 6000);

  expect((await readFiles([{ name: "scan.png", bytes }])).size).toEqual({
    width: 4096,
    height: 3072,
  });
});

test.each([
  ["dxf-is-dwg", [{ name: "plan.dwg", bytes: strToU8("AC1032\0\0") }]],
  ["dxf-unrecognized", [{ name: "plan.dxf", bytes: strToU8("<html>Sign in</html>") }]],
  ["image-type-unsupported", [{ name: "plan.png", bytes: GIF_BYTES }]],
  ["import-type-unsupported", [{ name: "plan.pdf", bytes: strToU8("%PDF-1.7") }]],
  ["import-type-unknown", [{ name: "Plan v1.2", bytes: strToU8("notes") }]],
  ["import-file-empty", [{ name: "plan.dxf", bytes: new Uint8Array() }]],
  ["import-obj-missing", [CABINET_MATERIAL_FILE, PHOTO_FILE]],
  ["import-several-files", [PLAN_FILE, CABINET_FILE]],
])("refuses a selection with %s", async (code, files) => {
  await expect(readFiles(files)).rejects.toMatchObject({ code });
});

test("refuses a drawing over 50 MB without reading it", async () => {
  const file = { name: "site.DXF", uri: "file:///cache/absent", size: 50 * 1024 * 1024 + 1 };

  await expect(readImportSource(createFakeServices(), [file])).rejects.toMatchObject({
    code: "dxf-too-large",
  });
});

test("stops when its signal is aborted", async () => {
  const reading = readFiles([PLAN_FILE], { signal: AbortSignal.abort() });

  await expect(reading).rejects.toBeInstanceOf(TaskCancelledError);
});
