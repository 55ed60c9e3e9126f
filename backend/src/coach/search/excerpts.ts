// The model blurs what it is given into one vector, and stops reading at 512 tokens.
const LONGEST_EXCERPT = 600;
const SENTENCE_OR_LESS = new RegExp(
  `[^]{1,${LONGEST_EXCERPT}}$|[^]{1,${LONGEST_EXCERPT - 1}}[.!?](?=\\s)|[^]{1,${LONGEST_EXCERPT}}(?=\\s)|[^]{1,${LONGEST_EXCERPT}}`,
  "g",
);
const MOST_SEPARATE_LINES = 12;

/** An entry's lines, searched one by one: its win, lesson and goal are often about three things. */
export function excerptsOf(text: string): string[] {
  const lines = text.split("\n").filter((line) => line.trim());
  return (lines.length > MOST_SEPARATE_LINES ? [lines.join(" ")] : lines)
    .flatMap((line) => line.match(SENTENCE_OR_LESS) ?? [])
    .map((excerpt) => excerpt.trim())
    .filter(Boolean);
}
