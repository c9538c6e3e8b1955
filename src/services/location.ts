import * as Location from "expo-location";

import { getPermissionState, type PermissionState } from "@/services/permissions";

export interface LocationFix {
  lat: number;
  lon: number;
  accuracyM: number | null;
  speedMps: number | null;
  /** When the position was measured, in milliseconds since the Unix epoch. */
  time: number;
}

export interface LocationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Rejects without permission, or when location services are off. */
  getCurrentFix(): Promise<LocationFix>;
  /** Foreground updates only. */
  watchFixes(listener: (fix: LocationFix) => void): Promise<() => void>;
}

function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS reports an unknown speed as -1.
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    time: timestamp,
  };
}

export const deviceLocation: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(getPermissionState),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(getPermissionState),
  getCurrentFix: () =>
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(convertToFix),
  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High },
      (location) => listener(convertToFix(location)),
    );
    return () => subscription.remove();
  },
};
