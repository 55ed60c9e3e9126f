import { wordsOf } from "@habit-coach/core/words";

import { entryStems, stemOf, stemSet } from "../language/stems";
import { clauseAt, moodAt } from "./clauses";
import { specificStems } from "./events";
import { type Evidence, Unsupported } from "./evidence";
import type { Reading } from "./reading";

/** What people commonly track, and so what a model is likeliest to assume that this user does. */
const ACTIVITIES = stemSet(`meditate meditation yoga gym swim cycling jog pilates weightlifting
  workout hike floss pray prayer piano guitar violin duolingo spanish french smoke vape alcohol
  caffeine sugar gratitude fasting hydration vitamins pushups running reading stretching walking
  tennis football knitting painting boxing rowing climbing breathwork`);
const NEAR_ENOUGH: Record<string, string[]> = {
  jog: ["run"],
  workout: ["run", "gym", "exercis", "train", "lift"],
};
const DESCRIBES = stemSet(`current longest new old daily nightly weekly whole other main own weakest
  strongest steadiest shakiest consistent reliable overall next key keystone existing usual regular
  previous personal tracked two three four five six bedtime active solid steady long`);

const NOT_THEIRS =
  stemSet(`stoic stoicism seneca epictetus marcus meditations enchiridion discourses
  letters help settings focus insights commit jan feb mar apr jun jul aug sep sept oct nov dec mon tue
  wed thu fri sat sun`);

const NAMED_AS_A_HABIT =
  /\byour ((?:[\p{L}"“”-]+ ){1,3}?)(?:habit|streak)\b|\bhabit (?:of|called) ((?:[\p{L}-]+ ?){1,2})/giu;

/** The words of a clause that name something which is not one of the user's habits. */
export function untrackedIn(text: string, { history }: Evidence): string[] {
  const tracked = stemSet(history.tracks.map(({ habit }) => habit.name).join(" "));
  return wordsOf(
    text.replace(
      /\b(?:long|short) run\b|\b(?:days|weeks) running\b|\b(?:ran|runs?|running) (?:late|over|out|long)\b|\bin a row\b/gi,
      "",
    ),
  )
    .map(stemOf)
    .filter((stem) => ACTIVITIES.has(stem) && !tracked.has(stem))
    .filter((stem) => !NEAR_ENOUGH[stem]?.some((other) => tracked.has(other)));
}

export function checkHabits(reading: Reading, evidence: Evidence): void {
  const { history, said } = evidence;
  const { bare, clauses, habits } = reading;
  const told = stemSet(said.join(" "));
  const isWritten = (stem: string): boolean =>
    told.has(stem) || history.entries.some((entry) => entryStems(entry).has(stem));
  const denies =
    /\b(?:no|nothing|never)\b.{0,30}\b(?:habit|record|entr|mention|log|track)|(?:n['’]t|\bnot) (?:\w+ )?(?:see|find|track|one of|among)|find (?:no|nothing)/i.test(
      bare,
    );
  if (denies) return;

  for (const match of bare.matchAll(NAMED_AS_A_HABIT)) {
    const end = match.index + match[0].length;
    if (habits.some(({ at }) => at >= match.index && at < end)) continue;
    const name = specificStems(match[1] ?? match[2]!).filter((stem) => !DESCRIBES.has(stem));
    const isLoose = match[2] !== undefined && moodAt(clauses, match.index) !== "claim";
    const hasStreak = /streak$/i.test(match[0]);
    if (name.length > 0 && !isLoose && (hasStreak || !name.some(isWritten))) {
      throw new Unsupported("a habit that the user does not have");
    }
  }
  for (const match of bare.matchAll(/\p{L}+/gu)) {
    const [stem] = untrackedIn(match[0], evidence);
    const clause = clauseAt(clauses, match.index).text;
    if (!stem || !untrackedIn(clause, evidence).includes(stem) || isWritten(stem)) continue;
    const isTheirs =
      /\byour (?:\w+ )?$/i.test(bare.slice(0, match.index)) ||
      /^\w+ you(?:['’]ve| have)? (?:\w+ed|began|did|do|been)\b/.test(bare.slice(match.index));
    if (isTheirs || moodAt(clauses, match.index) === "claim") {
      throw new Unsupported("a habit that the user does not have");
    }
  }
  // A capitalised name that the user has never written is a habit, person or place made up.
  const known = stemSet(
    [...history.tracks.map(({ habit }) => habit.name), ...evidence.given].join(" "),
  );
  for (const match of bare.matchAll(
    /(?<=\b(?:on|with|to|in|at|your|completed|missed|skipped|logged|kept) )\p{Lu}\p{Ll}{2,}/gu,
  )) {
    const [stem] = specificStems(match[0]).filter((one) => !known.has(one) && !NOT_THEIRS.has(one));
    const mood = moodAt(clauses, match.index);
    const isAsserted =
      mood === "claim" ||
      (mood === "general" && /\b(?:work|done|job|progress|this week)\b/i.test(bare));
    if (stem && isAsserted && !isWritten(stem))
      throw new Unsupported("a name that the user has never written");
  }
}
