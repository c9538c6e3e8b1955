import "@/test/environment";

import { act, fireEvent, render, screen } from "@testing-library/react-native";

import type { Regulation } from "@/api/generated";
import { checkCatch } from "@/regulations/checkCatch";
import { RegulationNotice } from "@/regulations/components/RegulationNotice";
import { buildCandidate, buildRegulation } from "@/test/regulations/factories";
import { setUnits } from "@/units/unitChoices";

beforeEach(() => setUnits({ length: "cm" }));

async function renderNotice(rules: Partial<Regulation>[], lengthCm = 30) {
  const check = checkCatch(rules.map(buildRegulation), buildCandidate({ lengthCm }), []);
  render(<RegulationNotice check={check} />);
  // The icon font loads asynchronously.
  await act(async () => {});
}

test("an undersize fish shows the warning and the minimum", async () => {
  await renderNotice([{ minSizeCm: 38 }]);
  expect(screen.getByText("Undersize")).toBeOnTheScreen();
  expect(screen.getByText("The minimum here is 38 cm.")).toBeOnTheScreen();
});

test.each([
  [42, "16.6"],
  [71.12, "28"],
])("a minimum of %d cm is shown as %s in, which passes", async (minSizeCm, expectedInches) => {
  setUnits({ length: "in" });
  await renderNotice([{ minSizeCm }]);
  expect(screen.getByText(`The minimum here is ${expectedInches} in.`)).toBeOnTheScreen();
});

test("the source and its date expand below the warning", async () => {
  await renderNotice([{ minSizeCm: 38 }]);
  fireEvent.press(screen.getByText("See sources"));
  expect(screen.getByText("Test fixture · 26 Jan 2026")).toBeOnTheScreen();
});

test.each<Partial<Regulation>>([
  { validUntil: "2026-06-14" },
  { sourceDate: null },
  { sourceType: "secondary" },
])("a rule with %j may be out of date", async (values) => {
  await renderNotice([{ minSizeCm: 38, ...values }]);
  expect(screen.getByText(/May be out of date/)).toBeOnTheScreen();
});

test("a fish without findings shows the limits", async () => {
  await renderNotice([{ minSizeCm: 38, bagLimit: 3 }], 45);
  expect(screen.getByText("Min. 38 cm · 3 a day")).toBeOnTheScreen();
});

test("a species without rules shows that none is on file", async () => {
  await renderNotice([]);
  expect(screen.getByText("No rule on file")).toBeOnTheScreen();
});

test("an uncached region shows that the fish was not checked", () => {
  render(<RegulationNotice check={null} />);
  expect(screen.getByText(/hasn’t been checked/)).toBeOnTheScreen();
});
