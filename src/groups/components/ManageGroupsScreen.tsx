import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { unblockAngler } from "@/api/generated";
import { Avatar } from "@/groups/components/Avatar";
import { useAnglerName } from "@/groups/hooks/useAnglerName";
import { useGroupAction } from "@/groups/hooks/useGroupAction";
import { BLOCKED_ANGLERS_QUERY, GROUPS_QUERY } from "@/groups/queries";
import { Button } from "@/ui/Button";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { Screen } from "@/ui/Screen";

export function ManageGroupsScreen() {
  const { t } = useTranslation("groups");
  const { data: groups = [] } = useQuery(GROUPS_QUERY);
  const { data: blockedAnglers = [] } = useQuery(BLOCKED_ANGLERS_QUERY);
  const { runAction } = useGroupAction();
  const getAnglerName = useAnglerName();
  return (
    <Screen title={t("manage.title")}>
      <ListSection>
        <ListRow icon="plus" title={t("create.title")} onPress={() => router.push("/groups/new")} />
        <ListRow
          icon="key-outline"
          title={t("join.withCode")}
          onPress={() => router.push("/groups/join")}
        />
      </ListSection>
      {groups.length > 0 && (
        <ListSection title={t("manage.groups")}>
          {groups.map(({ id, name, memberCount }) => (
            <ListRow
              key={id}
              icon="account-group-outline"
              title={name}
              subtitle={t("memberCount", { count: memberCount })}
              onPress={() => router.push({ pathname: "/groups/[id]", params: { id } })}
            />
          ))}
        </ListSection>
      )}
      {blockedAnglers.length > 0 && (
        <ListSection title={t("block.list")}>
          {blockedAnglers.map((angler) => (
            <ListRow
              key={angler.id}
              leading={<Avatar angler={angler} />}
              title={getAnglerName(angler)}
              trailing={
                <Button
                  size="small"
                  variant="secondary"
                  label={t("block.undo")}
                  onPress={() =>
                    runAction({ sendRequest: () => unblockAngler({ path: { userId: angler.id } }) })
                  }
                />
              }
            />
          ))}
        </ListSection>
      )}
    </Screen>
  );
}
