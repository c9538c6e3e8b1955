import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useHomeArea } from "@/account/accountState";
import type { Position } from "@/map/camera";
import { PositionPickerModal } from "@/map/components/PositionPickerModal";
import { formatCoordinates } from "@/spots/coordinates";
import { ListRow } from "@/ui/ListRow";

interface Props {
  position: Position | null;
  onChange: (position: Position) => void;
}

const PICKER_ZOOM = 12;

export function PositionRow({ position, onChange }: Props) {
  const { t } = useTranslation("catches");
  const { lat, lon } = useHomeArea();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t("fields.lat")}
        subtitle={position ? formatCoordinates(position) : undefined}
        value={position ? undefined : t("chooseOnMap")}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PositionPickerModal
          title={t("fields.lat")}
          initialPosition={position ?? { lat, lon }}
          initialZoom={PICKER_ZOOM}
          onPick={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
