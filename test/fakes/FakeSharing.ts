import type { IncomingFile, OutgoingFile, SharingService } from "@/services/sharing";

export class FakeSharing implements SharingService {
  sharedFiles: OutgoingFile[] = [];
  sharedTexts: string[] = [];
  fileToPick: IncomingFile | null = null;

  async shareFile(file: OutgoingFile) {
    this.sharedFiles.push(file);
  }

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async pickFile() {
    return this.fileToPick;
  }
}
