import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { CatchFormScreen } from "@/catches/components/CatchFormScreen";
import { RecordFallback } from "@/catches/components/RecordFallback";
import { findCatch } from "@/catches/queries";
import { useLiveQuery } from "@/database/useLiveQuery";

/** The form stays open when another phone deletes the catch, so that nothing typed is lost. */
export function StoredCatchForm({ id }: { id: string }) {
  const query = useLiveQuery(findCatch, id);
  const [record, setRecord] = useState(query.data);
  if (query.data && query.data !== record) setRecord(query.data);
  return record ? <CatchFormScreen record={record} isStored /> : <RecordFallback query={query} />;
}

export function EditCatchScreen() {
  const id = String(useLocalSearchParams().id);
  return <StoredCatchForm key={id} id={id} />;
}
