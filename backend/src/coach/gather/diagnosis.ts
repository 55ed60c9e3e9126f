import { type Day, EVERY_WEEKDAY, shiftDay } from "@habit-coach/core/day";
import type { Track } from "@habit-coach/core/habits/track";
import { chanceOfGap } from "@habit-coach/core/patterns/significance";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { entriesBetween, type History } from "../history";
import { type Excerpt, excerptsOf } from "../language/excerpt";
import { habitKeywords, habitsIn, missedPhrase } from "../language/habit-names";
import { entryStems, sharedStems, stemSet } from "../language/stems";
import { WEEKDAYS, weekdaysIn } from "../language/wording";
import type { Fact } from "./fact";
import { type HabitDay, habitDays, keptShare, missesIn, recentDays } from "./habit-days";
import { habitFact } from "./habit-facts";

export interface WeakWeekday {
  weekday: number;
  /** The plainest statement first. */
  facts: Fact[];
}

const WEEKS = 12;
const BY_CHANCE = 0.15;
const LOOK_BACK_DAYS = 180;
/** With no weekday to narrow them, more entries than this hold a stray cause for anything. */
const FEW = 8;
const SOUNDS_LIKE_A_CAUSE =
  /\b(?:because|after|again|late|tired|exhausted|overslept|slept|skipped|missed|instead|too|no time|forgot|busy|stress\w*|couldn['’]t|didn['’]t|whenever|when I)\b/i;

/** The weekday on which a habit fails far more often than on its other days. */
export function weakWeekday(track: Track, today: Day): WeakWeekday | null {
  const span = { first: shiftDay(today, 1 - WEEKS * 7), last: today };
  const days = habitDays(track, today).filter(({ day }) => day >= span.first);
  const weekdays = new Set(days.map(({ weekday }) => weekday)).size;
  const [worst] = EVERY_WEEKDAY.map((weekday) => ({
    weekday,
    those: days.filter((day) => day.weekday === weekday),
    others: days.filter((day) => day.weekday !== weekday),
  }))
    .filter(({ those, others }) => {
      const rate = 1 - keptShare(those);
      const standsOut = rate >= 0.4 && rate >= 2.5 * (1 - keptShare(others));
      if (missesIn(those).length < 3 || others.length < 3 || !standsOut) return false;
      // Some weekday is always the worst, so the gap must be unlikely for any of them.
      const marks = (some: HabitDay[]): number[] => some.map(({ kept }) => (kept ? 2 : 1));
      return chanceOfGap(marks(others), marks(those)) * weekdays <= BY_CHANCE;
    })
    .sort((a, b) => keptShare(a.those) - keptShare(b.those));
  if (!worst) return null;

  const { weekday, those, others } = worst;
  const name = `${WEEKDAYS[weekday]}s`;
  const facts = [
    habitFact(
      track,
      `In the last ${WEEKS} weeks you ${missedPhrase(track.habit)} on ${missesIn(those).length} of ${those.length} ${name}, against ${missesIn(others).length} of ${others.length} other days.`,
      span,
    ),
  ];
  const recent = missesIn(recentDays(track, today));
  if (recent.length >= 3 && recent.every((day) => day.weekday === weekday)) {
    const lapses = track.habit.kind === "do" ? "misses" : "slips";
    facts.unshift(habitFact(track, `All ${recent.length} recent ${lapses} were on ${name}.`));
  }
  return { weekday, facts };
}

/** How strongly each word belongs to the entries in `marked` rather than to the rest. */
function telltales(
  marked: readonly Reflection[],
  rest: readonly Reflection[],
): Map<string, number> {
  const share = (entries: readonly Reflection[], stem: string): number =>
    entries.filter((entry) => entryStems(entry).has(stem)).length / Math.max(1, entries.length);
  const weights = new Map<string, number>();
  for (const stem of new Set(marked.flatMap((entry) => [...entryStems(entry)]))) {
    const inMarked = share(marked, stem);
    if (inMarked * marked.length < 2) continue;
    const inRest = share(rest, stem);
    if (inMarked >= 2 * inRest) weights.set(stem, inMarked - inRest);
  }
  return weights;
}

