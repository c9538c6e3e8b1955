import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { CatchValues } from "@/catches/catchActions";
import { CatchPhoto } from "@/catches/components/CatchPhoto";
import { PhotoDimmer } from "@/catches/components/PhotoDimmer";
import { useCatchPhoto } from "@/sync/hooks/useCatchPhoto";
import { RADIUS, SPACING } from "@/theme/metrics";
import { ModalScreen } from "@/ui/ModalScreen";
import { Touchable } from "@/ui/Touchable";

interface Props {
  record: CatchValues;
  /** The height of a photo, as a fraction of the window's. */
  heightFraction: number;
  /** Buttons in the bottom corner. */
  children?: ReactNode;
}

const SILHOUETTE_HEIGHT = 120;

/** The large photo at the top of a catch. A tap shows it uncropped. */
export function CatchHero({ record, heightFraction, children }: Props) {
  const { t } = useTranslation("catches");
  const uri = useCatchPhoto(record);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const photoHeight = useWindowDimensions().height * heightFraction;
  const size = record.photoId ? photoHeight : SILHOUETTE_HEIGHT;
  const photo = (
    <CatchPhoto record={record} size={size} label={t("fields.photoId")} style={styles.photo} />
  );
  return (
    <View>
      {uri ? (
        <Touchable aria-label={t("photo.enlarge")} onPress={() => setIsEnlarged(true)}>
          {photo}
        </Touchable>
      ) : (
        photo
      )}
      <View style={styles.actions}>{children}</View>
      {isEnlarged && (
        <ModalScreen title="" isScrollable={false} onClose={() => setIsEnlarged(false)}>
          <Image source={uri} contentFit="contain" style={StyleSheet.absoluteFill} />
          <PhotoDimmer />
        </ModalScreen>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", borderRadius: RADIUS.card },
  actions: {
    position: "absolute",
    right: SPACING.sm,
    bottom: SPACING.sm,
    flexDirection: "row",
    gap: SPACING.sm,
  },
});
