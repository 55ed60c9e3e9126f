// The voice silently drops whatever follows its 510th phoneme, and a digit can take ten of them.
const LONGEST_PIECE = 300;
const DIGIT_WEIGHT = 10;

const sentences = new Intl.Segmenter("en", { granularity: "sentence" });
const UNSPOKEN =
  /[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}\p{C}\ufe0f*_#`]/gu;

export function spokenLength(text: string): number {
  return text.length + (text.match(/\d/g)?.length ?? 0) * (DIGIT_WEIGHT - 1);
}

function split(sentence: string): string[] {
  const pieces = [""];
  for (const word of sentence.match(/ ?\S{1,25}/gu) ?? []) {
    if (spokenLength(pieces.at(-1) + word) > LONGEST_PIECE) pieces.push("");
    pieces[pieces.length - 1] += word;
  }
  return pieces.map((piece) => piece.trim());
}

/** The text as sentences, with long ones cut between words, that the voice can say whole. */
export function speakablePieces(text: string): string[] {
  return [...sentences.segment(text)]
    .flatMap(({ segment }) => split(segment.replace(UNSPOKEN, " ").replace(/\s+/g, " ")))
    .filter((piece) => /[\p{L}\p{N}]/u.test(piece));
}
