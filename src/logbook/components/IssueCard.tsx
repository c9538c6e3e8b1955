import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { joinTexts } from "@/catches/hooks/useCatchText";
import { useDeletion } from "@/catches/hooks/useDeletion";
import { writeDatabase } from "@/database/accountStorage";
import { useFieldText } from "@/logbook/hooks/useFieldText";
import { restoreLosingValues, type SyncIssue } from "@/logbook/syncIssues";
import { updateRecord } from "@/sync/records";
import { discardRejectedChanges, retryRejectedChanges } from "@/sync/rejections";
import { dismissConflicts } from "@/sync/syncState";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { useLocalAction } from "@/ui/useLocalAction";

const REJECTION_KEYS: Record<string, "missingReference" | "tooLarge" | "notAnImage" | undefined> = {
  unknown_reference: "missingReference",
  record_not_found: "missingReference",
  payload_too_large: "tooLarge",
  invalid_image: "notAnImage",
};
const IDENTIFYING_FIELDS = ["species", "name", "spotName", "time", "start", "plannedStart"];

export function IssueCard({ issue }: { issue: SyncIssue }) {
  const { t } = useTranslation(["logbook", "catches", "common"]);
  const { listFields, getLabel, formatField } = useFieldText();
  const { kind, recordId, row = issue.values, values, rejection } = issue;
  const action = useLocalAction(writeDatabase<void>);
  const restoration = useLocalAction(() => restoreLosingValues(issue));
  const confirmDiscard = useDeletion(
    { title: t("issues.discardTitle"), message: t("issues.discardMessage") },
    () => writeDatabase((transaction) => discardRejectedChanges(transaction, recordId)),
  );
  const dismissIssue = () =>
    action.mutate((transaction) => dismissConflicts(transaction, recordId));
  const removePhoto = () =>
    action.mutate((transaction) =>
      updateRecord(transaction, "catches", recordId, { photoId: null }),
    );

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
      {kind === "conflict" && (
        <>
          <Button
            size="small"
            variant="secondary"
            label={t("issues.keep")}
            onPress={dismissIssue}
          />
          <Button
            size="small"
            variant="text"
            label={t("issues.restore")}
            onPress={() => restoration.mutate()}
          />
        </>
      )}
      {kind === "deleted" && (
        <Button
          size="small"
          variant="secondary"
          label={t("issues.dismiss")}
          onPress={dismissIssue}
        />
      )}
      {kind === "rejected" && (
        <>
          <Button
            size="small"
            variant="secondary"
            label={t("common:actions.retry")}
            onPress={() =>
              action.mutate((transaction) => retryRejectedChanges(transaction, recordId))
            }
          />
          <Button
            size="small"
            variant="text"
            label={t("issues.discard")}
            onPress={confirmDiscard}
          />
        </>
      )}
      {kind === "photo" && (
        <Button
          size="small"
          variant="secondary"
          label={t("catches:photo.remove")}
          onPress={removePhoto}
        />
      )}
    </Card>
  );
}
