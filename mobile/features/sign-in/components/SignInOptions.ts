/* eslint-disable @typescript-eslint/no-require-imports -- an import would keep both in the bundle */
import type { ComponentType } from "react";

export const SignInOptions: ComponentType =
  process.env.EXPO_PUBLIC_LOCAL_MODE === "1"
    ? (require("./LocalSignIn") as typeof import("./LocalSignIn")).LocalSignIn
    : (require("./ProviderSignIn") as typeof import("./ProviderSignIn")).ProviderSignIn;
