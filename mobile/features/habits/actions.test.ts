import { currentStreak } from "@habit-coach/core/habits/stats";

import { getTracks } from "@/lib/store/records";
import { getToday } from "@/lib/time/today";
import { signInAfresh } from "@/test/memoryDevice";

import { addToCount, saveHabit, setArchived } from "./actions";

jest.mock("@/lib/session/device", () => jest.requireActual("@/test/memoryDevice"));
jest.useFakeTimers();

const DAILY = {
  name: "Sugar",
  kind: "do",
  scheduleDays: [0, 1, 2, 3, 4, 5, 6],
  targetCount: 1,
  collectionId: null,
};
const habit = () => getTracks()[0].habit;
const streak = () => currentStreak(getTracks()[0], getToday());
const onMarch = (date) => jest.setSystemTime(new Date(2027, 2, date, 12));

async function logEarlierDays() {
  for (const date of ["2027-03-05", "2027-03-06", "2027-03-07"]) {
    await addToCount(habit().id, date, 1);
  }
}

beforeEach(async () => {
  onMarch(8);
  await signInAfresh();
  await saveHabit(DAILY);
});

test("a target raised on the day of creation spares the days logged before it", async () => {
  await logEarlierDays();
  await saveHabit({ ...DAILY, targetCount: 3 }, habit());
  expect(streak()).toBe(3);
});

test("archiving on the day of creation spares the days logged before it", async () => {
  await logEarlierDays();
  await setArchived(habit(), true);
  onMarch(12);
  await setArchived(habit(), false);
  expect(streak()).toBe(3);
});

test("a target mended before any history holds for the days logged later", async () => {
  await saveHabit({ ...DAILY, targetCount: 3 }, habit());
  await logEarlierDays();
  expect(streak()).toBe(0);
});

test("a habit never done does not become weeks of avoiding when its kind changes", async () => {
  onMarch(30);
  await saveHabit({ ...DAILY, kind: "dont" }, habit());
  expect([getTracks().length, streak()]).toEqual([1, 1]);
});
