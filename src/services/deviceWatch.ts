/** Android, where Wear OS mirrors the notifications. Metro resolves deviceWatch.ios.ts on iOS. */
import type { WatchService } from "@/services/watch";

export const deviceWatch: WatchService = {
  isInstalled: async () => false,
  setContext() {},
  async sendMessage() {},
  subscribe: () => () => {},
};
