import type { ClockService } from "@/services/clock";
import type {
  BackgroundNotice,
  CompassReading,
  FixHandler,
  LocationFix,
  LocationService,
} from "@/services/location";
import { FakePermission } from "@/test/fakes/FakePermission";

export class FakeLocation implements LocationService {
  permission = new FakePermission();
  backgroundPermission = new FakePermission();
  /** Southsea, on the Solent. */
  position = { lat: 50.7785, lon: -1.0877 };
  accuracyM = 5;
  hasSignal = true;
  areServicesEnabled = true;
  /** Null for a phone without a compass. */
  headingDeg: number | null = 0;
  updateMode: "off" | "foreground" | "background" = "off";
  private listeners = new Set<(fix: LocationFix) => void>();
  private compassListeners = new Set<(reading: CompassReading) => void>();
  private updateHandler?: FixHandler;

  /** With `intervalMs`, started updates repeat the position at that interval, as a receiver does. */
  constructor(
    private clock: ClockService,
    intervalMs?: number,
  ) {
    if (intervalMs) setInterval(() => this.reportPosition(), intervalMs);
  }

  async getPermission() {
    return this.permission.state;
  }

  async requestPermission() {
    return this.permission.request();
  }

  async getBackgroundPermission() {
    return this.backgroundPermission.state;
  }

  async requestBackgroundPermission() {
    return this.backgroundPermission.request();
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

  async watchCompass(listener: (reading: CompassReading) => void) {
    this.compassListeners.add(listener);
    if (this.headingDeg !== null) this.turnTo(this.headingDeg);
    return () => void this.compassListeners.delete(listener);
  }

  setUpdateHandler(handler: FixHandler): void {
    this.updateHandler = handler;
  }

  async startUpdates(backgroundNotice: BackgroundNotice | null) {
    if (!this.areServicesEnabled) throw new Error("Location services are off.");
    this.updateMode = backgroundNotice ? "background" : "foreground";
  }

  async stopUpdates() {
    this.updateMode = "off";
  }

  moveTo(lat: number, lon: number): void {
    this.position = { lat, lon };
    this.listeners.forEach((listener) => listener(this.createFix()));
    this.reportPosition();
  }

  turnTo(headingDeg: number): void {
    this.headingDeg = headingDeg;
    this.compassListeners.forEach((listener) => listener({ headingDeg, isCalibrated: true }));
  }

  /** Delivers `fixes` as one batch, if updates are started. */
  async deliverFixes(fixes: LocationFix[]): Promise<void> {
    if (this.updateMode !== "off") await this.updateHandler?.(fixes);
  }

  private reportPosition(): void {
    if (this.hasSignal) void this.deliverFixes([this.createFix()]);
  }

  private createFix(): LocationFix {
    const { position, accuracyM } = this;
    return { ...position, accuracyM, speedMps: null, courseDeg: null, time: this.clock.getTime() };
  }
}
