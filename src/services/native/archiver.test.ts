import { cancel, listContents, subscribe, unzip, zip } from "react-native-zip-archive";

import { archiver } from "./archiver";

jest.mock("react-native-zip-archive", () => ({
  cancel: jest.fn(),
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const ARCHIVE_URI = "file:///cache/K%C3%BCche%2050%25.zip";
const ARCHIVE_PATH = "/cache/Küche 50%.zip";

const progressListeners = new Set();

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(subscribe).mockImplementation((listener) => {
    progressListeners.add(listener);
    return { remove: () => progressListeners.delete(listener) };
  });
});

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

test("reports the progress of its own operation only", async () => {
  const fractions = [];
  const emitProgress = (progress) =>
    progressListeners.forEach((listener) => listener({ progress }));
  jest.mocked(unzip).mockImplementation(async () => emitProgress(0.25));

  await archiver.unzipArchive(ARCHIVE_URI, "file:///a", {
    onProgress: (value) => fractions.push(value),
  });
  emitProgress(0.5);

  expect(fractions).toEqual([0.25]);
});

test("asks the library to stop when the signal is aborted", async () => {
  const controller = new AbortController();
  jest.mocked(zip).mockImplementation(async () => controller.abort());

  await archiver.zipDirectory("file:///a", ARCHIVE_URI, { signal: controller.signal });

  expect(cancel).toHaveBeenCalledTimes(1);
});

test("an abort while an operation is queued does not stop the one before it", async () => {
  const controller = new AbortController();
  jest.mocked(unzip).mockImplementation(async () => controller.abort());

  const results = await Promise.allSettled([
    archiver.unzipArchive(ARCHIVE_URI, "file:///a"),
    archiver.zipDirectory("file:///b", ARCHIVE_URI, { signal: controller.signal }),
  ]);

  expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected"]);
  expect(cancel).not.toHaveBeenCalled();
});
