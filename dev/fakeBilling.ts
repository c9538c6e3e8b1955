import { addDays, addMonths } from "date-fns";
import { randomUUID } from "expo-crypto";

import type { BillingService, Entitlement, Plan, PlanId, PurchaseResult } from "@/services/billing";
import type { ClockService } from "@/services/clock";

export type PurchaseOutcome = "purchased" | "cancelled" | "failed";

const PLANS: Record<PlanId, Plan> = {
  yearly: { id: "yearly", price: 39.99, currencyCode: "GBP", trialDayCount: 14 },
  monthly: { id: "monthly", price: 5.99, currencyCode: "GBP", trialDayCount: 0 },
};
const PERIOD_MONTH_COUNTS: Record<PlanId, number> = { yearly: 12, monthly: 1 };

/** An in-memory store whose subscriptions never renew. `server/dev/` verifies its receipts. */
export class FakeBilling implements BillingService {
  /** Applies to the next purchase only. */
  nextOutcome: PurchaseOutcome = "purchased";
  private entitlement: Entitlement | null = null;

  constructor(private readonly clock: ClockService) {}

  async getPlans(): Promise<Plan[]> {
    return Object.values(PLANS);
  }

  async purchase(planId: PlanId, options?: { skipTrial: boolean }): Promise<PurchaseResult> {
    const outcome = this.nextOutcome;
    this.nextOutcome = "purchased";
    if (outcome === "failed") throw new Error(`Purchase of planId=${planId} failed.`);
    if (outcome === "cancelled") return { status: "cancelled" };

    const { trialDayCount } = PLANS[planId];
    const isTrial = trialDayCount > 0 && !options?.skipTrial;
    const time = this.clock.getTime();
    const expiresAt = (
      isTrial ? addDays(time, trialDayCount) : addMonths(time, PERIOD_MONTH_COUNTS[planId])
    ).toISOString();
    const receipt = JSON.stringify({ subscriptionId: randomUUID(), expiresAt, isTrial });
    this.entitlement = { receipt, expiresAt };
    return { status: "purchased", entitlement: this.entitlement };
  }

  restore(): Promise<Entitlement | null> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement | null> {
    const isActive =
      this.entitlement && Date.parse(this.entitlement.expiresAt) > this.clock.getTime();
    return isActive ? this.entitlement : null;
  }
}
