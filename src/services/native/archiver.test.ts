import { listContents, unzip, zip } from "react-native-zip-archive";

import { archiver } from "./archiver";

jest.mock("react-native-zip-archive", () => ({
  listContents: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const ARCHIVE_URI = "file:///cache/K%C3%BCche%2050%25.zip";
const ARCHIVE_PATH = "/cache/Küche 50%.zip";

beforeEach(() => jest.resetAllMocks());

test("zips with decoded paths", async () => {
  await archiver.zipDirectory("file:///Flat%20A", ARCHIVE_URI);

  expect(zip).toHaveBeenCalledWith("/Flat A", ARCHIVE_PATH);
});

test("unzips with decoded paths", async () => {
  await archiver.unzipArchive(ARCHIVE_URI, "file:///Flat%20A");

  expect(unzip).toHaveBeenCalledWith(ARCHIVE_PATH, "/Flat A");
});

test("starts an operation only after the previous one has settled", async () => {
  const events: string[] = [];
  jest.mocked(unzip).mockImplementation(async () => {
    await new Promise(setImmediate);
    events.push("unzip failed");
    throw new Error("ERR_CORRUPT_ARCHIVE");
  });
  jest.mocked(listContents).mockImplementation(async (path) => {
    events.push(`list ${path}`);
    return [];
  });

  await Promise.allSettled([
    archiver.unzipArchive(ARCHIVE_URI, "file:///a"),
    archiver.listEntries(ARCHIVE_URI),
  ]);

  expect(events).toEqual(["unzip failed", `list ${ARCHIVE_PATH}`]);
});
