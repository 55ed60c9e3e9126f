import { mondayOf, shiftDay, weekdayOf } from "@habit-coach/core/day";
import type { Track } from "@habit-coach/core/habits/track";
import { LIMITS } from "@habit-coach/core/limits";
import { meanScore } from "@habit-coach/core/reflections/answers";

import { boasts } from "../../choose/short-moves";
import * as commitments from "../../gather/commitment-facts";
import { explanations, weakWeekday } from "../../gather/diagnosis";
import { present, quoted } from "../../gather/fact";
import { keptShare, missesIn, recentDays, weakestFirst } from "../../gather/habit-days";
import { comebackFact, habitPeriodFact, missedRunFact, recordFact } from "../../gather/habit-facts";
import * as scores from "../../gather/score-facts";
import { patternFacts, reflectionStreakFact } from "../../gather/standing";
import { activeTracks, entriesBetween } from "../../history";
import { excerptOf } from "../../language/excerpt";
import { habitKeywords } from "../../language/habit-names";
import { blamesThemselves } from "../../language/mood";
import { entryStems, sharedStems, stemSet } from "../../language/stems";
import { oneDecimal, sayDay, uncapitalised } from "../../language/wording";
import type { Exhibit } from "../../library";
import { weekPeriod } from "../../search/calendar";
import type { Turn } from "../../turn";
import type { Composer } from "./composer";
import { relatedExcerpts } from "./related";

const YOUNG_JOURNAL = 30;
const DOING_WELL = 0.6;

/** The habit's record, set against what the user has just said of themselves. */
export function showRecord(turn: Turn, out: Composer, track: Track): void {
  const { history, text } = turn;
  const { today } = history;
  const days = recentDays(track, today);
  const record = recordFact(track, today);
  const isFresh = out.isNew(record.text);
  const [period] = turn.question.periods;
  if (blamesThemselves(text) && days.length >= 3 && keptShare(days) >= DOING_WELL) {
    out.mention({ text: record.text.replace(/^You /, "You're hard on yourself for someone who ") });
  } else if (boasts(text) && missesIn(days).length > 0) {
    out.answer({ text: `The log doesn't quite say that: ${uncapitalised(record.text)}` });
  } else if (
    period &&
    /^(?:the week|the last|the past|\p{Lu})/u.test(period.label) &&
    track === turn.question.track
  ) {
    out.mention({
      text: `By the log, ${uncapitalised(habitPeriodFact(track, period, today).text)}`,
    });
  } else if (days.length > 0 || !turn.guided) {
    out.mention(record);
  }
  const weak = weakWeekday(track, today);
  if (!out.mention(missedRunFact(track, today))) out.mention(weak?.facts[0]);
  // A second quotation to the same effect would add nothing.
  if (
    isFresh &&
    !out.quote(explanations(history, track)) &&
    !weak &&
    history.entries.length < YOUNG_JOURNAL
  ) {
    const keywords = habitKeywords(track.habit);
    const latest = history.entries.slice(-7).reverse();
    const excerpts = present(
      latest.map((entry) => excerptOf(entry, ["lesson", "win", "goal"], keywords)),
    );
    out.quote(excerpts.filter((excerpt) => sharedStems(excerpt.text, keywords) > 0));
  }
}

function showWeek({ history }: Turn, out: Composer): void {
  const { today } = history;
  const lastWeek = weekPeriod(shiftDay(mondayOf(today), -1));
  const week = weekdayOf(today) === 1 ? lastWeek : scores.lastDays(7, today);
  const entries = scores.entriesIn(history, week);
  scores.trendFacts(history, week).forEach(out.answer);
  if (entries.length > 1) scores.extremeDayFacts(history, week, "best").forEach(out.mention);
  out.mention(commitments.goalRecordFact(history, week, "Over those days"));
}

/** One of their own good days, on the subject if there is one. */
function showException({ history, focus, found }: Turn, out: Composer): void {
  const keywords = focus ? habitKeywords(focus.habit) : new Set<string>();
  const recent = history.entries.slice(-60);
  const onSubject = focus
    ? recent.filter((entry) => [...keywords].some((stem) => entryStems(entry).has(stem)))
    : found.relevant;
  const usual = meanScore(history.entries)!;
  const good = (onSubject.length > 0 ? onSubject : recent)
    .filter(({ score }) => score > usual)
    .reverse();
  const [excerpt] = present(
    good
      .sort((a, b) => b.score - a.score)
      .map((entry) => excerptOf(entry, ["win", "lesson"], keywords)),
  );
  if (!excerpt) return;
  const { entry } = excerpt;
  out.mention({
    text: `You scored ${sayDay(entry.date, history.today)} ${entry.score === 8 ? "an" : "a"} ${entry.score}, and ${quoted(excerpt)}.`,
    entries: [entry],
  });
}

