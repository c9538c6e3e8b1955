import type { PermissionState } from "@/services/permissions";

/** A system permission that the user answers with `answer` when asked. */
export class FakePermission {
  state: PermissionState = "undetermined";
  answer: PermissionState = "granted";

  request(): PermissionState {
    if (this.state === "undetermined") this.state = this.answer;
    return this.state;
  }
}
