import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinTexts } from "@/i18n/joinTexts";
import { IssueActions } from "@/logbook/components/IssueActions";
import { useFieldText } from "@/logbook/hooks/useFieldText";
import type { SyncIssue } from "@/logbook/syncIssues";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";

const REJECTION_KEYS: Record<string, "missingReference" | "tooLarge" | "notAnImage" | undefined> = {
  unknown_reference: "missingReference",
  record_not_found: "missingReference",
  payload_too_large: "tooLarge",
  invalid_image: "notAnImage",
};
const IDENTIFYING_FIELDS = ["species", "name", "spotName", "time", "start", "plannedStart"];

export function IssueCard({ issue }: { issue: SyncIssue }) {
  const { t } = useTranslation("logbook");
  const { listFields, getLabel, formatField } = useFieldText();
  const { kind, row = issue.values, values, rejection } = issue;
  const names = listFields(row).filter((name) => IDENTIFYING_FIELDS.includes(name) && row[name]);
  const fields = listFields(rejection ? (rejection.fields ?? {}) : values).filter(
    (name) => kind !== "conflict" || values[name] !== row[name],
  );
  const messageKey = rejection
    ? (REJECTION_KEYS[rejection.code] ?? "invalid")
    : kind === "deleted"
      ? "deleted"
      : "conflict";

  return (
    <Card>
      <Notice
        tone={rejection ? "danger" : "warning"}
        title={t(`issues.titles.${kind}`)}
        message={t(`issues.messages.${messageKey}`)}
      />
      <Text variant="strong">
        {joinTexts([
          t(`issues.tables.${issue.table}`),
          ...names.slice(0, 2).map((name) => formatField(name, row)),
        ])}
      </Text>
      {fields.map((name) => (
        <View key={name}>
          <Text variant="label" color="textMuted">
            {getLabel(name)}
          </Text>
          {kind === "conflict" && name !== "photoId" && (
            <Text>{t("issues.keptValue", { value: formatField(name, row) })}</Text>
          )}
          <Text selectable>
            {t("issues.losingValue", { value: formatField(name, { ...row, ...values }) })}
          </Text>
        </View>
      ))}
      <IssueActions issue={issue} />
    </Card>
  );
}
