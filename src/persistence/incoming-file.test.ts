import { createFakeServices } from "@test/fakes/fake-services";

import { receiveIncomingFile } from "./incoming-file";

const { documentDirectory } = createFakeServices().fileSystem;

async function receiveUrl(url: string) {
  const services = createFakeServices();
  services.fileSystem.addFile(url, Uint8Array.of(1, 2, 3));
  const file = await receiveIncomingFile(services, url, "Imported file");
  return { file, hasOriginal: services.fileSystem.listFileUris().includes(url) };
}

test.each([
  ["file:///shared/Flat%20A.dxf", "Flat A.dxf"],
  ["content://documents/document/primary%3ADownload%2Fplan.dxf", "plan.dxf"],
  ["content://mail/attachments/4711?account=a.b", "Imported file"],
])("names %s %p", async (url, expectedName) => {
  expect((await receiveUrl(url)).file).toMatchObject({ name: expectedName, size: 3 });
});

test("deletes the copy in the app's inbox", async () => {
  expect((await receiveUrl(`${documentDirectory}/Inbox/plan.dxf`)).hasOriginal).toBe(false);
});

test("keeps a file that belongs to another app", async () => {
  expect((await receiveUrl("file:///shared/Inbox/plan.dxf")).hasOriginal).toBe(true);
});

test("refuses a URL that cannot be read", async () => {
  const receiving = receiveIncomingFile(createFakeServices(), "content://mail/1", "Imported file");

  await expect(receiving).rejects.toMatchObject({ code: "import-file-unreadable" });
});
