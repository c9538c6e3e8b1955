import { useTranslation } from "react-i18next";

import type { Verdict, VerdictList } from "@/api/generated";
import { Notice } from "@/ui/Notice";

interface Props {
  verdict: Verdict;
  context: Pick<VerdictList, "station" | "isTideNegligible">;
  isStale: boolean;
}

export function VerdictNotices({ verdict, context, isStale }: Props) {
  const { t } = useTranslation("forecast");
  return (
    <>
      {isStale && <Notice tone="warning" message={t("notices.outOfDate")} />}
      {verdict.hasDangerousHours && verdict.result !== "no" && (
        <Notice tone="danger" message={t("notices.dangerousHours")} />
      )}
      {context.isTideNegligible && <Notice tone="info" message={t("notices.negligibleTide")} />}
      {!context.station && <Notice tone="info" message={t("notices.noStation")} />}
    </>
  );
}
