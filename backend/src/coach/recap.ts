import type { Day } from "@habit-coach/core/day";
import type { Journal } from "@habit-coach/core/schemas/journal";
import type { WeeklyRecap } from "@habit-coach/core/schemas/records";

import { commission } from "./commission";
import { citationsOf, textOf } from "./draft";
import { type Engine, type Moment, report } from "./engine";
import type { Gathered } from "./gather/gather";
import { habitPeriodFact } from "./gather/habit-facts";
import { entriesIn } from "./gather/score-facts";
import { activeTracks, historyOf } from "./history";
import { gravestOf, screenEntries } from "./screening";
import { weekPeriod } from "./search/calendar";
import { weekFacts, writeRecap } from "./write/built-in/recap";

export type WrittenRecap = Omit<WeeklyRecap, "id" | "profileId" | "updatedAt">;

export const ENTRIES_FOR_A_RECAP = 3;

/** Null when the week has too few entries. */
export async function recap(
  engine: Engine,
  journal: Journal,
  { weekStart, now }: Moment & { weekStart: Day },
  signal?: AbortSignal,
): Promise<WrittenRecap | null> {
  const startedAt = performance.now();
  const history = historyOf(journal, now);
  const week = weekPeriod(weekStart);
  const entries = entriesIn(history, week);
  if (entries.length < ENTRIES_FOR_A_RECAP) return null;
  const risk = gravestOf(await screenEntries(entries, engine.screen));

  const habits = activeTracks(history).filter(({ start }) => start <= week.last);
  const gather = (): Gathered => ({
    facts: weekFacts(history, week),
    standing: habits.map((track) => habitPeriodFact(track, week, history.today)),
    found: [...entries],
    recent: entries.toReversed(),
  });
  const written =
    risk.level === "none" ? await commission(engine, "recap", { history, gather, signal }) : null;
  const safety = written?.draft.flag ?? risk.level;
  const byModel = safety === "none" && written?.survived ? written.draft : null;
  const draft = byModel ?? writeRecap(history, week, { gently: safety !== "none" });

  const writer = byModel ? "model" : "built-in";
  report(engine, { task: "recap", writer, startedAt, stated: draft.stated }, gather, written);
  return {
    weekStart,
    status: "ready",
    text: textOf(draft),
    citations: citationsOf(draft),
    safety,
    writer,
  };
}
