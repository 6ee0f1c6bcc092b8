import { ApiError, assertPermission, hasPermission } from "@ottempera/domain";

import { getActiveMembership, getSession } from "../../services/auth/authentication";
import { findStoredResponse } from "../../services/idempotency";
import { createRateLimit } from "../rateLimit";
import type { ApiInstance } from "../types";
import { getIdempotencyKey } from "../write";

/** Checks the session, membership and role of every request before its body is read. */
export function registerAuthentication(app: ApiInstance): void {
  const { database, clock, config } = app.dependencies;
  const sessionRateLimit = createRateLimit(config.RATE_LIMIT_PER_MINUTE, 60);

  app.decorateRequest("session");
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
    request.session = getSession(database, request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? "", now);
    await sessionRateLimit.countAttempt(request.session.sessionId);

    const orgId = request.headers["x-organization-id"];
    if (typeof orgId !== "string") {
      throw new ApiError("invalid_request", "X-Organization-Id header is required");
    }
    const membership = getActiveMembership(database, request.session.userId, orgId.toLowerCase());
    request.readContext = { database, now, ...membership };

    // A write that was stored before the member lost the permission must not be reported as refused when it is retried.
    const retriedKey = hasPermission(request.readContext.member.role, permission)
      ? undefined
      : getIdempotencyKey(request);
    const storedResponse = retriedKey && findStoredResponse(request.readContext, retriedKey);
    if (storedResponse) {
      return reply.send(storedResponse);
    }
    assertPermission(request.readContext.member, permission);
  });
}
