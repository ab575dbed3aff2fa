import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// expo-router/testing-library installs Reanimated's mock, under which a bottom sheet never opens.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
