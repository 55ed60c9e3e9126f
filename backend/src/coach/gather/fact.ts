import type { Day } from "@habit-coach/core/day";
import type { Reflection } from "@habit-coach/core/schemas/records";

import type { Excerpt } from "../language/excerpt";
import { sayDay } from "../language/wording";

export interface Span {
  first: Day;
  last: Day;
}

/**
 * Something true about the journal, worded for its owner. The model reads it, the built-in writer
 * says it, and the check holds the model's numbers against it.
 */
export interface Fact {
  text: string;
  /** The entries that it quotes or rests on. */
  entries?: readonly Reflection[];
  habitId?: string;
  /** The days that its figures cover, when they cover a set period. */
  span?: Span;
}

export const present = <T>(items: readonly (T | null | undefined | false | "" | 0)[]): T[] =>
  items.filter((item): item is T => Boolean(item));

const LEAD_INS = { win: "you wrote", lesson: "your lesson was", goal: "you set the goal" };

export function quoted({ field, text }: Excerpt): string {
  return `${LEAD_INS[field]} "${text}"`;
}

export function quoteFact(excerpt: Excerpt, today: Day): Fact {
  const { entry } = excerpt;
  return { text: `On ${sayDay(entry.date, today)} ${quoted(excerpt)}.`, entries: [entry] };
}
