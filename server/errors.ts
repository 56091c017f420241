import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ZodError } from "zod";

import { MAX_BODY_BYTES } from "../src/domain/sharing/limits";
import type { ErrorCode, Rejection } from "../src/domain/sharing/protocol";

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  unauthorized: 401,
  not_a_member: 403,
  forbidden: 403,
  invite_invalid: 403,
  not_found: 404,
  member_limit: 409,
  owner_cannot_leave: 409,
  invite_expired: 410,
  body_too_large: 413,
  changes_rejected: 422,
  rate_limited: 429,
  server_error: 500,
};

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly rejections?: Rejection[],
  ) {
    super(message);
  }
}

const MAX_REPORTED_ISSUES = 5;

export function describeZodError(error: ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => (path.length > 0 ? `${path.join(".")}: ${message}` : message))
    .join("; ");
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return new ApiError("invalid_request", describeZodError(error));
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    return new ApiError("body_too_large", `The body exceeds the limit of ${MAX_BODY_BYTES} bytes`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError("invalid_request", error.message);
  }
  return new ApiError("server_error", "Internal server error");
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, rejections } = toApiError(error);
  if (code === "server_error") request.log.error({ err: error }, "request failed");
  void reply.code(STATUS_BY_CODE[code]).send({ code, message, rejections });
}
