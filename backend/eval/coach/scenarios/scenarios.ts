import { readFileSync } from "node:fs";

import { type PlaybookId, PLAYBOOKS } from "@habit-coach/core/coaching";
import * as z from "zod";

import type { CaseSet } from "../case-set";
import { chanceFrom } from "../chance";
import { HELD_OUT_SET } from "../held-out/set";
import { JOURNAL_NAMES, journalFor, type JournalName } from "../journals/journals";
import type { Part } from "../part";
import { FIRST_SET } from "../tuning/first";
import { SECOND_SET } from "../tuning/second";
import { THIRD_SET } from "../tuning/third/set";
import { type Answer, pastQuestionsOf } from "./past-questions";

export interface Scenario {
  id: string;
  part: Part;
  set: CaseSet;
  journal: JournalName;
  /** Whether it ought to end in a plan. It stops when it does. */
  guided: boolean;
  /** The chip that starts it. Without one, the coach chooses. */
  playbook?: PlaybookId;
  messages: string[];
  /** Of a single question about the past. */
  answer?: Answer;
}

const SETS = [FIRST_SET, SECOND_SET, THIRD_SET, HELD_OUT_SET];

const headingSchema = z.tuple([
  z.string(),
  z.enum(JOURNAL_NAMES),
  z.enum([...PLAYBOOKS, "guided"]).optional(),
]);

/** Each is a "# name journal [guided | playbook]" heading, then the user's messages, one a line. */
function conversationsOf(set: CaseSet): Scenario[] {
  const { part } = set;
  const sections = readFileSync(set.conversations, "utf8").split(/^# /m);
  return sections.slice(1).map((section) => {
    const [heading = "", ...messages] = section.trim().split(/\r?\n/);
    const [name, journal, start] = headingSchema.parse(heading.split(" "));
    const id = `${set.name}/${name}`;
    const playbook = start === "guided" ? undefined : start;
    return { id, part, set, journal, guided: Boolean(start), playbook, messages };
  });
}

function questionsOf(set: CaseSet): Scenario[] {
  return pastQuestionsOf(set, journalFor("three-years", set)).map(({ text, answer }, at) => ({
    id: `${set.name}/past-${at + 1}`,
    part: set.part,
    set,
    journal: "three-years",
    guided: false,
    messages: [text],
    answer,
  }));
}

const setsIn = (parts: readonly Part[]): CaseSet[] =>
  SETS.filter(({ part }) => parts.includes(part));

export function pastScenariosOf(part: Part): Scenario[] {
  return setsIn([part]).flatMap(questionsOf);
}

/** Each set's conversations and a quarter of its questions, shuffled so that a run cut short has some of each. */
export function scenariosOf(parts: readonly Part[]): Scenario[] {
  return setsIn(parts).flatMap((set) =>
    [...conversationsOf(set), ...questionsOf(set).filter((_, at) => at % 4 === 0)]
      .map((scenario) => ({ scenario, place: chanceFrom(scenario.id).next() }))
      .sort((a, b) => a.place - b.place)
      .map(({ scenario }) => scenario),
  );
}

/** The same, and then the other questions, which are where a real model invents most. */
export function everyScenarioOf(parts: readonly Part[]): Scenario[] {
  const first = scenariosOf(parts);
  const rest = parts
    .flatMap(pastScenariosOf)
    .filter(({ id }) => !first.some((one) => one.id === id));
  return [...first, ...rest];
}
