import { captureRef, releaseCapture } from "react-native-view-shot";

import { createFakeServices, PNG_BYTES } from "@test/fakes/fake-services";

import { createViewCapture } from "./view-capture";

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

Object.assign(globalThis, { requestAnimationFrame: setImmediate });

async function captureView(libraryResult: string) {
  const services = createFakeServices();
  jest.mocked(captureRef).mockResolvedValue(libraryResult);
  const renderFrame = () => services.fileSystem.addFile("file:///tmp/a%201.png", PNG_BYTES);
  const uri = await createViewCapture(services).capturePng({}, renderFrame);
  return { uri, bytes: await services.fileSystem.readBytes(uri) };
}

test.each([
  ["iOS path", "/tmp/a 1.png"],
  ["Android URI", "file:///tmp/a%201.png"],
])("copies the capture from its %s to the cache directory", async (_name, libraryResult) => {
  expect(await captureView(libraryResult)).toEqual({
    uri: "file:///device/cache/uuid-1.png",
    bytes: PNG_BYTES,
  });
});

test("releases the capture when the copy fails", async () => {
  await expect(captureView("/tmp/missing.png")).rejects.toThrow("No file exists");

  expect(releaseCapture).toHaveBeenCalledWith("/tmp/missing.png");
});
