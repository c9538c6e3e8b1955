import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { RecordFallback } from "@/catches/components/RecordFallback";
import { findCatch, findSession } from "@/catches/queries";
import type { Reader } from "@/database/Database";
import { useLiveQuery } from "@/database/useLiveQuery";
import { ShareForm } from "@/groups/components/ShareForm";
import type { SharedRecord } from "@/groups/queries";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";

async function findShareSource(reader: Reader, { recordType, recordId }: SharedRecord) {
  const catchRow = recordType === "catch" ? await findCatch(reader, recordId) : null;
  const session = await findSession(reader, catchRow?.sessionId ?? recordId);
  const isShareable = catchRow ? !catchRow.isDraft : session?.status === "completed";
  return session && { session, isShareable };
}

export function ShareScreen() {
  const { t } = useTranslation("groups");
  const { catchId, sessionId = "" } = useLocalSearchParams<{
    catchId?: string;
    sessionId?: string;
  }>();
  const record: SharedRecord = catchId
    ? { recordType: "catch", recordId: catchId }
    : { recordType: "session", recordId: sessionId };
  const query = useLiveQuery(findShareSource, record);
  if (!query.data || query.isLoading) return <RecordFallback query={query} />;
  if (!query.data.isShareable) {
    return (
      <Screen title={t(`share.title.${record.recordType}`)}>
        <EmptyState
          picture="timer-sand"
          title={t("share.notReady")}
          message={t("share.notReadyHint")}
        />
      </Screen>
    );
  }
  return <ShareForm record={record} session={query.data.session} />;
}
