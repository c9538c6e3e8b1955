import type { AlarmService } from "@/services/alarm";

export class FakeAlarm implements AlarmService {
  isLooping = false;
  startCount = 0;

  async start({ isLooping }: { isLooping: boolean }) {
    this.isLooping = isLooping;
    this.startCount += 1;
  }

  stop(): void {
    this.isLooping = false;
  }
}
