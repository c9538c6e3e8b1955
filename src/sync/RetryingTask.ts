import { computeBackoffMs } from "@/sync/backoff";

/** Runs a task on request, one run at a time, and retries a failed run with backoff. */
export class RetryingTask {
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private currentRun: Promise<void> | undefined;
  private isRequested = false;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly signal: AbortSignal,
  ) {
    signal.addEventListener("abort", () => clearTimeout(this.timer));
  }

  /** Runs the task after `delayMs`, unless a run or a retry is already scheduled. */
  schedule(delayMs: number): void {
    if (this.signal.aborted) return;
    this.timer ??= setTimeout(() => void this.runNow(), delayMs);
  }

  /** Resolves when a run that started after this call has ended. It never rejects. */
  runNow(): Promise<void> {
    if (this.signal.aborted) return this.waitUntilIdle();
    this.cancelTimer();
    this.isRequested = true;
    this.currentRun ??= this.runWhileRequested();
    return this.currentRun;
  }

  async waitUntilIdle(): Promise<void> {
    await this.currentRun;
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRequested && !this.signal.aborted) {
      this.isRequested = false;
      try {
        await this.task();
        this.failureCount = 0;
      } catch {
        this.failureCount += 1;
        this.cancelTimer();
        if (!this.isRequested) this.schedule(computeBackoffMs(this.failureCount));
      }
    }
    // In the same tick as the last check of `isRequested`, so that no request is lost.
    this.currentRun = undefined;
  }
}
