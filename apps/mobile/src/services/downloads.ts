import type { ServerContext } from "./context";

interface SharedDownload {
  path: string;
  query?: object;
  fileName: string;
  mime: string;
}

/** Downloads a file that the server generates, such as an export, and opens the share sheet. */
export async function shareDownload(
  { api, adapters }: ServerContext,
  { path, query, fileName, mime }: SharedDownload,
): Promise<void> {
  const uri = await api.downloadFile({ path, query, cachePath: ["exports", fileName] });
  await adapters.system.shareFile(uri, mime);
}
