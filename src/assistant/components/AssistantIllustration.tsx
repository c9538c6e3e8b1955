import { useWindowDimensions } from "react-native";
import { Circle, Path } from "react-native-svg";

import { useColors } from "@/theme/theme";
import { SeaIllustration } from "@/ui/SeaIllustration";

/** Below this height the full size would push the example questions out of view. */
const COMPACT_WINDOW_HEIGHT = 720;

/** A fish in a speech bubble, over the sea. */
export function AssistantIllustration() {
  const colors = useColors();
  const size = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? 80 : 124;
  return (
    <SeaIllustration size={size}>
      <Path
        d="M66 56h68a22 22 0 0 1 22 22v18a22 22 0 0 1-22 22H88l-24 20l3-20a22 22 0 0 1-23-22V78a22 22 0 0 1 22-22Z"
        fill={colors.card}
      />
      <Path
        d="M80 87C94 66 122 68 138 87C122 106 94 108 80 87L63 100Q68 87 63 74Z"
        fill={colors.primary}
      />
      <Circle cx={124} cy={84} r={3} fill={colors.card} />
    </SeaIllustration>
  );
}
