import { millisecondsInHour } from "date-fns/constants";

const MIDNIGHT = Date.parse("2026-05-16T00:00:00Z");

export const formatHour = (hour: number) =>
  new Date(MIDNIGHT + hour * millisecondsInHour).toISOString();

export function buildHour(hour: number, values = {}) {
  return {
    time: formatHour(hour),
    tideHeightM: 2,
    tideStage: "flood",
    coefficient: 80,
    currentKn: null,
    solunar: "none",
    light: "day",
    windKn: 8,
    gustKn: 12,
    windDirDeg: 220,
    swellM: 0.5,
    swellPeriodS: 6,
    swellDirDeg: 200,
    waterTempC: 13,
    pressureHpa: 1015,
    cloudPct: 40,
    precipMm: 0,
    score: 70,
    isSample: false,
    ...values,
  } as const;
}

export function buildCatch(hour: number, values = {}) {
  return {
    time: formatHour(hour),
    species: "dicentrarchus-labrax",
    quantity: 1,
    bait: null,
    technique: null,
    ...values,
  };
}

/** From 06:00 to 10:00. The flood turns to the ebb at 08:30. */
export function buildTrip(values = {}) {
  return {
    start: formatHour(6),
    end: formatHour(10),
    pauses: [],
    spotName: "The Pier",
    tackleChanges: [],
    conditions: [6, 7, 8, 9, 10].map((hour) =>
      buildHour(hour, { tideStage: hour <= 8 ? "flood" : "ebb" }),
    ),
    catches: [],
    ...values,
  };
}
