// Stands in for lib/session/device: the real store and session, in memory, with sync standing still.
import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import { createDevice } from "@/lib/session/createDevice";
import { applyRowChanges } from "@/lib/store/storage";

let accounts = 0;

export const newProfile = (fields = {}) => ({
  id: `profile-${accounts}`,
  authUid: "local:ada",
  createdAt: "2026-01-01T00:00:00.000Z",
  reminderTime: "21:00",
  autoAdjustReminder: false,
  healthConnected: false,
  appLock: false,
  aiSharing: false,
  tier: "free",
  timezone: "UTC",
  ...fields,
});

/** Answers every request but sign-in, as `[status, body]`. */
export const server = jest.fn<[number, object], [path: string, body: any]>();

export const device = createDevice({
  baseUrl: "",
  async fetch(path, init) {
    const [status, body] =
      path === "/auth/session"
        ? [200, { token: "token", profile: newProfile() }]
        : server(path, init?.body && JSON.parse(init.body as string));
    return new Response(JSON.stringify(body), { status });
  },
  keychain: {
    read: async () => null,
    write: async () => {},
    readSignOuts: async () => [],
    writeSignOuts: async () => {},
  },
  storageFor() {
    const rows = new Map<string, string>();
    return {
      read: async () => new Map(rows),
      write: async (changes) => (applyRowChanges(rows, changes), true),
    };
  },
  randomId: () => String(Math.random()),
  now: () => Date.now(),
  later: () => () => {},
});

export async function signInAfresh() {
  accounts++;
  server.mockReset();
  await device.signIn({ provider: "local", idToken: "ada" });
}

/** Lets promises and effects run out. Needs fake timers. */
export const settled = () => act(() => jest.advanceTimersByTimeAsync(0));

/** Returns the function that moves the app to the front or the back. */
export function followAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, "addEventListener").mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return (state: AppStateStatus) => act(async () => listeners.forEach((hear) => hear(state)));
}
