import { ModelError, type ModelFailure } from "../../coach/write/model";
import type { Context } from "../../context";
import { ApiError } from "../../errors";

const STATUS: Record<ModelFailure, number> = {
  model_timeout: 504,
  model_overloaded: 503,
  model_unavailable: 503,
  model_cut_off: 502,
  model_context: 502,
  model_bad_response: 502,
};

export async function withModel<T>({ log }: Context, writing: Promise<T>): Promise<T> {
  try {
    return await writing;
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    log.warn({ code: error.code, status: error.status }, "the coach's model failed");
    throw new ApiError(STATUS[error.code], error.code, error.message);
  }
}

/** `saveServerRecord` gives null when a source has been deleted, and then nothing may be kept. */
export function unlessDeleted<T>(stored: T | null): T {
  if (stored) return stored;
  throw new ApiError(
    410,
    "message_deleted",
    "The message or an entry that it used has been deleted.",
  );
}
