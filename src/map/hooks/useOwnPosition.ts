import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import type { Position } from "@/map/camera";
import { getServices } from "@/services/services";
import { showToast } from "@/ui/Toast";

/** Follows the position while the screen is focused. It asks for permission only on request. */
export function useOwnPosition() {
  const { t } = useTranslation(["map", "common"]);
  const isFocused = useIsFocused();
  const [ownPosition, setOwnPosition] = useState<Position | null>(null);
  const [hasPermission, setHasPermission] = useState(false);

  useEffect(() => {
    void getServices()
      .location.getPermission()
      .then((permission) => setHasPermission(permission === "granted"));
  }, [isFocused]);

  useEffect(() => {
    if (!isFocused || !hasPermission) return;
    // With location services off there is no dot, and `requestPosition` says why.
    const watching = getServices()
      .location.watchFixes(setOwnPosition)
      .catch(() => null);
    return () => void watching.then((stopWatching) => stopWatching?.());
  }, [isFocused, hasPermission]);

  async function offerSystemSettings(): Promise<void> {
    const isConfirmed = await getServices().dialogs.requestConfirmation({
      title: t("locate.deniedTitle"),
      message: t("locate.deniedMessage"),
      confirmLabel: t("common:actions.openSystemSettings"),
      cancelLabel: t("common:actions.cancel"),
    });
    if (isConfirmed) await Linking.openSettings();
  }

  async function requestPosition(): Promise<Position | null> {
    const { location } = getServices();
    const permission = await location.requestPermission();
    setHasPermission(permission === "granted");
    if (permission === "denied") await offerSystemSettings();
    if (permission !== "granted") return null;
    const fix = await location.getCurrentFix().catch(() => null);
    if (fix) setOwnPosition(fix);
    else showToast(t("locate.failed"), "warning");
    return fix;
  }

  return { ownPosition: hasPermission ? ownPosition : null, requestPosition };
}
