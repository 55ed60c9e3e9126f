import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { ApiError } from "../errors";

const MOST_PROBLEMS_NAMED = 5;

function describeFields({ validation = [], validationContext }: FastifyError): string {
  return validation
    .slice(0, MOST_PROBLEMS_NAMED)
    .map(({ instancePath, message }) => {
      const field = instancePath.slice(1).replaceAll("/", ".") || validationContext;
      return `${field}: ${message}`;
    })
    .join("; ");
}

export function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return new ApiError(400, "invalid_request", describeFields(error));
  const status = error.statusCode ?? 500;
  if (status === 413) {
    const megabytes = request.routeOptions.bodyLimit / 1_000_000;
    return new ApiError(413, "too_large", `The limit for this request is ${megabytes} MB.`);
  }
  // Another library's status, such as a model server's 401, must not pass for ours.
  if (status < 500 && (error.code?.startsWith("FST_") || error.name.endsWith("ForbiddenError"))) {
    return new ApiError(status, "invalid_request", error.message);
  }
  request.log.error({ err: error }, "request failed");
  return new ApiError(500, "server_error", "Something went wrong on the server. Try again.");
}

/** The one shape of every refusal and failure. */
export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, retryAfterSeconds } = toApiError(error, request);
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  reply.status(status).type("application/json").send({ error: { code, message } });
}
