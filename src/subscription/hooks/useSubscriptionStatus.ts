import { useTranslation } from "react-i18next";

import { useIsPro, useUser } from "@/account/accountState";
import { getDeviceUtcOffsetMinutes, getLocalDate } from "@/i18n/localTime";
import { useTimeFormatter } from "@/i18n/timeFormatter";

/** One sentence on the account's tier and when it ends or ended. */
export function useSubscriptionStatus(): string {
  const { t } = useTranslation("subscription");
  const { formatDate } = useTimeFormatter();
  const { proUntil, trialEndsAt } = useUser();
  const isPro = useIsPro();
  if (proUntil === null) return t("free");

  const date = formatDate(getLocalDate(proUntil, getDeviceUtcOffsetMinutes(proUntil)), "withYear");
  if (!isPro) return t("ended", { date });
  return t(proUntil === trialEndsAt ? "trialEnds" : "activeUntil", { date });
}
