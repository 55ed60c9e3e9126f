import { LIMITS } from "@habit-coach/core/limits";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { activeTracks, type History, searchables } from "../history";
import type { Search } from "../search/search";
import type { Turn } from "../turn";
import { explanations } from "./diagnosis";
import { type Fact, present } from "./fact";
import { habitPeriodFact } from "./habit-facts";
import { entriesIn, extremeDayFacts, trendFacts } from "./score-facts";
import { habitDetail, habitSummary, standingFacts } from "./standing";

/** What a writer is given. Within each list, the most useful comes first. */
export interface Gathered {
  /** Computed for this request. */
  facts: Fact[];
  /** Found for this request. */
  found: Reflection[];
  standing: Fact[];
  recent: Reflection[];
}

const MOST_FOUND = 10;
const MOST_COMPARED = 40;
/** Cosines. "The dog" and "a rescue greyhound" reach 0.49; a question about nothing written, 0.35. */
const ALIKE = { enough: 0.4, ifAhead: 0.33, aheadBy: 0.12 };

export interface Found {
  relevant: Reflection[];
  /** The relevant ones, then those on a neighbouring subject. */
  near: Reflection[];
  /** The entry nearest in meaning, whatever its words, and whether it is far ahead of the rest. */
  alike: { entry: Reflection; standsOut: boolean } | null;
  /** The line of each that the search took to be nearest. */
  lines: ReadonlyMap<Reflection, string>;
}

export const NOTHING_FOUND: Found = { relevant: [], near: [], alike: null, lines: new Map() };

export async function findEntries(
  search: Search,
  { journal, entries, today }: History,
  query: string,
): Promise<Found> {
  const options = { limit: MOST_COMPARED, today };
  const ranked = await search.find(journal.profile.id, searchables(entries), query, options);
  const hits = ranked.slice(0, MOST_FOUND);
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const relevant = present(hits.map((hit) => hit.relevant && byId.get(hit.id)));
  const others = present(hits.map((hit) => hit.near && !hit.relevant && byId.get(hit.id)));
  const lines = new Map(ranked.map(({ id, excerpt }) => [byId.get(id)!, excerpt]));
  const [nearest, next] = ranked.toSorted((a, b) => b.likeness - a.likeness);
  const likeness = nearest?.likeness ?? 0;
  const standsOut = likeness - (next?.likeness ?? likeness) >= ALIKE.aheadBy;
  const isAlike = likeness >= (standsOut ? ALIKE.ifAhead : ALIKE.enough);
  const alike = isAlike ? { entry: byId.get(nearest!.id)!, standsOut } : null;
  return { relevant, near: [...relevant, ...others], alike, lines };
}

export function gatherAround(history: History, facts: Fact[], found: Reflection[]): Gathered {
  return {
    facts: facts.filter(({ text }, at) => facts.findIndex((fact) => fact.text === text) === at),
    found: [...new Set([...facts.flatMap(({ entries = [] }) => entries), ...found])],
    standing: standingFacts(history),
    recent: history.entries.slice(-LIMITS.recentReflections).reverse(),
  };
}

export function gatherForMessage({ history, question, answers, focus, found }: Turn): Gathered {
  const { today } = history;
  const [period] = question.periods;
  const isStretch = period && period.first !== period.last;
  const facts = [
    ...answers.flat(),
    ...(focus ? [...habitSummary(focus, history), ...habitDetail(focus, history)] : []),
    ...(isStretch
      ? [
          ...trendFacts(history, period),
          ...extremeDayFacts(history, period, "best"),
          ...extremeDayFacts(history, period, "worst"),
          ...(focus ? [focus] : activeTracks(history)).map((track) =>
            habitPeriodFact(track, period, today),
          ),
        ]
      : []),
  ];
  if (facts[0]?.text.startsWith("I find nothing") && found.near.length > 0) {
    facts[0] = {
      text: `${facts[0].text} That goes by wording, and a related entry may mean the same.`,
    };
  }
  const explaining = focus ? explanations(history, focus).map(({ entry }) => entry) : [];
  const ofThePeriod = period ? entriesIn(history, period).slice(-7) : [];
  return gatherAround(history, facts, [
    ...(question.form ? found.near : []),
    ...explaining,
    ...found.near,
    ...ofThePeriod,
  ]);
}
