import { ApiError, assertPermission, hasPermission } from "@ottempera/domain";

import { getDataVersion } from "../../core/readCache";
import { createCachingAuthenticator } from "../../services/auth/cachingAuthenticator";
import { findStoredResponse } from "../../services/idempotency";
import { createRateLimit } from "../rateLimit";
import type { ApiInstance } from "../types";
import { getIdempotencyKey } from "../write";

/** Checks the session, membership and role of every request before its body is read. */
export function registerAuthentication(app: ApiInstance): void {
  const { database, clock, config } = app.dependencies;
  const sessionRateLimit = createRateLimit(config.RATE_LIMIT_PER_MINUTE, 60);
  const authenticator = createCachingAuthenticator(database);

  app.decorateRequest("session");
  app.decorateRequest("dataVersion");
  app.decorateRequest("readContext");

  app.addHook("onRequest", async (request, reply) => {
    const { permission } = request.routeOptions.config;
    if (permission === "public" || request.is404) {
      return;
    }
    if (permission === undefined) {
      throw new Error(`Route ${request.method} ${request.routeOptions.url} declares no config.permission`);
    }
    const now = clock.getCurrentTime();
    const dataVersion = getDataVersion(database);
    const accessToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? "";
    const session = authenticator.getSession(dataVersion, accessToken, now);
    await sessionRateLimit.countAttempt(session.sessionId);

    const orgId = request.headers["x-organization-id"];
    if (typeof orgId !== "string") {
      throw new ApiError("invalid_request", "X-Organization-Id header is required");
    }
    const { member, organization } = authenticator.getActiveMembership(
      dataVersion,
      session.userId,
      orgId.toLowerCase(),
    );
    request.session = session;
    request.dataVersion = dataVersion;
    request.readContext = { database, now, member, organization };

    if (!hasPermission(member.role, permission)) {
      // A write that was stored before the member lost the permission must not be reported as refused when it is retried.
      const idempotencyKey = getIdempotencyKey(request);
      const storedResponse = idempotencyKey && findStoredResponse(request.readContext, idempotencyKey);
      if (storedResponse) {
        return reply.send(storedResponse);
      }
    }
    assertPermission(member, permission);
  });
}
