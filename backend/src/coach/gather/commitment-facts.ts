import {
  type Commitment,
  commitmentsOf,
  duePlans,
  planSentence,
  recurringTexts,
  tallyOutcomes,
  unkeptGoals,
} from "@habit-coach/core/commitments";
import { type Day, shiftDay } from "@habit-coach/core/day";
import type { Reflection } from "@habit-coach/core/schemas/records";

import type { History } from "../history";
import { type Excerpt, excerptOf } from "../language/excerpt";
import { counted, listed, sayDay } from "../language/wording";
import { createMemory } from "../remember";
import { type Fact, present, type Span } from "./fact";

export interface Recurring extends Fact {
  latest: Excerpt;
}

const rememberLessons = createMemory<Reflection[][]>();
const rememberGoals = createMemory<Commitment[][]>();

const STILL_ALIVE_DAYS = 90;
const OUTCOME_WORDS = { kept: "kept", partly: "partly kept", missed: "missed" };

/** The latest goal, while it is still today's or tomorrow's business. */
export function openGoal({ entries, today }: History): Excerpt | undefined {
  const entry = entries.at(-1);
  return entry && entry.date >= shiftDay(today, -1) ? excerptOf(entry, ["goal"]) : undefined;
}

export function goalRecordFact({ entries }: History, span: Span, when: string): Fact | null {
  const eve = shiftDay(span.first, -1);
  const nights = entries.filter(({ date }) => date >= eve && date <= span.last);
  const { kept, partly, missed } = tallyOutcomes(commitmentsOf(nights));
  const answered = kept + partly + missed;
  if (answered === 0) return null;
  const parts = present([
    `kept ${kept} of ${counted(answered, "nightly goal")}`,
    partly && `partly kept ${partly}`,
    missed && `missed ${missed}`,
  ]);
  return { text: `${when} you ${listed(parts)}.`, span };
}

function repeatedGoal(history: History, group: Commitment[]): Recurring | null {
  const entries = group.map(({ setOn }) => history.entryOn.get(setOn)!);
  const latest = excerptOf(entries.at(-1)!, ["goal"]);
  if (!latest) return null;
  const { kept, unanswered } = tallyOutcomes(group);
  const record =
    unanswered === group.length
      ? ""
      : `, and ${kept === 0 ? "never marked it as kept" : `kept it ${counted(kept, "time")}`}`;
  return {
    text: `You have set the goal "${latest.text}" ${group.length} times, most recently on ${sayDay(latest.entry.date, history.today)}${record}.`,
    entries: entries.slice(-3),
    latest,
  };
}

const isAlive = (day: Day, today: Day): boolean => day >= shiftDay(today, -STILL_ALIVE_DAYS);

/** Goals that keep being set and not kept; those known to be missed come first. */
export function unkeptGoalFacts(history: History): Recurring[] {
  const missed = (group: Commitment[]): number => tallyOutcomes(group).missed || group.length / 1e4;
  return present(
    rememberGoals(history.entries, [], () => unkeptGoals(commitmentsOf(history.entries)))
      .filter((group) => isAlive(group.at(-1)!.setOn, history.today))
      .sort((a, b) => missed(b) - missed(a))
      .slice(0, 2)
      .map((group) => repeatedGoal(history, group)),
  );
}

export function recurringLessonFacts({ entries, today }: History): Recurring[] {
  return rememberLessons(entries, [], () => recurringTexts(entries, ({ lesson }) => lesson))
    .slice(0, 2)
    .flatMap((group) => {
      const latest = excerptOf(group.at(-1)!, ["lesson"]);
      if (!latest) return [];
      const text = `The lesson "${latest.text}" has come up ${group.length} times, most recently on ${sayDay(latest.entry.date, today)}.`;
      return [{ text, entries: group.slice(-3), latest }];
    });
}

export function duePlanFacts({ journal, today }: History): Fact[] {
  return duePlans(journal.plans, today)
    .slice(-2)
    .map((plan) => ({
      text: `On ${sayDay(plan.createdOn, today)} you committed to a plan that is now due: ${planSentence(plan)}`,
    }));
}

/** The latest plans that are not waiting for an answer. */
export function otherPlanFacts({ journal, today }: History): Fact[] {
  return journal.plans
    .filter(({ outcome, checkOn, createdOn }) => createdOn <= today && (outcome || checkOn > today))
    .sort((a, b) => (a.createdOn < b.createdOn ? -1 : 1))
    .slice(-3)
    .map((plan) => {
      const state = plan.outcome
        ? `which you ${OUTCOME_WORDS[plan.outcome]}`
        : `to be checked on ${sayDay(plan.checkOn, today)}`;
      return {
        text: `On ${sayDay(plan.createdOn, today)} you made a plan, ${state}: ${planSentence(plan)}`,
      };
    });
}
