import type { IfThen } from "../../draft";
import { weakWeekday } from "../../gather/diagnosis";
import { actionIn, stepIn } from "../../language/answers/actions";
import { cueIn } from "../../language/answers/cues";
import { obstacleCue } from "../../language/answers/obstacles";
import { ratingIn } from "../../language/answers/ratings";
import { weekdaysIn, wordCount } from "../../language/wording";
import type { Turn } from "../../turn";
import type { Composer } from "./composer";
import { offer, sympathise } from "./guidance";
import { lacksConfidence, smaller, withItsNoun } from "./plans";

const OBJECTS =
  /\b(?:can't|cannot|won't|don't|doesn't|didn't|not|no way|too|never|busy|hate|impossible)\b/i;
const PROPOSES =
  /\b(?:could|would|can|will|better|easier|works|suits?|instead|about|make it|let's|try|prefer|rather)\b|'(?:ll|d)\b/i;
const TIMES_OF_DAY = [
  ["lunchtime", /lunch|noon|midday/i],
  ["evening", /evening|night|dinner|after work/i],
  ["morning", /morning|breakfast|early|before work/i],
  ["afternoon", /afternoon/i],
] as const;

const dayIn = (cue: string): string | undefined => /\b\p{Lu}\w+day\b/u.exec(cue)?.[0];

export function shrink(turn: Turn, out: Composer): void {
  const plan =
    turn.conversation.replies.findLast((reply) => reply.plan)?.plan ??
    turn.history.journal.plans.at(-1);
  if (!plan)
    return out.insist("There is no plan on the table yet. What would you like a small plan for?");
  const action = smaller(plan.action);
  out.draft.plan = { cue: plan.cue, action };
  if (action === plan.action) {
    return out.insist(
      "That is as small as a step gets, so the moment may be what's wrong. When would suit you better?",
      "It can't get smaller, but it can move. Which time would be easier?",
    );
  }
  out.insist(
    "Same moment, smaller step. It should feel almost too easy, because turning up is the part we are training.",
    "Smaller again. Anything beyond this is a bonus.",
    "Down to the bare start.",
  );
  offer(out, out.draft.plan, "Could you do this even on a bad day?");
}

/** The plan at a time of day that the user has not ruled out, if they have just ruled one out. */
function moved({ text, conversation }: Turn, plan: IfThen): IfThen | null {
  const objections = [...conversation.messages.filter(({ role }) => role === "user"), { text }]
    .flatMap((message) => message.text.split(/[,.;]| but /))
    .filter((part) => OBJECTS.test(part));
  const rulesOut = TIMES_OF_DAY.some(([, said]) => said.test(text) && said.test(plan.cue));
  const free = TIMES_OF_DAY.find(
    ([, said]) => ![plan.cue, ...objections].some((one) => said.test(one)),
  );
  if (!OBJECTS.test(text) || !rulesOut || !free) return null;
  return { cue: `it is ${dayIn(plan.cue) ?? "tomorrow"} ${free[0]}`, action: plan.action };
}

/** "I order one online", said of a plan to buy a clock, is read later without that plan. */
function withObjectOf(plan: IfThen, action: string): string {
  const object = /^I \w+ (an? .+)/.exec(plan.action)?.[1];
  return object
    ? action.replace(/(?<=^I \w+ )one(?=$| (?:online|from|at|on|in)\b)/, () => object)
    : action;
}

function theirVersion(text: string, plan: IfThen): IfThen | null {
  const wanted = text
    .replace(/\b(?:make it|how about|what about|more like) (?=\d)/i, "at ")
    .split(/[,;]|\.(?!\d)| but /)
    .filter((part) => !OBJECTS.test(part))
    .join(". ");
  const action =
    /\b(?:I guess|maybe|perhaps)\b/i.test(wanted) && !cueIn(wanted)
      ? stepIn(wanted)
      : actionIn(wanted);
  // "It's mostly Thursdays" tells of the trouble, and proposes no time.
  const isAProposal =
    action ||
    PROPOSES.test(wanted) ||
    !/\b(?:I|it's|there's|is|was|are)\b/i.test(
      wanted.replace(/\b(?:after|when|before|as) I\b|I (?:guess|think|suppose)/gi, ""),
    );
  const cue = isAProposal ? cueIn(wanted) : null;
  if (!cue && !action) return null;
  const day = dayIn(plan.cue);
  const keepsDay = cue?.startsWith("it is ") && day && !/day\b|tomorrow|weekend|this /.test(cue);
  const isSameStep =
    !action || /^I (?:do|go|make|try|manage|work)\b(?: (?:it|that|them|better))?$/.test(action);
  const part = cue?.endsWith("o'clock") ? (/ in the \w+$/.exec(plan.cue)?.[0] ?? "") : "";
  return {
    cue: cue ? `${cue}${part}${keepsDay ? ` on ${day}` : ""}` : plan.cue,
    action: isSameStep ? plan.action : withObjectOf(plan, action),
  };
}

/** The user has answered a plan with a rating, a time, a different step, a doubt or an obstacle. */
export function revise(turn: Turn, plan: IfThen, out: Composer): void {
  const { text, obstacle, focus, history } = turn;
  const rating = wordCount(text) <= 6 && !cueIn(text) && !actionIn(text) ? ratingIn(text) : null;
  if (rating !== null) {
    if (lacksConfidence(text)) return shrink(turn, out);
    out.draft.plan = plan;
    return out.insist(
      `If that is ${rating} out of 10 for how sure you are, it is enough to go on: tap Commit. If you meant the time, say "at ${rating}" and I'll move it.`,
    );
  }
  const own = theirVersion(text, plan);
  if (own) {
    out.draft.plan = { ...own, action: withItsNoun(own.action, turn)! };
    return out.insist(
      "You know your days better than I do, so I have used your version. Tap Commit if it reads right.",
      "Changed to match. Commit to it when you're ready.",
      "Here it is again, your way.",
    );
  }
  const elsewhere = moved(turn, plan);
  if (elsewhere) {
    out.insist("Then that time is out, and I won't suggest it again.", "That one is out too.");
    return offer(out, elsewhere, `Would ${elsewhere.cue.replace(/^it is /, "")} work?`);
  }
  out.draft.plan = plan;
  const followsTheRecord = focus && weakWeekday(focus, history.today) && dayIn(plan.cue);
  if (/^(?:but |and )?what if\b/i.test(text)) {
    return out.insist(
      "Then keep the first move the same: it is there for the hard cases most of all. If it truly can't work then, tell me what you could do instead and I'll put that in.",
    );
  }
  if (
    followsTheRecord &&
    (weekdaysIn(text).length > 0 || obstacle?.shrinks) &&
    !/^no\b/i.test(text)
  ) {
    return out.insist(
      `That is why I would plan for ${dayIn(plan.cue)} alone, and leave your other days as they are. What time would work then?`,
      `So the plan has to work around that. Name a time on ${dayIn(plan.cue)} that it can't reach, and I'll use it.`,
    );
  }
  if (obstacle && turn.isSureOfObstacle) {
    sympathise(turn, out);
    out.say(...obstacle.advice);
    const remedy = obstacle.shrinks
      ? smaller(plan.action)
      : obstacle.action.replace(/^I do it\b/, () => plan.action);
    const cue = obstacle.shrinks ? (obstacleCue(text) ?? obstacle.cue) : obstacle.cue;
    return offer(out, { cue, action: remedy }, "Shall we plan for that moment itself?");
  }
  if (OBJECTS.test(text))
    return out.insist(
      "Then the plan should bend, not you. Which time or step would suit you better?",
      "Let's fit it to your real week. When could it happen?",
    );
  out.insist(
    "That's worth knowing. Keep the plan if it still fits, or tell me a step that would deal with that better.",
    "Noted. The plan is yours to change: name a different step or time, or tap Commit.",
  );
}
