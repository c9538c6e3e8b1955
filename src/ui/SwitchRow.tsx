import { Switch } from "react-native";

import { useColors, useThemeName } from "@/theme/theme";
import { ListRow, type ListRowProps } from "@/ui/ListRow";

interface Props extends Pick<ListRowProps, "title" | "subtitle" | "icon"> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: Props) {
  const colors = useColors();
  const isNight = useThemeName() === "night";
  const nightThumbColor = value ? colors.background : colors.textMuted;
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          thumbColor={isNight ? nightThumbColor : colors.onHero}
          trackColor={{ false: isNight ? colors.border : colors.textMuted, true: colors.primary }}
        />
      }
    />
  );
}
