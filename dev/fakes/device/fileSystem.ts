import { encodeDataUri } from "./dataUri";
import type { FilesAdapter } from "../../../apps/mobile/src/adapters/files";
import type { PickedFile } from "../../../apps/mobile/src/adapters/mediaPicker";

export interface FakeFileSystem extends FilesAdapter {
  addTemporaryFile(fileName: string, bytes: Uint8Array): PickedFile;
  /** Empties the cache directory, as the system does when storage is low. */
  clearTemporaryFiles(): void;
  /** Changes the URI of every stored file, as an iOS update does. */
  moveDocumentDirectory(): void;
}

interface FileContent {
  bytes: Uint8Array;
  dataUri: string;
}

/** Each URI is a data URI whose fragment holds the path, so that files with equal content stay distinct. */
export function createFakeFileSystem(): FakeFileSystem {
  const temporaryFilesByUri = new Map<string, FileContent>();
  const storedFilesByName = new Map<string, FileContent>();
  let temporaryFileCount = 0;
  let directoryVersion = 1;

  function getUri(relativeName: string): string {
    const dataUri = storedFilesByName.get(relativeName)?.dataUri ?? "data:,";
    return `${dataUri}#documents-${directoryVersion}/${relativeName}`;
  }

  function resolveUri(uri: string): FileContent {
    const content = temporaryFilesByUri.get(uri) ?? [...storedFilesByName].find(([name]) => getUri(name) === uri)?.[1];
    if (content === undefined) {
      throw new Error(`no file exists at the URI that ends with ${uri.slice(-60)}`);
    }
    return content;
  }

  function getStoredBytes(relativeName: string): Uint8Array {
    const content = storedFilesByName.get(relativeName);
    if (content === undefined) {
      throw new Error(`no file exists with relativeName=${relativeName}`);
    }
    return content.bytes;
  }

  return {
    async storeFile(sourceUri, relativeName) {
      storedFilesByName.set(relativeName, resolveUri(sourceUri));
    },
    getUri,
    getSize: (relativeName) => storedFilesByName.get(relativeName)?.bytes.length ?? null,
    readHeader: (relativeName, byteCount) => getStoredBytes(relativeName).slice(0, byteCount),
    listFileNames: () => [...storedFilesByName.keys()],
    deleteFile(relativeName) {
      storedFilesByName.delete(relativeName);
    },
    createFormData(fields, file) {
      const bytes = new Uint8Array(getStoredBytes(file.relativeName));
      const formData = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        formData.append(name, value);
      }
      formData.append("file", new Blob([bytes], { type: file.mime }), file.fileName);
      return formData;
    },
    addTemporaryFile(fileName, bytes) {
      temporaryFileCount += 1;
      const dataUri = encodeDataUri(bytes);
      const uri = `${dataUri}#cache/${temporaryFileCount}`;
      temporaryFilesByUri.set(uri, { bytes, dataUri });
      return { uri, fileName };
    },
    clearTemporaryFiles: () => temporaryFilesByUri.clear(),
    moveDocumentDirectory() {
      directoryVersion += 1;
    },
  };
}
