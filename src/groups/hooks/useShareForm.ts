import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { feedSelectionState, findSelectedGroup } from "@/groups/feedSelection";
import {
  AUDIENCES_QUERY,
  createPreviewQuery,
  GROUPS_QUERY,
  type SharedRecord,
} from "@/groups/queries";
import { isShared, shareQueueState } from "@/groups/shareQueue";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";

interface Values {
  groupIds: string[];
  isPublic: boolean;
  hideLocation: boolean;
}

/** A shared record starts with its audience, a new share with the selected group, never public. */
export function useShareForm(record: SharedRecord, isSessionHidden: boolean) {
  const groupsQuery = useQuery(GROUPS_QUERY);
  const audiencesQuery = useQuery({ ...AUDIENCES_QUERY, refetchOnMount: "always" });
  const { changes } = useStoreSnapshot(shareQueueState);
  const selection = useStoreSnapshot(feedSelectionState);
  const [edits, setEdits] = useState<Partial<Values>>({});

  const groups = groupsQuery.data ?? [];
  const audience =
    changes[record.recordId] ??
    audiencesQuery.data?.find(({ recordId }) => recordId === record.recordId);
  const wasShared = !!audience && isShared(audience);
  const defaultGroup = findSelectedGroup(selection, groups);
  const defaultGroupIds = defaultGroup ? [defaultGroup.id] : [];
  const values: Values = {
    groupIds: wasShared ? [...audience.groupIds] : defaultGroupIds,
    isPublic: wasShared && audience.isPublic,
    hideLocation: isSessionHidden,
    ...edits,
  };
  const previewQuery = useQuery(createPreviewQuery(record, values.hideLocation));

  return {
    groups,
    previewQuery,
    values,
    wasShared,
    updateValues: (newValues: Partial<Values>) => setEdits({ ...edits, ...newValues }),
  };
}
