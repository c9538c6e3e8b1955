import profileFile from "@/data/angling_profiles.json";
import { findOccurrence, isInSeason, SPECIES, type Species } from "@/species/catalogue";

export interface RankingContext {
  regionCode: string;
  /** From 1 to 12. */
  month: number;
  /** The angler's count of catches, by species id. */
  catchCounts?: Record<string, number>;
}

const OFF_SEASON_FACTOR = 0.4;
// A popular target has more methods in its profile. The weight is small, so it only breaks ties.
const METHOD_WEIGHT = 0.03;
const OUT_OF_RANGE_HISTORY_FACTOR = 0.05;
const METHOD_COUNTS = new Map(
  profileFile.profiles.map(({ species, methods }) => [species, methods.length]),
);

export function computeSpeciesScore(
  species: Species,
  { regionCode, month, catchCounts }: RankingContext,
): number {
  const historyScore = Math.log2(1 + (catchCounts?.[species.id] ?? 0));
  const occurrence = findOccurrence(species, regionCode);
  if (!occurrence) return historyScore * OUT_OF_RANGE_HISTORY_FACTOR;
  const seasonFactor = isInSeason(occurrence, month) ? 1 : OFF_SEASON_FACTOR;
  const targetBonus = (METHOD_COUNTS.get(species.id) ?? 0) * METHOD_WEIGHT;
  return (occurrence.abundance + historyScore) * seasonFactor + targetBonus;
}

/** Returns every species, the most likely catch first. */
export function rankSpecies(context: RankingContext): Species[] {
  return SPECIES.map((species) => ({ species, score: computeSpeciesScore(species, context) }))
    .sort((first, second) => second.score - first.score)
    .map(({ species }) => species);
}
