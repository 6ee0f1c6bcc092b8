import { configure } from "@testing-library/react-native";
import { Platform, ReactNativeVersion } from "react-native";

// The mocks that these native libraries ship for Jest.
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));

// The app runs on real timers against a live server, so it also renders between a test's steps, outside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The timeout bounds a failing wait; a passing one returns as soon as its condition holds.
configure({ asyncUtilTimeout: 20_000 });

// The preset reports version 1000, for which the drawer takes a deprecated code path that a phone does not.
Object.assign(Platform.constants.reactNativeVersion, {
  major: ReactNativeVersion.major,
  minor: ReactNativeVersion.minor,
});
Object.assign(Platform.constants, { isDisableAnimations: true });
