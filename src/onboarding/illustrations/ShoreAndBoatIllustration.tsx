import { Circle, G, Path } from "react-native-svg";

import { Seascape } from "@/onboarding/illustrations/Seascape";
import { useColors } from "@/theme/theme";

export function ShoreAndBoatIllustration() {
  const colors = useColors();
  const boat = (
    <G transform="rotate(-3 280 120)">
      <Path d="M274 76 V58" stroke={colors.text} strokeWidth={2} strokeLinecap="round" />
      <Path d="M259 108 L265 79 H293 V108 Z" fill={colors.onHero} />
      <Path d="M268 85 H277 V95 H266 Z M281 85 H289 V95 H281 Z" fill={colors.waveDeep} />
      <Path d="M260 75 H297 V80 H260 Z" fill={colors.text} />
      <Path d="M228 100 Q270 110 326 108 L320 140 H252 Q236 124 228 100 Z" fill={colors.primary} />
      <Path d="M236 111 Q274 118 324 116" stroke={colors.onHero} strokeWidth={2} fill="none" />
    </G>
  );
  return (
    <Seascape sunX={178} middleground={boat}>
      <Path d="M0 124 C44 122 96 142 140 170 H0 Z" fill={colors.land} />
      <G stroke={colors.text} strokeLinecap="round" fill="none">
        <Path d="M40 150 C48 96 70 48 112 24" strokeWidth={3.2} />
        <Path d="M112 24 C118 70 132 104 150 122" strokeWidth={1} />
      </G>
      <Circle cx={50} cy={128} r={5.5} fill={colors.text} />
      <Circle cx={150} cy={123} r={4} fill={colors.danger} />
    </Seascape>
  );
}
