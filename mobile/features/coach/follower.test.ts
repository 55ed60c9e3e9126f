import { aiQueue, retryRequests } from "@/lib/ai/queue";
import { audioFiles } from "@/lib/device/audioFiles";
import { signOut } from "@/lib/session/session";
import { getProfile, getRecords } from "@/lib/store/records";
import { acceptFromServer, deleteRecord, savePreferences, saveRecord } from "@/lib/store/write";
import { syncNow } from "@/lib/sync/status";
import { followAppState, server, signInAfresh } from "@/test/memoryDevice";

import { clearConversation, sendMessage } from "./actions";
import { start } from "./follower";

jest.mock("@/lib/session/device", () => jest.requireActual("@/test/memoryDevice"));
jest.mock("@/lib/device/audioFiles", () => ({ audioFiles: { keepOnly: jest.fn() } }));
jest.mock("expo-localization", () => ({ getLocales: () => [{ regionCode: "NZ" }] }));
jest.useFakeTimers();
followAppState();

const MINUTE = 60_000;
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const refusal = (status, code) => [status, { error: { code, message: code } }];
const asked = (path) =>
  server.mock.calls.filter(([called]) => called === path).map(([, body]) => body);
const stamp = () => new Date(Date.now() + 10).toISOString();
let online, refuse, stop;

const ANSWERS = {
  "/ai/coach": ({ messageId }) => {
    const message = {
      id: `${messageId}:reply`,
      replyTo: messageId,
      role: "coach",
      text: "Hi",
      createdAt: stamp(),
      updatedAt: stamp(),
    };
    return { type: "done", answer: { message } };
  },
  "/ai/brief": ({ date, reflections }) => {
    const night = reflections.findLast(
      (entry) => Date.parse(date) - Date.parse(entry.date) === 86_400_000,
    );
    const written = {
      focus: night?.goal ?? "Generic",
      actions: ["a", "b", "c"],
      status: "ready",
      updatedAt: stamp(),
    };
    return {
      brief: {
        id: date,
        date,
        reflectionId: night?.id,
        reflectionCompletedAt: night?.completedAt,
        ...written,
      },
    };
  },
  "/ai/recap": ({ weekStart }) => ({
    recap: { id: weekStart, weekStart, text: "A week", status: "ready", updatedAt: stamp() },
  }),
};

function applied({ entity, record }) {
  return { status: "applied", entity, record: entity === "Profile" ? getProfile() : record };
}

function answer(path, body) {
  if (!online) throw new TypeError("Network request failed");
  if (path === "/sync") return [200, { results: body.changes.map(applied) }];
  if (path.startsWith("/sync")) return [200, { changes: [], cursor: 0, more: false }];
  return refuse ?? [200, ANSWERS[path](body)];
}

async function reflect(date, goal = "Run") {
  await saveRecord("Reflection", {
    date,
    score: 7,
    win: "",
    lesson: "",
    goal,
    voiceUsed: false,
    healthWritten: false,
  });
  await pass(1000);
}

async function reconnect() {
  online = true;
  await syncNow();
  await pass(MINUTE);
}

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 2, 7, 21));
  await signInAfresh();
  [online, refuse] = [true, undefined];
  server.mockImplementation(answer);
  await acceptFromServer("Profile", { ...getProfile(), tier: "subscriber", updatedAt: stamp() });
  await savePreferences({ aiSharing: true });
  stop = start();
  await pass();
});
afterEach(() => stop());

test("a message goes after a sync, with the latest 30 reflections, local time and region", async () => {
  for (let date = 1; date <= 31; date++) await reflect(`2027-01-${String(date).padStart(2, "0")}`);
  server.mockClear();
  await sendMessage(" Hello ", "woop");
  await pass();
  const [request] = asked("/ai/coach");
  expect(server.mock.calls[0][0]).toBe("/sync");
  expect(request).toMatchObject({
    text: "Hello",
    playbook: "woop",
    now: "2027-03-07T21:00",
    region: "NZ",
    habitStats: [],
  });
  expect([request.reflections.length, request.reflections[0].date]).toEqual([30, "2027-01-02"]);
  expect([getRecords("CoachMessage").size, aiQueue.get()]).toEqual([2, []]);
});

test("offline, messages wait without failing, outlive a restart, and are answered once in order", async () => {
  online = false;
  await sendMessage("One");
  await sendMessage("Two");
  await pass(60 * MINUTE);
  expect(aiQueue.get()).toMatchObject([{ failures: 0 }, { failures: 0 }]);
  stop();
  stop = start();
  await reconnect();
  expect(asked("/ai/coach").map(({ text }) => text)).toEqual(["One", "Two"]);
});

