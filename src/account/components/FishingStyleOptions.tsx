import { useTranslation } from "react-i18next";

import type { FishingStyle } from "@/api/generated";
import { OptionList } from "@/ui/OptionList";

const FISHING_STYLES = [
  { value: "shore", icon: "lighthouse" },
  { value: "boat", icon: "sail-boat" },
  { value: "both", icon: "swap-horizontal" },
] as const;

interface Props {
  value: FishingStyle;
  onChange: (style: FishingStyle) => void;
}

export function FishingStyleOptions({ value, onChange }: Props) {
  const { t } = useTranslation("account");
  const options = FISHING_STYLES.map((option) => ({
    ...option,
    label: t(`styles.${option.value}.label`),
    description: t(`styles.${option.value}.description`),
  }));
  return <OptionList options={options} value={value} onChange={onChange} />;
}
