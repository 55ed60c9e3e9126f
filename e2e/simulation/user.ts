import { swapWithCopy } from "@habit-coach/core/reflections/copies";
import { logKey } from "@habit-coach/core/sync/keys";

import type { Moment, Oracle, Outcome } from "./oracle";
import type { Phone } from "./phone";

const NIGHTS = ["2027-02-27", "2027-02-28", "2027-03-01", "2027-03-02"];
// The other nights are never deleted, so that nothing excuses a loss there.
const DELETABLE_NIGHTS = NIGHTS.slice(0, 2);

/** The tokens in a record. */
export const TOKENS: Record<string, (record: any) => string[]> = {
  Reflection: (entry) => [entry, ...(entry.conflictCopies ?? [])].map(({ win }) => win),
  PassageNote: (note) => [note, ...(note.conflictCopies ?? [])].map(({ text }) => text),
  Habit: ({ name }) => [name],
  HabitLog: ({ count }) => [String(count)],
  CoachMessage: ({ role, text }) => (role === "user" ? [text] : []),
  Profile: ({ timezone }) => (timezone === "UTC" ? [] : [timezone]),
};

export interface Turn {
  phone: Phone;
  oracle: Oracle;
  moment: Moment;
  pick<T>(items: readonly T[]): T;
  outcomeOf(write: Promise<unknown>): Promise<Outcome>;
}

const read = ({ phone }: Turn, entity: any, key: string): any =>
  phone.store.views.records(entity).get(key);
const keys = ({ phone }: Turn, entity: any) => [...phone.store.views.records(entity).keys()];
const tokensAt = (turn: Turn, entity: string, key: string) =>
  read(turn, entity, key) ? TOKENS[entity](read(turn, entity, key)) : [];
const tokenOf = ({ moment }: Turn) => `text ${moment.step}`;

async function save(turn: Turn, entity: any, key: string, fields: any, keepsCopies = true) {
  const seen = tokensAt(turn, entity, key).slice(0, keepsCopies ? 1 : undefined);
  const outcome = await turn.outcomeOf(turn.phone.store.save(entity, fields));
  turn.oracle.saved(`${entity}/${key}`, TOKENS[entity](fields)[0], seen, outcome, turn.moment);
}

/** `along` names the slots that go too, whether or not this phone has seen them. */
async function remove(turn: Turn, entity: any, key: string | undefined, along: string[] = []) {
  if (!key || !read(turn, entity, key)) return;
  const seen = tokensAt(turn, entity, key);
  const outcome = await turn.outcomeOf(turn.phone.store.remove(entity, [key]));
  turn.oracle.deleted(`${entity}/${key}`, seen, outcome, turn.moment);
  for (const name of along) turn.oracle.deleted(name, [], outcome, turn.moment);
}

function reflect(turn: Turn) {
  const date = turn.pick(NIGHTS);
  const keepsCopies = turn.pick([true, true, true, false]);
  const fields = { date, score: 7, win: tokenOf(turn), lesson: "", goal: "", voiceUsed: false };
  const goalOutcome = turn.pick(["kept", null]);
  const conflictCopies = keepsCopies ? undefined : [];
  return save(turn, "Reflection", date, { ...fields, goalOutcome, conflictCopies }, keepsCopies);
}

async function swapVersions(turn: Turn) {
  const entry = read(turn, "Reflection", turn.pick(NIGHTS.slice(2)));
  if (!entry?.conflictCopies?.length) return;
  for (const { win } of [entry, entry.conflictCopies[0]]) turn.oracle.reaffirmed.add(win);
  const swapped = swapWithCopy(entry, entry.conflictCopies[0]);
  await turn.outcomeOf(turn.phone.store.save("Reflection", swapped));
}

function saveHabit(turn: Turn) {
  const id = turn.pick([...keys(turn, "Habit"), `habit ${turn.moment.step}`]);
  const terms = { kind: "do", scheduleDays: [1], targetCount: 1, archived: false };
  const createdAt = "2027-02-01T09:00:00.000Z";
  return save(turn, "Habit", id, { id, name: tokenOf(turn), createdAt, ...terms });
}

async function logHabit(turn: Turn) {
  const [habitId, date] = [turn.pick(keys(turn, "Habit")), turn.pick(DELETABLE_NIGHTS)];
  const fields = { habitId, date, count: turn.moment.step, slipped: false };
  if (habitId) await save(turn, "HabitLog", logKey(habitId, date), fields);
}

function deleteHabit(turn: Turn) {
  const id = turn.pick(keys(turn, "Habit"));
  const logs = DELETABLE_NIGHTS.map((date) => `HabitLog/${logKey(id, date)}`);
  return remove(turn, "Habit", id, logs);
}

function writeNote(turn: Turn) {
  const date = turn.pick(DELETABLE_NIGHTS);
  const conflictCopies = turn.pick([undefined, undefined, []]);
  const fields = { date, passageId: 1, text: tokenOf(turn), conflictCopies };
  return save(turn, "PassageNote", date, fields, !conflictCopies);
}

function sendMessage(turn: Turn) {
  const id = `message ${turn.moment.step}`;
  const createdAt = new Date().toISOString();
  return save(turn, "CoachMessage", id, { id, role: "user", text: tokenOf(turn), createdAt });
}

async function clearChat(turn: Turn) {
  const seen = keys(turn, "CoachMessage").map(
    (id) => [`CoachMessage/${id}`, tokensAt(turn, "CoachMessage", id)] as const,
  );
  const outcome = await turn.outcomeOf(turn.phone.store.clearChat());
  for (const [name, tokens] of seen) turn.oracle.deleted(name, tokens, outcome, turn.moment);
  if (outcome !== "failed") turn.oracle.clears.push(turn.moment);
}

async function setPreferences(turn: Turn) {
  const { store } = turn.phone;
  const seen = tokensAt(turn, "Profile", store.profileId);
  const changes = { timezone: tokenOf(turn), aiSharing: turn.pick([true, false, undefined]) };
  const outcome = await turn.outcomeOf(store.savePreferences(changes));
  turn.oracle.saved(`Profile/${store.profileId}`, changes.timezone, seen, outcome, turn.moment);
}

async function writeMindfulMinutes(turn: Turn) {
  const date = turn.pick(NIGHTS);
  if (!read(turn, "Reflection", date)) return;
  const outcome = await turn.outcomeOf(turn.phone.store.markHealthWritten(date));
  if (outcome === "stored" && !DELETABLE_NIGHTS.includes(date)) turn.oracle.mindful.add(date);
}

function askForBrief(turn: Turn) {
  const fields = { date: turn.pick(NIGHTS), focus: "", actions: [], status: "pending" as const };
  return turn.outcomeOf(turn.phone.store.save("Brief", fields));
}

/** With how often each is done. */
export const USER_ACTIONS: [number, (turn: Turn) => Promise<unknown>][] = [
  [10, reflect],
  [3, (turn) => remove(turn, "Reflection", turn.pick(DELETABLE_NIGHTS))],
  [2, writeMindfulMinutes],
  [2, swapVersions],
  [3, saveHabit],
  [4, logHabit],
  [1, deleteHabit],
  [2, writeNote],
  [1, (turn) => remove(turn, "PassageNote", turn.pick(DELETABLE_NIGHTS))],
  [2, sendMessage],
  [0.5, clearChat],
  [2, setPreferences],
  [1, askForBrief],
];
