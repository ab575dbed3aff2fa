import { GLView } from "expo-gl";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { createFakeServices, PNG_BYTES } from "@test/fakes/fake-services";

import { createViewCapture } from "./view-capture";

jest.mock("expo-gl", () => ({ GLView: { takeSnapshotAsync: jest.fn() } }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

Object.assign(globalThis, { requestAnimationFrame: setImmediate });

const context = { finish: jest.fn(), flushEXP: jest.fn() };

async function captureView(libraryResult: string) {
  const services = createFakeServices();
  jest.mocked(captureRef).mockResolvedValue(libraryResult);
  const renderFrame = () => services.fileSystem.addFile("file:///tmp/a%201.png", PNG_BYTES);
  const uri = await createViewCapture(services).capturePng({}, renderFrame, {
    getContext: () => context,
  });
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

test("waits for the GL thread before the capture", async () => {
  await captureView("/tmp/a 1.png");

  expect(context.flushEXP.mock.invocationCallOrder.at(-1)).toBeLessThan(
    jest.mocked(captureRef).mock.invocationCallOrder.at(-1),
  );
});

test("releases the capture when the copy fails", async () => {
  await expect(captureView("/tmp/missing.png")).rejects.toThrow("No file exists");

  expect(releaseCapture).toHaveBeenCalledWith("/tmp/missing.png");
});

function captureRenderTarget(snapshotBytes) {
  const services = createFakeServices();
  services.fileSystem.addFile("file:///tmp/large.png", snapshotBytes);
  jest.mocked(GLView.takeSnapshotAsync).mockResolvedValue({ localUri: "file:///tmp/large.png" });
  const renderer = {
    getContext: () => "context",
    properties: { get: () => ({ __webglFramebuffer: { id: 7 } }) },
  };
  return createViewCapture(services).captureRenderTarget(renderer, { width: 3000, height: 2250 });
}

test("takes a snapshot of the whole framebuffer of a render target", async () => {
  await captureRenderTarget(PNG_BYTES);

  expect(GLView.takeSnapshotAsync).toHaveBeenLastCalledWith("context", {
    framebuffer: { id: 7 },
    rect: { x: 0, y: 0, width: 3000, height: 2250 },
    format: "png",
  });
});

test("rejects a snapshot whose file is empty", async () => {
  await expect(captureRenderTarget(new Uint8Array(0))).rejects.toThrow("missing or empty");
});
