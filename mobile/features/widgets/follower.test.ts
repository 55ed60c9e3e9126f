import { appLock } from "@/features/lock/appLock";
import { widgets } from "@/lib/device/widgets";
import { signOut } from "@/lib/session/session";
import { saveRecord } from "@/lib/store/write";
import { followAppState, settled, signInAfresh } from "@/test/memoryDevice";

import { start } from "./follower";
import { namesDespiteLock } from "./names";

jest.mock("@/lib/session/device", () => jest.requireActual("@/test/memoryDevice"));
jest.mock("@/lib/device/widgets", () => ({ widgets: { show: jest.fn() } }));
jest.mock("@/lib/device/lock", () => ({}));
jest.useFakeTimers();

const show = jest.mocked(widgets.show);
const goTo = followAppState();
let stop: () => void;
let habitId: string;

async function shownAfter(action: unknown) {
  await action;
  await settled();
  return show.mock.lastCall![0];
}

beforeEach(async () => {
  show.mockClear();
  jest.setSystemTime(new Date("2027-03-01T18:00"));
  await signInAfresh();
  const terms = { scheduleDays: [0, 1, 2, 3, 4, 5, 6], targetCount: 1, archived: false };
  const created = { createdAt: new Date().toISOString(), createdOn: "2027-03-01" };
  habitId = (await saveRecord("Habit", { name: "Run", kind: "do", ...terms, ...created })).id;
  stop = start();
  await settled();
});
afterEach(() => stop());

test("a log ticks today's habit and not tomorrow's", async () => {
  const log = { habitId, date: "2027-03-01", count: 1, slipped: false };
  const [today, tomorrow] = await shownAfter(saveRecord("HabitLog", log));
  expect([today.habits[0].met, tomorrow.habits[0].met]).toEqual([true, false]);
});

test("the lock hides names until the user chooses otherwise", async () => {
  expect(JSON.stringify(await shownAfter(appLock.set(true)))).not.toContain("Run");
  expect(JSON.stringify(await shownAfter(namesDespiteLock.set(true)))).toContain("Run");
});

test("returning to the app sends a timeline only if it has changed", async () => {
  await shownAfter(goTo("active"));
  expect(show).toHaveBeenCalledTimes(1);
  jest.setSystemTime(new Date("2027-03-02T04:00"));
  expect((await shownAfter(goTo("active")))[0].day).toBe("2027-03-02");
});

test("signing out clears the widgets", async () => {
  expect(await shownAfter(signOut())).toEqual([]);
});
