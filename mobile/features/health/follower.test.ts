import { healthStore } from "@/lib/device/health";
import { getProfile, getRecords } from "@/lib/store/records";
import { acceptFromServer, savePreferences, saveRecord } from "@/lib/store/write";
import { followAppState, settled, signInAfresh } from "@/test/memoryDevice";

import { connectHealth, healthConnection } from "./connection";
import { start } from "./follower";

jest.mock("@/lib/session/device", () => jest.requireActual("@/test/memoryDevice"));
jest.mock("@/lib/device/health", () => ({
  healthStore: { connect: jest.fn(), writeMindful: jest.fn() },
}));
jest.useFakeTimers();

const NIGHT = "2027-03-01";
const FINISHED = new Date("2027-03-01T21:30:00Z");
const answers = { date: NIGHT, score: 7, win: "", lesson: "", goal: "", voiceUsed: false };
const { connect, writeMindful } = jest.mocked(healthStore);
const goTo = followAppState();
const stored = () => getRecords("Reflection").get(NIGHT)!;
let stop: () => void;

async function save(fields = {}) {
  await saveRecord("Reflection", { ...answers, healthWritten: false, ...fields });
  await settled();
  jest.advanceTimersByTime(600_000);
}

beforeEach(async () => {
  jest.setSystemTime(FINISHED);
  await signInAfresh();
  connect.mockResolvedValue("granted");
  writeMindful.mockReset().mockResolvedValue(true);
  await connectHealth();
  stop = start();
});
afterEach(() => stop());

test("completing and then editing writes one session, ending at the completion", async () => {
  await save();
  expect(stored()).toMatchObject({ healthWritten: true, completedAt: FINISHED.toISOString() });
  await save({ score: 8 });
  await goTo("active");
  expect(writeMindful.mock.calls).toEqual([
    [{ id: stored().id, start: new Date("2027-03-01T21:27:00Z"), end: FINISHED }],
  ]);
});

test("a night completed on another device is not written here, even when edited here", async () => {
  const elsewhere = { id: "other", healthWritten: false, completedAt: FINISHED.toISOString() };
  await acceptFromServer("Reflection", { ...answers, ...elsewhere });
  await save({ score: 8 });
  expect(writeMindful).not.toHaveBeenCalled();
});

test("a failed write is made after a restart, still ending at the first completion", async () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  writeMindful.mockRejectedValueOnce(new Error("busy"));
  await save();
  await save({ score: 8 });
  expect(stored().healthWritten).toBe(false);
  stop();
  stop = start();
  await settled();
  expect(writeMindful).toHaveBeenLastCalledWith(expect.objectContaining({ end: FINISHED }));
  expect(stored().healthWritten).toBe(true);
});

test("a refused write is neither claimed nor repeated", async () => {
  writeMindful.mockResolvedValue(false);
  await save();
  await goTo("active");
  expect([writeMindful.mock.calls.length, stored().healthWritten]).toEqual([1, false]);
});

test("another device's connection writes nothing here", async () => {
  await healthConnection.set(false);
  await save();
  expect([getProfile().healthConnected, writeMindful.mock.calls]).toEqual([true, []]);
});

test.each(["denied", "withoutSleep"] as const)("%s turns auto-adjust off", async (access) => {
  await savePreferences({ autoAdjustReminder: true });
  connect.mockResolvedValue(access);
  await connectHealth();
  expect(getProfile().autoAdjustReminder).toBe(false);
  expect(healthConnection.get()).toBe(access === "withoutSleep");
});
