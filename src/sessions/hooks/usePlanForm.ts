import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { createNearestAreaQuery, findKnownAreaId, getPosition } from "@/catches/areas";
import { formatInstant } from "@/catches/catchTime";
import { getDeviceUtcOffsetMinutes } from "@/i18n/localTime";
import type { Position } from "@/map/camera";
import { createPlan, type PlanValues, updatePlan, validatePlanTimes } from "@/sessions/planActions";
import { useCurrentTime } from "@/state/useCurrentTime";
import type { TimeRange } from "@/tides/curveGeometry";
import { createTideTableQuery } from "@/tides/queries";
import { useChosenStationId } from "@/tides/stationChoice";
import { getUtcOffsetAt } from "@/tides/tableLookup";

/** Edits the plan with `id`, or a new one. Times are shown at the UTC offset of the plan's area. */
export function usePlanForm(initialValues: PlanValues, id?: string) {
  const currentTime = useCurrentTime();
  const [edits, setEdits] = useState<Partial<PlanValues>>({});
  const draft = { ...initialValues, ...edits };
  const nearestArea = useQuery(createNearestAreaQuery(draft.areaId ? null : getPosition(draft)));
  const areaId = draft.areaId ?? nearestArea.data?.id ?? null;
  const tideQuery = createTideTableQuery(areaId ?? "", useChosenStationId(areaId ?? ""));
  const tides = useQuery({ ...tideQuery, enabled: !!areaId });
  const table = tides.data;

  const range = { start: Date.parse(draft.plannedStart), end: Date.parse(draft.plannedEnd) };
  const utcOffsetMinutes = table
    ? getUtcOffsetAt(table, range.start)
    : id
      ? draft.utcOffsetMinutes
      : getDeviceUtcOffsetMinutes(range.start);
  const values = { ...draft, areaId, utcOffsetMinutes };
  const hasChanges = Object.keys(edits).length > 0;
  // An overdue plan can still be renamed or started.
  const areTimesChecked = !id || "plannedStart" in edits;

  const applyEdits = (newEdits: Partial<PlanValues>) =>
    setEdits((previous) => ({ ...previous, ...newEdits }));

  return {
    values,
    range,
    table,
    hasChanges,
    isTableLoading: tides.isLoading || nearestArea.isLoading,
    timeError: areTimesChecked ? validatePlanTimes(values, currentTime) : null,
    applyEdits,
    setRange: ({ start, end }: TimeRange) =>
      applyEdits({ plannedStart: formatInstant(start), plannedEnd: formatInstant(end) }),
    setPosition: ({ lat, lon }: Position) =>
      applyEdits({ lat, lon, spotId: null, areaId: findKnownAreaId({ lat, lon }) }),
    savePlan: () =>
      id ? updatePlan(id, { ...edits, areaId, utcOffsetMinutes }) : createPlan(values),
  };
}
