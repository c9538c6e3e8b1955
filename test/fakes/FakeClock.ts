import type { ClockService } from "@/services/clock";

/** Runs at normal speed, `offsetMs` ahead of the system clock. */
export class FakeClock implements ClockService {
  offsetMs = 0;

  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  setTime(isoTime: string): void {
    this.offsetMs = Date.parse(isoTime) - Date.now();
  }
}
