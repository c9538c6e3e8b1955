import { useQuery } from "@tanstack/react-query";

import { useUser } from "@/account/accountState";
import { getServices } from "@/services/services";

/** The store's plans, without their trial when the account has used it. */
export function usePlans() {
  const { trialUsed } = useUser();
  return useQuery({
    queryKey: ["plans"],
    queryFn: () => getServices().billing.getPlans(),
    select: (plans) => (trialUsed ? plans.map((plan) => ({ ...plan, trialDayCount: 0 })) : plans),
  });
}
