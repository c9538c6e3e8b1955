import "react-native-gesture-handler/jestSetup";

import { FakeWebSocket } from "@/test/fakes/FakeWebSocket";

global.WebSocket = FakeWebSocket;

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", regionCode: "IE" }],
  getCalendars: () => [{ uses24hourClock: true }],
}));