test("three server failures, spaced out, make it failed; a retry sends the same id", async () => {
  refuse = refusal(503, "model_unavailable");
  await sendMessage("Hello");
  await pass(2000);
  expect(asked("/ai/coach")).toHaveLength(2);
  await pass(10 * MINUTE);
  expect(asked("/ai/coach")).toHaveLength(3);
  expect(aiQueue.get()[0].problem.code).toBe("model_unavailable");

  refuse = undefined;
  await retryRequests(() => true);
  await pass();
  expect(new Set(asked("/ai/coach").map(({ messageId }) => messageId)).size).toBe(1);
  expect(getRecords("CoachMessage").size).toBe(2);
});

test("a limit is not hammered", async () => {
  refuse = refusal(429, "rate_limited");
  await sendMessage("Hello");
  await pass(10 * MINUTE);
  expect([asked("/ai/coach").length, aiQueue.get()[0].problem.code]).toEqual([1, "rate_limited"]);
});

test("nothing queued is sent once sharing is off", async () => {
  online = false;
  await sendMessage("Hello");
  await reflect("2027-03-07");
  await savePreferences({ aiSharing: false });
  server.mockClear();
  await reconnect();
  expect(server.mock.calls.filter(([path]) => path.startsWith("/ai"))).toEqual([]);
});

test("a message that the server refused for sharing goes when sharing is back on", async () => {
  refuse = refusal(409, "ai_sharing_off");
  await sendMessage("Hello");
  await pass(MINUTE);
  await savePreferences({ aiSharing: false });
  refuse = undefined;
  await savePreferences({ aiSharing: true });
  await pass();
  expect([asked("/ai/coach").length, getRecords("CoachMessage").size]).toEqual([2, 2]);
});

test("a clear and a delete drop what was queued for them", async () => {
  online = false;
  await sendMessage("Hello");
  await reflect("2027-03-07");
  await clearConversation();
  await deleteRecord("Reflection", "2027-03-07");
  server.mockClear();
  await reconnect();
  expect([asked("/ai/coach"), asked("/ai/brief"), aiQueue.get()]).toEqual([[], [], []]);
});

test("a brief is dated the day after, goes pending, failed and ready, and an edit renews it", async () => {
  const brief = () => getRecords("Brief").get("2027-03-08");
  expect(getRecords("Brief").get("2027-03-07").focus).toBe("Generic");
  refuse = refusal(502, "model_bad_response");
  await reflect("2027-03-07");
  expect(brief().status).toBe("pending");
  await pass(MINUTE);
  expect(brief().status).toBe("failed");

  refuse = undefined;
  await reflect("2027-03-07", "Swim");
  expect(brief()).toMatchObject({ status: "ready", focus: "Swim" });
  await reflect("2027-03-07", "Row");
  expect(brief().focus).toBe("Row");
});

test("after days offline, no generic brief is written for a morning that has passed", async () => {
  online = false;
  await reflect("2027-03-07");
  for (const date of [8, 9, 10, 11]) {
    jest.setSystemTime(new Date(2027, 2, date, 9));
    await pass(2 * MINUTE);
  }
  server.mockClear();
  await reconnect();
  expect(asked("/ai/brief").map(({ date }) => date)).toEqual(["2027-03-08", "2027-03-11"]);
});

test("an answer that does not settle its request is not asked for over and over", async () => {
  refuse = [200, ANSWERS["/ai/brief"]({ date: "2027-03-08", reflections: [] })];
  server.mockClear();
  await reflect("2027-03-07");
  await savePreferences({ coachTone: "direct" });
  await pass(10 * MINUTE);
  expect(asked("/ai/brief")).toHaveLength(1);
});

test("the recap is made from Monday 04:00, once, and only with three entries", async () => {
  await reflect("2027-03-01");
  await reflect("2027-03-03");
  await reflect("2027-03-07");
  await pass(6 * 60 * MINUTE + 58 * MINUTE);
  expect(asked("/ai/recap")).toEqual([]);
  await pass(60 * MINUTE);
  expect(asked("/ai/recap")).toMatchObject([{ weekStart: "2027-03-01" }]);

  expect(audioFiles.keepOnly).toHaveBeenLastCalledWith([expect.stringMatching(/^2027-03-01-/)]);

  await deleteRecord("Reflection", "2027-03-03");
  await pass(MINUTE);
  expect([asked("/ai/recap").length, getRecords("WeeklyRecap").size]).toEqual([1, 0]);
  expect(audioFiles.keepOnly).toHaveBeenLastCalledWith([]);
});

test("signing out removes downloaded audio", async () => {
  jest.mocked(audioFiles.keepOnly).mockClear();
  await signOut();
  expect(audioFiles.keepOnly).toHaveBeenCalledWith([]);
});
