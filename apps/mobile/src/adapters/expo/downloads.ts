// Downloads use the legacy entry point of expo-file-system: File.downloadFileAsync discards the body of an error
// response, and expo/fetch on Android can report a body that fails early as complete.
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { createDownloadResumable, FileSystemSessionType } from "expo-file-system/legacy";

import type { DownloadRequest, DownloadResponse, DownloadsAdapter } from "../downloads";

/** Path separators, a leading dot, and characters that are invalid in a file URI. */
const UNSAFE_PATH_CHARACTERS = /^\.|[/\\:*?"<>|[\]{}^`%#]/g;

const downloadDirectory = new Directory(Paths.cache, "downloads");

function getCachedFile(cachePath: string[]): File {
  return new File(downloadDirectory, ...cachePath.map((segment) => segment.replace(UNSAFE_PATH_CHARACTERS, "_")));
}

/** Writes the response body to `file`, whatever the HTTP status, and returns that status. */
async function writeResponseBody({ url, headers, timeoutMs }: DownloadRequest, file: File): Promise<number> {
  // An iOS background session would wait for a connection instead of failing.
  const options = { headers, sessionType: FileSystemSessionType.FOREGROUND };
  const task = createDownloadResumable(url, file.uri, options, resetTimeout);
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function resetTimeout(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => void task.cancelAsync(), timeoutMs);
  }

  resetTimeout();
  const result = await task.downloadAsync().finally(() => clearTimeout(timeoutId));
  if (!result) {
    throw new Error(`download from url=${url} made no progress within timeoutMs=${timeoutMs}`);
  }
  return result.status;
}

async function downloadFile(request: DownloadRequest): Promise<DownloadResponse> {
  const cachedFile = getCachedFile(request.cachePath);
  cachedFile.parentDirectory.create({ intermediates: true, idempotent: true });
  const partialFile = new File(downloadDirectory, `${randomUUID()}.partial`);
  try {
    const status = await writeResponseBody(request, partialFile);
    if (status !== 200) {
      return { status, data: await partialFile.text() };
    }
    // `move` changes the URI of its instance, and `partialFile` must keep its URI for the cleanup.
    await new File(partialFile.uri).move(cachedFile, { overwrite: true });
    return { status, data: cachedFile.uri };
  } finally {
    if (partialFile.exists) {
      partialFile.delete();
    }
  }
}

export const downloads: DownloadsAdapter = {
  downloadFile,
  findCachedUri(cachePath) {
    const file = getCachedFile(cachePath);
    return file.exists ? file.uri : null;
  },
  clearCache() {
    if (downloadDirectory.exists) {
      downloadDirectory.delete();
    }
  },
};
