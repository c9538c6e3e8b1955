import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useHomeArea } from "@/account/accountState";
import type { FishingWindow } from "@/api/generated";
import { getVerdictTone, isOutOfDate } from "@/forecast/verdictDays";
import { joinTexts } from "@/i18n/joinTexts";
import { getLocalDate } from "@/i18n/localTime";
import { capitalizeText, useTimeFormatter } from "@/i18n/timeFormatter";
import { useSpotText } from "@/spots/hooks/useSpotText";
import type { RankedSpot } from "@/spots/spotRanking";
import { SPACING } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { StatusBadge } from "@/ui/StatusBadge";
import { Text } from "@/ui/Text";

function NextWindow({ window, currentTime }: { window: FishingWindow; currentTime: number }) {
  const { t } = useTranslation("forecast");
  const { formatDate, formatTimeRange } = useTimeFormatter();
  const { start, end, utcOffsetMinutes, result, weatherCoverage } = window;
  const date = getLocalDate(start, utcOffsetMinutes);
  const isToday = date === getLocalDate(currentTime, utcOffsetMinutes);
  const day = isToday ? t("home.today") : capitalizeText(formatDate(date, "shortWeekdayDay"));
  const isStale = isOutOfDate(window, currentTime);
  const caveats = [
    window.isSample && t("status.sample"),
    isStale && t("status.outOfDate"),
    weatherCoverage !== "complete" && t(`status.${weatherCoverage}`),
  ].filter(Boolean);
  return (
    <View style={styles.window}>
      <StatusBadge
        tone={getVerdictTone(result, isStale)}
        label={`${t(`results.${result}`)} · ${window.score}`}
      />
      <Text variant="secondaryStrong">{`${day} ${formatTimeRange(start, end, utcOffsetMinutes)}`}</Text>
      {caveats.length > 0 && (
        <Text variant="label" color="warning">
          {caveats.join(" · ")}
        </Text>
      )}
    </View>
  );
}

export function MySpotRow({ spot, window, currentTime }: RankedSpot & { currentTime: number }) {
  const { t } = useTranslation("spots");
  const text = useSpotText(spot);
  const subtitle = [
    text.type,
    text.formatDistance(useHomeArea()),
    spot.isPrivate && t("fields.private"),
  ];
  return (
    <Card
      testID="my-spot"
      style={styles.card}
      onPress={() => router.push({ pathname: "/spots/[id]", params: { id: spot.id } })}
    >
      <View style={styles.header}>
        <Icon name={spot.type === "mark" ? "star" : "bookmark"} size={26} color="primary" />
        <View style={styles.titles}>
          <Text variant="strong">{text.name}</Text>
          <Text variant="secondary" color="textMuted">
            {joinTexts(subtitle)}
          </Text>
        </View>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </View>
      {window ? (
        <NextWindow window={window} currentTime={currentTime} />
      ) : (
        <Text variant="secondary" color="textMuted">
          {t(window === null ? "list.noWindow" : "list.noForecast")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.md },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1 },
  window: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
