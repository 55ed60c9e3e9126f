import { duePlans, planSentence } from "@habit-coach/core/commitments";
import { shiftDay, weekdayOf } from "@habit-coach/core/day";
import { currentStreak } from "@habit-coach/core/habits/stats";
import { isScheduled, type Track } from "@habit-coach/core/habits/track";
import type { Passage } from "@habit-coach/core/passages";
import { LOW_SCORE } from "@habit-coach/core/reflections/answers";
import type { Risk } from "@habit-coach/core/safety/risk";
import type { Reflection } from "@habit-coach/core/schemas/records";
import { wordsOf } from "@habit-coach/core/words";

import { unkeptGoalFacts } from "../../gather/commitment-facts";
import { ownFix, weakWeekday } from "../../gather/diagnosis";
import { type Fact, present } from "../../gather/fact";
import { habitDays, keptShare, recentDays } from "../../gather/habit-days";
import { activeTracks, type History } from "../../history";
import { excerptOf } from "../../language/excerpt";
import { habitsIn } from "../../language/habit-names";
import { nounOf } from "../../language/habit-wording";
import { blamesThemselves } from "../../language/mood";
import { sentencesOf } from "../../language/sentences";
import { isPastForm } from "../../language/verbs";
import { capitalised, WEEKDAYS } from "../../language/wording";
import type { Obstacle } from "../../library";
import { supportText } from "../../safety/support";
import { goalOf, isAnOrder, remedyFor, SAYS_NOTHING, stepsTowards } from "./goal-steps";

export interface BriefLines {
  focus: Fact;
  /** The most useful first. There are always three or more. */
  actions: Fact[];
}

/** The common obstacles that last night's goal and lesson tell of. */
export type Troubles = Partial<Record<"goal" | "lesson", Obstacle>>;

const A_STREAK_TO_KEEP = 3;
const RESTS_FOR_DAYS = 2;

function habitAction(history: History, track: Track, isTheGoal: boolean): Fact {
  const { today } = history;
  const noun = nounOf(track);
  const weekday = weekdayOf(today);
  const days = `${WEEKDAYS[weekday]}s`;
  const isWeakDay = weakWeekday(track, today)?.weekday === weekday;
  if (track.habit.kind === "dont") {
    const lead = isWeakDay
      ? `${days} are your hardest day for ${noun}`
      : `Keep on ${noun}`.replace("on “", "to “");
    return { text: `${lead}: choose now what you will do instead when the urge comes.` };
  }
  if (isWeakDay) {
    const slot = ownFix(history, weekday)?.slot;
    const remedy = slot
      ? isTheGoal
        ? `keep this ${slot} free as a fallback`
        : `try it ${slot === "lunchtime" ? "at" : "this"} ${slot}`
      : "give it a fixed time now";
    return { text: `${days} are when you most often miss ${noun}, so ${remedy}.` };
  }
  const past = habitDays(track, today);
  if (!past.some(({ kept }) => kept))
    return { text: `Choose a moment for ${noun}, and make today the first in the log.` };
  if (!past.at(-1)!.kept)
    return { text: `Get back to ${noun} today; the smallest version counts.` };
  const streak = currentStreak(track, today);
  const prize = streak >= A_STREAK_TO_KEEP ? `, and take your streak to ${streak + 1}` : "";
  const opening = history.tracks.indexOf(track) % 2 === 0 ? "Keep a slot free" : "Set aside a time";
  return { text: `${opening} for ${noun}${prize}.` };
}

function habitActions(history: History, goal: string): Fact[] {
  const { today, tracks } = history;
  const isWeakDay = (track: Track): boolean =>
    weakWeekday(track, today)?.weekday === weekdayOf(today);
  // Otherwise the least kept habit would be nagged about every morning.
  const lately = history.journal.briefs
    .filter(({ date }) => date < today && date >= shiftDay(today, -RESTS_FOR_DAYS))
    .flatMap(({ actions }) => actions)
    .join(" ");
  const urgency = (track: Track): number =>
    keptShare(recentDays(track, today)) +
    (isWeakDay(track) ? -1 : Number(lately.includes(nounOf(track)))) +
    (track.habit.kind === "dont" ? 0.2 : 0);
  const inTheGoal = habitsIn(goal, tracks).map(({ track }) => track);
  return activeTracks(history)
    .filter(
      (track) => isScheduled(track, today) && (isWeakDay(track) || !inTheGoal.includes(track)),
    )
    .sort((a, b) => urgency(a) - urgency(b))
    .map((track) => habitAction(history, track, inTheGoal.includes(track)));
}

