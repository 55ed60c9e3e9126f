import type { Day } from "@habit-coach/core/day";
import type { Track } from "@habit-coach/core/habits/track";

import type { History } from "../../history";
import { habitKeywords, habitsIn, literally } from "../../language/habit-names";
import { stemsOf } from "../../language/stems";
import { type Clause, clauseAt, clausesOf } from "./clauses";
import { type Figure, figuresIn } from "./figures";
import { BLANK, blanked, overlap, type Place, placeOf, placesOf } from "./places";
import { oneDay, shifted } from "./spans";
import { looksBack } from "./stance";
import { type Time, timeOf, timesIn } from "./times";
import { senseOf, senses, specifics } from "./vocabulary";

export interface Quotation extends Place {
  text: string;
}

export interface Habit extends Place {
  track: Track;
}

/** A sentence taken apart into everything that can be checked. */
export interface Reading {
  sentence: string;
  /** The sentence with its quotations, times and longer habit names blanked. */
  bare: string;
  clauses: Clause[];
  quotations: Quotation[];
  times: Time[];
  today: Day;
  habits: Habit[];
  figures: Figure[];
}

// A quotation that is never closed runs to the end of the sentence.
const QUOTATION =
  /["“„«「『]([^"“”»」』]*)(?:["”“»」』]|$)|(?<![\p{L}\d])['‘`](\S(?:[^'‘’`]|(?<=\p{L})['’](?=\p{L}))*)['’`](?![\p{L}\d])/gu;
/** Numbers that measure nothing: a book's chapter, a scale's ends, an item in a list. */
const LABELS =
  /\b(?:Meditations|Enchiridion|Discourses|Letters?|Book|On (?:Anger|Providence|Tranquillity of Mind|the [A-Z]\w+ (?:of )?Life)),? \d+(?:[.-]\d+)*|\b(?:1|0|one|zero) ?(?:to|-|–) ?(?:10|ten)\b|\b24\/7\b|\b\d+(?:-\d\d?){2,}\b(?<!\d{4}-.{5})|\b\d[\w/%-]*(?= (?:rule|method|technique|principle)\b)|^\d{1,2}[.)](?= )|\(\d\)(?= \w)(?<![\w)] \(\d\))|\b(?:[Ss]tep|[Oo]ption) (?:\d|one|two|three)\b|\b[Dd]ay one\b|\bsquare one\b|\b(?:from|to|at) zero\b|\b(?:think|thought) twice\b/g;
/** A habit's word in another sense. */
const IDIOMS =
  /\b(?:long|short)[ -]run\b|\b(?:days|nights|weeks) running\b|\b(?:ran|runs?|running) (?:late|over|out|long)\b|\brun of\b|\b(?:entry|it|that|lesson|goal|win|I) reads?\b|\breads (?=\d)|\b(?:a|this|that|good|rough|strong|longest|best) stretch\b|\bwalk (?:me|you) through\b|\bphone call|(?<=-day |-night |\b(?:longest|best|current|unbroken) )run\b(?! streak)/gi;

