import type { LocalNotification, NotificationService } from "@/services/notifications";
import { FakePermission } from "@/test/fakes/FakePermission";

export class FakeNotifications implements NotificationService {
  permission = new FakePermission();
  /** Notifications with a `time`, by id. */
  scheduled = new Map<string, LocalNotification>();
  /** Every notification that was shown immediately, in order. */
  shown: LocalNotification[] = [];
  /** The shown notifications that have not been replaced or cancelled, by id. */
  visible = new Map<string, LocalNotification>();
  private actionHandler?: (actionId: string) => Promise<void>;
  private tapListeners = new Set<(path: string) => void>();

  async getPermission() {
    return this.permission.state;
  }

  async requestPermission() {
    return this.permission.request();
  }

  async schedule(notification: LocalNotification) {
    const isImmediate = notification.time === undefined;
    if (isImmediate) this.shown.push(notification);
    (isImmediate ? this.visible : this.scheduled).set(notification.id, notification);
  }

  async cancel(id: string) {
    this.scheduled.delete(id);
    this.visible.delete(id);
  }

  async dismissAll() {
    this.shown = [];
    this.visible.clear();
  }

  async listScheduledIds() {
    return [...this.scheduled.keys()];
  }

  subscribeToTaps(listener: (path: string) => void) {
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  }

  setActionHandler(handler: (actionId: string) => Promise<void>): void {
    this.actionHandler = handler;
  }

  async pressAction(actionId: string): Promise<void> {
    await this.actionHandler?.(actionId);
  }

  tap(path: string): void {
    this.tapListeners.forEach((listener) => listener(path));
  }
}
