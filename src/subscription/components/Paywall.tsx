import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsPro } from "@/account/accountState";
import { BenefitList } from "@/subscription/components/BenefitList";
import { PaywallHero } from "@/subscription/components/PaywallHero";
import { PurchaseForm } from "@/subscription/components/PurchaseForm";
import type { ProFeature } from "@/subscription/features";
import { usePlans } from "@/subscription/hooks/usePlans";
import { useSubscriptionStatus } from "@/subscription/hooks/useSubscriptionStatus";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Notice } from "@/ui/Notice";
import { QueryFallback } from "@/ui/QueryFallback";

interface Props {
  feature?: ProFeature;
  onActivated?: () => void;
}

function Offer({ onActivated }: Pick<Props, "onActivated">) {
  const { t } = useTranslation("subscription");
  const isPro = useIsPro();
  const status = useSubscriptionStatus();
  const plans = usePlans();
  if (isPro) return <Notice tone="success" title={t("activated")} message={status} />;
  if (!plans.data) return <QueryFallback query={plans} skeletonHeights={[67, 67]} />;
  if (plans.data.length === 0) return <Notice tone="info" message={t("outcomes.unavailable")} />;
  return <PurchaseForm plans={plans.data} onActivated={onActivated} />;
}

export function Paywall({ feature = "forecast", onActivated }: Props) {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const isFocused = useIsFocused();
  return (
    <ScrollView
      testID="paywall"
      bounces={false}
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      {isFocused && <StatusBar style="light" />}
      <PaywallHero feature={feature} />
      <View style={[styles.body, { paddingBottom: bottomInset + SPACING.sm }]}>
        <BenefitList />
        <Offer onActivated={onActivated} />
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.background,
  },
}));