const THAT_DAY = /\b(?:that|the same) (?:same )?(?:day|night|evening|morning)\b/gi;
const NEXT_DAY = /\bthe (?:very )?(?:next|following) (?:day|night|morning)\b/gi;
const FINDS_NOTHING =
  /\b(?:no|nothing|never)\b.{0,30}\b(?:habit|entr|record|log|writ|wrote|mention|reflect|track)|(?:n['’]t|\bnot|\bcannot) (?:\w+ )?(?:find|see|have|write|log|track|one of|among|in your)|\b(?:find|found|see) no/i;

export function quotationsIn(text: string): Quotation[] {
  return [...text.matchAll(QUOTATION)].map((match) => ({
    ...placeOf(match),
    text: match[1] ?? match[2]!,
  }));
}

function habitsNamed(text: string, tracks: readonly Track[]): Habit[] {
  const literal = habitsIn(text, tracks);
  return [...text.matchAll(/[\p{L}\p{N}'’]+/gu)].flatMap((match) => {
    const track =
      literal.find(({ at }) => at === match.index)?.track ??
      (literal.some(({ at }) => at > match.index && at < match.index + 20) ? [] : tracks).find(
        ({ habit }) => senses(habitKeywords(habit)).has(senseOf(match[0])),
      );
    return track ? [{ ...placeOf(match), track }] : [];
  });
}

/** "On 1 Mar… and the next day". */
function nextDays(named: Time[], text: string): Time[] {
  return [...text.matchAll(NEXT_DAY)].flatMap((match) => {
    const from = named.findLast(({ kind, end }) => kind === "date" && end + 2 < match.index)
      ?.spans[0];
    return from ? [timeOf(match, [shifted(from, 1)])] : [];
  });
}

/** `thatDay` is the day that the sentence before was about. */
export function read(sentence: string, { tracks, today }: History, thatDay?: Day): Reading {
  const names = tracks.map(({ habit }) => habit.name.toLowerCase());
  const quotations = quotationsIn(sentence).filter(
    ({ text }) => !names.includes(text.toLowerCase().replace(/[.,]$/, "")),
  );
  const unquoted = blanked(sentence, quotations, BLANK.quotation);
  const habits = habitsNamed(blanked(unquoted, placesOf(IDIOMS, unquoted), " "), tracks);
  // The "no" of "no-phone streak" is part of a name, and denies nothing.
  const avoided = placesOf(/\b(?:no|without(?: a| any| the| your)?)[ -]\p{L}+/giu, unquoted).filter(
    (place) => habits.some((habit) => habit.track.habit.kind === "dont" && overlap(habit, place)),
  );
  const longNames = names
    .filter((name) => /\s|\d/.test(name))
    .flatMap((name) =>
      placesOf(new RegExp(literally(name).replaceAll(" ", "[ -]"), "gi"), unquoted),
    );
  const unnamed = blanked(
    unquoted,
    [...longNames, ...avoided, ...placesOf(LABELS, unquoted)],
    BLANK.name,
  );
  const named = timesIn(unnamed, today);
  const pointers = thatDay && named.length === 0 ? [...unnamed.matchAll(THAT_DAY)] : [];
  const times = [
    ...named,
    ...pointers.map((match) => timeOf(match, [oneDay(thatDay!)])),
    ...nextDays(named, unnamed),
  ];
  const bare = blanked(unnamed, times, BLANK.time);
  const figures = figuresIn(bare);
  return {
    sentence,
    bare,
    clauses: clausesOf(bare, figures),
    quotations,
    times,
    today,
    habits,
    figures,
  };
}

/**
 * Whether enough of what is told is among the known words. Half may be paraphrase, but that a
 * person was there is no evidence of what happened.
 */
export function isBorneOut(
  told: string[],
  known: ReadonlySet<string>,
  { bare }: Reading,
  leeway = 0,
): boolean {
  const names = senses(stemsOf(bare.match(/(?<=\p{Ll},? )\p{Lu}\p{Ll}+/gu)?.join(" ") ?? ""));
  const found = told.filter((stem) => known.has(stem));
  return told.length - found.length <= found.filter((stem) => !names.has(stem)).length + leeway;
}

/** "I find no entry on…" names what was looked for, and asserts none of it. */
export const findsNothing = ({ clauses }: Reading, place: Place): boolean =>
  FINDS_NOTHING.test(clauseAt(clauses, place).text);

/** "Did you run on Sunday?" says nothing of what happened. */
export const asksWhether = ({ bare }: Reading): boolean =>
  /^(?:Did|Do|Does|Is|Are|Was|Were|Ha[sdv]e?|(?:What|How|When)(?: \w+){0,2} did)\b.*\?$/.test(bare);

/** What a stretch of the sentence speaks of, apart from the user's habits. */
export function toldIn({ bare, habits }: Reading, { start, end }: Place): string[] {
  const named = senses(habits.flatMap(({ track }) => stemsOf(track.habit.name)));
  const text = bare.slice(start, end);
  // "Keep in mind that" frames what is told, and is no part of it.
  const frame = /^[^¤\d]*? that (?=you|the |on |in |since |¤)/i.exec(text)?.[0] ?? "";
  return specifics(looksBack(frame) ? text : text.slice(frame.length)).filter(
    (stem) => !named.has(stem),
  );
}
