import { REFLECTIONS_FOR_PATTERNS } from "@habit-coach/core/patterns/find";
import { HIGH_SCORE, LOW_SCORE } from "@habit-coach/core/reflections/answers";

import * as commitments from "../../gather/commitment-facts";
import { explanations, weakWeekday } from "../../gather/diagnosis";
import { type Fact, quoteFact } from "../../gather/fact";
import { missesIn, recentDays, weakestFirst } from "../../gather/habit-days";
import { recordFact, unsyncedFacts } from "../../gather/habit-facts";
import * as scores from "../../gather/score-facts";
import { dueTodayFact, type PatternFact, patternFacts } from "../../gather/standing";
import { activeTracks, type History } from "../../history";
import { excerptOf, type Field } from "../../language/excerpt";
import { habitKeywords, missedPhrase } from "../../language/habit-names";
import { nounOf } from "../../language/habit-wording";
import { sharedStems } from "../../language/stems";
import { capitalised, entriesCounted, oneDecimal, uncapitalised } from "../../language/wording";
import type { Turn } from "../../turn";
import type { Composer } from "./composer";

export const NOTHING_YET =
  "I find no entries yet, so I have nothing of yours to go on. Tonight's reflection takes about three minutes and will change that.";

const EARLY = ", though that is only an early signal";

function quoteLatest({ history }: Turn, out: Composer, fields: readonly Field[]): void {
  out.quote(
    history.entries
      .slice(-5)
      .reverse()
      .map((entry) => excerptOf(entry, fields)),
  );
}

export function describeProgress(turn: Turn, out: Composer): void {
  const { history } = turn;
  const { today, entries } = history;
  const ranked = weakestFirst(activeTracks(history), today);
  const [weakest, steadiest] = [ranked[0], ranked.at(-1)];
  if (entries.length === 0) out.answer({ text: NOTHING_YET });
  else
    scores
      .trendFacts(history, scores.lastDays(entries.length > 20 ? 14 : 7, today))
      .forEach(out.answer);
  const isShaky = weakest && missesIn(recentDays(weakest, today)).length > 0;
  const reasons = isShaky ? explanations(history, weakest) : [];
  // After a habit's record, any quotation would read as the reason for it.
  if (entries.length < REFLECTIONS_FOR_PATTERNS || reasons.length === 0)
    quoteLatest(turn, out, ["win", "lesson", "goal"]);

  if (/\bhabits\b/i.test(turn.text))
    ranked
      .slice(1, -1)
      .reverse()
      .forEach((track) => out.mention(recordFact(track, today)));
  for (const track of activeTracks(history)) out.mention(unsyncedFacts(track, today)[0]);
  if (steadiest && (steadiest !== weakest || !isShaky)) out.mention(recordFact(steadiest, today));
  if (!weakest || !isShaky) return void out.say("What would you most like to improve next?");
  out.paragraph();
  out.mention({
    text: `But ${uncapitalised(recordFact(weakest, today).text).replace(/ on (?=[1-9]\d* of (?:the last )?\d+ scheduled)/, " on only ")}`,
  });
  out.mention(weakWeekday(weakest, today)?.facts[0]);
  out.quote(reasons);
  out.say(`Shall we make a plan for ${nounOf(weakest)}?`);
}

/** The same pattern, told from its bad days. Only a daily habit has no days off among them. */
function fromBelow({ tracks }: History, fact: PatternFact): Fact {
  const { habit } = tracks.find((track) => track.habit.id === fact.habitId)!;
  const { direction, otherMean, completeMean, firm } = fact.pattern;
  if (direction !== "best" || habit.scheduleDays.length < 7 || habit.earlierTerms?.length)
    return fact;
  return {
    text: `On days you ${missedPhrase(habit)} your average score is ${oneDecimal(otherMean)}, against ${oneDecimal(completeMean)} otherwise${firm ? "" : EARLY}.`,
  };
}

