import { useTranslation } from "react-i18next";

import type { Pattern } from "@/analysis/analyseTrips";
import { useAnalysisText } from "@/analysis/hooks/useAnalysisText";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";

export function PatternCard({ pattern }: { pattern: Pattern | undefined }) {
  const { t } = useTranslation("analysis");
  const { describePattern, formatRate } = useAnalysisText();
  const detail = pattern
    ? t("pattern.detail", {
        rate: formatRate(pattern.rate),
        otherRate: formatRate(pattern.otherRate),
      })
    : t("pattern.noneDetail");
  return (
    <Card style={useStyles().card}>
      <Text variant="secondary" color="onHeroMuted">
        {t("pattern.label")}
      </Text>
      <Text role="heading" variant="value" color="onHero">
        {pattern ? describePattern(pattern) : t("pattern.none")}
      </Text>
      <Text variant="secondary" color="onHeroMuted">
        {detail}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs, backgroundColor: colors.heroBottom },
}));
