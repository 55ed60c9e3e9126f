import { habitKeywords } from "../../language/habit-names";
import { stemSet } from "../../language/stems";
import { WEEKDAYS, wordCount } from "../../language/wording";
import { clauseAt, isFragment, stanceAt } from "../read/clauses";
import { timeAt } from "../frame";
import type { Figure } from "../read/figures";
import { within, wordIn } from "../read/places";
import { type Reading, toldIn } from "../read/reading";
import { looksBack, type Stance, stanceIn } from "../read/stance";
import { isBareWeekday, isOver } from "../read/times";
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
  opportunity try date instance tick outing slot log commitment attempt weekday weekend shy away behind ahead higher lower better ${WEEKDAYS.join(" ")}`);
const DOSES = new Set([
  "",
  "km",
  ...stemSet("second minute hour page mile breath line sentence glass rep alarm"),
]);
const RHETORICAL = stemSet(`thing option idea way part question step reason choice side pattern kind
  observation half halve suggestion tip possibility theme factor lever move experiment version piece
  truth story voice pull people person pile list word sentence`);
const RECORD = wordIn(`streaks? averag\\w+ scor\\w+ rat(?:e|ed|ing) entr(?:y|ies) reflections misses
  slips lapses skips mentions logs? record journal usually typically total longest fastest so_far scheduled`);
const AIMING = "aim\\w* target goal try(?!_to) shoot go_for timer alarm";
const AIMS = wordIn(AIMING);
const TARGET = wordIn(`${AIMING} try if unless suppose say imagine even next
  instead need enough plenty get reach hit add increase start below under least confiden\\w+ sure
  would could might ready want build_to towards?`);
const IN_A_ROW = wordIn("streak in_a_row straight");
const TELLS_THE_TIME =
  /(?:\b(?:until|till|past|by|before|after|chapter|page)|(?<!stands?|sits?|sitting|is|re|now|s|in|peaked|out|confidence|it|yourself) at) $|[£$€]$/i;
const NOT_ASSERTED =
  /(?:\bnot|n['’]t|\bfar from|\brather than|\binstead of|\bnext|\bevery|\b(?:by|around|until) (?:day|week))(?: an?)? $/i;
const DEFINITE =
  /\b(?:your|its|the|that|those|these|this|all|despite|after|with) (?:(?!(?:first|next|to|for|an?) )\w+ )?$|\b(?:your|the|that) [^,]*\b(?:streak|average|rate|score|record|best) of (?:\w+ )?$/i;
const POINTS_BACK =
  /\b(?:that|it|this|which)(?:['’]s| is| makes| (?:works|comes|adds) (?:out|to|up))|\byour\b/i;
const GIVES_AN_EXAMPLE = /^\W*(?:like|such as|maybe|perhaps|e\.g)\b/i;
const STILL_TO_COME = /^(?: \w+){0,2} (?:left|until|till|ahead(?! of)|from now)\b/i;
/** "You have ten minutes" offers them, where "you read for ten minutes" reports them. */
const DOES_SOMETHING =
  /\byou(?:['’]re| are)? (?!(?:\w+ )?(?:have|get|need|deserve|gain|lose|an?|the|about|only|just) )\w+ /i;
/** "Two misses make a pattern" is a proverb, where a larger number would be a report. */
const PROVERBIAL = 3;
const LONGEST_LABEL = 6;
const CUSTOMARY = [14, 21, 24, 28, 36, 48, 72, 99, 168, 365];

export const STUDIES = wordIn(
  "studies a_study research(?:ers)?_(?:\\w+s|show|say|suggest|found) scientists experts (?:times|%|percent|twice)_(?:more|less|as)_likely",
);
export const RATE = /^(?:[ -]\w+){0,2} (?:a|an|per|each) (day|night|week|month)\b/i;
export const NUMBERS_A_DAY = /(?<!\b(?:the|by|on|to|until|reach|around) )\bday $/i;

export function isAmount(figure: Figure, { habits, clauses }: Reading): boolean {
  const { form, unit, before } = figure;
  if (form !== "plain") return form === "clock";
  if (unit === "")
    return (
      !figure.isDecimal &&
      TELLS_THE_TIME.test(before) &&
      !RECORD.test(clauseAt(clauses, figure).text)
    );
  const isOfAHabit = habits.some(({ track }) =>
    senses(habitKeywords(track.habit)).has(sense(unit)),
  );
  return !COUNTED.has(unit) && !isOfAHabit;
}

/** "A 10-minute walk", "a two-week trial". */
const namesAKind = ({ before, after }: Figure): boolean =>
  /\b(?:an?|with) $/i.test(before) && after.startsWith("-");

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
  const isAKind = namesAKind(figure) || (!/\p{L}/u.test(figure.before) && DOSES.has(figure.unit));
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
  if (hasNoVerb && stance !== null && !DOSES.has(figure.unit)) return true;
  if (stance === null) return false;
  if (stance === "general") return looksBack(lead + rest) && !/\byou\b/i.test(rest);
  const isAConsequence = clauses.some(
    ({ text, end }) => end <= figure.start && stanceIn(text, text.length) === "ahead",
  );
  const isASmallDose = DOSES.has(figure.unit) && figure.unit !== "hour" && figure.value <= 30;
  const isTheirs =
    isASmallDose || /^ \w+ to /.test(rest)
      ? DOES_SOMETHING.test(lead) || (/\byour\b/i.test(lead) && RATE.test(rest))
      : /\byour?\b/i.test(lead);
  return isTheirs && !isAConsequence;
}

/** "Your 9-day streak" and "the 14 runs you did" assert a figure in any mood. */
function isPresupposed({ figure: { form, value }, lead, rest, isOfTheRecord }: Setting): boolean {
  if (NUMBERS_A_DAY.test(lead)) return value > PROVERBIAL;
  if (!DEFINITE.test(lead) || /\ban? \w+ of $/i.test(lead) || /^-day rule|^ (?:a|per) /i.test(rest))
    return false;
  return (
    isOfTheRecord ||
    looksBack(rest) ||
    /\byour $/i.test(lead) ||
    value > PROVERBIAL ||
    form !== "plain"
  );
}

/** In a proposal, only a figure that takes the record for granted is a claim. */
function claimsInAProposal({ figure, lead, rest, isOfTheRecord }: Setting): boolean {
  const { value, before } = figure;
  const isOfAStreak = IN_A_ROW.test(lead + rest);
  if (figure.isDecimal) return !AIMS.test(lead);
  if (isOfAStreak && /\b(?:mak\w+|be|takes?|brings?|extend\w*|mark|puts?)\b/i.test(lead))
    return value > PROVERBIAL;
  return (isOfTheRecord || isOfAStreak) && value >= PROVERBIAL && !TARGET.test(before + rest);
}

/** A general truth has nothing of the user's in it: no habit, time or measure, and no "that is". */
function claimsInARemark({ figure, reading, lead, rest, isOfTheRecord }: Setting): boolean {
  const { form, value, unit } = figure;
  const clause = clauseAt(reading.clauses, figure);
  if (!within(clause, reading.times).every(isBareWeekday)) return true;
  const isSubject = stanceIn(lead, 0) === null && !isFragment(clause);
  const isTied =
    reading.habits.length > 0 || POINTS_BACK.test(lead) || /\w+days\b/.test(clause.text);
  if (isOfTheRecord || IN_A_ROW.test(clause.text))
    return value >= PROVERBIAL || form !== "plain" || isTied;
  const isAnIdiom =
    (unit === "time" && figure.of === 10) || (form === "percent" && value % 100 === 0);
  if (isAnIdiom) return reading.habits.length > 0 || /^That|\byour\b/i.test(lead);
  if (form === "plain" || figure.of === 10) {
    if (isSubject) return false;
    return (
      POINTS_BACK.test(lead) ||
      unit === "time" ||
      (value > PROVERBIAL && unit !== "") ||
      (isTied && value > PROVERBIAL) ||
      form !== "plain"
    );
  }
  const standsAlone = !/\p{L}/u.test(lead) && form === "percent" && !TARGET.test(rest);
  return isTied || standsAlone || isFragment(clause) || /\byour?\b/i.test(reading.bare);
}

function claimsCount(setting: Setting): boolean {
  const { figure, reading, stance, lead, rest, isOfTheRecord } = setting;
  if (stance === "past" || isPresupposed(setting)) return true;
  const clause = clauseAt(reading.clauses, figure);
  // "If you could run 14 times in January" takes January as read.
  const isOfATimeGone = within({ start: figure.end, end: clause.end }, reading.times).some(
    (time) =>
      isOver(time, reading.today) &&
      /^(?: \w+)?(?: in| on| since| during)? $/.test(reading.bare.slice(figure.end, time.start)),
  );
  if (isOfATimeGone) return true;
  if (stance === "ahead") return claimsInAProposal(setting);
  if (isExact(figure) || figure.isDecimal) return true;

  const scope = stance === "general" ? reading.figures : within(clause, reading.figures);
  const followsAFreeOne = scope.some(
    (other) => other.start < figure.start && !isAmount(other, reading) && !isClaim(other, reading),
  );
  const isARate = RATE.test(rest) && !/\byou\b/i.test(lead);
  if (
    !isOfTheRecord &&
    ((followsAFreeOne && (figure.form !== "percent" || stance === "general")) || isARate)
  )
    return false;
  if (
    namesAKind(figure) &&
    !isOfTheRecord &&
    !/^\S+ (?:run|chain|gap|break)/.test(rest) &&
    reading.habits.length === 0
  )
    return false;
  if (stance === "general") return claimsInARemark(setting);
  return (
    stance === "present" ||
    reading.habits.length > 0 ||
    figure.form !== "plain" ||
    figure.value > PROVERBIAL ||
    isOfTheRecord ||
    IN_A_ROW.test(clause.text)
  );
}

/** Advice comes in round numbers. Whatever the mood, "61" and "9 of 12" were counted somewhere. */
export function isExact({ form, value, of = 0, before, unit }: Figure): boolean {
  if (form === "clock" || unit === "year" || AIMS.test(before)) return false;
  if (form === "ratio") return of > 10 && value < of;
  return value > 12 && value % 5 !== 0 && !CUSTOMARY.includes(value);
}

/** Every number is a claim about the record, unless it is plainly proposed or plainly general. */
export function isClaim(figure: Figure, reading: Reading): boolean {
  const { form, value, unit, before } = figure;
  const clause = clauseAt(reading.clauses, figure);
  const setting = {
    figure,
    reading,
    // So many words have a verb among them, though it is on no list.
    stance:
      stanceAt(reading.clauses, figure) ??
      (wordCount(clause.text) > LONGEST_LABEL ? "general" : null),
    lead: reading.bare.slice(clause.start, figure.start),
    rest: reading.bare.slice(figure.end, clause.end),
    isOfTheRecord: RECORD.test(clause.text),
  };
  if (form === "every") return claimsPerfection(setting);
  const isRhetorical = (RHETORICAL.has(unit) && value <= 5) || (unit === "year" && value > 100);
  if (isRhetorical || NOT_ASSERTED.test(before)) return false;
  if (STUDIES.test(reading.bare)) return true;
  const isSupposed =
    (STILL_TO_COME.test(setting.rest) && unit !== "habit") || GIVES_AN_EXAMPLE.test(setting.lead);
  if (isSupposed && !setting.isOfTheRecord && !looksBack(reading.bare) && !isPresupposed(setting))
    return false;
  return isAmount(figure, reading) ? claimsAmount(setting) : claimsCount(setting);
}
