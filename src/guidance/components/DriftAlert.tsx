import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { dismissDriftAlert, lockState } from "@/guidance/positionLock";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { useUnitFormatter } from "@/units/unitFormatter";

/** Covers any screen while the alert sounds. It needs no provider, so a crash screen can show it. */
export function DriftAlert() {
  const { t } = useTranslation("guidance");
  const styles = useStyles();
  const { formatDistance } = useUnitFormatter();
  const { lock } = useStoreSnapshot(lockState);
  if (lock?.phase !== "alerting") return null;
  return (
    <View role="alertdialog" aria-modal aria-label={t("alert.title")} style={styles.overlay}>
      <View style={styles.content}>
        <View style={styles.symbol}>
          <Icon name="anchor" size={64} color="danger" />
        </View>
        <Text role="heading" aria-live="assertive" variant="title" color="danger" align="center">
          {t("alert.title")}
        </Text>
        <Text variant="verdict">{formatDistance(lock.distanceM / 1000).text}</Text>
        <Text align="center">{t("alert.origin")}</Text>
      </View>
      <Button
        size="large"
        icon="volume-off"
        label={t("alert.dismiss")}
        onPress={() => dismissDriftAlert().catch(console.warn)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: "absolute",
    inset: 0,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2 * SPACING.xxl,
    backgroundColor: colors.dangerContainer,
  },
  content: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.sm },
  symbol: {
    marginBottom: SPACING.lg,
    padding: SPACING.xl,
    borderWidth: 3,
    borderStyle: "dashed",
    borderColor: colors.danger,
    borderRadius: RADIUS.pill,
  },
}));
