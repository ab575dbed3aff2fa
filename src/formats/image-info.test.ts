import { GIF_BYTES, JPEG_BYTES, PNG_BYTES } from "@test/model-files";

import { assertImageSize, readImageInfo } from "./image-info";

test("reads the type and dimensions of a PNG", () => {
  expect(readImageInfo(PNG_BYTES)).toEqual({ mimeType: "image/png", width: 256, height: 1 });
});

test("reads the type and dimensions of a JPEG", () => {
  expect(readImageInfo(JPEG_BYTES)).toEqual({ mimeType: "image/jpeg", width: 3, height: 2 });
});

test("names an unsupported type", () => {
  expect(() => readImageInfo(GIF_BYTES)).toThrow('image-type-unsupported {"type":"GIF"}');
});

test.each([
  ["an empty file", new Uint8Array()],
  ["a truncated header", PNG_BYTES.slice(0, 18)],
])("refuses %s", (_description, bytes) => {
  expect(() => readImageInfo(bytes)).toThrow("image-unreadable");
});

test("refuses an image with a side over 8,192 pixels", () => {
  expect(() => assertImageSize({ mimeType: "image/png", width: 1, height: 8193 })).toThrow(
    "image-too-large",
  );
});
