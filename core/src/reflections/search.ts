const NOT_ASCII = /[^\0-\x7f]/;
// Accents, Hebrew and Arabic vowel marks, and emoji presentation selectors.
const IGNORED = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\ufe0e\ufe0f'’‘ʼ]/g;
// Letters that Unicode does not take apart, but that people type without their stroke.
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "“": '"',
  "”": '"',
};
const NOT_PLAIN = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/** Text as search compares it: without letter case, accents or apostrophes. */
export function fold(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase().replaceAll("'", "");
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED, "")
    .replace(NOT_PLAIN, (letter) => PLAIN_LETTERS[letter]!);
}

export function searchTerms(query: string): string[] {
  return fold(query).match(/[^\s",.;!?]+/g) ?? [];
}

/** Whether `folded` holds every term, in any order and within words too. */
export function holdsAll(folded: string, terms: readonly string[]): boolean {
  return terms.every((term) => folded.includes(term));
}

export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

const LEAD_IN = 40;

/** Where `term` first occurs in `text`, as it was written, with the words that lead up to it. */
export function excerpt(text: string, term: string): Excerpt | null {
  const at = fold(text).indexOf(term);
  if (at < 0) return null;

  let start = 0;
  let end = 0;
  let folded = 0;
  for (const character of text) {
    const { length } = fold(character);
    // An accent folds to nothing, and stays with its letter.
    if (folded >= at + term.length && (length > 0 || !/\p{M}/u.test(character))) break;
    folded += length;
    end += character.length;
    if (folded <= at) start = end;
  }

  const lead = Array.from(text.slice(0, start));
  const before =
    lead.length > LEAD_IN
      ? `…${lead
          .slice(-LEAD_IN)
          .join("")
          .replace(/^\S*\s/, "")}`
      : lead.join("");
  return { before, match: text.slice(start, end), after: text.slice(end) };
}
