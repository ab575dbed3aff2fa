import { TextInput } from "react-native";

/** The bottom sheet calls `currentlyFocusedInput` on blur, which react-native-web lacks. */
export function installTextInputState(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}
