import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { blockAngler, type ReportReason, reportShare } from "@/api/generated";
import { useGroupAction } from "@/groups/hooks/useGroupAction";
import { Button } from "@/ui/Button";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { closeScreen } from "@/ui/navigation";
import { OptionList } from "@/ui/OptionList";
import { Screen } from "@/ui/Screen";
import { showToast } from "@/ui/Toast";

const REASONS: ReportReason[] = ["revealsMark", "illegalFishing", "offensive", "spam"];

export function ReportScreen() {
  const { t } = useTranslation("groups");
  const { shareId, userId, name } = useLocalSearchParams<{
    shareId: string;
    userId: string;
    name: string;
  }>();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const { runAction, isPending } = useGroupAction();

  function closeWithToast(message: string) {
    closeScreen();
    showToast(message);
  }

  function sendReport() {
    if (!reason) return;
    runAction({
      sendRequest: () => reportShare({ body: { shareId: Number(shareId), reason } }),
      onDone: () => closeWithToast(t("report.sent")),
    });
  }

  function blockAuthor() {
    runAction({
      confirmation: {
        title: t("block.question", { name }),
        message: t("block.message"),
        confirmLabel: t("block.confirm"),
      },
      sendRequest: () => blockAngler({ path: { userId } }),
      onDone: () => closeWithToast(t("block.done", { name })),
    });
  }

  return (
    <Screen
      kind="modal"
      title={t("report.title")}
      footer={
        <Button
          label={t("report.send")}
          disabled={!reason}
          isLoading={!!reason && isPending}
          onPress={sendReport}
        />
      }
    >
      <OptionList
        title={t("report.question")}
        footer={t("report.hint")}
        options={REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <ListSection footer={t("block.message")}>
        <ListRow
          isDestructive
          icon="account-cancel-outline"
          title={t("block.action", { name })}
          onPress={blockAuthor}
        />
      </ListSection>
    </Screen>
  );
}
