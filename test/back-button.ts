import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";

/** Call in a `describe` block. Returns a function that presses Android's back button. */
export function mockBackButton() {
  const listeners = new Set();

  beforeEach(() => {
    jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });

  /** Calls the newest listener first, and returns true when one handles the press. */
  return function pressBackButton() {
    let isHandled = false;
    act(() => void (isHandled = [...listeners].reverse().some((listener) => listener())));
    return isHandled;
  };
}
