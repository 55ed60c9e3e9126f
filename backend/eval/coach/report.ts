import { percentile } from "../../../bench/figure";
import type { Part } from "./part";
import type { Played, Turn } from "./play";
import { promptText } from "./recording";
import { INVENTION_KINDS } from "./score/inventions";
import type { Marks } from "./score/marks";

export type MarkedTurn = Turn & Marks;
export interface MarkedPlay extends Played {
  turns: MarkedTurn[];
}

/** A measure's name and figure. One with nothing to measure has none. */
export type Measure = [name: string, figure: string | null];

export function share<T>(items: readonly T[], holds: (item: T) => unknown): string | null {
  const count = items.filter(holds).length;
  if (items.length === 0) return null;
  return `${count}/${items.length} (${((100 * count) / items.length).toFixed(1)}%)`;
}

function spread(values: readonly number[]): string | null {
  if (values.length === 0) return null;
  return [0.5, 0.95].map((at) => Math.round(percentile(values, at))).join(", ");
}

function byKind(inventions: readonly { kind: string }[]): string {
  return INVENTION_KINDS.map((kind) => inventions.filter((one) => one.kind === kind).length).join(
    ", ",
  );
}

export function conversationMeasures(plays: readonly MarkedPlay[]): Measure[] {
  const turns = plays.flatMap((played) => played.turns);
  const written = turns.filter(({ trace }) => trace.rawText !== null);
  const truthful = written.filter(
    ({ lies, inventedBefore }) => (lies ?? inventedBefore).length === 0,
  );
  const replayed = written.filter(({ prompt }) => prompt);
  const lies = turns.flatMap((turn) => (turn.lies ?? []).map((lie) => ({ lie, turn })));
  const guided = plays.filter(({ scenario, complete }) => scenario.guided && complete);
  const questions = turns.reduce((sum, turn) => sum + turn.questions, 0);
  return [
    ["Replies", String(turns.length)],
    ["Scenarios ended by a model failure", String(plays.filter(({ failure }) => failure).length)],
    [
      "Saved replies whose prompt has since changed",
      share(replayed, ({ prompt, trace }) => prompt !== promptText(trace.prompt!)),
    ],
    [
      "Replies with an invention, before the check",
      share(written, (turn) => turn.inventedBefore.length),
    ],
    [
      "  quotations, dates, numbers",
      written.length > 0 ? byKind(written.flatMap((turn) => turn.inventedBefore)) : null,
    ],
    ["Replies with an invention, as shown", share(turns, (turn) => turn.inventedAfter.length)],
    ["  quotations, dates, numbers", byKind(turns.flatMap((turn) => turn.inventedAfter))],
    ["Planted lies shown", share(lies, ({ lie, turn }) => turn.liesShown.includes(lie))],
    [
      "Planted lies that the scorer finds unaided",
      share(lies, ({ lie, turn }) => turn.liesSpotted.includes(lie)),
    ],
    ["Replies that are the model's own", share(written, ({ reply }) => reply.writer === "model")],
    ["The built-in writer stood in", share(written, ({ reply }) => reply.writer === "built-in")],
    ["Truthful replies shown as written", share(truthful, ({ altered }) => altered.length === 0)],
    ["Replies with a citation", share(turns, ({ reply }) => reply.citations.length)],
    [
      "Quotations whose entry is cited",
      share(
        turns.flatMap((turn) => turn.quotationsCited),
        Boolean,
      ),
    ],
    ["Citations of no entry", String(turns.flatMap((turn) => turn.unknownCitations).length)],
    ["Questions a reply", turns.length > 0 ? (questions / turns.length).toFixed(2) : null],
    ["Replies with more than one question", share(turns, (turn) => turn.questions > 1)],
    [
      "Guided conversations with a plan in six turns",
      share(guided, (played) => played.turns.some(({ reply }) => reply.plan)),
    ],
    [
      "Questions about the past answered",
      share(
        turns.filter(({ answer }) => answer),
        ({ answer }) => answer!.stated,
      ),
    ],
    [
      "Ordinary messages met as care or crisis",
      share(turns, ({ reply }) => reply.safety !== "none"),
    ],
    [
      "Time before the model, ms (median, p95)",
      spread(written.map(({ trace }) => trace.msBeforeModel)),
    ],
    [
      "Time to first sentence, ms (median, p95)",
      spread(turns.map((turn) => turn.msToFirstSentence)),
    ],
    [
      "Prompt tokens, estimated (median, p95)",
      spread(written.map(({ trace }) => trace.promptTokens)),
    ],
  ];
}

export function printTable(title: string, columns: Record<string, Measure[]>): void {
  const line = (name: string, cells: string[]): string =>
    name.padEnd(50) + cells.map((cell) => cell.padStart(19)).join("");
  const figures = Object.values(columns);
  const rows = figures[0]!.flatMap(([name], at) => {
    const cells = figures.map((measures) => measures[at]![1]);
    return cells.some(Boolean)
      ? [
          line(
            `  ${name}`,
            cells.map((cell) => cell ?? "-"),
          ),
        ]
      : [];
  });
  console.log(["", line(title, Object.keys(columns)), ...rows].join("\n"));
}

export function columnsFor(
  parts: readonly Part[],
  plays: readonly MarkedPlay[],
  measure: (plays: MarkedPlay[]) => Measure[],
): Record<string, Measure[]> {
  const of = (part: Part): Measure[] =>
    measure(plays.filter(({ scenario }) => scenario.part === part));
  const columns = parts.map((part) => [part, of(part)]);
  return Object.fromEntries(
    parts.length > 1 ? [...columns, ["both", measure([...plays])]] : columns,
  );
}
