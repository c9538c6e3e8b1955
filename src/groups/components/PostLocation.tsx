import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Whereabouts } from "@/api/generated";
import { Chart } from "@/map/components/Chart";
import { SIZE, SPACING } from "@/theme/metrics";
import { createThemedStyles, useColors } from "@/theme/theme";
import { Icon } from "@/ui/Icon";
import { ModalScreen } from "@/ui/ModalScreen";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

/** Reaches the corners of a 5 km cell. */
const CELL_RADIUS_M = 3550;
const CELL_ZOOM = 11;

export function PostLocation({ whereabouts }: { whereabouts: Whereabouts | null }) {
  const { t } = useTranslation("groups");
  const styles = useStyles();
  const color = useColors().primary;
  const [isMapOpen, setIsMapOpen] = useState(false);
  const cell = whereabouts?.cell;
  if (!cell) {
    return (
      <View style={styles.row}>
        <Icon name={whereabouts ? "map-marker-off" : "lock-outline"} size={18} color="textMuted" />
        <Text variant="secondary" color="textMuted">
          {t(whereabouts ? "post.noLocation" : "post.locationHidden")}
        </Text>
      </View>
    );
  }
  const title = cell.areaName ? t("post.near", { name: cell.areaName }) : t("post.roughArea");
  return (
    <>
      <Touchable aria-label={title} style={styles.row} onPress={() => setIsMapOpen(true)}>
        <Icon name="map-marker-radius-outline" size={18} color="primary" />
        <Text variant="secondaryStrong" color="primary" style={styles.title}>
          {title}
        </Text>
      </Touchable>
      {isMapOpen && (
        <ModalScreen
          title={title}
          subtitle={t("post.cellHint")}
          isScrollable={false}
          onClose={() => setIsMapOpen(false)}
        >
          <Chart
            isStatic
            view={{ center: cell, zoom: CELL_ZOOM }}
            circles={[{ id: "cell", center: cell, radiusM: CELL_RADIUS_M, color }]}
          />
        </ModalScreen>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  title: { flex: 1 },
}));
