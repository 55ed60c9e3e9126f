import { completionBetween } from "@habit-coach/core/habits/stats";
import type { Track } from "@habit-coach/core/habits/track";

import type { Draft } from "../../draft";
import { goalRecordFact } from "../../gather/commitment-facts";
import { ownFix, weakWeekday } from "../../gather/diagnosis";
import { type Fact, present } from "../../gather/fact";
import { habitDays, missesIn } from "../../gather/habit-days";
import * as scores from "../../gather/score-facts";
import type { History } from "../../history";
import { excerptOf } from "../../language/excerpt";
import { keptPhrase } from "../../language/habit-names";
import { nounOf } from "../../language/habit-wording";
import { counted, listed, WEEKDAYS } from "../../language/wording";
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

function changeFor(history: History, week: Period, track: Track | undefined): string {
  if (!track) return "give each night's goal a time as you write it";
  const { today } = history;
  const missed = missesIn(habitDays(track, today))
    .filter(({ day }) => day >= week.first && day <= week.last)
    .map(({ weekday }) => weekday);
  const usual = weakWeekday(track, today)?.weekday;
  const noun = nounOf(track);
  if (usual !== undefined && missed.includes(usual)) {
    const day = WEEKDAYS[usual];
    const slot = track.habit.kind === "do" && ownFix(history, usual)?.slot;
    return `${day} is the usual trouble with ${noun}, so ${slot ? `try ${day} ${slot}` : "plan that day the night before"}`;
  }
  if (missed.length > 2) {
    if (track.habit.targetCount > 1) return `tie ${noun} to fixed moments, such as meals`;
    return track.habit.kind === "do"
      ? `make ${noun} small enough for a bad day, and give it a fixed time`
      : `choose one thing to do instead when ${noun} gets hard`;
  }
  const days = listed(missed.map((weekday) => WEEKDAYS[weekday]!));
  return `look at what got in the way of ${noun} on ${days}, and plan for it before it comes again`;
}

export function writeRecap(history: History, week: Period, { gently }: { gently: boolean }): Draft {
  const { today } = history;
  const out = createComposer(history, [], RECAP_WORDS);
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
  const steadiest = ranked.find(({ complete, scheduled }) => complete * 2 > scheduled);
  const weakest = ranked.findLast(({ complete, scheduled }) => complete < scheduled);
  out.paragraph();
  for (const { track, complete, scheduled } of new Set(present([steadiest, weakest]))) {
    out.mention({
      text: `You ${keptPhrase(track.habit)} on ${complete} of ${counted(scheduled, "scheduled day")}.`,
    });
  }
  out.quote(
    entries
      .toReversed()
      .filter((entry) => !out.draft.entries.includes(entry))
      .map((entry) => excerptOf(entry, ["lesson"])),
  );

  out.paragraph();
  const keep =
    steadiest && steadiest !== weakest ? nounOf(steadiest.track) : "the nightly reflection";
  out.say(`One thing to keep: ${keep}.`);
  out.say(`One thing to change: ${changeFor(history, week, weakest?.track)}.`);
  return out.draft;
}
