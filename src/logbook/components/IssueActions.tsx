import { type Href, router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useDeletion } from "@/catches/hooks/useDeletion";
import { writeDatabase } from "@/database/accountStorage";
import type { Transaction } from "@/database/Database";
import { restoreLosingValues, type SyncIssue } from "@/logbook/syncIssues";
import { updateRecord } from "@/sync/records";
import { discardRejectedChanges, retryRejectedChanges } from "@/sync/rejections";
import { dismissConflicts } from "@/sync/syncState";
import { Button } from "@/ui/Button";
import { useLocalAction } from "@/ui/useLocalAction";

type RecordAction = (transaction: Transaction, recordId: string) => Promise<void>;

const removePhoto: RecordAction = (transaction, recordId) =>
  updateRecord(transaction, "catches", recordId, { photoId: null });

/** The form in which a rejected value can be corrected, if the record has one. */
function findEditPath({ table, recordId, row }: SyncIssue): Href | null {
  const params = { id: recordId };
  if (!row) return null;
  if (table === "catches") return { pathname: "/catches/edit", params };
  if (table === "marks") return { pathname: "/spots/edit", params };
  if (table !== "sessions" || row.status === "recording") return null;
  return { pathname: row.status === "planned" ? "/sessions/plan" : "/sessions/edit", params };
}

/** The buttons that resolve `issue`, the recommended one first. */
export function IssueActions({ issue }: { issue: SyncIssue }) {
  const { t } = useTranslation(["logbook", "catches", "common"]);
  const writeRecord = (action: RecordAction) =>
    writeDatabase((transaction) => action(transaction, issue.recordId));
  const resolution = useLocalAction(writeRecord);
  const restoration = useLocalAction(() => restoreLosingValues(issue));
  const confirmDiscard = useDeletion(
    { title: t("issues.discardTitle"), message: t("issues.discardMessage") },
    () => writeRecord(discardRejectedChanges),
  );
  const editPath = issue.rejection?.fields && findEditPath(issue);
  const buttonsByKind = {
    conflict: [
      { label: t("issues.keep"), onPress: () => resolution.mutate(dismissConflicts) },
      { label: t("issues.restore"), onPress: () => restoration.mutate() },
    ],
    deleted: [{ label: t("issues.dismiss"), onPress: () => resolution.mutate(dismissConflicts) }],
    rejected: [
      ...(editPath
        ? [{ label: t("common:actions.edit"), onPress: () => router.push(editPath) }]
        : []),
      { label: t("common:actions.retry"), onPress: () => resolution.mutate(retryRejectedChanges) },
      { label: t("issues.discard"), onPress: confirmDiscard },
    ],
    photo: [{ label: t("catches:photo.remove"), onPress: () => resolution.mutate(removePhoto) }],
  };
  return buttonsByKind[issue.kind].map((button, index) => (
    <Button key={button.label} {...button} size="small" variant={index ? "text" : "secondary"} />
  ));
}
