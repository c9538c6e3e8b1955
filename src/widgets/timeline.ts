/** The pure function behind the widgets and the watch, which only display its entries. */
import { range } from "d3-array";
import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import type { TFunction } from "i18next";

import type { Forecast, TideTable, Verdict, VerdictList } from "@/api/generated";
import { findNearestHour } from "@/forecast/conditionHours";
import {
  getVerdictRange,
  getVerdictTone,
  getWindowRange,
  isOutOfDate,
  MAX_WEATHER_AGE_MS,
  selectLeadVerdict,
  selectRemainingVerdicts,
} from "@/forecast/verdictDays";
import { describeHeadline, type Formatters, formatWindow } from "@/forecast/verdictText";
import { capitalizeText } from "@/i18n/timeFormatter";
import { selectPrincipalExtremes } from "@/tides/principalExtremes";
import { findDayAt, getDayRange, getUtcOffsetAt } from "@/tides/tableLookup";
import { createCurveBuilder, type CurveBuilder } from "@/widgets/entryCurve";
import type { EntryTide, EntryTone, TimelineEntry } from "@/widgets/timelineEntry";

/** The cached data of the home area. */
export interface TimelineSource {
  areaName: string;
  verdictList?: VerdictList;
  forecast?: Forecast;
  table?: TideTable;
}

export interface TimelineFormatters extends Formatters {
  widgetT: TFunction<"widgets">;
}

type Status = "noArea" | "noForecast" | "outOfDate" | "sample";
type EntryContent = Omit<TimelineEntry, "time" | "accessibilityLabel">;

const TIMELINE_DURATION_MS = 36 * millisecondsInHour;
const APP_URL = "leemark://";

function describeStatus(status: Status, heading: string, { widgetT }: TimelineFormatters) {
  return {
    url: APP_URL,
    heading,
    hasVerdict: false,
    tone: "neutral",
    title: widgetT(`statuses.${status}.title`),
    detail: widgetT(`statuses.${status}.detail`),
    tides: [],
  } satisfies EntryContent;
}

/** Only ever today or tomorrow, which both tiers can open. */
function findLeadVerdict(list: VerdictList | undefined, time: number): Verdict | Status {
  if (!list) return "noForecast";
  if (list.isSample) return "sample";
  const lead = selectLeadVerdict(selectRemainingVerdicts(list.verdicts, time, false), time);
  if (!lead || isOutOfDate(list, time)) return "outOfDate";
  return lead.isLocked ? { ...lead, bestStart: null, bestEnd: null } : lead;
}

function describeCaveat(verdict: Verdict, { t, widgetT }: TimelineFormatters) {
  if (verdict.hasDangerousHours && verdict.result !== "no") return widgetT("dangerousHours");
  const { weatherCoverage } = verdict;
  return weatherCoverage === "complete" ? undefined : t(`status.${weatherCoverage}`);
}

function listNextTides(table: TideTable, time: number, formatters: TimelineFormatters) {
  const searchRange = { start: time + 1, end: time + 2 * millisecondsInDay };
  const extremes = selectPrincipalExtremes(table.extremes, searchRange);
  return extremes
    .filter((extreme) => extreme === extremes.find(({ type }) => type === extreme.type))
    .map(({ type, time: instant, heightM }): EntryTide => ({
      type,
      label: formatters.widgetT(`tides.${type}`),
      time: formatters.time.formatTime(instant, getUtcOffsetAt(table, Date.parse(instant))),
      height: formatters.units.formatQuantity("height", heightM).text,
    }));
}

function describeWind(forecast: Forecast, time: number, { units, widgetT }: TimelineFormatters) {
  const hour = findNearestHour(forecast.hours, time);
  if (hour?.windKn == null || forecast.isSample || isOutOfDate(forecast, time)) return undefined;
  const speed = units.formatQuantity("speed", hour.windKn).text;
  const direction = hour.windDirDeg === null ? "" : units.formatCompassPoint(hour.windDirDeg);
  return { label: widgetT("wind"), value: `${speed} ${direction}`.trim() };
}

