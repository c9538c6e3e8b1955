import { Asset } from "expo-asset";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Image } from "expo-image";

type ByteRangeReader = (offset: number, length: number) => Uint8Array;

/** Paths are relative, because the document directory changes between installs. */
export interface FileService {
  readBytes(path: string): Promise<Uint8Array | null>;
  readText(path: string): Promise<string | null>;
  /** Creates missing parent directories and replaces an existing file. */
  write(path: string, content: string | Uint8Array): Promise<void>;
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** A URI that an image component can display, or null when the file does not exist. */
  getUri(path: string): Promise<string | null>;
  removeFile(path: string): Promise<void>;
  removeDirectory(path: string): Promise<void>;
  /** Deletes exported files, the originals of photos and downloaded images. */
  clearCache(): Promise<void>;
  openBundledAsset(moduleId: number): Promise<ByteRangeReader>;
}

const PHOTO_CACHE_DIRECTORIES = ["Camera", "ImageManipulator", "ImagePicker"];

const getFile = (path: string) => new File(Paths.document, path);

async function writeFile(path: string, content: string | Uint8Array): Promise<void> {
  const file = getFile(path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
}

export const deviceFiles: FileService = {
  readBytes: async (path) => (getFile(path).exists ? getFile(path).bytes() : null),
  readText: async (path) => (getFile(path).exists ? getFile(path).text() : null),
  write: writeFile,
  copyFromUri: async (sourceUri, path) => writeFile(path, await new File(sourceUri).bytes()),
  getUri: async (path) => (getFile(path).exists ? getFile(path).uri : null),
  async removeFile(path) {
    if (getFile(path).exists) getFile(path).delete();
  },
  async removeDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
  async clearCache() {
    await Image.clearDiskCache();
    for (const entry of Paths.cache.list()) {
      // expo-asset unpacks fonts and the base map here.
      const isExport = entry instanceof File && !entry.name.startsWith("ExponentAsset-");
      if (isExport || PHOTO_CACHE_DIRECTORIES.includes(entry.name)) entry.delete();
    }
  },
  async openBundledAsset(moduleId) {
    const asset = await Asset.fromModule(moduleId).downloadAsync();
    const handle = new File(asset.localUri ?? asset.uri).open(FileMode.ReadOnly);
    return (offset, length) => {
      handle.offset = offset;
      return handle.readBytes(length);
    };
  },
};
