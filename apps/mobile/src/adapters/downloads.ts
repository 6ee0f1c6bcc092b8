export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** Path segments below the download cache; the last one is the file name. */
  cachePath: string[];
  /** The download fails after this long without progress. */
  timeoutMs: number;
}

export interface DownloadResponse {
  status: number;
  /** The local URI of the file when `status` is 200; otherwise the response body as text. */
  data: string;
}

/** Files from the server, in the cache directory. */
export interface DownloadsAdapter {
  /** Streams the response to disk. Rejects on a network failure or timeout, and never leaves a partial file. */
  downloadFile(request: DownloadRequest): Promise<DownloadResponse>;
  findCachedUri(cachePath: string[]): string | null;
  clearCache(): void;
}
