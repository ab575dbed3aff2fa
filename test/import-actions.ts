import { act, screen, waitFor } from "expo-router/testing-library";

import type { FakeServices, NamedFile } from "./fakes/fake-services";
import { pressControl } from "./render-editor";

/** Waits for a control with `label`, and presses the one drawn on top. */
export async function pressWhenShown(label: string) {
  await screen.findAllByLabelText(label);
  await act(async () => pressControl(label));
}

/** Opens the Editor's Import sheet and picks `files`. */
export async function chooseFiles(services: FakeServices, ...files: NamedFile[]) {
  services.documentPicker.queueFiles(...files);
  await pressWhenShown("Import");
  await pressWhenShown("Choose a file");
}

export async function waitForImport() {
  await waitFor(() => expect(screen.queryByLabelText("Importing…")).not.toBeOnTheScreen());
}
