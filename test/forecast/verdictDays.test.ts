import {
  getScoreTone,
  isOutOfDate,
  selectLeadVerdict,
  selectRemainingVerdicts,
} from "@/forecast/verdictDays";
import {
  buildNoVerdict,
  buildVerdict,
  DAY_MS,
  DAY_START,
  HOUR_MS,
} from "@/test/forecast/factories";

const TEN_DAYS = Array.from({ length: 10 }, (_, dayIndex) => buildVerdict(dayIndex));

test("a cached list drops the days that have passed", () => {
  expect(selectRemainingVerdicts(TEN_DAYS, DAY_START + 2 * DAY_MS, true)).toEqual(
    TEN_DAYS.slice(2),
  );
});

test("a list cached on Pro shows seven days after Pro expires", () => {
  expect(selectRemainingVerdicts(TEN_DAYS, DAY_START, false)).toHaveLength(7);
});

test("today leads until its window ends", () => {
  expect(selectLeadVerdict(TEN_DAYS, DAY_START + 9 * HOUR_MS - 1)).toBe(TEN_DAYS[0]);
  expect(selectLeadVerdict(TEN_DAYS, DAY_START + 9 * HOUR_MS)).toBe(TEN_DAYS[1]);
});

test("tomorrow leads when the server says that today is over", () => {
  const days = [buildNoVerdict({ code: "day_over", params: {} }), TEN_DAYS[1]];

  expect(selectLeadVerdict(days, DAY_START)).toBe(TEN_DAYS[1]);
});

test("weather is out of date more than 48 hours after its model run", () => {
  const context = { weatherRunTime: new Date(DAY_START).toISOString() };

  expect(isOutOfDate(context, DAY_START + 2 * DAY_MS)).toBe(false);
  expect(isOutOfDate(context, DAY_START + 2 * DAY_MS + 1)).toBe(true);
});

test.each([
  [65, false, "success"],
  [65, true, "neutral"],
  [64, false, "warning"],
  [44, true, "danger"],
])("score %i with isStale=%s has the tone %s", (score, isStale, expected) => {
  expect(getScoreTone(score, isStale)).toBe(expected);
});
