import { useTranslation } from "react-i18next";

import { updateProfile } from "@/account/profile";
import { Card } from "@/ui/Card";
import { Screen } from "@/ui/Screen";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Text } from "@/ui/Text";
import { type Quantity, UNITS } from "@/units/quantities";
import { setUnits, unitChoicesState } from "@/units/unitChoices";
import { useUnitFormatter } from "@/units/unitFormatter";

const QUANTITIES = Object.keys(UNITS) as Quantity[];

function changeUnit(quantity: Quantity, unit: string): void {
  setUnits({ [quantity]: unit });
  updateProfile({ units: { ...unitChoicesState } });
}

export function UnitsScreen() {
  const { t } = useTranslation(["settings", "common"]);
  const { choices } = useUnitFormatter();
  return (
    <Screen title={t("display.units")}>
      {QUANTITIES.map((quantity) => (
        <Card key={quantity}>
          <Text variant="strong">{t(`quantities.${quantity}`)}</Text>
          <SegmentedControl<string>
            label={t(`quantities.${quantity}`)}
            fill="primaryContainer"
            options={Object.entries(UNITS[quantity]).map(([value, { symbol }]) => ({
              value,
              label: value === "kn" ? t("common:knots") : symbol,
            }))}
            value={choices[quantity]}
            onChange={(unit) => changeUnit(quantity, unit)}
          />
        </Card>
      ))}
    </Screen>
  );
}
