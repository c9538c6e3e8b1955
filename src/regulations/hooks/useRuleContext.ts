import { useUser } from "@/account/accountState";
import { getDeviceUtcOffsetMinutes, getLocalDate } from "@/i18n/localTime";
import type { AnglingStyle } from "@/regulations/limits";
import { useCurrentTime } from "@/state/useCurrentTime";

/** Today's date and the angler's style, which select the rules to show outside a catch. */
export function useRuleContext(): { localDate: string; style: AnglingStyle } {
  const currentTime = useCurrentTime();
  const { style } = useUser();
  return {
    localDate: getLocalDate(currentTime, getDeviceUtcOffsetMinutes(currentTime)),
    style: style === "both" ? null : style,
  };
}
