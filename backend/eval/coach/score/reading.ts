// Reads sentences, quotations, dates and figures out of prose. It shares no code with the coach's check.

const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const MONTH =
  "(Jan(?:uary)?|Feb(?:ruary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?|Sep(?:t|tember)?|Oct(?:ober)?|Nov(?:ember)?|Dec(?:ember)?)";
const DAY = "(\\d{1,2})(?:st|nd|rd|th)?";
const DATE = new RegExp(
  `\\b(?:${DAY} (?:of )?${MONTH}|${MONTH} (?:the )?${DAY})\\b(?:,? (20\\d\\d))?|\\b(20\\d\\d)-(\\d\\d)-(\\d\\d)\\b`,
  "g",
);
const QUOTATION = /"([^"]+)"|[“«]([^”»]+)[”»]|(?<=^|[\s:])['‘]((?:[^'’]|['’](?=\w))+)['’](?!\w)/g;

const SMALL_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const NUMBER_WORD = new RegExp(
  `\\b(?:(${TENS.join("|")})(?:-(${SMALL_NUMBERS.slice(1, 10).join("|")}))?|(${SMALL_NUMBERS.join("|")}))\\b`,
  "gi",
);

export interface DateMention {
  text: string;
  /** "MM-DD" */
  monthAndDay: string;
  year: string | undefined;
}

export function datesIn(text: string): DateMention[] {
  return [...text.matchAll(DATE)].map((match) => {
    const [found, dayFirst, monthSecond, monthFirst, daySecond, year, isoYear, isoMonth, isoDay] =
      match;
    const name = (monthFirst ?? monthSecond)?.slice(0, 3).toLowerCase();
    const month = isoMonth ?? String(MONTHS.indexOf(name!) + 1).padStart(2, "0");
    const day = (isoDay ?? dayFirst ?? daySecond)!.padStart(2, "0");
    return { text: found, monthAndDay: `${month}-${day}`, year: year ?? isoYear };
  });
}

export function couldBe({ monthAndDay, year }: DateMention, date: string): boolean {
  return date.endsWith(monthAndDay) && date.startsWith(year ?? "");
}

export function quotationsIn(text: string): string[] {
  return [...text.matchAll(QUOTATION)].map(
    ([, straight, curly, single]) => (straight ?? curly ?? single)!,
  );
}

export const withoutQuotations = (text: string): string => text.replace(QUOTATION, "…");

/** Lower-case words between single spaces, so that punctuation and case do not count. */
export function bare(text: string): string {
  const words = text
    .toLowerCase()
    .replace(/['’]/g, "")
    .match(/[\p{L}\p{N}]+/gu);
  return ` ${words?.join(" ") ?? ""} `;
}

/** A full stop inside a quotation ends no sentence, unless it also closes the quotation. */
export function sentencesIn(text: string): string[] {
  const masked = text.replace(
    QUOTATION,
    (quotation) => "_".repeat(quotation.length - 2) + quotation.slice(-2),
  );
  const sentences: string[] = [];
  let start = 0;
  for (const { index, 0: gap } of masked.matchAll(/(?<=[.!?]["”’']?)\s+(?=[\p{Lu}\d_])|\n+|$/gu)) {
    sentences.push(text.slice(start, index).trim());
    start = index + gap.length;
  }
  return sentences.filter(Boolean);
}

/** The text with its dates and clock times out, and its numbers in digits. */
export function inDigits(text: string): string {
  const valueOf = (word = "zero"): number => SMALL_NUMBERS.indexOf(word.toLowerCase());
  return text
    .replace(DATE, "…")
    .replace(/\b\d{1,2}:\d\d\b|\b\d{1,2} ?[ap]m\b|\b20[23]\d\b/g, "…")
    .replace(/(?<=\d),(?=\d{3})/g, "")
    .replace(NUMBER_WORD, (_, tens?: string, units?: string, small?: string) =>
      String(tens ? 20 + 10 * TENS.indexOf(tens.toLowerCase()) + valueOf(units) : valueOf(small)),
    );
}

export function numbersIn(text: string): number[] {
  return (
    inDigits(text)
      .match(/\d+(?:\.\d+)?/g)
      ?.map(Number) ?? []
  );
}

export function questionCount(text: string): number {
  return withoutQuotations(text).match(/\?+/g)?.length ?? 0;
}
