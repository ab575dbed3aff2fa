import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@test/render-app";

function chooseOption(rowLabel: string, optionLabel: string) {
  fireEvent.press(screen.getByRole("button", { name: rowLabel }));
  fireEvent.press(screen.getByRole("radio", { name: optionLabel }));
}

async function openSettings() {
  const app = renderApp({ initialUrl: "/settings" });
  await screen.findByText("Default unit");
  return app;
}

test("offers the default unit to a new project", async () => {
  await openSettings();

  chooseOption("Default unit", "Millimetres");

  fireEvent.press(screen.getByLabelText("Done"));
  fireEvent.press(await screen.findByRole("tab", { name: "Projects" }));
  await screen.findByText("No projects yet");
  fireEvent.press(screen.getByLabelText("New"));
  expect(screen.getByLabelText("Wall height")).toHaveDisplayValue("2800");
});

test("stores the background", async () => {
  const { settingsStore } = await openSettings();

  chooseOption("Background", "Dark");

  expect(settingsStore.getState().background).toBe("dark");
});

test("stores the snapping tolerance", async () => {
  const { settingsStore } = await openSettings();

  fireEvent(screen.getByLabelText("Snapping tolerance"), "valueChange", 20);

  expect(settingsStore.getState().snapTolerance).toBe(20);
});

test("applies a language at once", async () => {
  await openSettings();

  chooseOption("Language", "Deutsch");

  expect(await screen.findByRole("radio", { name: "Gerätesprache" })).toBeOnTheScreen();
});

test("shows a dependency's licence under About", async () => {
  await openSettings();
  fireEvent.press(screen.getByLabelText("About"));
  fireEvent.press(await screen.findByLabelText("Open-source licences"));

  fireEvent.press(await screen.findByLabelText("@gorhom/bottom-sheet"));

  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});
