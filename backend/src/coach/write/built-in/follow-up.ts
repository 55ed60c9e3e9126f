import { planReported } from "../../choose/plan-reports";
import { recordFact } from "../../gather/habit-facts";
import { inSecondPerson } from "../../language/answers/second-person";
import type { Turn } from "../../turn";
import type { Composer } from "./composer";
import { offer } from "./guidance";
import { nextChance, smaller } from "./plans";

/** Done once it is done, so it is neither repeated nor cut down. */
const AN_ERRAND =
  /^I (?:buy|order|book|ring|call|phone|email|send|find|look up|apologise|cancel|submit|pay|delete|uninstall|sign up)\b/;

/** The user says how a plan went. */
export function followUp(turn: Turn, out: Composer): void {
  const { history, text, move, obstacle, focus } = turn;
  const plan = planReported(text, history);
  if (!plan) return out.insist("Thanks for telling me. What do you want to do next with it?");
  const { cue, action } = plan;
  const step = inSecondPerson(action.replace(/^I /, ""));
  const isAnErrand = AN_ERRAND.test(action) && !/\b(?:every|each|\w+days)\b/i.test(cue);
  if (move === "kept") {
    out.insist(`You said you would ${step}, and you did.`);
    if (isAnErrand)
      return out.insist("That is one thing fewer to carry. What would you like to take on next?");
    out.say("That is how a habit gets built.");
    if (focus) out.mention(recordFact(focus, history.today));
    out.insist(
      "Don't raise the bar yet: the same moment needs a few repeats before it prompts you by itself.",
      "Each repeat makes the next one easier.",
    );
    return offer(out, { cue, action }, "Same again?");
  }
  out.insist(
    move === "partly"
      ? "Partly is a real start."
      : "Thanks for saying so. A miss tells us what the plan left out, and there is nothing to make up.",
  );
  if (isAnErrand) {
    out.insist("The step is small enough, so it may only need a better moment.");
    return offer(
      out,
      { cue: nextChance(history), action },
      "Would this one be free, or is there a better time?",
    );
  }
  if (obstacle) {
    out.say(...obstacle.advice);
    return offer(
      out,
      { cue, action: smaller(action) },
      "Would this smaller version survive a day like that?",
    );
  }
  out.insist("Here is a smaller version.");
  offer(out, { cue, action: smaller(action) }, "What got in the way, if it wasn't the size?");
}
