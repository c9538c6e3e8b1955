import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/theme/theme";
import { Icon, type IconName } from "@/ui/Icon";

interface Props {
  color: string;
  icon?: IconName;
  size?: number;
  hasHalo?: boolean;
  children?: ReactNode;
}

const HALO_SCALE = 1.9;

export function ChartPinSymbol({ color, icon, size = 30, hasHalo = false, children }: Props) {
  const borderColor = useColors().card;
  const haloSize = size * HALO_SCALE;
  return (
    <>
      {hasHalo && (
        <View
          style={[styles.halo, { width: haloSize, height: haloSize, backgroundColor: color }]}
        />
      )}
      <View
        style={[styles.disc, { width: size, height: size, backgroundColor: color, borderColor }]}
      >
        {icon && <Icon name={icon} size={Math.round(size * 0.58)} color="onAccent" />}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  halo: { position: "absolute", borderRadius: "50%", opacity: 0.24 },
  disc: { alignItems: "center", justifyContent: "center", borderRadius: "50%", borderWidth: 2 },
});
