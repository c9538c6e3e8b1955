import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { useHomeArea } from "@/account/accountState";
import { useIsOnline } from "@/api/queryClient";
import { useLiveQuery } from "@/database/useLiveQuery";
import { scheduleDepartureNotifications } from "@/tides/departureNotifications";
import { useTideTable } from "@/tides/hooks/useTideTable";
import { selectAlarmMarkers } from "@/tides/markerQueries";

/** While signed in, keeps the home area's year on the phone and the leave-by alarms scheduled. */
export function useOfflineTides(): void {
  useTideTable(useHomeArea().id);
  const { data: markers } = useLiveQuery(selectAlarmMarkers);
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!markers) return;
    const scheduleAll = () => void scheduleDepartureNotifications(markers).catch(console.warn);
    scheduleAll();
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") scheduleAll();
    });
    return () => subscription.remove();
  }, [markers, language, isOnline]);
}
