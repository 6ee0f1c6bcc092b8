import { hasErrorCode, NetworkError } from "./errors";
import type { ApiClient } from "./http";
import type { TokenManager } from "./tokenManager";

interface MemberClientOptions {
  http: ApiClient;
  tokenManager: TokenManager;
  orgId: string;
  onDeactivated: () => void;
}

export interface MemberClient extends ApiClient {
  /** Aborts the requests in flight and refuses later ones. */
  closeClient(): void;
}

/** Returns the API as one membership sees it. */
export function createMemberClient({ http, tokenManager, orgId, onDeactivated }: MemberClientOptions): MemberClient {
  const controller = new AbortController();
  const { signal } = controller;

  const createClosedError = (): NetworkError => new NetworkError(`the client of orgId=${orgId} is closed`);

  /** A token refresh is shared with other memberships and cannot be aborted, so closing must not wait for it. */
  function rejectOnClose<Response>(response: Promise<Response>): Promise<Response> {
    return new Promise((resolve, reject) => {
      const rejectAsClosed = (): void => reject(createClosedError());
      signal.addEventListener("abort", rejectAsClosed);
      void response.then(resolve, reject).finally(() => signal.removeEventListener("abort", rejectAsClosed));
    });
  }

  async function authorizeRequest<Response>(
    sendRequest: (headers: Record<string, string>) => Promise<Response>,
  ): Promise<Response> {
    try {
      return await rejectOnClose(
        tokenManager.authorizeRequest((accessToken) =>
          signal.aborted
            ? Promise.reject(createClosedError())
            : sendRequest({ Authorization: `Bearer ${accessToken}`, "X-Organization-Id": orgId }),
        ),
      );
    } catch (error) {
      if (hasErrorCode(error, "member_deactivated")) {
        onDeactivated();
      }
      throw error;
    }
  }

  return {
    sendRequest: (request) =>
      authorizeRequest((headers) =>
        http.sendRequest({ ...request, signal, headers: { ...request.headers, ...headers } }),
      ),
    downloadFile: (request) => authorizeRequest((headers) => http.downloadFile({ ...request, headers })),
    closeClient: () => controller.abort(),
  };
}
