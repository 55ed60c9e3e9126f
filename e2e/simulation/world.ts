import { setImmediate as nextTurn } from "node:timers/promises";

import { shiftDay } from "@habit-coach/core/day";
import { vi } from "vitest";

import { listRecords } from "../../backend/src/db/records";
import { sha256 } from "../../backend/src/services/sessions";
import { saveServerRecord } from "../../backend/src/services/sync/server-records";
import type { TestServer } from "../../backend/test/server";
import { seededRandom } from "../../bench/journal";
import { agreedTokens } from "./agreement";
import { backUp } from "./backup";
import { FATES, Network } from "./network";
import { Oracle, type Outcome } from "./oracle";
import { Phone } from "./phone";
import { Replays } from "./replays";
import { USER_ACTIONS } from "./user";

const MINUTE = 60_000;
const YEAR = 365 * 24 * 60 * MINUTE;
const CLOCK_OFFSETS = [0, 0, 0, 0, 30_000, 120 * MINUTE, -120 * MINUTE, YEAR, -YEAR];
const ROUNDS = 4;
const ROUND_WITH_A_RESTORE = 2;
const STEPS_PER_ROUND = 150;

export interface Host {
  server: TestServer;
  restart(): Promise<void>;
  /** Makes the server fail in the middle of its next transaction that changes a reflection. */
  failNextTransaction: boolean;
}

/** Three phones on one account, and everything that can go wrong between them. */
export class World {
  private readonly random: () => number;
  private readonly oracle = new Oracle();
  private readonly network = new Network(() => this.host.server.app);
  private readonly phones = ["a", "b", "c"].map((name) => new Phone(name, this.network.fetch));
  private profileId = "";
  private step = 0;
  /** Set from the backup until the phones have converged after its restore. */
  private replays: Replays | undefined;

  constructor(
    private readonly seed: number,
    private readonly host: Host,
    /** How often each thing happened, over all seeds. */
    private readonly tally: Map<string, number>,
  ) {
    this.random = seededRandom(Math.imul(seed, 2654435761));
  }

  private pick = <T>(items: readonly T[]) => items[Math.floor(this.random() * items.length)];

  private weighted<T>(choices: [number, T][]) {
    let roll = this.random() * choices.reduce((sum, [weight]) => sum + weight, 0);
    return choices.find(([weight]) => (roll -= weight) < 0)![1];
  }

  private count<T extends string>(event: T) {
    this.tally.set(event, (this.tally.get(event) ?? 0) + 1);
    return event;
  }

  /** A phone's storage answers within one turn of the event loop, unless its power is cut. */
  private outcomeOf = async (write: Promise<unknown>) => {
    const settled = write.then(
      (): Outcome => "stored",
      (): Outcome => "failed",
    );
    const outcome = await Promise.race([settled, nextTurn<Outcome>("cut off")]);
    this.count(`write ${outcome}`);
    return outcome;
  };

  private async use(phone: Phone) {
    if (!phone.alive || phone.session.status === "unreadable") return void phone.launch();
    if (phone.session.status === "signed-out") {
      return void phone.signIn(`user ${this.seed}`).catch(() => undefined);
    }
    if (phone.session.status !== "ready") return void phone.sync();
    const { oracle, pick, outcomeOf } = this;
    const moment = { step: this.step, rightClock: phone.clockOffset === 0 };
    await this.weighted(USER_ACTIONS)({ phone, oracle, pick, outcomeOf, moment });
  }

  private async moveNetwork() {
    const waiting = this.network.inFlight.length;
    if (waiting === 0) return;
    const fates = Object.entries(FATES).map(([fate, weight]) => [weight, fate] as [number, any]);
    await this.network.resolve(
      Math.floor(this.random() * waiting),
      this.count(this.weighted(fates)),
    );
  }

  private async coachQuotesAnEntry() {
    const { context } = this.host.server;
    const entries = await listRecords(context.db, this.profileId, "Reflection");
    const entry = this.pick(entries.sort((a, b) => a.date.localeCompare(b.date)));
    if (!entry) return;
    const [id, text, citations] = [`reply ${this.step}`, `You wrote "${entry.win}".`, [entry.id]];
    const createdAt = new Date().toISOString();
    const reply = { id, role: "coach" as const, text, citations, createdAt };
    await saveServerRecord(context, this.profileId, "CoachMessage", reply);
    const brief = { id, date: shiftDay(entry.date, 1), focus: text, actions: [], citations };
    await saveServerRecord(context, this.profileId, "Brief", { ...brief, status: "ready" });
  }

