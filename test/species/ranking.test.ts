import { findOccurrence, SPECIES } from "@/species/catalogue";
import { type RankingContext, rankSpecies } from "@/species/ranking";

function getIndex(speciesId: string, context: Partial<RankingContext>) {
  const ranked = rankSpecies({ regionCode: "UK-ENG", month: 7, ...context });
  return ranked.findIndex(({ id }) => id === speciesId);
}

test("species in range come before all others", () => {
  const localSpecies = SPECIES.filter((species) => findOccurrence(species, "US-TX"));
  const ranked = rankSpecies({ regionCode: "US-TX", month: 1 });
  expect(new Set(ranked.slice(0, localSpecies.length))).toEqual(new Set(localSpecies));
});

test.each([
  [1, "merlangius-merlangus", "scomber-scombrus"],
  [7, "scomber-scombrus", "merlangius-merlangus"],
])("in month %i, %s comes before %s", (month, firstId, secondId) => {
  expect(getIndex(firstId, { month })).toBeLessThan(getIndex(secondId, { month }));
});

test("the angler's frequent catch comes first", () => {
  expect(getIndex("galeorhinus-galeus", { catchCounts: { "galeorhinus-galeus": 5 } })).toBe(0);
});

test("history from another coast does not displace common local species", () => {
  const catchCounts = { "sciaenops-ocellatus": 200 };
  expect(getIndex("sciaenops-ocellatus", { catchCounts })).toBeGreaterThan(20);
});

test("an unknown region still lists every species", () => {
  expect(rankSpecies({ regionCode: "UNKNOWN", month: 1 })).toHaveLength(SPECIES.length);
});
