import i18next from "i18next";

/** Pushes name the same id, in server/leemark/alerts/push/fcm.py. */
export function getAlertChannel() {
  return { id: "good-days", name: i18next.t("alerts:title"), isUrgent: false };
}
