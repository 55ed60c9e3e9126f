const NEVER_ENDS = /\b(?:e\.g|i\.e|vs|mr|mrs|ms|dr|st|prof|approx|cf)\.$/i;
const SHORT_MONTH = /\b(?:jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec|no)\.$/i;
const LIST_NUMBER = /^\s*\d{1,2}\.$/;
/** A quotation that ends a sentence may have no full stop of its own. */
const OPENS_A_SENTENCE = /^ (?:The|That|This|There|It|An?|You|Your|If|What|When|How)[ '’]/;

/** Where the first sentence ends, or -1 if more text could still belong to it. */
export function sentenceEnd(text: string): number {
  let quoted = false;
  for (let at = 0; at < text.length; at++) {
    const character = text[at]!;
    if (character === "\n" && text.slice(0, at).trim()) return at;
    if (character === '"') quoted = !quoted;
    else if (character === "“" || character === "”") quoted = character === "“";
    if (quoted || !/[.!?…"”)'’*。？！]/.test(character)) continue;
    if (/[。？！]/.test(character)) return at + 1;

    const sentence = text.slice(0, at + 1);
    const next = /^[ \t]+(\S)/.exec(text.slice(at + 1))?.[1];
    if (/["”]/.test(character) && OPENS_A_SENTENCE.test(text.slice(at + 1))) return at + 1;
    if (!next || !/[.!?…]["”)'’*]*$/.test(sentence.slice(-6))) continue;
    // Lower case goes on after "7 a.m." or a quotation, but never after a bare question.
    if (character !== "?" && /[\p{Ll}—–(]/u.test(next)) continue;
    // A hyphen after a quotation brings its author.
    if (next === "-" && /["”]/.test(character)) continue;
    if (NEVER_ENDS.test(sentence) || LIST_NUMBER.test(sentence)) continue;
    if (SHORT_MONTH.test(sentence) && /\d/.test(next)) continue;
    return at + 1;
  }
  return -1;
}

export function sentencesOf(text: string): string[] {
  const sentences: string[] = [];
  let rest = text;
  for (let end = sentenceEnd(rest); end !== -1; end = sentenceEnd(rest)) {
    sentences.push(rest.slice(0, end));
    rest = rest.slice(end);
  }
  return [...sentences, rest].map((sentence) => sentence.trim()).filter(Boolean);
}
