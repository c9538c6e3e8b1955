import { millisecondsInHour } from "date-fns/constants";
import { router } from "expo-router";
import { useEffect, useState } from "react";

import { useUser } from "@/account/accountState";
import { formatInstant, resolvePickedTime } from "@/catches/catchTime";
import { getDeviceUtcOffsetMinutes } from "@/i18n/localTime";
import type { Trip } from "@/logbook/queries";
import {
  createPastTrip,
  type TripValues,
  updateTrip,
  validateTripTimes,
} from "@/logbook/tripActions";
import { getServices } from "@/services/services";
import { useCurrentTime } from "@/state/useCurrentTime";
import { useDiscardConfirmation } from "@/ui/useDiscardConfirmation";
import { useLocalAction } from "@/ui/useLocalAction";

const DEFAULT_DURATION_MS = 3 * millisecondsInHour;

function buildDefaultTrip(isBoat: boolean): TripValues {
  const end = Math.floor(getServices().clock.getTime() / millisecondsInHour) * millisecondsInHour;
  return {
    start: formatInstant(end - DEFAULT_DURATION_MS),
    end: formatInstant(end),
    utcOffsetMinutes: getDeviceUtcOffsetMinutes(end),
    spotName: "",
    mode: isBoat ? "boat" : "foot",
    lat: null,
    lon: null,
    notes: "",
    tackleChanges: [],
  };
}

/** Without `trip` the form adds a past trip, and then opens it so that catches can be added. */
export function useTripForm(trip?: Trip & Pick<TripValues, "start" | "end">) {
  const isBoat = useUser().style === "boat";
  const currentTime = useCurrentTime();
  const [defaults] = useState(() => buildDefaultTrip(isBoat));
  const [edits, setEdits] = useState<Partial<TripValues>>({});
  const [createdId, setCreatedId] = useState<string | null>(null);
  const closeForm = useDiscardConfirmation(Object.keys(edits).length > 0 && !createdId);
  const values: TripValues = { ...(trip ?? defaults), ...edits };
  const catchTimes = trip?.catches.map(({ time }) => time) ?? [];
  const timeError =
    (edits.start ?? edits.end) ? validateTripTimes(values, catchTimes, currentTime) : null;

  useEffect(() => {
    if (createdId) router.replace({ pathname: "/sessions/[id]", params: { id: createdId } });
  }, [createdId]);

  const saving = useLocalAction(async () => {
    if (trip) {
      await updateTrip(trip.id, edits);
      closeForm();
      return;
    }
    const tackleChanges = values.tackleChanges.map((change) => ({ ...change, time: values.start }));
    setCreatedId((await createPastTrip({ ...values, tackleChanges })).id);
  });

  const applyEdits = (newEdits: Partial<TripValues>) =>
    setEdits((previous) => ({ ...previous, ...newEdits }));

  /** A new trip keeps its duration, so that only one date has to be picked. */
  function setStart(pickedTime: number): void {
    if (trip) return applyEdits({ start: formatInstant(pickedTime) });
    const { time, utcOffsetMinutes } = resolvePickedTime(
      { ...values, time: values.start },
      pickedTime,
    );
    const end = Date.parse(time) + Date.parse(values.end) - Date.parse(values.start);
    applyEdits({ start: time, utcOffsetMinutes, end: formatInstant(Math.min(end, currentTime)) });
  }

  return { values, timeError, saving, applyEdits, setStart };
}
