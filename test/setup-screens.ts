import "react-native-gesture-handler/jestSetup";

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
