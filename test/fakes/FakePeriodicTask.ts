import type { PeriodicTaskService } from "@/services/periodicTask";

export class FakePeriodicTask implements PeriodicTaskService {
  private handler?: () => Promise<void>;

  setHandler(handler: () => Promise<void>): void {
    this.handler = handler;
  }

  async run(): Promise<void> {
    await this.handler?.();
  }
}
