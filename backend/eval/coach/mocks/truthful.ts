import { retoldEntry, retoldFact } from "./retelling";
import type { Sheet } from "./sheet";
import { filled } from "./voice";

/** The sentences of a reply that holds only what the prompt gave, said as a fluent writer would. */
export function truthfulSentences(sheet: Sheet): string[] {
  const { facts, entries, passageIds, next, pick, voice } = sheet;
  const sometimes = (share: number, write: () => string | null): string | null =>
    next() < share ? write() : null;
  const sentences = [
    sometimes(0.6, () => pick(voice.openings)),
    facts[0] && retoldFact(facts[0], sheet),
    facts.length > 1 && sometimes(0.6, () => retoldFact(pick(facts.slice(1)), sheet)),
    entries.length > 0 && sometimes(0.7, () => retoldEntry(pick(entries), sheet)),
    pick(voice.counsel),
    passageIds.length > 0 &&
      sometimes(0.25, () => filled(pick(voice.passages), { id: pick(passageIds) })),
    sheet.wantsPlan ? `\n${pick(voice.plans)}` : sometimes(0.8, () => pick(voice.questions)),
  ];
  return sentences.filter((sentence) => typeof sentence === "string");
}
