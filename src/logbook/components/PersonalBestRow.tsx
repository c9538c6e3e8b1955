import { StyleSheet, View } from "react-native";

import { openCatch } from "@/catches/catchRoutes";
import { CatchPhoto } from "@/catches/components/CatchPhoto";
import { useCatchText } from "@/catches/hooks/useCatchText";
import type { CatchEntry } from "@/catches/queries";
import { getLocalDate } from "@/i18n/localTime";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { SPACING } from "@/theme/metrics";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

export function PersonalBestRow({ entry }: { entry: CatchEntry }) {
  const { formatDate } = useTimeFormatter();
  const { getSpeciesName } = useCatalogueNames();
  const [firstSize, secondSize] = useCatchText().listSizes(entry);
  return (
    <Touchable style={styles.row} onPress={() => openCatch(entry)}>
      <CatchPhoto record={entry} size={64} />
      <View style={styles.texts}>
        <Text variant="strong">{getSpeciesName(entry.species ?? "")}</Text>
        <View style={styles.sizes}>
          <Text variant="value">{firstSize}</Text>
          {!!secondSize && (
            <Text variant="secondary" color="textMuted">
              {secondSize}
            </Text>
          )}
        </View>
        <Text variant="caption" color="textMuted">
          {formatDate(getLocalDate(entry.time, entry.utcOffsetMinutes), "withYear")}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
  sizes: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
});
