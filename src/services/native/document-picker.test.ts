import { getDocumentAsync } from "expo-document-picker";

import { mockEntries } from "@test/fakes/expo-file-system";

import { documentPicker } from "./document-picker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => jest.requireActual("@test/fakes/expo-file-system"));

const openPicker = jest.mocked(getDocumentAsync);
const pickFiles = () => documentPicker.pickFiles({ multiple: true });

beforeEach(() => {
  openPicker.mockReset().mockResolvedValue({ canceled: true, assets: null });
});

test("cancelling gives no files", async () => {
  expect(await pickFiles()).toEqual([]);
});

test("measures the cache copy of a file whose provider reports no size", async () => {
  const uri = "file:///cache/DocumentPicker/1.dxf";
  mockEntries.set(uri, new Uint8Array(7));
  openPicker.mockResolvedValue({
    canceled: false,
    assets: [{ name: "Plan 1.DXF", uri, lastModified: 0 }],
  });

  expect(await pickFiles()).toEqual([{ name: "Plan 1.DXF", uri, size: 7 }]);
});

test("a double tap opens one picker", async () => {
  await Promise.all([pickFiles(), pickFiles()]);

  expect(openPicker).toHaveBeenCalledTimes(1);
});

test("opens again after a failure", async () => {
  openPicker.mockRejectedValueOnce(new Error("Failed to read the document"));
  await expect(pickFiles()).rejects.toThrow("Failed to read");

  await pickFiles();

  expect(openPicker).toHaveBeenCalledTimes(2);
});
