import { Mutex } from "async-mutex";

/** Returns a function that runs `task` serially. Calls made before a run starts share that run. */
export function createCoalescedTask(task: () => Promise<void>, mutex = new Mutex()) {
  let queuedRun: Promise<void> | undefined;
  return function requestRun(): Promise<void> {
    queuedRun ??= mutex
      .runExclusive(() => {
        queuedRun = undefined;
        return task();
      })
      .catch(console.warn);
    return queuedRun;
  };
}
