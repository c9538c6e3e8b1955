import i18next from "i18next";

import type { Plan } from "@/services/billing";

/** For example "£39.99 a year". */
export function formatPlanPrice(plan: Plan, language: string): string {
  const price = new Intl.NumberFormat(language, {
    style: "currency",
    currency: plan.currencyCode,
  }).format(plan.price);
  return i18next.t(`subscription:plans.${plan.id}.price`, { price, lng: language });
}
