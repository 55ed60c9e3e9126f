import { setTimeout as pause } from "node:timers/promises";

import { reflection } from "../../e2e/support/records";
import type { Voice } from "../src/services/speech/voice";
import type { Answer, TestUser } from "./server";

export const WEEK = "2025-03-03";
export const AUDIO = `/ai/recap/${WEEK}/audio`;
export const SUBSCRIBER = { tier: "subscriber", aiSharing: true, photoBackup: true } as const;

export const echoVoice: Voice = {
  speak: async (text) => ({ audio: Buffer.from(`spoken ${text}`) }),
  unload() {},
};

export const jpeg = (content: string | Buffer) =>
  Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), Buffer.from(content)]);
export const recap = (text: string, weekStart = WEEK) => ({
  id: `recap-${weekStart}`,
  weekStart,
  text,
  status: "ready",
});

export async function push(user: Pick<TestUser, "call">, entity: string, ...records: object[]) {
  const { body } = await user.call("POST", "/sync", {
    changes: records.map((record) => ({ entity, record })),
  });
  const failed = body.error ?? body.results.find(({ status }: any) => status !== "applied");
  if (failed) throw new Error(`Not applied: ${JSON.stringify(failed)}`);
}

export const upload = (user: TestUser, name: string, bytes: Buffer, type = "image/jpeg") =>
  user.call("PUT", `/photos/${name}`, bytes, { "content-type": type });

/** Asks until the speaking is over. */
export async function hear(user: TestUser, path = AUDIO): Promise<Answer> {
  for (;;) {
    const answer = await user.call("GET", path);
    if (answer.status !== 202) return answer;
    await pause(10);
  }
}

/** Gives a subscriber an entry, its photo, a recap and its audio, each holding `secret`. */
export async function fillAccount(user: TestUser, secret: string) {
  await push(
    user,
    "Reflection",
    reflection(WEEK, { win: `I wrote ${secret}`, photoPath: "night.jpg" }),
  );
  await upload(user, "night.jpg", jpeg(secret.repeat(2000)));
  await push(user, "WeeklyRecap", recap(`A week of ${secret}`));
  await hear(user);
}
