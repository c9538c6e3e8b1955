import type { WatchListeners, WatchPayload, WatchService } from "@/services/watch";

export class FakeWatch implements WatchService {
  hasApp = false;
  contexts: WatchPayload[] = [];
  messages: WatchPayload[] = [];
  listeners?: WatchListeners;

  async isInstalled(): Promise<boolean> {
    return this.hasApp;
  }

  setContext(payload: WatchPayload): void {
    this.contexts.push(payload);
  }

  async sendMessage(payload: WatchPayload): Promise<void> {
    this.messages.push(payload);
  }

  subscribe(listeners: WatchListeners): () => void {
    this.listeners = listeners;
    return () => (this.listeners = undefined);
  }
}
