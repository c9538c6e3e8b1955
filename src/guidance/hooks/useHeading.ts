import { useEffect, useState } from "react";

import { getMovingSpeed } from "@/guidance/course";
import type { CompassReading, LocationFix } from "@/services/location";
import { getServices } from "@/services/services";

const COMPASS_TIMEOUT_MS = 3000;

/** The direction that is up on the dial, with the limitation to tell the user, if there is one. */
export function useHeading(fix: LocationFix | null) {
  const [reading, setReading] = useState<CompassReading | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  // True north needs the local declination, and so a position.
  const hasFix = fix !== null;

  useEffect(() => {
    if (!hasFix) return;
    const timer = setTimeout(() => setHasTimedOut(true), COMPASS_TIMEOUT_MS);
    const watching = getServices()
      .location.watchCompass(setReading)
      .catch(() => null);
    return () => {
      clearTimeout(timer);
      void watching.then((stopWatching) => stopWatching?.());
    };
  }, [hasFix]);

  if (reading) {
    const limitation = reading.isCalibrated ? null : ("uncalibrated" as const);
    return { headingDeg: reading.headingDeg, limitation };
  }
  const courseDeg = fix && getMovingSpeed(fix) !== null ? fix.courseDeg : null;
  const limitation = courseDeg === null ? ("northUp" as const) : ("course" as const);
  return { headingDeg: courseDeg ?? 0, limitation: hasTimedOut ? limitation : null };
}
