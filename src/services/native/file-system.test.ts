import { mockEntries } from "@test/fakes/expo-file-system";

import { fileSystem } from "./file-system";

jest.mock("expo-file-system", () => jest.requireActual("@test/fakes/expo-file-system"));

const FILE_URI = "file:///cache/a.dxf";
const DIRECTORY_URI = "file:///cache/staged";
const NEW_URI = "file:///cache/new";

beforeEach(() => {
  mockEntries.clear();
  mockEntries.set(FILE_URI, Uint8Array.of(1, 2, 3)).set(DIRECTORY_URI, null);
});

test("the root directories have no trailing slash", () => {
  expect(fileSystem).toMatchObject({
    documentDirectory: "file:///documents",
    cacheDirectory: "file:///cache",
  });
});

test.each([
  [FILE_URI, { isDirectory: false, size: 3, modificationTime: 1000 }],
  [DIRECTORY_URI, { isDirectory: true, size: 0, modificationTime: 0 }],
  [NEW_URI, null],
])("getInfo of %s is %j", async (uri, expected) => {
  expect(await fileSystem.getInfo(uri)).toEqual(expected);
});

test("reads text that ends inside a character", async () => {
  mockEntries.set(FILE_URI, Uint8Array.of(0x4b, 0xc3, 0xbc, 0xe5, 0x8e));

  expect(await fileSystem.readText(FILE_URI)).toBe("Kü\uFFFD");
});

test("deleting a missing entry succeeds", async () => {
  await expect(fileSystem.delete(NEW_URI)).resolves.toBeUndefined();
});

test("moves a directory to exactly the destination", async () => {
  await fileSystem.move(DIRECTORY_URI, NEW_URI);

  expect([...mockEntries.keys()]).toEqual([FILE_URI, NEW_URI]);
});

test("refuses to move a directory onto an existing one", async () => {
  mockEntries.set(NEW_URI, null);

  await expect(fileSystem.move(DIRECTORY_URI, NEW_URI)).rejects.toThrow("already exists");
});

test("copies all bytes of a content URI that is served through a pipe", async () => {
  mockEntries.set("content://mail/1", Uint8Array.of(4, 5));

  await fileSystem.copyFile("content://mail/1", NEW_URI);

  expect(mockEntries.get(NEW_URI)).toEqual(Uint8Array.of(4, 5));
});
