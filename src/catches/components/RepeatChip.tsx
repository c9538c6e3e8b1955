import { millisecondsInHour } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatInstant } from "@/catches/catchTime";
import { selectCatchesAround } from "@/catches/queries";
import { useLiveQuery } from "@/database/useLiveQuery";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { useCurrentTime } from "@/state/useCurrentTime";
import { SIZE } from "@/theme/metrics";
import { Chip } from "@/ui/Chip";

const MAX_AGE_MS = 2 * millisecondsInHour;

/** Offers the latest catch again, while a shoal may still be there. */
export function RepeatChip({ onPress }: { onPress: (catchId: string) => void }) {
  const { t } = useTranslation("catches");
  const { getSpeciesName } = useCatalogueNames();
  const currentTime = useCurrentTime();
  const latest = useLiveQuery(selectCatchesAround, formatInstant(currentTime)).data?.at(0);
  if (!latest?.species || currentTime - Date.parse(latest.time) > MAX_AGE_MS) return null;
  return (
    <Chip
      isFloating
      icon="repeat"
      label={t("camera.repeat", { species: getSpeciesName(latest.species) })}
      style={styles.chip}
      onPress={() => onPress(latest.id)}
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: "center", minHeight: SIZE.button },
});
