import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ShelterRose } from "@/forecast/components/ShelterRose";
import { joinTexts } from "@/i18n/joinTexts";
import type { Position } from "@/map/camera";
import { SHELTER_STYLES } from "@/map/shelterStyles";
import type { SpotReading } from "@/map/spotReadings";
import { SpotLinks } from "@/spots/components/SpotLinks";
import { SpotReadings } from "@/spots/components/SpotReadings";
import { useSpotText } from "@/spots/hooks/useSpotText";
import { SPACING } from "@/theme/metrics";
import { Divider } from "@/ui/Divider";
import { Icon } from "@/ui/Icon";
import { StatusBadge } from "@/ui/StatusBadge";
import { Text } from "@/ui/Text";

interface Props {
  reading: SpotReading;
  /** Adds the distance from it. */
  ownPosition?: Position | null;
  /** Adds a link that reveals the forecast. */
  onShowForecast?: () => void;
}

export function SpotSummary({ reading, ownPosition, onShowForecast }: Props) {
  const { t } = useTranslation(["spots", "map"]);
  const { spot, shelter, shelterScore, windDirDeg } = reading;
  const text = useSpotText(spot);
  const scoreText = shelterScore === null ? "" : ` · ${shelterScore}`;
  const subtitle = [text.type, ownPosition && text.formatDistance(ownPosition), text.exposure];
  return (
    <View style={styles.summary}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="section">
            {text.name}
          </Text>
          <Text variant="secondary" color="textMuted">
            {joinTexts(subtitle)}
          </Text>
          <StatusBadge
            tone={SHELTER_STYLES[shelter].tone}
            label={t(`map:shelter.${shelter}`) + scoreText}
          />
        </View>
        <ShelterRose
          bearingDeg={spot.seawardBearingDeg}
          arcDeg={spot.exposureArcDeg}
          windDirDeg={windDirDeg}
          size={80}
        />
      </View>
      {!!text.caveat && (
        <View style={styles.caveat}>
          <Icon name="information-outline" size={16} color="textMuted" />
          <Text variant="caption" color="textMuted" style={styles.caveatText}>
            {text.caveat}
          </Text>
        </View>
      )}
      <Divider />
      <SpotReadings reading={reading} />
      <SpotLinks regionCode={spot.regionCode} onShowForecast={onShowForecast} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1, alignItems: "flex-start", gap: SPACING.xs },
  caveat: { flexDirection: "row", gap: 6 },
  caveatText: { flex: 1 },
});
