import { useTranslation } from "react-i18next";

import type { Audience, GroupSummary } from "@/api/generated";
import { Icon } from "@/ui/Icon";
import { ListRow, type ListRowProps } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";

type Selection = Pick<Audience, "groupIds" | "isPublic">;

interface Props {
  groups: GroupSummary[];
  selection: Selection;
  onChange: (changes: Partial<Selection>) => void;
}

function CheckboxRow({ isChecked, ...props }: ListRowProps & { isChecked: boolean }) {
  const icon = isChecked ? (
    <Icon name="checkbox-marked" color="primary" />
  ) : (
    <Icon name="checkbox-blank-outline" color="textMuted" />
  );
  return <ListRow role="checkbox" aria-checked={isChecked} trailing={icon} {...props} />;
}

export function AudiencePicker({ groups, selection: { groupIds, isPublic }, onChange }: Props) {
  const { t } = useTranslation("groups");

  function toggleGroup(groupId: string) {
    const otherIds = groupIds.filter((id) => id !== groupId);
    onChange({ groupIds: groupIds.includes(groupId) ? otherIds : [...otherIds, groupId] });
  }

  return (
    <ListSection title={t("share.audience")}>
      {groups.map(({ id, name, memberCount }) => (
        <CheckboxRow
          key={id}
          icon="account-group-outline"
          title={name}
          subtitle={t("memberCount", { count: memberCount })}
          isChecked={groupIds.includes(id)}
          onPress={() => toggleGroup(id)}
        />
      ))}
      <CheckboxRow
        icon="earth"
        title={t("share.public")}
        subtitle={t("share.publicHint")}
        isChecked={isPublic}
        onPress={() => onChange({ isPublic: !isPublic })}
      />
    </ListSection>
  );
}