  private async mishap(phone: Phone) {
    const { host, network } = this;
    const after = Math.floor(this.random() * 5);
    const mishaps: [number, [string, () => unknown]][] = [
      [3, ["app killed", () => phone.kill()]],
      [3, ["power cut", () => (phone.disk.fault = { kind: "power-cut", after })]],
      [4, ["storage error", () => (phone.disk.fault = { kind: "error", after })]],
      [1, ["sign-out", () => this.signOut(phone)]],
      [1, ["401", () => this.revoke(phone)]],
      [1, ["server failure in a transaction", () => (host.failNextTransaction = true)]],
      [0.1, ["server restart", () => host.restart()]],
      [5, ["late request", () => network.strays.length && network.deliverStray(0)]],
    ];
    const [name, strike] = this.weighted(mishaps);
    this.count(name);
    await strike();
  }

  private signOut(phone: Phone) {
    // A phone that signs out forgets what it has synced, which a restore would then lose for good.
    if (phone.alive && !this.replays) phone.device.signOut().catch(() => undefined);
  }

  private revoke({ credentials }: Phone) {
    const sessions = this.host.server.context.db.deleteFrom("sessions");
    return sessions.where("token_hash", "=", sha256(credentials?.token ?? "")).execute();
  }

  private async drain() {
    for (await nextTurn(); this.network.inFlight.length > 0; await nextTurn()) {
      await this.network.resolve(0, "delivered");
    }
  }

  /** The faults stop, and every phone syncs until it has nothing to send or fetch. */
  private async calm() {
    this.host.failNextTransaction = false;
    for (const phone of this.phones) phone.disk.fault = undefined;
    await this.drain();
    for (const phone of [...this.phones, ...this.phones, ...this.phones]) {
      if (!phone.alive || phone.session.status === "unreadable") await phone.launch();
      if (phone.session.status === "signed-out") void phone.signIn(`user ${this.seed}`);
      await this.drain();
      void phone.sync();
      await this.drain();
    }
  }

  private async check() {
    const { host, profileId, phones, oracle } = this;
    const present = await agreedTokens(host.server.context.db, profileId, phones, oracle.mindful);
    for (const tokens of present.values()) if (tokens.length > 1) this.count("conflict copy");
    oracle.settle(present, this.replays?.tokens);
  }

  private async live(steps: number) {
    for (const end = this.step + steps; this.step < end; this.step++) {
      vi.setSystemTime(Date.now() + 2 * MINUTE);
      const phone = this.pick(this.phones);
      await this.weighted<() => unknown>([
        [38, () => this.use(phone)],
        [14, () => void (phone.alive && phone.sync())],
        [36, () => this.moveNetwork()],
        [10, () => this.mishap(phone)],
        [2, () => this.coachQuotesAnEntry()],
      ])();
      await nextTurn();
    }
  }

  private async liveThroughARestore() {
    const replays = (this.replays = new Replays());
    this.network.onDelivery = (packet) => replays.hear(packet);
    await this.live(this.pick([0, 30]));
    const restore = await backUp(this.host.server.context.db, this.profileId);
    await this.live(this.pick([20, 60, 120]));
    await restore(this.host.server.context.db);
    replays.restored = true;
    this.count("backup restored");
    vi.setSystemTime(Date.now() + MINUTE);
    await this.live(this.pick([0, 40, 80]));
    await this.calm();
    while (this.network.strays.length > 0) await this.network.deliverStray(0);
  }

  async run() {
    vi.setSystemTime("2027-03-02T21:00:00Z");
    for (const phone of this.phones) phone.clockOffset = this.pick(CLOCK_OFFSETS);
    await this.calm();
    this.profileId = this.phones[0].store.profileId;

    for (let round = 0; round < ROUNDS; round++) {
      if (round === ROUND_WITH_A_RESTORE) await this.liveThroughARestore();
      else await this.live(STEPS_PER_ROUND);
      await this.calm();
      await this.check();
      this.replays = undefined;
    }
    // The requests that are still on their way arrive last of all, and must change nothing.
    while (this.network.strays.length > 0) await this.network.deliverStray(0);
    for (const phone of this.phones) phone.kill();
    await this.calm();
    await this.check();
  }
}
