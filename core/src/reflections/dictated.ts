const WRITTEN_WITHOUT_SPACES = /[\u0e00-\u0eff\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]$/;
const SENTENCE_START = /(^|[.!?\n])\s*$/;

/** Adds speech after `text`, which is never changed. */
export function addSpoken(text: string, spoken: string): string {
  const words = spoken.trim();
  if (words === "") return text;
  const space = /\S$/.test(text) && !WRITTEN_WITHOUT_SPACES.test(text) ? " " : "";
  const first = SENTENCE_START.test(text) ? words.charAt(0).toUpperCase() : words.charAt(0);
  return text + space + first + words.slice(1);
}
