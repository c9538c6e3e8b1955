import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isWarning, type RegulationCheck } from "@/regulations/checkCatch";
import { NoRuleNotice } from "@/regulations/components/NoRuleNotice";
import { RuleDetails } from "@/regulations/components/RuleDetails";
import { useRegulationText } from "@/regulations/hooks/useRegulationText";
import { isOutOfDate } from "@/regulations/limits";
import { SPACING } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";

interface Props {
  /** Null while the region's rules are not on the phone. */
  check: RegulationCheck | null;
}

/** The findings for a catch, or its limits when there are none. The sources expand below. */
export function RegulationNotice({ check }: Props) {
  const { t } = useTranslation("regulations");
  const { describeFinding, describeLimits } = useRegulationText();
  const [isExpanded, setIsExpanded] = useState(false);

  if (!check) return <Notice tone="info" icon="cloud-off-outline" message={t("notCached")} />;
  const { findings, rules, localDate } = check;
  if (rules.length === 0) return <NoRuleNotice />;

  const notices =
    findings.length > 0
      ? findings.map((finding) => ({
          ...describeFinding(finding),
          tone: isWarning(finding) ? ("warning" as const) : ("info" as const),
          isStale: isOutOfDate(finding.rule, localDate),
        }))
      : [
          {
            title: t("title"),
            message: describeLimits(rules),
            tone: "info" as const,
            isStale: rules.some((rule) => isOutOfDate(rule, localDate)),
          },
        ];
  const toggleAction = {
    label: t(isExpanded ? "hideSources" : "showSources"),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <View style={styles.notices}>
      {notices.map(({ title, message, tone, isStale }, index) => (
        <Notice
          key={title}
          tone={tone}
          title={title}
          message={[message, isStale && t("outOfDate")].filter(Boolean).join("\n")}
          action={index === notices.length - 1 ? toggleAction : undefined}
        />
      ))}
      {isExpanded &&
        rules.map((rule) => (
          <Card key={rule.id}>
            <RuleDetails rule={rule} localDate={localDate} />
          </Card>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm },
});
