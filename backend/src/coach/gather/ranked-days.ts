import type { Reflection } from "@habit-coach/core/schemas/records";

import { type History } from "../history";
import { type Excerpt, excerptOf } from "../language/excerpt";
import { during, listed, sayDay } from "../language/wording";
import { type Period } from "../search/calendar";
import { type Fact, present, quoteFact } from "./fact";
import { entriesIn, type Extreme, meanFact } from "./score-facts";

const MOST_TELLING = 3;

const ranked = (entries: readonly Reflection[], extreme: Extreme): Reflection[] =>
  entries
    .toSorted((a, b) => (extreme === "best" ? b.score - a.score : a.score - b.score))
    .slice(0, MOST_TELLING);

/** What was written on the best or worst of `entries`, the most extreme day first. */
export function tellingExcerpts(entries: readonly Reflection[], extreme: Extreme): Excerpt[] {
  const fields = extreme === "best" ? (["win", "lesson"] as const) : (["lesson", "win"] as const);
  return present(ranked(entries, extreme).map((entry) => excerptOf(entry, fields)));
}

/** The few highest or lowest days, the latest first among equals. */
export function rankedDayFacts(history: History, period: Period | null, extreme: Extreme): Fact[] {
  const { today } = history;
  const entries = ranked(entriesIn(history, period).toReversed(), extreme);
  if (entries.length === 0) return [meanFact(history, period)];
  const days = entries.map(({ date, score }) => `${sayDay(date, today)} (a score of ${score})`);
  const when = period ? ` ${during(period, today)}` : "";
  const text = `Your ${extreme === "best" ? "best" : "lowest"} days${when} include ${listed(days)}.`;
  const quotes = tellingExcerpts(entries, extreme).map((excerpt) => quoteFact(excerpt, today));
  return [{ text, entries, span: period ?? undefined }, ...quotes];
}
