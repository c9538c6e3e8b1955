import { useTranslation } from "react-i18next";

import { useForecastQueries } from "@/forecast/hooks/useForecastQueries";
import { chooseForecastStyle, useForecastStyle } from "@/forecast/styleChoice";
import { SegmentedControl } from "@/ui/SegmentedControl";

export function StyleSwitch({ areaId }: { areaId: string }) {
  const { t } = useTranslation("forecast");
  const style = useForecastStyle();
  // Caches the other style too, so that the switch works offline.
  useForecastQueries({ areaId, style: style === "shore" ? "boat" : "shore" });
  return (
    <SegmentedControl
      label={t("style.label")}
      options={[
        { value: "shore", label: t("style.shore"), icon: "walk" },
        { value: "boat", label: t("style.boat"), icon: "sail-boat" },
      ]}
      value={style}
      onChange={chooseForecastStyle}
    />
  );
}
