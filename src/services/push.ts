import * as Notifications from "expo-notifications";

export interface PushToken {
  platform: "ios" | "android";
  token: string;
}

export interface PushService {
  /**
   * Creates the Android channel that pushes name, and returns the APNs or FCM token.
   * Rejects in a build without push configuration, and stays pending while APNs is unreachable.
   */
  register(channel: { id: string; name: string }): Promise<PushToken>;
  /** Invalidates the token. */
  unregister(): Promise<void>;
}

export const devicePush: PushService = {
  async register({ id, name }) {
    const importance = Notifications.AndroidImportance.DEFAULT;
    await Notifications.setNotificationChannelAsync(id, { name, importance });
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { platform: type === "ios" ? "ios" : "android", token: data };
  },
  unregister: () => Notifications.unregisterForNotificationsAsync(),
};
