import type { HapticPattern, HapticService } from "@/services/haptics";

export class FakeHaptics implements HapticService {
  patterns: HapticPattern[] = [];

  play(pattern: HapticPattern): void {
    this.patterns.push(pattern);
  }
}
