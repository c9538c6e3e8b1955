import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useHomeArea } from "@/account/accountState";
import type { Position } from "@/map/camera";
import { PositionPickerModal } from "@/map/components/PositionPickerModal";
import { ListRow } from "@/ui/ListRow";

interface Props {
  position: Position | null;
  onChange: (position: Position) => void;
}

export function formatPosition({ lat, lon }: Position): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}

export function PositionRow({ position, onChange }: Props) {
  const { t } = useTranslation("catches");
  const { lat, lon } = useHomeArea();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t("fields.lat")}
        value={position ? formatPosition(position) : t("chooseOnMap")}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PositionPickerModal
          title={t("fields.lat")}
          initialPosition={position ?? { lat, lon }}
          onPick={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
