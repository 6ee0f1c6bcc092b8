import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { FilesAdapter } from "../files";

declare global {
  interface FormData {
    /** React Native's file part, which the DOM types lack. */
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

const uploadDirectory = new Directory(Paths.document, "uploads");

function getFile(relativeName: string): File {
  return new File(uploadDirectory, relativeName);
}

export const files: FilesAdapter = {
  async storeFile(sourceUri, relativeName) {
    uploadDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(getFile(relativeName), { overwrite: true });
  },
  getUri: (relativeName) => getFile(relativeName).uri,
  getSize(relativeName) {
    const file = getFile(relativeName);
    return file.exists ? file.size : null;
  },
  readHeader(relativeName, byteCount) {
    const handle = getFile(relativeName).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },
  listFileNames: () => (uploadDirectory.exists ? uploadDirectory.list().map((file) => file.name) : []),
  deleteFile(relativeName) {
    const file = getFile(relativeName);
    if (file.exists) {
      file.delete();
    }
  },
  createFormData(fields, { relativeName, mime }) {
    const file = getFile(relativeName);
    // XMLHttpRequest would report a missing file as a network error, which callers retry.
    if (!file.exists) {
      throw new Error(`no file exists with relativeName=${relativeName}`);
    }
    const formData = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      formData.append(name, value);
    }
    // React Native percent-encodes the part's file name, so the name that users see is sent in `fields`.
    formData.append("file", { uri: file.uri, name: relativeName, type: mime });
    return formData;
  },
};
