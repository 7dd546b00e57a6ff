// The stand-ins that the native libraries publish for Jest.
require("react-native-gesture-handler/jestSetup");
require("@shopify/react-native-skia/jestSetup");
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// Gesture Handler asks for the UI thread's runtime as it loads, and under Jest there is none.
jest.mock("react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings");

// jest-expo's stand-in for Expo UI lacks the call by which Android's controls take their colours.
jest.mock("../../node_modules/@expo/ui/build/jetpack-compose/ExpoUIModule.js", () => ({
  ExpoUIModule: { getMaterialColors: () => ({}) },
}));
