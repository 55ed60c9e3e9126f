import { type Day, dayNumber, shiftDay } from "@habit-coach/core/day";
import type { Reflection } from "@habit-coach/core/schemas/records";

import type { History } from "../../history";
import { actionIn } from "../../language/answers/actions";
import { cueIn } from "../../language/answers/cues";
import { inSecondPerson } from "../../language/answers/second-person";
import { excerptOf, excerptsOf } from "../../language/excerpt";
import { isVerb } from "../../language/verbs";
import { filled, uncapitalised, wordCount } from "../../language/wording";
import type { Obstacle } from "../../library";

/** One a day in turn, since most goals need the same thing. */
const GIVES_IT_A_MOMENT = [
  "Choose the hour when you will {step}, and put it in your calendar.",
  "Pick something that you do every day, and {step} straight after it.",
  "Settle this morning when you will {step}, and keep that time clear.",
  "Decide now when you will {step}, and set an alarm for it.",
];
const LONGEST_GOAL = 16;
export const SAYS_NOTHING =
  /^(?:none|nothing|no(?: goal| idea)?|n\/?a|idk|dunno|not sure|tbd|(?:I )?don['’]?t know)$/i;
const AS_BEFORE =
  /^(?:(?:the )?same(?: again| thing| as \w+| goal)?|ditto|as (?:above|before|yesterday)|(?:try )?again)$/i;
const REFRAINS =
  /^(?:no|not|don['’]?t|do not|never|stop|avoid|resist|stay off|less|quit)\b|\bday without\b/i;
const A_WAY_OF_BEING =
  /^(?:(?:try to|just|to) )?(?:be|stay|feel|keep (?:calm|going|it up)|relax|enjoy|survive|get through|have (?:fun|a \w+ day)|take it easy|do (?:better|my best)|focus$|rest\b|more \w+$)/i;

/** It can be said to its writer as it stands: "Call Mum", "No phone after 10". */
export const isAnOrder = (goal: string): boolean =>
  isVerb(goal.split(" ")[0]!) || /^(?:no|don['’]?t|never)\b/i.test(goal);

/** The step itself, out of "I want to finally…" or a goal that runs on. */
function essenceOf(goal: string): string {
  const isWordy =
    /^(?:tomorrow,? )?I\b/i.test(goal) || (wordCount(goal) > LONGEST_GOAL && !goal.includes("; "));
  const step =
    isWordy &&
    !(cueIn(goal.replace(/\btomorrow\b/i, "")) && wordCount(goal) <= LONGEST_GOAL) &&
    actionIn(goal);
  return step ? inSecondPerson(step.replace(/^I /, "")) : goal;
}

/** Last night's goal, or the one before it where it only says "same again". */
export function goalOf({ entryOn }: History, entry: Reflection): string | undefined {
  const lines = excerptsOf(entry).filter(({ field }) => field === "goal");
  const goal = lines
    .map(({ text }) => text.replace(/^(?:[-*•]|\d[.)])\s*/, ""))
    .slice(0, 3)
    .join("; ");
  if (!AS_BEFORE.test(goal)) return goal && !SAYS_NOTHING.test(goal) ? essenceOf(goal) : undefined;
  const eve = entryOn.get(shiftDay(entry.date, -1));
  const earlier = eve && excerptOf(eve, ["goal"])?.text;
  return earlier && !AS_BEFORE.test(earlier) ? earlier : undefined;
}

/** "Call Mum, finish the report and go swimming" is three things. */
function partsOf(goal: string): string[] {
  const pieces = goal.split(/; |(?<=\p{Ll}{3})\. |, (?:and |then )*| (?:and then|\+|&) /u);
  const isAList = pieces.length > 2 || pieces.every((piece) => isVerb(piece.split(" ")[0]!));
  return isAList || /; | \+ |, and /.test(goal) ? pieces : [goal];
}

export const remedyFor = ({ cue, action }: Obstacle): string =>
  inSecondPerson(`when ${cue}, ${action.replace(/^I /, "")}`);

function stepTowards(goal: string, today: Day, trouble?: Obstacle): string {
  const isAStance = REFRAINS.test(goal) || A_WAY_OF_BEING.test(goal);
  if (isAStance && trouble) return `Have your answer ready: ${remedyFor(trouble)}.`;
  if (REFRAINS.test(goal))
    return `Name the moment when "${goal}" will be hardest, and choose now what you will do instead.`;
  if (isAStance)
    return `Make "${goal}" concrete: write down one thing that someone could see you do today, and when.`;
  const step = actionIn(goal)?.replace(/^I | \(.*\)$/g, "");
  const cue = cueIn(goal);
  if (cue && isAnOrder(goal))
    return `Set a reminder now to ${inSecondPerson(uncapitalised(goal)).replace(/,? tomorrow\b/i, "")}, and have what you need ready.`;
  if (cue) return `Set a reminder now for "${goal}", early enough to act on it.`;
  return step
    ? filled(GIVES_IT_A_MOMENT[dayNumber(today) % GIVES_IT_A_MOMENT.length]!, {
        step: inSecondPerson(step),
      })
    : `Give "${goal}" a time now, before the day fills up.`;
}

/** What to do about a goal this morning, whatever shape it was written in. */
export function stepsTowards(
  goal: string,
  today: Day,
  { isRepeat, trouble }: { isRepeat: boolean; trouble?: Obstacle },
): string[] {
  const [first, ...rest] = partsOf(goal);
  if (isRepeat && !REFRAINS.test(goal) && !cueIn(goal))
    return [
      `You have set "${first}" before and it is still waiting. Fix the hour for it now, ahead of anything easier.`,
    ];
  if (rest.length === 0) return [stepTowards(goal, today, trouble)];
  return [
    `Start with "${first}", and give each of the others a time before you begin.`,
    ...rest.map((part) => stepTowards(part, today)),
  ];
}
