import { duePlans } from "@habit-coach/core/commitments";
import { dayRange, shiftDay, weekdayOf } from "@habit-coach/core/day";
import { isScheduled, statusOn, type Track } from "@habit-coach/core/habits/track";
import type { Habit } from "@habit-coach/core/schemas/records";
import { contentWords } from "@habit-coach/core/words";

import type { IfThen } from "../../draft";
import { openGoal } from "../../gather/commitment-facts";
import { ownFix, weakWeekday } from "../../gather/diagnosis";
import type { History } from "../../history";
import { wordingOf } from "../../language/habit-wording";
import { actionIn, stepIn } from "../../language/answers/actions";
import { cueIn, momentIn } from "../../language/answers/cues";
import { obstacleCue } from "../../language/answers/obstacles";
import { ratingIn } from "../../language/answers/ratings";
import { isLasting } from "../../language/verbs";
import { WEEKDAYS, weekdaysIn } from "../../language/wording";
import type { Turn } from "../../turn";

const AGAINST_AN_URGE: IfThen = {
  cue: "the urge comes",
  action: "I wait ten minutes and do something with my hands",
};
const FIRST_STEP = "I take the first step, for five minutes";
const AMOUNT =
  /\b(\d+|an?|two|three|five|ten|fifteen|twenty|thirty|half an)([ -])(minutes?|mins?|hours?|pages?|km|kilomet\w+|miles?|words|push-?ups)\b/i;
const TINY: [RegExp, string][] = [
  [/^page/i, "one page"],
  [/^(?:km|kilo)/i, "one kilometre"],
  [/^mile/i, "half a mile"],
  [/^word/i, "fifty words"],
  [/^push/i, "two push-ups"],
];
const TAKES_A_MOMENT =
  /^(?:turn|switch|put|leave|lay|set|close|open|charge|drink|floss|stand|say|pause|take three|go to bed|get up|let|remind|ask|tell|apologise|go without|walk (?:out|away))\b/;
const SURE_ENOUGH = 7;

function habitAction(habit: Habit): string {
  const { act, noun } = wordingOf(habit);
  if (/^(?:the )?gym$/i.test(habit.name)) return "I go to the gym";
  return `I ${act ?? `do ${noun.replace(/^your /, "my ")}`}`;
}

/** The next step down. It ends at merely getting ready, and then stays there. */
export function smaller(action: string): string {
  if (/(?:may stop there|just this once)$/.test(action)) return action;
  const [whole, count = "", joiner, unit = ""] = AMOUNT.exec(action) ?? [];
  const phrase = action
    .replace(/^I (?:take \w+ minutes to )?/, "")
    .replace(/,? for (?:just )?\w+ minutes$| more$/, "");
  const getReady = `I only get ready to ${phrase}, and may stop there`;
  if (whole && /^(?:min|hour)/i.test(unit)) {
    if (/^(?:two|2|1)$/i.test(count) && /^min/i.test(unit)) return getReady;
    const minutes = /^(?:five|three|[345])$/i.test(count) && /^min/i.test(unit) ? "two" : "five";
    return action.replace(
      whole,
      joiner === "-" || !/s$|^hour/i.test(unit) ? `${minutes}-minute` : `${minutes} minutes`,
    );
  }
  const tiny = TINY.find(([pattern]) => pattern.test(unit))?.[1];
  if (whole && tiny && !action.includes(tiny)) return action.replace(whole, tiny);
  if (/\b(?:one page|one kilometre|fifty words)\b/.test(action)) return getReady;
  if (/^do (?:my |the |“)/.test(phrase))
    return `I do five minutes of ${phrase.slice("do ".length)}`;
  if (TAKES_A_MOMENT.test(phrase)) return `I ${phrase}, just this once`;
  const lasts = phrase
    .split(" ")
    .slice(0, 4)
    .some(
      (word, at) => (isLasting(word) || word === "gym") && (at === 0 || phrase.startsWith("go ")),
    );
  return lasts ? `I ${phrase} for five minutes` : `I take five minutes to ${phrase}`;
}

export const lacksConfidence = (text = ""): boolean =>
  (ratingIn(text) ?? SURE_ENOUGH) < SURE_ENOUGH;

/** The next chance at it, which for a restart is within a day whatever the schedule says. */
export function nextChance({ today, now }: History, track?: Track): string {
  const hour = Number(now.slice(11, 13));
  const isOpen = !track || statusOn(track, today, today) === "open";
  const usual = /\b(?:morning|lunch|afternoon|evening)/i
    .exec(track?.habit.name ?? "")?.[0]
    .toLowerCase()
    .replace("lunch", "lunchtime");
  if (usual === "lunchtime" && isOpen && hour >= 4 && hour < 13) return "it is lunchtime today";
  if (!usual && isOpen && hour >= 4 && hour < 18)
    return hour < 12 ? "it is just after lunch today" : "it is just after dinner today";
  const next = dayRange(shiftDay(today, 1), shiftDay(today, 7)).find(
    (day) => !track || isScheduled(track, day),
  );
  const isTomorrow = !next || next === shiftDay(today, 1);
  if (usual) return `it is ${isTomorrow ? "tomorrow" : WEEKDAYS[weekdayOf(next)]} ${usual}`;
  return `it is just after breakfast ${isTomorrow ? "tomorrow" : `on ${WEEKDAYS[weekdayOf(next)]}`}`;
}

