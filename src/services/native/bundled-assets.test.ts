import { mockEntries } from "@test/fakes/expo-file-system";

import { bundledAssets } from "./bundled-assets";

jest.mock("../../../assets", () => ({ BUNDLED_ASSET_MODULES: { "textures/oak.jpg": 1 } }));
jest.mock("expo-file-system", () => jest.requireActual("@test/fakes/expo-file-system"));

// As in an Android release build: the module's own asset never yields a file.
jest.mock("expo-asset", () => ({
  Asset: Object.assign(
    jest.fn(({ hash, type }) => ({
      downloadAsync: async () => ({ localUri: `file:///cache/ExponentAsset-${hash}.${type}` }),
    })),
    {
      fromModule: () => ({
        type: "jpg",
        hash: "abc",
        uri: "assets_textures_oak",
        downloadAsync: async () => ({ localUri: "assets_textures_oak" }),
      }),
    },
  ),
}));

test("reads an image that Android holds as a drawable resource", async () => {
  mockEntries.set("file:///cache/ExponentAsset-abc.jpg", Uint8Array.of(1, 2));

  expect(await bundledAssets.readBytes("textures/oak.jpg")).toEqual(Uint8Array.of(1, 2));
});

test("rejects an unknown name", async () => {
  await expect(bundledAssets.readBytes("textures/elm.jpg")).rejects.toThrow("textures/elm.jpg");
});
