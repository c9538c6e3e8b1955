import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, View } from "react-native";

import { AlertsRow } from "@/alerts/components/AlertsRow";
import { FLOATING_SHADOW, RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { TOUR_STEPS } from "@/tour/steps";
import { closeTour, showTourStep } from "@/tour/tourState";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";

/** The card has only the space beside its highlight. */
const MAX_FONT_SCALE = 1.3;

export function TourCard({ stepIndex }: { stepIndex: number }) {
  const { t } = useTranslation("tour");
  const styles = useStyles();
  const { key } = TOUR_STEPS[stepIndex];
  const isLast = stepIndex === TOUR_STEPS.length - 1;
  const title = t(`steps.${key}.title`);
  const text = t(`steps.${key}.text`);

  // The screen reader's focus stays on the button, so it would not read the new step.
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${text}`), [title, text]);

  return (
    <View style={styles.card}>
      <ScrollView
        persistentScrollbar
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
      >
        <Text variant="label" color="primary">
          {t("progress", { number: stepIndex + 1, total: TOUR_STEPS.length })}
        </Text>
        <Text role="heading" variant="section">
          {title}
        </Text>
        <Text color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {text}
        </Text>
        {key === "alerts" && <AlertsRow />}
      </ScrollView>
      <View style={styles.actions}>
        {!isLast && <Button variant="text" size="small" label={t("skip")} onPress={closeTour} />}
        <Button
          size="small"
          label={t(isLast ? "finish" : "next")}
          onPress={() => (isLast ? closeTour() : showTourStep(stepIndex + 1))}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexShrink: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.floating,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: SPACING.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end" },
}));
