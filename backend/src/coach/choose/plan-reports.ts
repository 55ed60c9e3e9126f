import { duePlans } from "@habit-coach/core/commitments";
import type { Plan } from "@habit-coach/core/schemas/records";
import { wordsOf } from "@habit-coach/core/words";

import type { History } from "../history";
import { denies } from "../language/mood";
import { sharedStems, stemOf, stemSet } from "../language/stems";
import { isPastForm } from "../language/verbs";
import type { Move, Situation } from "./choose";
import { LIKELY } from "./matcher";
import type { Intent } from "./requests";

export const OUTCOMES: readonly Move[] = ["kept", "partly", "missed"];

/** The app's own wording, which goes on to quote the plan. */
const STATED = /^I (kept|partly|missed)(?: kept)? my plan\b(?:: If .*)?/;
const PARTLY = /\b(?:sort of|kind of|kinda|half|partly|a bit|only)\b/i;
const FAILED = /\b(?:forgot|missed|skipped|failed|bailed|meant to|was going to|wanted to)\b/i;
const NEVER_GOT_TO = /\b(?:didn't|never) (?:ma[dk]e it|g[eo]t (?:a?round )?to|managed?)\b/i;
const LEFT_IT_UNDONE = /\bdidn't \w+ (?:it|them|him|her)$/i;
/** What any plan's report might be made of. Another word is a subject of its own. */
const ANY_REPORT = stemSet(`plan work happen manage forget keep stick agree say suggestion idea fail
  miss skip try well badly fine great ok okay good sort kind kinda half part partly bit round thing
  yes yeah yep nope nah sorry actually finally totally completely really afraid end stop day night
  last morning afternoon evening today yesterday time minute`);

const firstClause = (text: string): string =>
  text.replace(/^(?:yes|yeah|no|nope|well|so)\b\W*/i, "").split(/[,.;!]| (?:but|because) /)[0]!;

/** What a report tells beyond its outcome, such as what got in the way. */
export const reasonInReport = (text: string): string => text.replace(STATED, "");

/**
 * The unanswered plan whose own verb a text puts in the past. A noun is too little ("I was on my
 * phone" does not keep "I put my phone away"), unless they say that they never got to it.
 */
function planNamed(text: string, { journal, today }: History): Plan | undefined {
  const opening = firstClause(text);
  const words = wordsOf(opening);
  if (!words.slice(0, 4).some(isPastForm)) return undefined;
  const said = new Set([...stemSet(text)].filter((stem) => !ANY_REPORT.has(stem)));
  return journal.plans.findLast(({ outcome, checkOn, cue, action }) => {
    if (outcome) return false;
    const [verb, ...objects] = [...stemSet(action)].filter((stem) => !ANY_REPORT.has(stem));
    const tellsOfTheStep =
      words.some((word) => stemOf(word) === verb) &&
      (objects.length === 0 || objects.some((stem) => said.has(stem)) || words.includes("it"));
    const tellsOfAMiss = NEVER_GOT_TO.test(opening)
      ? sharedStems(`${cue} ${action}`, said) > 0
      : LEFT_IT_UNDONE.test(opening) && sharedStems(cue, said) > 0;
    return tellsOfTheStep || (checkOn <= today && tellsOfAMiss);
  });
}

export function planReported(text: string, history: History): Plan | undefined {
  const { plans } = history.journal;
  return (
    plans.findLast(({ action }) => text.includes(action)) ??
    planNamed(text, history) ??
    duePlans(plans, history.today).at(-1) ??
    plans.at(-1)
  );
}

/** How a plan went, if there is a plan for the message to be about. */
export function outcomeOf({ meant, history }: Situation, ranked: Intent[]): Move | null {
  const stated = STATED.exec(meant)?.[1];
  if (stated) return stated as Move;
  const opening = firstClause(meant);
  if (planNamed(meant, history)) {
    if (denies(opening) || FAILED.test(opening)) return "missed";
    return PARTLY.test(meant) ? "partly" : "kept";
  }
  if (duePlans(history.journal.plans, history.today).length === 0) return null;
  const hasOwnSubject = [...stemSet(opening)].some((stem) => !ANY_REPORT.has(stem));
  if (hasOwnSubject && !/\bplan\b/i.test(meant)) return null;
  const best = ranked.find(({ item }) => item === "success" || OUTCOMES.includes(item as Move))!;
  if (best.score < LIKELY || best.score < ranked[0]!.score - 0.1) return null;
  if (best.item === "success" && !/\b(?:it|plan)\b/i.test(meant)) return null;
  // The embeddings hardly tell "did it" from "didn't".
  const isKept = best.item === "kept" || best.item === "success";
  if (PARTLY.test(meant)) return "partly";
  return isKept ? (denies(meant) ? "missed" : "kept") : (best.item as Move);
}
