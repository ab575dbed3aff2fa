import "react-native-gesture-handler/jestSetup";

import { installNetworkGuard } from "./network-guard";

installNetworkGuard();

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// expo-router/testing-library installs Reanimated's mock, whose shared values are not stable.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

// A sheet needs layout and gestures, which Jest lacks. The browser tests run the real library.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  default: jest.requireActual("./fakes/fake-bottom-sheet").FakeBottomSheet,
}));

// With Node's Buffer in scope, @exodus/bytes takes Expo's UTF-8-only TextDecoder for a complete one.
// A phone has no Buffer, so the library detects its platform without it here too.
const nodeBuffer = globalThis.Buffer;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual("@exodus/bytes/utf8.js");
globalThis.Buffer = nodeBuffer;