export function describePatterns(
  { history, focus, text }: Pick<Turn, "history" | "focus" | "text">,
  out: Composer,
): void {
  const { entries } = history;
  const side = /\b(?:worst|bad|drag|low|down|hurt)/i.test(text) ? "worst" : "best";
  if (entries.length < REFLECTIONS_FOR_PATTERNS) {
    out.answer({
      text: `Patterns need ${REFLECTIONS_FOR_PATTERNS} entries, and you have ${entriesCounted(entries.length)} so far.`,
    });
    if (entries.length > 0) scores.extremeDayFacts(history, null, side).forEach(out.mention);
    return;
  }
  if (/\bcaus/i.test(text))
    out.insist(
      "Your journal can't show that: a good day may bring the habit as easily as the habit brings the day.",
    );
  const all = patternFacts(history);
  const facts = all.filter(({ habitId }) => !focus || habitId === focus.habit.id).slice(0, 2);
  if (facts.length === 0) {
    out.answer({
      text: `${focus ? `${capitalised(nounOf(focus))} does not go` : "No habit goes"} with clearly better or worse days so far.`,
    });
  }
  for (const fact of facts) {
    const told = side === "worst" ? fromBelow(history, fact) : fact;
    const caveat = out.draft.pieces.some((piece) => piece.includes(EARLY))
      ? ", also an early signal"
      : EARLY;
    out.answer({ ...told, text: told.text.replace(EARLY, caveat) });
  }
  if (!focus) {
    out.mention(entries.length >= 21 && scores.extremeWeekdayFact(entries, side));
    const named = history.tracks.filter(({ habit }) =>
      facts.some(({ habitId }) => habitId === habit.id),
    );
    const keywords = new Set(named.flatMap(({ habit }) => [...habitKeywords(habit)]));
    const telling = entries
      .slice(-60)
      .reverse()
      .filter(({ score }) => (side === "best" ? score >= HIGH_SCORE : score <= LOW_SCORE))
      .map((entry) =>
        excerptOf(entry, side === "best" ? ["win", "lesson"] : ["lesson", "win"], keywords),
      );
    out.quote(
      telling.filter((one) => one && (keywords.size === 0 || sharedStems(one.text, keywords) > 0)),
    );
  }
  const strongest = facts.find(
    ({ pattern }) => pattern.direction === "best" && !pattern.otherDaysAreOff,
  );
  const track = history.tracks.find(({ habit }) => habit.id === strongest?.habitId);
  out.paragraph();
  if (facts.length > 0) out.say("This shows what goes together, not what causes what.");
  if (track) out.say(`To test it, put ${nounOf(track)} first for a week and watch your scores.`);
}

export function describeCommitments({ history, text }: Turn, out: Composer): void {
  const { today } = history;
  const due = commitments.duePlanFacts(history);
  due.forEach(out.answer);
  const isAboutToday = /\b(?:today|tonight|due|last night|still)\b/i.test(text);
  const [unkept] = isAboutToday ? [] : commitments.unkeptGoalFacts(history);
  if (unkept) out.answer(unkept);
  else if (/\bkeep (?:set|miss|fail|not)|\bavoid/i.test(text))
    out.say("No recent goal has been set three times without being kept.");
  out.mention(
    !isAboutToday &&
      commitments.goalRecordFact(history, scores.lastDays(30, today), "In the last 30 days"),
  );
  const goal = commitments.openGoal(history);
  if (goal && !unkept) out.mention(quoteFact(goal, today));
  out.mention(commitments.otherPlanFacts(history).at(-1));
  if (!unkept) out.mention(dueTodayFact(history));
  if (out.draft.pieces.length === 0) {
    return out.insist(
      "I find no goal or plan open. The goal in tonight's reflection becomes your next commitment.",
    );
  }
  out.paragraph();
  if (due.length > 0) out.say("How did it go?");
  else if (unkept)
    out.say(
      "A goal that keeps coming back either matters or needs dropping. Shall we give it a time?",
    );
  else if (goal) out.say("Shall we give the goal a time?");
}

export function describeLessons(turn: Turn, out: Composer): void {
  const { history } = turn;
  if (history.entries.length === 0) return out.insist(NOTHING_YET);
  const recurring = [
    ...commitments.recurringLessonFacts(history),
    ...commitments.unkeptGoalFacts(history).slice(0, 1),
  ];
  recurring.forEach(out.answer);
  if (recurring.length > 0) {
    return void out.say(
      "What keeps coming back has been understood and not yet planned for. Shall we turn it into a plan?",
    );
  }
  out.answer({ text: "No lesson has come up three times in nearly the same words." });
  quoteLatest(turn, out, ["lesson"]);
  quoteLatest(turn, out, ["lesson"]);
}
