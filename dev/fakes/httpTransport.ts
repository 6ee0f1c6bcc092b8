// An axios adapter over `fastify.inject`, with switches for the failures of a real network.
import axios, { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

import type { ApiInstance } from "../../apps/server/src/api/types";

type NetworkFault =
  /** The request never reaches the server. */
  | { type: "unreachable" }
  /** The server handles the request, and its response never arrives. */
  | { type: "lost_response" }
  /** The server handles the request, and its response arrives once `release` resolves. */
  | { type: "slow"; release: Promise<unknown> }
  /** A proxy answers with `status`, and the server never sees the request. */
  | { type: "status"; status: number; body?: string };

/** `requestLine` is the method and path, such as `POST /surveys`. */
type FaultSelector = (requestLine: string) => NetworkFault | null;

export interface FakeHttpTransport {
  adapter: AxiosAdapter;
  /** Every attempted request, in order. */
  requestLines: string[];
  setFaultSelector(selectFault: FaultSelector | null): void;
  setServer(app: ApiInstance): void;
  /** Removes the header from every later request, as a misconfigured proxy would. */
  stripHeader(name: string): void;
  /** Resolves once the server has handled every request, including those that the app has aborted. */
  waitForRequests(): Promise<void>;
}

async function injectRequest(app: ApiInstance, url: URL, config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const headers = config.headers.toJSON(true) as Record<string, string>;
  let payload = config.data as string | Buffer | FormData | undefined;
  if (payload instanceof FormData) {
    const encodedForm = new Response(payload);
    headers["Content-Type"] = encodedForm.headers.get("Content-Type") ?? "";
    payload = Buffer.from(await encodedForm.arrayBuffer());
  } else if (payload === undefined) {
    // XMLHttpRequest sends no Content-Type without a body.
    delete headers["Content-Type"];
  }
  const response = await app.inject({
    method: config.method as "get",
    url: url.pathname + url.search,
    headers,
    payload,
  });
  const data = config.responseType === "arraybuffer" ? new Uint8Array(response.rawPayload).buffer : response.body;
  return {
    status: response.statusCode,
    statusText: response.statusMessage,
    headers: response.headers as Record<string, string>,
    data,
    config,
  };
}

/** Resolves with `release`, unless the request is aborted first. */
function waitForRelease(release: Promise<unknown>, { signal }: InternalAxiosRequestConfig): Promise<unknown> {
  return new Promise((resolve, reject) => {
    signal?.addEventListener?.("abort", () => reject(new AxiosError("Request aborted", AxiosError.ERR_CANCELED)));
    release.then(resolve, reject);
  });
}

export function createFakeHttpTransport(initialApp: ApiInstance): FakeHttpTransport {
  const requestLines: string[] = [];
  const strippedHeaders: string[] = [];
  const pendingResponses = new Set<Promise<AxiosResponse>>();
  let app = initialApp;
  let selectFault: FaultSelector | null = null;

  async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const url = new URL(axios.getUri(config));
    const requestLine = `${config.method?.toUpperCase()} ${url.pathname}`;
    requestLines.push(requestLine);
    config.headers.delete(strippedHeaders);
    const fault = selectFault?.(requestLine);
    if (fault?.type === "status") {
      return { status: fault.status, statusText: "", headers: {}, data: fault.body ?? "", config };
    }
    const response = fault?.type === "unreachable" ? null : await injectRequest(app, url, config);
    if (response === null || fault?.type === "lost_response") {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
    if (fault?.type === "slow" && !config.signal?.aborted) {
      await waitForRelease(fault.release, config);
    }
    return response;
  }

  return {
    adapter(config) {
      const response = sendRequest(config);
      pendingResponses.add(response);
      return response.finally(() => pendingResponses.delete(response));
    },
    requestLines,
    setFaultSelector(nextSelector) {
      selectFault = nextSelector;
    },
    setServer(nextApp) {
      app = nextApp;
    },
    stripHeader(name) {
      strippedHeaders.push(name);
    },
    async waitForRequests() {
      await Promise.allSettled(pendingResponses);
    },
  };
}
