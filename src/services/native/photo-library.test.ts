import { photoLibrary } from "./photo-library";

jest.mock("expo-media-library", () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const { Asset, requestPermissionsAsync } = jest.requireMock("expo-media-library");
const URI = "file:///cache/render.png";

function saveImage(permission: { granted: boolean }) {
  jest.resetAllMocks();
  requestPermissionsAsync.mockResolvedValue(permission);
  return photoLibrary.saveImage(URI);
}

test("asks for add-only permission", async () => {
  await saveImage({ granted: true });

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test("saves the image when permission is granted", async () => {
  expect(await saveImage({ granted: true })).toBe("saved");
  expect(Asset.create).toHaveBeenCalledWith(URI);
});

test("saves nothing when permission is denied", async () => {
  expect(await saveImage({ granted: false })).toBe("denied");
  expect(Asset.create).not.toHaveBeenCalled();
});
