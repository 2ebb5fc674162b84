import { configure } from "@testing-library/react-native";

// A screen's code is transformed on first use, which is slow with an empty cache.
configure({ asyncUtilTimeout: 20_000 });

// Native views and modules that jest-expo has no stand-in for.
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
