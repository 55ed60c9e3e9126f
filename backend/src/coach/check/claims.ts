import { habitKeywords } from "../language/habit-names";
import { stemSet } from "../language/stems";
import { WEEKDAYS } from "../language/wording";
import { clauseAt, isFragment, stanceAt } from "./clauses";
import type { Figure } from "./figures";
import { within, wordIn } from "./places";
import { type Reading, toldIn } from "./reading";
import { looksBack, stanceIn } from "./stance";
import { sense, senses } from "./vocabulary";

/** What the app counts. A number of anything else is an amount: minutes, pages, pounds. */
const COUNTED = stemSet(`day week month year time entry reflection miss slip skip lapse session goal
  habit point mention occasion completion chance streak score rating morning evening check win short
  weekday weekend shy away behind ahead higher lower better ${WEEKDAYS.join(" ")}`);
const RHETORICAL = stemSet(`thing option idea way part question step reason choice side pattern kind
  observation half halve suggestion tip possibility theme factor lever move experiment version piece
  truth story voice pull`);
const RECORD = wordIn(`streaks? averag\\w+ scor\\w+ rat(?:e|ed|ing) entr(?:y|ies) reflections misses
  slips lapses skips mentions logs? record journal usually typically total longest fastest so_far`);
const TARGET = wordIn(`aim\\w* target goal try shoot go_for if unless suppose say imagine even next
  instead need enough plenty get reach hit add increase start below under least confiden\\w+ sure
  would could might ready want build_to towards?`);
export const STUDIES = wordIn("studies a_study research\\w* scientists experts");
const TARGET_DAY = /\b(?:by|on|to|until|reach|around) day $/i;
const SETS_A_TASK =
  /\b(?:goal|target|job|task|aim|challenge|experiment|step|plan|version|minimum|move)(?: [\w¤]+){0,3}(?: is|:)/i;
export const RATE = /^(?:[ -]\w+){0,2} (?:a|an|per|each) (day|night|week|month)\b/i;

export function isAmount(figure: Figure, { bare, habits, clauses }: Reading): boolean {
  const { form, unit, start } = figure;
  if (form === "clock") return true;
  if (form !== "plain") return false;
  if (unit === "")
    return (
      /(?:\b(?:until|till|past|by|before|after|chapter|page)|(?<!(?:stands?|sits?|sitting|is|re|are|now|s|in|peaked|out|confidence|it|yourself)) at) $|[£$€]$/i.test(
        bare.slice(0, start),
      ) && !RECORD.test(clauseAt(clauses, figure).text)
    );
  return (
    !COUNTED.has(unit) &&
    !habits.some(({ track }) => senses(habitKeywords(track.habit)).has(sense(unit)))
  );
}

