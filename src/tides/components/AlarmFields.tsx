import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { useNotificationPermission } from "@/state/useNotificationPermission";
import { SPACING } from "@/theme/metrics";
import { ExactAlarmRow } from "@/tides/components/ExactAlarmRow";
import { NotificationsBlockedNotice } from "@/tides/components/NotificationsBlockedNotice";
import { MARGIN_CHOICES_MINUTES } from "@/tides/markerInput";
import type { HeightMarker } from "@/tides/tables";
import { ListSection } from "@/ui/ListSection";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";

type Alarm = Pick<HeightMarker, "isAlarmOn" | "marginMinutes">;

interface Props {
  alarm: Alarm;
  onChange: (changes: Partial<Alarm>) => void;
}

const NEEDS_EXACT_ALARM_PERMISSION = Platform.OS === "android" && Platform.Version >= 34;

export function AlarmFields({ alarm, onChange }: Props) {
  const { t } = useTranslation("tides");
  const { requestPermission } = useNotificationPermission();

  function switchAlarm(isAlarmOn: boolean) {
    onChange({ isAlarmOn });
    if (isAlarmOn) requestPermission();
  }

  return (
    <>
      <ListSection footer={`${t("marker.alarmHint")}\n${t("marker.surge")}`}>
        <SwitchRow
          icon="bell-ring-outline"
          title={t("marker.alarm")}
          value={alarm.isAlarmOn}
          onChange={switchAlarm}
        />
        {alarm.isAlarmOn && (
          <View style={styles.margin}>
            <Text variant="label" color="textMuted">
              {t("marker.margin")}
            </Text>
            <SegmentedControl
              label={t("marker.margin")}
              fill="primaryContainer"
              options={MARGIN_CHOICES_MINUTES.map(String).map((value) => ({ value, label: value }))}
              value={String(alarm.marginMinutes)}
              onChange={(value) => onChange({ marginMinutes: Number(value) })}
            />
          </View>
        )}
        {alarm.isAlarmOn && NEEDS_EXACT_ALARM_PERMISSION && <ExactAlarmRow />}
      </ListSection>
      {alarm.isAlarmOn && <NotificationsBlockedNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  margin: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
