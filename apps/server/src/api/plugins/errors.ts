import { ApiError, STATUS_BY_ERROR_CODE, type ErrorCode } from "@ottempera/domain";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import type { ApiInstance } from "../types";

const DISK_FULL_CODES = ["SQLITE_FULL", "ENOSPC", "EDQUOT"];
const CODE_BY_CLIENT_ERROR_STATUS: Record<number, ErrorCode> = { 413: "body_too_large", 415: "media_type_unsupported" };

function convertError(error: FastifyError): ApiError {
  if (DISK_FULL_CODES.includes(error.code)) {
    return new ApiError("storage_full", "the server's data directory has no free space; nothing was written");
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(CODE_BY_CLIENT_ERROR_STATUS[error.statusCode] ?? "invalid_request", error.message);
  }
  return new ApiError("internal_error", "unexpected server error; see the server log");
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
  reply.status(status).type("application/json").send({ code, message, details, serverRecord });
}

export function registerErrorHandling(app: ApiInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError("not_found", `no route matches this ${request.method} request`);
  });
}
