import { daysBetween, shiftDay } from "@habit-coach/core/day";
import type { Track } from "@habit-coach/core/habits/track";

import { present, type Span } from "../gather/fact";
import { habitDays, missesIn, recentDays } from "../gather/habit-days";
import { occasions } from "../gather/habit-facts";
import { activeTracks } from "../history";
import { entryStems } from "../language/stems";
import { weekdaysIn } from "../language/wording";
import { RATE } from "./claims";
import type { Side } from "./clauses";
import { says } from "./figures";
import { impliedSide } from "./frame";
import { habitsInHand } from "./evidence";
import {
  bothSides,
  entriesOver,
  habitRuns,
  habitTallies,
  reflectionRuns,
  spanBefore,
  statesDays,
  statesTally,
  talliesOf,
  type Tally,
} from "./measures";
import type { Claim } from "./numbers";
import { nearest, placesOf, wordIn } from "./places";
import { lengthOf } from "./times";
import { ACTIVITIES, senses } from "./vocabulary";

const JOURNAL = wordIn(`entr(?:y|ies) reflect\\w* journal(?:l?ed|l?ing) check(?:ed)?[_-]ins?
  (?:wrote|written|writing)(?!_about)`);
const OTHER_SUBJECT = wordIn(
  "goals? commitments? intentions? mention\\w* (?:wrote|written)_about lessons? plans?",
);
const OTHER_DAYS = wordIn("other rest otherwise else\\w* remaining outside apart except non");
const EARLIER = wordIn("before previous prior earlier preceding");
const WHOLE = wordIn(
  "of scheduled chances possible due opportunit\\w+ last past over across planned",
);
const BEST = /\b(?:best|longest|peak|high|ever|record(?! (?:shows|says|has))|all-time)\b/gi;
const CURRENT = /\b(?:current\w*|now|today|on an?|and counting|going)\b/gi;

/** A number with no habit named is about the habit in hand, unless its clause is about something else. */
function habitsMeant({ figure, tracks, told, words, side, thread, evidence }: Claim): Track[] {
  if (told.some((stem) => ACTIVITIES.has(stem))) return [];
  if (tracks.length > 0) return tracks;
  // A ratio or a share is seldom right by chance, so it needs less to tie it to a habit.
  const isTelling =
    figure.form !== "plain" ||
    (told.length === 1 && (side !== null || /streak|best|record/i.test(words)));
  if ((told.length > 0 && !isTelling) || OTHER_SUBJECT.test(words)) return [];
  const inHand = [
    ...habitsInHand(evidence, thread),
    ...(figure.form === "ratio" ? habitsInHand(evidence, { ...thread, track: undefined }) : []),
  ];
  const isOfAnyHabit =
    told.length === 0 &&
    (side !== null || (isTelling && !/\byou\b/i.test(words)) || /streak/i.test(words));
  return inHand.length === 0 && isOfAnyHabit ? activeTracks(evidence.history) : inHand;
}

/** The spans that a count may cover: the one that it names, or else any that is in play. */
export function spansMeant(claim: Claim, gathered: Span[]): Span[] {
  const { spans, mentioned, words, compares, evidence } = claim;
  if (spans && !(EARLIER.test(words) && !claim.time)) return spans;
  const inPlay = [...mentioned, ...gathered];
  const earlier = compares || EARLIER.test(words) ? inPlay.flatMap(spanBefore) : [];
  return [{ first: "1970-01-01", last: evidence.history.today }, ...inPlay, ...earlier];
}

const sideFor = ({ side, told, isHabitBound, words }: Claim, track: Track): Side =>
  side ?? (isHabitBound ? impliedSide(track, words, told) : null);

