import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { getServices } from "@/services/services";
import type { Recording } from "@/sessions/queries";
import { isTooShort, stopRecording } from "@/sessions/recordingActions";
import { closeScreen } from "@/ui/navigation";
import { showToast } from "@/ui/Toast";
import { useLocalAction } from "@/ui/useLocalAction";

/** Asks first, because a wet screen registers stray taps and a session cannot be reopened. */
export function useSessionStop() {
  const { t } = useTranslation("sessions");
  return useLocalAction(async ({ session, catches }: Recording) => {
    const { clock, dialogs, haptics } = getServices();
    const kind = isTooShort(session, clock.getTime()) ? "short" : "finish";
    const isConfirmed = await dialogs.requestConfirmation({
      title: t(`${kind}.title`),
      message: t(`${kind}.message`),
      confirmLabel: t(`${kind}.confirm`),
      cancelLabel: t("keepFishing"),
      isDestructive: kind === "short",
    });
    if (!isConfirmed) return;
    const isCompleted = (await stopRecording())?.status === "completed";
    haptics.play("success");
    showToast(t(isCompleted ? "saved" : "cancelled"), isCompleted ? "success" : "info");
    if (!isCompleted && catches.length === 0) return closeScreen();
    router.replace({ pathname: "/sessions/[id]", params: { id: session.id } });
  });
}
