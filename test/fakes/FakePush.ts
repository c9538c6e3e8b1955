import type { PushService, PushToken } from "@/services/push";

/** Without a `token`, a build that has no push configuration. */
export class FakePush implements PushService {
  token: PushToken | null = null;
  isRegistered = false;

  async register() {
    if (!this.token) throw new Error("FakePush.token is null.");
    this.isRegistered = true;
    return this.token;
  }

  async unregister() {
    this.isRegistered = false;
  }
}
