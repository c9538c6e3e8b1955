import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useUser } from "@/account/accountState";
import type { FeedItem } from "@/api/generated";
import { useAnglerName } from "@/groups/hooks/useAnglerName";
import { IconButton } from "@/ui/IconButton";

/** Opens the sharing options of the user's own post, and report and block for any other. */
export function PostMenu({ item: { post, shareId } }: { item: FeedItem }) {
  const { t } = useTranslation("groups");
  const { author, recordId, recordType } = post;
  const name = useAnglerName()(author);
  const isOwn = useUser().id === author.id;

  function openShareScreen() {
    const params = recordType === "catch" ? { catchId: recordId } : { sessionId: recordId };
    router.push({ pathname: "/share", params });
  }

  function openReportScreen() {
    router.push({ pathname: "/groups/report", params: { shareId, userId: author.id, name } });
  }

  return (
    <IconButton
      icon="dots-horizontal"
      color="textMuted"
      label={t(isOwn ? "share.edit" : "report.title")}
      onPress={isOwn ? openShareScreen : openReportScreen}
    />
  );
}
