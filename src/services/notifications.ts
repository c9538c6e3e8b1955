import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";

import { getPermissionState, type PermissionState } from "@/services/permissions";

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Android's channel, whose `name` the user sees in the system settings. */
  channel: { id: string; name: string; isUrgent: boolean; isSilent?: boolean };
  /** When to show it, in milliseconds since the Unix epoch. Immediately when omitted. */
  time?: number;
  /** The route that a tap opens. */
  path?: string;
  /** Buttons that do not open the app. `id` must then be free of ":" and "-". */
  actions?: { id: string; label: string }[];
}

export interface NotificationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  schedule(notification: LocalNotification): Promise<void>;
  /** Removes the notification, whether it is scheduled or already shown. */
  cancel(id: string): Promise<void>;
  /** Removes every notification that is shown. */
  dismissAll(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Reports the `path` of each tapped notification, including the one that launched the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
  /**
   * Receives the id of a pressed action, possibly twice. Call it at module scope of the entry
   * point.
   */
  setActionHandler(handler: (actionId: string) => Promise<void>): void;
}

const ACTION_TASK_NAME = "notification-action";

const isAction = (response: Notifications.NotificationResponse) =>
  response.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER;

function getPriority({ isUrgent, isSilent }: LocalNotification["channel"]) {
  const { LOW, DEFAULT, MAX } = Notifications.AndroidImportance;
  if (isUrgent) return { importance: MAX, interruptionLevel: "timeSensitive" } as const;
  if (isSilent) return { importance: LOW, interruptionLevel: "passive" } as const;
  return { importance: DEFAULT, interruptionLevel: "active" } as const;
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, channel, time, path, actions } = notification;
  const { SchedulableTriggerInputTypes } = Notifications;
  const { importance, interruptionLevel } = getPriority(channel);
  await Notifications.setNotificationChannelAsync(channel.id, { name: channel.name, importance });
  if (actions) {
    await Notifications.setNotificationCategoryAsync(
      id,
      actions.map((action) => ({
        identifier: action.id,
        buttonTitle: action.label,
        options: { opensAppToForeground: false },
      })),
    );
  }
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { path, isSilent: channel.isSilent },
      sound: !channel.isSilent,
      interruptionLevel,
      ...(actions && { categoryIdentifier: id }),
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
    if (!response || isAction(response) || typeof path !== "string") return;
    Notifications.clearLastNotificationResponse();
    listener(path);
  };
  reportTap(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

function setActionHandler(handler: (actionId: string) => Promise<void>): void {
  const reportAction = async (response: Notifications.NotificationResponse | null) => {
    if (!response || !isAction(response)) return;
    Notifications.clearLastNotificationResponse();
    await handler(response.actionIdentifier);
  };
  // Only the task runs when Android has ended the app, and only the listener runs on iOS.
  defineTask<Notifications.NotificationTaskPayload>(ACTION_TASK_NAME, ({ data }) =>
    reportAction("actionIdentifier" in data ? data : null),
  );
  Notifications.registerTaskAsync(ACTION_TASK_NAME).catch(console.warn);
  Notifications.addNotificationResponseReceivedListener(reportAction);
  void reportAction(Notifications.getLastNotificationResponse());
}

export function createDeviceNotifications(): NotificationService {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: !request.content.data?.isSilent,
      shouldShowList: true,
      shouldPlaySound: !request.content.data?.isSilent,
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
    dismissAll: Notifications.dismissAllNotificationsAsync,
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    subscribeToTaps,
    setActionHandler,
  };
}
