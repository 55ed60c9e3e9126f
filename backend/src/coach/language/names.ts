import { answersText } from "@habit-coach/core/safety/recent";
import type { Reflection } from "@habit-coach/core/schemas/records";

const ENTRIES_READ = 200;

/** "ask helen" with its names capitalised as `entries` always capitalise them. */
export function withNames(text: string, entries: readonly Reflection[]): string {
  const written = entries.slice(-ENTRIES_READ).map(answersText).join("\n");
  const names = new Set(written.match(/(?<=\p{Ll} )\p{Lu}\p{Ll}+/gu));
  return text.replace(/\b\p{Ll}+\b/gu, (word) => {
    const name = word[0]!.toUpperCase() + word.slice(1);
    return names.has(name) && !new RegExp(`\\b${word}\\b`).test(written) ? name : word;
  });
}
