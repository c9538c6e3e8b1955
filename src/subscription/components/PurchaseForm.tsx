import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Plan, PlanId } from "@/services/billing";
import { getServices } from "@/services/services";
import { PlanOption } from "@/subscription/components/PlanOption";
import { formatPlanPrice } from "@/subscription/prices";
import { purchasePlan, restorePurchase } from "@/subscription/purchases";
import { SPACING } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";

interface Props {
  /** At least one. */
  plans: Plan[];
  onActivated?: () => void;
}

export function PurchaseForm({ plans, onActivated }: Props) {
  const { t, i18n } = useTranslation("subscription");
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>("yearly");
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const hasTrial = selectedPlan.trialDayCount > 0;
  const price = formatPlanPrice(selectedPlan, i18n.language);

  const storeRequest = useMutation({
    mutationFn: (action: "purchase" | "restore") =>
      action === "purchase" ? purchasePlan(selectedPlan.id) : restorePurchase(),
    onSuccess(outcome) {
      if (outcome !== "activated") return;
      getServices().haptics.play("success");
      showToast(t("activated"));
      onActivated?.();
    },
  });
  const { data: outcome, isPending, variables: action } = storeRequest;

  return (
    <View style={styles.form}>
      <View role="radiogroup" aria-label={t("name")} style={styles.plans}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan.id === selectedPlan.id}
            onSelect={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </View>
      {outcome && outcome !== "activated" && (
        <Notice
          tone={outcome === "cancelled" || outcome === "nothingToRestore" ? "info" : "warning"}
          message={t(`outcomes.${outcome}`)}
        />
      )}
      <Button
        label={t(hasTrial ? "startTrial" : "subscribe")}
        isLoading={isPending && action === "purchase"}
        disabled={isPending}
        onPress={() => storeRequest.mutate("purchase")}
      />
      <View>
        <Text variant="secondary" color="textMuted" align="center">
          {t(hasTrial ? "trialTerms" : "terms", { price })}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t("restore")}
          isLoading={isPending && action === "restore"}
          disabled={isPending}
          onPress={() => storeRequest.mutate("restore")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: SPACING.md },
  plans: { flexGrow: 1, gap: SPACING.md },
});
