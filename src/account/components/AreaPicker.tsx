import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { findAreasNearDevice } from "@/account/areaQueries";
import { AreaList } from "@/account/components/AreaList";
import { AreaLookupNotice } from "@/account/components/AreaLookupNotice";
import { AreaSearchResults } from "@/account/components/AreaSearchResults";
import type { Area } from "@/api/generated";
import { useColors } from "@/theme/theme";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { TextField } from "@/ui/TextField";

interface Props {
  onSelect: (area: Area) => void;
  onOpenMap: () => void;
  /** Shown last, until there are results. */
  children?: ReactNode;
}

/** Finds an area by name, by the device's position or on the map. */
export function AreaPicker({ onSelect, onOpenMap, children }: Props) {
  const { t } = useTranslation("account");
  const colors = useColors();
  const [searchInput, setSearchInput] = useState("");
  const searchText = searchInput.trim();
  const lookup = useMutation({ mutationFn: findAreasNearDevice });

  function locateDevice() {
    setSearchInput("");
    lookup.mutate();
  }

  return (
    <>
      <TextField
        label={t("area.search")}
        isLabelHidden
        icon="magnify"
        value={searchInput}
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        maxLength={100}
        onChangeText={setSearchInput}
      />
      {searchText !== "" && <AreaSearchResults searchText={searchText} onSelect={onSelect} />}
      <ListSection>
        <ListRow
          icon="crosshairs-gps"
          title={t("area.useLocation")}
          trailing={lookup.isPending ? <ActivityIndicator color={colors.primary} /> : undefined}
          disabled={lookup.isPending}
          onPress={locateDevice}
        />
        <ListRow icon="map-outline" title={t("area.pickOnMap")} onPress={onOpenMap} />
      </ListSection>
      {searchText === "" && (
        <>
          <AreaLookupNotice nearestArea={lookup.data?.[0]} error={lookup.error} />
          {lookup.data && (
            <AreaList title={t("area.nearest")} areas={lookup.data} onSelect={onSelect} />
          )}
          {lookup.isIdle && children}
        </>
      )}
    </>
  );
}
