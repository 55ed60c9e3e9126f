import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";

import * as z from "zod";

import { UsageError } from "./errors";

const value = z.string("is not set");

function file<T>(holds: string, read: (bytes: Buffer) => T): z.ZodType<T, string> {
  return value.transform((path, context) => {
    try {
      return read(readFileSync(path));
    } catch {
      context.addIssue(`must name a readable file holding ${holds}`);
      return z.NEVER;
    }
  });
}

const asPem = (key: string | Buffer): string =>
  createPrivateKey(key).export({ type: "pkcs8", format: "pem" }).toString();
const privateKey = file("a .p8 private key", asPem);

const appleSchema = z.object({
  APPLE_BUNDLE_ID: value,
  APPLE_APP_ID: value.regex(/^\d+$/, "must be the app's numeric Apple ID").transform(Number),
  APPLE_TEAM_ID: value,
  APPLE_SIGN_IN_KEY_ID: value,
  APPLE_SIGN_IN_KEY_FILE: privateKey,
  APPLE_PURCHASE_ISSUER_ID: value,
  APPLE_PURCHASE_KEY_ID: value,
  APPLE_PURCHASE_KEY_FILE: privateKey,
  APPLE_ROOT_CERTIFICATE_FILE: file("a certificate", (bytes) => new X509Certificate(bytes).raw),
});

const sandboxSchema = z.object({
  APPLE_SANDBOX_SUBSCRIBERS: z
    .string()
    .regex(/^\d+$/, "must be a whole number")
    .transform(Number)
    .optional(),
});

const googleSignInSchema = z.object({
  GOOGLE_CLIENT_IDS: value.transform((ids) => ids.split(/[\s,]+/).filter(Boolean)),
});

const playSchema = z.object({
  PLAY_PACKAGE_NAME: value,
  PLAY_KEY_FILE: file("a service account's JSON key", (bytes) => {
    const account = JSON.parse(bytes.toString());
    return { email: z.email().parse(account.client_email), key: asPem(account.private_key) };
  }),
  PLAY_PUSH_ACCOUNT: value,
  PLAY_PUSH_AUDIENCE: value,
});

/** A `_FILE` setting holds what its file held. */
export type AppleSettings = z.infer<typeof appleSchema>;
export type PlaySettings = z.infer<typeof playSchema>;

export interface StoreSettings {
  apple: AppleSettings | null;
  /** How many of Apple's sandbox purchases, which cost nothing, may give access at once. */
  sandboxSubscribers: number;
  googleClientIds: string[] | null;
  play: PlaySettings | null;
  /** Every request to Apple or Google goes through this. */
  fetch: typeof fetch;
}

const TIMEOUT_MS = 10_000;

const fetchWithTimeout: typeof fetch = (input, init) =>
  fetch(input, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });

export const NO_STORES: StoreSettings = {
  apple: null,
  // As many as TestFlight allows internal testers.
  sandboxSubscribers: 100,
  googleClientIds: null,
  play: null,
  fetch: fetchWithTimeout,
};

const namesOf = (...groups: z.ZodObject[]): string[] =>
  groups.flatMap((group) => Object.keys(group.shape));

/** Production needs one platform or both, each complete. The error names all that is amiss. */
export function readStoreSettings(variables: NodeJS.ProcessEnv): StoreSettings {
  const given = (name: string): string | undefined => variables[name]?.trim() || undefined;
  const problems: string[] = [];

  function read<Group extends z.ZodObject>(group: Group, needed = false): z.infer<Group> | null {
    const names = namesOf(group);
    if (!needed && !names.some(given)) return null;
    const parsed = group.safeParse(Object.fromEntries(names.map((name) => [name, given(name)])));
    for (const { path, message } of parsed.error?.issues ?? []) {
      problems.push(`${path.join(".")} ${message}.`);
    }
    return parsed.data ?? null;
  }

  const apple = read(appleSchema);
  const sandboxSubscribers =
    read(sandboxSchema)?.APPLE_SANDBOX_SUBSCRIBERS ?? NO_STORES.sandboxSubscribers;
  const play = read(playSchema);
  // The app offers Google sign-in on both platforms.
  const google = read(googleSignInSchema, namesOf(appleSchema, playSchema).some(given));
  if (problems.length === 0 && !apple && !play) {
    problems.push(
      "Sign-in and billing are not set up. Set one of these groups, or both (see docs/stores.md).",
      `For iOS: ${namesOf(googleSignInSchema, appleSchema).join(", ")}`,
      `For Android: ${namesOf(googleSignInSchema, playSchema).join(", ")}`,
    );
  }
  if (problems.length > 0) throw new UsageError(problems.join("\n"));
  return {
    ...NO_STORES,
    apple,
    sandboxSubscribers,
    play,
    googleClientIds: google?.GOOGLE_CLIENT_IDS ?? null,
  };
}
