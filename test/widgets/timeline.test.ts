import "@/test/environment";

import { setLanguage } from "@/i18n/language";
import {
  buildExtremes,
  buildForecast,
  buildNoVerdict,
  buildVerdict,
  buildVerdictList,
  formatInstant,
} from "@/test/forecast/factories";
import { buildTideTable } from "@/test/tides/factories";
import { buildEntry, buildTimelineAt, getHourTime } from "@/test/widgets/factories";
import { setUnits } from "@/units/unitChoices";
import { getTimelineFormatters } from "@/widgets/homeTimeline";
import { buildTimeline } from "@/widgets/timeline";

const findEntry = (timeline, hour) => timeline.findLast(({ time }) => time <= getHourTime(hour));
const buildEntryWithToday = (today) => buildEntry({ verdictList: buildVerdictList({}, today) });

test("the first entry has today's verdict, window, wind, age and link", () => {
  expect(buildEntry()).toMatchObject({
    time: getHourTime(6),
    heading: "Mon 17 · Southsea",
    tone: "success",
    title: "Go",
    detail: "06:30–09:00",
    wind: { value: "9\u00A0kn SW" },
    age: "Forecast · 3 hours ago",
    url: "leemark://day/2027-05-17",
  });
});

test("the screen reader's label ends with the forecast's age", () => {
  expect(buildEntry().accessibilityLabel).toMatch(/Forecast · 3 hours ago$/);
});

test("the window lies on the curve at its own times", () => {
  const { points, windowPoints, currentPoint } = buildEntry().curve;
  expect([points[0][0], points.at(-1)[0]]).toEqual([0, 100]);
  expect([windowPoints[0][0], windowPoints.at(-1)[0]]).toEqual([27.1, 37.5]);
  expect(currentPoint[0]).toBe(25);
});

test("the next tides advance at the time of each high and low water", () => {
  const extremes = [
    { time: formatInstant(6.25), type: "low", heightM: 0.8 },
    { time: formatInstant(12.5), type: "high", heightM: 4.4 },
    { time: formatInstant(18.75), type: "low", heightM: 1 },
  ];
  const timeline = buildTimelineAt(6, { table: { ...buildTideTable(), extremes } });
  const listTides = (hour) => findEntry(timeline, hour).tides.map((tide) => tide.label + tide.time);
  expect(listTides(6.2)).toEqual(["Low06:15", "High12:30"]);
  expect(listTides(6.25)).toEqual(["High12:30", "Low18:45"]);
});

test("the dip of a double high water is not the next low water", () => {
  const extremes = buildExtremes([0, 5, 7.5, 9, 12, 17.5], [0.7, 1.8, 1.4, 1.5, 0.6, 1.9]);
  const { tides } = buildEntry({ table: { ...buildTideTable(), extremes } });
  expect(tides.map((tide) => tide.label + tide.time)).toEqual(["Low12:00", "High17:30"]);
});

test("tomorrow's verdict replaces today's when the window ends", () => {
  const today = buildVerdict(0, { bestEnd: formatInstant(9.5) });
  const timeline = buildTimelineAt(6, { verdictList: buildVerdictList({}, today) });
  expect(findEntry(timeline, 9.4).heading).toBe("Mon 17 · Southsea");
  expect(findEntry(timeline, 9.5)).toMatchObject({
    heading: "Tomorrow · Southsea",
    url: "leemark://day/2027-05-18",
    curve: { currentPoint: undefined },
  });
});

test("the timeline is still right 24 hours later", () => {
  expect(findEntry(buildTimelineAt(6), 30)).toEqual(buildTimelineAt(30)[0]);
});

test("a day that was locked when cached has no window", () => {
  const entry = buildEntryWithToday(buildVerdict(0, { isLocked: true }));
  expect(entry).toMatchObject({ detail: "Open for the window", curve: { windowPoints: [] } });
});

test("a list cached with Pro never shows a day after tomorrow", () => {
  const verdicts = [0, 1, 2, 3].map((dayIndex) => buildVerdict(dayIndex));
  const timeline = buildTimelineAt(6, { verdictList: buildVerdictList({ verdicts }) });
  expect(findEntry(timeline, 23).url).toBe("leemark://day/2027-05-18");
});

test("the verdict and the wind are withdrawn 48 hours after the model run", () => {
  const context = { weatherRunTime: formatInstant(-40.5) };
  const timeline = buildTimelineAt(6, {
    verdictList: buildVerdictList(context),
    forecast: { ...buildForecast(), ...context },
  });
  expect(findEntry(timeline, 7.5).title).toBe("Go");
  const entry = findEntry(timeline, 7.51);
  expect(entry).toMatchObject({ hasVerdict: false, tone: "neutral", title: "Out of date" });
  expect([entry.wind, entry.curve.windowPoints, entry.tides.length]).toEqual([undefined, [], 2]);
});

test("sample weather gives no verdict and no wind", () => {
  const timeline = buildTimelineAt(6, { verdictList: buildVerdictList({ isSample: true }) });
  expect(timeline[0].title).toBe("Sample weather");
  expect(timeline.filter(({ hasVerdict, wind }) => hasVerdict || wind)).toEqual([]);
});

test("an out-of-date hourly forecast gives no wind beside a current verdict", () => {
  const forecast = { ...buildForecast(), weatherRunTime: formatInstant(-60) };
  expect(buildEntry({ forecast })).toMatchObject({ title: "Go", wind: undefined });
});

test("the last entry has nothing that can expire", () => {
  const entry = buildTimelineAt(6).at(-1);
  expect(entry).toMatchObject({ time: getHourTime(42), title: "Out of date", tides: [] });
  expect(entry.curve).toBeUndefined();
});

test("a No names the better day", () => {
  const today = buildNoVerdict({ code: "gale", params: { betterDate: "2027-05-21" } });
  expect(buildEntryWithToday(today)).toMatchObject({ tone: "danger", detail: "Friday is the day" });
});

test.each([
  [{ hasDangerousHours: true }, "Dangerous at times"],
  [{ weatherCoverage: "tides_only" }, "Tides only"],
])("a verdict with %j has the caveat %s", (overrides, caveat) => {
  expect(buildEntryWithToday(buildVerdict(0, overrides)).caveat).toBe(caveat);
});

test("without a cached forecast the tides are still shown", () => {
  const entry = buildEntry({ verdictList: undefined, forecast: undefined });
  expect([entry.title, entry.tides.length]).toEqual(["No forecast", 2]);
});

test("an area without a station has a verdict and no tides", () => {
  const table = { ...buildTideTable(), station: null, extremes: [], heights: [] };
  expect(buildEntry({ table })).toMatchObject({ title: "Go", tides: [], curve: undefined });
});

test("without an area there is one entry, which opens the app", () => {
  expect(buildTimeline(null, 0, getTimelineFormatters())).toMatchObject([
    { title: "No area yet", url: "leemark://" },
  ]);
});

test("entries are in the user's language and units", () => {
  setLanguage("fr");
  setUnits({ height: "ft", speed: "kmh" });
  const { heading, wind, tides } = buildTimelineAt(10)[0];
  expect([heading, wind.value]).toEqual(["Demain · Southsea", "17\u00A0km/h SO"]);
  expect(tides[0].height).toMatch(/^\d+,\d\u00A0ft$/);
});
