import type { ConditionHour, Forecast, TideTable, Verdict, VerdictList } from "@/api/generated";

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
/** Monday 17 May 2027, 00:00 at UTC+1. */
export const DAY_START = Date.parse("2027-05-16T23:00:00Z");

export const formatInstant = (hourCount: number) =>
  new Date(DAY_START + hourCount * HOUR_MS).toISOString().replace(".000", "");

const CONTEXT = {
  areaId: "00000000-0000-4000-8000-0000000000a1",
  isBoat: false,
  isTideNegligible: false,
  weatherRunTime: formatInstant(3),
  isSample: false,
  station: {
    id: "portsmouth",
    name: "Portsmouth",
    lat: 50.8,
    lon: -1.11,
    distanceKm: 3,
    isApproximate: false,
    isDefault: true,
    datum: "CD",
    source: "BODC",
    springRangeM: 4,
  },
} as const;

export function buildVerdict(dayIndex = 0, overrides: Partial<Verdict> = {}): Verdict {
  const firstHour = dayIndex * 24;
  return {
    date: formatInstant(firstHour + 12).slice(0, 10),
    dayStart: formatInstant(firstHour),
    dayEnd: formatInstant(firstHour + 24),
    result: "go",
    score: 78,
    bestStart: formatInstant(firstHour + 6.5),
    bestEnd: formatInstant(firstHour + 9),
    utcOffsetMinutes: 60,
    tideStage: "flood",
    reason: {
      code: "good_conditions",
      params: { tideTrend: "building", windKn: 9, effectiveWindKn: 6, pressureChangeHpa: -1 },
    },
    weatherCoverage: "complete",
    isWindy: false,
    hasDangerousHours: false,
    isLocked: false,
    ...overrides,
  };
}

export function buildNoVerdict(reason: Verdict["reason"]): Verdict {
  return buildVerdict(0, { result: "no", score: 22, bestStart: null, bestEnd: null, reason });
}

/** A free account's week. `today` replaces its first day. */
export function buildVerdictList(overrides: Partial<VerdictList> = {}, today = buildVerdict()) {
  const lockedDays = [2, 3, 4, 5, 6].map((dayIndex) =>
    buildVerdict(dayIndex, { isLocked: true, bestStart: null, bestEnd: null, tideStage: null }),
  );
  return { ...CONTEXT, verdicts: [today, buildVerdict(1), ...lockedDays], ...overrides };
}

function buildConditionHour(index = 0, overrides: Partial<ConditionHour> = {}): ConditionHour {
  return {
    time: formatInstant(index),
    utcOffsetMinutes: 60,
    tideHeightM: 2.6,
    tideStage: "flood",
    coefficient: 78,
    currentKn: null,
    currentStrength: "strong",
    solunar: "none",
    light: "day",
    sunAltitudeDeg: 20,
    moonPhase: 0.4,
    windKn: 9,
    effectiveWindKn: 6,
    gustKn: 14,
    windDirDeg: 225,
    swellM: 0.6,
    effectiveSwellM: 0.4,
    swellPeriodS: 7,
    swellDirDeg: 225,
    waterTempC: null,
    pressureHpa: 1014,
    pressureChangeHpa: -1,
    cloudPct: 40,
    precipMm: 0,
    isSample: false,
    isEligible: true,
    score: 76,
    scoreLimit: 100,
    scoreLimitCause: null,
    breakdown: {
      tideStage: 35,
      coefficient: 21,
      light: 0,
      pressure: 20,
      solunar: 0,
      wind: 0,
      swell: 0,
    },
    ...overrides,
  };
}

export function buildForecast(overrides: Partial<ConditionHour> = {}): Forecast {
  const hours = Array.from({ length: 48 }, (_, index) => buildConditionHour(index, overrides));
  return { ...CONTEXT, hours, solunarPeriods: [] };
}

/** Alternating extremes at the local `hours`, starting with a low water. */
export function buildExtremes(hours: number[], heightsM: number[]): TideTable["extremes"] {
  return hours.map((hour, index) => ({
    time: formatInstant(hour),
    type: index % 2 ? "high" : "low",
    heightM: heightsM[index],
    coefficient: 78,
  }));
}

/** One day with low water at 03:00 and 15:00, and high water at 09:00 and 21:00. */
export function buildOneDayTable(day: Partial<TideTable["days"][number]> = {}): TideTable {
  return {
    station: CONTEXT.station,
    utcOffsets: [{ start: formatInstant(0), minutes: 60 }],
    days: [
      {
        date: "2027-05-17",
        start: formatInstant(0),
        end: formatInstant(24),
        sunrise: formatInstant(5),
        sunset: formatInstant(21),
        isSunUpAtMidday: true,
        moonrise: null,
        moonset: null,
        moonPhase: 0.4,
        moonQuarter: null,
        springNeap: null,
        ...day,
      },
    ],
    extremes: buildExtremes([3, 9, 15, 21], [0.5, 4.5, 0.5, 4.5]),
    stages: [{ start: formatInstant(0), stage: "flood" }],
    heightStepMinutes: 30,
    heights: Array.from({ length: 49 }, (_, index) => 2.5 - 2 * Math.sin((index * Math.PI) / 12)),
    current: null,
  };
}
