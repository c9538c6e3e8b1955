import { StyleSheet, View } from "react-native";

import { isNetworkError } from "@/api/errors";
import { useIsOnline } from "@/api/queryClient";
import { useFormatters } from "@/forecast/hooks/useFormatters";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

interface Props {
  /** The age counts from the model run, not from the download. */
  weatherRunTime: string | null;
  /** The failure of the latest refresh. */
  error: Error | null;
  currentTime: number;
}

export function DataAge({ weatherRunTime, error, currentTime }: Props) {
  const { t, time } = useFormatters();
  const isOffline = !useIsOnline() || isNetworkError(error);
  const failure = isOffline ? t("status.offline") : error && t("status.notUpdated");
  const age = weatherRunTime
    ? t("status.age", { age: time.formatAge(weatherRunTime, currentTime) })
    : t("status.noWeather");
  return (
    <View style={styles.row}>
      <Icon name={failure ? "cloud-off-outline" : "update"} size={15} color="textMuted" />
      <Text variant="caption" color="textMuted">
        {failure ? `${failure} · ${age}` : age}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
});
