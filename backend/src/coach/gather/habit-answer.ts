import type { Day } from "@habit-coach/core/day";
import type { Track } from "@habit-coach/core/habits/track";
import { meanScore } from "@habit-coach/core/reflections/answers";

import type { History } from "../history";
import { excerptOf } from "../language/excerpt";
import { habitKeywords, keptPhrase, missedPhrase } from "../language/habit-names";
import { nounOf } from "../language/habit-wording";
import { sharedStems } from "../language/stems";
import { counted, during, listed, oneDecimal, sayDay, WEEKDAYS } from "../language/wording";
import type { ReportedTrack } from "../reported";
import type { Period } from "../search/calendar";
import { weakWeekday } from "./diagnosis";
import { type Fact, present, quoteFact } from "./fact";
import { type HabitDay, habitDays, keptShare, missesIn } from "./habit-days";
import * as habits from "./habit-facts";
import type { Question } from "./question";
import * as scores from "./score-facts";
import { patternFacts } from "./standing";

type Answer = (history: History, question: Question, track: ReportedTrack) => Fact[];

const MOST_DATES = 14;
const FEWEST_TO_COMPARE = 3;

const within = (day: Day, period?: Period): boolean =>
  !period || (day >= period.first && day <= period.last);

const daysIn = (track: Track, today: Day, period?: Period): HabitDay[] =>
  habitDays(track, today).filter(({ day }) => within(day, period));

const streak: Answer = ({ today }, { periods: [period] }, track) => {
  let [run, longest]: [Day[], Day[]] = [[], []];
  for (const { day, kept } of daysIn(track, today, period)) {
    if (kept) run.push(day);
    else run = [];
    if (run.length >= longest.length) longest = run;
  }
  const now = habits.streakFact(track, today);
  if (longest.length < 2 || track.reported) return [now];
  const dates = `from ${sayDay(longest[0]!, today)} to ${sayDay(longest.at(-1)!, today)}`;
  if (!period) return [now, habits.habitFact(track, `The longest ran ${dates}.`)];
  const text = `Your longest streak ${during(period, today)} was ${counted(longest.length, "day")}, ${dates}.`;
  return [habits.habitFact(track, text, period), now];
};

const weekday: Answer = ({ today }, { periods: [period], weekdays }, track) => {
  const days = daysIn(track, today, period);
  const share = (one: number): number => keptShare(days.filter((day) => day.weekday === one));
  const ranked = [...new Set(days.map((day) => day.weekday))].sort((a, b) => share(a) - share(b));
  const asked = weekdays.length > 0 ? weekdays : new Set([ranked[0]!, ranked.at(-1)!]);
  const standsOut =
    weekdays.length === 0 && ranked.length > 1 && share(ranked[0]!) < share(ranked[1]!);
  return present([
    standsOut && { text: `${WEEKDAYS[ranked[0]!]} is your weakest day for ${nounOf(track)}.` },
    ...[...asked].map((one) => habits.weekdayRecordFact(track, one, days)),
  ]);
};

/** The days themselves, when they are few enough to list. */
export function datesFact(track: Track, missed: boolean, period: Period, today: Day): Fact | null {
  const days = habits.occasions(track, missed, today).filter((day) => within(day, period));
  if (days.length === 0 || days.length > MOST_DATES || period.first === period.last) return null;
  const phrase = missed ? missedPhrase(track.habit) : keptPhrase(track.habit);
  const dates = listed(days.map((day) => sayDay(day, today)));
  return habits.habitFact(track, `You ${phrase} on ${dates}.`);
}

const occasion: Answer = ({ today, entryOn }, { form, missed, periods: [period] }, track) => {
  const days = habits.occasions(track, missed, today).filter((day) => within(day, period));
  const dates = form === "when" && period && datesFact(track, missed, period, today);
  if (dates) return [dates, habits.habitPeriodFact(track, period, today)];
  if (period && days.length === 0) return [habits.habitPeriodFact(track, period, today)];
  const which = form === "first" ? "first" : "last";
  const day = days.at(which === "first" ? 0 : -1);
  const entry = day && entryOn.get(day);
  const keywords = habitKeywords(track.habit);
  const excerpt = entry ? excerptOf(entry, ["win", "lesson"], keywords) : undefined;
  return present([
    period && habits.habitPeriodFact(track, period, today),
    { ...habits.occasionFact(track, { which, missed, day }, today), entries: present([entry]) },
    excerpt && sharedStems(excerpt.text, keywords) > 0 && quoteFact(excerpt, today),
    !period && which === "last" && habits.recordFact(track, today),
  ]);
};

