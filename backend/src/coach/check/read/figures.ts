import { stemOf } from "../../language/stems";
import { isPastForm } from "../../language/verbs";
import { NUMBER, ORDINAL, valueOf } from "./number-words";
import { anyOf, BLANK, blanked, oneOf, type Place, placeOf } from "./places";

/** A number in a sentence, by its form alone. What it measures is settled later. */
export interface Figure extends Place {
  form: "plain" | "clock" | "ratio" | "percent" | "multiple" | "every";
  value: number;
  /** "5.0" is an average, though its value is whole. */
  isDecimal: boolean;
  /** The whole, in a ratio. */
  of?: number;
  /** The stem of the word that it counts, or "". */
  unit: string;
  /** After "about", "over", "nearly" and the like. */
  hedge: "about" | "over" | "under" | null;
  /** The text on either side. */
  before: string;
  after: string;
}

const LEAD =
  anyOf(`the your those these its other last past previous most_recent recent latest first
  a_possible every all`);
const PARTS: Record<string, number> = { half: 2, third: 3, quarter: 4, fifth: 5 };
const TIMES: Record<string, number> = { twi: 2, dou: 2, tri: 3, qua: 4, hal: 0.5 };
const FORMS = {
  clock: `(\\d{1,2})(?:[:.](\\d\\d) ?[ap]\\.?m\\b|:(\\d\\d)| ?[ap]\\.?m\\b)|half (?:past )?(${NUMBER})(?<!dozen)|(${NUMBER}) o['’]clock`,
  ratio: `(not one|${NUMBER}|none|all(?= of (?:the|your) (?:last|past)))(?: ?/ ?|-(?:for|of|in|out-of)-|(?: (?!of\\b|in\\b|instead)[a-z]+){0,2}? (?:out of|of|(?<!minutes |hours |km )(?:for|in)(?=(?: every)? ${NUMBER}(?![\\w:-]| (?:day|week|month|year|min|hour|sec))))(?: ${LEAD})* )(${NUMBER}|dozen)`,
  percent: `(${NUMBER}) ?(?:%|per ?cent\\b)|(?:(a|one|two|three|four)[ -](third|quarter|fifth)s?|half)(?= (?:of )?(?:the|your|all|them|those)\\b|(?<!(?<!by )half)(?:[.,;]|$))`,
  multiple: `(?:doubled|tripled|trebled|quadrupled|halved|(?:double|triple)(?= (?:the|your|what|that))|twice(?= as)|(${NUMBER}) times(?= (?:as|more|higher|better)\\b))`,
  every: `every (?:single |scheduled )?(?:day|night|\\w+day|session)\\b|(?:never|(?<=n['’]t |not ))(?: ?once )? ?(?:miss|skip|slip)\\w*\\b(?! twice| two| ${NUMBER})|perfect (?:record|week|month)|without (?:fail|a (?:single )?(?:miss|slip))`,
  plain: `${NUMBER}(?!\\d|st|nd|rd|th)|(?!first)${ORDINAL}|(?<=for (?:over |almost |nearly |about |more than )?)a(?= (?:month|year)\\b)|twice|thrice|(?<=only |just |exactly )once|(?:dozens|hundreds)(?= of)`,
} as const;

const UNITS: Record<string, string> = {
  min: "minut",
  h: "hour",
  hr: "hour",
  k: "km",
  kilometr: "km",
  kilomet: "km",
  night: "dai",
  // "143 good ones"
  on: "time",
};
const BEFORE_A_UNIT =
  oneOf(`scheduled more straight consecutive recent other separate different full
  whole nightly extra missed skipped completed logged total journal good bad solid successful planned
  possible previous latest most perfect clean of your the those these last`);
const NO_UNIT =
  oneOf(`and or on in to for over with at is are was were that this so but when against vs
  versus otherwise without out across overall from since a an you your it them now right each per by
  long deep strong again here too instead which where while because then
  before after if than as up down off currently average means stands sits shows says tells [§¤].*`);
const PLURAL_UNIT = oneOf("days nights weeks minutes seconds hours breaths entries things steps");
const HEDGES = {
  over: /\b(?:(?<!just )over|more than|at least|above|upwards of)(?: an?)? $/i,
  under: /\b(?:nearly|almost|under|less than|fewer than|below|shy of)(?: an?)? $/i,
  about:
    /\b(?:about|around|roughly|approximately|closer? to|near|nearer|some|just over)(?: an?)? $|~$/i,
} as const;

