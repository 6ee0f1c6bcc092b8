import { ApiError, errorResponseSchema, STATUS_BY_ERROR_CODE, type ErrorCode } from "@ottempera/domain";
import { z } from "zod";

/** The server gave no usable response. The request may or may not have been stored. */
export class NetworkError extends Error {
  override name = "NetworkError";
}

const CODE_BY_STATUS: Record<number, ErrorCode> = {
  400: "invalid_request",
  401: "unauthenticated",
  403: "forbidden",
  409: "version_conflict",
  413: "attachment_too_large",
  415: "attachment_type_unsupported",
  422: "invalid_request",
  429: "rate_limited",
};

const unknownErrorSchema = errorResponseSchema.extend({ code: z.string() });

/** A proxy, or a newer server with an unknown code, sends no catalog error; then the status decides. */
export function convertErrorResponse(status: number, body: unknown): ApiError | NetworkError {
  const { data } = errorResponseSchema.safeParse(body);
  if (data) {
    return new ApiError(data.code, data.message, data.details, data.serverRecord);
  }
  // A proxy's 404 means that the server is down, but the server's own is a refusal, which a retry cannot change.
  const isServerRefusal = status >= 400 && status < 500 && unknownErrorSchema.safeParse(body).success;
  const code = CODE_BY_STATUS[status] ?? (isServerRefusal ? "invalid_request" : undefined);
  const message = `response has status=${status} and no catalog error`;
  return code ? new ApiError(code, message) : new NetworkError(message);
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Returns true when the server refused the request itself, so sending it again unchanged cannot succeed. */
export function isRejection(error: unknown): error is ApiError {
  const status = error instanceof ApiError ? STATUS_BY_ERROR_CODE[error.code] : null;
  return status !== null && status < 500 && status !== 401 && status !== 429;
}
