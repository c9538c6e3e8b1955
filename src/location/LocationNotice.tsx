import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { requestLocationPermission, updateLocationFeed } from "@/location/locationFeed";
import { useFeedStatus } from "@/location/useLocationFeed";
import { getServices } from "@/services/services";
import { Notice } from "@/ui/Notice";

async function enableLocation(): Promise<void> {
  if ((await getServices().location.getPermission()) === "denied") await Linking.openSettings();
  else await requestLocationPermission();
}

interface Props {
  /** Names what does not work without fixes. */
  consequence: string;
  isFloating?: boolean;
}

/** Says why there are no fixes. */
export function LocationNotice({ consequence, isFloating }: Props) {
  const { t } = useTranslation(["sessions", "common"]);
  const status = useFeedStatus();
  if (status !== "noPermission" && status !== "unavailable") return null;
  const action =
    status === "noPermission"
      ? { label: t("location.allow"), onPress: enableLocation }
      : { label: t("common:actions.retry"), onPress: () => updateLocationFeed() };
  return (
    <Notice
      tone="warning"
      icon="crosshairs-off"
      title={t(`location.${status}`)}
      message={consequence}
      action={action}
      isFloating={isFloating}
    />
  );
}
