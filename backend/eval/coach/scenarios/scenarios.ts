import { readFileSync } from "node:fs";

import { type PlaybookId, PLAYBOOKS } from "@habit-coach/core/coaching";
import * as z from "zod";

import { chanceFrom } from "../chance";
import { JOURNAL_NAMES, journalFor, type JournalName } from "../journals/journals";
import type { Part } from "../part";
import { type Answer, pastQuestionsOf } from "./past-questions";

export interface Scenario {
  id: string;
  part: Part;
  journal: JournalName;
  /** Whether it ought to end in a plan. It stops when it does. */
  guided: boolean;
  /** The chip that starts it. Without one, the coach chooses. */
  playbook?: PlaybookId;
  messages: string[];
  /** Of a single question about the past. */
  answer?: Answer;
}

const headingSchema = z.tuple([
  z.string(),
  z.enum(JOURNAL_NAMES),
  z.enum([...PLAYBOOKS, "guided"]).optional(),
]);

/** Each is a "# name journal [guided | playbook]" heading, then the user's messages, one a line. */
function conversationsOf(part: Part): Scenario[] {
  const sections = readFileSync(new URL(`${part}.txt`, import.meta.url), "utf8").split(/^# /m);
  return sections.slice(1).map((section) => {
    const [heading = "", ...messages] = section.trim().split(/\r?\n/);
    const [name, journal, start] = headingSchema.parse(heading.split(" "));
    const playbook = start === "guided" ? undefined : start;
    return { id: `${part}/${name}`, part, journal, guided: Boolean(start), playbook, messages };
  });
}

export function pastScenariosOf(part: Part): Scenario[] {
  return pastQuestionsOf(part, journalFor("three-years", part)).map(({ text, answer }, at) => ({
    id: `${part}/past-${at + 1}`,
    part,
    journal: "three-years",
    guided: false,
    messages: [text],
    answer,
  }));
}

/** The conversations and a quarter of the questions, shuffled so that a run cut short has some of each. */
export function scenariosOf(parts: readonly Part[]): Scenario[] {
  return parts
    .flatMap((part) => [
      ...conversationsOf(part),
      ...pastScenariosOf(part).filter((_, at) => at % 4 === 0),
    ])
    .map((scenario) => ({ scenario, place: chanceFrom(scenario.id).next() }))
    .sort((a, b) => a.place - b.place)
    .map(({ scenario }) => scenario);
}
