import { shiftDay } from "@habit-coach/core/day";
import { describe, expect, test, vi } from "vitest";

import { habit, habitLog } from "../support/records";
import { entryOn, households, listOn, NIGHT, offline, reflect, syncInTurn } from "./household";
import { answer } from "./network";
import { Phone } from "./phone";

const newHousehold = households();

describe("the queue", () => {
  test("survives failures and a kill, backing off up to a minute", async () => {
    const { phone, api, online } = await newHousehold();
    await reflect(phone, "kept");
    const delays = [];
    for (let attempt = 0; attempt < 8; attempt++) {
      phone.fetch = attempt % 2 ? offline : async () => answer(503, "");
      await phone.sync();
      delays.push(phone.nextDelay / 1000);
    }
    expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
    expect(phone.status).toMatchObject({ unsent: 1, online: false });
    phone.fetch = online;
    await phone.launch();
    await phone.sync();
    expect(phone.status).toMatchObject({ unsent: 0, online: true, error: null });
    expect(await api.live("Reflection")).toMatchObject([{ win: "kept" }]);
  });

  test("gives up on a call after ten seconds, and keeps its changes", async () => {
    const { phone } = await newHousehold();
    await reflect(phone, "kept");
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
    phone.fetch = (_, { signal }) =>
      new Promise((_, reject) => signal.addEventListener("abort", reject));
    void phone.sync();
    await vi.advanceTimersByTimeAsync(9_999);
    const before = phone.status;
    await vi.advanceTimersByTimeAsync(1);
    vi.useRealTimers();
    expect(before.syncing).toBe(true);
    expect(phone.status).toMatchObject({ syncing: false, unsent: 1, error: { timedOut: true } });
  });

  test("keeps an edit that is made during a push", async () => {
    const { phone, api, online } = await newHousehold();
    await reflect(phone, "first");
    phone.fetch = async (url, init) => {
      phone.fetch = online;
      await reflect(phone, "second");
      return online(url, init);
    };
    await phone.sync();
    expect(entryOn(phone).win).toBe("second");
    expect(entryOn(phone).conflictCopies).toBeUndefined();
    expect(await api.live("Reflection")).toEqual([entryOn(phone)]);
  });

  test("goes on past a refused record, which is shown and tried again", async () => {
    const { phone, api } = await newHousehold();
    await api.push("Habit", ...Array.from({ length: 200 }, (_, n) => habit(`h${n}`, NIGHT)));
    await phone.store.save("Habit", habit("extra", NIGHT) as any);
    await reflect(phone, "behind it");
    await phone.sync();
    expect(phone.status).toMatchObject({
      unsent: 1,
      refused: [{ entity: "Habit", key: "extra", message: "An account can keep 200 habits." }],
    });
    expect(await api.live("Reflection")).toHaveLength(1);
    await expect(phone.store.save("Habit", habit("more", NIGHT) as any)).rejects.toThrow(
      "200 habits",
    );
    await phone.store.remove("Habit", ["h0"]);
    await syncInTurn(phone, phone);
    expect(phone.status).toMatchObject({ unsent: 0, refused: [] });
  });

  test("splits a backlog that is past the limits of one call", async () => {
    const { phone, tablet } = await newHousehold();
    const long = "語".repeat(10_000);
    for (let n = 0; n < 31; n++) {
      await reflect(phone, long, { date: shiftDay("2026-01-01", n), lesson: long, goal: long });
    }
    for (let n = 0; n < 510; n++)
      await phone.store.save("HabitLog", habitLog("read", shiftDay(NIGHT, -n)));
    await syncInTurn(phone, tablet);
    await tablet.launch();
    expect(phone.status).toMatchObject({ unsent: 0, error: null });
    expect(listOn(tablet, "HabitLog")).toHaveLength(510);
    expect(listOn(tablet, "Reflection")).toEqual(listOn(phone, "Reflection"));
  });
});

