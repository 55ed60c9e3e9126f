import type { Passage } from "@habit-coach/core/passages";
import type { Reflection } from "@habit-coach/core/schemas/records";
import { wordsOf } from "@habit-coach/core/words";

import { present } from "../gather/fact";
import { sayDay } from "../language/wording";
import { checkTime } from "./events";
import { type Evidence, spansOf, type Thread, Unsupported } from "./evidence";
import { checkForeign, isForeign } from "./foreign";
import { checkNames } from "./names";
import { checkNumbers } from "./numbers/numbers";
import { BLANK } from "./read/places";
import { checkQuotations, checkSignature, entryWords, isFrom, type Sourced } from "./quotations";
import { read, type Reading } from "./read/reading";
import { checkRetelling, checkSaying } from "./reports";

export type Verdict =
  | { passed: true; text: string; entries: Reflection[]; passage?: Passage }
  | { passed: false; reason: string };

const ADDRESS =
  /\bhttps?:\/\/\S+|\bwww\.\S+|\b[\w.-]+@[\w-]+\.\w+|\b[\w-]+\.(?:com|net|org|io)\b/gi;
const PHONE_NUMBER =
  /(?<=\b(?:call|text|ring|dial|phone|line|Samaritans)\w*\b.{0,40})\b(?:\d\d \d\d \d\d|\d{3,}(?:[ -]\d{2,4})*)\b(?! ?(?:days|times|entries|of|%))/gi;
const SAME_OCCASION =
  /^(?:(?:That|This|It|Those words)(?:['’]s)? (?:\w+ ){0,2}(?:was|were|from|came|dates)|You (?:wrote|said) (?:that|this|it|those words)\b)\b/;
const LIFTED_WORDS = 7;

/** Deleting an entry finds its quotations by their double quotation marks, and a date needs its year. */
function repaired(sentence: string, sources: Sourced[], today: string): string {
  const edits = sources.flatMap(({ quotation, entry, time }) => {
    if (!entry) return [];
    const isSingle = !/["“]/.test(sentence[quotation.start]!);
    const misleads = time?.kind === "date" && time.spans[0]?.first !== entry.date;
    return present([
      isSingle && { ...quotation, text: `"${quotation.text}"` },
      misleads && { ...time, text: sayDay(entry.date, today) },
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

/** Hides the help lines and addresses that the app supplied, and refuses any other. */
function withoutContacts(sentence: string, { given }: Evidence): string {
  return [ADDRESS, PHONE_NUMBER].reduce(
    (text, pattern) =>
      text.replace(pattern, (contact) => {
        if (given.some((wording) => wording.includes(contact.replace(/\W+$/, ""))))
          return BLANK.name.repeat(contact.length);
        if (pattern === PHONE_NUMBER && !/[ -]|\d{5}/.test(contact)) return contact;
        throw new Unsupported("an address or number that the app did not supply");
      }),
    sentence,
  );
}

/** Checks the sentences of one reply, in order. */
export function createCheck(evidence: Evidence): (sentence: string) => Verdict {
  const { history, asked } = evidence;
  let thread: Thread = { entries: [], quoted: [], spans: [], shown: [] };

  function verify(sentence: string): Verdict {
    const text = withoutContacts(sentence, evidence);
    if (isForeign(text, evidence))
      return { passed: true, text: sentence, entries: checkForeign(text, evidence) };
    const reading = read(
      text,
      history,
      thread.entries.length === 1 ? thread.entries[0]!.date : undefined,
    );
    checkSignature(reading);
    const sources = checkQuotations(reading, evidence, thread);
    const goesOn =
      SAME_OCCASION.test(sentence) && thread.entries.length > 0 && sources.length === 0;
    const isMisdated =
      goesOn &&
      thread.quoted.length > 0 &&
      reading.times.length > 0 &&
      !reading.times.some((time) => thread.quoted.some((entry) => isFrom(entry, time)));
    if (isMisdated && reading.figures.length === 0)
      throw new Unsupported("a quotation under the wrong date");

    const dated = reading.times
      .filter((time) => !sources.some((source) => source.time === time))
      .map((time) => checkTime(time, reading, evidence, thread));
    const own = present([...sources.map(({ entry }) => entry), ...dated]);
    const pointedTo = goesOn && own.length === 0 ? thread.entries : own;
    const retold = checkRetelling(reading, evidence);
    checkSaying(reading, evidence);
    checkNames(reading, evidence);
    checkNumbers(reading, evidence, thread, pointedTo);

    const spans = reading.times
      .filter(({ kind }) => kind === "stretch")
      .flatMap((time) => spansOf(time, evidence));
    thread = {
      track: reading.habits.at(-1)?.track ?? thread.track,
      entries: pointedTo,
      quoted: sources.flatMap(({ matches = [] }) => matches),
      spans: spans.length > 0 ? spans : thread.spans,
      shown: [...thread.shown, sentence],
    };
    const restated = asked
      .filter((fact) => fact.text === sentence)
      .flatMap(({ entries = [] }) => entries);
    return {
      passed: true,
      text: repaired(sentence, sources, history.today),
      entries: present([...pointedTo, retold, ...restated, ...liftedFrom(reading, evidence)]),
      passage: sources.find(({ passage }) => passage)?.passage,
    };
  }

  /** A quotation on a line of its own is read with the words that introduce it. */
  function verifyInPlace(sentence: string): Verdict {
    const leadIn = thread.shown.at(-1);
    if (!leadIn?.endsWith(":") || !/^(?:- )?["“‘']/.test(sentence)) return verify(sentence);
    const verdict = verify(`${leadIn} ${sentence.replace(/^- /, "")}`);
    return verdict.passed
      ? { ...verdict, text: sentence.replace(/^(- )?['‘](.*)['’]/, '$1"$2"') }
      : verdict;
  }

  return (sentence) => {
    try {
      return verifyInPlace(sentence);
    } catch (error) {
      if (error instanceof Unsupported) return { passed: false, reason: error.message };
      throw error;
    }
  };
}
