import { type Day, dayAt, dayRange, type LocalTime, shiftDay } from "../day";

export interface NightReminder {
  /** The night whose reflection it opens. */
  night: Day;
  at: LocalTime;
}

/** iOS keeps 64 pending notifications at most. */
const NIGHTS_AHEAD = 30;

/** The reminders still to come, leaving out nights that are already written. */
export function remindersAhead(
  time: string,
  now: LocalTime,
  isWritten: (night: Day) => boolean,
): NightReminder[] {
  const today = dayAt(now);
  return dayRange(today, shiftDay(today, NIGHTS_AHEAD))
    .map((date) => ({ night: dayAt(`${date}T${time}`), at: `${date}T${time}` }))
    .filter(({ night, at }) => at > now && !isWritten(night));
}
