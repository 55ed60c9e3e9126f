import { weekdayOf } from "@habit-coach/core/day";
import type { Track } from "@habit-coach/core/habits/track";

import { present, type Span } from "../../gather/fact";
import { type HabitDay, habitDays, missesIn, recentDays } from "../../gather/habit-days";
import { occasions } from "../../gather/habit-facts";
import { weekdaysIn } from "../../language/wording";
import { RATE } from "./units";
import { says } from "../read/figures";
import { impliedSide } from "../frame";
import { wordIn } from "../read/places";
import { covers, DAYS_IN, entriesOver, lastDays, lengthOf } from "../read/spans";
import {
  type Claim,
  habitsMeant,
  OF_SOMETHING_WRITTEN,
  OF_THE_JOURNAL,
  spansGathered,
  spansMeant,
} from "./subjects";
import { bothSides, statesTally, type Tally } from "./tallies";

type WeekdayFilter = (weekday: number) => boolean;

const OTHER_DAYS = wordIn("other rest otherwise else\\w* remaining outside apart except non");
const LATEST = /\b(?:last|past|previous|recent) $/i;
const SCORE_RANGE =
  /^(?:['’]?s\b|(?<up>\+| or (?:more|higher|above|better))|(?<down> or (?:less|lower|below|worse)))/;

const talliesOf = (days: readonly HabitDay[]): Tally[] =>
  bothSides(days.length - missesIn(days).length, days.length);

/** A weekday in the clause binds its number. One further off only may. */
function weekdayFilters({ weekdays, words, context, reading, thread }: Claim): WeekdayFilter[] {
  const named =
    weekdays.length > 0 ? weekdays : weekdaysIn(`${reading.sentence} ${thread.shown.at(-1) ?? ""}`);
  const each = /weekdays|weekends/.test(words)
    ? []
    : named.map((one) => (weekday: number) => weekday === one);
  const label = context[1]?.endsWith(":") ? context[1] : "";
  if (named.length > 0 && OTHER_DAYS.test(label + words))
    return [(weekday) => !named.includes(weekday)];
  return [(weekday) => weekdays.length === 0 || weekdays.includes(weekday), ...each];
}

function talliesFor(claim: Claim, track: Track): Tally[] {
  const { figure, reading, evidence, words, weekdays, time } = claim;
  const { today } = evidence.history;
  const [days, done] = [habitDays(track, today), occasions(track, false, today)];
  // One day cannot hold a count: "Thursday is where 10 of 12 went".
  const spans = time?.kind === "day" && figure.value > 1 ? null : claim.spans;
  const { sentence } = reading;
  const namesAWindow =
    /\b(?:last|past) (?!week|month|year)\w+ /i.test(words) ||
    reading.figures.some((other) => other.start < figure.start && LATEST.test(other.before));
  const recent = { first: recentDays(track, today)[0]?.day ?? today, last: today };
  // "Of the last 12" may count scheduled days or the calendar's.
  const windows =
    spans && !namesAWindow
      ? []
      : present([
          figure.of,
          ...reading.figures.map(({ value, before }) => LATEST.test(before) && value),
        ]);
  const covered =
    namesAWindow && windows.length > 0 && !spans && !figure.of
      ? []
      : spansMeant({ ...claim, spans }, [recent, ...spansGathered(evidence.facts, track)]);

  return weekdayFilters(claim).flatMap((isCounted) => {
    const those = days.filter(({ weekday }) => isCounted(weekday));
    const over = (some: readonly HabitDay[], span: Span): HabitDay[] =>
      some.filter(({ day }) => covers(span, day));
    const doneOver = (span: Span, of = 0): Tally => ({
      value: done.filter((day) => covers(span, day) && isCounted(weekdayOf(day))).length,
      of,
      side: "kept",
    });
    const isOfCalendarDays =
      weekdays.length === 0 &&
      /\b(?:days|nights)\b/i.test(sentence) &&
      !/scheduled|due|planned/i.test(sentence);
    return [
      ...covered.flatMap((span) => [...talliesOf(over(those, span)), doneOver(span)]),
      ...windows.flatMap((length) => talliesOf(those.slice(-length))),
      ...(isOfCalendarDays ? windows : []).flatMap((length) =>
        lastDays(length, today).map((span) => doneOver(span, length)),
      ),
      // "Ten of your 25 misses were on Thursdays."
      ...(weekdays.length > 0 ? covered : []).map((span): Tally => ({
        value: missesIn(over(those, span)).length,
        of: missesIn(over(days, span)).length,
        side: "missed",
      })),
    ];
  });
}

/** "Twice a week": as planned, or as logged. */
function isRate(claim: Claim, track: Track, per: string): boolean {
  const { today } = claim.evidence.history;
  const rates = spansMeant(claim, lastDays(28, today)).map(({ first, last }) => {
    const span = { first: first > track.start ? first : track.start, last };
    const count = occasions(track, claim.side === "missed", today).filter((day) =>
      covers(span, day),
    ).length;
    return (count * DAYS_IN[per]!) / lengthOf(span);
  });
  const planned = per === "week" ? track.habit.scheduleDays.length : track.habit.targetCount;
  return [planned, ...rates].some((rate) => says(claim.figure, rate, 0.4));
}

function isHabitCount(claim: Claim, track: Track): boolean {
  const { figure, evidence, words, weekdays, told, isHabitBound } = claim;
  const { form, value, before, after } = figure;
  // With no talk of misses anywhere near, a bare "6 of 14" counts the days kept.
  const isOfMisses = /miss|skip|slip|laps|n['’]t|\bno|drop|fail/i.test(
    [claim.reading.bare, claim.thread.shown.at(-1), evidence.messages[0]].join(" "),
  );
  const side =
    claim.side ??
    (isHabitBound || (!isOfMisses && track.habit.kind === "do")
      ? impliedSide(track, words, told)
      : null);
  // "All four misses were Thursdays" holds only if the last four were.
  if (
    form === "plain" &&
    weekdays.length > 0 &&
    side === "missed" &&
    /\b(?:all|last)(?: of)?(?: your| the)? $/i.test(before)
  ) {
    const misses = missesIn(habitDays(track, evidence.history.today)).slice(-value);
    return misses.length === value && misses.every(({ weekday }) => weekdays.includes(weekday));
  }
  // "Your other two run days" counts the schedule.
  if (
    /\b(?:other|your) $/i.test(before) &&
    /^ \w+ days\b/.test(after) &&
    value <= track.habit.scheduleDays.length
  )
    return true;
  const per = RATE.exec(after)?.[1]?.toLowerCase();
  if (per) return isRate(claim, track, per);
  const mayBeWhole =
    /\b(?:of|across|in)(?: your| the| those)? $/i.test(before) ||
    (!claim.side && /^ (?:scheduled|chances|possible)/.test(after));
  return talliesFor(claim, track).some((tally) => statesTally(figure, side, tally, { mayBeWhole }));
}

/** "Five 10s", "four days at 8 or more". Null if the sentence names no such score. */
function isScoreCount(claim: Claim): boolean | null {
  const { figure, reading, evidence, tracks } = claim;
  const mark = reading.figures.find(
    (other) =>
      other !== figure && other.unit === "" && other.value <= 10 && SCORE_RANGE.test(other.after),
  );
  if (!mark || tracks.length > 0) return null;
  const { up, down } = SCORE_RANGE.exec(mark.after)!.groups!;
  const scored = evidence.history.entries.filter(({ score }) =>
    up ? score >= mark.value : down ? score <= mark.value : score === mark.value,
  );
  const spans =
    figure.of && !claim.spans ? lastDays(figure.of, evidence.history.today) : spansMeant(claim, []);
  return spans.some((span) => {
    const tally = {
      value: entriesOver(scored, span).length,
      of: figure.of ?? entriesOver(evidence.history.entries, span).length,
      side: null,
    };
    return statesTally(figure, null, tally);
  });
}

function isEntryCount(claim: Claim): boolean {
  const { figure, reading, evidence, words, told, side, tracks } = claim;
  const { entries, today } = evidence.history;
  const isOfScoredDays =
    /^(?:score|rate)$/.test(figure.unit) ||
    (figure.unit === "dai" && tracks.length === 0 && /averag|scor/i.test(reading.bare));
  if (
    (!OF_THE_JOURNAL.test(words) && !isOfScoredDays) ||
    (told.length > 0 && !/\b(?:with|over|across|from) (?:only |just )?$/i.test(figure.before)) ||
    (figure.form === "plain" &&
      /^ of your/.test(figure.after) &&
      !/\ball $/i.test(figure.before)) ||
    OF_SOMETHING_WRITTEN.test(words)
  )
    return false;
  return [
    ...spansMeant(claim, spansGathered(evidence.facts)),
    ...(figure.of ? lastDays(figure.of, today) : []),
  ]
    .flatMap((span) => bothSides(entriesOver(entries, span).length, lengthOf(span)))
    .some((tally) => statesTally(figure, side ?? "kept", tally));
}

/** Days kept or missed, entries written, habits tracked. */
export function isCounted(claim: Claim): boolean {
  const { figure, reading, evidence } = claim;
  const { form, value, of, unit, before } = figure;
  if (form === "multiple") {
    const values = reading.figures.flatMap((other) => (other === figure ? [] : [other.value]));
    return values.some((one) => values.some((other) => Math.abs(one / other / value - 1) <= 0.2));
  }
  if (unit === "habit") return (of ?? value) <= evidence.history.tracks.length;
  // "You kept your last nine" says nine of nine.
  if (
    form === "plain" &&
    /\b(?:kept|missed|skipped|made|hit|done|completed) (?:your|the) last $/.test(before)
  ) {
    const outcomes = present(evidence.history.entries.map(({ goalOutcome }) => goalOutcome));
    return unit === "goal"
      ? outcomes.slice(-value).filter((outcome) => outcome === claim.side).length === value
      : isCounted({ ...claim, figure: { ...figure, form: "ratio", of: value } });
  }
  // "Your last 12 runs" chooses a window, and counts nothing.
  if (
    form === "plain" &&
    (LATEST.test(before) ||
      /\bfirst $/.test(before) ||
      /^ (?:latest|most recent)/.test(figure.after)) &&
    !/^(?:miss|slip)/.test(unit)
  )
    return true;
  if (form === "plain" && /^(?:week|month|year)$/.test(unit)) return false;
  const habits = unit === "entri" ? [] : habitsMeant(claim);
  const needed = /\b(?:both|each|(?:are|were) all)\b/i.test(claim.words)
    ? claim.tracks.length || 1
    : 1;
  return (
    isScoreCount(claim) ??
    (isEntryCount(claim) || habits.filter((track) => isHabitCount(claim, track)).length >= needed)
  );
}
