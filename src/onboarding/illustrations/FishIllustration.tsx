import { Circle, G, Path } from "react-native-svg";

import { Seascape } from "@/onboarding/illustrations/Seascape";
import { useColors } from "@/theme/theme";

const FISH_TRANSFORMS = [
  "translate(52 132) scale(0.55)",
  "translate(122 116) scale(0.9)",
  "translate(228 126) scale(1.45)",
];

export function FishIllustration() {
  const colors = useColors();
  return (
    <Seascape sunX={84} horizonY={58}>
      {FISH_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path
            d="M-8 -11 L0 -21 L13 -13 Z M-4 11 L-2 19 L8 12 Z M-22 0 L-38 -13 Q-33 0 -38 13 Z"
            fill={colors.waveLight}
          />
          <Path d="M-27 0 C-10 -18 20 -18 36 0 C20 17 -10 17 -27 0 Z" fill={colors.onHero} />
          <Path d="M17 -7 Q12 0 17 7" stroke={colors.waveLight} strokeWidth={1.6} fill="none" />
          <Circle cx={25} cy={-2} r={2} fill={colors.heroTop} />
        </G>
      ))}
      <Path
        d="M312 -130 V118 a7 7 0 1 1 -14 0 v-4 l4 4"
        stroke={colors.text}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Seascape>
  );
}
