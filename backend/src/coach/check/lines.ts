import { sentenceEnd } from "../language/sentences";

/** One sentence of a model's output, with the white space that came before it. */
export interface Line {
  text: string;
  gap: " " | "\n" | "\n\n";
}

/** The last chunk of an output that hit its length limit, so its last sentence may be unfinished. */
export const TRUNCATED = "\u0003";

const THINKING = /<(think|thinking|reasoning)>[\s\S]*?<\/\1>/gi;
const STILL_THINKING = /<(?:think|thinking|reasoning)>/i;
const MARKER = /\[(?:crisis|care|passage[^\]]{0,12})\]/i;
/** Markdown's ways of quoting: a block, and italics that stand alone or after a verb of saying. */
const SET_OFF =
  /^> ?[*_]*([^"“*_\s][^"“*_]*)[*_]*$|(?<=^|\b(?:wrote|written|said|noted|words|reads|says|puts? it|was)[:,]? )[*_]([^"“*_\s]+(?: [^"“*_\s]+){2,})[*_](?![*_])/g;
/** "The good news?" and "Honestly?" ask nothing when the answer follows. */
const SET_UP =
  /^(?:(?:And|But) )?(?:\w+ly|why|(?:the|my|your|one|an?|short|good|bad|best|worst|bottom|\w+days)(?: [\w-]+){1,3}|the [\w ]+(?<! or \w.*))\?$/i;

function lineOf(raw: string): Line {
  const lead = /^\s*/.exec(raw)![0];
  const text = raw
    .trim()
    .replace(/^#{1,4} /, "")
    .replace(SET_OFF, (_, block?: string, italics?: string) => `"${block ?? italics}"`)
    .replace(/^> ?/, "")
    .replace(/^[*•] /, "- ")
    .replace(
      /\*\*|__|(?<![\w*])\*(?=\S)|(?<=\S)\*(?![\w*])|`(?=Plan|If |\d)|(?<=[\w.])`(?=\s|$)/g,
      "",
    );
  return { text, gap: /\n\s*\n/.test(lead) ? "\n\n" : lead.includes("\n") ? "\n" : " " };
}

/** A marker stands alone, wherever the model put it. */
function firstEnd(text: string): number {
  const block = /^\s*\n>.*|^>.*/.exec(text)?.[0];
  if (block) return block.length < text.length ? block.length : -1;
  const end = sentenceEnd(text);
  const marker = MARKER.exec(text);
  if (!marker || (end !== -1 && end <= marker.index)) return end;
  const before = text.slice(0, marker.index);
  if ((before.match(/["“”]/g)?.length ?? 0) % 2 === 1) return end;
  return before.trim() ? marker.index : marker.index + marker[0].length;
}

async function* sentencesIn(chunks: AsyncIterable<string>): AsyncGenerator<Line> {
  let pending = "";
  for await (const chunk of chunks) {
    if (chunk === TRUNCATED) {
      if (/[.!?]["”]?\s*$/.test(pending)) break;
      return;
    }
    pending = (pending + chunk).replace(THINKING, "");
    if (STILL_THINKING.test(pending)) continue;
    for (let end = firstEnd(pending); end !== -1; end = firstEnd(pending)) {
      yield lineOf(pending.slice(0, end));
      pending = pending.slice(end);
    }
  }
  const rest = pending.split(STILL_THINKING)[0]!;
  if (rest.trim()) yield lineOf(rest);
}

/**
 * Whole sentences as they complete, without reasoning blocks or Markdown. A set-up is joined to its
 * answer by a colon, so that it does not use up the reply's one question.
 */
export async function* linesOf(chunks: AsyncIterable<string>): AsyncGenerator<Line> {
  let held: Line | null = null;
  for await (const line of sentencesIn(chunks)) {
    const setUp: Line | null = held;
    held = SET_UP.test(line.text) ? line : null;
    if (setUp && line.gap === " " && !line.text.endsWith("?") && !MARKER.test(line.text)) {
      yield { ...setUp, text: `${setUp.text.slice(0, -1)}: ${line.text}` };
      continue;
    }
    if (setUp) yield setUp;
    if (!held) yield line;
  }
  if (held) yield held;
}
