import { device } from "../session/device";

export type { Method, RequestOptions } from "./createClient";
export { ApiError, OfflineError } from "./errors";

export const { api, apiResponse } = device.client;
export const { onSubscriptionRequired } = device;
