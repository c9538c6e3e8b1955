import { useMutation } from "@tanstack/react-query";
import { router, useNavigation } from "expo-router";

import { synchronizeProfile } from "@/account/profile";
import type { GroupDetails } from "@/api/generated";
import { selectFeed } from "@/groups/feedSelection";
import { invalidateAllGroups } from "@/groups/queries";
import { getServices } from "@/services/services";

/** Creates or joins a group with `sendRequest`, and then opens the group's feed. */
export function useGroupEntry(sendRequest: (text: string) => Promise<{ data: GroupDetails }>) {
  const navigation = useNavigation();
  return useMutation({
    async mutationFn(text: string) {
      // The other members must see a display name that was just entered.
      await synchronizeProfile();
      const { data: group } = await sendRequest(text);
      await invalidateAllGroups();
      return group;
    },
    onSuccess(group) {
      getServices().haptics.play("success");
      selectFeed(group.id);
      if (navigation.isFocused()) router.dismissTo("/groups");
    },
  });
}
