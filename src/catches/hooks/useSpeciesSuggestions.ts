import type { CatchValues } from "@/catches/catchActions";
import { selectCatchCounts } from "@/catches/queries";
import { useLiveQuery } from "@/database/useLiveQuery";
import { shiftToLocalTime } from "@/i18n/localTime";
import { useShortlist } from "@/identification/hooks/useShortlist";
import type { Shortlist } from "@/identification/shortlist";
import type { RankingContext } from "@/species/ranking";

export interface SpeciesSuggestions {
  /** Null while loading. */
  shortlist: Shortlist | null;
  isIdentifying: boolean;
  /** `preselectedId` changed too recently for a tap on Save to have been meant for it. */
  isJustReplaced: boolean;
  /** Discards a pending identification. */
  freezeShortlist: () => void;
  /** The species that Save confirms unless the angler chooses another. Null without a photo. */
  preselectedId: string | null;
  /** Of `preselectedId`. Null when the photo was not classified. */
  confidence: number | null;
  rankingContext: RankingContext;
}

/** Ranks by the region, the month and the angler's history, and for a draft by its photo too. */
export function useSpeciesSuggestions(record: CatchValues, regionCode: string): SpeciesSuggestions {
  const { data: catchCounts } = useLiveQuery(selectCatchCounts);
  const month = shiftToLocalTime(record.time, record.utcOffsetMinutes).getMonth() + 1;
  const rankingContext = { regionCode, month, catchCounts };
  const photoId = record.isDraft ? record.photoId : null;
  const { shortlist, ...identification } = useShortlist(
    photoId,
    catchCounts ? rankingContext : null,
  );
  return {
    ...identification,
    shortlist,
    preselectedId: (photoId && shortlist?.speciesIds.at(0)) ?? null,
    confidence: shortlist?.confidence ?? null,
    rankingContext,
  };
}
