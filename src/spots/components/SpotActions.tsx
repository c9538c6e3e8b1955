import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useSavedSpot } from "@/spots/hooks/useSavedSpot";
import { useSpotText } from "@/spots/hooks/useSpotText";
import type { SpotFields } from "@/spots/queries";
import { SPACING } from "@/theme/metrics";
import { Button } from "@/ui/Button";

export function SpotActions({ spot }: { spot: SpotFields }) {
  const { t } = useTranslation(["spots", "common"]);
  const { name } = useSpotText(spot);
  const { isSaved, toggleSaved } = useSavedSpot(spot);
  const { id, lat, lon } = spot;
  const planParams = { spotId: id, spotName: name, lat, lon, areaId: spot.areaId ?? undefined };
  const secondaryProps = { variant: "secondary", style: styles.button } as const;

  return (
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
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm + 2 },
  mainButton: { flexGrow: 2 },
});
