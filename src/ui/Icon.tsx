import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps } from "react";

import type { ColorName } from "@/theme/palettes";
import { useColors } from "@/theme/theme";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 24, color = "text" }: Props) {
  return <MaterialCommunityIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
