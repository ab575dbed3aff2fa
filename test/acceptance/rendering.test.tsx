import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState, Dimensions } from "react-native";

import { buildSolid } from "../builders";
import { fakeRenderer, getRenderedScene } from "../fakes/fake-fiber";
import { PNG_BYTES } from "../fakes/fake-services";
import { canvas, pressControl, renderEditor } from "../render-editor";
import { CANVAS_SIZE } from "../touch-driver";

jest.mock("@react-three/fiber/native", () => jest.requireActual("../fakes/fake-fiber"));

const CANVAS_CENTER = { x: 195, y: 422 };

beforeAll(() => Dimensions.set({ window: { ...CANVAS_SIZE, scale: 3, fontScale: 1 } }));

beforeEach(() => {
  AppState.currentState = "active";
  jest.mocked(AppState.addEventListener).mockClear();
});

function waitUntilIdle() {
  return act(() => jest.advanceTimersByTimeAsync(200));
}

async function openRenderPreview() {
  const app = await renderEditor({ solids: [buildSolid()] });
  pressControl("Render");
  await waitUntilIdle();
  return app;
}

async function pressControls(...labels: string[]) {
  for (const label of labels) {
    pressControl(label);
    await waitUntilIdle();
  }
}

/** Returns the X offset of the rendered sun from the model. */
function getSunOffsetX(): number {
  const [sun] = getRenderedScene().getObjectsByProperty("type", "DirectionalLight");
  return sun.position.x - sun.target.position.x;
}

test("acceptance 10: moving the sun relights a solid with a material, and a PNG saves", async () => {
  const { services, loadSavedProject } = await openRenderPreview();
  canvas.dragScreen(CANVAS_CENTER);
  await pressControls("Brick", "Done");
  expect(getSunOffsetX()).toBeLessThan(0);

  fireEvent(screen.getByLabelText("Direction"), "valueChange", 90);
  await pressControls("Save PNG", "Save to Photos");

  expect(getSunOffsetX()).toBeGreaterThan(0);
  expect(services.photoLibrary.savedImages).toEqual([{ name: "Flat A.png", bytes: PNG_BYTES }]);
  pressControl("Back");
  expect((await loadSavedProject()).solids[0].materialId).toBe("brick");
});

test("offers the share sheet when Photos permission is denied", async () => {
  const { services } = await openRenderPreview();
  services.photoLibrary.result = "denied";

  await pressControls("Save PNG", "Save to Photos");
  expect(screen.getByText(/not allowed to add to Photos/)).toBeOnTheScreen();
  await pressControls("Share");

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { name: "Flat A.png", mimeType: "image/png" },
  ]);
});

test("keeps the picture for another try when saving to Photos fails", async () => {
  const { services } = await openRenderPreview();
  jest.spyOn(services.photoLibrary, "saveImage").mockRejectedValueOnce(new Error("Disk full"));

  await pressControls("Save PNG", "Save to Photos");
  expect(screen.getByText(/could not be saved to Photos/)).toBeOnTheScreen();
  await pressControls("Save to Photos");

  expect(services.photoLibrary.savedImages).toHaveLength(1);
});

test("falls back to the screen capture, and says so, when the large render fails", async () => {
  const { services } = await openRenderPreview();
  jest
    .spyOn(services.viewCapture, "captureRenderTarget")
    .mockRejectedValue(new Error("Out of memory"));

  await pressControls("Save PNG", "Large");

  expect(screen.getByText(/this one is screen size/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Save to Photos")).toBeEnabled();
});

test("gives a surface a material made from the user's own picture", async () => {
  const { services, loadSavedProject } = await openRenderPreview();
  services.documentPicker.queueFiles({ name: "Zellige.png", bytes: PNG_BYTES });
  canvas.dragScreen(CANVAS_CENTER);

  await pressControls("Own picture", "Back");

  const { materials, solids } = await loadSavedProject();
  expect(materials.find(({ id }) => id === solids[0].materialId)).toMatchObject({
    name: "Zellige",
    baseColor: "#FFFFFF",
    texturePath: expect.stringMatching(/^assets\/uuid-\d+\.jpg$/),
  });
});

test("draws no frame while nothing changes", async () => {
  await openRenderPreview();
  fakeRenderer.render.mockClear();

  await waitUntilIdle();

  expect(fakeRenderer.render.mock.calls.length).toBe(0);
});

test("draws no frame while the app is inactive", async () => {
  await openRenderPreview();
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  AppState.currentState = "inactive";
  act(() => listeners.forEach((listener) => listener("inactive")));
  fakeRenderer.render.mockClear();

  await pressControls("Evening");

  expect(fakeRenderer.render.mock.calls.length).toBe(0);
});
