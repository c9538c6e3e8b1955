import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { feedSelectionState, findSelectedGroup } from "@/groups/feedSelection";
import { useAudience } from "@/groups/hooks/useAudience";
import { createPreviewQuery, GROUPS_QUERY, type SharedRecord } from "@/groups/queries";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";

interface Values {
  groupIds: string[];
  isPublic: boolean;
  hideLocation: boolean;
}

/** A shared record starts with its audience, a new share with the selected group, never public. */
export function useShareForm(record: SharedRecord, isSessionHidden: boolean) {
  const groupsQuery = useQuery(GROUPS_QUERY);
  const audience = useAudience(record.recordId);
  const selection = useStoreSnapshot(feedSelectionState);
  const [edits, setEdits] = useState<Partial<Values>>({});

  const groups = groupsQuery.data ?? [];
  const defaultGroup = findSelectedGroup(selection, groups);
  const defaultGroupIds = defaultGroup ? [defaultGroup.id] : [];
  const values: Values = {
    groupIds: audience ? [...audience.groupIds] : defaultGroupIds,
    isPublic: audience?.isPublic ?? false,
    hideLocation: isSessionHidden,
    ...edits,
  };
  const previewQuery = useQuery(createPreviewQuery(record, values.hideLocation));

  return {
    groups,
    previewQuery,
    values,
    wasShared: !!audience,
    updateValues: (newValues: Partial<Values>) => setEdits({ ...edits, ...newValues }),
  };
}
