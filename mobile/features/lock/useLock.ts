import { useEffect, useReducer } from "react";
import { AppState } from "react-native";

import { deviceLock } from "@/lib/device/lock";

import { appLock } from "./appLock";
import { type LockState, type Moment, nextLockState } from "./lockState";

const now = (): Moment => ({ wall: Date.now(), steady: performance.now() });

interface Lock extends Omit<LockState, "leftAt"> {
  /** Locked, or out of sight with the lock on. */
  covered: boolean;
  unlock: () => void;
}

export function useLock(): Lock {
  const on = appLock.use();
  const [state, dispatch] = useReducer(nextLockState, {
    locked: on,
    inFront: AppState.currentState !== "background" && AppState.currentState !== "inactive",
    leftAt: null,
    round: 0,
  });

  useEffect(() => {
    const appState = AppState.addEventListener("change", (type) => {
      if (type !== "unknown" && type !== "extension") dispatch({ type, at: now() });
    });
    // Turning the lock on has just recognised the user.
    const stop = appLock.subscribe(() => dispatch({ type: "recognised", at: now() }));
    return () => {
      appState.remove();
      stop();
    };
  }, []);

  useEffect(() => {
    if (!on) return;
    void deviceLock.hidePreviews(true);
    return () => void deviceLock.hidePreviews(false);
  }, [on]);

  return {
    ...state,
    locked: on && state.locked,
    covered: on && (state.locked || !state.inFront),
    unlock: () => dispatch({ type: "recognised", at: now() }),
  };
}
