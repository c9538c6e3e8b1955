import { useNavigation } from "expo-router";

import { Paywall } from "@/subscription/components/Paywall";
import { closeScreen } from "@/ui/navigation";

export function PaywallScreen() {
  const navigation = useNavigation();
  // The user can leave while the store is still answering.
  const closeIfFocused = () => navigation.isFocused() && closeScreen();
  return <Paywall onActivated={closeIfFocused} />;
}
