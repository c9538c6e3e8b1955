import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { TrophyKind } from "@/api/generated";
import { getServices } from "@/services/services";
import { useRecording } from "@/sessions/hooks/useRecording";
import { FLOATING_SHADOW, RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { TrophyBadge } from "@/trophies/components/TrophyBadge";
import { useNewTrophy } from "@/trophies/hooks/useNewTrophy";
import { Text } from "@/ui/Text";

const PARTICLE_ANGLES_DEG = Array.from({ length: 12 }, (_, index) => index * 30);
/** Clears the header and for a toast, such as the one that confirms the catch. */
const TOP_OFFSET = 72;

function Particle({ angleDeg, progress }: { angleDeg: number; progress: SharedValue<number> }) {
  const styles = useStyles();
  const style = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 3,
    transform: [{ rotate: `${angleDeg}deg` }, { translateY: -20 - 24 * progress.get() }],
  }));
  return <Animated.View style={[styles.particle, style]} />;
}

/** Reanimated skips both animations when the user reduces motion. */
function Banner({ kind }: { kind: TrophyKind }) {
  const { t } = useTranslation("trophies");
  const styles = useStyles();
  const scale = useSharedValue(0.2);
  const burstProgress = useSharedValue(0);
  const badgeStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const announcement = `${t("earned")}: ${t(`kinds.${kind}.name`)}`;

  useEffect(() => {
    scale.set(withSpring(1, { duration: 700, dampingRatio: 0.45 }));
    burstProgress.set(withTiming(1, { duration: 1200 }));
    getServices().haptics.play("success");
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement, burstProgress, scale]);

  return (
    <View testID="trophy-celebration" style={styles.banner}>
      <View style={styles.badge}>
        {PARTICLE_ANGLES_DEG.map((angleDeg) => (
          <Particle key={angleDeg} angleDeg={angleDeg} progress={burstProgress} />
        ))}
        <Animated.View style={badgeStyle}>
          <TrophyBadge kind={kind} isEarned size={68} />
        </Animated.View>
      </View>
      <View style={styles.titles}>
        <Text variant="label" color="onHeroMuted">
          {t("earned")}
        </Text>
        <Text variant="value" color="onHero">
          {t(`kinds.${kind}.name`)}
        </Text>
      </View>
    </View>
  );
}

/** Deferred while a session records, where it would cover the readings and the warnings. */
export function TrophyCelebration() {
  const kind = useNewTrophy(!!useRecording().data);
  const styles = useStyles();
  const top = useSafeAreaInsets().top + TOP_OFFSET;
  if (!kind) return null;
  return (
    <View style={[styles.overlay, { top }]}>
      <Banner key={kind} kind={kind} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: "none",
  },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.sun,
    borderRadius: RADIUS.floating,
    backgroundColor: colors.heroBottom,
    boxShadow: FLOATING_SHADOW,
  },
  badge: { alignItems: "center", justifyContent: "center" },
  particle: {
    position: "absolute",
    width: 4,
    height: 12,
    borderRadius: 2,
    backgroundColor: colors.sun,
  },
  titles: { flexShrink: 1 },
}));
