import { useTranslation } from "react-i18next";

import type { Level } from "@/api/generated";
import { OptionList } from "@/ui/OptionList";

const LEVELS = [
  { value: "beginner", icon: "hook" },
  { value: "intermediate", icon: "fish" },
  { value: "expert", icon: "trophy-outline" },
] as const;

export function LevelOptions(props: { value: Level; onChange: (level: Level) => void }) {
  const { t } = useTranslation("account");
  const options = LEVELS.map(({ value, icon }) => ({
    value,
    icon,
    label: t(`levels.${value}.label`),
    description: t(`levels.${value}.description`),
  }));
  return <OptionList options={options} {...props} />;
}