/** Every number is a claim about the record, unless it is plainly proposed or plainly general. */
export function isClaim(figure: Figure, reading: Reading): boolean {
  const { form, value, unit } = figure;
  const { bare, clauses } = reading;
  const clause = clauseAt(clauses, figure);
  const before = bare.slice(clause.start, figure.start);
  const after = bare.slice(figure.end, clause.end);
  const stance = stanceAt(clauses, figure);
  if (form === "every") {
    const isOfAHabit =
      toldIn(reading, clause).length === 0 &&
      !/\b(?:goal|plan|want|meant|due|other|except|but|not|wrote|said|call)/i.test(
        bare.replace(/not (?:miss|skip|slip)/, ""),
      );
    const hasLength = reading.figures.some(
      (other) => other !== figure && /^(?:dai|week)$/.test(other.unit),
    );
    return (
      isOfAHabit &&
      !hasLength &&
      (stance === "past" || (stance === "present" && /\byou\b/i.test(before)))
    );
  }
  if ((RHETORICAL.has(unit) && value <= 5) || (unit === "year" && value > 100)) return false;
  if (
    /(?:\bnot|n['’]t|\bfar from|\b(?:rather than|instead of))(?: an?)? $/i.test(
      bare.slice(0, figure.start),
    )
  )
    return false;
  if (/\bnext $/i.test(before)) return false;
  const isAKind =
    /\b(?:an?|with) $/i.test(before) && after.startsWith("-") && isAmount(figure, reading);
  if (isAKind && !/\byou/i.test(bare) && reading.times.length === 0) return false;
  if (stance === "past" || STUDIES.test(bare)) return true;

  const isOfTheRecord = RECORD.test(clause.text);
  if (isAmount(figure, reading)) {
    const isConsequent = clauses.some(
      ({ text, start }) => start < clause.start && stanceIn(text, text.length) === "ahead",
    );
    if (stance === "ahead") return false;
    const isSaidOfThem =
      stance === "present" &&
      /\byour?\b/i.test(before) &&
      !isConsequent &&
      !SETS_A_TASK.test(before);
    return (
      isOfTheRecord ||
      isSaidOfThem ||
      (stance !== "present" && looksBack(clause.text) && !/\byou\b/i.test(after)) ||
      (stance === null && reading.times.some(({ kind }) => kind === "date"))
    );
  }

  // "Your 9-day streak" and "the 14 runs you did" assert a figure in any mood.
  const isPresupposed =
    /\b(?:your|the|that|those|these|this|all|despite|after|with) (?:(?!first|next)\w+ )?$|\b(?:your|the|that) [^,]*\b(?:streak|average|rate|score|record|best) of (?:\w+ )?$/i.test(
      before,
    ) &&
    !/^-day rule|^ (?:a|per) /i.test(after) &&
    (isOfTheRecord ||
      looksBack(after) ||
      /\byour $/i.test(before) ||
      value > 3 ||
      form !== "plain") &&
    !/\b(?:to|for|a|an) $/i.test(before);
  if (isPresupposed || (/\bday $/i.test(before) && value > 3 && !TARGET_DAY.test(before)))
    return true;
  const isStatistic =
    form !== "plain" ||
    !Number.isInteger(value) ||
    isOfTheRecord ||
    /in a row|straight/i.test(clause.text);
  if (stance === "ahead") {
    const extendsTheRecord =
      /\b(?:make|makes|making|be|take|takes|bring|brings|extend\w*|mark|puts?)\b/i.test(before) &&
      /\bstreak|in a row|straight/i.test(clause.text) &&
      value > 3;
    return (
      extendsTheRecord || (isStatistic && !TARGET.test(bare.slice(0, clause.end)) && value > 2)
    );
  }
  const followsAFreeOne = within(clause, reading.figures).some(
    (other) => other.start < figure.start && !isAmount(other, reading) && !isClaim(other, reading),
  );
  if (followsAFreeOne && !isOfTheRecord) return false;
  if (RATE.test(after) && !/\byou(?:r average)?\b/i.test(before)) return false;
  if (stance !== "general")
    return stance === "present"
      ? !SETS_A_TASK.test(before) || isOfTheRecord
      : value > 3 || isStatistic;

  // A general truth has its number as its subject, and nothing of the user's in it.
  if (
    within(clause, reading.times).some(
      ({ start, end }) => !/^\w+day$/.test(reading.sentence.slice(start, end)),
    )
  )
    return true;
  const isSubject = stanceIn(before, 0) === null && !isFragment(clause);
  if (
    form === "ratio" &&
    figure.of === 10 &&
    Number.isInteger(value) &&
    !isOfTheRecord &&
    isSubject
  )
    return false;
  if (isStatistic)
    return !(
      value <= 2 &&
      form === "plain" &&
      reading.habits.length === 0 &&
      !/\b(?:that|it)['’]s|\byour/i.test(before)
    );
  return (
    !isSubject &&
    (value > 3 || unit === "time" || /\b(?:that|it)(?:['’]s| is| makes)/i.test(before))
  );
}
