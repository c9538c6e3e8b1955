import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { capitalizeText, useTimeFormatter } from "@/i18n/timeFormatter";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";

interface Props {
  /** Each is `YYYY-MM`. */
  months: string[];
  month: string;
  onChange: (month: string) => void;
}

export function MonthSwitcher({ months, month, onChange }: Props) {
  const { t } = useTranslation("tides");
  const { formatDate } = useTimeFormatter();
  const index = months.indexOf(month);
  return (
    <View style={styles.switcher}>
      <Text role="heading" variant="section" style={styles.title}>
        {capitalizeText(formatDate(`${month}-01`, "monthYear"))}
      </Text>
      <IconButton
        icon="chevron-left"
        color="primary"
        label={t("table.previousMonth")}
        disabled={index === 0}
        onPress={() => onChange(months[index - 1])}
      />
      <IconButton
        icon="chevron-right"
        color="primary"
        label={t("table.nextMonth")}
        disabled={index === months.length - 1}
        onPress={() => onChange(months[index + 1])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: "row", alignItems: "center", marginRight: -12 },
  title: { flex: 1 },
});
