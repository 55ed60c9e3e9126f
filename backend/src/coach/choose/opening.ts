import { isAsked } from "../gather/question-forms";
import { actionIn } from "../language/answers/actions";
import { cueIn } from "../language/answers/cues";
import { isAComplaint } from "../language/answers/obstacles";
import { isPastForm } from "../language/verbs";
import type { Library, Obstacle, Playbook } from "../library";
import type { Situation } from "./choose";
import { CLEAR, FAIR, type Match, UNMISTAKABLE } from "./matcher";

export const TELLS_OF_A_LAPSE =
  /\b(?:skip|miss|slip|fail|forg[eo]t|cave|gave in|blew|broke|bail|didn't|haven't|keep \w+ing|again\b)/i;
const WAVERS = /\b(?:but|or|whether|should|not|maybe|might|part of me|quit|give up|drop)\b|n't|\?/i;
const RECURS = /\b(?:keep|always|every|never|constantly|can't stop)\b/i;

/** The method for a message that opens a subject, if one fits well enough to lead with. */
export function openingMethod(
  { meant: text, question: { track }, history }: Situation,
  nearest: Match<Playbook>,
  obstacle: Match<Obstacle> | undefined,
  { playbooks }: Library,
): Playbook | null {
  const obstacleScore = obstacle?.score ?? 0;
  const isThwarted = /\bbut\b/i.test(text);
  const isRehearsal = nearest.item.id === "rehearse-obstacle" && nearest.score >= CLEAR;
  if (actionIn(text) && cueIn(text) && !isAComplaint(text) && !isThwarted && !isRehearsal)
    return playbooks["if-then"];
  // They have named the aim and the obstacle, so there is nothing left to ask.
  const isExplained = isThwarted && obstacleScore >= CLEAR && obstacle?.item.hears;
  if ((isExplained && nearest.item.id !== "motivational-interviewing") || obstacle?.item.excuses)
    return null;
  const isPast = text.split(/\W+/).some(isPastForm);
  if (
    track &&
    !/\b(?:managed|without|avoided|resisted)\b/i.test(text) &&
    (TELLS_OF_A_LAPSE.test(text) || (track.habit.kind === "dont" && isPast))
  ) {
    const isTorn = nearest.item.id === "motivational-interviewing" && nearest.score >= CLEAR;
    if (!isTorn) return playbooks[RECURS.test(text) ? "woop" : "lapse-recovery"];
  }
  if (actionIn(text) && /^I(?:'ll| should| could| will)\b/.test(text) && !obstacle)
    return playbooks["if-then"];
  if (
    nearest.item.id === "if-then" &&
    /\bwant to (?:\w+ ){1,2}(?:more|less|better)\b/i.test(text) &&
    !isThwarted
  )
    return playbooks.grow;
  const wants =
    /\bI(?: really| just)?(?: want| need| would like|'d (?:like|rather)| wish| hope)\b/i.test(text);
  const fits =
    nearest.score >= CLEAR || (nearest.score >= FAIR && nearest.score > obstacleScore - 0.03);
  // The embeddings put "I want to get to the gym" beside "I don't want to go to the gym".
  const isOfOneMind =
    nearest.item.id === "motivational-interviewing" && wants && !WAVERS.test(text);
  const isTooEarly =
    nearest.item.id === "evening-review" &&
    nearest.score < UNMISTAKABLE &&
    /T(?:0[4-9]|1[0-5])/.test(history.now);
  if (fits && !isTooEarly) return isOfOneMind ? playbooks.grow : nearest.item;
  if (wants && !(obstacle?.item.hears && obstacleScore >= CLEAR)) return playbooks.grow;
  if (actionIn(text) && !isAsked(text) && obstacleScore < CLEAR) return playbooks["if-then"];
  return null;
}
