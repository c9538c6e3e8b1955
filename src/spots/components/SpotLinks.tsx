import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { Divider } from "@/ui/Divider";

interface Props {
  /** Empty when it is unknown. There is then no link, which would show the home area's rules. */
  regionCode: string;
  onShowForecast?: () => void;
}

export function SpotLinks({ regionCode, onShowForecast }: Props) {
  const { t } = useTranslation(["spots", "regulations"]);
  const linkProps = { variant: "text", size: "small", style: styles.link } as const;
  if (!regionCode && !onShowForecast) return null;
  return (
    <View>
      <Divider />
      <View style={styles.links}>
        {!!regionCode && (
          <Button
            {...linkProps}
            icon="ruler"
            label={t("regulations:title")}
            onPress={() => router.push({ pathname: "/regulations", params: { regionCode } })}
          />
        )}
        {onShowForecast && (
          <Button
            {...linkProps}
            icon="chevron-up"
            label={t("sheet.more")}
            onPress={onShowForecast}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  link: { paddingHorizontal: 0 },
});
