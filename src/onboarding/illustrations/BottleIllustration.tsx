import { G, Path, Rect } from "react-native-svg";

import { Seascape } from "@/onboarding/illustrations/Seascape";
import { useColors } from "@/theme/theme";

export function BottleIllustration() {
  const colors = useColors();
  const bottle = (
    <G transform="translate(150 110) rotate(-28)">
      <Rect x={62} y={-6} width={16} height={12} rx={3} fill={colors.coastline} />
      <Path
        d="M-44 -24 H18 C32 -24 34 -9 44 -9 H68 V9 H44 C34 9 32 24 18 24 H-44 q-10 0 -10 -10 V-14 q0 -10 10 -10 Z"
        fill={colors.card}
        stroke={colors.text}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Rect x={-40} y={-11} width={58} height={22} rx={5} fill={colors.sun} />
      <Rect x={-14} y={-11} width={6} height={22} fill={colors.primary} />
    </G>
  );
  return <Seascape sunX={276} middleground={bottle} />;
}
