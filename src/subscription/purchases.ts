import { accountState } from "@/account/accountState";
import { applyServerUser } from "@/account/profile";
import { getErrorCode } from "@/api/errors";
import { submitReceipt } from "@/api/generated";
import type { Entitlement, PlanId } from "@/services/billing";
import { getServices } from "@/services/services";
import { createPersistedState } from "@/state/persistedState";

export type PurchaseOutcome =
  | "activated"
  | "cancelled"
  | "failed"
  | "nothingToRestore"
  | "trialUsed"
  | "unavailable"
  | "unconfirmed";

const OUTCOMES_BY_ERROR_CODE: Partial<Record<string, PurchaseOutcome>> = {
  purchases_unavailable: "unavailable",
  receipt_invalid: "failed",
  subscription_expired: "nothingToRestore",
  trial_already_used: "trialUsed",
};

/** True once this account has purchased or restored on this phone. */
const storeLinkState = createPersistedState("storeLink", "account", { isLinked: false });

async function submitEntitlement({ receipt }: Entitlement): Promise<PurchaseOutcome> {
  storeLinkState.isLinked = true;
  try {
    applyServerUser((await submitReceipt({ body: { receipt } })).data);
    return "activated";
  } catch (error) {
    return OUTCOMES_BY_ERROR_CODE[getErrorCode(error) ?? ""] ?? "unconfirmed";
  }
}

export function purchasePlan(planId: PlanId): Promise<PurchaseOutcome> {
  return getServices()
    .billing.purchase(planId, { skipTrial: accountState.user?.trialUsed ?? false })
    .then(
      (result) =>
        result.status === "purchased" ? submitEntitlement(result.entitlement) : "cancelled",
      () => "failed",
    );
}

export function restorePurchase(): Promise<PurchaseOutcome> {
  return getServices()
    .billing.restore()
    .then(
      (entitlement) => (entitlement ? submitEntitlement(entitlement) : "nothingToRestore"),
      () => "failed",
    );
}

/** Submits a renewal, or a purchase whose receipt did not reach the server. */
export async function submitNewerEntitlement(): Promise<void> {
  // Without the link, any account on this phone would take over the store's subscription.
  if (!storeLinkState.isLinked) return;
  const entitlement = await getServices().billing.getEntitlement();
  const proUntil = accountState.user?.proUntil;
  if (entitlement && (!proUntil || Date.parse(entitlement.expiresAt) > Date.parse(proUntil))) {
    await submitEntitlement(entitlement);
  }
}
