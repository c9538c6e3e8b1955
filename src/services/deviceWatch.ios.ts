import {
  getIsWatchAppInstalled,
  getReachability,
  sendMessage,
  updateApplicationContext,
  watchEvents,
} from "react-native-watch-connectivity";

import type { WatchService } from "@/services/watch";

export const deviceWatch: WatchService = {
  isInstalled: getIsWatchAppInstalled,
  setContext: updateApplicationContext,

  async sendMessage(payload) {
    if (await getReachability()) sendMessage(payload, () => {}, console.warn);
  },

  subscribe({ onPayload, onConnect }) {
    const handleStatus = (isAvailable: boolean) => isAvailable && onConnect();
    const unsubscribers = [
      watchEvents.addListener("message", (payload) => onPayload(payload)),
      watchEvents.addListener("user-info", (payloads) =>
        payloads.forEach((item) => onPayload(item)),
      ),
      watchEvents.addListener("installed", handleStatus),
      watchEvents.addListener("reachability", handleStatus),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
};
