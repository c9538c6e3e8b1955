import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { Regulation } from "@/api/generated";
import { LimitReadings } from "@/regulations/components/LimitReadings";
import { NoRuleNotice } from "@/regulations/components/NoRuleNotice";
import { findClosure, isOutOfDate, prohibitsRetention } from "@/regulations/limits";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";

interface Props {
  speciesId: string;
  /** Undefined until the region's rules are on the phone. */
  rules: Regulation[] | undefined;
  localDate: string;
}

export function LocalRules({ speciesId, rules, localDate }: Props) {
  const { t } = useTranslation(["coach", "assistant"]);
  if (!rules) return <Notice tone="info" icon="cloud-off-outline" message={t("rules.notSaved")} />;
  if (rules.length === 0) return <NoRuleNotice />;

  const isProhibited = rules.some(prohibitsRetention);
  const isAnyOutOfDate = rules.some((rule) => isOutOfDate(rule, localDate));
  return (
    <Card>
      <Text role="heading" variant="strong">
        {t("rules.title")}
      </Text>
      {!isProhibited && <LimitReadings rules={rules} />}
      {(isProhibited || findClosure(rules, localDate)) && (
        <Notice
          tone="warning"
          message={t(`assistant:card.${isProhibited ? "noRetention" : "closedSeason"}`)}
        />
      )}
      <ListRow
        icon="ruler"
        title={t("rules.details")}
        subtitle={isAnyOutOfDate ? t("rules.outOfDate") : undefined}
        onPress={() => router.push({ pathname: "/regulations", params: { speciesId } })}
      />
    </Card>
  );
}
