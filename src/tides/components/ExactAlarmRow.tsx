import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";

/** Android 14 denies exact alarms by default, and expo-notifications cannot read that permission. */
export function ExactAlarmRow() {
  const { t } = useTranslation("tides");
  return (
    <ListRow
      icon="alarm"
      title={t("marker.exactAlarm")}
      subtitle={t("marker.exactAlarmHint")}
      trailing={<Icon name="open-in-new" size={20} color="primary" />}
      onPress={() => Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")}
    />
  );
}
