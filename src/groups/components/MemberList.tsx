import { useTranslation } from "react-i18next";

import { useUser } from "@/account/accountState";
import { type GroupDetails, type GroupMember, removeGroupMember } from "@/api/generated";
import { Avatar } from "@/groups/components/Avatar";
import { useAnglerName } from "@/groups/hooks/useAnglerName";
import { useGroupAction } from "@/groups/hooks/useGroupAction";
import { joinTexts } from "@/i18n/joinTexts";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";

export function MemberList({ group }: { group: GroupDetails }) {
  const { t } = useTranslation("groups");
  const userId = useUser().id;
  const getAnglerName = useAnglerName();
  const { runAction } = useGroupAction();

  function removeMember(member: GroupMember) {
    runAction({
      confirmation: {
        title: t("members.removeQuestion", { name: getAnglerName(member) }),
        message: t("members.removeMessage"),
        confirmLabel: t("members.removeConfirm"),
      },
      sendRequest: () => removeGroupMember({ path: { groupId: group.id, userId: member.id } }),
    });
  }

  return (
    <ListSection title={t("memberCount", { count: group.members.length })}>
      {group.members.map((member) => (
        <ListRow
          key={member.id}
          leading={<Avatar angler={member} />}
          title={getAnglerName(member)}
          subtitle={joinTexts([
            member.id === userId && t("members.you"),
            member.role === "owner" && t("members.owner"),
          ])}
          trailing={
            group.ownerId === userId &&
            member.id !== userId && (
              <IconButton
                icon="account-remove-outline"
                color="textMuted"
                label={t("members.remove", { name: getAnglerName(member) })}
                onPress={() => removeMember(member)}
              />
            )
          }
        />
      ))}
    </ListSection>
  );
}
