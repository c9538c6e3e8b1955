import coachTexts from "@/coach/locales/en.json";
import { findProfile, rankTargetSpecies, sortMethods } from "@/coach/profiles";
import { RIG_LAYOUTS } from "@/coach/rigs/layouts";
import { getBaitShapes } from "@/coach/rigs/symbols";
import { listSeasonMonths } from "@/coach/season";
import { findSpecies, TACKLE } from "@/species/catalogue";

import { BASS, buildRegulation } from "../regulations/factories";

const listIds = (items: { id: string }[]) => items.map(({ id }) => id).sort();

test("every rig has a diagram", () => {
  expect(Object.keys(RIG_LAYOUTS).sort()).toEqual(listIds(TACKLE.rigs));
});

test("every technique has a text", () => {
  expect(Object.keys(coachTexts.techniques).sort()).toEqual(listIds(TACKLE.techniques));
});

test("every bait has a symbol", () => {
  const bareHook = getBaitShapes("unknown");
  expect(TACKLE.baits.filter(({ id }) => getBaitShapes(id).length === bareHook.length)).toEqual([]);
});

test("the guide lists only the region's species that have a profile", () => {
  const ids = listIds(rankTargetSpecies({ regionCode: "UK-ENG", month: 6 }));

  expect(ids).toContain(BASS);
  expect(ids).not.toContain("megalops-atlanticus");
  expect(ids).not.toContain("scyliorhinus-canicula");
});

test.each([
  ["beginner", "shore", "float-fishing"],
  ["beginner", "boat", "drifting"],
] as const)("the first pollack method of a %s on a %s is %s", (level, style, expected) => {
  const { methods } = findProfile("pollachius-pollachius")!;
  expect(sortMethods(methods, level, style)[0].technique).toBe(expected);
});

test("a method above the angler's level comes later", () => {
  const { methods } = findProfile("raja-clavata")!;

  expect(sortMethods(methods, "beginner", "shore")[0].technique).toBe("bottom-fishing");
  expect(sortMethods(methods, "expert", "shore")[0].technique).toBe("surfcasting");
});

test("a closure across New Year marks each month that it touches", () => {
  const rules = [buildRegulation({ closedPeriods: [{ start: "12-15", end: "02-01" }] })];

  const months = listSeasonMonths(findSpecies(BASS)!, "UK-ENG", rules, "2027-05-17");

  expect(months.filter((month) => month.hasClosure).map((month) => month.firstDate)).toEqual([
    "2027-01-01",
    "2027-02-01",
    "2027-12-01",
  ]);
});
