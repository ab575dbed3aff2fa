import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState, Dimensions } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { mockBackButton } from "@test/back-button";
import { fakeRenderer } from "@test/fakes/fake-fiber";
import { canvas, chooseTool, pressControl, renderEditor } from "@test/render-editor";

jest.mock("@react-three/fiber/native", () => jest.requireActual("@test/fakes/fake-fiber"));

const ANIMATION_DURATION_MS = 300;

const finishAnimations = () => act(() => jest.advanceTimersByTime(ANIMATION_DURATION_MS));

describe("Android's back button", () => {
  const sendBackPress = mockBackButton();

  function pressBackButton() {
    sendBackPress();
    finishAnimations();
  }

  test.each([
    ["a flyout", "Lasso", "Rectangle"],
    ["a sheet", "Layers", "Add layer"],
    ["Render Preview", "Render", "Nothing to render yet"],
  ])("closes %s and stays in the Editor", async (_name, controlLabel, contentText) => {
    await renderEditor();
    pressControl(controlLabel);
    const content = screen.getByText(contentText);

    pressBackButton();

    expect(content).not.toBeOnTheScreen();
    expect(screen.getByTestId("toolbar")).toBeOnTheScreen();
  });

  test("closes only the upper of two sheets", async () => {
    await renderEditor();
    pressControl("Layers");
    fireEvent.press(screen.getByLabelText(/^Colour of/));

    pressBackButton();

    expect(screen.getAllByRole("heading").at(-1)).toHaveTextContent("Layers");
  });

  test("leaves the Editor when nothing is open", async () => {
    await renderEditor();

    pressBackButton();

    expect(await screen.findByLabelText("New")).toBeOnTheScreen();
  });
});

describe("a rotation", () => {
  const initialWindow = Dimensions.get("window");
  const resizeWindow = (size) =>
    act(() => Dimensions.set({ window: { ...initialWindow, ...size } }));

  afterEach(() => resizeWindow(initialWindow));

  test("leaves an action bar sheet open", async () => {
    resizeWindow({ width: 390, height: 844 });
    await renderEditor();
    pressControl("Layers");

    resizeWindow({ width: 844, height: 390 });

    expect(screen.getByLabelText("Add layer")).toBeOnTheScreen();
  });
});

test("a gesture that ends without a touch-up does not block the autosave", async () => {
  const { loadSavedProject } = await renderEditor();
  chooseTool("Lasso", "Rectangle");
  canvas.dragPlane([0, 0], [4, 3]);
  canvas.holdPlane([1, 1]);

  act(() => getByGestureTestId("canvas-gesture").handlers.onFinalize());

  expect((await loadSavedProject()).strokes).toHaveLength(1);
});

test("a frame that throws offers Retry", async () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => {});
  AppState.currentState = "active";
  await renderEditor();
  fakeRenderer.render.mockImplementationOnce(() => {
    throw new Error("EXGL: not implemented");
  });

  pressControl("Perspective");
  finishAnimations();

  expect(screen.getByLabelText("Retry")).toBeOnTheScreen();
});
