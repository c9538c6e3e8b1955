import { useTranslation } from "react-i18next";

import { describeError } from "@/api/errors";
import { TripActions } from "@/assistant/components/TripActions";
import { TripDetails } from "@/assistant/components/TripDetails";
import { TripWindow } from "@/assistant/components/TripWindow";
import { MethodDetails } from "@/coach/components/MethodDetails";
import { useNextTrip } from "@/coach/hooks/useNextTrip";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { Notice } from "@/ui/Notice";
import { Skeleton } from "@/ui/Skeleton";

export function NextTrip() {
  const { t } = useTranslation(["coach", "assistant", "common"]);
  const { query, card } = useNextTrip();

  if (card) {
    return (
      <Card testID="next-trip">
        <TripWindow card={card} label={t("next.title")} />
        <TripDetails card={card} />
        <Divider />
        <MethodDetails method={card.technique} label={t("next.rigAndBait")} />
        <TripActions card={card} />
      </Card>
    );
  }
  if (query.isPaused) {
    return <Notice tone="info" icon="cloud-off-outline" message={t("next.offline")} />;
  }
  if (query.isFetching) return <Skeleton heights={[320]} />;
  if (query.error) {
    const action = { label: t("common:actions.retry"), onPress: () => void query.refetch() };
    return <Notice tone="info" message={describeError(query.error)} action={action} />;
  }
  const refusal = query.data?.refusal;
  return (
    <Notice tone="info" message={refusal ? t(`assistant:refusals.${refusal}`) : t("next.none")} />
  );
}
