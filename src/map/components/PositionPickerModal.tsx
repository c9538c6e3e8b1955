import { useState } from "react";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import type { Position } from "@/map/camera";
import { PositionPicker } from "@/map/components/PositionPicker";
import { Button } from "@/ui/Button";
import { ModalScreen } from "@/ui/ModalScreen";

interface Props {
  title: string;
  initialPosition: Position;
  initialZoom?: number;
  onPick: (position: Position) => void;
  /** Also called after `onPick`. */
  onClose: () => void;
}

export function PositionPickerModal({ title, onPick, onClose, ...pickerProps }: Props) {
  const { t } = useTranslation();
  const [position, setPosition] = useState(pickerProps.initialPosition);

  function confirmPosition(): void {
    onPick({ lat: position.lat, lon: position.lon });
    onClose();
  }

  return (
    <ModalScreen
      title={title}
      isScrollable={false}
      onClose={onClose}
      footer={<Button label={t("actions.done")} onPress={confirmPosition} />}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <PositionPicker {...pickerProps} onChange={setPosition} />
      </GestureHandlerRootView>
    </ModalScreen>
  );
}
