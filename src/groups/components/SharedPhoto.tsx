import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import type { SharedCatch } from "@/api/generated";
import { PhotoDimmer } from "@/catches/components/PhotoDimmer";
import { useSharedPhotoSource } from "@/groups/hooks/useSharedPhotoSource";

interface Props {
  sharedCatch: SharedCatch;
  /** Without it the photo is decorative. */
  label?: string;
  contentFit?: "cover" | "contain";
}

/** Fills its parent. It is transparent until the photo has loaded. */
export function SharedPhoto({ sharedCatch, label = "", contentFit }: Props) {
  const source = useSharedPhotoSource(sharedCatch);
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
      <PhotoDimmer />
    </>
  );
}
