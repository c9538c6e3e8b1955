import { type ReactNode, useId } from "react";
import Svg, { Circle, ClipPath, Defs, G, Path } from "react-native-svg";

import { useColors } from "@/theme/theme";

interface Props {
  size?: number;
  /** SVG shapes in a 200 × 200 box, drawn in front of the sea. */
  children: ReactNode;
}

/** The round seascape that the illustrations of empty states and onboarding share. */
export function SeaIllustration({ size = 200, children }: Props) {
  const colors = useColors();
  const clipId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx={100} cy={100} r={100} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Circle cx={100} cy={100} r={100} fill={colors.primaryContainer} />
        <Circle cx={136} cy={102} r={27} fill={colors.sun} />
        <Path d="M0 121q25-12 50 0t50 0 50 0 50 0v79H0z" fill={colors.waveLight} />
        <Path d="M0 146q33-13 66 0t67-1 67-1v56H0z" fill={colors.waveDeep} />
        {children}
      </G>
    </Svg>
  );
}
