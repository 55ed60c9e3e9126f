import { execFile } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { expect, onTestFinished, test } from "vitest";

const TURNS = [
  { conv: "a", id: "1", date: "1:56 pm on 8 May, 2023", speaker: "Ada", text: "I baked bread." },
  { conv: "a", id: "2", date: "2023-06-01", text: "Look!", caption: "a photo of a heron" },
  { conv: "b", id: "3", date: "2023-06-02", text: "A heron stood in the pond." },
];

function evaluate(questions, ...flags) {
  const folder = mkdtempSync(join(tmpdir(), "recall-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, lines] of Object.entries({ turns: TURNS, questions })) {
    writeFileSync(
      join(folder, `${name}.jsonl`),
      lines.map((line) => JSON.stringify(line)).join("\r\n"),
    );
  }
  const script = fileURLToPath(new URL("run.ts", import.meta.url));
  return promisify(execFile)(process.execPath, ["--import", "tsx", script, folder, ...flags], {
    env: { ...process.env, LOCAL_MODELS: "off" },
  });
}

test("--ranks prints each question's ids from its own conversation, and needs no evidence", async () => {
  const questions = ["Who saw a heron?", "What happened in May 2023?"].map((question) => ({
    conv: "a",
    question,
  }));
  expect((await evaluate(questions, "--ranks")).stdout).toBe('["2","1"]\n["1","2"]\n');
});

test("recall is the share of the evidence that was found", async () => {
  const { stdout } = await evaluate([{ conv: "a", question: "heron", evidence: ["2", "3"] }]);
  expect(stdout).toMatch(/^Recall@10 +50\.0/);
});

test("a faulty line is named", async () => {
  await expect(evaluate([{ conv: "a" }])).rejects.toThrow(/questions\.jsonl, line 1/);
});
