/** What the watch displays of the running activities. targets/watch/Models.swift decodes it. */
import i18next from "i18next";

import type { TravelMode } from "@/api/generated";
import { countFish } from "@/catches/fishCount";
import { computeCourse, formatThreeFigureBearing } from "@/guidance/course";
import { GPS_LOST_MS, type PositionLock } from "@/guidance/drift";
import type { Destination } from "@/guidance/guidanceState";
import { MAX_FIX_AGE_MS } from "@/location/locationFeed";
import type { LocationFix } from "@/services/location";
import { computeFishingMs, isPaused } from "@/sessions/fishingTime";
import type { Recording } from "@/sessions/queries";
import { getUnitFormatter } from "@/units/unitFormatter";

export interface ActivitySource {
  accountId: string | null;
  recording: Recording | null;
  navigation: { destination: Destination; mode: TravelMode; fix: LocationFix | null } | null;
  lock: PositionLock | null;
  radiusM: number;
  acknowledgedIds: string[];
}

const formatMeters = (distanceM: number) => getUnitFormatter().formatDistance(distanceM / 1000);

function getTexts() {
  const { t } = i18next;
  return {
    logCatch: t("sessions:logCatch"),
    catches: t("sessions:readings.catches"),
    noSessionTitle: t("sessions:idle.title"),
    noSessionMessage: t("widgets:watch.startOnPhone"),
    queued: t("widgets:watch.queued"),
    noPosition: t("widgets:watch.noPosition"),
    driftUnknown: t("guidance:lost.message"),
    directLine: t("guidance:directLine"),
    dismissAlert: t("guidance:alert.dismiss"),
    north: t("common:compassPoints.N"),
  };
}

function describeSession({ session, catches }: Recording, currentTime: number) {
  const fishingMs = computeFishingMs(session, currentTime);
  const isSessionPaused = isPaused(session);
  return {
    id: session.id,
    label: i18next.t(isSessionPaused ? "sessions:readings.paused" : "sessions:readings.fishing"),
    // The watch counts up from `timerStart` by itself, so neither value changes with time.
    timerStart: isSessionPaused ? null : currentTime - fishingMs,
    pausedElapsedMs: isSessionPaused ? fishingMs : null,
    fishCount: countFish(catches),
  };
}

function describeNavigation({ destination, mode, fix }: NonNullable<ActivitySource["navigation"]>) {
  const name = destination.name || i18next.t("guidance:unnamed");
  if (!fix) return { name, course: null };
  const { bearingDeg, distanceM, hasArrived } = computeCourse(fix, destination, mode);
  const compassPoint = getUnitFormatter().formatCompassPoint(bearingDeg);
  return {
    name,
    course: {
      bearingDeg,
      hasArrived,
      heading: hasArrived
        ? i18next.t("guidance:arrived")
        : `${formatThreeFigureBearing(bearingDeg)} ${compassPoint}`,
      distance: formatMeters(distanceM).text,
      expiryTime: fix.time + MAX_FIX_AGE_MS,
    },
  };
}

function describeLock({ phase, distanceM, lastFixTime }: PositionLock, radiusM: number) {
  const t = i18next.getFixedT(null, "guidance");
  const isAlerting = phase === "alerting";
  const isOutside = distanceM > radiusM;
  const [distance, radius] = [distanceM, radiusM].map((meters) => formatMeters(meters).text);
  return {
    isAlerting,
    isOutside,
    title: isAlerting ? t("alert.title") : t(isOutside ? "lock.outside" : "lock.watching"),
    offset: t("lock.offset", { distance, radius }),
    expiryTime: lastFixTime + GPS_LOST_MS,
  };
}

export function buildWatchActivity(source: ActivitySource, currentTime: number) {
  const { accountId, recording, navigation, lock, radiusM, acknowledgedIds } = source;
  return {
    time: currentTime,
    accountId,
    acknowledgedIds,
    texts: getTexts(),
    session: recording && describeSession(recording, currentTime),
    navigation: navigation && describeNavigation(navigation),
    lock: lock && describeLock(lock, radiusM),
  };
}

export type WatchActivity = ReturnType<typeof buildWatchActivity>;
