import { readFileSync } from "node:fs";

import type { FileService } from "@/services/files";

export class FakeFiles implements FileService {
  contents = new Map<string, Uint8Array>();
  isCacheCleared = false;

  async readBytes(path: string) {
    return this.contents.get(path) ?? null;
  }

  async readText(path: string) {
    const bytes = this.contents.get(path);
    return bytes ? Buffer.from(bytes).toString() : null;
  }

  async write(path: string, content: string | Uint8Array) {
    this.contents.set(path, typeof content === "string" ? Buffer.from(content) : content);
  }

  async copyFromUri(sourceUri: string, path: string) {
    await this.write(path, `Content of ${sourceUri}`);
  }

  async getUri(path: string) {
    return this.contents.has(path) ? `file:///documents/${path}` : null;
  }

  async removeFile(path: string) {
    this.contents.delete(path);
  }

  async removeDirectory(path: string) {
    for (const filePath of this.contents.keys()) {
      if (filePath.startsWith(`${path}/`)) this.contents.delete(filePath);
    }
  }

  async clearCache() {
    this.isCacheCleared = true;
  }

  /** The base map is the only asset that the app reads as bytes. */
  async openBundledAsset() {
    const bytes = readFileSync("data/base_map.pmtiles");
    return (offset: number, length: number) =>
      new Uint8Array(bytes.subarray(offset, offset + length));
  }
}
