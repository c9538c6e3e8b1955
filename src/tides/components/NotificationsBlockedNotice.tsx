import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { useNotificationPermission } from "@/state/useNotificationPermission";
import { Notice } from "@/ui/Notice";

/** Says that a leave-by alarm cannot sound. Renders nothing once notifications are allowed. */
export function NotificationsBlockedNotice() {
  const { t } = useTranslation(["tides", "common"]);
  const { permission, requestPermission } = useNotificationPermission();
  if (!permission || permission === "granted") return null;
  const action =
    permission === "denied"
      ? { label: t("common:actions.openSystemSettings"), onPress: () => Linking.openSettings() }
      : { label: t("marker.allowNotifications"), onPress: () => requestPermission() };
  return <Notice tone="danger" icon="bell-off" message={t("marker.blocked")} action={action} />;
}
