import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useUser } from "@/account/accountState";
import {
  deleteGroup,
  type GroupDetails,
  removeGroupMember,
  rotateInviteCode,
} from "@/api/generated";
import { useAnglerName } from "@/groups/hooks/useAnglerName";
import { useGroupAction } from "@/groups/hooks/useGroupAction";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { closeScreen } from "@/ui/navigation";

export function GroupSettings({ group }: { group: GroupDetails }) {
  const { t } = useTranslation(["groups", "common"]);
  const userId = useUser().id;
  const getAnglerName = useAnglerName();
  const { runAction } = useGroupAction();
  const { id: groupId, name } = group;
  const isOwner = group.ownerId === userId;
  // Members are in the order of joining, and the earliest succeeds the owner.
  const successor = group.members.find(({ id }) => id !== userId);

  function confirmRotation() {
    runAction({
      confirmation: {
        title: t("settings.rotateQuestion"),
        message: t("settings.rotateMessage"),
        confirmLabel: t("settings.rotate"),
      },
      sendRequest: () => rotateInviteCode({ path: { groupId } }),
    });
  }

  function confirmLeaving() {
    const succession =
      isOwner && successor
        ? ` ${t("settings.succession", { name: getAnglerName(successor) })}`
        : "";
    runAction({
      confirmation: {
        title: t("settings.leaveQuestion", { name }),
        message: t("settings.leaveMessage") + succession,
        confirmLabel: t("settings.leaveConfirm"),
      },
      sendRequest: () => removeGroupMember({ path: { groupId, userId } }),
      onDone: closeScreen,
    });
  }

  function confirmDeletion() {
    runAction({
      confirmation: {
        title: t("settings.deleteQuestion", { name }),
        message: t("settings.deleteMessage"),
        confirmLabel: t("common:actions.delete"),
      },
      sendRequest: () => deleteGroup({ path: { groupId } }),
      onDone: closeScreen,
    });
  }

  return (
    <ListSection>
      {isOwner && (
        <ListRow
          icon="pencil-outline"
          title={t("settings.rename")}
          onPress={() => router.push({ pathname: "/groups/rename", params: { groupId, name } })}
        />
      )}
      {isOwner && <ListRow icon="refresh" title={t("settings.rotate")} onPress={confirmRotation} />}
      {successor && (
        <ListRow isDestructive icon="logout" title={t("settings.leave")} onPress={confirmLeaving} />
      )}
      {isOwner && (
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t("settings.delete")}
          onPress={confirmDeletion}
        />
      )}
    </ListSection>
  );
}
