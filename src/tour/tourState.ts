import { createPersistedState } from "@/state/persistedState";

/** `stepIndex` is null while the tour is closed. */
export const tourState = createPersistedState<{ stepIndex: number | null }>("tour", "account", {
  stepIndex: null,
});

export function showTourStep(stepIndex: number): void {
  tourState.stepIndex = stepIndex;
}

export function startTour(): void {
  showTourStep(0);
}

export function closeTour(): void {
  tourState.stepIndex = null;
}
