import type { Day } from "@habit-coach/core/day";
import type { Nights } from "@habit-coach/core/reflections/answers";
import { type Month, monthOf } from "@habit-coach/core/reflections/months";
import { fold, holdsAll } from "@habit-coach/core/reflections/search";
import { answersText } from "@habit-coach/core/safety/recent";
import type { PassageNote, Reflection } from "@habit-coach/core/schemas/records";

export type Written = Reflection | PassageNote;

/** A row of the journal: something written, or the heading of a month. */
export type Item = Written | Month;

export function isNote(written: Written): written is PassageNote {
  return "passageId" in written;
}

export function keyOf(item: Item): string {
  return typeof item === "string" ? item : `${isNote(item) ? "note" : "night"} ${item.date}`;
}

/** On one date, the evening's reflection comes before the morning's note. */
export function newestFirst(nights: Nights, notes: ReadonlyMap<Day, PassageNote>): Written[] {
  return [...notes.values(), ...nights.values()]
    .sort((a, b) => (a.date < b.date ? -1 : Number(a.date > b.date)))
    .reverse();
}

// Records are replaced, never changed, so each is folded once however often it is searched.
const foldedTexts = new WeakMap<Written, string>();

function searchable(written: Written): string {
  let text = foldedTexts.get(written);
  if (text === undefined) {
    text = fold(isNote(written) ? written.text : answersText(written));
    foldedTexts.set(written, text);
  }
  return text;
}

/** Done when the field is focused, so that the first key does not wait for it. */
export function prepareSearch(all: readonly Written[]): void {
  all.forEach(searchable);
}

export function matching(all: readonly Written[], terms: readonly string[]): Written[] {
  return all.filter((written) => holdsAll(searchable(written), terms));
}

/** Puts a heading before each month, except `headed`, which has one already. */
export function underMonths(all: readonly Written[], headed?: Month): Item[] {
  const items: Item[] = [];
  let current = headed;
  for (const written of all) {
    const month = monthOf(written.date);
    if (month !== current) items.push((current = month));
    items.push(written);
  }
  return items;
}
