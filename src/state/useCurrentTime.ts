import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { getServices } from "@/services/services";

/** The time in milliseconds, updated every `intervalMs` and when the app becomes active. */
export function useCurrentTime(intervalMs = 30_000): number {
  const [time, setTime] = useState(() => getServices().clock.getTime());

  useEffect(() => {
    const updateTime = () => setTime(getServices().clock.getTime());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener("change", updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return time;
}