function unitAfter(rest: string): string {
  const words = /^[ +-]{0,2}([\p{L}§¤¢ -]*)/u.exec(rest.toLowerCase())![1]!.split(/[ -]/);
  const word = /^(?:the|your|last)$/.test(words[0]!)
    ? ""
    : (words.find((one) => !BEFORE_A_UNIT.test(one)) ?? "");
  // "Eight work nights" counts nights.
  const next = words[words.indexOf(word) + 1] ?? "";
  const isQualifier = !/^(?:min|hour)|s$/.test(word) && PLURAL_UNIT.test(next);
  if (NO_UNIT.test(word) || word === "s" || (isPastForm(word) && !isQualifier)) return "";
  const stem = isQualifier ? stemOf(next) : word.startsWith(BLANK.name) ? "time" : stemOf(word);
  return UNITS[stem] ?? stem;
}

function readMatch(form: Figure["form"], match: RegExpExecArray): Pick<Figure, "value" | "of"> {
  const [text, first, second, third, half, whole] = match;
  if (form === "clock") {
    const hour = valueOf(first ?? half ?? whole!) % 12 || 12;
    return { value: hour + (half ? 0.5 : Number(second ?? third ?? 0) / 60) };
  }
  if (form === "every") return { value: 100 };
  if (form === "ratio") {
    const of = valueOf(second!);
    return { value: /^all$/i.test(first!) ? of : /^not/i.test(first!) ? 0 : valueOf(first!), of };
  }
  if (form === "percent" && !first) {
    return {
      value: (100 * (valueOf(second ?? "a") || 1)) / PARTS[third?.toLowerCase() ?? "half"]!,
    };
  }
  if (form === "multiple" && !first) return { value: TIMES[text.slice(0, 3).toLowerCase()] ?? 3 };
  return {
    value: /^(?:dozens|hundreds)$/i.test(text)
      ? valueOf(`three ${text.slice(0, -1)}`)
      : valueOf(first ?? text),
  };
}

const PATTERNS = Object.entries(FORMS).map(
  ([form, source]) =>
    [form as Figure["form"], new RegExp(`(?<![\\p{L}\\d])(?:${source})`, "giu")] as const,
);

/** Every number in `text`, in digits or words. */
export function figuresIn(text: string): Figure[] {
  const figures: Figure[] = [];
  for (const [form, pattern] of PATTERNS) {
    for (const match of blanked(text, figures, "_").matchAll(pattern)) {
      const place = placeOf(match);
      const [before, after] = [text.slice(0, place.start), text.slice(place.end)];
      const inner =
        form === "ratio"
          ? unitAfter(match[0].slice(match[1]!.length).replace(/\b(?:out )?of\b.*/, ""))
          : "";
      const unit = /^(?:once|twice|thrice)$/i.test(match[0]) ? "time" : inner || unitAfter(after);
      const hedges = Object.entries(HEDGES).filter(([, words]) => words.test(before));
      const isLoose = /^(?:dozens|hundreds)/i.test(match[0]);
      const hedge =
        (hedges[0]?.[0] as Figure["hedge"]) ??
        (after.startsWith("+") ? "over" : isLoose ? "about" : null);
      // "One" is mostly a pronoun or an article, and "second" a place in a list.
      const isWeak = /^(?:one|second|third)$/i.test(match[0]);
      const isCounted =
        /\b(?:only|just|exactly|streak (?:is|of|at)) $/i.test(before) ||
        /^-day/.test(after) ||
        (!/^one$/i.test(match[0]) &&
          /^ (?:time|miss|slip|straight|consecutive|\w+ (?:in a row|running|you['’]ve|¤))/.test(
            after,
          ));
      const isAPronoun =
        after.startsWith(" of us") ||
        (match[0] === "two" &&
          (/[a-z] or $/.test(before) || (/\bthe $/i.test(before) && !/^[ -]\w+s\b/.test(after)))) ||
        (/^one of/i.test(match[0]) && /(?:\bis|\bwas|\bas|['’]s|['’]re) $/.test(before));
      const isAScale = /^(?:10|ten)$/.test(match[0]) && /\bout of $/i.test(before) && !unit;
      if ((isWeak && !isCounted) || isAPronoun || isAScale) continue;
      figures.push({
        ...place,
        form,
        ...readMatch(form, match),
        isDecimal: form !== "clock" && /\.\d| point /.test(match[0]),
        unit: form === "clock" ? "" : unit,
        hedge,
        before,
        after,
      });
    }
  }
  return figures.sort((a, b) => a.start - b.start);
}

/** Whether a figure is a fair way to say `truth`. `slack` is what rounding alone allows. */
export function says(
  { value, hedge }: Pick<Figure, "value" | "hedge">,
  truth: number,
  slack = 0,
): boolean {
  const error = truth - value;
  if (Math.abs(error) <= slack + 1e-6) return true;
  if (!hedge || (hedge === "over" && error < 0) || (hedge === "under" && error > 0)) return false;
  return Math.abs(error) <= Math.max(slack * 2, truth * (hedge === "about" ? 0.1 : 0.2));
}
