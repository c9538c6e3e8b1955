import type { ReactNode } from "react";

import { useIsPro } from "@/account/accountState";
import { Paywall } from "@/subscription/components/Paywall";

/** Renders `children` for a Pro account, and otherwise the Paywall instead of the screen. */
export function ProGate({ children }: { children: ReactNode }) {
  return useIsPro() ? children : <Paywall />;
}