/** What the record itself suggests for a habit. */
export function habitPlan({ history, obstacle, text }: Turn, track: Track): IfThen {
  const { habit } = track;
  // "On Fridays" is taken at their word until the log is long enough to show it.
  const [named] = weekdaysIn(/\bon \w+days\b/i.exec(text)?.[0] ?? "");
  const weak = weakWeekday(track, history.today)?.weekday ?? named;
  if (habit.kind === "dont") {
    const { cue, action } = obstacle && !obstacle.shrinks ? obstacle : AGAINST_AN_URGE;
    return { cue: weak === undefined ? cue : `${cue} on ${WEEKDAYS[weak]}`, action };
  }
  const action = habitAction(habit);
  if (weak === undefined) {
    const isSmall = TAKES_A_MOMENT.test(action.replace(/^I /, ""));
    return { cue: nextChance(history, track), action: isSmall ? action : smaller(action) };
  }
  const slot = ownFix(history, weak)?.slot;
  if (slot) return { cue: `it is ${WEEKDAYS[weak]} ${slot}`, action };
  return {
    cue: `it is ${WEEKDAYS[weak]} lunchtime`,
    action: /lunch/i.test(habit.name) ? smaller(action) : action,
  };
}

/** What they are trying to do, when they have named no step. */
function intention(turn: Turn, aim: string): string | null {
  const { focus, history } = turn;
  if (focus?.habit.kind === "do") return habitAction(focus.habit);
  const due = duePlans(history.journal.plans, history.today).at(-1);
  return actionIn(aim) ?? (/\b(?:it|plan|that|said)\b/i.test(aim) && due ? due.action : null);
}

const NOT_AN_IT =
  /^(?:boss|manager|mum|mom|dad|partner|wife|husband|sister|brother|friend|kid|colleague|life|own|day|goal|plan)/i;

/** "I charge it in the kitchen" will be read days later, when "it" needs its noun. */
export function withItsNoun(
  action: string | null,
  { conversation, focus, guided }: Turn,
): string | null {
  if (!action || !/^I \w+ it\b/.test(action)) return action;
  if (/^I (?:do|try) it\b/.test(action) && focus?.habit.kind === "do")
    return action.replace(/^I \w+ it/, () => habitAction(focus.habit));
  const said = conversation.messages.filter(({ role }) => role === "user").slice(-4);
  const things = said.flatMap(({ text }) => [...text.matchAll(/\bmy (\p{L}+)/giu)]);
  const thing = things.find(([, noun]) => !NOT_AN_IT.test(noun!))?.[1];
  const object = /^I (?:learn|practise|play|use|read|take) (?:the )?(\w+)$/.exec(
    actionIn(guided?.answers.aim ?? "") ?? "",
  )?.[1];
  const noun = thing ? `my ${thing}` : object && contentWords(object).length > 0 && `the ${object}`;
  return noun && !action.includes(noun) ? action.replace(/\bit\b/, noun) : action;
}

/** A plan from the user's own answers, with the record and the obstacle's remedy filling any gap. */
export function planOf(turn: Turn): IfThen {
  const { guided, focus, obstacle, history, text } = turn;
  const answers = guided?.answers ?? { aim: text };
  const closing = guided?.playbook.closing;
  const told = withItsNoun(stepIn(answers.action ?? ""), turn);
  // "Move it to Friday" and "go before work" leave the step itself as it was.
  const isAMove = /^I (?:(?:move|shift|switch|reschedule)\b|go$)/.test(told ?? "");
  const unchanged = focus
    ? habitAction(focus.habit)
    : actionIn(answers.outcome ?? answers.aim ?? "");
  const own =
    (isAMove ? (unchanged ?? told) : told) ??
    (answers.rating && !focus ? stepIn(answers.exception ?? "") : null);
  const intended =
    intention(turn, answers.aim ?? "") ??
    (guided?.playbook.id === "grow" ? actionIn(answers.outcome ?? "") : null);
  const suggested = focus && habitPlan(turn, focus);
  const remedy = obstacle && (obstacle.shrinks && intended ? smaller(intended) : obstacle.action);

  const named = momentIn(answers.cue ?? "") ?? (own && cueIn(answers.action ?? ""));
  // A stock remedy comes with the moment at which it works, which may be before the trouble.
  const isStock = !own && obstacle && !obstacle.shrinks;
  const trouble = isStock ? obstacle.cue : (obstacleCue(answers.obstacle ?? "") ?? obstacle?.cue);
  const meetsTheObstacle =
    closing?.triggeredBy === "obstacle"
      ? Boolean(answers.obstacle) || !suggested
      : !own && !suggested && Boolean(remedy);
  const hasARemedy = Boolean(answers.obstacle && obstacle);
  if (!own && !named && !meetsTheObstacle && !hasARemedy && suggested) return suggested;

  const goal = actionIn(openGoal(history)?.text ?? "");
  const action =
    own ??
    (named && !answers.obstacle ? intended : null) ??
    remedy ??
    (intended && smaller(intended)) ??
    suggested?.action ??
    (answers.aim ? null : goal) ??
    closing?.action ??
    FIRST_STEP;
  const cue =
    named ||
    (meetsTheObstacle && trouble) ||
    (!own && hasARemedy && obstacle?.cue) ||
    closing?.cue ||
    (focus?.habit.kind === "dont" && suggested?.cue) ||
    nextChance(history, focus);
  return { cue, action: lacksConfidence(answers.confidence) ? smaller(action) : action };
}

export function goalPlan(history: History, goal: string): IfThen {
  const cue = cueIn(goal) ?? nextChance(history);
  return { cue, action: actionIn(goal) ?? "I take the first step on that goal" };
}
