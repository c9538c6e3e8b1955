import type { Confirmation, DialogService } from "@/services/dialogs";

export class FakeDialogs implements DialogService {
  answer = true;
  confirmations: Confirmation[] = [];

  async requestConfirmation(confirmation: Confirmation) {
    this.confirmations.push(confirmation);
    return this.answer;
  }
}
