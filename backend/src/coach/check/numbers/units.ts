import { habitKeywords } from "../../language/habit-names";
import { stemSet } from "../../language/stems";
import { WEEKDAYS } from "../../language/wording";
import { clauseAt } from "../read/clauses";
import type { Figure } from "../read/figures";
import { wordIn } from "../read/places";
import type { Reading } from "../read/reading";
import { sense, senses } from "../read/vocabulary";

/** What the app counts. A number of anything else is an amount: minutes, pages, pounds. */
const COUNTED = stemSet(`day week month year time entry reflection miss slip skip lapse session goal
  habit point mention occasion completion chance streak score rating morning evening check win short
  opportunity try tries date instance tick outing slot log commitment attempt weekday weekend shy away
  behind ahead higher lower better ${WEEKDAYS.join(" ")}`);
const DOSES = stemSet("km second minute hour page mile breath line sentence glass rep alarm");
const RHETORICAL = stemSet(`thing option idea way part question step reason choice side pattern kind
  observation half halve suggestion tip possibility theme factor lever move experiment version piece
  truth story voice pull people person pile list word sentence`);
const TELLS_THE_TIME =
  /(?:\b(?:until|till|past|by|before|after|chapter|page)|(?<!stands?|sits?|sitting|is|re|now|s|in|peaked|out|confidence|it|yourself) at) $|[£$€]$/i;

/** What the app measures. */
export const RECORD = wordIn(`streaks? averag\\w+ scor\\w+ rat(?:e|ed|ing) entr(?:y|ies) reflections
  misses slips lapses skips mentions logs? record journal total longest fastest so_far scheduled`);
export const RATE = /^(?:[ -]\w+){0,2} (?:a|an|per|each) (day|night|week|month)\b/i;

export function isAmount(figure: Figure, { habits, clauses }: Reading): boolean {
  const { form, unit, before, isDecimal } = figure;
  if (form !== "plain") return form === "clock";
  if (unit === "")
    return (
      !isDecimal && TELLS_THE_TIME.test(before) && !RECORD.test(clauseAt(clauses, figure).text)
    );
  const isOfAHabit = habits.some(({ track }) =>
    senses(habitKeywords(track.habit)).has(sense(unit)),
  );
  return !COUNTED.has(unit) && !isOfAHabit;
}

/** An amount of what a coach prescribes, or a time of day. */
export const isADose = ({ unit }: Figure): boolean => unit === "" || DOSES.has(unit);

/** "Two things stand out", "2,000 years ago". */
export const isRhetorical = ({ unit, value }: Figure): boolean =>
  (RHETORICAL.has(unit) && value <= 5) || (unit === "year" && value > 100);
