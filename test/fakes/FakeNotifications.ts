import type { LocalNotification, NotificationService } from "@/services/notifications";
import { FakePermission } from "@/test/fakes/FakePermission";

export class FakeNotifications implements NotificationService {
  permission = new FakePermission();
  /** Notifications with a `time`, by id. */
  scheduled = new Map<string, LocalNotification>();
  /** Every notification that was shown immediately, in order. */
  shown: LocalNotification[] = [];
  private tapListeners = new Set<(path: string) => void>();

  async getPermission() {
    return this.permission.state;
  }

  async requestPermission() {
    return this.permission.request();
  }

  async schedule(notification: LocalNotification) {
    if (notification.time === undefined) this.shown.push(notification);
    else this.scheduled.set(notification.id, notification);
  }

  async cancel(id: string) {
    this.scheduled.delete(id);
  }

  async listScheduledIds() {
    return [...this.scheduled.keys()];
  }

  subscribeToTaps(listener: (path: string) => void) {
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  }

  tap(path: string): void {
    this.tapListeners.forEach((listener) => listener(path));
  }
}
