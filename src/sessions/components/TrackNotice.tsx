import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { requestLocationPermission, updateLocationFeed } from "@/location/locationFeed";
import { LocationNotice } from "@/location/LocationNotice";
import { useFeedStatus } from "@/location/useLocationFeed";
import { getServices } from "@/services/services";
import { trackerState, trackSession } from "@/sessions/trackRecorder";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { Notice } from "@/ui/Notice";

async function enableBackgroundLocation(): Promise<void> {
  const { location } = getServices();
  if ((await location.getBackgroundPermission()) === "denied") return Linking.openSettings();
  await location.requestBackgroundPermission();
  await updateLocationFeed();
}

/** Says why this phone records no track, or records it only in the foreground. */
export function TrackNotice({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation("sessions");
  const status = useFeedStatus();
  const isTracked = useStoreSnapshot(trackerState).sessionId === sessionId;

  if (!isTracked) {
    const trackHere = () => {
      trackSession(sessionId);
      void requestLocationPermission();
    };
    const action = { label: t("track.recordHere"), onPress: trackHere };
    return (
      <Notice
        isFloating
        tone="info"
        icon="cellphone"
        message={t("track.otherPhone")}
        action={action}
      />
    );
  }
  if (status !== "foreground")
    return <LocationNotice isFloating consequence={t("track.missing")} />;
  return (
    <Notice
      isFloating
      tone="warning"
      message={t("track.foregroundOnly")}
      action={{ label: t("track.allowAlways"), onPress: enableBackgroundLocation }}
    />
  );
}
