const GRACE_MS = 60_000;
/** A phone corrects its own clock by about this much at most. */
const CLOCK_DRIFT_MS = 2000;

/** The wall clock can be set; the steady one cannot, but may stop while the device sleeps. */
export interface Moment {
  wall: number;
  steady: number;
}

export interface LockState {
  locked: boolean;
  /** False in the background, in the app switcher and under a system prompt. */
  inFront: boolean;
  leftAt: Moment | null;
  /** Rises each time the lock should ask by itself. */
  round: number;
}

export interface LockEvent {
  type: "active" | "inactive" | "background" | "recognised";
  at: Moment;
}

function awayTooLong(left: Moment, back: Moment): boolean {
  const away = back.wall - left.wall;
  const clockSetBack = away < 0 || away < back.steady - left.steady - CLOCK_DRIFT_MS;
  return clockSetBack || away > GRACE_MS;
}

export function nextLockState(state: LockState, { type, at }: LockEvent): LockState {
  switch (type) {
    // The Face ID prompt itself makes the app inactive, so only the background starts the clock.
    case "inactive":
      return { ...state, inFront: false };
    case "background":
      return { ...state, inFront: false, leftAt: state.leftAt ?? at };
    case "active":
      return state.leftAt && awayTooLong(state.leftAt, at)
        ? { locked: true, inFront: true, leftAt: null, round: state.round + 1 }
        : { ...state, inFront: true, leftAt: null };
    // Android's passcode screen sends the app to the background: time spent there is not time away.
    case "recognised":
      return { ...state, locked: false, leftAt: state.leftAt && at };
  }
}
