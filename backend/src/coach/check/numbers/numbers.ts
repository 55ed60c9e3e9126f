import { answersText } from "@habit-coach/core/safety/recent";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { isClaim, isExact, keepsAClaimCompany, STUDIES } from "./claims";
import { stanceAt } from "../read/clauses";
import { isCounted } from "./counts";
import { type Evidence, repliesOf, spansOf, type Thread, Unsupported } from "../evidence";
import { frameOf } from "../frame";
import { wordIn } from "../read/places";
import { findsNothing, type Reading } from "../read/reading";
import { isScored } from "./scores";
import { entriesOver } from "../read/spans";
import {
  followsFromTheirs,
  isInEntries,
  isInFacts,
  isInTexts,
  isMentionCount,
  shareAFact,
  wasShown,
} from "./stated";
import { isDuration, isStreak } from "./streaks";
import type { Claim } from "./subjects";
import { type Topic, topicsOf } from "./topics";
import { isAmount } from "./units";
import { timesIn } from "../read/times";

const HEARSAY =
  wordIn(`you_(?:say|said|mention\\w*|told|think|thought|feel|remember|guess\\w*|put|rate\\w*|gave)
  confiden\\w+`);

const GROUNDS: Record<Topic, (claim: Claim) => boolean> = {
  streak: isStreak,
  score: isScored,
  count: (claim) =>
    isDuration(claim) ?? (isCounted(claim) || isInFacts(claim) || isMentionCount(claim)),
};

function isGrounded(claim: Claim): boolean {
  const { figure, reading, evidence, thread, pointedTo, spans, tracks, time, words, isPast } =
    claim;
  const { history, said, given, asked } = evidence;
  // The app gives no change as a percentage.
  const isAChange =
    figure.form === "percent" &&
    /^ (?:more|less|worse|\w+er)\b(?<!over|after|under)/.test(figure.after);
  if (STUDIES.test(reading.bare) || isAChange) return false;
  const dated = pointedTo.map(answersText);
  const others =
    pointedTo.length > 0
      ? []
      : (spans?.flatMap((span) => entriesOver(history.entries, span)) ?? evidence.entries);
  const proposed = [...given, ...thread.shown, ...repliesOf(history).map(({ text }) => text)];
  if (isAmount(figure, reading)) {
    const names = history.tracks.map(({ habit }) => habit.name);
    // "At 9" is a time or a score.
    const mayBeScore =
      figure.unit === "" && figure.form === "plain" && /\bat $/.test(figure.before);
    return (
      isInTexts(claim, [...dated, ...said, ...proposed, ...names]) ||
      // "The day after the 10k" is not the day of it.
      isInEntries(
        claim,
        /\b(?:after|before|since) (?:the|your) $/.test(figure.before) ? evidence.entries : others,
      ) ||
      followsFromTheirs(claim) ||
      (mayBeScore && isScored(claim))
    );
  }
  if (
    findsNothing(reading, figure) &&
    isInTexts(claim, [...said, ...asked.map(({ text }) => text)])
  )
    return true;

  const topics = topicsOf(claim);
  if (
    topics.some((topic) => GROUNDS[topic](claim)) ||
    (topics.at(-1) !== "score" && isInTexts(claim, dated))
  )
    return true;
  // What the user asserts about their record is theirs to say, and no evidence that it is so.
  const isMeasured =
    tracks.length > 0 ||
    topics[0] === "streak" ||
    (topics[0] === "score" && (time || /averag/i.test(words)));
  if (isMeasured) return !time && HEARSAY.test(figure.before) && isInTexts(claim, said);
  return (
    isInEntries(claim, others) ||
    followsFromTheirs(claim) ||
    isInTexts(claim, isPast ? said : [...said, ...proposed])
  );
}

export function checkNumbers(
  reading: Reading,
  evidence: Evidence,
  thread: Thread,
  pointedTo: Reflection[],
): void {
  const claimed = reading.figures.filter(
    (figure) =>
      isClaim(figure, reading) ||
      keepsAClaimCompany(figure, reading) ||
      (isExact(figure) && !wasShown(figure, evidence)),
  );
  if (claimed.length === 0) return;
  const question = (evidence.messages[0] ?? "").replace(/\bmy week\b/i, "last week");
  const times = [...reading.times, ...timesIn(question, evidence.history.today)];
  const mentioned = [...times.flatMap((time) => spansOf(time, evidence)), ...thread.spans];
  const claims = claimed.map((figure): Claim => {
    const isPast = stanceAt(reading.clauses, figure) === "past";
    const frame = frameOf(figure, reading, evidence);
    return { ...frame, figure, reading, evidence, thread, pointedTo, mentioned, isPast };
  });
  const grounded = claims.map((claim) => isGrounded(claim) && claim);
  const isVouchedFor = (claim: Claim, at: number): boolean =>
    topicsOf(claim).includes("count") &&
    [grounded[at - 1], grounded[at + 1]].some((other) => other && shareAFact(claim, other));
  const failed = claims.find((claim, at) => !grounded[at] && !isVouchedFor(claim, at));
  if (failed) {
    const words = reading.sentence.slice(failed.figure.start, failed.figure.end);
    throw new Unsupported(`a number that the record does not bear out (${words})`);
  }
}
