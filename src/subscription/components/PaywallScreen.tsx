import { useLocalSearchParams, useNavigation } from "expo-router";

import { Paywall } from "@/subscription/components/Paywall";
import { PRO_FEATURES } from "@/subscription/features";
import { closeScreen } from "@/ui/navigation";

export function PaywallScreen() {
  const navigation = useNavigation();
  const params = useLocalSearchParams<{ feature?: string }>();
  const feature = PRO_FEATURES.find((name) => name === params.feature);
  // The user can leave while the store is still answering.
  const closeIfFocused = () => navigation.isFocused() && closeScreen();
  return <Paywall feature={feature} onActivated={closeIfFocused} />;
}
