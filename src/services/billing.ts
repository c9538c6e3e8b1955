export type PlanId = "monthly" | "yearly";

export interface Plan {
  id: PlanId;
  /** In major units of `currencyCode`, per billing period. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  /** 0 when the plan has no trial, or the store account is not eligible for it. */
  trialDayCount: number;
}

/** The store's proof of a subscription. Only the server turns it into the Pro tier. */
export interface Entitlement {
  receipt: string;
  /** ISO 8601. */
  expiresAt: string;
}

export type PurchaseResult =
  { status: "purchased"; entitlement: Entitlement } | { status: "cancelled" };

/** The app store. Each method rejects when the store fails or is unreachable. */
export interface BillingService {
  /** Resolves to an empty list when purchases are unavailable. */
  getPlans(): Promise<Plan[]>;
  /** The trial applies when the plan has one, unless `skipTrial` is set. */
  purchase(planId: PlanId, options?: { skipTrial: boolean }): Promise<PurchaseResult>;
  /** Queries the store, which may ask the user to sign in to it. */
  restore(): Promise<Entitlement | null>;
  /** The active subscription that the phone knows, without a prompt. */
  getEntitlement(): Promise<Entitlement | null>;
}

/** The production service until a store binding implements `BillingService`. */
export const unavailableBilling: BillingService = {
  getPlans: async () => [],
  purchase: () => Promise.reject(new Error("purchase requires a store binding")),
  restore: async () => null,
  getEntitlement: async () => null,
};
