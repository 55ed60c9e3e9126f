import { useEffect, useReducer, useRef, useState } from "react";
import { AppState } from "react-native";

import { deviceLock } from "@/lib/device/lock";

import { appLock, opensLock, recognise } from "./appLock";
import { type Moment, nextLockState } from "./lockState";

const now = (): Moment => ({ wall: Date.now(), steady: performance.now() });

interface Lock {
  locked: boolean;
  /** Locked, or out of sight with the lock on. */
  covered: boolean;
  refused: boolean;
  ask: () => void;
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

  const locked = on && state.locked;
  const askedInRound = useRef<number>(null);
  const [refusedInRound, setRefusedInRound] = useState<number>();

  async function ask(): Promise<void> {
    if (opensLock(await recognise())) dispatch({ type: "recognised", at: now() });
    else setRefusedInRound(state.round);
  }

  useEffect(() => {
    // A simulated prompt would pass unseen, so it waits for the button.
    if (deviceLock.simulated || !locked || !state.inFront) return;
    if (askedInRound.current === state.round) return;
    askedInRound.current = state.round;
    void ask();
  });

  return {
    locked,
    covered: locked || (on && !state.inFront),
    refused: refusedInRound === state.round,
    ask,
  };
}
