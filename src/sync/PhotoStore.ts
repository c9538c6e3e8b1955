import { isAxiosError } from "axios";
import { and, eq, lt, notExists, sql } from "drizzle-orm";

import { downloadCatchPhoto, uploadCatchPhoto } from "@/api/generated";
import { catches } from "@/catches/tables";
import type { Database, Reader } from "@/database/Database";
import type { FileService } from "@/services/files";
import type { Remote } from "@/sync/exchangeChanges";
import { getRequestRejection } from "@/sync/requestRejection";
import { conflicts, photoFiles } from "@/sync/tables";

interface CatchPhoto {
  catchId: string;
  photoId: string;
}

const TRANSFER_TIMEOUT_MS = 120_000;
/** A file is stored before the catch that refers to it. */
const UNUSED_PHOTO_LIFETIME_MS = 60 * 60_000;

/** The catches whose photo is on this phone and not on the server. */
export function selectUnsentPhotos(reader: Reader) {
  return reader
    .select({
      catchId: catches.id,
      photoId: photoFiles.id,
      version: catches.version,
      rejection: photoFiles.rejection,
    })
    .from(catches)
    .innerJoin(photoFiles, eq(photoFiles.id, catches.photoId))
    .where(eq(catches.isPhotoUploaded, false));
}

/** One account's photo files. A photo's content never changes: a new picture gets a new id. */
export class PhotoStore {
  constructor(
    private readonly database: Database,
    private readonly files: FileService,
    private readonly directory: string,
  ) {}

  getPath(photoId: string): string {
    return `${this.directory}/${photoId}.jpg`;
  }

  /** Copies a JPEG file into the store, and returns the value for a catch's `photoId`. */
  async addPhoto(sourceUri: string): Promise<string> {
    const photoId = await this.registerFile();
    await this.files.copyFromUri(sourceUri, this.getPath(photoId));
    return photoId;
  }

  async writePhoto(photoId: string, content: Uint8Array): Promise<void> {
    await this.registerFile(photoId);
    await this.files.write(this.getPath(photoId), content);
  }

  readPhoto(photoId: string): Promise<Uint8Array | null> {
    return this.files.readBytes(this.getPath(photoId));
  }

  getLocalUri(photoId: string): Promise<string | null> {
    return this.files.getUri(this.getPath(photoId));
  }

  async downloadPhoto(path: CatchPhoto, remote: Remote): Promise<void> {
    const options = { ...remote, path, timeout: TRANSFER_TIMEOUT_MS };
    const response = await downloadCatchPhoto({ ...options, responseType: "arraybuffer" });
    // The generated type is Blob, whatever the `responseType`.
    await this.writePhoto(path.photoId, new Uint8Array(response.data as unknown as ArrayBuffer));
  }

  async uploadPhotos(remote: Remote): Promise<void> {
    const photos = await this.database.read(selectUnsentPhotos);
    for (const { catchId, photoId, version, rejection } of photos) {
      if (version > 0 && !rejection) await this.uploadPhoto({ catchId, photoId }, remote);
    }
  }

  /** Deletes the files that no catch and no conflict refers to. */
  async deleteUnusedPhotos(): Promise<void> {
    const rows = await this.database.write((transaction) => {
      const isLosingPhoto = sql`${conflicts.losingValues} ->> 'photoId' = ${photoFiles.id}`;
      return transaction
        .delete(photoFiles)
        .where(
          and(
            lt(photoFiles.storedAt, transaction.getTime() - UNUSED_PHOTO_LIFETIME_MS),
            notExists(transaction.select().from(catches).where(eq(catches.photoId, photoFiles.id))),
            notExists(transaction.select().from(conflicts).where(isLosingPhoto)),
          ),
        )
        .returning();
    });
    for (const { id } of rows) await this.files.removeFile(this.getPath(id));
  }

  private registerFile(photoId?: string): Promise<string> {
    return this.database.write(async (transaction) => {
      const row = { id: photoId ?? transaction.createUuid(), storedAt: transaction.getTime() };
      await transaction.insert(photoFiles).values(row).onConflictDoNothing();
      return row.id;
    });
  }

  private async uploadPhoto(path: CatchPhoto, remote: Remote): Promise<void> {
    // A missing file is sent as an empty body, which the server refuses with a reason.
    const content = (await this.readPhoto(path.photoId)) ?? new Uint8Array();
    try {
      // The generated type is Blob, which React Native cannot create from bytes.
      const body = new Uint8Array(content).buffer as unknown as Blob;
      await uploadCatchPhoto({ ...remote, path, body, timeout: TRANSFER_TIMEOUT_MS });
    } catch (error) {
      // The server's catch has another photo or was deleted. The next exchange resolves that.
      if (isAxiosError(error) && error.response?.status === 404) return;
      const rejection = getRequestRejection(error);
      if (!rejection) throw error;
      await this.database.write((transaction) =>
        transaction.update(photoFiles).set({ rejection }).where(eq(photoFiles.id, path.photoId)),
      );
      return;
    }
    await this.database.write((transaction) =>
      transaction
        .update(catches)
        .set({ isPhotoUploaded: true })
        .where(and(eq(catches.id, path.catchId), eq(catches.photoId, path.photoId))),
    );
  }
}
