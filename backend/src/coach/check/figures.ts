import {
  blanked,
  type Clause,
  clauseAt,
  clausesOf,
  type Place,
  placeOf,
  type Polarity,
  polarityAt,
} from "./clauses";

export type FigureKind =
  | "ratio"
  | "percent"
  | "streak"
  | "best-streak"
  | "score"
  | "gap"
  | "count"
  | "window"
  | "ago"
  | "amount";

/** A number in a sentence, and what it measures. */
export interface Figure extends Place {
  kind: FigureKind;
  value: number;
  /** The whole, in a ratio. */
  of?: number;
  unit: string;
  polarity: Polarity;
  /** After "about", "nearly" and the like. */
  hedged: boolean;
}

const SMALL =
  "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
    " ",
  );
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const ORDINALS =
  "second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth".split(" ");
const MULTIPLES: Record<string, number> = { dozen: 12, hundred: 100, thousand: 1000 };

const UNDER_100 = `(?:(?:${TENS.join("|")})(?:[ -](?:${SMALL.slice(1, 10).join("|")})\\b)?|${SMALL.toReversed().join("|")})`;
const IN_WORDS = `(?:(?:a|${UNDER_100}) (?:dozen|hundred|thousand)(?: and ${UNDER_100})?|${UNDER_100}(?: point ${UNDER_100}\\b(?! better)| and a half)?)\\b`;
const NUMBER = `(?:\\d+(?:,\\d{3})*(?:\\.\\d+)?|${IN_WORDS})`;

const CLOCK = /\b(\d{1,2})(?:[:.](\d\d) ?([ap])\.?m\b|:(\d\d)| ?([ap])\.?m\b)/gi;
const RATIO = new RegExp(
  `\\b(${NUMBER}|none)(?: ?/ ?|(?: (?:times|days|nights|runs))? (?:out of|of|for(?= \\d+\\W*$)|in(?= ${NUMBER}(?! (?:day|week|month))))(?: (?:the|your|those|these|its|other|last|past|previous|most recent|a possible))* )(${NUMBER})`,
  "gi",
);
const SINGLE = new RegExp(
  `(?<![\\p{L}\\d])(?:${NUMBER}(?:st|nd|rd|th)?|twice|thrice|(?<=only |just |it )once|(?:${ORDINALS.join("|")})(?= (?:straight|consecutive|\\w+ in a row|time|miss|slip)))`,
  "giu",
);
const AMOUNTS: [string, RegExp][] = [
  ["minute", /^min(?:ute)?s?$/],
  ["hour", /^(?:h|hrs?|hours?)$/],
  ["kilometre", /^(?:k|km|kilomet(?:re|er)s?)$/],
  [
    "other",
    /^(?:seconds?|pages?|miles?|steps|pounds?|dollars?|euros?|kg|kilos?|glass(?:es)?|cups?|words?|reps?|breaths?|chapters?|laps?|metres?|o)$/,
  ],
];
const STRETCH = /^(?:day|night|week|month|year)$/;
const BETWEEN =
  /^(?:scheduled|more|straight|consecutive|recent|other|separate|different|full|whole|nightly|slow|deep|easy|extra|quiet|focused)$/;
const NO_UNIT =
  /^(?:and|or|on|in|to|of|for|over|with|at|is|was|the|that|this|so|but|when|last|against|vs|versus|otherwise|without|out|across|overall|from|since|a|you|§.*|)$/;

function valueOf(text: string): number {
  const lower = text.toLowerCase();
  if (/^\d/.test(lower)) return Number.parseFloat(lower.replaceAll(",", ""));
  const fixed = { none: 0, once: 1, twice: 2, thrice: 3 }[lower];
  if (fixed !== undefined) return fixed;
  if (ORDINALS.includes(lower)) return ORDINALS.indexOf(lower) + 2;
  const [whole = "", tenths] = lower.replace(" and a half", " point five").split(" point ");
  const value = whole.split(/[ -]/).reduce((sum, word) => {
    if (MULTIPLES[word]) return (sum || 1) * MULTIPLES[word];
    return (
      sum + (TENS.includes(word) ? 20 + 10 * TENS.indexOf(word) : Math.max(0, SMALL.indexOf(word)))
    );
  }, 0);
  return tenths ? value + valueOf(tenths) / 10 : value;
}

const singular = (unit: string): string =>
  unit.replace(/ies$/, "y").replace(/(?<=ss)es$|(?<!s)s$/, "");

function unitAfter(rest: string): string {
  const words = /^[ -]?([\p{L}§ -]*)/u.exec(rest.toLowerCase())![1]!.split(/[ -]/);
  const unit = words.find((word) => !BETWEEN.test(word)) ?? "";
  return NO_UNIT.test(unit) ? "" : unit;
}

