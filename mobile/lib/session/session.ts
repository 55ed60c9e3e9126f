import { useStore } from "zustand";

import { syncOnWaking } from "../sync/waking";
import type { Session } from "./createDevice";
import { device } from "./device";

export type { Session, SessionEnd, SignInBody } from "./createDevice";

export const { signIn, signOut, deleteAccount, onSessionEnd } = device;

/** Called at launch, and again to retry after "unreadable". */
export function restoreSession(): Promise<void> {
  syncOnWaking();
  return device.restoreSession();
}

export function useSession(): Session {
  return useStore(device.session);
}

export function getSession(): Session {
  return device.session.getState();
}
