import { skipToken, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { roundPosition } from "@/account/areaQueries";
import { AreaLookupNotice } from "@/account/components/AreaLookupNotice";
import { type Area, getNearestArea } from "@/api/generated";
import type { Position } from "@/map/camera";
import { PositionPicker } from "@/map/components/PositionPicker";
import { SPACING } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";

interface Props {
  initialPosition: Position | null;
  onSelect: (area: Area) => void;
}

export function AreaMapPicker({ initialPosition, onSelect }: Props) {
  const { t } = useTranslation("account");
  const [position, setPosition] = useState<Position | null>(null);
  const lookup = useQuery({
    queryKey: ["nearestArea", position],
    queryFn: position ? async () => (await getNearestArea({ query: position })).data : skipToken,
    networkMode: "always",
  });
  const area = lookup.data;

  return (
    <Screen
      title={t("area.pickOnMap")}
      isScrollable={false}
      footer={
        <Button
          label={area ? t("area.choose", { name: area.name }) : t("area.confirmPosition")}
          disabled={!position}
          isLoading={lookup.isFetching}
          onPress={() => (area ? onSelect(area) : lookup.refetch())}
        />
      }
    >
      <PositionPicker
        initialPosition={initialPosition}
        onChange={(center) => setPosition(roundPosition(center))}
      />
      <View style={styles.notice}>
        {!position && <Notice tone="info" icon="gesture-swipe" message={t("area.moveMap")} />}
        <AreaLookupNotice nearestArea={area} error={lookup.error} />
      </View>
    </Screen>
  );
}

// The notice floats, because resizing the map would move its centre.
const styles = StyleSheet.create({
  notice: { position: "absolute", top: SPACING.md, left: SPACING.lg, right: SPACING.lg },
});
