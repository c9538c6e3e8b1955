import { computeCourse } from "@/guidance/course";
import { type Destination, guidanceState } from "@/guidance/guidanceState";
import { useCurrentFix, useLocationFeed } from "@/location/useLocationFeed";
import { useDefaultMode } from "@/sessions/hooks/useDefaultMode";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";

/** Follows the position while mounted. `course` is null without a destination or a current fix. */
export function useCourse(destination: Destination | null) {
  useLocationFeed();
  const fix = useCurrentFix();
  const defaultMode = useDefaultMode();
  const mode = useStoreSnapshot(guidanceState).mode ?? defaultMode;
  return { fix, mode, course: fix && destination && computeCourse(fix, destination, mode) };
}