function talliesFor(claim: Claim, track: Track): Tally[] {
  const { figure, reading, evidence, words, weekdays, spans, thread } = claim;
  const { today } = evidence.history;
  const days = habitDays(track, today);
  const named =
    weekdays.length > 0 ? weekdays : weekdaysIn(`${reading.sentence} ${thread.shown.at(-1) ?? ""}`);
  const isOn = (weekday: number): boolean => named.includes(weekday);
  const [only, except, every] = [isOn, (weekday: number) => !isOn(weekday), () => true];
  const isOthers = OTHER_DAYS.test(words);
  const isBound = weekdays.length > 0 && !isOthers;
  const eachNamed = named.map((one) => (weekday: number) => weekday === one);
  const filters = isBound
    ? [only, ...(/weekdays|weekends/.test(words) ? [] : eachNamed)]
    : isOthers && named.length > 0
      ? [except]
      : [every, ...eachNamed];

  const gathered = present(
    evidence.facts.map(({ habitId, span }) => habitId === track.habit.id && span),
  );
  const recent = { first: recentDays(track, today)[0]?.day ?? today, last: today };
  // A weekday alone is not a time: "Thursday is where 10 of 12 went".
  const isTimeless = !spans || (claim.time?.kind === "day" && figure.value > 1);
  const covered = spansMeant(isTimeless ? { ...claim, spans: null } : claim, [recent, ...gathered]);
  const wholes = present([
    figure.of,
    ...reading.figures.map(
      ({ value, start }) => /\b(?:last|past|recent) $/i.test(reading.bare.slice(0, start)) && value,
    ),
    spans &&
      /day/.test(reading.sentence.slice(claim.time?.start, claim.time?.end)) &&
      lengthOf(spans[0]!),
  ]);
  const isLatest = isTimeless || /\b(?:last|past) \w+ /i.test(words);
  return filters.flatMap((isCounted) => [
    ...(isTimeless && !figure.of && wholes.length > 0 && /\b(?:last|past) \w+ /i.test(words)
      ? []
      : covered
    ).flatMap((span) => habitTallies(track, span, today, isCounted)),
    ...(isLatest ? wholes : []).flatMap((whole) => [
      ...talliesOf(days.filter(({ weekday }) => isCounted(weekday)).slice(-whole)),
      ...(isBound ? [] : [0, 1]).map((back) => {
        const span = { first: shiftDay(today, 1 - whole - back), last: shiftDay(today, -back) };
        return {
          ...habitTallies(track, span, today, isCounted).at(-1)!,
          of: /scheduled/i.test(words) ? 0 : whole,
        };
      }),
    ]),
    // "Ten of your 25 misses were on Thursdays."
    ...(isBound ? covered : []).map((span): Tally => ({
      value: habitTallies(track, span, today, isCounted)[1]!.value,
      of: habitTallies(track, span, today, every)[1]!.value,
      side: "missed",
    })),
  ]);
}

