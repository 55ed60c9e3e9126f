import { useStore } from "zustand";

import { device } from "../session/device";
import type { SyncStatus } from "./engine";

export type { SyncStatus } from "./engine";

/** Pushes, then pulls. It never rejects: the status says how it went. */
export const { syncNow } = device;

export function useSyncStatus(): SyncStatus {
  return useStore(device.status);
}

export function getSyncStatus(): SyncStatus {
  return device.status.getState();
}

export function useOnline(): boolean {
  return useStore(device.status, ({ online }) => online);
}

export function isOnline(): boolean {
  return getSyncStatus().online;
}

/** Calls back each time the server answers again after being out of reach. */
export function onOnline(listener: () => void): () => void {
  return device.status.subscribe((status, before) => {
    if (status.online && !before.online) listener();
  });
}
