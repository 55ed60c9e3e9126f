import { habitKeywords } from "../../language/habit-names";
import { stemSet } from "../../language/stems";
import { WEEKDAYS } from "../../language/wording";
import { clauseAt, isFragment, stanceAt } from "../read/clauses";
import { timeAt } from "../frame";
import type { Figure } from "../read/figures";
import { within, wordIn } from "../read/places";
import { type Reading, toldIn } from "../read/reading";
import { looksBack, type Stance, stanceIn } from "../read/stance";
import { isBareWeekday } from "../read/times";
import { sense, senses } from "../read/vocabulary";

/** A figure in its clause. `lead` and `rest` are the clause's words on either side. */
interface Setting {
  figure: Figure;
  reading: Reading;
  stance: Stance | null;
  lead: string;
  rest: string;
  isOfTheRecord: boolean;
}

/** What the app counts. A number of anything else is an amount: minutes, pages, pounds. */
const COUNTED = stemSet(`day week month year time entry reflection miss slip skip lapse session goal
  habit point mention occasion completion chance streak score rating morning evening check win short
  attempt weekday weekend shy away behind ahead higher lower better ${WEEKDAYS.join(" ")}`);
const DOSES = new Set([
  "",
  "km",
  ...stemSet("second minute hour page mile breath line sentence glass rep alarm"),
]);
const RHETORICAL = stemSet(`thing option idea way part question step reason choice side pattern kind
  observation half halve suggestion tip possibility theme factor lever move experiment version piece
  truth story voice pull`);
const RECORD = wordIn(`streaks? averag\\w+ scor\\w+ rat(?:e|ed|ing) entr(?:y|ies) reflections misses
  slips lapses skips mentions logs? record journal usually typically total longest fastest so_far`);
const TARGET = wordIn(`aim\\w* target goal try shoot go_for if unless suppose say imagine even next
  instead need enough plenty get reach hit add increase start below under least confiden\\w+ sure
  would could might ready want build_to towards?`);
const IN_A_ROW = wordIn("streak in_a_row straight");
const TELLS_THE_TIME =
  /(?:\b(?:until|till|past|by|before|after|chapter|page)|(?<!stands?|sits?|sitting|is|re|now|s|in|peaked|out|confidence|it|yourself) at) $|[£$€]$/i;
