import { router } from "expo-router";

import { useLockSummary } from "@/guidance/hooks/useLockSummary";
import { TONES } from "@/theme/tones";
import { ActivityBar } from "@/ui/ActivityBar";

/** It has no Unlock button, so that a stray tap cannot end the lock. */
export function LockBar() {
  const summary = useLockSummary();
  if (!summary) return null;
  return (
    <ActivityBar
      icon={summary.icon}
      color={TONES[summary.tone].color}
      label={summary.title}
      value={summary.message}
      onPress={() => router.push("/navigate")}
    />
  );
}
