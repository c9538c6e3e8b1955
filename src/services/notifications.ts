import * as Notifications from "expo-notifications";

import { getPermissionState, type PermissionState } from "@/services/permissions";

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Android's channel, whose `name` the user sees in the system settings. */
  channel: { id: string; name: string; isUrgent: boolean };
  /** When to show it, in milliseconds since the Unix epoch. Immediately when omitted. */
  time?: number;
  /** The route that a tap opens. */
  path?: string;
}

export interface NotificationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  schedule(notification: LocalNotification): Promise<void>;
  /** Removes the notification, whether it is scheduled or already shown. */
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Reports the `path` of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, channel, time, path } = notification;
  const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;
  await Notifications.setNotificationChannelAsync(channel.id, {
    name: channel.name,
    importance: channel.isUrgent ? AndroidImportance.MAX : AndroidImportance.DEFAULT,
  });
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { path },
      sound: true,
      interruptionLevel: channel.isUrgent ? "timeSensitive" : "active",
    },
    trigger:
      time === undefined
        ? { channelId: channel.id }
        : { type: SchedulableTriggerInputTypes.DATE, date: time, channelId: channel.id },
  });
}

function subscribeToTaps(listener: (path: string) => void): () => void {
  const reportTap = (response: Notifications.NotificationResponse | null) => {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== "string") return;
    Notifications.clearLastNotificationResponse();
    listener(path);
  };
  reportTap(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

export function createDeviceNotifications(): NotificationService {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: () => Notifications.getPermissionsAsync().then(getPermissionState),
    requestPermission: () => Notifications.requestPermissionsAsync().then(getPermissionState),
    schedule: scheduleNotification,
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    subscribeToTaps,
  };
}
