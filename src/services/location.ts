import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

import { getPermissionState, type PermissionState } from "@/services/permissions";

export interface LocationFix {
  lat: number;
  lon: number;
  accuracyM: number | null;
  speedMps: number | null;
  /** The direction of travel, in degrees true. */
  courseDeg: number | null;
  /** When the position was measured, in milliseconds since the Unix epoch. */
  time: number;
}

export interface CompassReading {
  /** Where the top of the phone points, in degrees true. */
  headingDeg: number;
  isCalibrated: boolean;
}

/** The notification that Android shows while updates continue in the background. */
export interface BackgroundNotice {
  title: string;
  body: string;
}

export type FixHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** The "always" permission. */
  getBackgroundPermission(): Promise<PermissionState>;
  requestBackgroundPermission(): Promise<PermissionState>;
  /** Rejects without permission, or when location services are off. */
  getCurrentFix(): Promise<LocationFix>;
  /** Occasional foreground updates, for a dot on a map. */
  watchFixes(listener: (fix: LocationFix) => void): Promise<() => void>;
  /** A phone without a compass rejects, or never calls `listener`. */
  watchCompass(listener: (reading: CompassReading) => void): Promise<() => void>;
  /** Receives the fixes of `startUpdates`. Call it at module scope of the entry point. */
  setUpdateHandler(handler: FixHandler): void;
  /**
   * Starts continuous updates that replace earlier ones. With `backgroundNotice` they continue in
   * the background. Rejects when location services are off.
   */
  startUpdates(backgroundNotice: BackgroundNotice | null): Promise<void>;
  stopUpdates(): Promise<void>;
}

const TASK_NAME = "location-updates";
// Without `distanceInterval: 0` a stationary phone reports nothing. iOS ignores `timeInterval`.
const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 2000,
  distanceInterval: 0,
};

let updateHandler: FixHandler | undefined;
let foregroundSubscription: Location.LocationSubscription | undefined;

// iOS reports an unknown speed or course as -1.
const discardNegative = (value: number | null) => (value !== null && value >= 0 ? value : null);

function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: discardNegative(coords.speed),
    courseDeg: discardNegative(coords.heading),
    time: timestamp,
  };
}

function stopForegroundUpdates(): void {
  foregroundSubscription?.remove();
  foregroundSubscription = undefined;
}

async function stopUpdates(): Promise<void> {
  stopForegroundUpdates();
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

async function startForegroundUpdates(): Promise<void> {
  await stopUpdates();
  foregroundSubscription = await Location.watchPositionAsync(UPDATE_OPTIONS, (location) =>
    updateHandler?.([convertToFix(location)]),
  );
}

async function startBackgroundUpdates({ title, body }: BackgroundNotice): Promise<void> {
  // Android refuses this call in the background, where the task itself may have launched the app.
  const isRunning = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
  if (isRunning && AppState.currentState !== "active") return;
  await Location.startLocationUpdatesAsync(TASK_NAME, {
    ...UPDATE_OPTIONS,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: title, notificationBody: body },
  });
  stopForegroundUpdates();
}

export const deviceLocation: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(getPermissionState),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(getPermissionState),
  getBackgroundPermission: () => Location.getBackgroundPermissionsAsync().then(getPermissionState),
  requestBackgroundPermission: () =>
    Location.requestBackgroundPermissionsAsync().then(getPermissionState),
  getCurrentFix: () =>
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(convertToFix),
  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High },
      (location) => listener(convertToFix(location)),
    );
    return () => subscription.remove();
  },
  async watchCompass(listener) {
    const subscription = await Location.watchHeadingAsync(({ trueHeading, accuracy }) => {
      // -1 is unknown. Android reports other negative values under a westerly declination.
      if (trueHeading === -1) return;
      listener({ headingDeg: (trueHeading + 360) % 360, isCalibrated: accuracy >= 2 });
    });
    return () => subscription.remove();
  },
  setUpdateHandler(handler) {
    updateHandler = handler;
    // An error comes without data. Its effect, a gap in the fixes, is reported as lost GPS.
    defineTask<{ locations: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) =>
      handler(data?.locations.map(convertToFix) ?? []),
    );
  },
  async startUpdates(backgroundNotice) {
    if (!(await Location.hasServicesEnabledAsync())) throw new Error("Location services are off.");
    await (backgroundNotice ? startBackgroundUpdates(backgroundNotice) : startForegroundUpdates());
  },
  stopUpdates,
};
