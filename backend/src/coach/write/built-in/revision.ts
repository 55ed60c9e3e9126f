import type { IfThen } from "../../draft";
import { actionIn } from "../../language/answers/actions";
import { cueIn } from "../../language/answers/cues";
import { obstacleCue } from "../../language/answers/obstacles";
import type { Turn } from "../../turn";
import type { Composer } from "./composer";
import { offer } from "./guidance";
import { lacksConfidence, smaller } from "./plans";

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

/** The user has answered a plan with a time, a different step, a doubt or an obstacle. */
export function revise(turn: Turn, plan: IfThen, out: Composer): void {
  const { text, obstacle } = turn;
  if (lacksConfidence(text) && !cueIn(text) && !actionIn(text)) return shrink(turn, out);
  const objects = /\b(?:can['’]t|cannot|won['’]t|not|no way|too|never|busy|hate)\b/i;
  const wanted = text
    .split(/[,.;]| but /)
    .filter((part) => !objects.test(part))
    .join(". ");
  const [cue, action] = [cueIn(wanted), actionIn(wanted)];
  if (cue || action) {
    const day = /\b\w+day\b/.exec(plan.cue)?.[0];
    const keepsDay =
      cue?.startsWith("it is ") && day && day !== "today" && !/day\b|tomorrow|weekend/.test(cue);
    const isSameStep =
      !action || /^I (?:do|make|try|manage|work)\b(?: (?:it|that|better))?$/.test(action);
    out.insist(
      "You know your days better than I do, so I have used your version.",
      "Changed to match.",
      "Here it is again, your way.",
    );
    return offer(out, {
      cue: keepsDay ? `${cue} on ${day}` : (cue ?? plan.cue),
      action: isSameStep ? plan.action : action,
    });
  }
  if (obstacle) {
    out.say(...obstacle.advice);
    out.say("So let's plan for that moment itself.");
    const remedy = obstacle.shrinks ? smaller(plan.action) : obstacle.action;
    return offer(out, { cue: obstacleCue(text) ?? obstacle.cue, action: remedy });
  }
  out.draft.plan = plan;
  out.insist(
    "Then the plan should bend, not you. Which time or step would suit you better?",
    "Let's fit it to your real week. When could it happen?",
  );
}
