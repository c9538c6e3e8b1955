import { useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import type { SharedCatch } from "@/api/generated";
import { useCatchText } from "@/catches/hooks/useCatchText";
import { SharedPhoto } from "@/groups/components/SharedPhoto";
import { FishSilhouette } from "@/species/components/FishSilhouette";
import { SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { ModalScreen } from "@/ui/ModalScreen";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

const STRETCHED_SVG = {
  width: "100%",
  height: "100%",
  viewBox: "0 0 100 100",
  preserveAspectRatio: "none",
  "aria-hidden": true,
} as const;

function SeaBackdrop() {
  const { heroBottom, heroTop } = useColors();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg {...STRETCHED_SVG}>
        <Rect width={100} height={100} fill={heroBottom} />
        <Path d="M0 52q17-9 34 0t33 0 33 0v48H0z" fill={heroTop} opacity={0.35} />
        <Path d="M0 70q25 9 50 0t50 0v30H0z" fill={heroTop} opacity={0.6} />
      </Svg>
    </View>
  );
}

/** Keeps the caption readable on any photo. */
function CaptionScrim() {
  const { heroTop } = useColors();
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg {...STRETCHED_SVG}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={heroTop} stopOpacity={0} />
            <Stop offset={0.45} stopColor={heroTop} stopOpacity={0.72} />
            <Stop offset={1} stopColor={heroTop} stopOpacity={0.92} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The photo with the species and size on it. A tap shows the photo uncropped. */
export function PostHero({ sharedCatch, isTall }: { sharedCatch: SharedCatch; isTall: boolean }) {
  const { t } = useTranslation("catches");
  const { describeSize, describeSpecies } = useCatchText();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const name = describeSpecies(sharedCatch);
  const size = describeSize(sharedCatch);
  return (
    <View style={[styles.hero, { aspectRatio: isTall ? 1.1 : 1.9 }]}>
      <SeaBackdrop />
      <View style={styles.silhouette}>
        <FishSilhouette speciesId={sharedCatch.species} size={160} color="onHeroMuted" />
      </View>
      <SharedPhoto sharedCatch={sharedCatch} />
      <View style={styles.caption}>
        {!!sharedCatch.photoId && <CaptionScrim />}
        <Text variant="value" color="onHero" numberOfLines={2}>
          {name}
        </Text>
        {!!size && (
          <Text variant="strong" color="onHero">
            {size}
          </Text>
        )}
      </View>
      {!!sharedCatch.photoId && (
        <Touchable
          aria-label={t("photo.enlarge")}
          style={StyleSheet.absoluteFill}
          onPress={() => setIsEnlarged(true)}
        />
      )}
      {isEnlarged && (
        <ModalScreen title={name} isScrollable={false} onClose={() => setIsEnlarged(false)}>
          <SharedPhoto sharedCatch={sharedCatch} label={name} contentFit="contain" />
        </ModalScreen>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: "flex-end", width: "100%" },
  silhouette: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: 56,
  },
  caption: { paddingHorizontal: SPACING.lg, paddingTop: 44, paddingBottom: SPACING.md },
});