/** Days kept or missed, entries written, habits tracked. */
export function isCounted(claim: Claim): boolean {
  const { figure, reading, evidence, words, told, side, weekdays } = claim;
  const { history, facts } = evidence;
  const { today, entries, tracks } = history;
  if (figure.form === "multiple") {
    const values = reading.figures
      .filter(({ form }) => form !== "multiple")
      .map(({ value }) => value);
    return values.some((one) =>
      values.some((other) => Math.abs(one / other / figure.value - 1) <= 0.2),
    );
  }
  if (figure.unit === "habit") return (figure.of ?? figure.value) <= tracks.length;
  const before = reading.bare.slice(0, figure.start);
  // "Your last 12 runs" chooses a window, and claims only that there is one.
  if (
    /\b(?:last|past|previous|first) $/i.test(before) &&
    figure.form === "plain" &&
    !/^(?:miss|slip)/.test(figure.unit)
  )
    return true;
  if (/^(?:week|month|year)$/.test(figure.unit) && figure.form === "plain") return false;

  const mark = reading.figures.find(
    (other) =>
      other !== figure &&
      other.unit === "" &&
      other.value <= 10 &&
      Number.isInteger(other.value) &&
      /^(?:['’]?s\b| or (?:\w+)|\+)/.test(reading.bare.slice(other.end)),
  );
  if (mark && claim.tracks.length === 0 && figure.form === "plain") {
    const beyond = /^(?:\+| or (?:more|higher|above|better))/.test(reading.bare.slice(mark.end))
      ? 1
      : /^ or /.test(reading.bare.slice(mark.end))
        ? -1
        : 0;
    return spansMeant(claim, []).some((span) =>
      says(
        figure,
        entriesOver(entries, span).filter(({ score }) =>
          [0, beyond].includes(Math.sign(score - mark.value)),
        ).length,
      ),
    );
  }
  if (
    JOURNAL.test(words) ||
    /^(?:score|rate)$/.test(figure.unit) ||
    (claim.tracks.length === 0 && figure.unit === "dai" && /averag|scor/i.test(reading.bare))
  ) {
    const spans = spansMeant(claim, present(facts.map(({ habitId, span }) => !habitId && span)));
    const lastDays = figure.of
      ? [0, 1].map((back) => ({
          first: shiftDay(today, 1 - figure.of! - back),
          last: shiftDay(today, -back),
        }))
      : [];
    const isWritten =
      told.length === 0 &&
      !OTHER_SUBJECT.test(words) &&
      [...spans, ...lastDays].some((span) =>
        bothSides(entriesOver(entries, span).length, lengthOf(span)).some((tally) =>
          statesTally(figure, side ?? "kept", tally),
        ),
      );
    if (isWritten || figure.unit === "entri") return isWritten;
  }
  const mayBeWhole =
    (WHOLE.test(words) && /\b(?:of|over|across|had|the|in|were)(?: \w+)? $/i.test(before)) ||
    (/^ (?:scheduled|chances|possible)/.test(reading.bare.slice(figure.end)) && !side);
  return habitsMeant(claim).some((track) => {
    // "All four misses were Thursdays" holds only if the last four were.
    if (
      weekdays.length > 0 &&
      side === "missed" &&
      /\b(?:all|last)(?: of)?(?: your| the)? $/i.test(before) &&
      figure.form === "plain"
    ) {
      const misses = missesIn(habitDays(track, today)).slice(-figure.value);
      return (
        misses.length === figure.value && misses.every(({ weekday }) => weekdays.includes(weekday))
      );
    }
    const per = RATE.exec(reading.bare.slice(figure.end))?.[1];
    if (per) {
      const spans = spansMeant(claim, [{ first: shiftDay(today, -27), last: today }]);
      const rates = spans.map(({ first, last }) => {
        const span = { first: first > track.start ? first : track.start, last };
        return (
          (habitTallies(track, span, today, () => true)[side === "missed" ? 1 : 0]!.value *
            (per === "week" ? 7 : per === "month" ? 30 : 1)) /
          lengthOf(span)
        );
      });
      const planned = per === "week" ? track.habit.scheduleDays.length : track.habit.targetCount;
      return [planned, ...rates].some((rate) => says(figure, rate, 0.4));
    }
    return talliesFor(claim, track).some((tally) =>
      statesTally(figure, sideFor(claim, track), tally, { mayBeWhole }),
    );
  });
}

export function isStreak(claim: Claim): boolean {
  const {
    figure,
    reading,
    evidence,
    words,
    context,
    side,
    weekdays,
    tracks,
    told,
    thread,
    isPast,
  } = claim;
  const { entries, today } = evidence.history;
  const isOfEntries = JOURNAL.test(tracks.length > 0 ? words : context.join(" "));
  const runs = [
    ...(isOfEntries && !claim.isHabitBound
      ? []
      : habitsMeant(claim).flatMap((track) =>
          habitRuns(
            track,
            today,
            figure.unit === "dai" || figure.unit === "" ? [] : [...weekdays, ...weekdaysIn(words)],
            claim.spans ?? claim.mentioned,
          ),
        )),
    ...(isOfEntries || (tracks.length === 0 && told.length === 0 && !thread.track)
      ? reflectionRuns(entries, today)
      : []),
  ].filter(
    (run) => run.side === (side ?? "kept") || (run.side === "kept" && /\bstreak/i.test(words)),
  );

  const after = reading.bare.slice(figure.end);
  if (/^(?: \w+)? (?:short|shy|more|away|behind|off|from|fewer|to go)\b/i.test(after)) {
    return runs.some(
      (best) =>
        best.kind === "best" &&
        runs.some(
          ({ kind, days }) =>
            kind === "current" && [0, 1].includes(figure.value - (best.days - days)),
        ),
    );
  }
  const at = words.indexOf(reading.sentence.slice(figure.start, figure.end));
  const cues = [BEST, CURRENT].flatMap((pattern) =>
    placesOf(pattern, words).map((place) => ({ ...place, pattern })),
  );
  const cue = (
    cues.filter(({ start }) => start < at).sort((a, b) => b.start - a.start)[0] ??
    nearest({ start: at, end: at }, cues)
  )?.pattern;
  const isOver =
    (isPast && !/\b(?:ve|have|has)\b/i.test(words)) ||
    /\b(?:before|once|previous\w*|earlier|reached)\b/i.test(words);
  const inheritsBest =
    !cue && context.slice(1, 2).some((text) => text.match(BEST) && !/\d/.test(text));
  const kinds =
    cue === BEST
      ? ["best"]
      : cue === CURRENT
        ? ["current"]
        : isOver
          ? ["current", "best", "earlier"]
          : inheritsBest
            ? ["current", "best"]
            : ["current"];
  const isNext =
    /\b(?:would|will|ll|makes?|could)\b/i.test(words) &&
    !/\byour\b(?!.* to $)/i.test(words.slice(0, at));
  return runs.some(
    ({ kind, days }) =>
      kinds.includes(kind) && (statesDays(figure, days) || (isNext && figure.value === days + 1)),
  );
}

/** "For three months", "in 12 weeks": how long something has lasted. Null if it is no length of time. */
export function isDuration(claim: Claim): boolean | null {
  const { figure, reading, evidence, told, pointedTo, tracks, side, words } = claim;
  const { history, facts } = evidence;
  const { today, entries } = history;
  if (figure.form !== "plain" || !/^(?:dai|week|month|year)$/.test(figure.unit)) return null;
  const [before, after] = [reading.bare.slice(0, figure.start), reading.bare.slice(figure.end)];
  const isFor = /\bfor(?: \w+)? $/i.test(before);
  const isSince =
    /\btook(?: \w+)? $/.test(before) ||
    (/^ \w+ (?:since|after|before|later|earlier)\b/.test(after) && !/since [¤]/.test(after));
  const isWindow =
    /\b(?:in|over|across|within|of|last|past|previous|first)(?: \w+)? $/i.test(before) ||
    /^-/.test(after);
  if (figure.unit === "dai" && !isFor && !isSince && !isWindow) return null;
  if (tracks.length > 0 && isFor && isStreak(claim)) return true;

  const dated = [...pointedTo, ...claim.thread.entries].map(({ date }) => date);
  const alike = evidence.entries.filter((entry) =>
    told.some((stem) => senses(entryStems(entry)).has(stem)),
  );
  const habits = habitsMeant(claim);
  const isSinceAMiss =
    /miss|skip|slip/i.test(words) || habits.some(({ habit }) => habit.kind === "dont");
  const starts = present([
    ...dated,
    ...alike.map(({ date }) => date),
    ...(told.length > 0 && tracks.length === 0
      ? []
      : [entries[0]?.date, ...habits.map(({ start }) => start)]),
    ...(isSince || side === "missed"
      ? habits.map((track) => occasions(track, isSinceAMiss, today).at(-1))
      : []),
  ]);
  const lengths = [
    ...starts.flatMap((day) => [
      daysBetween(day, today),
      ...dated.map((other) => Math.abs(daysBetween(day, other))),
    ]),
    ...(isWindow ? present(facts.map(({ span }) => span && lengthOf(span))) : []),
    // "73 days, more than ten weeks."
    ...reading.figures.flatMap(({ unit, value }) =>
      unit === "dai" && figure.unit !== "dai" ? [value] : [],
    ),
  ];
  const isOver = isFor && claim.isPast && !/\b(?:ve|have|has|been)\b/.test(words);
  if (!isOver && lengths.some((days) => statesDays(figure, days))) return true;
  return isSince || (isFor && figure.unit !== "dai") ? false : null;
}
