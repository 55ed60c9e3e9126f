import { randomUUID } from "node:crypto";

import { afterAll, beforeAll } from "vitest";

import { saveServerRecord } from "../../backend/src/services/sync/server-records";
import { startTestServer, type TestServer } from "../../backend/test/server";
import { syncClient } from "../../backend/test/sync-client";
import { deliver } from "./network";
import { Phone } from "./phone";

export const NIGHT = "2026-03-02";
export const YEAR = 365 * 86_400_000;

export const offline = () => Promise.reject(new Error("Network request failed"));

export function reflect(phone: Phone, win: string, fields = {}) {
  const blank = { date: NIGHT, score: 7, lesson: "", goal: "", voiceUsed: false };
  return phone.store.save("Reflection", { ...blank, win, ...fields });
}

export const entryOn = (phone: Phone, date = NIGHT) =>
  phone.store.views.records("Reflection").get(date);

export const listOn = (phone: Phone, entity: any): any[] => [
  ...phone.store.views.records(entity).values(),
];

export async function syncInTurn(...phones: Phone[]) {
  for (const phone of phones) await phone.sync();
}

/** Starts a server for the file's tests. Each call of the result is a new account on two devices. */
export function households() {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());

  return async () => {
    const name = randomUUID();
    const online = (url: string, init: RequestInit) => deliver(server.app, { url, init });
    const [phone, tablet] = [new Phone("phone", online), new Phone("tablet", online)];
    for (const device of [phone, tablet]) {
      await device.launch();
      await device.signIn(name);
      await device.sync();
    }
    const api = syncClient(await server.signIn(name));
    return {
      name,
      phone,
      tablet,
      api,
      online,
      losingAnswers: (url: string, init: RequestInit) => online(url, init).then(offline),
      serverWrites: (entity: any, record: any) =>
        saveServerRecord(server.context, api.profile.id, entity, record),
    };
  };
}
