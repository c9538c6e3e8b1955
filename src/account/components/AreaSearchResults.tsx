import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { AreaList } from "@/account/components/AreaList";
import { useDebouncedValue } from "@/account/hooks/useDebouncedValue";
import { type Area, searchAreas } from "@/api/generated";
import { Notice } from "@/ui/Notice";
import { QueryFallback } from "@/ui/QueryFallback";

const DEBOUNCE_DELAY_MS = 200;

interface Props {
  searchText: string;
  onSelect: (area: Area) => void;
}

export function AreaSearchResults({ searchText, onSelect }: Props) {
  const { t } = useTranslation("account");
  const query = useDebouncedValue(searchText, DEBOUNCE_DELAY_MS);
  const search = useQuery({
    queryKey: ["areaSearch", query],
    queryFn: async ({ signal }) => (await searchAreas({ query: { query }, signal })).data.areas,
    placeholderData: keepPreviousData,
  });

  if (search.isPaused && (!search.data || search.isPlaceholderData)) {
    return <Notice tone="info" icon="cloud-off-outline" message={t("area.searchOffline")} />;
  }
  if (!search.data) return <QueryFallback query={search} skeletonHeights={[180]} />;
  if (search.data.length === 0) {
    return <Notice tone="info" title={t("area.noMatchTitle")} message={t("area.noMatch")} />;
  }
  return <AreaList areas={search.data} onSelect={onSelect} />;
}
