import axios from "axios";

import type { Adapters } from "../adapters";
import { convertErrorResponse, NetworkError } from "./errors";
import type { DownloadRequest } from "../adapters/downloads";

/** The time without progress, so a large body on a slow link can take longer. */
const REQUEST_TIMEOUT_MS = 20_000;

export interface ApiRequest {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  query?: object;
  body?: object;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

interface FileRequest extends Pick<ApiRequest, "path" | "query" | "headers">, Pick<DownloadRequest, "cachePath"> {}

/** Both methods reject with an `ApiError` or a `NetworkError`. */
export interface ApiClient {
  sendRequest<Response>(request: ApiRequest): Promise<Response>;
  /** Returns the local URI of the downloaded file. */
  downloadFile(request: FileRequest): Promise<string>;
}

function parseErrorBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

export function createHttpClient({ http, downloads }: Adapters, serverUrl: string): ApiClient {
  const client = axios.create({ adapter: http, baseURL: serverUrl, validateStatus: null });

  async function sendRequest<Response>({ method, path, query, body, headers, signal }: ApiRequest): Promise<Response> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    let isSettled = false;
    function restartTimer(): void {
      clearTimeout(timer);
      // axios throttles progress events, so the last one can arrive after the response.
      if (!isSettled) {
        timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
      }
    }
    signal?.addEventListener("abort", abortRequest);

    const { status, data } = await client
      .request<Response>({
        method,
        url: path,
        params: query,
        data: body,
        headers,
        onUploadProgress: restartTimer,
        onDownloadProgress: restartTimer,
        signal: controller.signal,
      })
      .catch((error: Error) => Promise.reject(new NetworkError(`${method} ${path} failed: ${error.message}`)))
      .finally(() => {
        isSettled = true;
        clearTimeout(timer);
        signal?.removeEventListener("abort", abortRequest);
      });
    // A captive portal answers 200 with HTML, which must not count as a stored write.
    if (status !== 200 || typeof data !== "object" || data === null) {
      throw convertErrorResponse(status, data);
    }
    return data;
  }

  async function downloadFile({ path, query, headers = {}, cachePath }: FileRequest): Promise<string> {
    const url = client.getUri({ url: path, params: query });
    const { status, data } = await downloads
      .downloadFile({ url, headers, cachePath, timeoutMs: REQUEST_TIMEOUT_MS })
      .catch((error: Error) => Promise.reject(new NetworkError(`GET ${path} failed: ${error.message}`)));
    if (status !== 200) {
      throw convertErrorResponse(status, parseErrorBody(data));
    }
    return data;
  }

  return { sendRequest, downloadFile };
}
