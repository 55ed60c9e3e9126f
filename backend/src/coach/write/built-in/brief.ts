import { duePlans, planSentence } from "@habit-coach/core/commitments";
import { weekdayOf } from "@habit-coach/core/day";
import { isScheduled, type Track } from "@habit-coach/core/habits/track";
import type { Passage } from "@habit-coach/core/passages";
import type { Risk } from "@habit-coach/core/safety/risk";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { unkeptGoalFacts } from "../../gather/commitment-facts";
import { ownFix, weakWeekday } from "../../gather/diagnosis";
import { type Fact, present } from "../../gather/fact";
import { habitDays, keptShare, recentDays } from "../../gather/habit-days";
import { recordFact } from "../../gather/habit-facts";
import { activeTracks, type History } from "../../history";
import { excerptOf } from "../../language/excerpt";
import { actionIn } from "../../language/answers/actions";
import { cueIn } from "../../language/answers/cues";
import { inSecondPerson } from "../../language/answers/second-person";
import { sentencesOf } from "../../language/sentences";
import { capitalised, uncapitalised, WEEKDAYS } from "../../language/wording";
import { supportText } from "../../safety/support";

export interface BriefLines {
  focus: Fact;
  /** The most useful first. There are always three or more. */
  actions: Fact[];
}

const LOW_SCORE = 4;

function habitAction(history: History, track: Track): Fact {
  const { today } = history;
  const { name, kind } = track.habit;
  const weekday = weekdayOf(today);
  const days = `${WEEKDAYS[weekday]}s`;
  const isWeakDay = weakWeekday(track, today)?.weekday === weekday;
  if (kind === "dont") {
    const risk = isWeakDay ? `${days} are when ${name} slips, so decide` : `For ${name}, decide`;
    return { text: `${risk} this morning what you will do when the urge comes.` };
  }
  if (isWeakDay) {
    const slot = ownFix(history, weekday)?.slot;
    const remedy = slot
      ? `try it ${slot === "lunchtime" ? "at" : "this"} ${slot}`
      : "give it a fixed time now";
    return { text: `${name} is due, and ${days} are when it gets missed: ${remedy}.` };
  }
  const last = habitDays(track, today).at(-1);
  if (!last) return { text: `Choose the moment for ${name} now, and log it once it is done.` };
  if (!last.kept) return { text: `Restart ${name} today; a five-minute version counts.` };
  return {
    text: `Keep a slot free for ${name}: ${uncapitalised(recordFact(track, today).text.replace(`completed ${name}`, "completed it"))}`,
  };
}

export function writeBrief(history: History, entry: Reflection): BriefLines {
  const { today } = history;
  const [win, lesson, goal] = (["win", "lesson", "goal"] as const).map((field) =>
    excerptOf(entry, [field]),
  );
  const fromEntry = (text: string): Fact => ({ text, entries: [entry] });
  const isRepeat = unkeptGoalFacts(history).some(({ latest }) => latest.entry === entry);
  const urgency = (track: Track): number =>
    keptShare(recentDays(track, today)) -
    Number(weakWeekday(track, today)?.weekday === weekdayOf(today)) +
    (track.habit.kind === "dont" ? 0.2 : 0);
  const habits = activeTracks(history)
    .filter((track) => isScheduled(track, today))
    .sort((a, b) => urgency(a) - urgency(b))
    .map((track) => habitAction(history, track));
  const plan = duePlans(history.journal.plans, today).at(-1);

  const focus = goal
    ? `${capitalised(goal.text)}.${entry.score <= LOW_SCORE ? " After a hard day, that one thing is enough." : ""}`
    : lesson
      ? `Live today by what you learnt yesterday: "${lesson.text}".`
      : win
        ? `Build on yesterday's win: "${win.text}".`
        : "Choose one thing that would make today a good day.";
  const step = goal && actionIn(goal.text)?.slice("I ".length);
  const firstStep = isRepeat
    ? "You have set this goal before, so do it first, ahead of anything easier."
    : step && !cueIn(goal.text)
      ? `Decide now at what time you will ${inSecondPerson(step)}, and put it in your calendar.`
      : `Get ready now whatever "${goal?.text}" needs, so that starting takes no decision.`;
  return {
    focus: fromEntry(focus),
    actions: present([
      goal && fromEntry(firstStep),
      plan && { text: `Keep your plan: ${planSentence(plan)}` },
      habits[0],
      goal &&
        lesson &&
        fromEntry(`Find one moment to act on last night's lesson: "${lesson.text}".`),
      ...habits.slice(1, 3),
      win &&
        (goal || lesson) &&
        fromEntry(`Do one more thing like yesterday's win: "${win.text}".`),
      { text: "Write down the one task that matters most, and start it before your messages." },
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
