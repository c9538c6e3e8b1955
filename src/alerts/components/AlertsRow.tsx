import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { useUser } from "@/account/accountState";
import { updateProfile } from "@/account/profile";
import { useNotificationPermission } from "@/state/useNotificationPermission";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { SwitchRow } from "@/ui/SwitchRow";

export function AlertsRow() {
  const { t } = useTranslation(["alerts", "common"]);
  const { alertsOn } = useUser();
  const { permission, requestPermission } = useNotificationPermission();

  const setAlertsOn = (isOn: boolean) => {
    updateProfile({ alertsOn: isOn });
    if (isOn) requestPermission();
  };
  const openSystemSettings = () => {
    updateProfile({ alertsOn: true });
    void Linking.openSettings();
  };

  if (permission === "denied") {
    return (
      <ListRow
        icon="bell-off-outline"
        title={t("title")}
        subtitle={t("common:actions.openSystemSettings")}
        trailing={<Icon name="open-in-new" size={20} color="primary" />}
        onPress={openSystemSettings}
      />
    );
  }
  return (
    <SwitchRow
      icon="bell-outline"
      title={t("title")}
      // The account can have alerts on while this phone has not been asked for permission.
      value={alertsOn && permission !== "undetermined"}
      onChange={setAlertsOn}
    />
  );
}
