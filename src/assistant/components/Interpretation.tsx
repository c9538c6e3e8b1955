import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Answer } from "@/api/generated";
import { isUnderstood } from "@/assistant/conversation";
import { useIntentLabels } from "@/assistant/hooks/useIntentLabels";
import { joinTexts } from "@/i18n/joinTexts";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Text } from "@/ui/Text";

/** What the server understood, and each way in which the answer differs from the question. */
export function Interpretation({ answer }: { answer: Answer }) {
  const { t } = useTranslation("assistant");
  const styles = useStyles();
  const { formatDate } = useTimeFormatter();
  const { card, understood, unknownWords, lastDate } = answer;
  const labels = useIntentLabels(understood);
  if (answer.refusal === "not_understood") return null;

  const hasOtherTackle = (["bait", "technique"] as const).some(
    (name) => card && understood[name] && understood[name] !== card.technique[name],
  );
  const caveats = [
    unknownWords.length > 0 && t("understood.unknownWords", { words: unknownWords.join(", ") }),
    lastDate &&
      understood.dates.some((date) => date > lastDate) &&
      t("understood.lastDate", { date: formatDate(lastDate, "full") }),
    hasOtherTackle && card?.window.result !== "no" && t("understood.otherTackle"),
  ].filter(Boolean);

  return (
    <View style={styles.box}>
      {isUnderstood(answer) && (
        <Text variant="caption" color="textMuted">
          {t("understood.label")}{" "}
          <Text variant="label">{joinTexts(labels) || t("understood.anything")}</Text>
        </Text>
      )}
      {caveats.length > 0 && (
        <Text variant="label" color="warning">
          {caveats.join(" ")}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.inset,
    backgroundColor: colors.background,
  },
}));
