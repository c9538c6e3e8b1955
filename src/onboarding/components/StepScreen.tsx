import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/theme/metrics";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

const STEPS = ["level", "style", "area", "account"] as const;

/** Below this window height the illustration would push the options off the screen. */
const ILLUSTRATED_MIN_HEIGHT = 720;

interface Props {
  step: (typeof STEPS)[number];
  illustration?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

export function StepScreen({ step, illustration, footer, children }: Props) {
  const { t } = useTranslation("onboarding");
  const hasIllustration =
    useWindowDimensions().height >= ILLUSTRATED_MIN_HEIGHT || step === "account";
  return (
    <Screen
      title={t("progress", { step: STEPS.indexOf(step) + 1, stepCount: STEPS.length })}
      footer={footer}
    >
      {hasIllustration && illustration}
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {t(`${step}.title`)}
        </Text>
        <Text color="textMuted">{t(`${step}.message`)}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
