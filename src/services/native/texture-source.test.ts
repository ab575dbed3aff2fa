import { createFakeServices, PNG_BYTES } from "@test/fakes/fake-services";

import { createTextureSource } from "./texture-source";

test("hands expo-gl a file URI and the image's dimensions", async () => {
  const texture = await createTextureSource(createFakeServices()).createTexture(PNG_BYTES);

  expect(texture.image).toEqual({
    data: { localUri: "file:///device/cache/textures/uuid-1.png" },
    width: 1,
    height: 1,
  });
});

test("overrides the defaults of a data texture", async () => {
  const texture = await createTextureSource(createFakeServices()).createTexture(PNG_BYTES);

  expect(texture).toMatchObject({
    isDataTexture: true,
    flipY: true,
    generateMipmaps: true,
    colorSpace: "srgb",
  });
});

test("rejects an image that has a valid header and cannot be decoded", async () => {
  const services = createFakeServices();
  jest.spyOn(services.imageResizer, "resizeImage").mockRejectedValue(new Error("Cannot decode"));

  await expect(createTextureSource(services).createTexture(PNG_BYTES.slice(0, 40))).rejects.toThrow(
    "Cannot decode",
  );
});

test("keeps only the files of the current launch", async () => {
  const services = createFakeServices();
  await createTextureSource(services).createTexture(PNG_BYTES);

  await createTextureSource(services).createTexture(PNG_BYTES);

  expect(services.fileSystem.listFileUris()).toEqual(["file:///device/cache/textures/uuid-2.png"]);
});
