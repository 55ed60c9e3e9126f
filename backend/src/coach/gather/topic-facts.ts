import type { Reflection } from "@habit-coach/core/schemas/records";
import { wordsOf } from "@habit-coach/core/words";

import type { History } from "../history";
import { excerptOf, type Field } from "../language/excerpt";
import { sharedStems, stemOf, stemSet } from "../language/stems";
import { during, entriesCounted, howLongAgo, sayDay } from "../language/wording";
import { type Fact, present, quoted, quoteFact } from "./fact";
import type { Found } from "./gather";
import type { Question } from "./question";
import { entriesIn } from "./score-facts";
import { holding, thingsIn, type Topic, topicOf } from "./topic";

const TELLS_WHAT_HAPPENED: readonly Field[] = ["win", "lesson", "goal"];

/** A word in no more entries than this points to them by itself. */
const RARE = 6;
/** A thing that comes up more often than this is part of daily life, and no event. */
const A_THREAD = 20;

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
    (length > (things.length > 0 ? A_THREAD : RARE) && !(isForAFigure && question.aboutWriting))
  )
    return closestFacts(history, question, topic, found);
  // With the verb gone, which mention is the event cannot be told, so give the first and the last.
  const form = question.form === "when" ? "ever" : question.form;
  const facts = matchFacts(history, { ...question, form }, narrower, found);
  return [
    ...facts,
    {
      text: `I searched for ${narrower.name === "that" ? "part of your question" : narrower.name} alone, since no entry has all of your words.`,
    },
  ];
}
