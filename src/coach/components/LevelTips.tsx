import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useUser } from "@/account/accountState";
import type { Level } from "@/api/generated";
import { LEVELS } from "@/coach/profiles";
import { SPACING } from "@/theme/metrics";
import { Chip } from "@/ui/Chip";
import type { IconName } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";

const TOPICS = [
  ["timing", "clock-outline"],
  ["ground", "map-marker-outline"],
  ["tackle", "hook"],
  ["care", "fish"],
  ["safety", "lifebuoy"],
] as const satisfies [string, IconName][];

export function LevelTips() {
  const { t } = useTranslation(["coach", "account"]);
  const [chosenLevel, setChosenLevel] = useState<Level>();
  const ownLevel = useUser().level;
  const level = chosenLevel ?? ownLevel;

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.chips}
      >
        {LEVELS.map((option) => (
          <Chip
            key={option}
            label={t(`account:levels.${option}.label`)}
            isSelected={option === level}
            onPress={() => setChosenLevel(option)}
          />
        ))}
      </ScrollView>
      <ListSection>
        {TOPICS.map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`tips.${level}.${topic}.title`)}
            subtitle={t(`tips.${level}.${topic}.text`)}
          />
        ))}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
