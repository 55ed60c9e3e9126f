/* eslint-disable @typescript-eslint/no-require-imports -- an import would keep both in the bundle */
import type { Billing } from "./types";

export const billing: Billing =
  process.env.EXPO_PUBLIC_LOCAL_MODE === "1"
    ? (require("./pretend") as typeof import("./pretend")).pretendBilling
    : (require("./store") as typeof import("./store")).storeBilling;
