import type { Identification } from "@/api/generated";
import { findSpecies } from "@/species/catalogue";
import { type RankingContext, rankSpecies } from "@/species/ranking";

export interface Shortlist {
  source: "confidentPhoto" | "uncertainPhoto" | "placeAndSeason";
  /** The most likely first. */
  speciesIds: string[];
  /** Of the first species. Null when the photo was not classified. */
  confidence: number | null;
}

const MIN_CONFIDENCE = 0.6;
const SUGGESTION_COUNT = 3;

export function buildShortlist(
  identification: Identification | null,
  context: RankingContext,
): Shortlist {
  // The server's catalogue can be newer than the app's.
  const suggestions = identification?.suggestions.filter(({ species }) => findSpecies(species));
  if (identification?.basis !== "photo" || !suggestions?.length) {
    const speciesIds = rankSpecies(context).map(({ id }) => id);
    return {
      source: "placeAndSeason",
      speciesIds: speciesIds.slice(0, SUGGESTION_COUNT),
      confidence: null,
    };
  }
  const [{ confidence }] = suggestions;
  return {
    source: confidence >= MIN_CONFIDENCE ? "confidentPhoto" : "uncertainPhoto",
    speciesIds: suggestions.map(({ species }) => species),
    confidence,
  };
}
