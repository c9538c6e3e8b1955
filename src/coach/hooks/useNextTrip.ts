import { useQuery } from "@tanstack/react-query";

import { useHomeArea, useUser } from "@/account/accountState";
import { getCoachSuggestions } from "@/api/generated";
import { PERSISTED_QUERY } from "@/api/queryPersistence";
import { usePreferredSpecies } from "@/coach/preferredSpecies";
import { useCurrentTime } from "@/state/useCurrentTime";

/** `card` is the first suggestion that has not passed, which matters for a cached response. */
export function useNextTrip() {
  const { level, style, fishesAtNight } = useUser();
  const params = { areaId: useHomeArea().id, species: [...usePreferredSpecies()].sort() };
  const currentTime = useCurrentTime();
  const query = useQuery({
    ...PERSISTED_QUERY,
    // The server reads the three settings from the account.
    queryKey: ["coach", params, level, style, fishesAtNight],
    queryFn: async ({ signal }) => (await getCoachSuggestions({ query: params, signal })).data,
  });
  const card = query.data?.cards.find(({ window }) => Date.parse(window.end) > currentTime);
  return { query, card };
}
