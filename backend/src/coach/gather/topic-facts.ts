import type { Reflection } from "@habit-coach/core/schemas/records";
import { wordsOf } from "@habit-coach/core/words";

import type { History } from "../history";
import { excerptOf, type Field } from "../language/excerpt";
import { habitKeywords } from "../language/habit-names";
import { entryStems, sharedStems, stemOf, stemSet } from "../language/stems";
import { isPastForm, isVerb } from "../language/verbs";
import { during, entriesCounted, sayDay } from "../language/wording";
import { type Fact, present, quoted, quoteFact } from "./fact";
import type { Found } from "./gather";
import type { Question } from "./question";
import { entriesIn } from "./score-facts";

/** A question says "visit Lisbon" where the entry says "flew to Lisbon". */
const LIGHT_WORDS = stemSet(`visit see meet take make try use play eat buy start begin feel trip
  spend watch finish attend bring went place person people experience problem issue trouble`);

const TELLS_WHAT_HAPPENED: readonly Field[] = ["win", "lesson", "goal"];

const RARE = 3;

interface Topic {
  name: string;
  stems: ReadonlySet<string>;
  matches: Reflection[];
}

/** The stretch of the question that holds `words`, as it was typed. */
function nameFor(words: readonly string[], { text }: Question): string {
  const typed = [...text.matchAll(/[\p{L}\p{N}'’-]+/gu)].filter(([word]) =>
    wordsOf(word).some((part) => words.includes(part)),
  );
  const [first, last] = [typed[0], typed.at(-1)];
  if (!first || !last) return "that";
  const lead = /\b(?:my|the|an?) $/i.exec(text.slice(0, first.index))?.[0] ?? "";
  const name = lead + text.slice(first.index, last.index + last[0].length);
  const isAClause = !lead && (isPastForm(first[0]) || (isVerb(first[0]) && first !== last));
  return isAClause || /[?"“”\d]|\bI\b/.test(name) || name.length > 60
    ? "that"
    : name.replace(/\bmy\b/gi, "your").replace(/\b(?:I|me)\b/g, "you");
}

function topicOf(question: Question, entries: readonly Reflection[]): Topic {
  const { terms, track, text } = question;
  const keywords = track ? habitKeywords(track.habit) : new Set<string>();
  const named = wordsOf(text).filter((word) => keywords.has(stemOf(word)));
  const all = [...terms, ...named];
  const weighty = all.filter((word) => !LIGHT_WORDS.has(stemOf(word)));
  const topicFor = (words: string[]): Topic => {
    const stems = words.map(stemOf);
    const matches = entries.filter((entry) => stems.every((stem) => entryStems(entry).has(stem)));
    return { name: nameFor(words, question), stems: new Set(stems), matches };
  };
  const [strict, loose] = [topicFor(all), topicFor(weighty.length > 0 ? weighty : all)];
  const isOnlyAGoal = strict.matches.every(
    ({ goal }) => sharedStems(goal, strict.stems) === strict.stems.size,
  );
  return isOnlyAGoal || question.form === "count" ? loose : strict;
}

/** Entries in which it happened, as far as that can be told: a goal is only an intention. */
function happenings({ matches, stems }: Topic, question: Question): Reflection[] {
  if (question.aboutWriting) return matches;
  const happened = matches.filter(({ win, lesson }) => {
    const told = stemSet(`${win}\n${lesson}`);
    return [...stems].every((stem) => told.has(stem));
  });
  return happened.length > 0 ? happened : matches;
}

function missingFacts(history: History, question: Question, topic: Topic, found: Found): Fact[] {
  const { today, entries } = history;
  const [period] = question.periods;
  const when = period ? during(period, today) : "in your journal";
  const isWritten = (stem: string): boolean => entries.some((entry) => entryStems(entry).has(stem));
  const names = [...question.text.matchAll(/(?<=[\p{Ll},I] )\p{Lu}\p{Ll}+/gu)]
    .map(([name]) => stemOf(wordsOf(name)[0]!))
    .filter((stem) => topic.stems.has(stem));
  const onlyStrangers = names.length > 0 && !names.some(isWritten);

  const inPeriod = new Set(entriesIn(history, period ?? null));
  // A neighbour in meaning alone is too often a stranger, so it must share a word as well.
  const isClose = (entry: Reflection): boolean =>
    found.relevant.includes(entry) || [...topic.stems].some((stem) => entryStems(entry).has(stem));
  const byRareWord = [...topic.stems].flatMap((stem) => {
    const holders = entries.filter((entry) => entryStems(entry).has(stem));
    return holders.length <= RARE &&
      (names.includes(stem) || (found.near.length === 0 && [...topic.stems].every(isWritten)))
      ? holders
      : [];
  });
  const closest = [...new Set([...found.relevant, ...byRareWord, ...found.near])]
    .filter((entry) => !onlyStrangers && inPeriod.has(entry) && isClose(entry))
    .slice(0, 3)
    .sort((a, b) => (a.date < b.date ? -1 : 1))
    .map((entry) =>
      excerptOf(
        entry,
        TELLS_WHAT_HAPPENED,
        new Set([...topic.stems, ...stemSet(found.lines.get(entry) ?? "")]),
      ),
    );
  const quotes = present(closest).map((excerpt) => quoteFact(excerpt, today));
  if (quotes.length === 0) return [{ text: `I find nothing about ${topic.name} ${when}.` }];
  return [
    { text: `I find no entry ${when} in those exact words. This is the closest.` },
    ...quotes,
  ];
}

/** When and how often a subject comes up. `found` is what the search by meaning turned up. */
export function topicFacts(history: History, question: Question, found: Found): Fact[] {
  const { today } = history;
  const period = question.periods[0] ?? null;
  const topic = topicOf(question, entriesIn(history, period));
  const { name, stems, matches } = topic;
  if (matches.length === 0) return missingFacts(history, question, topic, found);

  const occasion = (lead: string, entry: Reflection): Fact => {
    const excerpt = excerptOf(entry, TELLS_WHAT_HAPPENED, stems);
    const words = excerpt ? `, when ${quoted(excerpt)}` : "";
    return { text: `${lead} ${sayDay(entry.date, today)}${words}.`, entries: [entry] };
  };
  const when = period ? ` ${during(period, today)}` : "";
  if (matches.length === 1)
    return [occasion(`I find one entry about that${when}, on`, matches[0]!)];

  const events = happenings(topic, question);
  const count: Fact = {
    text: `${entriesCounted(matches.length)}${when} mention ${name}.`,
    entries: question.form === "count" ? matches.slice(-8) : [],
    span: period ?? undefined,
  };
  const first = occasion("The first time was", events[0]!);
  const last = occasion("The most recent was", events.at(-1)!);
  if (question.form === "first") return [first, count];
  if (question.form === "last" || events.length === 1) {
    return question.form === "count" ? [count, last] : [last, count];
  }
  if (question.form === "count" || question.form === "ever") return [count, first, last];

  const likeliest = found.near.filter((entry) => events.includes(entry));
  const shown = [...new Set([...likeliest, ...events.toReversed()])].slice(0, 3);
  const excerpts = shown
    .sort((a, b) => (a.date < b.date ? -1 : 1))
    .map((entry) => excerptOf(entry, TELLS_WHAT_HAPPENED, stems));
  const quotes = present(excerpts).map((excerpt) => quoteFact(excerpt, today));
  return quotes.length > 0 ? [count, ...quotes] : [count, first, last];
}
