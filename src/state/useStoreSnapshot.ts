import { useCallback, useSyncExternalStore } from "react";
import { type Snapshot, snapshot, subscribe } from "valtio";

/**
 * Returns an immutable copy of `state` and renders again when it changes.
 *
 * valtio's `useSnapshot` tracks which properties a render reads. React Compiler skips memoized
 * reads, so that hook misses updates.
 */
export function useStoreSnapshot<State extends object>(state: State): Snapshot<State> {
  const subscribeToState = useCallback(
    (listener: () => void) => subscribe(state, listener, true),
    [state],
  );
  return useSyncExternalStore(subscribeToState, () => snapshot(state));
}