/** What the user wrote around the days that a habit failed, the most telling first. */
export function explanations(history: History, track: Track): Excerpt[] {
  const { today } = history;
  const weak = weakWeekday(track, today)?.weekday;
  const missed = new Set(
    missesIn(habitDays(track, today))
      .filter(({ weekday }) => weak === undefined || weekday === weak)
      .map(({ day }) => day),
  );
  const entries = entriesBetween(history, shiftDay(today, -LOOK_BACK_DAYS), today);
  const around = entries.filter(
    ({ date }) => missed.has(date) || (track.habit.kind === "do" && missed.has(shiftDay(date, 1))),
  );
  const weights = telltales(
    around,
    entries.filter((entry) => !around.includes(entry)),
  );
  const keywords = habitKeywords(track.habit);
  // With no weekday to vouch for it, a win or a lesson about another habit explains nothing.
  const toDo = history.tracks.filter(({ habit }) => habit.kind === "do");
  const mayExplain = ({ field, text }: Excerpt): boolean =>
    weak !== undefined ||
    sharedStems(text, keywords) > 0 ||
    (field === "lesson" && habitsIn(text, toDo).length === 0);

  return around
    .flatMap((entry, at) =>
      excerptsOf(entry, keywords)
        .filter((excerpt) => excerpt.field !== "goal" && mayExplain(excerpt))
        .map((excerpt) => {
          const { text } = excerpt;
          const onTheDay = missed.has(entry.date);
          const words = [...stemSet(text)].reduce((sum, stem) => sum + (weights.get(stem) ?? 0), 0);
          const signal =
            Math.min(1.2, 3 * words) +
            (sharedStems(text, keywords) > 0 ? (onTheDay ? 2 : 0.7) : 0) +
            (SOUNDS_LIKE_A_CAUSE.test(text.replace(/\b(?:though|despite)\b.*/, "")) ? 1.2 : 0) +
            (weak === undefined && around.length > FEW ? -0.5 : 0.8) +
            (weekdaysIn(text).includes(weak ?? -1) ? 0.5 : 0);
          return { excerpt, signal, rank: signal + Number(onTheDay) + at / around.length };
        }),
    )
    .filter(({ signal }) => signal >= 2)
    .sort((a, b) => b.rank - a.rank)
    .map(({ excerpt }) => excerpt)
    .filter(({ entry }, at, all) => all.findIndex((other) => other.entry === entry) === at)
    .slice(0, 4);
}

const HOPEFUL = /\b(?:free|could|try|maybe|perhaps|instead|move|should\w*|better|easier)\b/i;

/** A remedy for the weak weekday that the user has thought of themselves, and the time it points to. */
export function ownFix(
  history: History,
  weekday: number,
): { excerpt: Excerpt; slot: string } | null {
  const namedSlot = new RegExp(`${WEEKDAYS[weekday]} (lunchtime|afternoon|evening)`, "i");
  const fixes = history.entries
    .slice(-LOOK_BACK_DAYS)
    .filter(({ lesson }) => weekdaysIn(lesson).includes(weekday) && HOPEFUL.test(lesson))
    .flatMap((entry) => excerptsOf(entry))
    .filter(({ field, text }) => field === "lesson" && weekdaysIn(text).includes(weekday))
    .flatMap((excerpt) => {
      const leavesTheMorning = /(?:n['’]t|\bnot)\b.*\bmorning/i.test(excerpt.text);
      const slot =
        namedSlot.exec(excerpt.text)?.[1]?.toLowerCase() ?? (leavesTheMorning && "evening");
      return slot ? [{ excerpt, slot }] : [];
    });
  return fixes.at(-1) ?? null;
}
