import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/Button";

type Props = { areaId: string; spotId?: string; spotName?: string; start: string; end: string };

export function PlanWindowButton(params: Props) {
  const { t } = useTranslation("sessions");
  return (
    <Button
      variant="secondary"
      icon="calendar-plus"
      label={t("plan.title")}
      onPress={() => router.push({ pathname: "/sessions/plan", params })}
    />
  );
}
