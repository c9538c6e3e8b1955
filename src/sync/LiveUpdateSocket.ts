import { computeBackoffMs } from "@/sync/backoff";

/** The server's messages by `type`. A feature adds its own here. */
interface LiveUpdates {
  /** The socket is authenticated. Messages sent while it was closed are lost, so refetch. */
  ready: object;
  recordsChanged: { revision: number };
  /** A null `groupId` is the public feed. */
  feedChanged: { groupId: string | null };
  groupsChanged: object;
  alertsChanged: object;
  trophyEarned: object;
}

type Listener<Type extends keyof LiveUpdates> = (message: LiveUpdates[Type]) => void;

interface Endpoint {
  url: string;
  getAccessToken(): Promise<string | null>;
}

/** A WebSocket that reconnects with backoff. Its listeners outlive a connection. */
export class LiveUpdateSocket {
  private readonly listeners = new Set<(message: { type: string }) => void>();
  private socket: WebSocket | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  addListener<Type extends keyof LiveUpdates>(type: Type, listener: Listener<Type>): () => void {
    const filterMessage = (message: { type: string }) => {
      if (message.type === type) listener(message as unknown as LiveUpdates[Type]);
    };
    this.listeners.add(filterMessage);
    return () => this.listeners.delete(filterMessage);
  }

  /** Replaces the current connection, which may be dead after a change of network. */
  connect(endpoint: Endpoint): void {
    this.disconnect();
    const socket = (this.socket = new WebSocket(endpoint.url));
    socket.onopen = () => {
      endpoint.getAccessToken().then(
        (access) => socket.readyState === WebSocket.OPEN && socket.send(JSON.stringify({ access })),
        () => socket.close(),
      );
    };
    socket.onmessage = (event) => {
      this.failureCount = 0;
      const message = JSON.parse(event.data);
      this.listeners.forEach((listener) => listener(message));
    };
    socket.onclose = () => {
      this.failureCount += 1;
      this.timer = setTimeout(() => this.connect(endpoint), computeBackoffMs(this.failureCount));
    };
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }
}
