import { millisecondsInMinute } from "date-fns/constants";
import { StyleSheet, View } from "react-native";

import { getServices } from "@/services/services";
import { SPACING } from "@/theme/metrics";
import { Text } from "@/ui/Text";

interface Props {
  label: string;
  /** Milliseconds since the Unix epoch. It is shown and edited at `utcOffsetMinutes`. */
  time: number;
  utcOffsetMinutes: number;
  error?: string | null;
  onChange: (time: number) => void;
}

/** A row of a `ListSection` with the platform's date and time picker. */
export function DateTimeRow({ label, time, utcOffsetMinutes, error, onChange }: Props) {
  const { Input } = getServices().dateTimeInput;
  const offsetMs = utcOffsetMinutes * millisecondsInMinute;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text aria-hidden>{label}</Text>
        <Input
          label={label}
          value={time + offsetMs}
          onChange={(value) => onChange(value - offsetMs)}
        />
      </View>
      {!!error && (
        <Text role="alert" variant="secondary" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
});