function describeInstant(
  { areaName, verdictList, forecast, table }: TimelineSource,
  time: number,
  formatters: TimelineFormatters,
  buildCurve: CurveBuilder,
): EntryContent {
  const { t, widgetT } = formatters;
  const lead = findLeadVerdict(verdictList, time);
  const tides = table ? listNextTides(table, time, formatters) : [];
  if (typeof lead === "string") {
    const today = table && findDayAt(table, time);
    const curve = today && buildCurve(getDayRange(today), null, time);
    return { ...describeStatus(lead, areaName, formatters), tides, curve };
  }

  const day = getVerdictRange(lead);
  // Today has its date, which stays true if Android is late to redraw the widget.
  const dayName =
    time < day.start
      ? widgetT("tomorrow")
      : formatters.time.formatDate(lead.date, "shortWeekdayDay");
  const runTime = verdictList?.weatherRunTime;
  return {
    url: `${APP_URL}day/${lead.date}`,
    heading: `${capitalizeText(dayName)} · ${areaName}`,
    hasVerdict: true,
    tone: getVerdictTone(lead.result, false) as EntryTone,
    title: t(`results.${lead.result}`),
    detail:
      formatWindow(lead, formatters.time) ??
      (lead.result === "no" ? describeHeadline(lead, formatters) : widgetT("noWindow")),
    caveat: describeCaveat(lead, formatters),
    age: runTime ? widgetT("age", { age: formatters.time.formatAge(runTime, time) }) : undefined,
    wind: forecast && describeWind(forecast, time, formatters),
    tides,
    curve: buildCurve(day, getWindowRange(lead), time),
  };
}

function createEntry(time: number, content: EntryContent): TimelineEntry {
  const { heading, title, detail, caveat, age, wind, tides } = content;
  const phrases = [
    heading,
    title,
    detail,
    caveat,
    ...tides.map((tide) => `${tide.label} ${tide.time}, ${tide.height}`),
    wind && `${wind.label} ${wind.value}`,
    age,
  ];
  return { ...content, time, accessibilityLabel: phrases.filter(Boolean).join(". ") };
}

/** `start`, each full hour before `end`, and each instant at which a displayed fact changes. */
function listEntryTimes({ verdictList, table }: TimelineSource, start: number, end: number) {
  const runTime = verdictList?.weatherRunTime;
  const instants = [
    ...(verdictList?.verdicts ?? []).flatMap(({ bestEnd, dayEnd }) => [bestEnd ?? dayEnd, dayEnd]),
    ...selectPrincipalExtremes(table?.extremes ?? [], { start, end }).map(({ time }) => time),
  ];
  const changeTimes = [
    ...range(start - (start % millisecondsInHour), end, millisecondsInHour),
    ...instants.map(Date.parse),
    ...(runTime ? [Date.parse(runTime) + MAX_WEATHER_AGE_MS + 1] : []),
  ].filter((time) => time > start && time < end);
  return [...new Set([start, ...changeTimes])].sort((first, second) => first - second);
}

/** A null `source` means that no area is chosen. The last entry stays true indefinitely. */
export function buildTimeline(
  source: TimelineSource | null,
  currentTime: number,
  formatters: TimelineFormatters,
): TimelineEntry[] {
  if (!source) return [createEntry(currentTime, describeStatus("noArea", "Leemark", formatters))];
  const end = currentTime + TIMELINE_DURATION_MS;
  const buildCurve = createCurveBuilder(source.table);
  return [
    ...listEntryTimes(source, currentTime, end).map((time) =>
      createEntry(time, describeInstant(source, time, formatters, buildCurve)),
    ),
    createEntry(end, describeStatus("outOfDate", source.areaName, formatters)),
  ];
}
