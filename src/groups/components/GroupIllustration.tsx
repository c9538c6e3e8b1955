import { Circle, G, Path } from "react-native-svg";

import { useColors } from "@/theme/theme";
import { SeaIllustration } from "@/ui/SeaIllustration";

const ANGLER_OFFSETS = [0, 34, 68];

/** Three anglers on a pier. */
export function GroupIllustration({ size }: { size: number }) {
  const colors = useColors();
  const stroke = { fill: "none", stroke: colors.text, strokeLinecap: "round" } as const;
  return (
    <SeaIllustration size={size}>
      <Path d="M0 126h128v8h-8v44h-7v-44H76v50h-7v-50H32v50h-7v-50H0z" fill={colors.text} />
      {ANGLER_OFFSETS.map((offset) => (
        <G key={offset} transform={`translate(${offset} 0)`}>
          <Circle cx={34} cy={88} r={6} fill={colors.text} />
          <Path d="M27 127v-23a7 8 0 0 1 14 0v23z" fill={colors.text} />
          <Path d="M40 110Q50 66 76 46" strokeWidth={2} {...stroke} />
        </G>
      ))}
      <Path d="M144 46q18 46 20 100" strokeWidth={1} {...stroke} />
      <Circle cx={164} cy={147} r={3.5} fill={colors.card} />
    </SeaIllustration>
  );
}
