import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSavedSpot } from "@/spots/hooks/useSavedSpot";
import { useSpotText } from "@/spots/hooks/useSpotText";
import type { SpotFields } from "@/spots/queries";
import { SPACING } from "@/theme/metrics";
import { Button } from "@/ui/Button";

interface Props {
  spot: SpotFields;
  onShowForecast?: () => void;
}

export function SpotActions({ spot, onShowForecast }: Props) {
  const { t } = useTranslation(["spots", "regulations", "common"]);
  const { name } = useSpotText(spot);
  const { isSaved, toggleSaved } = useSavedSpot(spot);
  const { id, lat, lon, regionCode } = spot;
  const planParams = { spotId: id, spotName: name, lat, lon, areaId: spot.areaId ?? undefined };
  const linkProps = { variant: "text", size: "small", style: styles.link } as const;
  const secondaryProps = { variant: "secondary", style: styles.button } as const;

  return (
    <View>
      <View style={[styles.row, styles.links]}>
        {/* Without a region the screen would show the rules of the home area. */}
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
      <View style={styles.row}>
        <Button
          icon="navigation-variant"
          label={t("sheet.navigate")}
          style={[styles.button, styles.mainButton]}
          onPress={() => router.push({ pathname: "/navigate", params: { lat, lon, name } })}
        />
        <Button
          {...secondaryProps}
          label={t("sheet.plan")}
          onPress={() => router.push({ pathname: "/sessions/plan", params: planParams })}
        />
        {spot.type === "mark" ? (
          <Button
            {...secondaryProps}
            label={t("common:actions.edit")}
            onPress={() => router.push({ pathname: "/spots/edit", params: { id } })}
          />
        ) : (
          <Button
            {...secondaryProps}
            icon={isSaved ? "bookmark-check" : undefined}
            label={t(isSaved ? "sheet.saved" : "sheet.save")}
            aria-selected={isSaved}
            onPress={toggleSaved}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm, rowGap: SPACING.sm },
  links: { justifyContent: "space-between", marginTop: -SPACING.xs, marginBottom: SPACING.xs },
  link: { paddingHorizontal: 0 },
  button: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm + 2 },
  mainButton: { flexGrow: 2 },
});
