import { isAsked } from "../gather/question-forms";
import { isWrittenOf } from "../gather/topic";
import { actionIn } from "../language/answers/actions";
import { cueIn } from "../language/answers/cues";
import { addressesTheCoach } from "../language/excerpt";
import { habitMeant } from "../language/habit-synonyms";
import { denies, isATriumph, isGoodNews } from "../language/mood";
import { stemOf, stemSet } from "../language/stems";
import { isPastForm } from "../language/verbs";
import { wordCount } from "../language/wording";
import type { Library, Playbook, Request } from "../library";
import type { Move, Situation } from "./choose";
import { CLEAR, FAIR, LIKELY, type Match, UNMISTAKABLE } from "./matcher";
import { outcomeOf, OUTCOMES } from "./plan-reports";
import { asksForAdvice, boasts, isShortMove } from "./short-moves";

export type Intent = Match<Request | Playbook>;

const ABOUT_THEMSELVES = /\b(?:I|me|my|mine|myself|we|our)\b/i;
export const NAMES_A_STOIC = /\b(?:stoics?|stoicism|marcus aurelius|seneca|epictetus)\b/i;
const ABOUT_ALL_HABITS: readonly Move[] = ["progress", "commitments", "lessons"];
const REACTS_TO_A_REPLY: readonly Move[] = ["dispute", "complaint"];
const PUT_TO_THE_COACH: readonly Move[] = [
  "about",
  "app",
  "tone",
  "misread",
  "praise",
  "dispute",
  "complaint",
  "off-topic",
  "habit-science",
  "patterns",
  ...ABOUT_ALL_HABITS,
];
const DOUBTS =
  /^you (?:said|say) I\b.*\bbut\b|^(?:no,? |but |I think )?(?:that's|that is|you're|you are|this is) (?:not (?:right|true|correct)|wrong|incorrect)|\bdon't think (?:that's|that is) (?:right|true)/i;
const ASKS_FOR_WORDS = /\b(?:would|quote|passage|advice|another|say|way to|anything)\b/i;
const MOST_WORDS_IN_A_SHORT_MOVE = 9;
const LIKE_A_SHORT_MOVE = 0.62;

/** Two words are near to too many things, and a remark about the coach must be put to the coach. */
function isCredible(request: Request, score: number, text: string): boolean {
  if (score >= UNMISTAKABLE) return true;
  const isPutToTheCoach = isAsked(text) || /\b(?:you|your|this|that|app|log|me)\b/i.test(text);
  const isAFragment = wordCount(text) <= 3 && !isAsked(text) && !isShortMove(request);
  return (
    score >= LIKELY && !isAFragment && (isPutToTheCoach || !PUT_TO_THE_COACH.includes(request))
  );
}

/** A question about the past gives way to a broad request only when it asks for no figure. */
function overThePast(
  { question }: Situation,
  request: Request,
  score: number,
  usual: string[],
): boolean {
  const { form, text, track, periods, terms, aboutWriting, marks } = question;
  const isFigure = form !== "recall" && form !== "ever";
  const isBroad = !isFigure && terms.length <= 1;
  if (score < (isBroad ? CLEAR : UNMISTAKABLE) || request === "success") return false;
  if (periods.length > 0 && !(request === "commitments" && /\btoday\b/i.test(text))) return false;
  const usualStems = stemSet(usual.join(" "));
  const hasOwnSubject =
    (aboutWriting || form !== "recall") && terms.some((term) => !usualStems.has(stemOf(term)));
  const asksForAReading = /\b(?:days|common|makes?|affects?|why|keep|getting)\b/i.test(text);
  const namesAFigure =
    form === "weekday" || form === "count" || form === "effect" || (isFigure && !asksForAReading);
  const isForOneHabit = track && ABOUT_ALL_HABITS.includes(request);
  return !hasOwnSubject && !namesAFigure && !isForOneHabit && !(marks && request !== "patterns");
}

