import type { ReactNode } from "react";

import { useIsPro } from "@/account/accountState";
import { Paywall } from "@/subscription/components/Paywall";
import type { ProFeature } from "@/subscription/features";

/** Renders `children` for a Pro account, and otherwise the Paywall instead of the screen. */
export function ProGate({ feature, children }: { feature?: ProFeature; children: ReactNode }) {
  return useIsPro() ? children : <Paywall feature={feature} />;
}
