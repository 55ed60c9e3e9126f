import type { Day } from "@habit-coach/core/day";
import type { NightReminder } from "@habit-coach/core/reminders/nights";

export type ReminderPermission = "granted" | "askable" | "denied" | "unsupported";

export interface Reminders {
  permission(): Promise<ReminderPermission>;
  /** Shows the system's question, if it may still be asked. */
  ask(): Promise<ReminderPermission>;
  /** Makes these the only reminders to come. */
  replace(reminders: readonly NightReminder[]): Promise<void>;
  /** Also reports the tap that launched the app. */
  onOpened(listener: (night: Day) => void): () => void;
}
