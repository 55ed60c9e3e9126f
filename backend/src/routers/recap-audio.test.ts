import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { reflection } from "../../../e2e/support/records";
import { AUDIO, echoVoice, hear, push, recap, SUBSCRIBER, WEEK } from "../../test/account-data";
import { startTestServer, type TestServer, type TestUser } from "../../test/server";

const voice = { speak: vi.fn(echoVoice.speak), unload: vi.fn() };
let server: TestServer;
let user: TestUser;
const storedAudio = () => server.context.db.selectFrom("recap_audio").selectAll().execute();

function holdNextSpeech() {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  voice.speak.mockImplementationOnce((text) => released.then(() => echoVoice.speak(text)));
  return release;
}

beforeEach(async () => {
  vi.clearAllMocks();
  server = await startTestServer({ overrides: { voice } });
  user = await server.signIn("ada", SUBSCRIBER);
  await push(user, "Reflection", reflection(WEEK));
  await push(user, "WeeklyRecap", recap("A good week."));
});
afterEach(async () => {
  vi.useRealTimers();
  await server.close();
});

test("a recap is spoken once, on demand, however often it is asked for", async () => {
  expect(voice.speak).not.toHaveBeenCalled();
  const release = holdNextSpeech();
  const early = await Promise.all([1, 2, 3].map(() => user.call("GET", AUDIO)));
  expect(early.map(({ status }) => status)).toEqual([202, 202, 202]);
  release();

  const { body, headers } = await hear(user);
  expect([body, headers.get("content-type")]).toEqual(["spoken A good week.", "audio/mpeg"]);
  expect((await user.call("GET", AUDIO)).status).toBe(200);
  expect(voice.speak).toHaveBeenCalledTimes(1);
});

test("the voice is unloaded after a minute without work", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"], shouldAdvanceTime: true });
  await hear(user);
  expect(voice.unload).not.toHaveBeenCalled();
  vi.advanceTimersByTime(60_000);
  expect(voice.unload).toHaveBeenCalledTimes(1);
});

test.each([
  ["is reworded", "WeeklyRecap", recap("A hard week."), "spoken A hard week."],
  ["is deleted", "WeeklyRecap", { id: recap("").id, deleted: true }, "not_found"],
  ["loses an entry", "Reflection", { id: reflection(WEEK).id, deleted: true }, "not_found"],
])("audio goes when its recap %s", async (_when, entity, record, afterwards) => {
  await hear(user);
  await push(user, entity, record);
  expect(await storedAudio()).toEqual([]);
  const { body } = await hear(user);
  expect(body.error?.code ?? body).toBe(afterwards);
});

test.each([
  ["recap", () => push(user, "WeeklyRecap", { id: recap("").id, deleted: true })],
  ["account", () => user.call("DELETE", "/account")],
])("speech is not stored if its %s was deleted meanwhile", async (_what, remove) => {
  const release = holdNextSpeech();
  await user.call("GET", AUDIO);
  await vi.waitFor(() => expect(voice.speak).toHaveBeenCalled());
  await remove();
  release();

  const next = await server.signIn("next in the queue", SUBSCRIBER);
  await push(next, "WeeklyRecap", recap("Mine."));
  await hear(next);
  expect((await storedAudio()).map((row) => row.profile_id)).toEqual([next.profile.id]);
});

test("a failure is told, leaves the text alone, and asking again retries", async () => {
  const before = (await user.call("GET", "/sync?since=0")).body;
  voice.speak.mockResolvedValueOnce({ failure: "No memory." });
  expect(await hear(user)).toMatchObject({
    status: 503,
    body: { error: { code: "speech_unavailable" } },
  });
  expect((await user.call("GET", "/sync?since=0")).body).toEqual(before);
  expect((await hear(user)).status).toBe(200);
});

test("stored audio still needs a subscription and sharing", async () => {
  await hear(user);
  await push(user, "Profile", { aiSharing: false });
  expect((await hear(user)).body.error.code).toBe("ai_sharing_off");
  await server.signIn("ada", { tier: "free" });
  expect((await hear(user)).body.error.code).toBe("subscription_required");
});
