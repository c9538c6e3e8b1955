import { useTranslation } from "react-i18next";

import type { Answer } from "@/api/generated";
import { Interpretation } from "@/assistant/components/Interpretation";
import { TripActions } from "@/assistant/components/TripActions";
import { TripDetails } from "@/assistant/components/TripDetails";
import { TripWindow } from "@/assistant/components/TripWindow";
import { openPaywall } from "@/subscription/openPaywall";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";

export function AnswerView({ answer }: { answer: Answer }) {
  const { t } = useTranslation("assistant");
  const { card, refusal } = answer;
  const isTrip = card && card.window.result !== "no";

  return (
    <Card testID="answer">
      <Interpretation answer={answer} />
      {card && <TripWindow card={card} label={t("card.bestWindow")} />}
      {isTrip && <TripDetails card={card} hasTechnique />}
      {isTrip && <TripActions card={card} />}
      {refusal && <Text>{t(`refusals.${refusal}`)}</Text>}
      {refusal && answer.usage.limit !== null && (
        <Text variant="caption" color="textMuted">
          {t("notCounted")}
        </Text>
      )}
      {refusal === "date_needs_pro" && (
        <Button label={t("limit.upgrade")} onPress={() => openPaywall("forecast")} />
      )}
    </Card>
  );
}
