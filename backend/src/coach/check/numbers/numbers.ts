import { answersText } from "@habit-coach/core/safety/recent";
import type { Reflection } from "@habit-coach/core/schemas/records";

import { isClaim, isExact, keepsAClaimCompany, NUMBERS_A_DAY, STUDIES } from "./claims";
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
import { isAmount } from "./units";
import { timesIn } from "../read/times";

type Topic = "streak" | "score" | "count";

const STREAK =
  wordIn(`streaks? longest in_a_row straight(?!_after) consecutive\\w* unbroken chain(?:ed)? strung counter \\d_deep on_the_trot
  (?:days|nights|weeks)_running and_counting back-to-back run_of without_a_(?:miss|break|slip|gap)
  \\w+-(?:day|night)_run`);
const SCORE = wordIn("scor\\w+ averag\\w+ mean rated? ratings? mood points?");
const HEARSAY =
  wordIn(`you_(?:say|said|mention\\w*|told|think|thought|feel|remember|guess\\w*|put|rate\\w*|gave)
  confiden\\w+`);

const GROUNDS: Record<Topic, (claim: Claim) => boolean> = {
  streak: isStreak,
  score: isScored,
  count: (claim) =>
    isDuration(claim) ?? (isCounted(claim) || isInFacts(claim) || isMentionCount(claim)),
};

/** Which of the app's measures a figure could be, by its form and then by the nearest word for one. */
function topicsOf({
  figure,
  reading,
  context,
  thread,
  evidence,
  time,
  tracks,
  side,
  pointedTo,
}: Claim): Topic[] {
  const { form, value, of, unit, before, after, isDecimal } = figure;
  const couldBeScore =
    value <= 10 &&
    (/^(?:|point|score|rate|higher|lower|better)$/.test(unit) ||
      (isDecimal && (unit === "dai" || after.startsWith(" of"))));
  if (
    of === 10 &&
    (isDecimal ||
      /\ban? $/i.test(before) ||
      (couldBeScore && (pointedTo.length > 0 || /scor|rated|gave/.test(context[0]!))))
  )
    return ["score"];
  if (of === 10 && couldBeScore) return ["score", "count"];
  if (form !== "plain" || /^(?: \w+)? (?:(?:10|[1-9])['’]?s|scores|ratings)\b/.test(after))
    return ["count"];
  if (couldBeScore && (isDecimal || unit === "point" || /\ban? $/i.test(before))) return ["score"];
  if (NUMBERS_A_DAY.test(before) || /^(?: days?)? (?:short|shy) of your/.test(after))
    return ["streak"];
  if (!STREAK.test(context[0]!) && (unit === "time" || /^ of (?:them|those)/.test(after)))
    return ["count"];
  // Any small number is some day's score, so one that is said of a habit is not taken for that.
  const isOfTheLog =
    (tracks.length > 0 || /(?:kept|missed|skipped) $/.test(before)) && pointedTo.length === 0;
  for (const [at, text] of [...context, thread.shown.at(-1), evidence.messages[0]].entries()) {
    const topic = STREAK.test(text ?? "")
      ? "streak"
      : couldBeScore && (at < context.length || !isOfTheLog) && SCORE.test(text ?? "") && "score";
    if (topic)
      return (at === 0 || (at === 1 && /(?:streak|average|score):$/.test(text!))) &&
        !/^(?:miss|slip|entri)/.test(unit)
        ? [topic]
        : [topic, "count"];
  }
  if (
    /\b(?:best|longest|record)\b/i.test(context[0]!) &&
    /^(?:dai|)$/.test(unit) &&
    !SCORE.test(reading.bare) &&
    !side &&
    !time &&
    tracks.length > 0
  )
    return ["streak"];
  const topics: Topic[] = couldBeScore && !isOfTheLog ? ["score", "count"] : ["count"];
  const mayBeAStreak =
    /\b(?:best|longest|record|went|gone|lasted)\b/i.test(
      /^ (?:more|\w+ more)\b/.test(after) ? reading.bare : context[0]!,
    ) ||
    (/^(?:dai|)$/.test(unit) &&
      tracks.length > 0 &&
      (unit ? side !== "missed" : !side) &&
      !time &&
      !/\bon $/i.test(before));
  return mayBeAStreak ? ["streak", ...topics] : topics;
}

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
  const grounded = claims.filter(isGrounded);
  const failed = claims.find(
    (claim) =>
      !grounded.some(
        (other) =>
          other === claim || (topicsOf(claim).includes("count") && shareAFact(claim, other)),
      ),
  );
  if (failed) {
    const words = reading.sentence.slice(failed.figure.start, failed.figure.end);
    throw new Unsupported(`a number that the record does not bear out (${words})`);
  }
}
