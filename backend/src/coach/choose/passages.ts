import type { Theme } from "@habit-coach/core/coaching";
import { shiftDay } from "@habit-coach/core/day";
import { type Passage, PASSAGES } from "@habit-coach/core/passages";

import type { History } from "../history";
import { sharedStems, stemSet } from "../language/stems";
import { wordCount } from "../language/wording";

export interface PassageWish {
  text: string;
  themes: readonly Theme[];
  sources: readonly string[];
}

const ASKING = stemSet("say think give quote make want need like help thing");
const RESTS_FOR_DAYS = 14;
const CANDIDATES = 3;
const LONGEST_WORDS = 80;

/** A reply has room for one question, and that one is the coach's. */
const SUITED_TO_CHAT = PASSAGES.filter(
  ({ text, sensitive }) => !sensitive && !text.includes("?") && wordCount(text) <= LONGEST_WORDS,
);

export function choosePassages(
  history: History,
  { text, themes, sources }: PassageWish,
): Passage[] {
  const since = shiftDay(history.today, -RESTS_FOR_DAYS);
  const shown = new Set(
    [...history.messages, ...history.journal.briefs]
      .filter(({ date }) => date >= since)
      .map(({ passageId }) => passageId),
  );
  const wanted = stemSet(text);
  const subject = new Set([...wanted].filter((stem) => !ASKING.has(stem)));
  const fit = (passage: Passage): number =>
    (sources.includes(passage.source) && passage.themes.some((theme) => themes.includes(theme))
      ? 8
      : 0) +
    (sharedStems(passage.author, wanted) > 0 ? 12 : 0) +
    passage.themes.reduce(
      (sum, theme, at) => sum + (themes.includes(theme) ? 3 / (1 + at + themes.indexOf(theme)) : 0),
      0,
    ) +
    Math.min(3, sharedStems(`${passage.text} ${passage.themes.join(" ")}`, subject)) -
    wordCount(passage.text) / LONGEST_WORDS;
  return SUITED_TO_CHAT.filter(({ id }) => !shown.has(id))
    .map((passage) => ({ passage, fit: fit(passage) }))
    .sort((a, b) => b.fit - a.fit)
    .slice(0, CANDIDATES)
    .map(({ passage }) => passage);
}

export function passageParagraph({ text, author, source }: Passage): string {
  return `“${text}” — ${author}, ${source}`;
}
