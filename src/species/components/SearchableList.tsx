import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { languageState } from "@/i18n/language";
import type { NamedItem } from "@/species/catalogue";
import { searchByName } from "@/species/search";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { SPACING } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { Divider } from "@/ui/Divider";
import { EmptyState } from "@/ui/EmptyState";
import { TextField } from "@/ui/TextField";

interface Props<Item> {
  searchLabel: string;
  items: Item[];
  /** The items to list while the query is empty. */
  initialItems?: Item[];
  /** Shown above the items while the query is empty. */
  header?: ReactElement;
  renderRow: (item: Item) => ReactElement;
  /** Offers the query itself as a name when no item matches it. */
  onCustomName?: (name: string) => void;
}

const MAX_QUERY_LENGTH = 60;

/** A search field above a list that fills the rest of its parent. */
export function SearchableList<Item extends NamedItem>(props: Props<Item>) {
  const { searchLabel, items, initialItems = items, header, renderRow, onCustomName } = props;
  const { t } = useTranslation("species");
  const { language } = useStoreSnapshot(languageState);
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState("");
  const name = query.trim();
  const isSearching = name !== "";

  return (
    <View style={styles.container}>
      <TextField
        isLabelHidden
        label={searchLabel}
        icon="magnify"
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        style={styles.searchField}
      />
      <FlashList
        // A new query starts at the top of its results.
        key={query}
        data={isSearching ? searchByName(items, query, language) : initialItems}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={isSearching ? null : header}
        ListEmptyComponent={
          <EmptyState picture="magnify" title={t("noMatchTitle")} message={t("noMatchMessage")}>
            {onCustomName && (
              <Button
                variant="secondary"
                label={t("useName", { name })}
                onPress={() => onCustomName(name)}
              />
            )}
          </EmptyState>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: SPACING.lg + bottom,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.sm },
  searchField: { marginHorizontal: SPACING.lg },
});
