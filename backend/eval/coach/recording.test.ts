import { appendFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { createScreen } from "../../src/coach/safety/screen";
import { createSearch } from "../../src/coach/search/search";
import { play } from "./play";
import { recordingWriter } from "./recording";

const messages = ["I want to read more.", "A book a month.", "On the train."];
const scenarios = [{ id: "reading", part: "tuning", journal: "empty", guided: false, messages }];

test("a run resumes where it stopped, and can be scored again with no model", async () => {
  const folder = mkdtempSync(join(tmpdir(), "recording-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, "replies.jsonl");
  const unsaid = ["Start small.", "Keep a book with you.", "That should work."];
  const model = {
    contextTokens: 4096,
    async *stream() {
      yield unsaid.shift();
    },
  };
  async function rawReplies(live, limit) {
    const parts = { search: createSearch(null), screen: createScreen(null) };
    const texts = [];
    for await (const { turns } of play(
      scenarios,
      recordingWriter("m", () => file, live, 4096),
      parts,
      limit,
    )) {
      texts.push(...turns.map(({ trace }) => trace.rawText));
    }
    return texts;
  }

  const all = [...unsaid];
  expect(await rawReplies(model, 2)).toEqual(all.slice(0, 2));
  appendFileSync(file, '\n{"key":"reading#3","prom');
  expect(await rawReplies(null)).toEqual(all.slice(0, 2));
  expect(await rawReplies(model)).toEqual(all);
  expect(await rawReplies(null)).toEqual(all);
});
