import type { Track } from "@habit-coach/core/habits/track";
import { wordsOf } from "@habit-coach/core/words";

import { habitKeywords, habitsIn } from "./habit-names";
import { stemOf, stemSet } from "./stems";

/** Other words for common habits. One word is too little for the embeddings to tell these apart. */
const SYNONYMS = [
  "run jog",
  "alcohol drink drunk booze beer wine pint sober hungover",
  "smoke cigarette cig fag",
  "phone scroll doomscroll",
  "meditate mindfulness",
  "gym workout exercise",
  "water hydrate",
  "takeaway takeout deliveroo",
  "snack biscuits crisps",
  "study revise revision",
  "cycle bike",
  "swim pool",
].map(stemSet);
const OPENING_WORDS = 14;
const SOFT_DRINK = /\b(?:water|coffee|tea|juice|milk|cola|soda)\b/i;

/** The habit that a text names, by its own words or by others for it, and the stems that do so. */
export function habitMeant(
  text: string,
  tracks: readonly Track[],
): { track: Track; stems: ReadonlySet<string> } | undefined {
  const named = habitsIn(text, tracks)[0]?.track;
  // In a long message such a word is as likely an aside.
  const said = wordsOf(text)
    .slice(0, OPENING_WORDS)
    .map(stemOf)
    .filter((stem) => stem !== "drink" || !SOFT_DRINK.test(text));
  for (const track of named ? [named] : tracks) {
    const others = SYNONYMS.filter(
      (group) =>
        [...habitKeywords(track.habit)].some((stem) => group.has(stem)) &&
        said.some((stem) => group.has(stem)),
    ).flatMap((group) => [...group]);
    if (named || others.length > 0)
      return { track, stems: new Set([...stemSet(track.habit.name), ...others]) };
  }
  return undefined;
}
