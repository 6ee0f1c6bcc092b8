import { ApiError, STATUS_BY_ERROR_CODE, type ErrorCode } from "@ottempera/domain";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import type { ApiInstance } from "../types";

// SQLite reports an exceeded quota or file size limit as a failed write.
const DISK_FULL_CODES = ["ENOSPC", "EDQUOT", "EFBIG", "SQLITE_FULL", "SQLITE_IOERR_WRITE", "SQLITE_IOERR_SHMSIZE"];
const CODE_BY_CLIENT_ERROR_STATUS: Record<number, ErrorCode> = { 413: "body_too_large", 415: "media_type_unsupported" };

function convertError(error: FastifyError): ApiError {
  if (DISK_FULL_CODES.includes(error.code)) {
    return new ApiError("storage_full", "the server's data directory is full or refuses writes; nothing was stored");
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(CODE_BY_CLIENT_ERROR_STATUS[error.statusCode] ?? "invalid_request", error.message);
  }
  return new ApiError("internal_error", "unexpected server error; see the server log");
}

/**
 * Android's HTTP client reads the response only after it has sent the whole body. If the server stopped reading or
 * closed the connection, a refused upload would look like a network failure and be retried without end.
 */
function discardRequestBody(request: FastifyRequest, reply: FastifyReply): void {
  reply.removeHeader("Connection");
  request.raw.unpipe().resume();
}

export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details, serverRecord } = error instanceof ApiError ? error : convertError(error);
  const status = STATUS_BY_ERROR_CODE[code];
  if (status >= 500) {
    request.log.error({ err: error }, "request failed");
  }
  if (code === "rate_limited") {
    reply.header("Retry-After", details?.retryAfterSeconds);
  }
  discardRequestBody(request, reply);
  reply.status(status).type("application/json").send({ code, message, details, serverRecord });
}

export function registerErrorHandling(app: ApiInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError("not_found", `no route matches this ${request.method} request`);
  });
}
