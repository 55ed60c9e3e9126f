import { completionBetween } from "@habit-coach/core/habits/stats";

import type { Draft } from "../../draft";
import { goalRecordFact } from "../../gather/commitment-facts";
import { weakWeekday } from "../../gather/diagnosis";
import { type Fact, present } from "../../gather/fact";
import * as scores from "../../gather/score-facts";
import type { History } from "../../history";
import { excerptOf } from "../../language/excerpt";
import { keptPhrase } from "../../language/habit-names";
import { counted, WEEKDAYS } from "../../language/wording";
import type { Period } from "../../search/calendar";
import { createComposer } from "./composer";

const RECAP_WORDS = 170;

export function weekFacts(history: History, week: Period): Fact[] {
  const entries = scores.entriesIn(history, week);
  const varied = entries.some(({ score }) => score !== entries[0]!.score);
  return present([
    ...scores.trendFacts(history, week),
    ...(varied ? (["best", "worst"] as const) : []).flatMap((extreme) =>
      scores.extremeDayFacts(history, week, extreme).map((fact) => ({
        ...fact,
        text: fact.text.replace(/ in the week of \d+ \w+(?: \d{4})?/, ""),
      })),
    ),
    goalRecordFact(history, week, "Over the week"),
  ]);
}

export function writeRecap(history: History, week: Period, { gently }: { gently: boolean }): Draft {
  const { today } = history;
  const out = createComposer(today, [], RECAP_WORDS);
  const entries = scores.entriesIn(history, week);
  if (gently) {
    out.say(
      "Some of this week was very hard, and you still took the time to write it down. This is no week to be judged by figures.",
    );
    out.quote(scores.extremeEntries(entries, "best").map((entry) => excerptOf(entry, ["win"])));
    out.say(
      "For the week ahead, keep whatever gave you rest, and let one person you trust, or a doctor, know how things are. Help in the app lists people you can talk to at any hour.",
    );
    return out.draft;
  }
  weekFacts(history, week).forEach(out.mention);

  const ranked = history.tracks
    .map((track) => ({ track, ...completionBetween(track, week.first, week.last, today) }))
    .filter(({ scheduled }) => scheduled > 0)
    .sort(
      (a, b) => b.complete / b.scheduled - a.complete / a.scheduled || b.scheduled - a.scheduled,
    );
  const steadiest = ranked.find(({ complete }) => complete > 0);
  const weakest = ranked.findLast(({ complete, scheduled }) => complete < scheduled);
  out.paragraph();
  for (const { track, complete, scheduled } of new Set(present([steadiest, weakest]))) {
    out.say(
      `You ${keptPhrase(track.habit)} on ${complete} of ${counted(scheduled, "scheduled day")}.`,
    );
  }
  out.quote(
    entries
      .toReversed()
      .filter((entry) => !out.draft.entries.includes(entry))
      .map((entry) => excerptOf(entry, ["lesson"])),
  );

  out.paragraph();
  const keep =
    steadiest && steadiest !== weakest ? steadiest.track.habit.name : "the nightly reflection";
  out.say(`One thing to keep: ${keep}.`);
  const weekday = weakest && weakWeekday(weakest.track, today)?.weekday;
  const when = weekday === undefined ? "" : ` on ${WEEKDAYS[weekday]}s`;
  out.say(
    weakest
      ? `One thing to change: decide in advance how you will handle ${weakest.track.habit.name}${when}.`
      : "One thing to change: give each night's goal a time as you write it.",
  );
  return out.draft;
}
