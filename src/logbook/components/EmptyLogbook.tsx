import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Circle, Path } from "react-native-svg";

import { StartSessionButton } from "@/sessions/components/StartSessionButton";
import { useColors } from "@/theme/theme";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { SeaIllustration } from "@/ui/SeaIllustration";

export function EmptyLogbook() {
  const { t } = useTranslation("logbook");
  const colors = useColors();
  const stroke = { fill: "none", stroke: colors.text, strokeLinecap: "round" } as const;
  const picture = (
    <SeaIllustration size={180}>
      <Path d="M0 152q62 6 108 48H0z" fill={colors.land} />
      <Path d="M40 174Q50 72 111 44" strokeWidth={3.5} {...stroke} />
      <Path d="M111 44q14 62 49 94" strokeWidth={1} {...stroke} />
      <Circle cx={49} cy={151} r={5.5} fill={colors.text} />
    </SeaIllustration>
  );
  return (
    <EmptyState picture={picture} title={t("empty.title")} message={t("empty.message")}>
      <StartSessionButton />
      <Button
        variant="text"
        label={t("add.pastTrip")}
        onPress={() => router.push("/sessions/edit")}
      />
    </EmptyState>
  );
}
