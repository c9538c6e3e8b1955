import Constants from "expo-constants";
import { Platform } from "react-native";

import { addAirplaneMode, shiftedClock } from "@/dev/devState";
import { FakeBilling } from "@/dev/fakeBilling";
import type { Services } from "@/services/services";

const API_PORT = 8000;

/** The API runs on the computer that served this bundle. */
function getPhoneApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${API_PORT}`;
}

/** End-to-end tests store the address of their own server under `apiUrl`. */
function getBrowserApiUrl(): string {
  return localStorage.getItem("apiUrl") ?? `http://${location.hostname}:${API_PORT}`;
}

// Each side is loaded lazily, because its modules throw on import on the other.
/* eslint-disable @typescript-eslint/no-require-imports */
const platformServices: Services =
  Platform.OS === "web"
    ? require("@/dev/browser/browserServices").createBrowserServices(getBrowserApiUrl())
    : require("@/services/deviceServices").createDeviceServices(getPhoneApiUrl());

export const fakeBilling = new FakeBilling(shiftedClock);

export const devServices: Services = {
  ...platformServices,
  billing: fakeBilling,
  clock: shiftedClock,
  connectivity: addAirplaneMode(platformServices.connectivity),
};
