import { fireEvent, screen } from "@testing-library/react-native";

import { readLicenses } from "@/features/settings/read-licenses";
import { createFakeServices } from "@test/fakes/fake-services";
import { renderApp } from "@test/render-app";

jest.mock("@/features/settings/read-licenses");

test("starts in the device's language", async () => {
  renderApp({ services: { ...createFakeServices(), getLanguageTags: () => ["zh-Hans-CN"] } });

  expect(await screen.findByText("还没有项目")).toBeOnTheScreen();
});

test("leads from an unknown route back to Projects", async () => {
  renderApp({ initialUrl: "/unknown" });

  fireEvent.press(await screen.findByLabelText("Back to Projects"));

  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
});

test("leads from a route that throws back to Projects", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  jest.mocked(readLicenses).mockImplementation(() => {
    throw new Error("Injected render failure");
  });
  renderApp({ initialUrl: "/licenses" });
  await screen.findByText("Something went wrong");

  fireEvent.press(screen.getByLabelText("Back to Projects"));

  expect(await screen.findByText("No projects yet")).toBeOnTheScreen();
  consoleError.mockRestore();
});
