import { AxiosError } from "axios";
import { subscribeKey } from "valtio/utils";

import { httpClient } from "@/api/httpClient";
import type { ClockService } from "@/services/clock";
import type { ConnectivityService } from "@/services/connectivity";
import { createPersistedState } from "@/state/persistedState";

export const devState = createPersistedState("dev", "device", {
  clockOffsetMs: 0,
  isAirplaneMode: false,
});

export const shiftedClock: ClockService = { getTime: () => Date.now() + devState.clockOffsetMs };

/** Reports offline while `connectivity` does, or while the dev panel's airplane mode is on. */
export function addAirplaneMode(connectivity: ConnectivityService): ConnectivityService {
  return {
    subscribe(listener) {
      let isConnected = true;
      const reportState = () => listener(isConnected && !devState.isAirplaneMode);
      const unsubscribeFromMode = subscribeKey(devState, "isAirplaneMode", reportState);
      const unsubscribeFromDevice = connectivity.subscribe((isOnline) => {
        isConnected = isOnline;
        reportState();
      });
      return () => {
        unsubscribeFromMode();
        unsubscribeFromDevice();
      };
    },
  };
}

httpClient.interceptors.request.use((config) => {
  if (devState.isAirplaneMode)
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  // server/dev/clock.py shifts the server's clock by this many seconds.
  config.headers.set("X-Clock-Offset", devState.clockOffsetMs / 1000);
  return config;
});
