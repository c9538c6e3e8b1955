import { useEffect, useRef, useState } from "react";
import type { View } from "react-native";

import { exportCatchCard } from "@/groups/catchCard";
import { useThemeName } from "@/theme/theme";
import { useLocalAction } from "@/ui/useLocalAction";

/** During an export, `cardThemeName` is "dark" instead of "night", which is too dim for recipients. */
export function useCatchCardExport() {
  const themeName = useThemeName();
  const cardRef = useRef<View>(null);
  const [isExporting, setIsExporting] = useState(false);
  const { mutate } = useLocalAction(() => exportCatchCard(cardRef));

  // The effect runs after the card has rendered in `cardThemeName`.
  useEffect(() => {
    if (isExporting) mutate(undefined, { onSettled: () => setIsExporting(false) });
  }, [isExporting, mutate]);

  return {
    cardRef,
    cardThemeName: isExporting && themeName === "night" ? "dark" : themeName,
    isExporting,
    startExport: () => setIsExporting(true),
  };
}
