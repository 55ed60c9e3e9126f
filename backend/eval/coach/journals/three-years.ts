import { dayRange, shiftDay, weekdayOf } from "@habit-coach/core/day";
import type { Journal } from "@habit-coach/core/schemas/journal";

import type { CaseSet } from "../case-set";
import { chanceFrom } from "../chance";
import { TODAY } from "../part";
import { entryOn, habitFrom, journalOf, logOn } from "./records";

const options = (text: string): string[] => text.split(/\s*\|\s*/);

const DEEDS =
  options(`Finished the quarterly report|Cleared my inbox|Cooked a proper dinner|Rang Mum
  |Tidied the kitchen|Helped a colleague with her slides|Sorted the paperwork|Walked to the shops
  |Had lunch with an old friend|Read two chapters|Fixed the dripping tap|Spoke up in the team meeting
  |Did the laundry|Planned the week|Paid the bills|Said no to an extra project|Left work on time
  |Wrote the proposal|Had a long talk with my brother|Watered the plants`);
const CIRCUMSTANCES = options(`before anyone was up|despite a slow start|and enjoyed it|at last
  |without checking my phone|though I was tired|in one sitting|with the radio on|after a bad night
  |between two meetings|in the rain|and felt lighter`);
const LESSONS = options(`Late nights cost me the next morning.|Starting is the hardest part.
  |I agree to things too quickly.|One task at a time goes faster.|My phone eats the evening.
  |Asking for help took two minutes.|I worry more than the thing deserves.|Skipping lunch makes me short with people.
  |A short break beats pushing through.|I put off whatever has no deadline.|Fresh air changes my mood.
  |Most emails can wait.|I listen better when I am not rushing.|A list gets it out of my head.`);
const GOALS = options(`In bed by half past ten.|Do the hardest task first.|Take a real lunch break.
  |Leave the phone in the hall.|Start the tax return.|Get outside before noon.|Cook instead of ordering.
  |Finish what I started today.|Call a friend.|Clear my desk.|Stop work at six.`);

/** Ordinary days score 3 to 9, so each of these is the only best or worst day of its year. */
const EXTREMES: Record<string, number> = {
  "2024-07-13": 10,
  "2024-10-08": 2,
  "2025-05-24": 10,
  "2025-12-02": 1,
  "2026-06-20": 10,
  "2026-02-11": 2,
};
const SHARE_OF_NIGHTS_WRITTEN = 0.88;

/** Three years of routine entries, with one life's events and threads planted in them. */
export function threeYearJournal({ name, life }: CaseSet): Journal {
  const { habits: outlines, events, threads } = life;
  const { next, pick } = chanceFrom(name);
  const days = dayRange("2024-03-10", shiftDay(TODAY, -1));
  const planted = new Map([
    ...events.map(({ date, win }) => [date, win] as const),
    ...threads.flatMap(({ entries }) => Object.entries(entries)),
  ]);

  const habits = outlines.map((outline) => habitFrom(outline, days[0]!));
  const habitLogs = habits.flatMap((habit, at) =>
    days
      .filter((date) => habit.scheduleDays.includes(weekdayOf(date)))
      .filter(() => next() < outlines[at]!.kept === (habit.kind === "do"))
      .map((date) => logOn(habit, date)),
  );
  const keptFirstHabit = new Set(
    habitLogs.filter((log) => log.habitId === habits[0]!.id).map((log) => log.date),
  );
  const reflections = days
    .filter((date) => planted.has(date) || date in EXTREMES || next() < SHARE_OF_NIGHTS_WRITTEN)
    .map((date) =>
      entryOn(date, {
        score: EXTREMES[date] ?? 3 + Math.floor(next() * 5) + (keptFirstHabit.has(date) ? 2 : 0),
        win: planted.get(date) ?? `${pick(DEEDS)} ${pick(CIRCUMSTANCES)}.`,
        lesson: next() < 0.9 ? pick(LESSONS) : "",
        goal: pick(GOALS),
        goalOutcome: pick(["kept", "kept", "partly", "missed", null] as const),
      }),
    );
  return journalOf({ habits, habitLogs, reflections });
}
