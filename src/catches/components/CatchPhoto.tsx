import { Image } from "expo-image";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { CatchValues } from "@/catches/catchActions";
import { PhotoDimmer } from "@/catches/components/PhotoDimmer";
import { FishSilhouette } from "@/species/components/FishSilhouette";
import { useCatchPhoto } from "@/sync/hooks/useCatchPhoto";
import { RADIUS } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface Props {
  record: Pick<CatchValues, "id" | "species" | "photoId" | "isPhotoUploaded">;
  /** The height, and the width unless `style` sets it. */
  size: number;
  /** Without it the photo is decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

const MAX_SILHOUETTE_WIDTH = 180;

/** The photo, or the silhouette of the species while the phone has no photo. */
export function CatchPhoto({ record, size, label, style }: Props) {
  const styles = useStyles();
  const uri = useCatchPhoto(record);
  return (
    <View style={[styles.frame, { width: size, height: size }, style]}>
      {uri ? (
        <Image
          source={uri}
          recyclingKey={record.photoId}
          accessibilityLabel={label ?? ""}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <FishSilhouette
          speciesId={record.species}
          size={Math.min(size * 0.8, MAX_SILHOUETTE_WIDTH)}
        />
      )}
      {!!uri && <PhotoDimmer />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.inset,
    backgroundColor: colors.primaryContainer,
  },
}));
