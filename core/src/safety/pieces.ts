/** In words. About as long as the texts that the models learn from. */
const LONGEST = 36;
const STEP = 18;

/** Dictated text has no full stops, so a long run is read through a sliding window. */
function windowsOf(passage: string): string[] {
  const words = passage.split(/\s+/);
  const count = Math.max(0, Math.ceil((words.length - LONGEST) / STEP)) + 1;
  return Array.from({ length: count }, (_, index) => {
    const start = Math.max(0, Math.min(index * STEP, words.length - LONGEST));
    return words.slice(start, start + LONGEST).join(" ");
  });
}

/** Each sentence with the next: a long text buries a signal, and a lone sentence lacks context. */
export function piecesOf(text: string): string[] {
  const sentences = text
    .replace(/[‘’ʼ]/g, "'")
    .replace(/([.!?…])\s/g, "$1\n")
    .split("\n")
    .map((sentence) => sentence.trim())
    .filter((sentence) => /[a-z]/i.test(sentence));
  const pairs = sentences.slice(1).map((sentence, at) => `${sentences[at]} ${sentence}`);
  return [...new Set((pairs.length > 0 ? pairs : sentences).flatMap(windowsOf))];
}
