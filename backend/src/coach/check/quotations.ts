import { shiftDay, weekdayOf } from "@habit-coach/core/day";
import type { Passage } from "@habit-coach/core/passages";
import { answersText } from "@habit-coach/core/safety/recent";
import type { Reflection } from "@habit-coach/core/schemas/records";
import { wordsOf } from "@habit-coach/core/words";

import { addressesTheCoach } from "../language/excerpt";
import { sharedStems, stemSet } from "../language/stems";
import { weekdaysIn, wordCount } from "../language/wording";
import { periodsIn } from "../search/period";
import { clauseAt, moodAt } from "./clauses";
import type { DateMention } from "./dates";
import { type Evidence, Unsupported } from "./evidence";
import { inClause, nearestTo, type Quotation, type Reading } from "./reading";

export interface Sourced {
  quotation: Quotation;
  entry?: Reflection;
  date?: DateMention;
  passage?: Passage;
}

const STOIC =
  /\b(?:Marcus(?: Aurelius)?|Aurelius|Seneca|Epictetus|Zeno|Musonius|Cato|Socrates|Aristotle|Stoics?|Meditations|Enchiridion)\b/;
const SAYS =
  /\b(?:sa(?:id|ys?|ying)|wr(?:ote|ites|itten)|puts? it|noted?|told|tells|words|reminds?|reminded|according to)\b/i;
const ATTRIBUTES =
  /\b(?:wr(?:ote|itten)|said|noted|told|mentioned|described|called|admitted|logged|recorded|put it|words|entry|entries|journal|reflection|(?:lesson|goal|win) (?:was|of|reads?)|you (?:write|say|call|keep))\b/i;
const ANOTHER_TIME = /\b(?:later|earlier|another|also|before|once|elsewhere|again|next|then)\b/i;

const WORDS_OF_A_PARAPHRASE = 3;

const plainWords = (text: string): string => ` ${wordsOf(text).join(" ")} `;
const wordsByEntry = new WeakMap<Reflection, string>();

export function entryWords(entry: Reflection): string {
  let words = wordsByEntry.get(entry);
  if (words === undefined) wordsByEntry.set(entry, (words = plainWords(answersText(entry))));
  return words;
}

/** The user may know a Marcus too. */
function stoicIn(text: string, { history }: Evidence): string | undefined {
  const name = STOIC.exec(text)?.[0];
  const isAFriend =
    name === "Marcus" &&
    history.entries.some((entry) => / marcus (?!aurelius)/.test(entryWords(entry)));
  return isAFriend ? undefined : name;
}

/** Case and punctuation aside, and with "…" standing for words left out. */
function finder(quotation: string): (words: string) => boolean {
  const parts = quotation
    .split(/\.{3}|…/)
    .map(plainWords)
    .filter((part) => part.trim());
  return (words) => parts.every((part) => words.includes(part));
}

