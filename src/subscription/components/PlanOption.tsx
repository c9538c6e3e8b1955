import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Plan } from "@/services/billing";
import { formatPlanPrice } from "@/subscription/prices";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Icon } from "@/ui/Icon";
import { StatusBadge } from "@/ui/StatusBadge";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface Props {
  plan: Plan;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, isSelected, onSelect }: Props) {
  const { t, i18n } = useTranslation("subscription");
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
      onPress={onSelect}
    >
      <Icon
        name={isSelected ? "check-circle" : "circle-outline"}
        color={isSelected ? "primary" : "textMuted"}
      />
      <View style={styles.details}>
        <View style={styles.titles}>
          <Text variant="strong">{t(`plans.${plan.id}.name`)}</Text>
          <Text variant="secondary" color="textMuted">
            {formatPlanPrice(plan, i18n.language)}
          </Text>
        </View>
        {plan.trialDayCount > 0 && (
          <StatusBadge
            tone="info"
            icon={null}
            label={t("trialBadge", { dayCount: plan.trialDayCount })}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.md - 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary },
  details: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  titles: { maxWidth: "100%" },
}));
