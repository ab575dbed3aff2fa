import { act, fireEvent, screen, waitForElementToBeRemoved } from "expo-router/testing-library";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { PicturePainter } from "@/display-list/picture/picture-painter";
import { createTranslation } from "@/geometry/matrix4";
import { buildImportedAsset, buildSolid } from "@test/builders";
import { renderApp } from "@test/render-app";
import { canvas, chooseTool, renderEditor } from "@test/render-editor";

jest.mock("@cantoo/pdf-lib", () => {
  throw new Error("The PDF library was evaluated");
});
jest.mock("fontkit/core", () => {
  throw new Error("The font library was evaluated");
});
jest.mock("../../node_modules/@exodus/bytes/fallback/multi-byte.encodings.json", () => {
  throw new Error("The code page tables were evaluated");
});
jest.mock("@/persistence/asset-loading", () => ({
  loadAssetContent: () => new Promise(() => {}),
}));

function sendTouches(handlerName, ...points) {
  const changedTouches = points.map(([x, y], id) => ({ id, x, y }));
  act(() => getByGestureTestId("canvas-gesture").handlers[handlerName]({ changedTouches }));
}

/** Returns the names of the topmost components that render while `runAction` runs. */
function findRenderRoots(runAction) {
  const findAllNodes = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Set(findAllNodes().map((node) => node.props));
  runAction();
  const roots = findAllNodes()
    .filter((node) => !previousProps.has(node.props) && previousProps.has(node.parent?.props))
    .map(({ parent }) => parent.type.name);
  return Array.from(new Set(roots)).sort();
}

afterEach(() => jest.restoreAllMocks());

test("the first screen needs neither the PDF library nor the code page tables", async () => {
  renderApp();

  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
});

test("the Editor opens before its drawing has loaded", async () => {
  await renderEditor({ importedAssets: [buildImportedAsset()] });

  expect(screen.getByTestId("toolbar")).toBeOnTheScreen();
});

test("a view of 500 solids shows its progress until they are drawn", async () => {
  const solids = Array.from({ length: 500 }, (_, index) =>
    buildSolid({ transform: createTranslation([index * 5, 0, 0]) }),
  );
  await renderEditor({ solids });

  fireEvent.press(screen.getByText("Elevation"));

  expect(screen.getByText("Preparing the view…")).toBeOnTheScreen();
  await waitForElementToBeRemoved(() => screen.getAllByLabelText("Preparing the view…"), {
    timeout: 20_000,
  });
});

test("a pointer move renders only the draft with its magnifier, and the readout", async () => {
  await renderEditor();
  chooseTool("Polyline");
  canvas.holdPlane([0, 0], [1, 1]);

  const names = findRenderRoots(() => sendTouches("onTouchesMove", [300, 300]));

  expect(names).toEqual(["DraftOverlay", "Readout"]);
});

test("a pinch inside the margin paints only when it ends", async () => {
  await renderEditor();
  sendTouches("onTouchesDown", [100, 400], [300, 400]);
  const paintDrawings = jest.spyOn(PicturePainter.prototype, "paintDrawings");

  sendTouches("onTouchesMove", [80, 400], [320, 400]);
  sendTouches("onTouchesMove", [60, 410], [350, 410]);
  const countDuringPinch = paintDrawings.mock.calls.length;
  sendTouches("onTouchesUp", [60, 410], [350, 410]);

  expect([countDuringPinch, paintDrawings.mock.calls.length]).toEqual([0, 1]);
});
