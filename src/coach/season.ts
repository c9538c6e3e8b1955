import type { Regulation } from "@/api/generated";
import { findClosure } from "@/regulations/limits";
import { findOccurrence, isInSeason, type Species } from "@/species/catalogue";

/** Returns the months of the year of `localDate`. `hasClosure` covers any part of a month. */
export function listSeasonMonths(
  species: Species,
  regionCode: string,
  rules: Regulation[],
  localDate: string,
) {
  const occurrence = findOccurrence(species, regionCode);
  const closureStarts = rules.flatMap((rule) => rule.closedPeriods.map(({ start }) => start));
  return Array.from({ length: 12 }, (_, index) => {
    const month = String(index + 1).padStart(2, "0");
    const firstDate = `${localDate.slice(0, 4)}-${month}-01`;
    return {
      firstDate,
      isCurrent: localDate.slice(5, 7) === month,
      isInSeason: !!occurrence && isInSeason(occurrence, index + 1),
      hasClosure:
        !!findClosure(rules, firstDate) || closureStarts.some((start) => start.startsWith(month)),
    };
  });
}
