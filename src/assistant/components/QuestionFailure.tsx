import { useTranslation } from "react-i18next";

import { describeError } from "@/api/errors";
import { useFreeUsage } from "@/assistant/hooks/useFreeUsage";
import { isLimitError } from "@/assistant/hooks/useQuestionMutation";
import { openPaywall } from "@/subscription/openPaywall";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";

interface Props {
  error: Error;
  onRetry: () => void;
}

export function QuestionFailure({ error, onRetry }: Props) {
  const { t } = useTranslation(["assistant", "common"]);
  const usage = useFreeUsage();

  if (!isLimitError(error)) {
    const action = { label: t("common:actions.retry"), onPress: onRetry };
    return (
      <Notice tone="info" icon="cloud-off-outline" message={describeError(error)} action={action} />
    );
  }
  // An upgrade or midnight has lifted the limit since the question was refused.
  if (!usage?.isExhausted) {
    return <Button variant="secondary" label={t("limit.askAgain")} onPress={onRetry} />;
  }
  return (
    <Card>
      <Text role="alert" variant="section">
        {t("limit.title")}
      </Text>
      <Text color="textMuted">{t("limit.message")}</Text>
      <Button label={t("limit.upgrade")} onPress={() => openPaywall("assistant")} />
    </Card>
  );
}
