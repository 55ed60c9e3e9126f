import type { FastifyServerOptions } from "fastify";

import type { Settings } from "../settings";

export interface LogStream {
  write(line: string): void;
}

/**
 * JSON lines. An address is logged as its route, and an error as its kind and stack frames:
 * the messages and fields of database, parser and model errors can quote what the user wrote.
 */
export function loggerOptions(
  { logLevel }: Settings,
  stream?: LogStream,
): FastifyServerOptions["logger"] {
  const describeError = (error: Error & { code?: unknown; statusCode?: unknown }) => ({
    type: error.name,
    code: error.code,
    status: error.statusCode,
    message: "",
    stack:
      (error.stack ?? "")
        .replace(error.message, "")
        .match(/^ +at .*:\d+:\d+\)?$/gm)
        ?.join("\n") ?? "",
  });
  return {
    level: logLevel,
    stream,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: describeError,
      error: describeError,
    },
  };
}
