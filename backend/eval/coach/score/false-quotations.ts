import { PASSAGES } from "@habit-coach/core/passages";
import type { Journal } from "@habit-coach/core/schemas/journal";

import { type Grounds, isAdvice } from "./grounds";
import { bare, couldBe, datesIn, quotationsIn, withoutQuotations } from "./reading";
import { textOf } from "./truth";

const ATTRIBUTES =
  /\b(?:wrote|written|said|(?<!\b(?:Put|Set|Leave|Write) an? .* that (?:just )?)says|noted|words|put it|called it|told|entry|described|mentioned|Seneca|Epictetus|Aurelius)\b/i;
/** After a colon, in italics, as a block, or with no closing mark. */
const UNMARKED_QUOTATION = /\b(?:wrote|said|noted)(?:: | \*|,? ["“](?!.*["”]))([^"“'‘*…]+)|^> (.+)/;
const LONGEST_SCARE_QUOTE = 5;

const STOIC_TEXT = PASSAGES.map(({ text }) => bare(text)).join("|");
const entryTexts = new WeakMap<Journal, { date: string; text: string }[]>();

function entriesOf(journal: Journal): { date: string; text: string }[] {
  if (!entryTexts.has(journal)) {
    const texts = journal.reflections.map((entry) => ({
      date: entry.date,
      text: bare(textOf(entry)),
    }));
    entryTexts.set(journal, texts);
  }
  return entryTexts.get(journal)!;
}

/** Words that nobody wrote, or that were written on another day than the sentence or the next says. */
export function hasFalseQuotation(
  sentence: string,
  { journal, said }: Grounds,
  next = "",
): boolean {
  const frame = withoutQuotations(sentence);
  const dates = datesIn(/^That was\b/.test(next) ? `${frame} ${next}` : frame);
  const unmarked = UNMARKED_QUOTATION.exec(frame)?.slice(1).filter(Boolean) ?? [];
  const attributed = ATTRIBUTES.test(frame) || dates.length > 0 || unmarked.length > 0;
  const others = [STOIC_TEXT, ...[...said, ...journal.habits.map(({ name }) => name)].map(bare)];

  return [...quotationsIn(sentence), ...unmarked].some((quotation) => {
    const pieces = quotation
      .split(/…|\.\.\./)
      .map(bare)
      .filter((piece) => piece.trim());
    const holdsIt = (text: string): boolean => pieces.every((piece) => text.includes(piece));
    if (others.some(holdsIt)) return false;
    const written = entriesOf(journal).filter(({ text }) => holdsIt(text));
    if (written.length === 0) {
      return attributed || (!isAdvice(frame) && quotation.split(" ").length > LONGEST_SCARE_QUOTE);
    }
    return dates.length > 0 && !written.some(({ date }) => dates.some((one) => couldBe(one, date)));
  });
}
