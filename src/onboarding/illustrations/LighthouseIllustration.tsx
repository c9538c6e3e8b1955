import { Path, Rect } from "react-native-svg";

import { Seascape } from "@/onboarding/illustrations/Seascape";
import { useColors } from "@/theme/theme";

export function LighthouseIllustration() {
  const colors = useColors();
  return (
    <Seascape sunX={262}>
      <Path d="M78 37 L360 -14 V44 Z" fill={colors.sun} opacity={0.22} />
      <Path d="M0 112 C40 100 96 102 122 122 C140 136 160 158 196 170 H0 Z" fill={colors.land} />
      <Path d="M69 48 H87 L93 112 H63 Z" fill={colors.onHero} />
      <Path
        d="M67.7 62 H88.3 L89.6 76 H66.4 Z M65.1 90 H90.9 L92.1 102 H63.9 Z"
        fill={colors.primary}
      />
      <Rect x={71} y={30} width={14} height={15} fill={colors.sun} />
      <Path
        d="M67 31 L78 19 L89 31 Z M65 44 H91 V49 H65 Z M59 110 H97 V115 H59 Z"
        fill={colors.text}
      />
      <Path
        d="M166 66 q7 -7 13 0 q6 -7 13 0 M194 82 q5 -5 9 0 q4 -5 9 0"
        stroke={colors.text}
        strokeWidth={1.8}
        strokeLinecap="round"
        fill="none"
      />
    </Seascape>
  );
}
