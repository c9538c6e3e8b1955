import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { TourTarget } from "@/tour/components/TourTarget";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface Props {
  areaName: string;
  dateText?: string;
  background: ReactNode;
  children?: ReactNode;
}

/** The top of Home, under the status bar: the area, Settings and then `children`. */
export function HomeHero({ areaName, dateText, background, children }: Props) {
  const { t } = useTranslation("forecast");
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.hero}>
      {background}
      <View style={[styles.header, { marginTop: insets.top }]}>
        <Touchable
          aria-label={t("home.changeArea", { name: areaName })}
          style={styles.areaButton}
          onPress={() => router.push("/area")}
        >
          <View style={styles.areaName}>
            <Text variant="section" color="onHero" numberOfLines={1}>
              {areaName}
            </Text>
            <Icon name="chevron-down" size={22} color="onHero" />
          </View>
          {!!dateText && (
            <Text variant="secondary" color="onHero">
              {dateText}
            </Text>
          )}
        </Touchable>
        <TourTarget name="settings">
          <IconButton
            icon="cog-outline"
            label={t("home.settings")}
            color="onHero"
            fill="heroControl"
            onPress={() => router.push("/settings")}
          />
        </TourTarget>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    overflow: "hidden",
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.md,
  },
  areaButton: { flexShrink: 1, justifyContent: "center", minHeight: SIZE.touchTarget },
  areaName: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
