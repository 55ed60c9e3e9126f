import type { Context } from "../../context";
import { localProvider } from "./local";
import type { IdentityProvider, IdentityProviders } from "./provider";

/** The ways to sign in that these settings allow. */
export function createIdentityProviders(context: Context): IdentityProviders {
  const providers = new Map<string, IdentityProvider>();
  if (context.settings.localMode) {
    providers.set("local", localProvider);
  }
  return providers;
}
