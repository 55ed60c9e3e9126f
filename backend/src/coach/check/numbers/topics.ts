import { present } from "../../gather/fact";
import { wordIn } from "../read/places";
import { NUMBERS_A_DAY } from "./claims";
import type { Claim } from "./subjects";

export type Topic = "streak" | "score" | "count";

const STREAK = wordIn(`streaks? longest in_a_row straight(?!_after) consecutive\\w* unbroken
  chain(?:ed)? strung counter \\d+_deep on_the_trot (?:days|nights|weeks)_running and_counting
  back-to-back run_of without_a_(?:miss|break|slip|gap) \\w+-(?:day|night)_run
  on_an?_\\w+-day`);
const SCORE = wordIn("scor\\w+ averag\\w+ mean rated? ratings? mood points?");

const couldBeAScore = ({ figure: { value, unit, isDecimal, after } }: Claim): boolean =>
  value <= 10 &&
  (/^(?:|point|score|rate|higher|lower|better)$/.test(unit) ||
    (isDecimal && (unit === "dai" || after.startsWith(" of"))));

function byForm(claim: Claim): Topic[] | null {
  const { form, of, unit, before, after, isDecimal } = claim.figure;
  const [own = ""] = claim.context;
  const isAMark = isDecimal || /\ban? $/i.test(before);
  if (of === 10 && (isAMark || couldBeAScore(claim))) {
    const isOfADay = isAMark || claim.pointedTo.length > 0 || /scor|rated|gave/.test(own);
    return isOfADay ? ["score"] : ["score", "count"];
  }
  if (form !== "plain" || /^(?: \w+)? (?:(?:10|[1-9])['’]?s|scores|ratings)\b/.test(after))
    return ["count"];
  if (couldBeAScore(claim) && (isAMark || unit === "point")) return ["score"];
  if (NUMBERS_A_DAY.test(before) || /^(?: days?)? (?:short|shy) of your/.test(after))
    return ["streak"];
  const isATally = unit === "time" || /^ of (?:them|those)/.test(after);
  return isATally && !STREAK.test(own) ? ["count"] : null;
}

/** Any small number is some day's score, so one that is said of a habit is not taken for that. */
const isOfTheLog = ({ figure, tracks, pointedTo }: Claim): boolean =>
  (tracks.length > 0 || /(?:kept|missed|skipped) $/.test(figure.before)) && pointedTo.length === 0;

/** A word in the figure's own clause or label settles it. One further off only suggests it. */
function byNearestWord(claim: Claim): Topic[] | null {
  const { figure, context, thread, evidence } = claim;
  for (const [at, text = ""] of [...context, thread.shown.at(-1), evidence.messages[0]].entries()) {
    const mayBeScored = couldBeAScore(claim) && (at < context.length || !isOfTheLog(claim));
    const topic = STREAK.test(text) ? "streak" : mayBeScored && SCORE.test(text) && "score";
    const settles = at === 0 || (at === 1 && /(?:streak|average|score):$/.test(text));
    if (topic)
      return settles && !/^(?:miss|slip|entri)/.test(figure.unit) ? [topic] : [topic, "count"];
  }
  return null;
}

function byDefault(claim: Claim): Topic[] {
  const { figure, reading, context, time, tracks, side } = claim;
  const { unit, before, after } = figure;
  const isDaysOfAHabit = /^(?:dai|)$/.test(unit) && tracks.length > 0 && !time;
  if (
    isDaysOfAHabit &&
    !side &&
    (/\b(?:best|record)\b/i.test(context[0]!) || /\bbest: $/i.test(before)) &&
    !SCORE.test(reading.bare)
  )
    return ["streak"];
  const around = /^(?: \w+)? more\b/.test(after) ? reading.bare : context[0]!;
  const mayBeAStreak =
    /\b(?:best|record|went|gone|lasted)\b/i.test(around) ||
    (isDaysOfAHabit && (unit ? side !== "missed" : !side) && !/\bon $/i.test(before));
  return present<Topic>([
    mayBeAStreak && "streak",
    couldBeAScore(claim) && !isOfTheLog(claim) && "score",
    "count",
  ]);
}

/** Which of the app's measures a figure could be, the likeliest first. */
export const topicsOf = (claim: Claim): Topic[] =>
  byForm(claim) ?? byNearestWord(claim) ?? byDefault(claim);
