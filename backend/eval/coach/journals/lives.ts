export interface HabitOutline {
  name: string;
  kind: "do" | "dont";
  scheduleDays: number[];
  targetCount: number;
  /** The share of its days on which it is kept. */
  kept: number;
  /** As in "How often did I …?": doing it, or for a don't-habit, slipping. */
  verb: string;
}

/** Something that happened once, and the ways that a person might ask when. */
export interface Event {
  date: string;
  win: string;
  questions: string[];
}

/** Something written about on exactly these dates. */
export interface Thread {
  subject: string;
  entries: Record<string, string>;
}

export interface Life {
  habits: HabitOutline[];
  events: Event[];
  threads: Thread[];
  neverWritten: string[];
}

const DAILY = [0, 1, 2, 3, 4, 5, 6];
export const habit = (
  name: string,
  verb: string,
  kept: number,
  rest: Partial<HabitOutline> = {},
): HabitOutline => ({
  name,
  verb,
  kept,
  kind: "do",
  scheduleDays: DAILY,
  targetCount: 1,
  ...rest,
});
export const event = (date: string, win: string, ...questions: string[]): Event => ({
  date,
  win,
  questions,
});
