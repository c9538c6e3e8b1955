import { useTranslation } from "react-i18next";

import { useRecording } from "@/sessions/hooks/useRecording";
import { useSessionStart } from "@/sessions/hooks/useSessionStart";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";

export function StartPlanButton({ planId }: { planId: string }) {
  const { t } = useTranslation("sessions");
  const runningSession = useRecording().data?.session;
  const start = useSessionStart(planId);
  if (runningSession && runningSession.id !== planId) {
    return <Notice tone="info" message={t("plan.alreadyRunning")} />;
  }
  return (
    <Button
      icon="play"
      label={t("plan.startNow")}
      isLoading={start.isPending}
      onPress={() => start.mutate()}
    />
  );
}
