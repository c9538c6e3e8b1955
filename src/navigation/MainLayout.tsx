import { type Href, router, Stack } from "expo-router";
import { useEffect } from "react";

import { useHomeArea } from "@/account/accountState";
import { useAccountRefresh } from "@/account/hooks/useAccountRefresh";
import { useAlerts } from "@/alerts/hooks/useAlerts";
import { useGroupUpdates } from "@/groups/hooks/useGroupUpdates";
import { useHomePrefetch } from "@/map/hooks/useHomePrefetch";
import { usePrefetchRegulations } from "@/regulations/hooks/useRegulations";
import { getServices } from "@/services/services";
import { useAccountSync } from "@/sync/hooks/useAccountSync";
import { useOfflineTides } from "@/tides/hooks/useOfflineTides";
import { GuidedTour } from "@/tour/components/GuidedTour";
import { TrophyCelebration } from "@/trophies/components/TrophyCelebration";

const MODAL_ROUTE_NAMES = new Set([
  "paywall",
  "catches/new",
  "groups/report",
  "navigate",
  "sessions/plan",
  "sessions/recording",
]);

/** The stack of all screens that need an account. */
export function MainLayout() {
  useOfflineTides();
  usePrefetchRegulations(useHomeArea().regionCode);
  useHomePrefetch();
  useAccountRefresh();
  useAccountSync();
  useGroupUpdates();
  useAlerts();
  useEffect(
    () => getServices().notifications.subscribeToTaps((path) => router.navigate(path as Href)),
    [],
  );

  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: MODAL_ROUTE_NAMES.has(route.name) ? "slide_from_bottom" : "default",
        })}
      />
      <TrophyCelebration />
      <GuidedTour />
    </>
  );
}
