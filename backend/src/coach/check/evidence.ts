import { planSentence } from "@habit-coach/core/commitments";
import { shiftDay } from "@habit-coach/core/day";
import type { Track } from "@habit-coach/core/habits/track";
import type { Passage } from "@habit-coach/core/passages";
import type { Reflection } from "@habit-coach/core/schemas/records";

import type { Fact, Span } from "../gather/fact";
import type { Gathered } from "../gather/gather";
import type { History } from "../history";
import { sentencesOf } from "../language/sentences";
import { datesIn } from "./read/dates";
import { covers } from "./read/spans";
import type { Time } from "./read/times";

/** What a model's sentences are held against. */
export interface Evidence {
  history: History;
  /** Those computed for this request. */
  asked: Fact[];
  facts: Fact[];
  /** Those gathered for this request, and those that the conversation has cited. */
  entries: Reflection[];
  /** The user's messages, the one in hand first. */
  messages: string[];
  /** The user's own words outside the journal: those messages, then notes and plans. */
  said: string[];
  /** Wording that the coach has used or was handed, and may say again. */
  given: string[];
  passages: Passage[];
}

/** What the reply has been about so far, which a sentence need not say again. */
export interface Thread {
  track?: Track;
  /** The entries that the last sentence quoted or dated. */
  entries: Reflection[];
  /** Every entry that has the words that it quoted. */
  quoted: Reflection[];
  spans: Span[];
  /** The sentences that have passed. */
  shown: string[];
}

/** What the coach has said in this conversation, all of it checked at the time. */
export const repliesOf = ({ messages, today }: History): History["messages"] =>
  messages.filter(({ role, date }) => role === "coach" && date >= shiftDay(today, -1));

export function evidenceOf(
  history: History,
  { facts, standing, found, recent }: Gathered,
  { said = [], given = [], passages = [] }: Partial<Pick<Evidence, "said" | "given" | "passages">>,
): Evidence {
  const { coachNotes, plans, passageNotes } = history.journal;
  const cited = new Set(repliesOf(history).flatMap(({ citations = [] }) => citations));
  return {
    history,
    asked: facts,
    facts: [...facts, ...standing],
    entries: [
      ...new Set([
        ...found,
        ...recent,
        ...[...standing, ...facts].flatMap(({ entries = [] }) => entries),
        ...history.entries.filter(({ id }) => cited.has(id)),
      ]),
    ],
    messages: said,
    said: [
      ...said,
      ...[...coachNotes, ...passageNotes.slice(-7)].map(({ text }) => text),
      ...plans.slice(-10).map(planSentence),
    ],
    given,
    passages,
  };
}

/** The habits that a sentence is about when it names none: the reply's, else the question's. */
export function habitsInHand(
  { history, asked }: Evidence,
  { track }: Pick<Thread, "track">,
): Track[] {
  const ofTheQuestion = history.tracks.filter(({ habit }) =>
    asked.some(({ habitId }) => habitId === habit.id),
  );
  return track ? [track] : ofTheQuestion;
}

/** What the user has stated, as against asked. */
export const statementsOf = ({ said }: Evidence): string[] =>
  said.flatMap(sentencesOf).filter((sentence) => !sentence.endsWith("?"));

const datesByFact = new WeakMap<Fact, Span[]>();

/** The calendar dates that a fact states. */
export function datesOf(fact: Fact, today: string): Span[] {
  let dates = datesByFact.get(fact);
  if (!dates) {
    dates = datesIn(fact.text, today).flatMap(({ spans }) => spans);
    datesByFact.set(fact, dates);
  }
  return dates;
}

/** A time with no year means the latest, or one that the model was shown. */
export function spansOf(
  { spans, otherYears }: Time,
  { entries, facts, history }: Evidence,
): Span[] {
  const isShown = (span: Span): boolean =>
    entries.some(({ date }) => covers(span, date)) ||
    facts.some(
      (fact) =>
        fact.span?.first === span.first ||
        datesOf(fact, history.today).some(({ first }) => covers(span, first)),
    );
  return [...spans, ...otherYears.filter(({ first }) => first <= history.today).filter(isShown)];
}

/** Why a sentence may not be shown. */
export class Unsupported extends Error {}
