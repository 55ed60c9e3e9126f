const LONGEST_WHOLE = 24;
const WINDOW = 14;
const STEP = 7;

const wordsOf = (text: string): string[] => text.split(/\s+/);

/** Dictated text has no full stops, so a long run is also read through a sliding window. */
function windowsOf(sentence: string): string[] {
  const words = wordsOf(sentence);
  if (words.length <= LONGEST_WHOLE) return [];
  const count = Math.ceil((words.length - WINDOW) / STEP) + 1;
  return Array.from({ length: count }, (_, index) => {
    const start = Math.min(index * STEP, words.length - WINDOW);
    return words.slice(start, start + WINDOW).join(" ");
  });
}

/** The parts of a text to read one by one, since a long text's embedding buries any one sentence. */
export function piecesOf(text: string): string[] {
  const plain = text.replace(/[‘’ʼ]/g, "'").trim();
  const sentences = plain
    .split(/(?<=[.!?…])\s+|\n/)
    .map((sentence) => sentence.trim())
    .filter((sentence) => /\p{L}/u.test(sentence));
  const whole = sentences.length > 1 && wordsOf(plain).length <= 2 * LONGEST_WHOLE ? [plain] : [];
  return [...new Set([...whole, ...sentences, ...sentences.flatMap(windowsOf)])];
}
