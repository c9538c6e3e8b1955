import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import type { GroupSummary } from "@/api/generated";
import { selectFeed } from "@/groups/feedSelection";
import { SPACING } from "@/theme/metrics";
import { Chip } from "@/ui/Chip";

interface Props {
  groups: GroupSummary[];
  /** Null for the public feed. */
  selectedId: string | null;
}

export function FeedChips({ groups, selectedId }: Props) {
  const { t } = useTranslation("groups");
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {groups.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === selectedId}
          style={styles.chip}
          onPress={() => selectFeed(id)}
        />
      ))}
      <Chip
        icon="earth"
        label={t("feed.public")}
        isSelected={selectedId === null}
        onPress={() => selectFeed(null)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  chip: { maxWidth: 220 },
});
