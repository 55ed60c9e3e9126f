import { answersText } from "@habit-coach/core/safety/recent";
import type { Reflection } from "@habit-coach/core/schemas/records";
import { wordsOf } from "@habit-coach/core/words";

import { MONTH_NAMES } from "../search/calendar";
import { datesOf, type Evidence, spansOf, Unsupported } from "./evidence";
import { BLANK, blanked, oneOf } from "./read/places";
import { entryWords, isFrom, plainWords } from "./quotations";
import { quotationsIn, read } from "./read/reading";
import { specifics } from "./read/vocabulary";

// The check cannot tell a claim from a proposal in another language, so there all must be found.

const LANGUAGES = "es fr de it pt nl sv da nb pl cs fi tr ru uk el".split(" ");
const MONTHS = new Map(
  LANGUAGES.flatMap((language) => {
    const format = new Intl.DateTimeFormat(language, {
      day: "numeric",
      month: "long",
      timeZone: "UTC",
    });
    return MONTH_NAMES.map((name, month) => {
      const { value } = format
        .formatToParts(Date.UTC(2001, month, 1))
        .find(({ type }) => type === "month")!;
      return [value.toLowerCase(), name] as const;
    });
  }),
);
const ENGLISH =
  oneOf(`the you your youve youre and of to is are that this it with for on at what how
  be have not but or if from then than when out up one`);
const PROPOSED_AMOUNT = /\d{1,2}(?::\d\d| ?h(?:\d\d)?\b| Uhr)|\d+ ?(?:min|мин|分)/giu;

export function isForeign(sentence: string, { history }: Evidence): boolean {
  const names = new Set(history.tracks.flatMap(({ habit }) => wordsOf(habit.name)));
  const own = blanked(sentence, quotationsIn(sentence), " ");
  const words = wordsOf(own).filter((word) => !/\d/.test(word) && !names.has(word));
  const english = words.filter((word) => ENGLISH.test(word)).length;
  if (/[^\P{L}\p{Script=Latin}]{2}/u.test(own)) return english === 0;
  return (
    words.length >= 3 &&
    english <= words.length / 12 &&
    specifics(words.join(" ")).length > words.length * 0.65
  );
}

const numbersIn = (text: string): number[] =>
  (text.match(/\d+(?:[.,]\d(?!\d\d))?/g) ?? []).map((digits) => Number(digits.replace(",", ".")));

/** Returns the entries that the sentence quotes or dates. */
export function checkForeign(sentence: string, evidence: Evidence): Reflection[] {
  const { history, facts, said, given, passages } = evidence;
  const quoted = quotationsIn(sentence);
  const dated = sentence.replace(
    /(?<=\d(?:er|º|\.)? (?:de )?)\p{L}+(?: de(?= \d{4}))?/gu,
    (word, at: number) =>
      quoted.some(({ start, end }) => at > start && at < end)
        ? word
        : (MONTHS.get(word.toLowerCase().replace(/ de$/, "")) ?? word),
  );
  const reading = read(dated, history);
  const dates = reading.times.filter(({ kind }) => kind === "date");

  const sources = reading.quotations.flatMap(({ text }) => {
    const words = plainWords(text).trim();
    const entry = history.entries.findLast(
      (one) =>
        entryWords(one).includes(words) &&
        (dates.length === 0 || dates.some((date) => isFrom(one, date))),
    );
    const isElsewhere = [...said, ...given, ...passages.map((passage) => passage.text)].some(
      (other) => plainWords(other).includes(words),
    );
    if (!entry && !isElsewhere) throw new Unsupported("an invented quotation");
    return entry ? [entry] : [];
  });
  const onDates = dates.flatMap((date) => {
    const days = spansOf(date, evidence).map(({ first }) => first);
    const entries = evidence.entries.filter((entry) => days.includes(entry.date));
    const isStated = facts.some((fact) =>
      datesOf(fact, history.today).some(({ first }) => days.includes(first)),
    );
    if (entries.length + sources.length === 0 && !isStated)
      throw new Unsupported("a date with nothing on it");
    return entries;
  });

  const entries = [...sources, ...onDates];
  const ids = reading.habits.map(({ track }) => track.habit.id);
  const lines = [
    ...facts
      .filter(({ habitId }) => ids.length === 0 || ids.includes(habitId ?? ""))
      .map(({ text }) => text.replace(/\b\d+ \p{Lu}\p{Ll}{2}\b/gu, "")),
    ...(entries.length > 0 ? entries : evidence.entries).map(
      (entry) => `${entries.length > 0 ? `${entry.score} 10` : ""} ${answersText(entry)}`,
    ),
    ...said,
    ...given,
  ].map(numbersIn);
  const unread = blanked(blanked(dated, reading.quotations, BLANK.quotation), dates, BLANK.time);
  for (const part of unread.replace(PROPOSED_AMOUNT, "").split(/[;:]|, /)) {
    const numbers = numbersIn(part);
    if (
      numbers.length > 0 &&
      !lines.some((line) => numbers.every((number) => line.includes(number)))
    ) {
      throw new Unsupported("a number that the record does not bear out");
    }
  }
  return entries;
}
