import { ApiError, type LoginResponse } from "@ottempera/domain";

import { hasErrorCode } from "./errors";
import type { ApiClient } from "./http";

export type Tokens = Pick<LoginResponse, "accessToken" | "refreshToken">;

interface TokenListeners {
  /** Must store the tokens before it resolves: using them later revokes the previous ones. */
  onRefreshed(response: LoginResponse): Promise<void>;
  onSessionRefused(): void;
}

/** Holds the tokens of one sign-in, so a request can never go out under a later user's session. */
export interface TokenManager {
  /** Calls `sendRequest`, and once more with a refreshed token if the server refuses the first. */
  authorizeRequest<Response>(sendRequest: (accessToken: string) => Promise<Response>): Promise<Response>;
  /** Stops all use of the tokens, and returns them for sign-out. */
  closeSession(): Tokens;
}

export function createTokenManager(http: ApiClient, initialTokens: Tokens, listeners: TokenListeners): TokenManager {
  let tokens = initialTokens;
  let currentRefresh: Promise<void> | null = null;
  let isClosed = false;

  function getTokens(): Tokens {
    if (isClosed) {
      throw new ApiError("unauthenticated", "the session is closed");
    }
    return tokens;
  }

  async function refreshTokens(): Promise<void> {
    const body = { refreshToken: getTokens().refreshToken };
    const response = await http.sendRequest<LoginResponse>({ method: "POST", path: "/auth/refresh", body });
    if (!isClosed) {
      await listeners.onRefreshed(response);
      tokens = response;
    }
  }

  async function retryRequest<Response>(
    refusedToken: string,
    sendRequest: (accessToken: string) => Promise<Response>,
  ): Promise<Response> {
    try {
      // Concurrent requests share one refresh, and a request that failed before it finished needs none.
      if (tokens.accessToken === refusedToken) {
        currentRefresh ??= refreshTokens().finally(() => {
          currentRefresh = null;
        });
        await currentRefresh;
      }
      return await sendRequest(getTokens().accessToken);
    } catch (error) {
      if (!isClosed && hasErrorCode(error, "unauthenticated")) {
        listeners.onSessionRefused();
      }
      throw error;
    }
  }

  return {
    async authorizeRequest(sendRequest) {
      const { accessToken } = getTokens();
      try {
        return await sendRequest(accessToken);
      } catch (error) {
        if (!hasErrorCode(error, "unauthenticated")) {
          throw error;
        }
        return retryRequest(accessToken, sendRequest);
      }
    },
    closeSession() {
      isClosed = true;
      return tokens;
    },
  };
}
