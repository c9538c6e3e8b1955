import { createBlob } from "@/dev/browser/browserFiles";
import type { SharingService } from "@/services/sharing";

/** Sharing downloads the content, and picking opens the browser's file chooser. */
export const browserSharing: SharingService = {
  async shareFile({ name, content }) {
    const href = URL.createObjectURL(createBlob(content));
    Object.assign(document.createElement("a"), { href, download: name }).click();
  },
  shareText: (text) =>
    browserSharing.shareFile({ name: "message.txt", mimeType: "text/plain", content: text }),
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null,
        );
      };
      input.click();
    }),
};
