import Slider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DRIFT_RADIUS_M } from "@/guidance/drift";
import { lockState, playTestSound, setDriftRadius } from "@/guidance/positionLock";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { SIZE, SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { useLocalAction } from "@/ui/useLocalAction";
import { useUnitFormatter } from "@/units/unitFormatter";

const STEP_M = 5;

export function DriftRadiusCard() {
  const { t } = useTranslation("guidance");
  const colors = useColors();
  const { radiusM } = useStoreSnapshot(lockState);
  const radius = useUnitFormatter().formatDistance(radiusM / 1000).text;
  const soundTest = useLocalAction(playTestSound);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text>{t("lock.radius")}</Text>
        <Text variant="strong">{radius}</Text>
      </View>
      <Slider
        accessibilityLabel={t("lock.radius")}
        aria-valuetext={radius}
        style={styles.slider}
        minimumValue={DRIFT_RADIUS_M.min}
        maximumValue={DRIFT_RADIUS_M.max}
        step={STEP_M}
        value={radiusM}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primary}
        onValueChange={setDriftRadius}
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
