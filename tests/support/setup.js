import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { setUpTests } from "react-native-reanimated";
import { resetModes } from "../../dev/fakeModes";

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@callstack/liquid-glass", () => ({ isLiquidGlassSupported: false }));
jest.mock("expo-crypto", () => {
  const { webcrypto } = require("node:crypto");
  return {
    randomUUID: () => webcrypto.randomUUID(),
    getRandomValues: (array) => webcrypto.getRandomValues(array),
  };
});
jest.mock("expo-localization", () => ({
  getLocales: () => [
    {
      languageTag: "en-GB",
      regionCode: "GB",
      currencyCode: "GBP",
      decimalSeparator: ".",
    },
  ],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));

setUpTests();
configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  resetModes();
  await AsyncStorage.clear();
});

// @react-navigation/stack imports InteractionManager, which prints this warning in every test file.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith("InteractionManager has been deprecated")) {
    printWarning(message, ...details);
  }
};
