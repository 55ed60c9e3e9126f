import { answersText } from "@habit-coach/core/safety/recent";
import type { Reflection } from "@habit-coach/core/schemas/records";

import type { Span } from "../gather/fact";
import { isAmount, isClaim, STUDIES } from "./claims";
import { stanceAt } from "./clauses";
import { isCounted, isDuration, isStreak } from "./counts";
import { type Evidence, spansOf, type Thread, Unsupported } from "./evidence";
import { FINDS_NOTHING } from "./events";
import type { Figure } from "./figures";
import { type Frame, frameOf } from "./frame";
import { entriesOver } from "./measures";
import { wordIn } from "./places";
import type { Reading } from "./reading";
import { isScored } from "./scores";
import { isInEntries, isInFacts, isInTexts, isMentionCount } from "./stated";
import { timesIn } from "./times";

/** A number that needs grounds, with all that its sentence says of it. */
export interface Claim extends Frame {
  figure: Figure;
  reading: Reading;
  evidence: Evidence;
  thread: Thread;
  /** The entries that the sentence quotes or dates. */
  pointedTo: Reflection[];
  /** Spans that the sentence, the reply or the question has named. */
  mentioned: Span[];
  isPast: boolean;
}

const STREAK =
  wordIn(`streaks? in_a_row straight(?!_after) consecutive\\w* unbroken chain on_the_trot
  (?:days|nights|weeks)_running and_counting back-to-back run_of without_a_(?:miss|break|slip|gap) \\w+-(?:day|night)_run`);
const SCORE = wordIn("scor\\w+ averag\\w+ mean rated? ratings? mood points?");
const HEARSAY = wordIn(
  "you_(?:say|said|mention\\w*|told|think|thought|feel|remember|guess\\w*|put|rate\\w*|gave) confiden\\w+",
);

/** Which of the app's measures a figure could be. */
function topicsOf({
  figure,
  context,
  thread,
  reading,
  evidence,
}: Claim): ("streak" | "score" | "count")[] {
  const { form, value, of, unit } = figure;
  const isBare = /^(?:|point|score|rate|dai|higher|lower|better)$/.test(unit);
  if (form === "ratio")
    return of === 10 && isBare && unit !== "dai" ? ["score", "count"] : ["count"];
  if (form !== "plain") return ["count"];
  if (/^(?: \w+)? (?:(?:10|[1-9])['’]?s|scores|ratings)\b/.test(reading.bare.slice(figure.end)))
    return ["count"];
  const couldBeScore = value <= 10 && isBare && (unit !== "dai" || !Number.isInteger(value));
  if (
    couldBeScore &&
    (!Number.isInteger(value) ||
      unit === "point" ||
      (unit === "" && /\ban? $/i.test(reading.bare.slice(0, figure.start))))
  )
    return ["score"];
  if (/(?<!the )\bday $/i.test(reading.bare.slice(0, figure.start))) return ["streak"];
  for (const [at, text] of [
    ...context,
    thread.shown.at(-1) ?? "",
    evidence.messages[0] ?? "",
  ].entries()) {
    const topic = STREAK.test(text) ? "streak" : couldBeScore && SCORE.test(text) ? "score" : null;
    if (topic) return at === 0 && !/^(?:miss|slip|entri)/.test(unit) ? [topic] : [topic, "count"];
  }
  if (wordIn("best longest record went lasted").test(context[0]!))
    return ["streak", ...(couldBeScore ? ["score" as const] : []), "count"];
  return couldBeScore ? ["score", "count"] : ["count"];
}

function isGrounded(claim: Claim): boolean {
  const { figure, reading, evidence, thread, pointedTo, spans, tracks } = claim;
  const { history, said, given } = evidence;
  const amount = isAmount(figure, reading);
  const dated = pointedTo.map(answersText);
  const others =
    pointedTo.length > 0
      ? []
      : (spans?.flatMap((span) => entriesOver(history.entries, span)) ?? evidence.entries);
  if (STUDIES.test(reading.bare)) return false;
  if (amount) {
    const names = history.tracks.map(({ habit }) => habit.name);
    if (
      isInTexts(claim, [...dated, ...said, ...given, ...names, ...thread.shown]) ||
      isInEntries(claim, others)
    )
      return true;
    // "At 9" is a time or a score.
    return (
      figure.unit === "" &&
      figure.form === "plain" &&
      /\bat $/.test(reading.bare.slice(0, figure.start)) &&
      isScored(claim)
    );
  }

  const isSought = FINDS_NOTHING.test(reading.bare.slice(0, figure.start));
  if (isSought && isInTexts(claim, [...said, ...evidence.asked.map(({ text }) => text)]))
    return true;

  const topics = topicsOf(claim);
  if (topics.includes("streak") && isStreak(claim)) return true;
  if (topics.includes("score") && isScored(claim)) return true;
  if (
    topics.includes("count") &&
    (isDuration(claim) ?? (isCounted(claim) || isInFacts(claim) || isMentionCount(claim)))
  )
    return true;

  // What the user asserts about their record is theirs to say, and no evidence that it is so.
  const isMeasured =
    tracks.length > 0 ||
    topics[0] === "streak" ||
    (topics[0] === "score" && (claim.time || /averag/i.test(claim.words)));
  const isHearsay = HEARSAY.test(reading.bare.slice(0, figure.end + 12)) && !claim.time;
  return (
    (!isMeasured && isInEntries(claim, others)) ||
    isInTexts(claim, [
      ...(isMeasured && !isHearsay ? [] : said),
      ...dated,
      ...(claim.isPast || isMeasured ? [] : [...given, ...thread.shown]),
    ])
  );
}

export function checkNumbers(
  reading: Reading,
  evidence: Evidence,
  thread: Thread,
  pointedTo: Reflection[],
): void {
  const claimed = reading.figures.filter((figure) => isClaim(figure, reading));
  if (claimed.length === 0) return;
  const asked = timesIn(
    (evidence.messages[0] ?? "").replace(/\bmy week\b/i, "last week"),
    evidence.history.today,
  );
  const mentioned = [
    ...[...reading.times, ...asked].flatMap((time) => spansOf(time, evidence)),
    ...thread.spans,
  ];
  for (const figure of claimed) {
    const isPast = stanceAt(reading.clauses, figure) === "past";
    const claim = {
      ...frameOf(figure, reading, evidence),
      figure,
      reading,
      evidence,
      thread,
      pointedTo,
      mentioned,
      isPast,
    };
    if (!isGrounded(claim)) {
      throw new Unsupported(
        `a number that the record does not bear out (${reading.sentence.slice(figure.start, figure.end)})`,
      );
    }
  }
}
