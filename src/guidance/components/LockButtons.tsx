import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsPro } from "@/account/accountState";
import { lockPosition, lockState, unlockPosition } from "@/guidance/positionLock";
import { getServices } from "@/services/services";
import { useNotificationPermission } from "@/state/useNotificationPermission";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { SPACING } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { showToast } from "@/ui/Toast";
import { useLocalAction } from "@/ui/useLocalAction";

export function LockButtons() {
  const { t } = useTranslation("guidance");
  const isPro = useIsPro();
  const { lock, radiusM } = useStoreSnapshot(lockState);
  const { requestPermission } = useNotificationPermission();
  const unlocking = useLocalAction(unlockPosition);
  const locking = useLocalAction(async () => {
    if (!(await lockPosition())) return showToast(t("lock.noFix"), "warning");
    getServices().haptics.play("success");
    requestPermission();
  });

  if (!lock) {
    return (
      <Button size="large" icon="anchor" label={t("lock.lock")} onPress={() => locking.mutate()} />
    );
  }
  const canMoveLock = isPro && lock.distanceM > radiusM;
  return (
    <View style={styles.row}>
      <Button
        size={canMoveLock ? "regular" : "large"}
        variant="secondary"
        label={t("lock.unlock")}
        style={styles.button}
        onPress={() => unlocking.mutate()}
      />
      {canMoveLock && (
        <Button label={t("lock.relock")} style={styles.button} onPress={() => locking.mutate()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
});