/** A hard day that passed. */
function showLongView({ history }: Turn, out: Composer): void {
  const { today } = history;
  const settled = entriesBetween(history, shiftDay(today, -365), shiftDay(today, -21));
  const low = scores.extremeEntries(settled, "worst").at(-1);
  const excerpt = low && excerptOf(low, ["lesson", "win"]);
  if (!low || !excerpt) return;
  const span = { first: shiftDay(low.date, 8), last: shiftDay(low.date, 14) };
  const later = entriesBetween(history, span.first, span.last);
  if (later.length < 3 || meanScore(later)! < low.score + 2) return;
  out.mention({
    text: `On ${sayDay(low.date, today)} you scored the day ${low.score} and ${quoted(excerpt)}. Within a fortnight your days were averaging ${oneDecimal(meanScore(later)!)}.`,
    entries: [low],
  });
}

function showTrend({ history, question }: Turn, out: Composer): void {
  const [period] = question.periods;
  const named = period?.first === period?.last && history.entryOn.get(period?.first ?? "");
  const entry = named || (history.entries.length < 3 && history.entries.at(-1));
  if (entry) return void out.quote([excerptOf(entry, ["lesson", "win"])]);
  if (history.entries.length === 0) return;
  const facts = scores.trendFacts(history, scores.lastDays(14, history.today));
  if (facts.every(out.mention) && facts[1]?.text.includes(" above ")) {
    out.say("So the record is moving more than it may feel.");
  }
}

function showStrength(turn: Turn, out: Composer): void {
  const { history, focus } = turn;
  const track = weakestFirst(activeTracks(history), history.today).at(-1);
  const days = track ? recentDays(track, history.today) : [];
  if (focus) return showRecord(turn, out, focus);
  if (!blamesThemselves(turn.text)) return void out.quote(relatedExcerpts(turn));
  if (track && days.length >= 3 && keptShare(days) >= DOING_WELL) {
    out.mention({
      text: `The record is kinder than that: ${uncapitalised(recordFact(track, history.today).text)}`,
    });
  } else if (history.entryOn.has(shiftDay(history.today, -2))) {
    out.mention(reflectionStreakFact(history));
  }
  showException(turn, out);
}

const EXHIBITS: Record<Exhibit, (turn: Turn, out: Composer) => unknown> = {
  record: (turn, out) =>
    turn.focus ? showRecord(turn, out, turn.focus) : EXHIBITS.related(turn, out),
  related: (turn, out) =>
    out.quote(
      relatedExcerpts(turn).toSorted(
        (a, b) => Number(a.field === "goal") - Number(b.field === "goal"),
      ),
    ),
  goal({ history, text }, out) {
    const said = stemSet(text);
    out.mention(
      commitments.unkeptGoalFacts(history).find(({ latest }) => sharedStems(latest.text, said) > 0),
    );
  },
  exception(turn, out) {
    // Only scaling looks at good days as such. Elsewhere one must bear on the subject.
    if (turn.focus || turn.guided?.playbook.id === "scaling") showException(turn, out);
  },
  pattern({ history, focus, guided }, out) {
    if (!focus && guided?.playbook.id !== "scaling") return;
    const facts = patternFacts(history).filter(({ pattern }) => !pattern.otherDaysAreOff);
    out.mention(facts.find(({ habitId }) => !focus || habitId === focus.habit.id));
  },
  trend: (turn, out) => (turn.focus ? showRecord(turn, out, turn.focus) : showTrend(turn, out)),
  week: showWeek,
  weakest(turn, out) {
    const { today } = turn.history;
    const [track] = weakestFirst(activeTracks(turn.history), today);
    if (track && missesIn(recentDays(track, today)).length > 0) showRecord(turn, out, track);
  },
  strength: showStrength,
  comeback({ focus, history }, out) {
    const { today } = history;
    if (!focus) return void out.mention(commitments.duePlanFacts(history).at(-1));
    const isLogged = missesIn(recentDays(focus, today)).some(
      ({ day }) => day >= shiftDay(today, -LIMITS.daysBack),
    );
    if (!isLogged && focus.habit.kind === "dont")
      out.say("It isn't in the log yet; add it, since a true record is worth more than a streak.");
    else if (out.draft.entries.length === 0) out.mention(comebackFact(focus, today));
  },
  today({ history: { entryOn, today } }, out) {
    const entry = entryOn.get(today);
    const eve = entryOn.get(shiftDay(today, -1));
    out.quote([entry ? excerptOf(entry) : eve && excerptOf(eve, ["goal"])]);
  },
  "long-view": (turn, out) => out.quote(relatedExcerpts(turn)) ?? showLongView(turn, out),
  advice: ({ obstacle }, out) =>
    out.say(
      ...(obstacle?.advice ?? [
        "It is easier to change the moment than to change your willpower in it.",
      ]),
    ),
  passage({ passages, guided }, out) {
    const [theme] = guided?.playbook.themes ?? [];
    passages.filter(({ themes }) => themes[0] === theme).some(out.passage);
  },
};

export function show(exhibits: readonly Exhibit[], turn: Turn, out: Composer): void {
  for (const exhibit of exhibits) EXHIBITS[exhibit](turn, out);
}
