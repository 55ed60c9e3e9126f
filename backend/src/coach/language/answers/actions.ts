import { plainVerb } from "../verbs";
import { uncapitalised } from "../wording";
import { clausesOf, fits, HEDGE, tidy } from "./clauses";
import { EVENT, TIME } from "./cues";

const INTENDS =
  /^(?:I(?:'ll|'d| will| would| could| can| should| might| must|'m going to| am going to| have to| need to| want to| plan to| mean to| hope to| keep meaning to| keep forgetting to| keep putting off)?|let me|help me(?: to)?|to|by)\s+(?:(?:really|just|probably|maybe|always|like to|love to|try to|try and|at least|still|also)\s+)*/i;
const NO_STEP =
  /^(?:keep (?:\w+ing|those|that|them|it)\b|get \w+(?:ed|er)\b|be\b|think\b|do(?: it| that)?$|lose\b|skip\b)/i;

function stepIn(intent: string): string | null {
  const phrase = tidy(
    intent
      .replace(INTENDS, "")
      .replace(/^(?:try|start) (?=\w+ing\b)/i, "")
      .replace(/ sometimes$/, ""),
  );
  const [first = "", ...rest] = phrase.split(" ");
  if (
    !fits(phrase) ||
    NO_STEP.test(phrase) ||
    /\b(?:is|was|are)\b/.test(
      rest
        .slice(0, 6)
        .join(" ")
        .split(/\b(?:what|that|if|how|whether)\b/)[0]!,
    )
  )
    return null;
  const verb = plainVerb(first);
  if (verb) return ["I", verb, ...rest].join(" ").replace(/ (?:and|at|on|instead)$/, "");
  if (
    /^(?:an?|one|two|five|ten|fifteen|twenty|\d+)[ -]\w*\s?(?:min|page|walk|run|short|quick|lap|push|k\b)/i.test(
      phrase,
    )
  ) {
    return `I do ${uncapitalised(phrase)}`;
  }
  // A verb that is not on the list is still a verb after "I will".
  const isPromised = /^I(?:'ll| will| could| can)\s/i.test(intent) && rest.length > 0;
  return isPromised && !/^not\b/.test(phrase) ? `I ${phrase}` : null;
}

/** The action that a text names, worded to follow "then": "I walk round the block". */
export function actionIn(text: string): string | null {
  const intents = clausesOf(text).flatMap((clause) => {
    const withoutCue = clause
      .replace(EVENT, "")
      .replace(TIME, "")
      .replace(/\b(?:every|each) day\b|^on (?:\w+ ){1,3}days/i, "");
    const [wanted = ""] = tidy(tidy(withoutCue).replace(HEDGE, "")).split(
      /,? (?:but|because|so|though|and I)\b/i,
    );
    return wanted.split(/,? or /i);
  });
  return intents.map(stepIn).find(Boolean) ?? null;
}
