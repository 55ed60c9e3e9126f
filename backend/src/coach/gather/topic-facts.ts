import type { Reflection } from "@habit-coach/core/schemas/records";
import { wordsOf } from "@habit-coach/core/words";

import type { History } from "../history";
import { excerptOf, type Field } from "../language/excerpt";
import { habitKeywords } from "../language/habit-names";
import { withNames } from "../language/names";
import { entryStems, sharedStems, stemOf, stemSet } from "../language/stems";
import { isPastForm, isVerb } from "../language/verbs";
import { during, entriesCounted, howLongAgo, sayDay } from "../language/wording";
import { type Fact, present, quoted, quoteFact } from "./fact";
import type { Found } from "./gather";
import type { Question } from "./question";
import { entriesIn } from "./score-facts";

/** A question says "visit Lisbon" where the entry says "flew to Lisbon". */
const LIGHT_WORDS = stemSet(`visit see meet take make try use play eat buy start begin feel trip
  spend watch finish attend bring went place person people experience problem issue trouble subject
  topic word finally stuff`);

const TELLS_WHAT_HAPPENED: readonly Field[] = ["win", "lesson", "goal"];

/** A word in no more entries than this points to them by itself. */
const RARE = 6;

interface Topic {
  name: string;
  stems: ReadonlySet<string>;
  matches: Reflection[];
}

const holding = (entries: readonly Reflection[], stems: readonly string[]): Reflection[] =>
  entries.filter((entry) => stems.every((stem) => entryStems(entry).has(stem)));

