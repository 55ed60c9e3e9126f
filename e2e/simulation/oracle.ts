import { expect } from "vitest";

/** When a thing was done, and whether that device's clock was right. */
export interface Moment {
  step: number;
  rightClock: boolean;
}

interface Slot {
  /** Versions that are owed a place. */
  saved: Map<string, Moment>;
  /** Versions whose save was cut off by a kill, so that either outcome is right. */
  unsure: Set<string>;
  /** Versions that someone saw and replaced or deleted, or whose save failed. */
  gone: Set<string>;
  deletes: Moment[];
}

export type Outcome = "stored" | "failed" | "cut off";

/**
 * What users did, and so what may and must be there in the end. It knows nothing of stamps, queues
 * or merging: each saved version carries a unique token, and each record is a slot of tokens.
 */
export class Oracle {
  /** Nights whose mindful minutes have been written. */
  readonly mindful = new Set<string>();
  /** Each time that the chat was cleared in this round. */
  clears: Moment[] = [];
  /** Versions that a user moved in this round, which outweighs their being replaced elsewhere. */
  readonly reaffirmed = new Set<string>();
  private slots = new Map<string, Slot>();

  private slot(name: string) {
    const empty = { saved: new Map(), unsure: new Set(), gone: new Set(), deletes: [] } as Slot;
    if (!this.slots.has(name)) this.slots.set(name, empty);
    return this.slots.get(name)!;
  }

  private replace(slot: Slot, seen: string[], outcome: Outcome) {
    for (const token of outcome === "failed" ? [] : seen) {
      slot.saved.delete(token);
      (outcome === "stored" ? slot.gone : slot.unsure).add(token);
    }
  }

  saved(name: string, token: string, replaced: string[], outcome: Outcome, moment: Moment) {
    const slot = this.slot(name);
    this.replace(slot, replaced, outcome);
    if (outcome === "stored") slot.saved.set(token, moment);
    else (outcome === "failed" ? slot.gone : slot.unsure).add(token);
  }

  deleted(name: string, seen: string[], outcome: Outcome, moment: Moment) {
    this.replace(this.slot(name), seen, outcome);
    if (outcome !== "failed") this.slot(name).deletes.push(moment);
  }

  /**
   * Checks the state that everyone has agreed on, which then starts the next round.
   * `replayed` is given for a round with a restore.
   */
  settle(present: Map<string, string[]>, replayed?: Set<string>) {
    for (const name of new Set([...this.slots.keys(), ...present.keys()])) {
      const { saved, unsure, gone, deletes } = this.slot(name);
      if (name.startsWith("CoachMessage")) deletes.push(...this.clears);
      const tokens = present.get(name) ?? [];
      for (const [place, token] of tokens.entries()) {
        // A restored server cannot always tell that a version was replaced, and keeps it as a copy.
        const inDoubt = replayed && (place > 0 || replayed.has(token)) && gone.has(token);
        if (inDoubt || this.reaffirmed.has(token)) continue;
        expect(gone.has(token), `${name}: ${token} came back`).toBe(false);
        expect(saved.has(token) || unsure.has(token), `${name}: ${token} is unknown`).toBe(true);
      }
      // A delete may take a version that its user never saw, unless that is plainly the later.
      const mayTake = (deleted: Moment, written: Moment) =>
        deleted.step > written.step || !deleted.rightClock || !written.rightClock;
      const owed = [...saved].filter(([, at]) => !deletes.some((d) => mayTake(d, at)));
      if (/^(Reflection|PassageNote)/.test(name)) {
        for (const [token] of owed) expect(tokens, `${name}: ${token} vanished`).toContain(token);
      } else if (owed.length > 0 && !(name.startsWith("Habit") && deletes.length > 0)) {
        // A habit's delete is final. Otherwise one of the versions must stand.
        expect(tokens, `${name} vanished`).toHaveLength(1);
      }
      const longAgo = { step: -1, rightClock: true };
      this.slots.set(name, {
        saved: new Map(tokens.map((token) => [token, longAgo])),
        unsure: new Set(),
        gone: new Set([...gone, ...saved.keys(), ...unsure].filter((t) => !tokens.includes(t))),
        deletes: [],
      });
    }
    this.clears = [];
    this.reaffirmed.clear();
  }
}
