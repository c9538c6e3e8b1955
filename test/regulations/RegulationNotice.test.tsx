import "@/test/environment";

import { fireEvent, render, screen } from "@testing-library/react-native";

import type { Regulation } from "@/api/generated";
import { checkCatch } from "@/regulations/checkCatch";
import { RegulationNotice } from "@/regulations/components/RegulationNotice";
import { buildCandidate, buildRegulation } from "@/test/regulations/factories";
import { setUnits } from "@/units/unitChoices";

function renderNotice(rules: Partial<Regulation>[], lengthCm = 30) {
  setUnits({ length: "cm" });
  const check = checkCatch(rules.map(buildRegulation), buildCandidate({ lengthCm }), []);
  render(<RegulationNotice check={check} />);
}

test("an undersize fish shows the warning and the minimum", () => {
  renderNotice([{ minSizeCm: 38 }]);
  expect(screen.getByText("Undersize")).toBeOnTheScreen();
  expect(screen.getByText("The minimum here is 38 cm.")).toBeOnTheScreen();
});

test("the source and its date expand below the warning", () => {
  renderNotice([{ minSizeCm: 38 }]);
  fireEvent.press(screen.getByText("See sources"));
  expect(screen.getByText("Test fixture · 26 Jan 2026")).toBeOnTheScreen();
});

test.each<Partial<Regulation>>([
  { validUntil: "2026-06-14" },
  { sourceDate: null },
  { sourceType: "secondary" },
])("a rule with %j may be out of date", (values) => {
  renderNotice([{ minSizeCm: 38, ...values }]);
  expect(screen.getByText(/May be out of date/)).toBeOnTheScreen();
});

test("a fish without findings shows the limits", () => {
  renderNotice([{ minSizeCm: 38, bagLimit: 3 }], 45);
  expect(screen.getByText("Min. 38 cm · 3 a day")).toBeOnTheScreen();
});

test("a species without rules shows that none is on file", () => {
  renderNotice([]);
  expect(screen.getByText("No rule on file")).toBeOnTheScreen();
});

test("an uncached region shows that the fish was not checked", () => {
  render(<RegulationNotice check={null} />);
  expect(screen.getByText(/hasn’t been checked/)).toBeOnTheScreen();
});