const extreme: Answer = (history, question, track) => {
  const { today } = history;
  const { stretch } = question;
  if (!stretch)
    return /\bday\b/i.test(question.text)
      ? weekday(history, question, track)
      : streak(history, question, track);
  const sign = question.form === "best" ? -1 : 1;
  const groups = scores.byStretch(
    daysIn(track, today, question.periods[0]),
    stretch,
    ({ day }) => day,
  );
  const fullest = Math.max(...groups.map(({ length }) => length));
  const [days] = groups
    .filter(({ length }) => length * 2 > fullest)
    .reverse()
    .sort((a, b) => sign * (keptShare(a) - keptShare(b)));
  if (!days) return [];
  const span = scores.stretchAround(days[0]!.day, stretch);
  const name = during(span, today).replace(/^in /, "");
  const text = `No ${stretch} was ${sign < 0 ? "better" : "worse"} for ${nounOf(track)} than ${name}.`;
  return [habits.habitFact(track, text), habits.habitPeriodFact(track, span, today)];
};

const effect: Answer = (history, _, track) => {
  const caution = { text: "That shows what goes together, not what causes what." };
  const pattern = patternFacts(history).find(({ habitId }) => habitId === track.habit.id);
  if (pattern) return [pattern, caution];
  const days = habitDays(track, history.today);
  const [kept = [], missed = []] = [days.filter((day) => day.kept), missesIn(days)].map((some) =>
    present(some.map(({ day }) => history.entryOn.get(day))),
  );
  if (Math.min(kept.length, missed.length) < FEWEST_TO_COMPARE)
    return [{ text: `I need more scored days with and without ${nounOf(track)} to compare them.` }];
  const [mean, otherMean] = [meanScore(kept)!, meanScore(missed)!];
  const text = `On days you ${keptPhrase(track.habit)} your average score is ${oneDecimal(mean)}, against ${oneDecimal(otherMean)} on the days you missed.`;
  const isSlight = Math.abs(mean - otherMean) < 0.5;
  return [
    habits.habitFact(track, text),
    isSlight ? { text: "That is too close to call." } : caution,
  ];
};

function verdict(track: Track, [one, other]: readonly Period[], today: Day): Fact | null {
  const [these, those] = [daysIn(track, today, one), daysIn(track, today, other)];
  if (these.length === 0 || those.length === 0) return null;
  const gap = Math.round(100 * keptShare(these)) - Math.round(100 * keptShare(those));
  if (Math.abs(gap) < 3) return { text: "So the two are about level." };
  return { text: `So you kept it up better ${during(gap > 0 ? one! : other!, today)}.` };
}

const tally: Answer = ({ today }, { form, missed, periods, compares }, track) => {
  const [period, other] = periods;
  if (period) {
    const asksForSlips = missed && track.habit.kind === "dont";
    const isShort = daysIn(track, today, period).length <= (asksForSlips ? 31 : 7);
    return present([
      ...periods.slice(0, 2).map((one) => habits.habitPeriodFact(track, one, today)),
      compares && verdict(track, periods, today),
      !other && isShort && datesFact(track, missed, period, today),
    ]);
  }
  const record = habits.recordFact(track, today);
  const allTime = habits.habitPeriodFact(track, null, today);
  const isYoung = record.span?.first === habitDays(track, today)[0]?.day;
  const overall = form === "count" ? [allTime, !isYoung && record] : [record, !isYoung && allTime];
  return present([...overall, weakWeekday(track, today)?.facts.at(-1)]);
};

const ANSWERS: Partial<Record<NonNullable<Question["form"]>, Answer>> = {
  streak,
  weekday,
  first: occasion,
  last: occasion,
  when: occasion,
  best: extreme,
  worst: extreme,
  effect,
};

/** Answers a question from one habit's log. */
export function habitAnswer(history: History, question: Question, track: Track): Fact[] {
  const { today } = history;
  const facts = (ANSWERS[question.form ?? "recall"] ?? tally)(history, question, track);
  const unsynced = habits.unsyncedFacts(track, today);
  if (unsynced.length === 0) return facts.length > 0 ? facts : [habits.recordFact(track, today)];
  if (question.form === "streak") return facts;
  return habitDays(track, today).length > 0 ? [...unsynced, ...facts] : unsynced;
}
