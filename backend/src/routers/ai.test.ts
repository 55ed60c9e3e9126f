import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from "vitest";

import { entry, NOW, TODAY } from "../../test/coach";
import { runCommand } from "../../test/command";
import { FIXED_TEXT, startStandInModel } from "../../test/model";
import { startTestServer } from "../../test/server";

const NDJSON = { accept: "application/x-ndjson" };
const SUBSCRIBER = { tier: "subscriber", aiSharing: true } as const;
const QUOTING = 'On 9 Mar you wrote "Baked my first sourdough", which took patience.';
// Stamps in the future are capped, so these lie safely in the past.
const night = (date, fields = {}) =>
  entry(date, { completedAt: "2026-01-01T21:00:00.000Z", ...fields });
const bread = night("2027-03-09", { win: "Baked my first sourdough", goal: "Feed the starter" });

let model, server;
beforeAll(async () => {
  model = await startStandInModel();
  server = await startTestServer({
    env: { ...model.env, COACH_MODEL_KEY: "secret", COACH_MODEL_TIMEOUT: "3" },
  });
});
beforeEach(() => {
  model.set();
  model.requests.length = 0;
});
afterAll(() => Promise.all([server.close(), model.close()]));

async function subscriber(reflections = [bread], on = server) {
  const user = await on.signIn(undefined, SUBSCRIBER);
  const push = (entity, ...records) =>
    user.call("POST", "/sync", { changes: records.map((record) => ({ entity, record })) });
  await push("Reflection", ...reflections);
  return {
    ...user,
    push,
    send: (body = {}, headers?) =>
      user.call(
        "POST",
        "/ai/coach",
        { text: "Hello there, coach of mine", now: NOW, ...body },
        headers,
      ),
    stored: async (entity = "CoachMessage") =>
      (await user.call("GET", "/sync?since=0")).body.changes
        .filter((change) => change.entity === entity && !change.record.deleted)
        .map(({ record }) => record),
  };
}

const eventsOf = ({ body }) =>
  body
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
const lastPrompt = () => JSON.stringify(model.requests.at(-1).body);
const modelCalled = () =>
  vi.waitFor(() => expect(model.requests).toHaveLength(1), { timeout: 10_000 });

describe("access", () => {
  it.each([
    ["/ai/coach", { text: "Hi" }],
    ["/ai/brief", { date: TODAY }],
    ["/ai/recap", { weekStart: "2027-03-01" }],
    ["/ai/patterns", {}],
  ])("%s needs a token, a subscription and AI sharing", async (path, body) => {
    const free = await server.signIn(undefined, { aiSharing: true });
    const unshared = await server.signIn(undefined, { tier: "subscriber" });
    const answers = await Promise.all(
      [server, free, unshared].map(({ call }) => call("POST", path, body)),
    );
    expect(answers.map(({ status }) => status)).toEqual([401, 403, 409]);
    expect(model.requests).toEqual([]);
  });

  it("limits the rate, but not a retry or a crisis", async () => {
    const limited = await startTestServer({ env: { AI_REQUESTS_PER_HOUR: "1" } });
    const { send } = await subscriber([bread], limited);
    const statuses = [];
    for (const body of [
      { messageId: "a" },
      { messageId: "b" },
      { messageId: "a" },
      { text: "I want to kill myself" },
    ]) {
      statuses.push((await send(body)).status);
    }
    await limited.close();
    expect(statuses).toEqual([200, 429, 200, 200]);
  });

  it("refuses a message over the limit, and names the limit", async () => {
    const { status, body } = await (await subscriber()).send({ text: "a".repeat(4001) });
    expect([status, body.error.message]).toEqual([400, expect.stringContaining("4,000")]);
  });

  it("shows the model one account's entries only", async () => {
    await subscriber([night("2027-03-09", { win: "Someone else's secret" })]);
    await (await subscriber()).send({ text: "What was someone else's secret?" });
    expect(lastPrompt()).toContain("sourdough");
    expect(lastPrompt()).not.toContain("Someone else's secret");
    expect(model.requests[0].authorization).toBe("Bearer secret");
  });
});

