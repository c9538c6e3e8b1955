import { Asset } from "expo-asset";
import { del, delMany, get, keys, set } from "idb-keyval";

import type { FileService } from "@/services/files";

const getBlob = (path: string) => get<Blob>(path);

export const createBlob = (content: string | Uint8Array) =>
  new Blob([typeof content === "string" ? content : new Uint8Array(content)]);

/** Keeps files as blobs in IndexedDB. */
export const browserFiles: FileService = {
  async readBytes(path) {
    const blob = await getBlob(path);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },
  readText: async (path) => (await getBlob(path))?.text() ?? null,
  write: (path, content) => set(path, createBlob(content)),
  copyFromUri: async (sourceUri, path) => set(path, await (await fetch(sourceUri)).blob()),
  async getUri(path) {
    const blob = await getBlob(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  removeFile: del,
  removeDirectory: async (path) =>
    delMany((await keys<string>()).filter((key) => key.startsWith(`${path}/`))),
  clearCache: async () => {},
  async openBundledAsset(moduleId) {
    const buffer = await (await fetch(Asset.fromModule(moduleId).uri)).arrayBuffer();
    return (offset, length) => new Uint8Array(buffer.slice(offset, offset + length));
  },
};
