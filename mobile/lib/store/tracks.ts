import type { Day } from "@habit-coach/core/day";
import { creationDay, type Tally, type Track, trackOf } from "@habit-coach/core/habits/track";
import type { Habit } from "@habit-coach/core/schemas/records";

import { logShardPrefix } from "./shards";
import type { Snapshot } from "./snapshot";
import { LogYear, YearlyTallies } from "./yearlyTallies";

interface History {
  years: Map<string, LogYear>;
  unsaved: Map<Day, Tally>;
  track?: Track;
}

const storedOn = ({ years }: History, day: Day): Tally | undefined =>
  years.get(day.slice(0, 4))?.tallies.get(day);

const sameTally = (a?: Tally, b?: Tally): boolean =>
  a?.count === b?.count && a?.slipped === b?.slipped;

/** Each habit's track. One keeps its identity until its habit or logs change. */
export class Tracks {
  /** By the prefix of the habit's log rows. */
  private readonly histories = new Map<string, History>();
  private listed: { habits: object; tracks: readonly Track[] } | undefined;

  constructor(private readonly snapshot: Snapshot) {
    for (const name of snapshot.names("HabitLog/")) this.readRow(name);
  }

  tracksOf(habits: ReadonlyMap<string, Habit>): readonly Track[] {
    if (this.listed?.habits !== habits) {
      this.listed = { habits, tracks: Array.from(habits.values(), (habit) => this.track(habit)) };
    }
    return this.listed.tracks;
  }

  /** `tapped` is the one day that changed, if only one did. The track stays if it shows that already. */
  readRow(name: string, tapped?: Day): void {
    const year = name.slice(-4);
    const history = this.history(name.slice(0, -year.length));
    const text = this.snapshot.rows.get(name);
    if (text === undefined) history.years.delete(year);
    else history.years.set(year, new LogYear(text));
    const shown = tapped && history.unsaved.get(tapped);
    if (!shown || !sameTally(shown, storedOn(history, tapped))) this.forget(history);
  }

  /**
   * Shows a change ahead of storage, until the returned function is called. That says whether
   * the track has changed again, as it does when the write has failed.
   */
  showEarly(habitId: string, day: Day, change: (tally?: Tally) => Tally): () => boolean {
    const history = this.history(logShardPrefix(habitId));
    const shown = change(history.unsaved.get(day) ?? storedOn(history, day));
    history.unsaved.set(day, shown);
    this.forget(history);

    return () => {
      if (history.unsaved.get(day) !== shown) return false;
      history.unsaved.delete(day);
      if (sameTally(storedOn(history, day), shown)) return false;
      this.forget(history);
      return true;
    };
  }

  private track(habit: Habit): Track {
    const history = this.history(logShardPrefix(habit.id));
    if (history.track?.habit !== habit) {
      const logs = new YearlyTallies(new Map(history.years), new Map(history.unsaved));
      history.track = trackOf(habit, logs, logs.throughYearOf(creationDay(habit)));
    }
    return history.track;
  }

  private forget(history: History): void {
    history.track = undefined;
    this.listed = undefined;
  }

  private history(prefix: string): History {
    const history = this.histories.get(prefix) ?? { years: new Map(), unsaved: new Map() };
    this.histories.set(prefix, history);
    return history;
  }
}
