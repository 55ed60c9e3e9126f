import { type Day, dayAt } from "@habit-coach/core/day";
import type { Tally } from "@habit-coach/core/habits/track";
import type { Entity, Preferences, RecordOf } from "@habit-coach/core/schemas/records";
import { type ListedEntity, liveOnly, logKey } from "@habit-coach/core/sync/keys";

import { receiveAnswer } from "../sync/incoming";
import { type Commit, type Database, openDatabase } from "./database";
import { remove, removeChat } from "./deletes";
import { type Author, type Fields, save, setHealthWritten, setPreferences } from "./edits";
import { type Ledger, newLedger } from "./ledger";
import { createListeners } from "./listeners";
import { createLocalValues, type LocalValues } from "./localValues";
import type { Storage } from "./storage";
import { Views } from "./views";

export type Updater<E extends ListedEntity> = (current: RecordOf<E> | undefined) => Fields<E>;

export type TallyChange = (tally: Tally) => Partial<Tally>;

/** One profile's data on this device. */
export interface Store extends Pick<Database, "transact" | "close"> {
  profileId: string;
  views: Views;
  locals: LocalValues;
  ledger(): Ledger;
  onCommit(listener: (commit: Commit) => void): () => void;
  save<E extends ListedEntity>(entity: E, fields: Fields<E>): Promise<RecordOf<E>>;
  update<E extends ListedEntity>(entity: E, key: string, change: Updater<E>): Promise<RecordOf<E>>;
  /** Shows in the tracks at once, and goes back if storage fails. */
  changeLog(habitId: string, date: Day, change: TallyChange): Promise<void>;
  remove(entity: ListedEntity, keys: readonly string[]): Promise<void>;
  clearChat(): Promise<void>;
  markHealthWritten(date: Day): Promise<void>;
  savePreferences(changes: Partial<Preferences>): Promise<void>;
  accept<E extends Entity>(entity: E, record: RecordOf<E>): Promise<void>;
}

const WIPED: Ledger = { ...newLedger(""), signedOut: true };

/** Rejects, having written nothing over it, if what Today needs cannot be read. */
export async function openStore(storage: Storage, author: Author): Promise<Store> {
  const commits = createListeners<Commit>();
  const database = await openDatabase(storage, author.randomId(), (commit) => {
    views.follow(commit);
    commits.emit(commit);
  });
  const { snapshot, transact, close } = database;
  const views = new Views(snapshot);
  const ledger = (): Ledger => snapshot.ledger ?? WIPED;
  try {
    ledger();
    const today = dayAt(new Date(author.now()));
    for (const { logs } of views.tracks()) logs.get(today);
    views.records("Reflection");
    await transact("server", (on) => delete on.ledger.signedOut);
  } catch (error) {
    await close();
    throw error;
  }

  const update: Store["update"] = (entity, key, change) =>
    transact("local", (on) => save(on, author, entity, change(liveOnly(on.get(entity, key)))));

  async function changeLog(habitId: string, date: Day, change: TallyChange): Promise<void> {
    function changed(log?: Tally): Tally {
      const tally = { count: log?.count ?? 0, slipped: log?.slipped ?? false };
      return { ...tally, ...change(tally) };
    }
    const redraw = (): void => commits.emit({ rows: [], records: [] });
    const settle = views.logs.showEarly(habitId, date, changed);
    redraw();
    try {
      await update("HabitLog", logKey(habitId, date), (log) => ({
        habitId,
        date,
        ...changed(log),
      }));
    } finally {
      if (settle()) redraw();
    }
  }

  return {
    profileId: author.profileId,
    views,
    locals: createLocalValues(database, (row) => commits.emit({ rows: [row], records: [] })),
    ledger,
    transact,
    close,
    onCommit: commits.add,
    save: (entity, fields) => transact("local", (on) => save(on, author, entity, fields)),
    update,
    changeLog,
    remove: (entity, keys) =>
      transact("local", (on) => keys.forEach((key) => remove(on, entity, key, author.now()))),
    clearChat: () => transact("local", (on) => removeChat(on, author.now())),
    markHealthWritten: (date) => transact("local", (on) => setHealthWritten(on, date)),
    savePreferences: (changes) => transact("local", (on) => setPreferences(on, author, changes)),
    accept: (entity, record) =>
      transact("server", (on) => {
        // An answer can arrive after its account has signed out and another has signed in.
        const owner = entity === "Profile" ? record.id : "profileId" in record && record.profileId;
        if (on.ledger.signedOut || (owner && owner !== author.profileId)) return;
        receiveAnswer(on, entity, record);
      }),
  };
}
