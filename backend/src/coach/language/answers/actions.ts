import { contentWords } from "@habit-coach/core/words";

import { isPastForm, plainVerb } from "../verbs";
import { uncapitalised, wordCount } from "../wording";
import { clausesOf, fits, HEDGE, tidy } from "./clauses";
import { EVENT, HAS_A_SUBJECT, JOURNEY, TIME } from "./cues";

const INTENDS =
  /^(?:(?:I(?: really| just| do)?)(?:'ll|'d| will| would| could| can(?!')| should| might| must|'m going to| am going to|'ve got to| have to| need to| want to| plan to| mean to| hope to| keep meaning to| keep forgetting to| keep putting off)|(?:my (?:plan|goal|aim) is|need|want|going|have|got|keep meaning|keep forgetting) to|could|let me|help me(?: to)?|to|by)\s+(?:(?:really|just|probably|maybe|always|finally|like to|love to|try to|try and|at least|still|also)\s+)*/i;
const NO_STEP =
  /^(?:keep (?:\w+ing|those|that|them|it)\b|get \w+(?:ed|er)\b|be\b|think\b|do(?: it| that| this)?$|lose\b|(?:kill|murder|strangle|punch|hit|hurt|die|scream|cry|freeze|fail|give up)\b|(?:stop|quit) \w+ing$|restart$|skip\b|thank you|help(?: me)?$|\w+ me\b|review\b.*\bwith me$|let's|see(?: you)?$|look$)/i;
const VERDICT =
  / (?:would|might|could|has|have|usually|always|really)? ?(?:worked|works|helped|helps?|be (?:good|doable|best|fine|nice|better|easier)|appeals|sounds|get me)\b.*$|,? (?:maybe|perhaps|I guess|I suppose|I think|sometimes|not (?:after|before)|too|as well|first thing|instead)$/i;
const AN_AMOUNT =
  /^(?:an?|one|two|five|ten|fifteen|twenty|\d+)[ -]\w*\s?(?:min|page|walk|run|short|quick|lap|push|lesson|k\b)/i;
const GOES_WITHOUT =
  /^no (?:more )?(?!idea|clue|time|energy|point|way|chance|one\b|I\b)(\p{L}+(?: in bed)?)$/iu;
/** "Own it" opens with a verb, whether or not the list has it. */
const TAKES_AN_OBJECT =
  /^\p{L}+(?<!s|ing|ly) (?:it|them|him|myself) (?:and|up|out|off|down|in|on|to|with)\b/iu;
const NO_THING =
  /\b(?:I|it|is|are|was|not|no|to|what|how|whether|if|when|why|who|that|this|there|hard|too|very|nothing|something|anything|stuff|whatever)\b|n't|'s\b/i;

function stepOf(intent: string, asked: boolean, isHedged: boolean): string | null {
  const isMeant = INTENDS.test(intent);
  // Unless a step was asked for, "I drink too much" and "sitting around" describe and do not intend.
  const told = asked ? intent.replace(/^I (?=\w+ ?)/, isMeant ? "I " : "") : intent;
  const bare = told.replace(INTENDS, "").replace(/^(?:try|start) (?=\w+ing\b)/i, "");
  const phrase = tidy(tidy(bare).replace(VERDICT, ""));
  const [first = "", ...rest] = phrase.split(" ");
  const opening = rest
    .slice(0, 6)
    .join(" ")
    .split(/\b(?:what|that|if|how|whether|and say)\b/)[0]!;
  if (!fits(phrase) || NO_STEP.test(phrase) || /\b(?:is|was|are|were)\b/.test(opening)) return null;
  const verb = plainVerb(first);
  const isPlain = verb === first.toLowerCase();
  const isProposed = asked || isMeant || isHedged || phrase !== tidy(bare);
  if (verb && (isPlain ? isMeant || !HAS_A_SUBJECT.test(phrase) : isProposed && !isPastForm(first)))
    return ["I", verb, ...rest]
      .join(" ")
      .replace(/ (?:and|at|on|by|instead|(?:(?:in|at) \w+ )?or)$/, "");
  if ((asked || isMeant) && /^have (?!to |no |not )\w/i.test(phrase) && !/^I have/.test(intent))
    return `I ${uncapitalised(phrase)}`;
  if (/^gym(?:$| ?,| and\b)/i.test(phrase))
    return `I go to the ${uncapitalised(phrase).replace(" ,", ",")}`;
  const givenUp = asked && GOES_WITHOUT.exec(phrase)?.[1];
  if (givenUp) return `I go without ${givenUp}`;
  if (asked && TAKES_AN_OBJECT.test(phrase) && contentWords(first).length > 0 && !isPastForm(first))
    return `I ${uncapitalised(phrase)}`;
  if (AN_AMOUNT.test(phrase)) return `I do ${uncapitalised(phrase)}`;
  // A verb that is not on the list is still a verb after "I will".
  const isPromised =
    (asked ? /^I(?:'ll| will| could| can)\s/i : /^I(?:'ll| will)\s/i).test(intent) &&
    rest.length > 0;
  if (isPromised && !/^(?:not|never|only|barely)\b/.test(phrase)) return `I ${phrase}`;
  const isAThing =
    asked &&
    !/^I\b|^(?:early|late|straight|right|around)$/i.test(intent) &&
    wordCount(phrase) <= 6 &&
    /^\p{L}{2,}|^a /u.test(phrase) &&
    !NO_THING.test(phrase) &&
    !/^(?:the|my|every|each|on|in|at|with|after|before)\b/i.test(phrase) &&
    !isPastForm(first);
  return isAThing ? `I try ${uncapitalised(phrase)}` : null;
}

function actionFrom(text: string, asked: boolean): string | null {
  const intents = clausesOf(
    text.replace(/\bgoing to (?=the |bed|work\b(?! on))/gi, "going to go to "),
  ).flatMap((clause) => {
    if (/^(?:should|shall|do|can) I\b|^I'd say\b/i.test(clause)) return [];
    const then = /^if\b.+?\bthen (.+)/i.exec(clause)?.[1];
    // "Next time he asks I'll say no": what comes before the intention is its setting.
    const intent = clause.slice(Math.max(0, clause.search(/\bI(?:'ll| will| could)\b/)));
    const untimed = intent.replace(EVENT, "").replace(TIME, "");
    const withoutCue = (
      then ?? (untimed === intent ? intent.replace(JOURNEY, "") : untimed)
    ).replace(/\b(?:every|each) day\b|^on (?:\w+ ){1,3}days/i, "");
    const [wanted = ""] = tidy(tidy(withoutCue).replace(HEDGE, "")).split(
      /,? (?:but|because|so|though|and I|rather than)\b/i,
    );
    return wanted
      .split(/,? or /i)
      .map((intent) =>
        stepOf(intent, asked || then !== undefined, /^(?:maybe|perhaps|how about)\b/i.test(text)),
      );
  });
  return (
    intents.find((step) => step && !step.startsWith("I try ")) ?? intents.find(Boolean) ?? null
  );
}

/** The action that a text means to take, worded to follow "then": "I walk round the block". */
export const actionIn = (text: string): string | null => actionFrom(text, false);

/** The answer to "what will you do?", which may be a bare "earlier nights" or "walking more". */
export const stepIn = (text: string): string | null => actionFrom(text, true);