const NOT_ASSERTED =
  /(?:\bnot|n['’]t|\bfar from|\brather than|\binstead of|\bnext|\bevery)(?: an?)? $/i;
const DEFINITE =
  /\b(?:your|the|that|those|these|this|all|despite|after|with) (?:(?!(?:first|next|to|for|an?) )\w+ )?$|\b(?:your|the|that) [^,]*\b(?:streak|average|rate|score|record|best) of (?:\w+ )?$/i;
const SETS_A_TASK =
  /\b(?:goal|target|job|task|aim|challenge|experiment|step|plan|version|minimum|move)(?: [\w¤]+){0,3}(?: is|:)/i;
const POINTS_BACK = /\b(?:that|it)(?:['’]s| is| makes)|\byour\b/i;
/** "Two misses make a pattern" is a proverb, where a larger number would be a report. */
const PROVERBIAL = 3;

export const STUDIES = wordIn(
  "studies a_study research(?:ers)?_(?:\\w+s|show|say|suggest|found) scientists experts",
);
export const RATE = /^(?:[ -]\w+){0,2} (?:a|an|per|each) (day|night|week|month)\b/i;
export const NUMBERS_A_DAY = /(?<!\b(?:the|by|on|to|until|reach|around) )\bday $/i;

export function isAmount(figure: Figure, { habits, clauses }: Reading): boolean {
  const { form, unit, before } = figure;
  if (form !== "plain") return form === "clock";
  if (unit === "")
    return TELLS_THE_TIME.test(before) && !RECORD.test(clauseAt(clauses, figure).text);
  const isOfAHabit = habits.some(({ track }) =>
    senses(habitKeywords(track.habit)).has(sense(unit)),
  );
  return !COUNTED.has(unit) && !isOfAHabit;
}

/** "Every day" and "never missed" count the misses as none, when said of a habit and no more. */
function claimsPerfection({ figure, reading, stance, lead }: Setting): boolean {
  const isQualified =
    /\b(?:goal|plan|want|meant|due|other|except|but|not(?! miss| skip| slip)|wrote|said|call)/i.test(
      reading.bare,
    );
  const hasLength = reading.figures.some(
    (other) => other !== figure && /^(?:dai|week)$/.test(other.unit),
  );
  const { start, end } = clauseAt(reading.clauses, figure);
  const isAsserted = stance === "past" || (stance === "present" && /\byou\b/i.test(lead));
  return (
    isAsserted &&
    !isQualified &&
    !hasLength &&
    toldIn(reading, { start: start + Math.max(0, lead.search(/\byou\b/i)), end }).length === 0
  );
}

function claimsAmount({ figure, reading, stance, lead, rest, isOfTheRecord }: Setting): boolean {
  const { bare, times, clauses } = reading;
  const isOfNoOne = !/\byou/i.test(bare) && times.length === 0;
  const isAKind = /\b(?:an?|with) $/i.test(lead) && rest.startsWith("-");
  const hasNoVerb = isFragment(clauseAt(clauses, figure));
  if (
    hasNoVerb &&
    timeAt(reading, figure)?.kind === "date" &&
    !/\b(?:try|plan|aim|for ¤)/i.test(bare)
  )
    return true;
  if (stance === "ahead" || (isAKind && isOfNoOne)) return false;
  if (stance === "past" || isOfTheRecord) return true;
  // An aside may propose minutes or pages. Anything else that it counts is reported.
  if (hasNoVerb && stance !== null && !DOSES.has(figure.unit))
    return !SETS_A_TASK.test(figure.before);
  if (stance === null) return false;
  if (stance === "general") return looksBack(lead + rest) && !/\byou\b/i.test(rest);
  const isAConsequence = clauses.some(
    ({ text, end }) => end <= figure.start && stanceIn(text, text.length) === "ahead",
  );
  return /\byour?\b/i.test(lead) && !isAConsequence && !SETS_A_TASK.test(lead);
}

/** "Your 9-day streak" and "the 14 runs you did" assert a figure in any mood. */
function isPresupposed({ figure: { form, value }, lead, rest, isOfTheRecord }: Setting): boolean {
  if (NUMBERS_A_DAY.test(lead)) return value > PROVERBIAL;
  if (!DEFINITE.test(lead) || /^-day rule|^ (?:a|per) /i.test(rest)) return false;
  return (
    isOfTheRecord ||
    looksBack(rest) ||
    /\byour $/i.test(lead) ||
    value > PROVERBIAL ||
    form !== "plain"
  );
}

function claimsCount(setting: Setting): boolean {
  const { figure, reading, stance, lead, rest, isOfTheRecord } = setting;
  const { form, value, unit, before } = figure;
  if (stance === "past" || isPresupposed(setting)) return true;
  const clause = clauseAt(reading.clauses, figure);
  const isStatistic =
    form !== "plain" || !Number.isInteger(value) || isOfTheRecord || IN_A_ROW.test(clause.text);
  if (stance === "ahead") {
    const extendsAStreak =
      IN_A_ROW.test(clause.text) &&
      /\b(?:mak\w+|be|takes?|brings?|extend\w*|mark|puts?)\b/i.test(lead);
    if (!Number.isInteger(value) && form === "plain")
      return !/\b(?:aim|target|goal|try)/i.test(lead);
    return extendsAStreak
      ? value > PROVERBIAL
      : isStatistic && value >= PROVERBIAL && !TARGET.test(before + rest);
  }

  const followsAFreeOne = within(clause, reading.figures).some(
    (other) => other.start < figure.start && !isAmount(other, reading) && !isClaim(other, reading),
  );
  const isARate = RATE.test(rest) && !/\byou\b/i.test(lead);
  if (!isOfTheRecord && ((followsAFreeOne && form !== "percent") || isARate)) return false;
  if (stance === "present") return isOfTheRecord || !SETS_A_TASK.test(lead);
  if (stance === null) return isStatistic || value > PROVERBIAL;

  // A general truth has its number as its subject, and nothing of the user's in it.
  if (!within(clause, reading.times).every(isBareWeekday)) return true;
  const isSubject = stanceIn(lead, 0) === null && !isFragment(clause);
  if (figure.of === 10 && Number.isInteger(value) && isSubject && !isOfTheRecord) return false;
  if (isStatistic)
    return (
      value >= PROVERBIAL || form !== "plain" || reading.habits.length > 0 || POINTS_BACK.test(lead)
    );
  return !isSubject && (value > PROVERBIAL || unit === "time" || POINTS_BACK.test(lead));
}

/** Every number is a claim about the record, unless it is plainly proposed or plainly general. */
export function isClaim(figure: Figure, reading: Reading): boolean {
  const { form, value, unit, before } = figure;
  const clause = clauseAt(reading.clauses, figure);
  const setting = {
    figure,
    reading,
    stance: stanceAt(reading.clauses, figure),
    lead: reading.bare.slice(clause.start, figure.start),
    rest: reading.bare.slice(figure.end, clause.end),
    isOfTheRecord: RECORD.test(clause.text),
  };
  if (form === "every") return claimsPerfection(setting);
  const isRhetorical = (RHETORICAL.has(unit) && value <= 5) || (unit === "year" && value > 100);
  if (isRhetorical || NOT_ASSERTED.test(before)) return false;
  if (STUDIES.test(reading.bare)) return true;
  return isAmount(figure, reading) ? claimsAmount(setting) : claimsCount(setting);
}
