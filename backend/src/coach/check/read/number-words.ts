const list = (words: string): string[] => words.split(/\s+/);

const SMALL = list(`zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`);
const TENS = list("twenty thirty forty fifty sixty seventy eighty ninety");
const ORDINALS = list(`zeroth first second third fourth fifth sixth seventh eighth ninth tenth
  eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`);
const TENTHS = TENS.map((word) => word.replace(/y$/, "ieth"));
const MULTIPLES: Record<string, number> = { dozen: 12, hundred: 100, thousand: 1000 };

const VALUES = new Map<string, number>([
  ...[SMALL, ORDINALS].flatMap((words) => words.map((word, at) => [word, at] as const)),
  ...[TENS, TENTHS].flatMap((words) => words.map((word, at) => [word, 20 + 10 * at] as const)),
  ...Object.entries({ once: 1, twice: 2, thrice: 3, both: 2 }),
]);

const any = (words: string[]): string => `(?:${words.toReversed().join("|")})`;
const UNDER_100 = `(?:${any(TENS)}(?:[ -]${any(SMALL.slice(1, 10))}\\b)?|${any(SMALL)})`;
const LARGE = `(?:half a|a|${UNDER_100}) (?:dozen|hundred|thousand)(?: (?:and )?${UNDER_100})?`;

export const NUMBER = `(?:\\d+(?:,\\d{3})*(?:\\.\\d+)?|(?:${LARGE}|${UNDER_100}(?: point ${UNDER_100}\\b| and a half)?)\\b)`;
export const ORDINAL = `(?:\\d+(?:st|nd|rd|th)|(?:${any(TENS)}[ -])?${any(ORDINALS)}|${any(TENTHS)})\\b`;

export function valueOf(text: string): number {
  const lower = text.toLowerCase();
  if (/^\d/.test(lower)) return Number.parseFloat(lower.replaceAll(",", ""));
  const [whole = "", tenths] = lower.replace(" and a half", " point five").split(" point ");
  const value = whole
    .split(/[ -]/)
    .reduce(
      (sum, word) =>
        MULTIPLES[word] ? (sum || 1) * MULTIPLES[word] : sum + (VALUES.get(word) ?? 0),
      0,
    );
  if (whole === "a") return 1;
  return (whole.startsWith("half") ? value / 2 : value) + (tenths ? valueOf(tenths) / 10 : 0);
}
