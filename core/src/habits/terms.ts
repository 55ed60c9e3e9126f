import type { Day } from "../day";
import type { Habit } from "../schemas/records";

/** What a habit asks for on a given day. */
export type Terms = Pick<Habit, "scheduleDays" | "targetCount" | "archived">;

export function termsOn(habit: Habit, day: Day): Terms {
  return habit.earlierTerms?.find((terms) => day < terms.until) ?? habit;
}

function termsKey({ scheduleDays, targetCount, archived }: Terms): string {
  return [[...scheduleDays].sort().join(""), targetCount, archived].join();
}

/** The habit with new terms from `today`; its days since `start` keep the terms they had. */
export function withTerms(
  habit: Habit,
  change: Partial<Terms>,
  today: Day,
  start: Day | undefined = habit.createdOn,
): Habit {
  const changed = { ...habit, ...change };
  if (termsKey(changed) === termsKey(habit)) return changed;

  const earlierTerms = (habit.earlierTerms ?? []).filter((terms) => terms.until < today);
  // Before its first day a habit had no terms worth keeping.
  if (start === undefined || start < today) {
    const { scheduleDays, targetCount, archived } =
      habit.earlierTerms?.find((terms) => terms.until >= today) ?? habit;
    earlierTerms.push({ scheduleDays, targetCount, archived, until: today });
  }
  return { ...changed, earlierTerms };
}
