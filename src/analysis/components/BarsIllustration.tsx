import { Rect } from "react-native-svg";

import { useColors } from "@/theme/theme";
import { SeaIllustration } from "@/ui/SeaIllustration";

const BAR_HEIGHTS = [48, 76, 108];

/** One bar per required trip. The first `filledCount` are solid. */
export function BarsIllustration({ filledCount }: { filledCount: number }) {
  const colors = useColors();
  return (
    <SeaIllustration>
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={46 + index * 38}
          y={156 - height}
          width={28}
          height={height}
          rx={8}
          fill={index < filledCount ? colors.primary : colors.card}
          stroke={colors.text}
          strokeWidth={2.5}
          strokeDasharray={index < filledCount ? undefined : "6 5"}
        />
      ))}
    </SeaIllustration>
  );
}
