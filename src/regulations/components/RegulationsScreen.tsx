import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { useHomeArea } from "@/account/accountState";
import { joinTexts } from "@/i18n/joinTexts";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { RegulatedSpeciesList } from "@/regulations/components/RegulatedSpeciesList";
import { SpeciesRules } from "@/regulations/components/SpeciesRules";
import { useRegulations } from "@/regulations/hooks/useRegulations";
import { findSpecies } from "@/species/catalogue";
import { useCurrentTime } from "@/state/useCurrentTime";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { QueryFallback } from "@/ui/QueryFallback";
import { Screen } from "@/ui/Screen";

/** "Sizes and limits" for `regionCode` (by default the home area's), or for one `speciesId`. */
export function RegulationsScreen() {
  const { t } = useTranslation("regulations");
  const homeArea = useHomeArea();
  const params = useLocalSearchParams<{ regionCode?: string; speciesId?: string }>();
  const regionCode = params.regionCode || homeArea.regionCode;
  const query = useRegulations(regionCode);
  const currentTime = useCurrentTime();
  const { formatAge } = useTimeFormatter();

  const species = params.speciesId ? findSpecies(params.speciesId) : null;
  if (species === undefined) return <NotFoundScreen />;

  const regulations = query.data?.regulations;
  const isCachedCopy = regulations && (query.isPaused || query.isError);
  const subtitle = joinTexts([
    regionCode === homeArea.regionCode && homeArea.name,
    isCachedCopy && t("cacheAge", { age: formatAge(query.dataUpdatedAt, currentTime) }),
  ]);

  return (
    <Screen title={t("title")} subtitle={subtitle} isScrollable={!regulations || !!species}>
      {!regulations && <QueryFallback query={query} skeletonHeights={[52, 64, 64, 64, 64]} />}
      {regulations && species && <SpeciesRules species={species} regulations={regulations} />}
      {regulations && !species && (
        <RegulatedSpeciesList regionCode={regionCode} regulations={regulations} />
      )}
    </Screen>
  );
}
