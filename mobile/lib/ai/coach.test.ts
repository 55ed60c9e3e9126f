import fc from "fast-check";

import { ApiError, OfflineError } from "@/lib/api/errors";

import { readReply } from "./coach";

jest.mock("@/lib/session/device", () => jest.requireActual("@/test/memoryDevice"));

const lines = (...events) =>
  new TextEncoder().encode(events.map((one) => `${JSON.stringify(one)}\n`).join(""));
const sentence = (text) => ({ type: "sentence", text });

function body(chunks, ending = async () => ({ done: true })) {
  const read = () => (chunks.length ? Promise.resolve({ value: chunks.shift() }) : ending());
  return { getReader: () => ({ read }) };
}

test("a reply reads the same wherever the network splits it", async () => {
  const bytes = lines(sentence("Café 🏃."), sentence("\n\n“Go.”"), {
    type: "done",
    answer: { text: "whole" },
  });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(bytes.length)), async (cuts) => {
      const ends = [...cuts.sort((a, b) => a - b), bytes.length];
      const seen = [];
      const chunks = ends.map((end, index) => bytes.slice(ends[index - 1] ?? 0, end));
      expect(await readReply(body(chunks), (text) => seen.push(text))).toEqual({ text: "whole" });
      expect(seen).toEqual(["Café 🏃.", "Café 🏃.\n\n“Go.”"]);
    }),
    { seed: 5 },
  );
});

test("an error line or an early end is the server's failure, and a lost connection is not", async () => {
  const read = (...stream) => readReply(body(...stream), () => {}).catch((error) => error);
  const failure = { type: "error", error: { code: "model_timeout", message: "Slow." } };
  expect(await read([lines(sentence("One."), failure)])).toMatchObject({ code: "model_timeout" });
  expect(await read([lines(sentence("One."))])).toBeInstanceOf(ApiError);
  expect(
    await read([lines(sentence("One."))], () => Promise.reject(new TypeError())),
  ).toBeInstanceOf(OfflineError);
});
