import type { ApiClient } from "../api/createClient";
import type { Timing } from "../sync/engine";
import type { Credentials, Keychain } from "./credentials";

const RETRY_MS = 60_000;

/** Sessions that have ended here, kept until the server has revoked their tokens. */
export interface SignOuts {
  add(credentials: Credentials): Promise<void>;
  /** It never rejects: what fails is tried again. */
  send(): Promise<void>;
}

export function createSignOuts(
  { keychain, later }: Timing & { keychain: Keychain },
  { api }: ApiClient,
): SignOuts {
  let cancelRetry = (): void => undefined;
  let edits: Promise<unknown> = Promise.resolve();

  function edit(change: (keys: string[]) => string[]): Promise<void> {
    const done = edits.then(async () =>
      keychain.writeSignOuts(change(await keychain.readSignOuts())),
    );
    edits = done.catch(() => undefined);
    return done;
  }

  async function send(): Promise<void> {
    try {
      for (const key of await keychain.readSignOuts()) {
        await api("POST", "/auth/sign-out", { body: { key } });
        await edit((keys) => keys.filter((other) => other !== key));
      }
    } catch {
      cancelRetry();
      cancelRetry = later(RETRY_MS, () => void send());
    }
  }

  return { send, add: ({ token, signOutKey = token }) => edit((keys) => [...keys, signOutKey]) };
}
