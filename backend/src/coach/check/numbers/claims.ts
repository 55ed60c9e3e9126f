import { timeAt } from "../frame";
import { clauseAt, isFragment, stanceAt } from "../read/clauses";
import type { Figure } from "../read/figures";
import { within, wordIn } from "../read/places";
import { type Reading, toldIn } from "../read/reading";
import { looksBack, type Stance, stanceIn } from "../read/stance";
import { isBareWeekday, isOver } from "../read/times";
import { isADose, isAmount, isRhetorical, RATE, RECORD } from "./units";

/** A figure in its clause. `lead` and `rest` are the clause's words on either side. */
interface Setting {
  figure: Figure;
  reading: Reading;
  stance: Stance | null;
  lead: string;
  rest: string;
  /** The clause names one of the app's measures, and as the user's: not "a streak of three". */
  isOfTheRecord: boolean;
}

const AIMING = "aim\\w* target goal try(?!_to) shoot go_for timer alarm";
const AIMS = wordIn(AIMING);
const TARGET = wordIn(`${AIMING} try if unless suppose say imagine even next
  instead need enough plenty get reach hit add increase start below under least confiden\\w+ sure
  would could might ready want build_to towards?`);
const IN_A_ROW = wordIn("streak in_a_row straight consecutive and_counting");
const NOT_ASSERTED =
  /(?:\bnot|n['’]t|\bfar from|\brather than|\binstead of|\bnext|\bevery|\b(?:by|around|until) (?:day|week))(?: an?)? $/i;
const POSSESSED =
  /(?:\b(?:your|its|that|those|these|this|despite)|¤['’]s) (?:(?!(?:first|next|to|for|an?|is|s) )\w+ )?$|\b(?:your|the|that) [^,]*(?<! an?) (?:streak|average|rate|score|record|best) of (?:\w+ )?$/i;
const DEFINITE = /\b(?:the|all|after|with) (?:(?!(?:first|next|to|for|an?) )\w+ )?$/i;
const POINTS_BACK =
  /\byour\b|\b(?:(?:that|it|this|which)(?:['’]s| is| makes| happens| (?:works|comes|adds) (?:out|to|up))|there(?: are|['’]s(?! no))|I(?:['’]m)? (?:see|count|find|get|make)\w*)(?: \w+){0,3} $/i;
const GIVES_AN_EXAMPLE = /^\W*(?:like|such as|maybe|perhaps|e\.g)\b/i;
const STILL_TO_COME = /^(?: \w+){0,2} (?:left|until|till|ahead(?! of)|from now)\b/i;
/** "You have ten minutes" offers them, where "you read for ten minutes" reports them. */
const DOES_SOMETHING =
  /\byou(?:['’]re| are)? (?!(?:(?:\w+ )?(?:have|get(?! up)|need|deserve|gain|lose)|an?|the|about|only|just) )\w+ /i;
/** "Two misses make a pattern" is a proverb, where a larger number would be a report. */
const PROVERBIAL = 3;
const CUSTOMARY = [14, 21, 24, 28, 36, 48, 72, 99, 168, 365];

export const STUDIES = wordIn(`studies a_study research(?:ers)?_(?:\\w+s|show|say|suggest|found)
  scientists experts (?:times|%|percent|twice)_(?:more|less|as)_likely`);
export const NUMBERS_A_DAY = /(?<!\b(?:the|by|(?<!re )on|to|until|reach|around) )\bday $/i;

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
  const isTheSubject = !/\p{L}/u.test(lead) && !isFragment(clauseAt(clauses, figure));
  const isDated = isFragment(clauseAt(clauses, figure)) && timeAt(reading, figure)?.kind === "date";
  if (isDated && !/\b(?:try|plan|aim|for ¤)/i.test(bare)) return true;
  if (stance === "ahead") return false;
  if (
    times.length === 0 &&
    (isTheSubject ? isADose(figure) : namesAKind(figure) && !/\byou/i.test(bare))
  )
    return false;
  if (stance === "past" || isOfTheRecord) return true;
  if (stance === null) return false;
  if (stance === "general")
    return looksBack(lead + rest)
      ? !/\byou\b/i.test(rest)
      : !isADose(figure) && /^(?:That|There)\b/.test(lead) && !RATE.test(rest);
  const isAConsequence = clauses.some(
    ({ text, end }) => end <= figure.start && stanceIn(text, text.length) === "ahead",
  );
  const isModest = isADose(figure)
    ? figure.unit !== "hour" && figure.value <= 30
    : figure.value <= PROVERBIAL;
  const isTheirs =
    isModest || (figure.unit === "hour" && /\bha(?:ve|s) (?:\w+ )?$/.test(lead))
      ? DOES_SOMETHING.test(lead) || (/\byour\b/i.test(lead) && RATE.test(rest))
      : /\byour?\b/i.test(isADose(figure) ? lead : figure.before);
  return isTheirs && !isAConsequence;
}

/** "Your 9-day streak", "the 14 runs you did" and "14 times in January" are asserted in any mood. */
function isPresupposed({ figure, reading, lead, rest, isOfTheRecord }: Setting): boolean {
  const { form, value, start, end } = figure;
  if (NUMBERS_A_DAY.test(lead)) return value > PROVERBIAL;
  const date = timeAt(reading, figure);
  const isOfATimeGone =
    (date?.kind === "date" && isOver(date, reading.today)) ||
    /\b(?:last|past|recent)\b/.test(reading.bare.slice(start, end)) ||
    reading.times.some(
      (time) =>
        isOver(time, reading.today) &&
        time.start > end &&
        /^(?: \w+){0,2}?(?: in| on| since| during)?(?: the)? $/.test(
          reading.bare.slice(end, time.start),
        ),
    );
  if (isOfATimeGone || (isOfTheRecord && rest.startsWith(" of your"))) return true;
  if (/^ (?:a|per) /.test(rest)) return false;
  const isTied = isOfTheRecord || looksBack(rest);
  const isLarge = value > PROVERBIAL || form !== "plain";
  if (POSSESSED.test(lead)) return isTied || isLarge || /\byour $/i.test(lead);
  return (
    DEFINITE.test(lead) &&
    (isTied ||
      (isLarge && (reading.habits.length > 0 || IN_A_ROW.test(rest) || rest.includes("¤"))))
  );
}

/** In a proposal, only a figure that takes the record for granted is a claim. */
function claimsInAProposal({ figure, reading, lead, rest, isOfTheRecord }: Setting): boolean {
  const { value, before } = figure;
  const isOfAStreak = IN_A_ROW.test(lead + rest);
  if (figure.isDecimal) return !AIMS.test(lead);
  if (isOfAStreak && /\b(?:mak\w+|be|takes?|brings?|extend\w*|mark|puts?)\b/i.test(lead))
    return value > PROVERBIAL;
  // "Run 11/12" is a label, though it reads like an order.
  const isATally =
    figure.form !== "plain" &&
    /^\W*\w+ $/.test(lead) &&
    reading.habits.length > 0 &&
    !/\w/.test(rest);
  return (
    (isOfTheRecord || isOfAStreak || isATally) && value >= PROVERBIAL && !TARGET.test(before + rest)
  );
}

/** A remark is about the user only if something ties it to them: a measure, a habit, a time, "that is". */
function claimsInARemark({ figure, reading, lead, rest, isOfTheRecord }: Setting): boolean {
  const { form, value, of } = figure;
  const clause = clauseAt(reading.clauses, figure);
  if (!within(clause, reading.times).every(isBareWeekday)) return true;
  const isOfAHabit = reading.habits.length > 0 || /\w+days\b|¤/.test(reading.bare);
  const isLarge = value > PROVERBIAL || form !== "plain";
  if (isOfTheRecord || (IN_A_ROW.test(clause.text) && !/^\W*(?:an?|streaks) /i.test(clause.text)))
    return isLarge || value === PROVERBIAL || isOfAHabit || POINTS_BACK.test(lead);
  if (form === "percent" && /\b(?:up|down)(?: by)? $/.test(lead)) return true;
  const isAnIdiom =
    (of === 10 && (figure.unit === "time" || value === 10)) ||
    (form === "percent" && value % 50 === 0);
  if (isAnIdiom) return reading.habits.length > 0 || /^That|\byour\b/i.test(lead + rest);
  const isAShare = form === "percent" || (form === "ratio" && of !== 10);
  if (isFragment(clause))
    return (
      isAShare ||
      (isLarge && isOfAHabit) ||
      (isLarge && clause.start === 0 && reading.clauses.length === 1)
    );
  if (stanceIn(lead, 0) === null) return isAShare && (isOfAHabit || /\byour\b/i.test(rest));
  return (
    POINTS_BACK.test(lead) ||
    (isLarge && isOfAHabit) ||
    /appear|\b(?:comes|shows|crops|turns) up/.test(lead)
  );
}

function claimsCount(setting: Setting): boolean {
  const { figure, reading, stance, lead, rest, isOfTheRecord } = setting;
  if (stance === "past" || isPresupposed(setting)) return true;
  if (stance === "ahead") return claimsInAProposal(setting);
  if (isExact(figure) || figure.isDecimal) return true;

  const from = stance === "present" ? figure.start - lead.length : 0;
  const previous = within({ start: from, end: figure.start }, reading.figures).findLast(
    (other) => !isAmount(other, reading),
  );
  const followsAFreeOne = previous && !isClaim(previous, reading);
  const isADesign =
    (RATE.test(rest) &&
      !/\byou\b/i.test(lead + rest.replace(/\b(?:that|when|if) you.*|you['’].*/, ""))) ||
    (namesAKind(figure) && reading.habits.length === 0 && !/^\S+ (?:run|chain|gap)/.test(rest));
  if (!isOfTheRecord && (followsAFreeOne || isADesign)) return false;
  return stance === "present" || claimsInARemark(setting);
}

/** Advice comes in round numbers. Whatever the mood, "61" and "9 of 12" were counted somewhere. */
export function isExact({ form, value, of = 0, before, after, unit }: Figure): boolean {
  if (form === "clock" || unit === "year" || after.startsWith("°") || AIMS.test(before))
    return false;
  if (form === "ratio") return of > 10 && value < of;
  return value > 12 && value % 5 !== 0 && !CUSTOMARY.includes(value);
}

/** Whether a number says something of the user, as against proposing or generalising. */
export function isClaim(figure: Figure, reading: Reading): boolean {
  const { bare, clauses, habits } = reading;
  const clause = clauseAt(clauses, figure);
  const [lead, rest] = [bare.slice(clause.start, figure.start), bare.slice(figure.end, clause.end)];
  const isGeneric =
    /(?:^\W*|\b(?:treat|call|count) )(?:an? |streaks)/i.test(lead) &&
    !/\byou|¤/i.test(clause.text) &&
    habits.length === 0;
  const isOfTheRecord = RECORD.test(clause.text) && !isGeneric;
  const setting = { figure, reading, stance: stanceAt(clauses, figure), lead, rest, isOfTheRecord };
  if (figure.form === "every") return claimsPerfection(setting);
  if (isRhetorical(figure) || NOT_ASSERTED.test(figure.before)) return false;
  if (STUDIES.test(bare)) return true;
  const isSupposed =
    (STILL_TO_COME.test(rest) && figure.unit !== "habit") ||
    GIVES_AN_EXAMPLE.test(lead) ||
    (/\bhave (?:\w+ )?$/.test(lead) && /^(?: \w+){1,3} to /.test(rest));
  if (isSupposed && !isOfTheRecord && !looksBack(bare) && !isPresupposed(setting)) return false;
  return isAmount(figure, reading) ? claimsAmount(setting) : claimsCount(setting);
}

/** In a sentence that reports, the aside "over three years" or "two in three" reports too. */
export function keepsAClaimCompany(figure: Figure, reading: Reading): boolean {
  const { form, unit, isDecimal } = figure;
  return (
    (isDecimal || /ratio|percent/.test(form) || /^(?:month|year)$/.test(unit)) &&
    !/(?:not|n['’]t)(?: an?)? $/.test(figure.before) &&
    isFragment(clauseAt(reading.clauses, figure)) &&
    stanceAt(reading.clauses, figure) !== "ahead" &&
    reading.figures.some((other) => isClaim(other, reading))
  );
}
