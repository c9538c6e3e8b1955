import { useState } from "react";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { useHomeArea } from "@/account/accountState";
import type { Position } from "@/map/camera";
import { PositionPicker } from "@/map/components/PositionPicker";
import { Button } from "@/ui/Button";
import { ListRow } from "@/ui/ListRow";
import { ModalScreen } from "@/ui/ModalScreen";

interface Props {
  position: Position | null;
  onChange: (position: Position) => void;
}

export function formatPosition({ lat, lon }: Position): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}

export function PositionRow({ position, onChange }: Props) {
  const { t } = useTranslation(["catches", "common"]);
  const { lat, lon } = useHomeArea();
  const initialPosition = position ?? { lat, lon };
  // Null while the picker is closed.
  const [pickedPosition, setPickedPosition] = useState<Position | null>(null);
  return (
    <>
      <ListRow
        title={t("fields.lat")}
        value={position ? formatPosition(position) : t("chooseOnMap")}
        onPress={() => setPickedPosition(initialPosition)}
      />
      {pickedPosition && (
        <ModalScreen
          title={t("fields.lat")}
          isScrollable={false}
          onClose={() => setPickedPosition(null)}
          footer={
            <Button
              label={t("common:actions.done")}
              onPress={() => {
                onChange(pickedPosition);
                setPickedPosition(null);
              }}
            />
          }
        >
          {/* On Android a modal is outside the app's gesture root. */}
          <GestureHandlerRootView>
            <PositionPicker initialPosition={initialPosition} onChange={setPickedPosition} />
          </GestureHandlerRootView>
        </ModalScreen>
      )}
    </>
  );
}
