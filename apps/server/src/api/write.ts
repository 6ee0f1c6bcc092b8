import { ApiError, assertPermission, idempotencyKeySchema } from "@ottempera/domain";
import type { FastifyRequest } from "fastify";

import type { WriteContext } from "../core/context";
import { runTransaction, type Synchronous } from "../core/transaction";
import { getActiveMembership } from "../services/auth/authentication";
import { runIdempotently } from "../services/idempotency";

export function getIdempotencyKey(request: FastifyRequest): string | undefined {
  const header = request.headers["idempotency-key"];
  if (header === undefined) {
    return undefined;
  }
  const result = idempotencyKeySchema.safeParse(header);
  if (!result.success) {
    throw new ApiError(
      "invalid_request",
      `Idempotency-Key must have 1 to ${idempotencyKeySchema.maxLength} characters`,
    );
  }
  return result.data;
}

/** The write path of every route: one transaction, idempotent under `Idempotency-Key`, acknowledged after commit. */
export function runWrite<Result extends object>(
  request: FastifyRequest,
  callService: (context: WriteContext) => Result & Synchronous<Result>,
): Promise<Result> {
  const { permission } = request.routeOptions.config;
  const { userId, orgId } = request.readContext.member;
  const idempotencyKey = getIdempotencyKey(request);

  function executeWrite(context: WriteContext): Result & Synchronous<Result> {
    if (permission && permission !== "public") {
      assertPermission(context.member, permission);
    }
    return callService(context);
  }

  return runTransaction<Result>(request.server.dependencies, (transaction) => {
    // The member is read again: they can be deactivated or demoted while the request body is arriving.
    const context = { ...transaction, ...getActiveMembership(transaction.database, userId, orgId) };
    return idempotencyKey === undefined
      ? executeWrite(context)
      : runIdempotently(context, idempotencyKey, executeWrite);
  });
}
