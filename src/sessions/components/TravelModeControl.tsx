import { useTranslation } from "react-i18next";

import type { TravelMode } from "@/api/generated";
import { SegmentedControl } from "@/ui/SegmentedControl";

interface Props {
  value: TravelMode;
  onChange: (mode: TravelMode) => void;
}

export function TravelModeControl(props: Props) {
  const { t } = useTranslation("guidance");
  return (
    <SegmentedControl
      label={t("mode.label")}
      options={[
        { value: "foot", label: t("mode.foot"), icon: "walk" },
        { value: "boat", label: t("mode.boat"), icon: "sail-boat" },
      ]}
      {...props}
    />
  );
}
