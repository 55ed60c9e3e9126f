import type { Day } from "@habit-coach/core/day";
import type { Tally } from "@habit-coach/core/habits/track";

import { readTallies } from "./shards";

type Tallies = ReadonlyMap<Day, Tally>;

/** One stored row of a habit's logs, parsed when a day of it is first asked for. */
export class LogYear {
  private parsed: Tallies | undefined;

  constructor(private readonly text: string) {}

  get tallies(): Tallies {
    return (this.parsed ??= readTallies(this.text));
  }
}

/** A habit's logs, such that neither start-up nor a tap works through years that it does not show. */
export class YearlyTallies implements Tallies {
  private merged: Tallies | undefined;

  constructor(
    private readonly years: ReadonlyMap<string, LogYear>,
    /** Taps that storage has yet to confirm. */
    private readonly unsaved: Tallies,
  ) {}

  get(day: Day): Tally | undefined {
    return this.unsaved.get(day) ?? this.years.get(day.slice(0, 4))?.tallies.get(day);
  }

  has(day: Day): boolean {
    return this.get(day) !== undefined;
  }

  /** The logs of every year up to that of `day`, and the unsaved ones. */
  throughYearOf(day: Day): Tallies[] {
    const years = [...this.years].filter(([year]) => year <= day.slice(0, 4));
    return [...years.map(([, { tallies }]) => tallies), this.unsaved];
  }

  get size(): number {
    return this.all().size;
  }

  keys(): MapIterator<Day> {
    return this.all().keys();
  }

  values(): MapIterator<Tally> {
    return this.all().values();
  }

  entries(): MapIterator<[Day, Tally]> {
    return this.all().entries();
  }

  [Symbol.iterator](): MapIterator<[Day, Tally]> {
    return this.entries();
  }

  forEach(visit: (tally: Tally, day: Day, all: Tallies) => void): void {
    this.all().forEach(visit);
  }

  private all(): Tallies {
    return (this.merged ??= new Map(this.throughYearOf("9999").flatMap((year) => [...year])));
  }
}
