/** Each value is JSON, because WatchConnectivity rejects null. */
export type WatchPayload = Record<string, string>;

export interface WatchListeners {
  onPayload(payload: unknown): void;
  /** The watch app was installed or came to the foreground. */
  onConnect(): void;
}

export interface WatchService {
  isInstalled(): Promise<boolean>;
  /** Replaces the payload that the system delivers when it next can. */
  setContext(payload: WatchPayload): void;
  /** Delivers `payload` at once to a watch app in the foreground, and otherwise discards it. */
  sendMessage(payload: WatchPayload): Promise<void>;
  subscribe(listeners: WatchListeners): () => void;
}