/** The stretch of the question that holds `words`, as it was typed. */
function nameFor(words: readonly string[], { text }: Question): string {
  const typed = [...text.matchAll(/[\p{L}\p{N}'’-]+/gu)].filter(([word]) =>
    wordsOf(word).some((part) => words.includes(part)),
  );
  const [first, last] = [typed[0], typed.at(-1)];
  if (!first || !last) return words.length === 1 ? words[0]! : "that";
  const before = text.slice(0, first.index);
  const lead = /\b(?:my|the|an?) $/i.exec(before)?.[0] ?? "";
  const name = lead + text.slice(first.index, last.index + last[0].length);
  const isAClause =
    /\b(?:I|we)(?: (?:last|first|ever))? $/i.test(before) ||
    (!lead && (isPastForm(first[0]) || (isVerb(first[0]) && first !== last)));
  return isAClause || /[?"“”]|\bI\b/.test(name) || name.length > 60
    ? "that"
    : name.replace(/\bmy\b/gi, "your").replace(/\b(?:I|me)\b/g, "you");
}

/** The terms that stand where a noun does: "a marathon", "with Penelope". */
function thingsIn({ text, terms }: Question): string[] {
  const places = text.matchAll(
    /(?<=\b(?:an?|the|my|our|that|with|to|in|at|about|of) (?:\w+ )?)[\p{L}\d]+|(?<=\w )\p{Lu}\p{Ll}+/gu,
  );
  return [...places]
    .map(([word]) => wordsOf(word)[0]!)
    .filter((word) => terms.includes(word) && !LIGHT_WORDS.has(stemOf(word)));
}

export const namesAThing = (question: Question): boolean => thingsIn(question).length > 0;

function topicOf(question: Question, entries: readonly Reflection[]): Topic {
  const { terms, track, text } = question;
  const keywords = track ? habitKeywords(track.habit) : new Set<string>();
  const named = wordsOf(text).filter((word) => keywords.has(stemOf(word)));
  const all = [...terms, ...(track && named.length + terms.length === 0 ? keywords : named)];
  const weighty = all.filter((word) => !LIGHT_WORDS.has(stemOf(word)));
  const topicFor = (words: string[]): Topic => {
    const stems = words.map(stemOf);
    const matches = holding(entries, stems);
    return { name: withNames(nameFor(words, question), matches), stems: new Set(stems), matches };
  };
  const [strict, loose] = [topicFor(all), topicFor(weighty.length > 0 ? weighty : all)];
  const isOnlyAGoal = strict.matches.every(
    ({ goal }) => sharedStems(goal, strict.stems) === strict.stems.size,
  );
  const wantsThemAll = ["count", "first", "last"].includes(question.form!);
  return isOnlyAGoal || wantsThemAll ? loose : strict;
}

export const isWrittenOf = ({ entries }: History, question: Question): boolean =>
  topicOf(question, entries).matches.length > 0;

/** Entries in which it happened, as far as that can be told: a goal is only an intention. */
function happenings({ matches, stems }: Topic, question: Question): Reflection[] {
  if (question.aboutWriting) return matches;
  const happened = matches.filter(({ win, lesson }) => {
    const told = stemSet(`${win}\n${lesson}`);
    return [...stems].every((stem) => told.has(stem));
  });
  return happened.length > 0 ? happened : matches;
}

function closestFacts(history: History, question: Question, topic: Topic, found: Found): Fact[] {
  const { today, entries } = history;
  const [period = null] = question.periods;
  const when = period ? during(period, today) : "in your journal";
  const nothing = { text: `I find nothing about ${topic.name} ${when}.` };
  const elsewhere = period && holding(entries, [...topic.stems]).at(-1);
  if (elsewhere) return [nothing, occasion("It last came up on", elsewhere, topic, history)];

  const names = [...question.text.matchAll(/(?<=[\p{Ll},I] )\p{Lu}\p{Ll}+/gu)]
    .map(([name]) => stemOf(wordsOf(name)[0]!))
    .filter((stem) => topic.stems.has(stem));
  const holders = [...topic.stems].map((stem) => holding(entries, [stem]));
  const isOfAStranger =
    names.length > 0 && names.every((name) => holding(entries, [name]).length === 0);
  const rare = new Set(holders.filter(({ length }) => length <= RARE).flat());
  const inPeriod = new Set(entriesIn(history, period));
  const { alike } = found;
  const candidates = isOfAStranger
    ? [alike?.standsOut && alike.entry]
    : [
        alike?.entry,
        ...(alike?.standsOut
          ? []
          : [...found.near.filter((entry) => rare.has(entry)), ...found.relevant]),
      ];
  const closest = [...new Set(present(candidates))].filter((entry) => inPeriod.has(entry));
  const excerpts = closest
    .map((entry) => {
      const wanted = new Set([...topic.stems, ...stemSet(found.lines.get(entry) ?? "")]);
      return excerptOf(entry, TELLS_WHAT_HAPPENED, wanted);
    })
    .filter((excerpt, at, all) => all.findIndex((one) => one?.text === excerpt?.text) === at);
  const quotes = present(excerpts)
    .slice(0, 2)
    .map((excerpt) => quoteFact(excerpt, today));
  if (quotes.length === 0) return [nothing];
  const isNamed = topic.name !== "that" && topic.stems.size === 1;
  const lacking = isNamed ? `that names ${topic.name}` : "in those words";
  const text = `I find no entry ${period ? `${when} ` : ""}${lacking}. The nearest may be about something else.`;
  return [{ text }, ...quotes];
}

function occasion(lead: string, entry: Reflection, { stems }: Topic, { today }: History): Fact {
  const excerpt = excerptOf(entry, TELLS_WHAT_HAPPENED, stems);
  const words = excerpt ? `, when ${quoted(excerpt)}` : "";
  return { text: `${lead} ${sayDay(entry.date, today)}${words}.`, entries: [entry] };
}

function matchFacts(history: History, question: Question, topic: Topic, found: Found): Fact[] {
  const { today } = history;
  const { form, periods, text } = question;
  const [period] = periods;
  const { name, stems, matches } = topic;
  const when = period ? ` ${during(period, today)}` : "";
  const events = happenings(topic, question);
  const ago = /\bhow (?:long|many days)\b/i.test(text) &&
    form === "last" && { text: `That was ${howLongAgo(events.at(-1)!.date, today)}.` };
  if (matches.length === 1) {
    const only = occasion(`I find one entry about ${name}${when}, on`, matches[0]!, topic, history);
    return present([only, ago]);
  }
  const count: Fact = {
    text: `${entriesCounted(matches.length)}${when} mention ${name}.`,
    entries: form === "count" ? matches.slice(-8) : [],
    span: period,
  };
  const first = occasion("The first time was", events[0]!, topic, history);
  const last = occasion("The most recent was", events.at(-1)!, topic, history);
  if (form === "first") return [count, first];
  if (form === "last" || events.length === 1) return present([count, last, ago]);
  if (form === "count" || form === "ever") return [count, first, last];

  // The search's likeliest, with the latest so that the story has its ending.
  const wins = events.filter(({ win }) => sharedStems(win, stems) === stems.size);
  const pool = form === "when" && wins.length > 0 ? wins : events;
  const likeliest = found.near.filter((entry) => pool.includes(entry)).slice(0, 2);
  const shown = [...new Set([...likeliest, pool.at(-1)!, pool[0]!])].slice(0, 3);
  const excerpts = shown
    .sort((a, b) => (a.date < b.date ? -1 : 1))
    .map((entry) => excerptOf(entry, TELLS_WHAT_HAPPENED, stems));
  const quotes = present(excerpts).map((excerpt) => quoteFact(excerpt, today));
  return quotes.length > 0 ? [count, ...quotes] : [count, first, last];
}

/** When and how often a subject comes up. `found` is what the search by meaning turned up. */
export function topicFacts(history: History, question: Question, found: Found): Fact[] {
  const entries = entriesIn(history, question.periods[0] ?? null);
  const topic = topicOf(question, entries);
  if (topic.matches.length > 0) return matchFacts(history, question, topic, found);

  // A verb or a turn of phrase may be all that is missing, so try the things alone.
  const things = thingsIn(question);
  const written = question.terms.filter((term) => holding(entries, [stemOf(term)]).length > 0);
  const terms = things.length > 0 ? things : written;
  const narrower = topicOf({ ...question, terms }, entries);
  const isForAFigure = ["count", "first", "last"].includes(question.form!);
  const { length } = narrower.matches;
  if (
    terms.length === 0 ||
    length === 0 ||
    (length > RARE && !(isForAFigure && question.aboutWriting))
  )
    return closestFacts(history, question, topic, found);
  return [
    { text: "No entry has all of those words." },
    ...matchFacts(history, question, narrower, found),
  ];
}
