import { Circle, Ellipse, Path } from "react-native-svg";

import { Seascape } from "@/onboarding/illustrations/Seascape";
import { useColors } from "@/theme/theme";

export function HeadlandIllustration() {
  const colors = useColors();
  return (
    <Seascape sunX={92}>
      <Path d="M360 92 C310 84 250 98 222 124 C204 140 180 162 140 170 H360 Z" fill={colors.land} />
      <Ellipse cx={268} cy={126} rx={16} ry={4.5} fill={colors.coastline} />
      <Path
        d="M268 125 C252 102 241 88 241 72 a27 27 0 0 1 54 0 C295 88 284 102 268 125 Z"
        fill={colors.primary}
      />
      <Circle cx={268} cy={72} r={10} fill={colors.onAccent} />
    </Seascape>
  );
}
