import axios, { type AxiosAdapter } from "axios";

import { decodeBase64, encodeDataUri } from "./dataUri";
import type { DownloadsAdapter } from "../../../apps/mobile/src/adapters/downloads";

export interface FakeDownloads extends DownloadsAdapter {
  readBytes(uri: string): Uint8Array;
}

export function createFakeDownloads(http: AxiosAdapter | "xhr"): FakeDownloads {
  const urisByPath = new Map<string, string>();

  return {
    async downloadFile({ url, headers, cachePath, timeoutMs }) {
      const { status, data } = await axios.get<ArrayBuffer>(url, {
        adapter: http,
        headers,
        timeout: timeoutMs,
        responseType: "arraybuffer",
        validateStatus: null,
      });
      const bytes = new Uint8Array(data);
      if (status !== 200) {
        return { status, data: new TextDecoder().decode(bytes) };
      }
      const uri = encodeDataUri(bytes);
      urisByPath.set(cachePath.join("/"), uri);
      return { status, data: uri };
    },
    findCachedUri: (cachePath) => urisByPath.get(cachePath.join("/")) ?? null,
    clearCache: () => urisByPath.clear(),
    readBytes: (uri) => decodeBase64(uri.slice(uri.indexOf(",") + 1)),
  };
}
