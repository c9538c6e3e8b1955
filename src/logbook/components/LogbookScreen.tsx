import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { LiveQueryFallback } from "@/database/components/LiveQueryFallback";
import { useLiveQuery } from "@/database/useLiveQuery";
import { EmptyLogbook } from "@/logbook/components/EmptyLogbook";
import { FilterBar } from "@/logbook/components/FilterBar";
import { LogbookActions } from "@/logbook/components/LogbookActions";
import { LogbookItem } from "@/logbook/components/LogbookItem";
import { ReviewNotice } from "@/logbook/components/ReviewNotice";
import { TotalsCard } from "@/logbook/components/TotalsCard";
import type { LogbookFilter } from "@/logbook/filters";
import { type LogbookView, selectListItems } from "@/logbook/listItems";
import { StartSessionButton } from "@/sessions/components/StartSessionButton";
import { useRecording } from "@/sessions/hooks/useRecording";
import { syncNow } from "@/sync/accountSync";
import { SPACING } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { useLocalAction } from "@/ui/useLocalAction";

const PAGE_SIZE = 20;

export function LogbookScreen() {
  const { t } = useTranslation(["logbook", "common"]);
  const [view, setView] = useState<LogbookView>("trips");
  const [filter, setFilter] = useState<LogbookFilter>({});
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLiveQuery(selectListItems, view, filter, limit);
  const { data, isLoading } = query;
  const isRecording = !!useRecording().data;
  const refresh = useLocalAction(syncNow);
  const header = {
    kind: "tab",
    title: t("common:tabs.logbook"),
    actions: <LogbookActions />,
  } as const;

  if (!data || data.isLogbookEmpty) {
    return (
      <Screen {...header}>
        <ReviewNotice />
        {data ? <EmptyLogbook /> : <LiveQueryFallback query={query} />}
      </Screen>
    );
  }
  // The first trip mounts the list under another screen, where FlashList stops after two rows.
  return (
    <Screen {...header} isScrollable={false}>
      <FlatList
        data={data.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <LogbookItem item={item} />}
        contentContainerStyle={styles.list}
        onEndReached={() => data.hasMore && !isLoading && setLimit(limit + PAGE_SIZE)}
        onEndReachedThreshold={2}
        refreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
        ListHeaderComponent={
          <View style={styles.header}>
            <ReviewNotice />
            <TotalsCard filter={filter} />
            {!isRecording && <StartSessionButton />}
            <FilterBar
              view={view}
              filter={filter}
              onViewChange={setView}
              onFilterChange={setFilter}
            />
          </View>
        }
        ListEmptyComponent={
          Object.values(filter).some(Boolean) ? (
            <EmptyState picture="filter-off-outline" title={t("filters.noMatch")}>
              <Button
                variant="secondary"
                label={t("filters.clear")}
                onPress={() => setFilter({})}
              />
            </EmptyState>
          ) : (
            <EmptyState
              picture="fish"
              title={t("empty.noCatches")}
              message={t("empty.noCatchesMessage")}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
