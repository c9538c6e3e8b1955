import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { useLockSummary } from "@/guidance/hooks/useLockSummary";
import { lockState } from "@/guidance/positionLock";
import { useNotificationPermission } from "@/state/useNotificationPermission";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { Notice } from "@/ui/Notice";

export function LockStatus() {
  const { t } = useTranslation(["guidance", "common"]);
  const summary = useLockSummary();
  const isSilenced = useStoreSnapshot(lockState).lock?.phase === "silenced";
  const { permission } = useNotificationPermission();
  if (!summary) return null;
  return (
    <>
      <Notice
        {...summary}
        message={
          isSilenced && summary.tone === "warning"
            ? `${summary.message}\n${t("lock.silenced")}`
            : summary.message
        }
      />
      {permission && permission !== "granted" && (
        <Notice
          tone="warning"
          icon="bell-off"
          message={t("lock.notificationsOff")}
          action={{
            label: t("common:actions.openSystemSettings"),
            onPress: () => Linking.openSettings(),
          }}
        />
      )}
    </>
  );
}
