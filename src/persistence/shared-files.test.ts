import { launchStorage } from "@test/storage-fixtures";

import { createFileName, writeSharedFile } from "./shared-files";

test.each([
  ["Küche 厨房 🏠", "Küche 厨房 🏠.dxf"],
  ["Plan 1:50 / rev #2", "Plan 1 50 rev 2.dxf"],
  ["../../a\nb", "a b.dxf"],
  ["...", "Lintel.dxf"],
  ["Aux", "Aux_.dxf"],
  ["Cut \ud83c", "Cut.dxf"],
])("names the file of project %j %j", (projectName, expected) => {
  expect(createFileName(projectName, "dxf")).toBe(expected);
});

test("keeps an earlier shared file of the same name", async () => {
  const { services, fileSystem } = launchStorage();
  const firstUri = await writeSharedFile(services, "Flat A", "dxf", Uint8Array.of(1));

  await writeSharedFile(services, "Flat A", "dxf", Uint8Array.of(2));

  expect(await fileSystem.readBytes(firstUri)).toEqual(Uint8Array.of(1));
});

test("deletes shared files on the next launch", async () => {
  const { services, fileSystem } = launchStorage();
  await writeSharedFile(services, "Flat A", "dxf", Uint8Array.of(1));

  await launchStorage(services).projectStore.list();

  expect(fileSystem.listFileUris()).toEqual([]);
});

test("reports a full disk instead of sharing a truncated file", async () => {
  const { services, fileSystem } = launchStorage();
  fileSystem.setFreeSpace(1);

  await expect(
    writeSharedFile(services, "Flat A", "dxf", Uint8Array.of(1, 2)),
  ).rejects.toMatchObject({ code: "storage-full" });
});
