import { router } from "expo-router";

import { requestLocationPermission } from "@/location/locationFeed";
import { getServices } from "@/services/services";
import { useDefaultMode } from "@/sessions/hooks/useDefaultMode";
import { startRecording } from "@/sessions/recordingActions";
import { updateRecordingEffects } from "@/sessions/recordingState";
import { useLocalAction } from "@/ui/useLocalAction";

/** The session runs without them. "Always" is requested later, from a notice that explains it. */
async function requestPermissions(): Promise<void> {
  await requestLocationPermission();
  await getServices().notifications.requestPermission();
  await updateRecordingEffects({ isNotificationForced: true });
}

/** Starts a session, or the planned one with `planId`, and opens the recording screen. */
export function useSessionStart(planId?: string) {
  const mode = useDefaultMode();
  return useLocalAction(async () => {
    await startRecording({ planId, mode });
    getServices().haptics.play("success");
    if (planId) router.replace("/sessions/recording");
    else router.navigate("/sessions/recording");
    requestPermissions().catch(console.warn);
  });
}
