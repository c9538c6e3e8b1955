import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useLiveQuery } from "@/database/useLiveQuery";
import { selectIssues } from "@/logbook/syncIssues";
import { Notice } from "@/ui/Notice";

export function ReviewNotice() {
  const { t } = useTranslation("logbook");
  const count = useLiveQuery(selectIssues).data?.length;
  if (!count) return null;
  const action = { label: t("review.open"), onPress: () => router.push("/logbook/review") };
  return <Notice tone="warning" message={t("review.notice", { count })} action={action} />;
}
