import type { SleepSpan } from "@habit-coach/core/reminders/sleep";

/** `withoutSleep`: only mindful minutes were allowed. */
export type HealthAccess = "granted" | "withoutSleep" | "denied" | "unavailable";

export interface MindfulSession {
  /** The health store keeps one session for each id, however often it is written. */
  id: string;
  start: Date;
  end: Date;
}

export interface HealthStore {
  simulated: boolean;
  connect(): Promise<HealthAccess>;
  /** Time asleep between two instants, from every source. Empty when reading is not allowed. */
  readSleep(from: Date, to: Date): Promise<SleepSpan[]>;
  /** False when writing is not allowed. */
  writeMindful(session: MindfulSession): Promise<boolean>;
}
