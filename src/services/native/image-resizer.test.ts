import { imageResizer } from "./image-resizer";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: "png", JPEG: "jpeg" },
}));

function resizePhotograph() {
  let size = { width: 4000, height: 3000 };
  const release = jest.fn();
  const saveAsync = jest.fn(async ({ format }) => ({ ...size, uri: `file:///cache/1.${format}` }));
  const context = {
    release,
    crop: () => context,
    resize(nextSize: typeof size) {
      size = nextSize;
      return context;
    },
    renderAsync: async () => ({ ...size, release, saveAsync }),
  };
  jest.requireMock("expo-image-manipulator").ImageManipulator.manipulate.mockReturnValue(context);
  const result = imageResizer.resizeImage("file:///photo.heic", { maxSide: 1000, format: "jpeg" });
  return { result, release, saveAsync };
}

test("saves a reduced copy in the requested format", async () => {
  expect(await resizePhotograph().result).toEqual({
    uri: "file:///cache/1.jpeg",
    width: 1000,
    height: 750,
  });
});

test("releases the context and both images when saving fails", async () => {
  const { result, release, saveAsync } = resizePhotograph();
  saveAsync.mockRejectedValue(new Error("Cannot write"));

  await expect(result).rejects.toThrow("Cannot write");
  expect(release).toHaveBeenCalledTimes(3);
});
