import "@/test/environment";

import i18next from "i18next";

import { describeHeadline, describeReason, type Formatters } from "@/forecast/verdictText";
import { getTimeFormatter } from "@/i18n/timeFormatter";
import { buildNoVerdict, buildVerdict } from "@/test/forecast/factories";
import { setUnits } from "@/units/unitChoices";
import { getUnitFormatter } from "@/units/unitFormatter";

function getFormatters(): Formatters {
  const t = i18next.getFixedT("en", ["forecast", "common"]);
  return { t, time: getTimeFormatter(), units: getUnitFormatter() };
}

test("a window is written in the area's time with its stage", () => {
  expect(describeHeadline(buildVerdict(), getFormatters())).toBe("06:30–09:00, flood");
});

test("a negligible tide has no stage in the headline", () => {
  const reason = { code: "good_conditions", params: { tideTrend: "negligible" } } as const;

  expect(describeHeadline(buildVerdict(0, { reason }), getFormatters())).toBe("06:30–09:00");
});

test.each([
  ["2027-05-21", "Friday is the day"],
  ["2027-05-24", "Monday 24 May is the day"],
  [undefined, "No better day in sight"],
])("a No with betterDate=%s reads %s", (betterDate, expected) => {
  const verdict = buildNoVerdict({ code: "gale", params: { betterDate } });

  expect(describeHeadline(verdict, getFormatters())).toBe(expected);
});

test("a Go lists what is good about it", () => {
  expect(describeReason(buildVerdict(), getFormatters())).toBe(
    "Building tides, light wind, pressure easing.",
  );
});

test("strong wind behind the shore is not called light", () => {
  const params = { tideTrend: "springs", windKn: 22, effectiveWindKn: 3 } as const;
  const verdict = buildVerdict(0, { reason: { code: "good_conditions", params } });

  expect(describeReason(verdict, getFormatters())).toBe("Spring tides, sheltered from the wind.");
});

test("a reason uses the angler's units", () => {
  setUnits({ speed: "mph" });
  const verdict = buildNoVerdict({ code: "gale", params: { windKn: 40 } });

  expect(describeReason(verdict, getFormatters())).toBe("Gale: wind up to 46\u00A0mph.");
});
