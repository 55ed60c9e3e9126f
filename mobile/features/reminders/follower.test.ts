import * as notifications from "expo-notifications";
import { router } from "expo-router";
import { Platform } from "react-native";

import { healthConnection } from "@/features/health/connection";
import { healthStore } from "@/lib/device/health";
import { signOut } from "@/lib/session/session";
import { getProfile } from "@/lib/store/records";
import { deleteRecord, savePreferences, saveRecord } from "@/lib/store/write";
import { followAppState, settled, signInAfresh } from "@/test/memoryDevice";

import { start } from "./follower";

jest.mock("@/lib/session/device", () => jest.requireActual("@/test/memoryDevice"));
jest.mock("@/lib/device/health", () => ({ healthStore: { readSleep: jest.fn() } }));
jest.mock("expo-router", () => ({ router: { navigate: jest.fn() } }));
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  cancelScheduledNotificationAsync: async (identifier) => mockPending.delete(identifier),
  scheduleNotificationAsync: async (request) => mockPending.set(request.identifier, request),
  getAllScheduledNotificationsAsync: async () => [...mockPending.values()],
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  setNotificationChannelAsync: jest.fn(),
}));
jest.useFakeTimers();

const mockPending = new Map<string, any>();
const system = jest.mocked(notifications);
const goTo = followAppState();
const tonight = () => mockPending.get("reflect:2027-03-01");
const tapOn = (night: string) =>
  ({ notification: { request: { identifier: `reflect:${night}` } } }) as never;
let stop: () => void;

async function launch() {
  stop = start();
  await settled();
}

async function reflect(date = "2027-03-01") {
  const answers = { score: 7, win: "secret", lesson: "", goal: "" };
  await saveRecord("Reflection", { date, ...answers, voiceUsed: false, healthWritten: false });
  await settled();
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.setSystemTime(new Date("2027-03-01T18:00"));
  mockPending.clear();
  system.getPermissionsAsync.mockResolvedValue({ granted: true } as never);
  await signInAfresh();
});
afterEach(() => stop());

test("tonight's reminder goes once tonight is written, and returns if that is deleted", async () => {
  await launch();
  const wallClock = { type: "calendar", year: 2027, month: 3, day: 1, hour: 21, minute: 0 };
  expect([mockPending.size, tonight().trigger]).toEqual([31, wallClock]);
  await reflect();
  expect([mockPending.size, tonight()]).toEqual([30, undefined]);
  expect(JSON.stringify([...mockPending])).not.toContain("secret");
  await deleteRecord("Reflection", "2027-03-01");
  await settled();
  expect(tonight()).toBeDefined();
});

test("Android gets an instant on its channel", async () => {
  const os = jest.replaceProperty(Platform, "OS", "android");
  await launch();
  os.restore();
  const [channelId] = system.setNotificationChannelAsync.mock.calls[0]!;
  expect(tonight().trigger).toEqual({
    type: "date",
    date: new Date("2027-03-01T21:00"),
    channelId,
  });
});

test("sleep moves the reminder but not the manual time, which stands in without data", async () => {
  const night = { start: new Date("2027-02-28T23:00"), end: new Date("2027-03-01T07:00") };
  jest.mocked(healthStore.readSleep).mockResolvedValue([night]);
  await savePreferences({ autoAdjustReminder: true, reminderTime: "20:15" });
  await launch();
  expect(healthStore.readSleep).not.toHaveBeenCalled();

  await healthConnection.set(true);
  await settled();
  expect([tonight().trigger.hour, getProfile().reminderTime]).toEqual([22, "20:15"]);

  jest.mocked(healthStore.readSleep).mockResolvedValue([]);
  await goTo("active");
  await settled();
  expect(tonight().trigger).toMatchObject({ hour: 20, minute: 15 });
});

test("a tap opens its own night, whether or not it launched the app", async () => {
  system.getLastNotificationResponse.mockReturnValueOnce(tapOn("2027-02-27"));
  await launch();
  system.addNotificationResponseReceivedListener.mock.calls[0]![0](tapOn("2027-02-28"));
  expect(jest.mocked(router.navigate).mock.calls.flat()).toEqual(
    ["2027-02-27", "2027-02-28"].map((date) => ({ pathname: "/reflect", params: { date } })),
  );
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
});

test("permission is asked after the first reflection, and only then", async () => {
  system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true } as never);
  await launch();
  expect(system.requestPermissionsAsync).not.toHaveBeenCalled();
  await reflect();
  await reflect("2027-02-28");
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("signing out removes the reminders, and no other notification", async () => {
  mockPending.set("other", { identifier: "other" });
  await launch();
  await signOut();
  await settled();
  expect([...mockPending.keys()]).toEqual(["other"]);
});
