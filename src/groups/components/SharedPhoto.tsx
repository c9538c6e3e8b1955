import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import type { SharedCatch } from "@/api/generated";
import { useSharedPhotoSource } from "@/groups/hooks/useSharedPhotoSource";
import { useColors, useThemeName } from "@/theme/theme";

interface Props {
  sharedCatch: SharedCatch;
  /** Without it the photo is decorative. */
  label?: string;
  contentFit?: "cover" | "contain";
}

/** Fills its parent. It is transparent until the photo has loaded. */
export function SharedPhoto({ sharedCatch, label = "", contentFit }: Props) {
  const source = useSharedPhotoSource(sharedCatch);
  const backgroundColor = useColors().scrim;
  const isNight = useThemeName() === "night";
  if (!source) return null;
  return (
    <>
      <Image
        source={source}
        recyclingKey={sharedCatch.photoId}
        accessibilityLabel={label}
        contentFit={contentFit}
        style={StyleSheet.absoluteFill}
      />
      {isNight && <View style={[StyleSheet.absoluteFill, styles.dimmer, { backgroundColor }]} />}
    </>
  );
}

const styles = StyleSheet.create({
  dimmer: { opacity: 0.7 },
});
