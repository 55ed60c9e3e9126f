import type { Context } from "../../context";
import { createSampleProvider } from "../sample/provider";
import { createAppleProvider } from "./apple";
import { createGoogleProvider } from "./google";
import { localProvider } from "./local";
import type { IdentityProvider, IdentityProviders } from "./provider";

/** The ways to sign in that these settings allow. */
export function createIdentityProviders(context: Context): IdentityProviders {
  const providers = new Map<string, IdentityProvider>();
  if (context.settings.localMode) {
    providers.set("local", localProvider);
    providers.set("sample", createSampleProvider(context));
  }
  const { apple, googleClientIds, fetch } = context.settings.stores;
  if (apple) providers.set("apple", createAppleProvider(context, apple));
  if (googleClientIds) providers.set("google", createGoogleProvider(googleClientIds, fetch));
  return providers;
}
