import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { PROJECT_ID } from "@test/builders";
import { renderApp } from "@test/render-app";
import { canvas, chooseTool, pressControl, renderEditor } from "@test/render-editor";

const OFFER_LABEL = "Learn the gestures";

test("the first project's offer opens the guide", async () => {
  await renderEditor();

  pressControl(OFFER_LABEL);

  expect(screen.getByText("Press, adjust, release")).toBeOnTheScreen();
});

test("the offer gives way to the first point drawn", async () => {
  await renderEditor();
  chooseTool("Polyline");

  canvas.holdPlane([1, 1]);

  expect(screen.queryByLabelText(OFFER_LABEL)).toBeNull();
});

test("an ignored offer disappears after 12 seconds", async () => {
  await renderEditor();

  await act(async () => jest.advanceTimersByTime(12_000));

  expect(screen.queryByLabelText(OFFER_LABEL)).toBeNull();
});

test("the offer is not repeated after a restart", async () => {
  const { services } = await renderEditor();
  screen.unmount();

  renderApp({ services, initialUrl: `/editor/${PROJECT_ID}` });

  await screen.findByTestId("canvas");
  expect(screen.queryByLabelText(OFFER_LABEL)).toBeNull();
});

test("Done on the last page returns to Settings", () => {
  const app = renderApp({ initialUrl: "/settings" });
  pressControl("Gesture guide");
  const contentOffset = { x: 4 * Dimensions.get("window").width };
  fireEvent.scroll(screen.getByTestId("guide-pager"), { nativeEvent: { contentOffset } });

  pressControl("Done");

  expect(app.getPathname()).toBe("/settings");
});