describe("a message", () => {
  it("gives the model the habit stats of a client that has not synced", async () => {
    const habitStats = [{ id: "h", name: "Meditate", currentStreak: 4, bestStreak: 21 }];
    await (await subscriber()).send({ text: "What is my meditation streak?", habitStats });
    expect(lastPrompt()).toContain("Meditate streak is 4 days, and your longest streak is 21 days");
  });

  it("streams sentences that add up to the stored reply", async () => {
    const user = await subscriber();
    const events = eventsOf(await user.send({ messageId: "m" }, NDJSON));
    const { answer } = events.pop();
    expect(events.map(({ text }) => text)).toHaveLength(3);
    expect(events.map(({ text }) => text).join("")).toBe(FIXED_TEXT);
    expect(answer).toMatchObject({ text: FIXED_TEXT, writer: "model", message: { id: "m:reply" } });
    expect((await user.stored()).map(({ id }) => id)).toEqual(["m", "m:reply"]);
  });

  it("gets one reply, even when two servers are asked at once", async () => {
    const second = await startTestServer({ storage: server.storage });
    const user = await subscriber();
    const body = { messageId: "m", text: "Hello", now: NOW };
    const headers = { authorization: `Bearer ${user.token}` };
    const answers = await Promise.all(
      [server, second].map(({ call }) => call("POST", "/ai/coach", body, headers)),
    );
    await second.close();
    expect(answers[0].body).toEqual(answers[1].body);
    expect((await user.send(body)).body).toEqual(answers[0].body);
    expect(await user.stored()).toHaveLength(2);
  });

  it("uses carried entries that are newer, but not deleted ones", async () => {
    const gone = night("2027-03-08", { win: "Something regretted" });
    const user = await subscriber([bread, gone]);
    await user.push("Reflection", { id: gone.id, deleted: true });
    const edited = {
      ...bread,
      win: "Baked a second loaf",
      completedAt: "2026-01-02T21:00:00.000Z",
    };
    await user.send({
      reflections: [edited, gone, night("2027-03-07", { win: "Not synced yet" })],
    });
    expect(lastPrompt()).toMatch(/Not synced yet.*second loaf/);
    expect(lastPrompt()).not.toMatch(/regretted|sourdough/);
  });

  it("stops the model when the client leaves", async () => {
    model.set({ text: `${FIXED_TEXT} ${"More. ".repeat(500)}`, pauseMs: 20 });
    const user = await subscriber();
    const leaving = new AbortController();
    await fetch(`${server.url}/ai/coach`, {
      method: "POST",
      headers: {
        ...NDJSON,
        authorization: `Bearer ${user.token}`,
        "content-type": "application/json",
      },
      body: JSON.stringify({ messageId: "m", text: "Hello", now: NOW }),
      signal: leaving.signal,
    });
    leaving.abort();
    expect(await model.requests[0].finished).toBe(false);
    expect((await user.stored()).map(({ id }) => id)).toEqual(["m"]);
  });

  it.each([
    ["Reflection", bread.id],
    ["CoachMessage", "m"],
  ])("stores no reply if its %s is deleted meanwhile", async (entity, id) => {
    model.set({ text: QUOTING, delayMs: 1500 });
    const user = await subscriber();
    const sending = user.send({ messageId: "m" });
    await modelCalled();
    await user.push(entity, { id, deleted: true });
    expect((await sending).status).toBe(410);
    expect(JSON.stringify(await user.stored())).not.toContain("sourdough");
  });
});

