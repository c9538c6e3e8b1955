import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { openCatch } from "@/catches/catchRoutes";
import { CatchPhoto } from "@/catches/components/CatchPhoto";
import { RecordFallback } from "@/catches/components/RecordFallback";
import { useCatchText } from "@/catches/hooks/useCatchText";
import type { CatchEntry } from "@/catches/queries";
import { useLiveQuery } from "@/database/useLiveQuery";
import { getLocalDate } from "@/i18n/localTime";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { selectPersonalBests } from "@/logbook/queries";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { EmptyState } from "@/ui/EmptyState";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

function Sizes({ entry }: { entry: CatchEntry }) {
  const [firstSize, secondSize] = useCatchText().listSizes(entry);
  return (
    <View>
      <Text variant="section" align="right">
        {firstSize}
      </Text>
      {!!secondSize && (
        <Text variant="secondary" color="textMuted" align="right">
          {secondSize}
        </Text>
      )}
    </View>
  );
}

export function PersonalBestsScreen() {
  const { t } = useTranslation("logbook");
  const { formatDate } = useTimeFormatter();
  const { getSpeciesName } = useCatalogueNames();
  const query = useLiveQuery(selectPersonalBests);
  if (!query.data) return <RecordFallback query={query} />;
  return (
    <Screen title={t("bests.title")}>
      {query.data.length === 0 ? (
        <EmptyState
          picture="trophy-outline"
          title={t("bests.emptyTitle")}
          message={t("bests.emptyMessage")}
        />
      ) : (
        <ListSection footer={t("bests.footer")}>
          {query.data.map((entry) => (
            <ListRow
              key={entry.id}
              leading={<CatchPhoto record={entry} size={52} />}
              title={getSpeciesName(entry.species ?? "")}
              subtitle={formatDate(getLocalDate(entry.time, entry.utcOffsetMinutes), "withYear")}
              trailing={<Sizes entry={entry} />}
              onPress={() => openCatch(entry)}
            />
          ))}
        </ListSection>
      )}
    </Screen>
  );
}
