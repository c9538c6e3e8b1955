import { useColors } from "@/theme/theme";

/** react-native-web ignores `thumbColor` on a switch that is on. */
export function BrowserStyles() {
  const rule = `background-color: ${useColors().onHero} !important; box-shadow: 0 0 2px black`;
  return <style>{`div:has(+ input[role="switch"]:checked) { ${rule} }`}</style>;
}
