import Slider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { lockState, playTestSound, setDriftRadius } from "@/guidance/positionLock";
import { getRadiusScale } from "@/guidance/radiusScale";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { SIZE, SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { useLocalAction } from "@/ui/useLocalAction";
import { useUnitFormatter } from "@/units/unitFormatter";

export function DriftRadiusCard() {
  const { t } = useTranslation("guidance");
  const colors = useColors();
  const { radiusM } = useStoreSnapshot(lockState);
  const units = useUnitFormatter();
  const scale = getRadiusScale(radiusM, units);
  const soundTest = useLocalAction(playTestSound);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text>{t("lock.radius")}</Text>
        <Text variant="strong">{scale.text}</Text>
      </View>
      <Slider
        accessibilityLabel={t("lock.radius")}
        aria-valuetext={scale.text}
        style={styles.slider}
        minimumValue={scale.min}
        maximumValue={scale.max}
        step={scale.step}
        value={scale.value}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        onValueChange={(value) => setDriftRadius(units.convertForStorage("height", value))}
      />
      <Divider />
      <ListRow
        icon="volume-high"
        title={t("lock.testSound")}
        subtitle={soundTest.isIdle ? undefined : t("lock.volume")}
        trailing={null}
        onPress={() => soundTest.mutate()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.md, paddingBottom: 0 },
  row: { flexDirection: "row", justifyContent: "space-between", gap: SPACING.md },
  slider: { height: SIZE.touchTarget },
});