/** "Last night you wrote", "in January you wrote". */
export function fitsLooseDate(entry: Reflection, lead: string, today: string): boolean {
  const [weekday] = /\bon \w+day\b/i.test(lead) ? weekdaysIn(lead) : [];
  if (weekday !== undefined) return weekdayOf(entry.date) === weekday;
  const periods = periodsIn(lead.replace(/\b(?!yesterday)\w+days?(?:['’]s)?\b/gi, ""), today);
  // "Last week" and "a month ago" are said loosely; a named month or "yesterday" is not.
  const slack = /\b(?:weeks?|months?|years?|ago)\b/i.test(lead) ? 7 : 0;
  return (
    periods.length === 0 ||
    periods.some(
      ({ first, last }) =>
        entry.date >= shiftDay(first, -slack) && entry.date <= shiftDay(last, slack),
    )
  );
}

function sourceOf(quotation: Quotation, reading: Reading, evidence: Evidence): Sourced {
  const { history, said, given, passages } = evidence;
  const { bare, dates, clauses } = reading;
  const holds = finder(quotation.text);
  const passage = passages.find(({ text }) => holds(plainWords(text)));
  const author = stoicIn(bare, evidence);
  if (passage && wordCount(quotation.text) > 2) {
    const named = !author || `${passage.author} ${passage.source} Stoics`.includes(author);
    if (named) return { quotation, passage };
  }
  const clause = clauseAt(clauses, quotation.start);
  const lead = bare
    .slice(0, quotation.start)
    .split(/[;§]\s*(?:and|but|so)\b/)
    .at(-1)!;
  if (
    author &&
    !/\byou(?:r|['’]ve)?\b/i.test(
      lead
        .split(STOIC)
        .at(-1)!
        .replace(/\b(?:reminds?|tells?) you\b/i, ""),
    )
  ) {
    throw new Unsupported("a Stoic quotation that is not an offered passage");
  }
  if (addressesTheCoach(quotation.text)) throw new Unsupported("an instruction from an entry");

  const matches = history.entries.filter((entry) => holds(entryWords(entry))).reverse();
  const inOtherWords = [...said, ...given].some((text) => holds(plainWords(text)));
  const isProposed =
    moodAt(clauses, quotation.start) === "proposal" &&
    !/\bwrote|\bwritten|\bentr(?:y|ies)|\byou (?:once )?(?:said|noted|told)|\byour (?:own |old )?(?:words|phrase|line|lesson|note|motto|advice|journal)/i.test(
      lead,
    );
  const date =
    nearestTo(reading, quotation.start, dates, ({ start }) => start) ??
    (bare.slice(quotation.end, dates[0]?.start ?? 0).length < 22 ? dates[0] : undefined);
  const onThatDate = matches.find((entry) => date?.days.includes(entry.date));
  if (onThatDate) return { quotation, entry: onThatDate, date };
  const isDated = date && !isProposed && !ANOTHER_TIME.test(bare.slice(date.end, quotation.start));
  const datedHere = inClause(reading, quotation.start, dates, ({ start }) => start).length > 0;
  if (
    inOtherWords &&
    !(
      isDated &&
      (datedHere || /\bwrote\b/.test(clause.text)) &&
      !evidence.facts.some(({ text, entries }) => !entries && holds(plainWords(text)))
    )
  ) {
    return { quotation };
  }
  if (isDated) {
    throw new Unsupported(
      matches.length > 0 ? "a quotation under the wrong date" : "an invented quotation",
    );
  }

  const nearLead = lead.split(/[;.]|, (?:and|but|so)\b/).at(-1)!;
  const timely = matches.filter((entry) => date || fitsLooseDate(entry, nearLead, history.today));
  const entry = timely.find((one) => evidence.entries.includes(one)) ?? timely[0];
  const isAttributed = ATTRIBUTES.test(bare) && !isProposed;
  if (entry && (isAttributed || wordCount(quotation.text) > 2)) return { quotation, entry };
  if (matches.length > 0 && isAttributed) throw new Unsupported("a quotation under the wrong date");
  if (/\bhabit(?: called| named| of)?,? $/i.test(lead) && !isProposed) {
    throw new Unsupported("a habit that the user does not have");
  }
  // Words to try out, or a phrase in scare quotes, are nobody's quotation.
  if (isProposed || (!isAttributed && wordCount(quotation.text) <= 3 && /\p{L}/u.test(bare)))
    return { quotation };
  throw new Unsupported("an invented quotation");
}

export function checkQuotations(reading: Reading, evidence: Evidence): Sourced[] {
  const { bare, quotations } = reading;
  const author = stoicIn(bare, evidence);
  const afterAuthor = bare.split(STOIC).slice(1).join(" ").slice(0, 30);
  const reports =
    /\baccording to\b|\bwords of\b|\bto quote\b/i.test(bare) ||
    /^\s*[:—]/.test(afterAuthor) ||
    (SAYS.test(afterAuthor) && !/\b(?:would|might|you)\b/.test(afterAuthor.split(SAYS)[0]!));
  if (author && !author.startsWith("Stoic") && quotations.length === 0 && reports) {
    const offered = evidence.passages.filter((one) =>
      `${one.author} ${one.source}`.includes(author),
    );
    if (
      !offered.some(
        ({ text }) =>
          sharedStems(bare, stemSet(text)) >= WORDS_OF_A_PARAPHRASE ||
          /[:]\s*$|\b(?:well|this|it)\W*$/.test(bare),
      )
    ) {
      throw new Unsupported("a Stoic saying that is not an offered passage");
    }
  }
  return quotations.map((quotation) => sourceOf(quotation, reading, evidence));
}
