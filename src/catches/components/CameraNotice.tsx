import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Notice } from "@/ui/Notice";

export type CameraProblem = "denied" | "failed";

export function CameraNotice({ problem }: { problem: CameraProblem }) {
  const { t } = useTranslation(["catches", "common"]);
  const settingsAction = {
    label: t("common:actions.openSystemSettings"),
    onPress: () => void Linking.openSettings(),
  };
  return (
    <Notice
      tone="info"
      icon="camera-off-outline"
      message={t(`camera.${problem}`)}
      action={problem === "denied" ? settingsAction : undefined}
    />
  );
}