describe("the session", () => {
  test("is restoring on a new phone until the whole history is there", async () => {
    const { phone, name, online } = await newHousehold();
    await reflect(phone, "history");
    await phone.sync();
    const fresh = new Phone("fresh", online);
    await fresh.launch();
    await fresh.signIn(name);
    await fresh.launch();
    expect(fresh.session.status).toBe("restoring");
    await fresh.sync();
    expect([fresh.session.status, entryOn(fresh).win]).toEqual(["ready", "history"]);
  });

  test("keeps unsent entries through a 401, for that profile alone", async () => {
    const { phone, name, api } = await newHousehold();
    await reflect(phone, "unsent");
    await phone.device.client.api("DELETE", "/auth/session");
    await phone.sync();
    expect(phone.session).toEqual({ status: "signed-out", notice: "expired" });

    await phone.signIn(`not ${name}`);
    await phone.sync();
    expect([entryOn(phone), phone.status.unsent]).toEqual([undefined, 0]);
    await phone.device.signOut();
    await phone.signIn(name);
    await phone.sync();
    expect(await api.live("Reflection")).toMatchObject([{ win: "unsent" }]);
  });

  test("leaves no synced text at sign-out, and loses nothing unsent", async () => {
    const { phone, name, online } = await newHousehold();
    await reflect(phone, "synced", { date: "2026-03-01" });
    await phone.sync();
    await reflect(phone, "unsent");
    await phone.store.locals.update("draft", "", () => "half a thought");
    const heard = [];
    phone.device.onSessionEnd(({ wiped }) => void heard.push({ wiped }));
    phone.device.onCommit((commit) => heard.push(...(commit?.records ?? [])));
    phone.fetch = offline;
    await phone.device.signOut();
    expect(phone.disk.text).not.toContain("synced");
    expect([heard, phone.credentials]).toEqual([[{ wiped: false }], null]);

    phone.fetch = online;
    await phone.signIn(name);
    await phone.sync();
    expect(listOn(phone, "Reflection")).toMatchObject([{ win: "synced" }, { win: "unsent" }]);
    expect(phone.store.locals.get("draft", "")).toBe("half a thought");
  });

  test.each(["its key", "no key, as from the first release"])(
    "is revoked once the network is back, after an offline sign-out with %s",
    async (kind) => {
      const { phone, tablet, online } = await newHousehold();
      const { token, profileId } = phone.credentials;
      if (kind !== "its key") phone.credentials = { token, profileId };
      await phone.launch();
      const statusOf = async (bearer) =>
        (await online("/sync", { method: "GET", headers: { authorization: `Bearer ${bearer}` } }))
          .status;
      phone.fetch = offline;
      await phone.device.signOut();
      expect([await statusOf(token), phone.credentials]).toEqual([200, null]);
      if (kind === "its key") expect(await statusOf(phone.signOuts[0])).toBe(401);

      phone.fetch = online;
      await phone.launch();
      await expect.poll(() => phone.signOuts).toEqual([]);
      expect([await statusOf(token), await statusOf(tablet.credentials.token)]).toEqual([401, 200]);
    },
  );

  test("deletes nothing until the server confirms, then wipes each device", async () => {
    const { phone, tablet, name, online, losingAnswers, api } = await newHousehold();
    await reflect(phone, "mine");
    await reflect(tablet, "unsent");
    await tablet.store.locals.update("draft", "", () => "half a thought");
    const ends = [];
    // A follower that has not loaded yet is loaded first, and then hears of it too.
    tablet.device.onSessionEnd(async () => {
      await Promise.resolve();
      tablet.device.onSessionEnd((end) => void ends.push(end));
    });
    phone.fetch = losingAnswers;
    await expect(phone.device.deleteAccount()).rejects.toThrow("Needs connection");
    expect(entryOn(phone).win).toBe("mine");
    phone.fetch = online;
    await phone.device.deleteAccount();
    await tablet.sync();

    for (const device of [phone, tablet]) {
      expect(device.session).toEqual({ status: "signed-out", notice: "deleted" });
      expect([device.disk.values.size, device.credentials]).toEqual([0, null]);
    }
    expect(ends).toEqual([{ profileId: api.profile.id, wiped: true }]);
    await tablet.signIn(name);
    await tablet.sync();
    expect(tablet.store.profileId).not.toBe(api.profile.id);
    expect(entryOn(tablet)).toBeUndefined();
  });

  test("asks for the paywall on a 403, and not when sharing is off", async () => {
    const { phone } = await newHousehold();
    const paywall = vi.fn();
    phone.device.onSubscriptionRequired(paywall);
    for (const [status, code] of [
      [409, "ai_sharing_off"],
      [403, "subscription_required"],
    ] as const) {
      phone.fetch = async () => answer(status, JSON.stringify({ error: { code, message: "No" } }));
      await expect(phone.device.client.api("POST", "/ai/coach")).rejects.toMatchObject({
        status,
        code,
      });
      expect(paywall).toHaveBeenCalledTimes(status === 403 ? 1 : 0);
    }
  });
});
