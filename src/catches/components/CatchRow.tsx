import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { openCatch } from "@/catches/catchRoutes";
import { CatchPhoto } from "@/catches/components/CatchPhoto";
import { SyncFlag } from "@/catches/components/SyncFlag";
import { useCatchText } from "@/catches/hooks/useCatchText";
import type { CatchEntry } from "@/catches/queries";
import { joinTexts } from "@/i18n/joinTexts";
import { getLocalDate } from "@/i18n/localTime";
import { capitalizeText, useTimeFormatter } from "@/i18n/timeFormatter";
import { SPACING } from "@/theme/metrics";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface Props {
  entry: CatchEntry;
  hasDate?: boolean;
}

export function CatchRow({ entry, hasDate = false }: Props) {
  const { t } = useTranslation(["catches", "common"]);
  const { formatDate, formatTime } = useTimeFormatter();
  const { describeSpecies, describeSize } = useCatchText();
  const { time, utcOffsetMinutes, conditions, isDraft } = entry;
  const size = describeSize(entry);
  const details = [
    hasDate && capitalizeText(formatDate(getLocalDate(time, utcOffsetMinutes), "dayMonth")),
    formatTime(time, utcOffsetMinutes),
    isDraft && t("draft.action"),
    !isDraft &&
      conditions?.tideStage &&
      t(`common:tideStages.${conditions.tideStage}`).toLowerCase(),
    entry.released && t("released").toLowerCase(),
  ];
  return (
    <Touchable style={styles.row} onPress={() => openCatch(entry)}>
      <CatchPhoto record={entry} size={52} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="strong">{describeSpecies(entry)}</Text>
          {size !== "" && <Text>{size}</Text>}
        </View>
        <Text variant="secondary" color="textMuted">
          {joinTexts(details)}
        </Text>
        {entry.syncState !== "synced" && !isDraft && <SyncFlag state={entry.syncState} />}
      </View>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
  heading: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
