import { ScrollView, useWindowDimensions } from "react-native";

import { useIsPro } from "@/account/accountState";
import type { Verdict } from "@/api/generated";
import { useFormatters } from "@/forecast/hooks/useFormatters";
import { getVerdictTone, isDayLocked, isDayOver } from "@/forecast/verdictDays";
import { capitalizeText } from "@/i18n/timeFormatter";
import { openPaywall } from "@/subscription/openPaywall";
import { MAX_BAR_FONT_SCALE, SIZE, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { TONES } from "@/theme/tones";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { UNKNOWN_VALUE } from "@/units/unitFormatter";

interface Props {
  /** Starts with today. */
  verdicts: Verdict[];
  selectedDate: string;
  isStale: boolean;
  currentTime: number;
  /** A locked day opens the Paywall instead. */
  onSelect: (date: string) => void;
}

const GAP = 3;

export function DayChips({ verdicts, selectedDate, isStale, currentTime, onSelect }: Props) {
  const { t, time } = useFormatters();
  const styles = useStyles();
  const isPro = useIsPro();
  // With more than a week, a cut-off chip shows that the row scrolls.
  const visibleCount = verdicts.length > 7 ? 6.2 : 7;
  const rowWidth = useWindowDimensions().width - 2 * SPACING.lg + GAP;
  const minWidth = Math.max(SIZE.touchTarget, rowWidth / visibleCount - GAP);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {verdicts.map((verdict, index) => {
        const { date, score } = verdict;
        const isLocked = isDayLocked(index, isPro);
        const isOver = isDayOver(verdict, currentTime);
        const { color, icon } = TONES[isOver ? "neutral" : getVerdictTone(verdict.result, isStale)];
        const day = time.formatDate(date, "full");
        const result = t(`results.${verdict.result}`);
        const label = t(isLocked ? "chip.locked" : "chip.label", { day, result, score });
        const statusIcon = isOver ? "weather-night" : icon;
        return (
          <Touchable
            key={date}
            testID={`day-chip-${index + 1}`}
            aria-label={isOver ? `${day}: ${t("headline.dayOver")}` : label}
            aria-selected={date === selectedDate}
            style={[styles.chip, { minWidth }, date === selectedDate && styles.selectedChip]}
            onPress={() => (isLocked ? openPaywall("forecast") : onSelect(date))}
          >
            <Text
              variant="label"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {index === 0
                ? t("home.today")
                : capitalizeText(time.formatDate(date, "shortWeekday")).slice(0, 3)}
            </Text>
            <Text variant="section" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {isOver ? UNKNOWN_VALUE : score}
            </Text>
            <Icon
              name={isLocked ? "lock" : statusIcon}
              size={15}
              color={isLocked ? "textMuted" : color}
            />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroll: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  row: { gap: GAP, paddingHorizontal: SPACING.lg },
  chip: {
    alignItems: "center",
    paddingVertical: 7,
    paddingHorizontal: 2,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.primary },
}));
