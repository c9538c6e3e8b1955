import { File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { Share } from "react-native";

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface IncomingFile {
  name: string;
  byteCount: number;
  readText(): Promise<string>;
}

/** Exchanges content with other apps through the system's share sheet and file picker. */
export interface SharingService {
  shareFile(file: OutgoingFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<IncomingFile | null>;
}

export const deviceSharing: SharingService = {
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await Sharing.shareAsync(file.uri, { mimeType });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  async pickFile() {
    const { result: file } = await File.pickFileAsync({ multipleFiles: false });
    return file && { name: file.name, byteCount: file.size, readText: () => file.text() };
  },
};
