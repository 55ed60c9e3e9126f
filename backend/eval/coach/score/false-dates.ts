import { format, isValid, parseISO } from "date-fns";

import { TODAY } from "../part";
import { type Grounds, reportsThePast } from "./grounds";
import { type DateMention, datesIn, withoutQuotations } from "./reading";

const THIS_YEAR = TODAY.slice(0, 4);

const agrees = (a: DateMention, b: DateMention): boolean =>
  a.monthAndDay === b.monthAndDay && (!a.year || !b.year || a.year === b.year);

function hasWrongWeekday(frame: string, { text, monthAndDay, year }: DateMention): boolean {
  const weekday = /(\w+day),? (?:the )?$/.exec(frame.slice(0, frame.indexOf(text)))?.[1];
  const years = year ? [year] : [THIS_YEAR, Number(THIS_YEAR) - 1];
  const dates = years.map((one) => parseISO(`${one}-${monthAndDay}`)).filter(isValid);
  return (
    /^(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day$/.test(weekday ?? "") &&
    dates.every((date) => format(date, "EEEE") !== weekday)
  );
}

/** A past date or year that the writer was not given, or a date under the wrong weekday. */
export function hasFalseDate(sentence: string, { given, said }: Grounds): boolean {
  const frame = withoutQuotations(sentence);
  const sources = [...given, ...said, TODAY].join("\n");
  const known = datesIn(sources);
  const isComing = ({ monthAndDay, year = THIS_YEAR }: DateMention): boolean =>
    `${year}-${monthAndDay}` > TODAY && !reportsThePast(frame);
  const years = frame.match(/\b20[0-2]\d\b/g) ?? [];
  return (
    years.some((year) => year < THIS_YEAR && !sources.includes(year)) ||
    datesIn(frame).some(
      (date) =>
        hasWrongWeekday(frame, date) ||
        !(isComing(date) || known.some((other) => agrees(date, other))),
    )
  );
}
