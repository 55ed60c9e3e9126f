const FILLER = new Set(
  `a about after again all also am an and any are as at be because been before being but by can
  could did do does doing done dont down each even ever every for from get gets getting go goes
  going gone got had has have having he her here him his how i id if ill im in into is isnt it
  its ive just me more most much my myself no not of off on once one only or our out over really
  she should so some still such than that thats the their them then there these they this those
  to too until up us very was wasnt we went were what whats when where which while who why will
  with would you youd youll your youre yourself youve didnt doesnt cant wont havent`.split(/\s+/),
);

/** Lower-case words without accents or apostrophes: "Don't" and "dont" are one word. */
export function wordsOf(text: string): string[] {
  const plain = text
    .toLowerCase()
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]|['’]s\b|['’]/g, "");
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The words that say what a text is about. */
export function contentWords(text: string): string[] {
  return wordsOf(text).filter((word) => !FILLER.has(word));
}
