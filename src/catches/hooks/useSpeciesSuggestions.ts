import type { CatchValues } from "@/catches/catchActions";
import { selectCatchCounts } from "@/catches/queries";
import { useLiveQuery } from "@/database/useLiveQuery";
import { shiftToLocalTime } from "@/i18n/localTime";
import { type RankingContext, rankSpecies } from "@/species/ranking";

export interface SpeciesSuggestions {
  /** The most likely first. Empty while loading. */
  speciesIds: string[];
  /** The species that Save confirms unless the angler chooses another. */
  preselectedId: string | null;
  rankingContext: RankingContext;
}

const SUGGESTION_COUNT = 3;

/** Ranks by the region, the month and the angler's history. */
export function useSpeciesSuggestions(record: CatchValues, regionCode: string): SpeciesSuggestions {
  const { data: catchCounts } = useLiveQuery(selectCatchCounts);
  const month = shiftToLocalTime(record.time, record.utcOffsetMinutes).getMonth() + 1;
  const rankingContext = { regionCode, month, catchCounts };
  const ranking = catchCounts ? rankSpecies(rankingContext) : [];
  const speciesIds = ranking.slice(0, SUGGESTION_COUNT).map(({ id }) => id);
  return { speciesIds, preselectedId: speciesIds.at(0) ?? null, rankingContext };
}