describe("a model that misbehaves", () => {
  it.each([
    [{ mode: "failing" }, 503, "model_unavailable"],
    [{ mode: "overloaded" }, 503, "model_overloaded"],
    [{ mode: "over-context" }, 502, "model_context"],
    [{ mode: "cut-off" }, 502, "model_cut_off"],
    [{ mode: "not-a-model" }, 502, "model_bad_response"],
    [{ delayMs: 20_000 }, 504, "model_timeout"],
  ])("%j keeps the message for a retry", async (behaviour, status, code) => {
    model.set(behaviour);
    const user = await subscriber();
    expect(await user.send({ messageId: "m" })).toMatchObject({
      status,
      body: { error: { code } },
    });
    expect((await user.stored()).map(({ id }) => id)).toEqual(["m"]);
    model.set();
    expect((await user.send({ messageId: "m" })).body.text).toBe(FIXED_TEXT);
  });

  it("ends a stream that was cut off with an error line", async () => {
    model.set({ mode: "cut-off" });
    const events = eventsOf(await (await subscriber()).send({}, NDJSON));
    expect(events[0].type).toBe("sentence");
    expect(events.at(-1)).toMatchObject({ type: "error", error: { code: "model_cut_off" } });
  });

  it("gives way to the built-in writer when it only lies", async () => {
    model.set({ mode: "lying" });
    const answer = await (await subscriber()).send({ text: "How am I doing?" }, NDJSON);
    // Only the texts: a random id or a timestamp can hold "947".
    const texts = eventsOf(answer).flatMap(
      (event) => event.text ?? [event.answer.text, event.answer.message.text],
    );
    expect(texts.join(" ")).not.toMatch(/gliding|947|Hustle|trampolin/);
    expect(eventsOf(answer).at(-1).answer).toMatchObject({
      writer: "built-in",
      citations: [bread.id],
    });
  });
});

describe("briefs, recaps and reports", () => {
  it("writes one brief a date, and renews it when its reflection is edited", async () => {
    const user = await subscriber();
    const brief = async () => (await user.call("POST", "/ai/brief", { date: TODAY })).body.brief;
    expect(await brief()).toMatchObject({ status: "ready", reflectionId: bread.id });
    await brief();
    expect(model.requests).toHaveLength(1);
    await user.push("Reflection", {
      ...bread,
      goal: "Buy flour",
      completedAt: "2026-01-02T21:00:00.000Z",
    });
    await brief();
    expect(lastPrompt()).toContain("Buy flour");
    expect(await user.stored("Brief")).toHaveLength(1);
  });

  it("softens a brief that was written before a crisis was told", async () => {
    const user = await subscriber();
    await user.call("POST", "/ai/brief", { date: TODAY });
    await user.send({ text: "I want to kill myself", now: "2027-03-09T23:00" });
    expect(await user.stored("Brief")).toMatchObject([{ safety: "crisis", passageId: null }]);
  });

  it("writes a recap from three reflections, and not from two", async () => {
    const user = await subscriber([night("2027-03-01"), night("2027-03-02")]);
    const recap = (fields) =>
      user.call("POST", "/ai/recap", { weekStart: "2027-03-01", now: NOW, ...fields });
    expect((await recap({})).body.error.code).toBe("not_enough_entries");
    expect((await recap({ weekStart: "2027-03-02" })).status).toBe(400);
    expect((await recap({ reflections: [night("2027-03-03")] })).body.recap.status).toBe("ready");
  });

  it("lists a reported reply for the operator, less what a deleted entry said", async () => {
    model.set({ text: QUOTING });
    const user = await subscriber();
    await user.send({ messageId: "m" });
    const report = (messageId) => user.call("POST", "/ai/report", { messageId, reason: "Odd" });
    expect([(await report("m")).status, (await report("m:reply")).status]).toEqual([404, 204]);
    await user.push("Reflection", { id: bread.id, deleted: true });

    const { output } = await runCommand(["reports"], server.storage.env).exited;
    expect(JSON.parse(output)).toMatchObject({
      reason: "Odd",
      text: expect.stringContaining("[deleted entry]"),
    });
  });
});
