import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { getLocalDate } from "@/i18n/localTime";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { SPACING } from "@/theme/metrics";
import { useColors, useThemeName } from "@/theme/theme";
import { Chip } from "@/ui/Chip";

export interface DateTimeInputProps {
  /** Read by screen readers. */
  label: string;
  /** A wall-clock time, as the epoch milliseconds of that date and time in UTC. */
  value: number;
  onChange: (value: number) => void;
}

export interface DateTimeInputService {
  Input: ComponentType<DateTimeInputProps>;
}

function createPickerOptions({ value, onChange }: DateTimeInputProps) {
  const onValueChange = (_event: unknown, date: Date) => onChange(date.getTime());
  return { value: new Date(value), timeZoneName: "UTC", onValueChange };
}

function IosInput(props: DateTimeInputProps) {
  const { i18n } = useTranslation();
  return (
    <DateTimePicker
      {...createPickerOptions(props)}
      aria-label={props.label}
      mode="datetime"
      display="compact"
      locale={i18n.language === "en" ? undefined : i18n.language}
      accentColor={useColors().primary}
      themeVariant={useThemeName() === "light" ? "light" : "dark"}
    />
  );
}

/** Android has one dialog for the date and another for the time. */
function AndroidInput(props: DateTimeInputProps) {
  const { formatDate, formatTime } = useTimeFormatter();
  const is24Hour = getCalendars()[0].uses24hourClock !== false;
  const texts = {
    date: formatDate(getLocalDate(props.value, 0), "withYear"),
    time: formatTime(props.value, 0),
  };
  return (
    <View style={styles.chips}>
      {(["date", "time"] as const).map((mode) => (
        <Chip
          key={mode}
          label={texts[mode]}
          aria-label={`${props.label}, ${texts[mode]}`}
          fill="primaryContainer"
          onPress={() =>
            DateTimePickerAndroid.open({ ...createPickerOptions(props), mode, is24Hour })
          }
        />
      ))}
    </View>
  );
}

export const deviceDateTimeInput: DateTimeInputService = {
  Input: Platform.OS === "ios" ? IosInput : AndroidInput,
};

const styles = StyleSheet.create({
  chips: { flexDirection: "row", gap: SPACING.sm },
});
