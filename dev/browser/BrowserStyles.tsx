import { useColors, useThemeName } from "@/theme/theme";

/** react-native-web ignores `thumbColor` on a switch that is on. */
export function BrowserStyles() {
  const colors = useColors();
  const thumbColor = useThemeName() === "night" ? colors.background : colors.onHero;
  const rule = `background-color: ${thumbColor} !important; box-shadow: 0 0 2px black`;
  return <style>{`div:has(+ input[role="switch"]:checked) { ${rule} }`}</style>;
}
