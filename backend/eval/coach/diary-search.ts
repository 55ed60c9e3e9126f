import { daysBetween } from "@habit-coach/core/day";

import { searchables } from "../../src/coach/history";
import type { Hit } from "../../src/coach/search/search";
import { journalFor } from "./journals/journals";
import { type Part, TODAY } from "./part";
import type { Parts } from "./play";
import { type Measure, share } from "./report";
import searches from "./scenarios/diary-searches.json";

/** A written subject lists the days, counted from the journal's first, whose entries are about it. */
export async function searchMeasures(part: Part, { search }: Parts): Promise<Measure[]> {
  const { profile, reflections } = journalFor("sample");
  const entries = searchables(reflections);
  const dayOf = new Map(entries.map(({ id, date }) => [id, daysBetween(entries[0]!.date, date)]));
  await search.warm(profile.id, entries);
  const find = (query: string): Promise<Hit[]> =>
    search.find(profile.id, entries, query, { limit: 10, today: TODAY });

  const rightHits = await Promise.all(
    Object.entries<number[]>(searches[part].written).map(async ([query, days]) =>
      (await find(query)).filter(({ id }) => days.includes(dayOf.get(id)!)),
    ),
  );
  const strayHits = await Promise.all(searches[part].neverWritten.map(find));
  return [
    ["A right entry in the first ten", share(rightHits, (hits) => hits.length)],
    ["  and judged near", share(rightHits, (hits) => hits.some(({ near }) => near))],
    ["  and judged relevant", share(rightHits, (hits) => hits.some(({ relevant }) => relevant))],
    [
      "Never written, yet something judged relevant",
      share(strayHits, (hits) => hits.some(({ relevant }) => relevant)),
    ],
  ];
}
