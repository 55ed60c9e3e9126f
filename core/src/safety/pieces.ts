/** In words. About as long as the texts that the models learn from. */
const LONGEST = 36;
const STEP = 18;
/** A shorter sentence, such as "I'm done", means little without its neighbour. */
const SHORTEST_ALONE = 5;

export function wordsOf(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** Dictated text has no full stops, so a long run is read through a sliding window. */
function windowsOf(passage: string): string[] {
  const words = wordsOf(passage);
  const count = Math.max(0, Math.ceil((words.length - LONGEST) / STEP)) + 1;
  return Array.from({ length: count }, (_, index) => {
    const start = Math.max(0, Math.min(index * STEP, words.length - LONGEST));
    return words.slice(start, start + LONGEST).join(" ");
  });
}

/** Each sentence alone and with the next, since a longer text buries a signal. */
export function piecesOf(text: string): string[] {
  const sentences = text
    .replace(/[‘’ʼ]/g, "'")
    .replace(/([.!?…])\s/g, "$1\n")
    .split("\n")
    .map((sentence) => sentence.trim())
    .filter((sentence) => /[a-z]/i.test(sentence));
  const pairs = sentences.slice(1).map((sentence, at) => `${sentences[at]} ${sentence}`);
  const alone = sentences.filter(
    (sentence) => pairs.length === 0 || wordsOf(sentence).length >= SHORTEST_ALONE,
  );
  return [...new Set([...alone, ...pairs].flatMap(windowsOf))];
}
