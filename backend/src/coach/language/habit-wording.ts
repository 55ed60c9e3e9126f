import type { Track } from "@habit-coach/core/habits/track";
import type { Habit } from "@habit-coach/core/schemas/records";

import { inSecondPerson } from "./answers/second-person";
import { keptPhrase, missedPhrase } from "./habit-names";
import { gerundOf, isLasting, isVerb, pastOf, plainVerb } from "./verbs";
import { uncapitalised } from "./wording";

/** A habit's name as it would be said in a sentence. */
export interface HabitWording {
  /** "running", "your lunchtime walk", "avoiding alcohol". */
  noun: string;
  /** After "you": "ran", "avoided alcohol". */
  kept: string;
  /** After "you": "skipped running", "slipped up on alcohol". */
  missed: string;
  /** After "I", when the name gives one: "run", "read ten pages". */
  act: string | null;
}

const REFUSAL = /^(?:no more|no|do not|don['’]?t|never|stop|avoid|quit)\s+/i;
const IS_PLAIN = /^[\p{L}\d '’:-]+$/u;
/** These open a name as often as a noun ("Book club") as a verb ("Book a class"). */
const ALSO_A_NOUN = /^(?:book|water|step|note|test|phone|picture|sleep|time|face|snack)$/i;
const DESCRIBES = /^(?:morning|lunchtime|evening|daily|long|short|quick|\d\w*)$/i;

/** "Stretch and strengthen" with each of its verbs put in another form. */
const conjugated = (phrase: string, form: (verb: string) => string): string =>
  phrase.replace(/(?<=^| and )\p{L}+/gu, (word) =>
    isVerb(word) ? form(word.toLowerCase()) : word,
  );

function actNamed(name: string): string | null {
  const [first = "", ...rest] = name.split(" ");
  const verb = isVerb(first) ? first : /ing$/i.test(first) ? plainVerb(first) : null;
  const hasAnObject = /^(?:the|my|an?|\d+|by|before|for)$/i.test(rest[0] ?? "");
  if (!verb || (ALSO_A_NOUN.test(verb) && !hasAnObject)) return null;
  return [verb.toLowerCase(), ...rest].join(" ");
}

function toAvoid(name: string): HabitWording {
  const rest = name.replace(REFUSAL, "");
  const isARule = !IS_PLAIN.test(name) || /^(?:less|fewer|limit|only|max|cut)|\bfree\b/i.test(rest);
  if (isARule) {
    const noun = `“${name}”`;
    return { noun, kept: `kept to ${noun}`, missed: `slipped up on ${noun}`, act: null };
  }
  const lower = inSecondPerson(uncapitalised(rest));
  const isAnOrder = /^(?:do|never)/i.test(name) && rest !== name;
  const thing = isAnOrder ? conjugated(lower, gerundOf) : lower.replace(/^phone\b/, "your phone");
  return {
    noun: `avoiding ${thing}`,
    kept: `avoided ${thing}`,
    missed: `slipped up on ${thing}`,
    act: null,
  };
}

function toDo(name: string): HabitWording {
  const act = IS_PLAIN.test(name) ? actNamed(name) : null;
  if (act) {
    const noun = conjugated(inSecondPerson(act), gerundOf);
    return { noun, kept: conjugated(inSecondPerson(act), pastOf), missed: `skipped ${noun}`, act };
  }
  const words = name.split(" ");
  const isCommon = IS_PLAIN.test(name) && words.length > 1 && DESCRIBES.test(words[0]!);
  const noun = isCommon ? `your ${uncapitalised(name)}` : `“${name}”`;
  const verb = plainVerb(words.at(-1)!);
  return {
    noun,
    kept: `${isCommon ? "did" : "ticked off"} ${noun}`,
    missed: `missed ${noun}`,
    act: verb && isLasting(verb) ? verb : null,
  };
}

export function wordingOf({ name, kind, targetCount }: Habit): HabitWording {
  const tidy = name.trim().replace(/\s+/g, " ");
  if (kind === "dont") return toAvoid(tidy);
  const wording = toDo(tidy);
  if (targetCount === 1) return wording;
  // Two glasses of three is a miss, but it is not "skipped drinking water".
  const { noun } = wording;
  return { ...wording, kept: `hit your target for ${noun}`, missed: `fell short on ${noun}` };
}

export const nounOf = ({ habit }: Track): string => wordingOf(habit).noun;

/** A fact names a habit exactly, for a model and the check. This says it as a person would. */
export function spoken(fact: string, tracks: readonly Track[]): string {
  const swaps = tracks
    .toSorted((a, b) => b.habit.name.length - a.habit.name.length)
    .flatMap(({ habit }) => {
      const { noun, kept, missed } = wordingOf(habit);
      return [
        [keptPhrase(habit), kept],
        [missedPhrase(habit), missed],
        [`Your ${habit.name} streak`, `Your streak for ${noun}`],
      ] as const;
    });
  // What stands in quotation marks is the user's, word for word.
  return fact.replace(/"[^"]*"|[^"]+/g, (part) =>
    part.startsWith('"')
      ? part
      : swaps
          .reduce((text, [exact, plain]) => text.replaceAll(exact, () => plain), part)
          .replace("slipped on it on", "slipped on"),
  );
}
