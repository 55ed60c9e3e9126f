export interface Place {
  start: number;
  end: number;
}

/** What stands in for a quotation, a time and a name once they have been read. */
export const BLANK = { quotation: "§", time: "¤", name: "¢" } as const;

/** Hides stretches from later readers without moving anything else. */
export function blanked(text: string, places: readonly Place[], mark: string): string {
  return places.reduce(
    (result, { start, end }) =>
      result.slice(0, start) + mark.repeat(end - start) + result.slice(end),
    text,
  );
}

export const placeOf = (match: RegExpExecArray): Place => ({
  start: match.index,
  end: match.index + match[0].length,
});

export const placesOf = (pattern: RegExp, text: string): Place[] =>
  [...text.matchAll(pattern)].map(placeOf);

export const within = <T extends Place>({ start, end }: Place, items: readonly T[]): T[] =>
  items.filter((item) => item.start >= start && item.start < end);

export const overlap = (one: Place, other: Place): boolean =>
  one.start < other.end && other.start < one.end;

export function nearest<T extends Place>(place: Place, items: readonly T[]): T | undefined {
  const distance = (item: T): number => Math.max(item.start - place.end, place.start - item.end);
  return items.toSorted((a, b) => distance(a) - distance(b))[0];
}

/** A pattern for any one of the words or phrases in a list. An underscore stands for a space. */
export const anyOf = (list: string): string =>
  `(?:${list.trim().split(/\s+/).join("|").replaceAll("_", " ")})`;

export const wordIn = (list: string): RegExp => new RegExp(`\\b${anyOf(list)}\\b`, "i");
export const oneOf = (list: string): RegExp => new RegExp(`^${anyOf(list)}$`, "i");
