/** The server answered, and refused or failed. */
export class ApiError extends Error {
  override readonly name = "ApiError";

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** The server could not be reached, or did not answer in time. */
export class OfflineError extends Error {
  override readonly name = "OfflineError";

  constructor(
    readonly timedOut: boolean = false,
    options?: ErrorOptions,
  ) {
    super(timedOut ? "The server took too long to answer." : "Needs connection.", options);
  }
}
