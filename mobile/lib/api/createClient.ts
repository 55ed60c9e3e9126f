import { ApiError, OfflineError } from "./errors";

export type Method = "GET" | "POST" | "PUT" | "DELETE";

export interface RequestOptions {
  /** Sent as JSON. */
  body?: unknown;
  rawBody?: BodyInit | Uint8Array;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface ApiClient {
  /** The parsed JSON answer. Throws `ApiError`, `OfflineError`, or the caller's own abort. */
  api<T>(method: Method, path: string, options?: RequestOptions): Promise<T>;
  /** A successful response, unread. The timeout ends with its headers; `signal` outlives them. */
  apiResponse(method: Method, path: string, options?: RequestOptions): Promise<Response>;
}

export interface Connection {
  baseUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  token(): string | undefined;
  onReachability(reachable: boolean): void;
  onRefusal(error: ApiError, token: string | undefined): void;
}

const TIMEOUT_MS = 10_000;

async function errorIn(response: Response): Promise<ApiError> {
  // A proxy's error page is not in our shape.
  const error = (await response.json().catch(() => null))?.error;
  return new ApiError(
    response.status,
    error?.code ?? "unexpected_response",
    error?.message ?? `The server answered ${response.status}.`,
  );
}

export function createClient(connection: Connection): ApiClient {
  async function request<T>(
    method: Method,
    path: string,
    { body, rawBody, headers, signal, timeoutMs = TIMEOUT_MS }: RequestOptions,
    read: (response: Response) => Promise<T>,
  ): Promise<T> {
    const token = connection.token();
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    if (signal?.aborted) abort();
    signal?.addEventListener("abort", abort);
    let streaming = false;
    let refusal: ApiError;
    try {
      const response = await connection.fetch(connection.baseUrl + path, {
        method,
        signal: controller.signal,
        body: body === undefined ? (rawBody as BodyInit | undefined) : JSON.stringify(body),
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body !== undefined && { "content-type": "application/json" }),
          ...headers,
        },
      });
      if (response.ok) {
        const answer = await read(response);
        streaming = answer === response;
        connection.onReachability(true);
        return answer;
      }
      refusal = await errorIn(response);
    } catch (cause) {
      if (signal?.aborted) throw cause;
      connection.onReachability(false);
      throw new OfflineError(controller.signal.aborted, { cause });
    } finally {
      clearTimeout(timer);
      if (!streaming) signal?.removeEventListener("abort", abort);
    }
    connection.onReachability(true);
    connection.onRefusal(refusal, token);
    throw refusal;
  }

  return {
    api: (method, path, options = {}) =>
      request(method, path, options, async (response) =>
        response.status === 204 ? undefined : response.json(),
      ),
    apiResponse: (method, path, options = {}) =>
      request(method, path, options, async (response) => response),
  };
}
