import { millisecondsInDay } from "date-fns/constants";
import { useState } from "react";

import { getDeviceUtcOffsetMinutes, getLocalDate } from "@/i18n/localTime";
import { useCurrentTime } from "@/state/useCurrentTime";

interface Selection {
  /** The local date from which `dayOffset` counts. */
  today: string;
  dayOffset: number;
  time: number;
}

/** Local hours begin on the hour or on the half hour in every covered time zone. */
const CLOCK_STEP_MS = 30 * 60_000;

/** The hour for which the map shows shelter. It follows the clock until the angler picks one. */
export function useMapTime() {
  const currentTime = Math.floor(useCurrentTime() / CLOCK_STEP_MS) * CLOCK_STEP_MS;
  const today = getLocalDate(currentTime, getDeviceUtcOffsetMinutes(currentTime));
  const [storedSelection, setSelection] = useState<Selection | null>(null);
  // The tab stays mounted overnight, when `dayOffset` would count from the wrong day.
  const selection = storedSelection?.today === today ? storedSelection : null;
  const { dayOffset, time } = selection ?? { dayOffset: 0, time: currentTime };
  return {
    currentTime,
    time,
    dayOffset,
    /** An instant of the selected day that does not move with the scrubber. */
    dayTime: currentTime + dayOffset * millisecondsInDay,
    isNow: selection === null,
    selectTime: (selectedTime: number) => setSelection({ today, dayOffset, time: selectedTime }),
    shiftDay: (dayCount: number) =>
      setSelection({
        today,
        dayOffset: dayOffset + dayCount,
        time: time + dayCount * millisecondsInDay,
      }),
    resetTime: () => setSelection(null),
  };
}

export type MapTime = ReturnType<typeof useMapTime>;
