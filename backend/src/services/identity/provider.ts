import type { Profile } from "@habit-coach/core/schemas/records";
import * as z from "zod";

export const signInSchema = z.object({
  provider: z.string().max(20),
  idToken: z.string().trim().min(1, "Must not be empty.").max(8000),
  /** The device's IANA time zone, for a new profile. */
  timezone: z.string().max(100).optional(),
  /** Apple: the secret whose SHA-256, in hex, is the token's nonce. */
  nonce: z.string().max(200).optional(),
  /** Apple: exchanged for the refresh token that deletion revokes. */
  authorizationCode: z.string().max(2000).optional(),
  /** Needed from another device when local mode is open to the network. */
  pairingCode: z.string().max(40).optional(),
});

export type SignIn = z.infer<typeof signInSchema>;

export interface Identity {
  /** Unique within its provider. */
  subject: string;
  /** Runs once the profile exists, and returns the profile to answer with. */
  prepare?(profile: Profile): Promise<Profile>;
}

export interface IdentityProvider {
  /** Says who signed in, or throws an ApiError. */
  verify(signIn: SignIn): Promise<Identity>;
}

export type IdentityProviders = ReadonlyMap<string, IdentityProvider>;