/** Why today's goal is worth keeping, when the record gives a reason. */
function encouragement({ entries }: History, entry: Reflection): string {
  if (entry.score <= LOW_SCORE) return " After a hard day, that is enough.";
  if (entry.goalOutcome === "missed") return " Yesterday's got away, so do this one early.";
  const inARow =
    entries.length - 1 - entries.findLastIndex(({ goalOutcome }) => goalOutcome !== "kept");
  return inARow >= 2 ? ` Keep it, and that is ${inARow + 1} goals kept in a row.` : "";
}

function stepFrom(lesson: string, trouble: Obstacle | undefined): string {
  const wrote = `Last night you wrote "${lesson}"`;
  if (trouble) return `${wrote}, so today, ${remedyFor(trouble)}.`;
  if (blamesThemselves(lesson))
    return `${wrote}. That is a verdict, so rewrite it as what happened and one thing you could change.`;
  return sentencesOf(lesson).some((one) => wordsOf(one).slice(0, 3).some(isPastForm))
    ? `Reread last night's note, and decide one thing that it changes today: "${lesson}".`
    : `Put last night's lesson where you will see it when it counts: "${lesson}".`;
}

export function writeBrief(history: History, entry: Reflection, troubles: Troubles): BriefLines {
  const [win, lesson] = (["win", "lesson"] as const).map((field) => excerptOf(entry, [field]));
  const goal = goalOf(history, entry);
  const fromEntry = (text: string): Fact => ({ text, entries: [entry] });
  const isRepeat = unkeptGoalFacts(history).some(({ latest }) => latest.entry === entry);
  const habits = habitActions(history, goal ?? "");
  const plan = duePlans(history.journal.plans, history.today).findLast(
    ({ checkOn }) => checkOn === history.today,
  );

  const focus = goal
    ? `${isAnOrder(goal) ? capitalised(goal) : `Today's goal is "${goal}"`}.${encouragement(history, entry)}`
    : win
      ? `Build on yesterday's win: "${win.text}".`
      : "Choose one thing that would make today a good day.";
  const [firstStep, ...moreSteps] = goal
    ? stepsTowards(goal, history.today, { isRepeat, trouble: troubles.goal })
    : [];
  const trouble = troubles.lesson !== troubles.goal || !goal ? troubles.lesson : undefined;
  const lessonStep =
    lesson && !SAYS_NOTHING.test(lesson.text) && fromEntry(stepFrom(lesson.text, trouble));
  return {
    focus: fromEntry(focus),
    actions: present([
      firstStep && fromEntry(firstStep),
      plan && { text: `Keep your plan: ${planSentence(plan)}` },
      habits[0],
      lessonStep,
      ...moreSteps.map(fromEntry),
      ...habits.slice(1, 3),
      win && goal && fromEntry(`Do one more thing like yesterday's win: "${win.text}".`),
      !goal && {
        text: "Write down the one task that matters most, and start it before your messages.",
      },
      { text: "Name the likeliest obstacle today, and decide now what you will do about it." },
      { text: "Take three minutes tonight to reflect, and set a goal for tomorrow." },
    ]),
  };
}

const lines = (focus: string, actions: string[]): BriefLines => ({
  focus: { text: focus },
  actions: actions.map((text) => ({ text })),
});

/** With no reflection from last night, the brief rests on the day's passage alone. */
export function writeGenericBrief(passage: Passage | null): BriefLines {
  const tonight = "Write tonight's reflection, so that tomorrow's brief is about your own day.";
  if (!passage) {
    return lines("Keep today simple.", [
      "Pick one small thing that is yours to do.",
      "Take a proper break away from a screen.",
      tonight,
    ]);
  }
  return lines(`Take one thought from ${passage.author} into the day. ${passage.question}`, [
    `Read today's passage, ${passage.source}, slowly, and write a line about it.`,
    "Choose one moment today in which to act on it.",
    tonight,
  ]);
}

export function writeSupportiveBrief(risk: Risk, region: string | null | undefined): BriefLines {
  const help = sentencesOf(
    supportText(risk, region, { followUp: risk.level === "crisis" ? 1 : 0 }),
  ).filter((sentence) => /\b(?:call|doctor|service|findahelpline)\b/i.test(sentence));
  return lines(
    risk.level === "crisis"
      ? "You have been carrying something very heavy. Today, being safe and not alone with it is all that matters."
      : "Things have been hard, so go gently today. Nothing here needs keeping up.",
    [
      "Tell one person you trust how you really are.",
      help.join(" "),
      "Eat something, get some daylight, and let that be enough.",
    ],
  );
}
