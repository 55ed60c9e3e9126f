/** A refusal that the client sees as `{error: {code, message}}`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** A mistake in how a command was run: the command prints the message alone and exits with 1. */
export class UsageError extends Error {}
