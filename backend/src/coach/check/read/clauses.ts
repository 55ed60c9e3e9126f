import { anyOf, type Place, placesOf } from "./places";
import { type Stance, stanceIn } from "./stance";

export interface Clause extends Place {
  text: string;
}

export type Side = "kept" | "missed" | null;

const BREAK = new RegExp(
  `[;—(]|(?<=¤)\\.\\s|–(?!\\d)|\\)|:(?!\\d)|,(?!\\d|(?<=¤,) (?:and )?¤)|\\s-\\s|\\s(?=${anyOf(`but so because while whereas though although
  against versus vs compared which up_from down_from (?<!(?:more|less|fewer)_)than and_then
  (?<!\\b(?:if|unless|imagine|suppose)\\b[^,;:—]*)and_(?:you|your|I|it|that)`)}\\b)`,
  "gi",
);
const MISSED = new RegExp(
  `\\b(?:${anyOf("miss skip slip laps fail broke break bail dropp (?<=day_)gap caved")}\\w*\\b(?! (?:to|from) \\d)|off days?|fell (?:short|through)|let (?:it )?go)`,
  "gi",
);
const KEPT = new RegExp(
  `\\b(?:${anyOf("complet avoid manag succe resist tick")}\\w*|${anyOf("kept keeping done did(?!_not) hit stuck showed_up shown_up made_(?:it|every|all|only|just|\\w+_of) nailed happen happened")}\\b)`,
  "gi",
);
const NEGATION = /(?<!\bwhy )\b(?:not(?! (?:bad|only|just))|never|without|no|none)\b|n['’]t\b/gi;

/** Split at punctuation and conjunctions, and at "and" or "to" between two figures. */
export function clausesOf(bare: string, figures: readonly Place[]): Clause[] {
  const marks = placesOf(BREAK, bare).map(({ end }) => end);
  const between = figures.slice(1).flatMap((figure, at) => {
    const from = figures[at]!.end;
    if (marks.some((mark) => mark > from && mark <= figure.start)) return [];
    const link = / (?=(?:and|to|with|from)\b)/.exec(bare.slice(from, figure.start));
    return link ? [from + link.index + 1] : [];
  });
  const starts = [...new Set([0, ...marks, ...between])].sort((a, b) => a - b);
  // ", but" breaks twice, and leaves nothing between.
  const kept = starts.filter(
    (start, at) => at === 0 || /[^\s\p{P}]|§/u.test(bare.slice(start, starts[at + 1])),
  );
  return kept.map((start, at) => {
    const end = kept[at + 1] ?? bare.length;
    return { start, end, text: bare.slice(start, end) };
  });
}

export const clauseAt = (clauses: readonly Clause[], { start }: Place): Clause =>
  clauses.findLast((clause) => clause.start <= start)!;

/** "On 3 Mar," and "against 6.2" have no verb, and lean on a neighbour. */
export const isFragment = ({ text }: Clause): boolean => stanceIn(text, 0) === null;

/** The other clauses in the order that a reader leans on them: backwards, then forwards. */
export function neighbours(clauses: readonly Clause[], clause: Clause): Clause[] {
  const at = clauses.indexOf(clause);
  return [...clauses.slice(0, at).reverse(), ...clauses.slice(at + 1)];
}

/** Null when the whole sentence has no verb. */
export function stanceAt(clauses: readonly Clause[], place: Place): Stance | null {
  const clause = clauseAt(clauses, place);
  const own = stanceIn(clause.text, place.start - clause.start);
  const leant = neighbours(clauses, clause).map(({ text, start }) =>
    stanceIn(text, start < clause.start ? text.length : 0),
  );
  return own ?? leant.find(Boolean) ?? null;
}

function sideIn(text: string, at: number): Side {
  const marks = [
    ...placesOf(MISSED, text).map(({ start }) => ({ start, missed: true })),
    ...placesOf(KEPT, text).map(({ start }) => ({ start, missed: false })),
  ].sort((a, b) => a.start - b.start);
  const noun = marks.find(
    ({ start }) => start > at && /^\S+ (?:\w+ )?$/.test(text.slice(at, start)),
  );
  const mark = noun ?? marks.findLast(({ start }) => start < at) ?? marks[0];
  const isNegated = placesOf(NEGATION, text).some(
    ({ start }) =>
      start !== at &&
      !/^\S+ (?:forget|overlook)/.test(text.slice(start)) &&
      start < (mark?.start ?? (/^(?:without|no)\b/i.test(text.slice(start)) ? at : Infinity)),
  );
  if (!mark) return isNegated && /\byou\b|\b(?:no|without)\b/i.test(text) ? "missed" : null;
  return mark.missed === isNegated ? "kept" : "missed";
}

/** Whether the words around a place speak of keeping or of missing. */
export function sideAt(clauses: readonly Clause[], place: Place): Side {
  const clause = clauseAt(clauses, place);
  const own = sideIn(clause.text, place.start - clause.start);
  if (own || !isFragment(clause) || clause.start === 0) return own;
  return sideAt(clauses, { start: clause.start - 1, end: clause.start });
}
