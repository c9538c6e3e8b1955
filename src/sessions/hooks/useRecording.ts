import { useLiveQuery } from "@/database/useLiveQuery";
import { findRecording } from "@/sessions/queries";

export function useRecording() {
  return useLiveQuery(findRecording);
}
