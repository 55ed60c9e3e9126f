import { randomUUID } from "expo-crypto";
import { fetch } from "expo/fetch";

import { storageFor } from "../store/platformStorage";
import { createDevice, type Device } from "./createDevice";
import { keychain } from "./keychain";

/** The app's one device. Features use it through the store, sync, api and session modules. */
export const device: Device = createDevice({
  // Unset, the web app calls the origin that served it.
  baseUrl: (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/+$/, ""),
  fetch: (url, init) => fetch(url, init as Parameters<typeof fetch>[1]) as Promise<Response>,
  keychain,
  storageFor,
  randomId: randomUUID,
  now: () => Date.now(),
  later(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
});