function tellsOfASuccess(
  { meant: text, question, history }: Situation,
  looksLikeOne: boolean,
): boolean {
  const { track, periods } = question;
  if (isATriumph(text)) return true;
  // For a habit to avoid, "didn't snack" and "no drinks all week" are the good news.
  const denied =
    /\b(?:no|didn't|haven't)(?: (?:have|had|touch\w*|go on|look at|an?|any|my|the))* (\w+)(.*)/i.exec(
      text,
    );
  if (
    track?.habit.kind === "dont" &&
    denied &&
    !text.includes("“") &&
    habitMeant(denied[1]!, [track])
  )
    return isGoodNews(denied[2]!) && isGoodNews(text.slice(0, denied.index));
  if (!isGoodNews(text.replace(/\bsaid no\b|\bnothing bad\b/gi, ""))) return false;
  if (track?.habit.kind === "dont")
    return (
      !question.missed &&
      !/\bkeep\b/i.test(text) &&
      (looksLikeOne || text.split(" ").some(isPastForm))
    );
  const verb = /^(?:I |just |finally )*(\w+)/i.exec(text)?.[1] ?? "";
  const isOver =
    isPastForm(verb) ||
    periods.some(
      ({ first, last }) =>
        first === last && last < history.today && /last night|yesterday/i.test(text),
    );
  const isAtLast = isPastForm(verb) && /^(?:I |just )*finally\b.*!/i.test(text);
  return looksLikeOne || isAtLast || (track !== undefined && isOver);
}

/** What the message asks for, if that is anything but a guided conversation. */
export function requestOf(situation: Situation, ranked: Intent[], library: Library): Move | null {
  const { meant: text, question, conversation, history } = situation;
  const { item, score } = ranked[0]!;
  const request = typeof item === "string" && isCredible(item, score, text) ? item : null;
  if (addressesTheCoach(text)) return "off-topic";
  if (NAMES_A_STOIC.test(text) && !/\bI (?:\w+ )?(?:writ|wrote|mention)/i.test(text)) {
    if (/^did\b.*\bsay\b|\breally (?:say|by)\b|\bcome from\b/i.test(text)) return "attribution";
    return request === "stoicism" && score >= CLEAR && !ASKS_FOR_WORDS.test(text)
      ? request
      : "passage";
  }
  const isPersonal = ABOUT_THEMSELVES.test(text.replace(/\b(?:tell|give|write|show) me\b/i, ""));
  const isForTheRecord = question.track
    ? question.form || score < CLEAR + 0.1
    : question.form && (question.aboutWriting || isWrittenOf(history, question));
  if (request === "off-topic" && !isForTheRecord && (score >= UNMISTAKABLE || !isPersonal))
    return request;
  if (DOUBTS.test(text)) return "dispute";
  if (question.form) {
    const yields = request && overThePast(situation, request, score, library.requests[request]);
    return yields ? request : "past";
  }
  const outcome =
    text.includes("?") && !/\bmy plan\b/.test(text) ? null : outcomeOf(situation, ranked);
  if (outcome) return outcome;
  if (asksForAdvice(text)) return "advice";
  if (tellsOfASuccess(situation, (request === "success" || request === "kept") && score >= FAIR))
    return "success";
  if (boasts(text)) return "success";
  if (!request || request === "off-topic" || request === "success" || OUTCOMES.includes(request))
    return null;
  if (request === "progress" && question.track) return isAsked(text) ? "past" : null;
  if (REACTS_TO_A_REPLY.includes(request))
    return score >= (conversation.lastReply ? FAIR : CLEAR) ? request : null;
  if (isShortMove(request) && request !== "vent") {
    const isBare = wordCount(text) <= MOST_WORDS_IN_A_SHORT_MOVE && !cueIn(text) && !actionIn(text);
    const flips = request === "accept" && (denies(text) || !conversation.lastReply);
    return isBare && !flips && score >= LIKE_A_SHORT_MOVE ? request : null;
  }
  return score >= (isAsked(text) ? LIKELY : CLEAR) ? request : null;
}
