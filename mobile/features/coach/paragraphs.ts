export interface QuotedPassage {
  text: string;
  author: string;
  source: string;
}

export type Paragraph = { prose: string } | { passage: QuotedPassage };

// The server sets a passage apart in exactly this form, so it can be drawn while it streams.
const PASSAGE = /^“([^]+)” — (Marcus Aurelius|Epictetus|Seneca), ([^\n]+)$/;

export function paragraphsOf(reply: string): Paragraph[] {
  return reply
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.trim())
    .filter(Boolean)
    .map((prose) => {
      const [, text, author, source] = PASSAGE.exec(prose) ?? [];
      return text && author && source ? { passage: { text, author, source } } : { prose };
    });
}

const DATE = /(\b\d{1,2} [A-Z][a-z]{2}\b(?: \d{4}\b)?)/;

/** Prose in pieces, with each date such as "3 Mar" or "3 Mar 2026" a piece of its own. */
export function splitAtDates(prose: string): string[] {
  return prose.split(DATE);
}

const LONGEST_QUOTE = 300;

/** The user's own words, fit to stand in a message: not too long, and ending in a stop. */
export function asSentence(words: string): string {
  const letters = [...words.trim()];
  if (letters.length > LONGEST_QUOTE) return `${letters.slice(0, LONGEST_QUOTE).join("")}…`;
  return /[.!?…]$/.test(words.trim()) ? words.trim() : `${words.trim()}.`;
}
