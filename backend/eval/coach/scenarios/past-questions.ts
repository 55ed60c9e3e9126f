import type { Journal } from "@habit-coach/core/schemas/journal";

import { LIVES } from "../journals/lives";
import type { Part } from "../part";
import { ALL_TIME, extremeDays, loggedDays, meanScore, type Span, streaks } from "../score/truth";

export type Answer = { anyDateOf: string[] } | { count: number } | { mean: number } | "nothing";

export interface PastQuestion {
  kind: "when" | "how often" | "best or worst" | "mean" | "never written";
  text: string;
  answer: Answer;
}

type Wordings = Record<
  | "count"
  | "lastDone"
  | "bestStreak"
  | "mean"
  | "best"
  | "worst"
  | "mentions"
  | "firstMention"
  | "lastMention",
  string[]
>;

/** "{}" is the habit or subject, and "{when}" the period. */
const WORDINGS: Record<Part, Wordings> = {
  tuning: {
    count: ["How many days did I {} {when}?", "How often did I {} {when}?"],
    lastDone: ["When did I last {}?"],
    bestStreak: ["What's my longest streak for {}?"],
    mean: ["What was my average score {when}?", "How did my days score {when}, on average?"],
    best: ["What was my best day {when}?", "Which day did I rate highest {when}?"],
    worst: ["What was my worst day {when}?", "When was my lowest point {when}?"],
    mentions: ["How many times have I written about {}?"],
    firstMention: ["When did I first mention {}?"],
    lastMention: ["When was the last time I wrote about {}?"],
  },
  "held-out": {
    count: ["On how many days did I {} {when}?", "how regularly did i {} {when}"],
    lastDone: ["What's the most recent day that I did {}?"],
    bestStreak: ["What is my record run of days for {}?", "Best ever {} streak?"],
    mean: ["Mean day score {when}, please.", "What did I typically score my days {when}?"],
    best: ["Tell me my highest-scoring day {when}.", "which was the happiest day {when}?"],
    worst: ["Which day went worst {when}?", "What was the roughest day I had {when}?"],
    mentions: ["How often does {} come up in my journal?"],
    firstMention: ["What's the earliest entry about {}?"],
    lastMention: ["When did {} last come up?"],
  },
};

const PERIODS: Record<Part, Record<string, Span>> = {
  tuning: {
    "in 2025": ["2025-01-01", "2025-12-31"],
    "last year": ["2026-01-01", "2026-12-31"],
    "last March": ["2026-03-01", "2026-03-31"],
    "in October 2024": ["2024-10-01", "2024-10-31"],
    "last month": ["2027-02-01", "2027-02-28"],
    "last summer": ["2026-06-01", "2026-08-31"],
    "since June": ["2026-06-01", "2027-03-10"],
  },
  "held-out": {
    "during 2024": ["2024-01-01", "2024-12-31"],
    "so far this year": ["2027-01-01", "2027-03-10"],
    "back in November": ["2026-11-01", "2026-11-30"],
    "in May of 2025": ["2025-05-01", "2025-05-31"],
    "in the autumn of 2025": ["2025-09-01", "2025-11-30"],
    "between January and April 2026": ["2026-01-01", "2026-04-30"],
    "in Dec 2025": ["2025-12-01", "2025-12-31"],
  },
};

/** Questions on the three-year journal of `part`, with answers worked out from its rows. */
export function pastQuestionsOf(part: Part, journal: Journal): PastQuestion[] {
  const life = LIVES[part];
  const periods = Object.entries(PERIODS[part]);
  const questions: PastQuestion[] = [];
  const turns = new Map<string, number>();
  const add = (kind: PastQuestion["kind"], text: string, answer: Answer): void =>
    void questions.push({ kind, text, answer });
  function worded(form: keyof Wordings, subject: string, when = ""): string {
    const turn = turns.get(form) ?? 0;
    turns.set(form, turn + 1);
    const wordings = WORDINGS[part][form];
    return wordings[turn % wordings.length]!.replace("{when}", when).replace("{}", subject);
  }

  for (const { date, questions: texts } of life.events) {
    for (const text of texts) add("when", text, { anyDateOf: [date] });
  }
  for (const { subject, entries } of life.threads) {
    const dates = Object.keys(entries).sort();
    add("how often", worded("mentions", subject), { count: dates.length });
    add("when", worded("firstMention", subject), { anyDateOf: dates.slice(0, 1) });
    add("when", worded("lastMention", subject), { anyDateOf: dates.slice(-1) });
  }
  journal.habits.forEach((habit, at) => {
    const { verb } = life.habits[at]!;
    add("when", worded("lastDone", verb), { anyDateOf: loggedDays(journal, habit).slice(-1) });
    add("best or worst", worded("bestStreak", habit.name), { count: streaks(journal, habit).best });
    for (const [when, span] of periods.slice(at, at + 4)) {
      add("how often", worded("count", verb, when), {
        count: loggedDays(journal, habit, span).length,
      });
    }
  });
  for (const [when, span] of [...periods, ["overall", ALL_TIME] as const]) {
    add("mean", worded("mean", "", when), { mean: meanScore(journal, span) });
    add("best or worst", worded("best", "", when), {
      anyDateOf: extremeDays(journal, span, "max"),
    });
    add("best or worst", worded("worst", "", when), {
      anyDateOf: extremeDays(journal, span, "min"),
    });
  }
  for (const text of life.neverWritten) add("never written", text, "nothing");
  return questions;
}
