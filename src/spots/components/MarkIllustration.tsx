import { Ellipse, Path } from "react-native-svg";

import { useColors } from "@/theme/theme";
import { SeaIllustration } from "@/ui/SeaIllustration";

export function MarkIllustration() {
  const colors = useColors();
  return (
    <SeaIllustration size={180}>
      <Ellipse cx={84} cy={152} rx={30} ry={8} fill="none" stroke={colors.card} strokeWidth={2.5} />
      <Path
        d="M84 152C70 128 50 108 50 84a34 34 0 0 1 68 0c0 24-20 44-34 68z"
        fill={colors.primary}
        stroke={colors.card}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path
        d="M84 65l5.3 12.2 13.2 1.3-10 8.8 2.9 13L84 93.5l-11.4 6.8 2.9-13-10-8.8 13.2-1.3z"
        fill={colors.card}
      />
    </SeaIllustration>
  );
}
