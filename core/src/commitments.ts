import type { Outcome } from "./coaching";
import { type Day, shiftDay } from "./day";
import type { Plan, PlanOffer, Reflection } from "./schemas/records";
import { contentWords } from "./words";

/** A night's goal, and how the next night's reflection says that it went. */
export interface Commitment {
  reflectionId: string;
  goal: string;
  setOn: Day;
  dueOn: Day;
  outcome: Outcome | null;
}

export type OutcomeTally = Record<Outcome | "unanswered", number>;

const RECURS_AT = 3;
const SAME_SUBJECT_OVERLAP = 0.6;

/** Oldest first. */
export function commitmentsOf(reflections: Iterable<Reflection>): Commitment[] {
  const byDay = new Map(Array.from(reflections, (reflection) => [reflection.date, reflection]));
  return [...byDay.values()]
    .filter(({ goal }) => goal.trim() !== "")
    .sort((a, b) => (a.date < b.date ? -1 : 1))
    .map(({ id, goal, date }) => {
      const dueOn = shiftDay(date, 1);
      const outcome = byDay.get(dueOn)?.goalOutcome ?? null;
      return { reflectionId: id, goal: goal.trim(), setOn: date, dueOn, outcome };
    });
}

export function tallyOutcomes(items: Iterable<{ outcome?: Outcome | null }>): OutcomeTally {
  const tally = { kept: 0, partly: 0, missed: 0, unanswered: 0 };
  for (const { outcome } of items) tally[outcome ?? "unanswered"]++;
  return tally;
}

/** Groups of three or more items that say nearly the same, largest first, each in given order. */
export function recurringTexts<T>(items: readonly T[], textOf: (item: T) => string): T[][] {
  type Group = { size: number; members: T[]; shared: number };
  const groups: Group[] = [];
  const groupsByWord = new Map<string, Group[]>();
  const groupsByText = new Map<string, Group>();

  function closestGroup(words: Set<string>): Group | undefined {
    const touched: Group[] = [];
    for (const word of words) {
      for (const group of groupsByWord.get(word) ?? [])
        if (group.shared++ === 0) touched.push(group);
    }
    let closest: Group | undefined;
    let most = SAME_SUBJECT_OVERLAP;
    for (const group of touched) {
      const overlap = group.shared / (group.size + words.size - group.shared);
      if (overlap >= most) [closest, most] = [group, overlap];
      group.shared = 0;
    }
    return closest;
  }

  for (const item of items) {
    const text = textOf(item);
    let group = groupsByText.get(text);
    if (!group) {
      const words = new Set(contentWords(text));
      if (words.size === 0) continue;
      group = closestGroup(words);
      if (!group) {
        group = { size: words.size, members: [], shared: 0 };
        groups.push(group);
        for (const word of words) {
          if (!groupsByWord.get(word)?.push(group)) groupsByWord.set(word, [group]);
        }
      }
      groupsByText.set(text, group);
    }
    group.members.push(item);
  }
  return groups
    .map(({ members }) => members)
    .filter((members) => members.length >= RECURS_AT)
    .sort((a, b) => b.length - a.length);
}

/** Goals set three times or more and never marked as kept, the latest set first. */
export function unkeptGoals(commitments: readonly Commitment[]): Commitment[][] {
  return recurringTexts(commitments, ({ goal }) => goal)
    .filter((group) => group.every(({ outcome }) => outcome !== "kept"))
    .sort((a, b) => (a.at(-1)!.setOn < b.at(-1)!.setOn ? 1 : -1));
}

/** Plans whose day has come and that have no answer yet, the longest due first. */
export function duePlans(plans: Iterable<Plan>, today: Day): Plan[] {
  return [...plans]
    .filter(({ outcome, checkOn }) => !outcome && checkOn <= today)
    .sort((a, b) => (a.checkOn < b.checkOn ? -1 : Number(a.checkOn > b.checkOn)));
}

export function planSentence({ cue, action }: Pick<PlanOffer, "cue" | "action">): string {
  return `If ${cue}, then ${action}.`;
}
