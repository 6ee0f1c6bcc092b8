/** A file in the document directory, which the system never empties. */
export interface StoredFile {
  /** A single path segment. Never an absolute URI, because the iOS container path changes on update. */
  relativeName: string;
  /** The name that users see. */
  fileName: string;
  mime: string;
  sizeBytes: number;
}

/** Files that wait for upload, in the document directory. */
export interface FilesAdapter {
  storeFile(sourceUri: string, relativeName: string): Promise<void>;
  getUri(relativeName: string): string;
  /** Returns null when the file does not exist. */
  getSize(relativeName: string): number | null;
  readHeader(relativeName: string, byteCount: number): Uint8Array;
  listFileNames(): string[];
  /** Does nothing when the file does not exist. */
  deleteFile(relativeName: string): void;
  /** Returns a multipart request body with `fields`, followed by `file` as the part named "file". */
  createFormData(fields: Record<string, string>, file: StoredFile): FormData;
}