function kindOf(
  { before, after, clause, sentence }: Record<"before" | "after" | "clause" | "sentence", string>,
  value: number,
  unit: string,
): FigureKind {
  if (/^ ?(?:%|per ?cent)/i.test(after)) return "percent";
  if (/^ \w+ (?:ago|back)\b/i.test(after) && STRETCH.test(unit)) return "ago";
  if (unit === "point") return "gap";
  const isStretch = STRETCH.test(unit);
  const unbroken = /\bfor (?:the (?:last|past) )?$/i.test(before) && unit === "day";
  if (
    !unbroken &&
    /\b(?:last|past|previous|next|first|recent|the) $/i.test(before) &&
    isStretch &&
    !/^-/.test(after)
  ) {
    return "window";
  }
  const aboutStreaks =
    (unit === "day" && /\blongest\b/i.test(clause)) ||
    /\bstreak|in a row|straight\b(?! after)|consecutive|unbroken|days running/i.test(clause) ||
    (/streak/i.test(sentence) && /\b(?:best|longest|record|current)/i.test(clause));
  if (unbroken || (aboutStreaks && (isStretch || unit === "" || !/streak/i.test(clause)))) {
    return /\b(?:best|longest|record)\b/i.test(clause) ? "best-streak" : "streak";
  }
  const aboutScores =
    /\b(?:scor|averag|mean\b|rat(?:ed|ing))/i.test(sentence) ||
    /\bgave\b|\bday was\b/i.test(clause);
  const isPlain =
    unit === "" ||
    /^(?:average|score)$/.test(unit) ||
    (!Number.isInteger(value) && !isStretch && unit !== "time");
  if (isPlain && value <= 10) {
    if (/\b(?:by|up|down) $/i.test(before) && aboutScores) return "gap";
    if (aboutScores || !Number.isInteger(value) || /\ban? $/i.test(before)) return "score";
  }
  return /\b(?:at|until|till|past|half|by|before|after) $|[£$€]$/i.test(before) && !isStretch
    ? "amount"
    : "count";
}

/** Every number in `text`, which has its quotations, dates and habit names blanked. */
export function figuresIn(text: string, clauses: readonly Clause[] = clausesOf(text)): Figure[] {
  const figures: Figure[] = [];
  const add = (
    match: RegExpExecArray,
    figure: Pick<Figure, "kind" | "value" | "unit" | "of">,
  ): void => {
    const hedge =
      /\b(?:about|around|roughly|nearly|almost|over|under|close to|than|some)(?: an?)? $|~$/i;
    figures.push({
      ...placeOf(match),
      ...figure,
      polarity: polarityAt(clauses, match.index),
      hedged: hedge.test(text.slice(0, match.index)),
    });
  };

  for (const match of text.matchAll(CLOCK)) {
    const minutes = Number(match[2] ?? match[4] ?? 0);
    add(match, { kind: "amount", value: (Number(match[1]) % 12 || 12) + minutes / 60, unit: "" });
  }
  for (const match of blanked(text, figures).matchAll(RATIO)) {
    const [value, of] = [valueOf(match[1]!), valueOf(match[2]!)];
    const unit = singular(unitAfter(text.slice(placeOf(match).end)));
    const isScore = of === 10 && !/last|past/i.test(match[0]) && /^(?:|score|average)$/.test(unit);
    add(match, isScore ? { kind: "score", value, unit: "" } : { kind: "ratio", value, of, unit });
  }
  for (const match of blanked(text, figures).matchAll(SINGLE)) {
    const [before, after] = [text.slice(0, match.index), text.slice(placeOf(match).end)];
    const word = /^(?:once|twice|thrice)$/i.test(match[0]) ? "time" : unitAfter(after);
    const amount = AMOUNTS.find(([, pattern]) => pattern.test(word))?.[0];
    const unit = amount && amount !== "other" ? amount : singular(word);
    const value = valueOf(match[0]) + (/\bhalf (?:past )?$/i.test(before) ? 0.5 : 0);
    const context = { before, after, clause: clauseAt(clauses, match.index).text, sentence: text };
    const kind = amount ? "amount" : kindOf(context, value, unit);
    // "One" is mostly a pronoun: "the one thing", "one bad day".
    if (
      /^one$/i.test(match[0]) &&
      !(kind === "streak" && /^-day/.test(after)) &&
      !(kind === "count" && unit !== "" && /\b(?:only|exactly) $/i.test(before))
    )
      continue;
    add(match, { kind, value, unit: word === "o" ? "" : unit });
  }
  return figures.sort((a, b) => a.start - b.start);
}
