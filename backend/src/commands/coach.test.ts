import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { zipSync } from "fflate";
import { afterAll, describe, expect, it, vi } from "vitest";

import { habitLog } from "../../../e2e/support/records";
import { entry, journalWith, NOW } from "../../test/coach";
import { readJournalFile } from "./journal-file";

const CLI = fileURLToPath(new URL("../cli.ts", import.meta.url));
const folder = mkdtempSync(join(tmpdir(), "coach-command-"));
afterAll(() => rmSync(folder, { recursive: true }));

const inAuckland = journalWith({
  reflections: [entry("2027-03-09", { win: "Café with Zoë", goal: "Call the dentist" })],
  // Already 8 March there.
  habits: [
    {
      id: "h",
      name: "No sugar",
      kind: "dont",
      scheduleDays: [0, 1, 2, 3, 4, 5, 6],
      targetCount: 1,
      archived: false,
      createdAt: "2027-03-07T20:00:00Z",
    },
  ],
});
inAuckland.profile.timezone = "Pacific/Auckland";
const json = JSON.stringify(inAuckland, null, 2);

const withLogOf = (id) =>
  JSON.stringify({ ...inAuckland, habitLogs: [habitLog(id, "2027-03-09")] });

function saved(content: string | Uint8Array) {
  const path = join(mkdtempSync(join(folder, "file-")), "journal");
  writeFileSync(path, content);
  return path;
}

function coach(args: string[], input = "") {
  const env = { PATH: process.env.PATH, LOCAL_MODELS: "off" };
  return spawnSync(
    process.execPath,
    ["--import", "tsx", CLI, "coach", "--journal", saved(json), ...args],
    { input, env, encoding: "utf8" },
  );
}

describe("the coach command", () => {
  it("prints the facts, starting a habit on its day in the profile's time zone", () => {
    expect(JSON.parse(coach(["--now", NOW, "--facts"]).stdout)).toEqual({
      today: "2027-03-10",
      reflectionStreak: 1,
      habits: [{ id: "h", currentStreak: 3, bestStreak: 3 }],
      patterns: [],
    });
  });

  it("prints one reply a line and nothing else, in one conversation unless --fresh", () => {
    const input = "What should I do today?\r\n\nMake it smaller\n";
    const replies = (...flags) =>
      coach(["--now", NOW, "--json", ...flags], input)
        .stdout.trim()
        .split("\n")
        .map((line) => JSON.parse(line));
    const [first, second] = replies();
    expect(first).toEqual({
      text: expect.stringContaining("Call the dentist"),
      citations: ["entry-2027-03-09"],
      passageId: null,
      safety: "none",
      plan: expect.objectContaining({ action: "I call the dentist" }),
      writer: "built-in",
    });
    expect(second.plan.action).toContain("five minutes");
    expect(replies("--fresh")[1].plan).toBeNull();
  });

  it("names a time that it cannot read", () => {
    expect(coach(["--now", "10/03/2027"])).toMatchObject({
      status: 1,
      stdout: "",
      stderr: expect.stringContaining("10/03/2027"),
    });
  });
});

describe("a journal file", () => {
  it.each([
    ["a byte order mark and CRLF", `\uFEFF${json.replaceAll("\n", "\r\n")}`],
    [
      "the zip export",
      zipSync({
        "export/journal.json": Buffer.from(json),
        "__MACOSX/._journal.json": Buffer.from("x"),
        "a.jpg": Buffer.from("x"),
      }),
    ],
  ])("is read with %s", (_, content) => {
    expect(readJournalFile(saved(content))).toEqual(inAuckland);
  });

  it("is read with logs of a habit that it lacks, and says so", () => {
    const told = vi.spyOn(console, "error").mockImplementation(() => undefined);
    expect(readJournalFile(saved(withLogOf("gone"))).reflections).toHaveLength(1);
    expect(told.mock.calls).toEqual([[expect.stringContaining('1, such as "gone"')]]);
    told.mockRestore();
  });

  it.each([
    ["", "it is empty"],
    [withLogOf(" H."), `habitLogs.0.habitId is " H.", but the habit's id is "h"`],
    [json.slice(0, 200), "not valid JSON"],
    ["[]", "not an exported journal"],
    [json.replace('"score": 7', '"score": 11'), "reflections.0.score"],
    [json.replace('"formatVersion": 1', '"formatVersion": 2'), "formatVersion 1"],
    [Buffer.from(`\uFEFF${json}`, "utf16le"), "not UTF-8"],
    [zipSync({ "a.jpg": Buffer.from("x") }), "0 JSON files"],
  ])("is refused with the cause (%#)", (content, cause) => {
    expect(() => readJournalFile(saved(content))).toThrow(cause);
  });
});
