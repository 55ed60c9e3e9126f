import type { Track } from "@habit-coach/core/habits/track";
import type { Passage } from "@habit-coach/core/passages";
import type { Reflection } from "@habit-coach/core/schemas/records";
import { wordsOf } from "@habit-coach/core/words";

import { present } from "../gather/fact";
import { sayDay } from "../language/wording";
import { checkMonths, checkPerfection, checkRetelling } from "./assertions";
import { type DateMention, latestPast } from "./dates";
import { checkDate } from "./events";
import { type Evidence, Unsupported } from "./evidence";
import { checkHabits } from "./habits";
import { checkNumbers } from "./numbers";
import { checkQuotations, entryWords, type Sourced } from "./quotations";
import { read, type Reading } from "./reading";

export type Verdict =
  | { passed: true; text: string; entries: Reflection[]; passage: Passage | undefined }
  | { passed: false; reason: string };

const ADDRESS =
  /\bhttps?:\/\/\S+|\bwww\.\S+|\b[\w.-]+@[\w-]+\.\w+|\b[\w-]+\.(?:com|net|org|io)\b/gi;
const SAME_OCCASION =
  /^(?:(?:That|This|It) (?:entry )?(?:was|is from)|You wrote (?:that|this|it) on|(?:That|The) (?:same )?(?:day|night|evening),? you)\b/;
const LIFTED_WORDS = 7;

/** Deleting an entry finds its quotations by their double quotation marks, and a date needs its year. */
function repaired({ sentence }: Reading, sources: Sourced[], today: string): string {
  const edits = sources.flatMap(({ quotation, entry, date }) => {
    if (!entry) return [];
    const isSingle = !/["“]/.test(sentence[quotation.start]!);
    const misleads = date && latestPast(date, today) !== entry.date;
    return present([
      isSingle && { ...quotation, text: `"${quotation.text}"` },
      misleads && { ...date, text: sayDay(entry.date, today) },
    ]);
  });
  return [...new Map(edits.map((edit) => [edit.start, edit])).values()]
    .sort((a, b) => b.start - a.start)
    .reduce((text, edit) => text.slice(0, edit.start) + edit.text + text.slice(edit.end), sentence);
}

/** Entries whose wording the sentence repeats without saying so. */
function liftedFrom({ bare }: Reading, { entries }: Evidence): Reflection[] {
  const words = wordsOf(bare);
  const runs = words
    .slice(LIFTED_WORDS - 1)
    .map((_, at) => ` ${words.slice(at, at + LIFTED_WORDS).join(" ")} `);
  return present([entries.find((entry) => runs.some((run) => entryWords(entry).includes(run)))]);
}

/** Checks the sentences of one reply, in order. */
export function createCheck(evidence: Evidence): (sentence: string) => Verdict {
  const { history, given, asked } = evidence;
  let carried: Track | undefined;
  let lastPointedTo: Reflection[] = [];

  function verify(sentence: string): Verdict {
    const isGiven = (text: string): boolean => given.some((wording) => wording.includes(text));
    if (sentence.match(ADDRESS)?.some((address) => !isGiven(address.replace(/\W+$/, "")))) {
      throw new Unsupported("an address that the app did not supply");
    }
    // Help-line numbers are digits too.
    const lines = (sentence.match(/\b\d{3,4}(?: \d{2,3})*\b|\b\d\d \d\d \d\d\b/g) ?? []).filter(
      (line) => /\b(?:call|text|ring|dial|phone|line|Samaritans)/i.test(sentence) && isGiven(line),
    );
    const reading = read(
      lines.reduce((text, line) => text.replace(line, "§".repeat(line.length)), sentence),
      history,
    );
    const sources = checkQuotations(reading, evidence);
    const isVouchedFor = (date: DateMention): boolean =>
      sources.some(({ entry }) => entry && date.days.includes(entry.date)) ||
      (SAME_OCCASION.test(sentence) &&
        lastPointedTo.some((entry) => date.days.includes(entry.date)));
    const dated = reading.dates
      .filter((date) => !isVouchedFor(date))
      .map((date) => checkDate(reading, date, evidence));
    const own = present([...sources.map(({ entry }) => entry), ...dated]);
    const goesOn = SAME_OCCASION.test(sentence) && lastPointedTo.length > 0;
    if (goesOn && own.some((entry) => !lastPointedTo.includes(entry))) {
      throw new Unsupported("a quotation under the wrong date");
    }
    const pointedTo = goesOn ? lastPointedTo : own;
    const retold = checkRetelling(reading, evidence);
    checkMonths(reading, evidence);
    checkPerfection(reading, evidence);
    checkHabits(reading, evidence);
    checkNumbers(reading, evidence, { pointedTo, carried });
    lastPointedTo = pointedTo;
    carried = reading.habits.at(-1)?.track ?? carried;

    const restated = asked
      .filter(({ text }) => text === sentence)
      .flatMap(({ entries = [] }) => entries);
    return {
      passed: true,
      text: repaired({ ...reading, sentence }, sources, history.today),
      entries: present([...pointedTo, retold, ...restated, ...liftedFrom(reading, evidence)]),
      passage: sources.find(({ passage }) => passage)?.passage,
    };
  }

  return (sentence) => {
    try {
      return verify(sentence);
    } catch (error) {
      if (error instanceof Unsupported) return { passed: false, reason: error.message };
      throw error;
    }
  };
}
