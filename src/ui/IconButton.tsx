import { StyleSheet } from "react-native";

import { FLOATING_SHADOW, RADIUS, SIZE } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { useColors } from "@/theme/theme";
import { Icon, type IconName } from "@/ui/Icon";
import { Touchable, type TouchableProps } from "@/ui/Touchable";

interface Props extends TouchableProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
  /** Adds a shadow, for use over the map or a photo. */
  isFloating?: boolean;
}

export function IconButton({
  icon,
  label,
  color = "text",
  fill = "card",
  size = SIZE.touchTarget,
  isFloating = false,
  style,
  ...props
}: Props) {
  const backgroundColor = useColors()[fill];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor },
        isFloating && styles.floating,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.52)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
  floating: { boxShadow: FLOATING_SHADOW },
});
