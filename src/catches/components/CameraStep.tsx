import { useQuery } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import type { CameraProblem } from "@/catches/components/CameraNotice";
import { RepeatChip } from "@/catches/components/RepeatChip";
import type { Photo, ViewfinderHandle } from "@/services/camera";
import { getServices } from "@/services/services";
import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import { createThemedStyles, useColors } from "@/theme/theme";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { closeScreen } from "@/ui/navigation";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { useLocalAction } from "@/ui/useLocalAction";

interface Props {
  onPhoto: (photo: Photo) => Promise<void>;
  onSkip: (repeatId?: string) => void;
  onUnavailable: (problem: CameraProblem) => void;
}

const SHUTTER_SIZE = 84;

export function CameraStep({ onPhoto, onSkip, onUnavailable }: Props) {
  const { t } = useTranslation(["catches", "common"]);
  const [styles, colors] = [useStyles(), useColors()];
  const { camera } = getServices();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { data: isGranted } = useQuery({
    queryKey: ["cameraPermission"],
    queryFn: async () => {
      const permission = await camera.requestPermission();
      if (permission !== "granted") onUnavailable("denied");
      return permission === "granted";
    },
    networkMode: "always",
    gcTime: 0,
    staleTime: Infinity,
  });
  const capture = useLocalAction(async (source: "camera" | "gallery") => {
    const photo = await (source === "camera"
      ? viewfinderRef.current?.takePhoto()
      : camera.pickPhoto());
    if (photo) await onPhoto(photo);
  });

  const renderSideButton = (
    icon: "image-outline" | "camera-off-outline",
    label: string,
    onPress: () => void,
  ) => (
    <Touchable style={styles.sideButton} disabled={capture.isPending} onPress={onPress}>
      <Icon name={icon} size={28} />
      <Text variant="label" align="center">
        {label}
      </Text>
    </Touchable>
  );

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.viewfinder}>
        {isGranted && (
          <camera.Viewfinder
            ref={viewfinderRef}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
            onError={() => onUnavailable("failed")}
          />
        )}
        <View style={styles.topRow}>
          <IconButton
            isFloating
            icon="close"
            label={t("common:actions.close")}
            onPress={closeScreen}
          />
          <IconButton
            isFloating
            icon={isTorchOn ? "flashlight" : "flashlight-off"}
            label={t("camera.torch")}
            aria-selected={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        <RepeatChip onPress={onSkip} />
      </View>
      <View style={styles.controls}>
        {renderSideButton("image-outline", t("camera.gallery"), () => capture.mutate("gallery"))}
        <Touchable
          aria-label={t("camera.shutter")}
          style={styles.shutter}
          disabled={!isReady || capture.isPending}
          onPress={() => capture.mutate("camera")}
        >
          {capture.isPending ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon name="camera" size={36} color="primary" />
          )}
        </Touchable>
        {renderSideButton("camera-off-outline", t("camera.skip"), () => onSkip())}
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  viewfinder: {
    flex: 1,
    justifyContent: "space-between",
    margin: SPACING.sm,
    padding: SPACING.md,
    overflow: "hidden",
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.heroTop,
  },
  topRow: { flexDirection: "row", justifyContent: "space-between" },
  controls: { flexDirection: "row", alignItems: "center", padding: SPACING.lg },
  sideButton: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    minHeight: SIZE.buttonLarge,
  },
  shutter: {
    alignItems: "center",
    justifyContent: "center",
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 5,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
