import type { ClockService } from "@/services/clock";
import type { LocationFix, LocationService } from "@/services/location";
import { FakePermission } from "@/test/fakes/FakePermission";

export class FakeLocation implements LocationService {
  permission = new FakePermission();
  /** Southsea, on the Solent. */
  position = { lat: 50.7785, lon: -1.0877 };
  private listeners = new Set<(fix: LocationFix) => void>();

  constructor(private clock: ClockService) {}

  async getPermission() {
    return this.permission.state;
  }

  async requestPermission() {
    return this.permission.request();
  }

  async getCurrentFix() {
    if (this.permission.state !== "granted") throw new Error("Location permission is missing.");
    return this.createFix();
  }

  async watchFixes(listener: (fix: LocationFix) => void) {
    listener(await this.getCurrentFix());
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  moveTo(lat: number, lon: number): void {
    this.position = { lat, lon };
    this.listeners.forEach((listener) => listener(this.createFix()));
  }

  private createFix(): LocationFix {
    return { ...this.position, accuracyM: 5, speedMps: null, time: this.clock.getTime() };
  }
}
