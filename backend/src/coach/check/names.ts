import { entryStems, stemSet } from "../language/stems";
import { STOIC } from "./quotations";
import { clauseAt, stanceAt } from "./read/clauses";
import { type Evidence, Unsupported } from "./evidence";
import { overlap, placeOf } from "./read/places";
import { asksWhether, findsNothing, type Reading } from "./read/reading";
import { ACTIVITIES, senseOf, senses, specifics } from "./read/vocabulary";

const NAMED_AS_A_HABIT =
  /\byour ((?:[\p{L}\d"“”-]+ ){1,4}?)(?:habit|streak)\b|\bhabit (?:of|called) ((?:[\p{L}-]+ ?){1,2})/giu;
const DESCRIBES = senses(
  stemSet("new old main steadiest shakiest key keystone existing regular bedtime active"),
);
const NOT_THEIRS = senses(
  stemSet(`stoic stoicism seneca epictetus marcus meditations enchiridion
  discourses letters help settings focus insights samaritans`),
);

/** A habit, person or place that is spoken of as the user's must be one that they have or wrote of. */
export function checkNames(reading: Reading, { history, said, given }: Evidence): void {
  const { bare, clauses, habits, sentence } = reading;
  const known = senses(
    stemSet([...said, ...given, ...history.tracks.map(({ habit }) => habit.name)].join(" ")),
  );
  const isWritten = (stem: string): boolean =>
    known.has(stem) || history.entries.some((entry) => senses(entryStems(entry)).has(stem));
  const isAsserted = (match: RegExpExecArray): boolean =>
    !asksWhether(reading) && /^(?:past|present)$/.test(stanceAt(clauses, placeOf(match)) ?? "");

  for (const match of bare.matchAll(NAMED_AS_A_HABIT)) {
    const name = specifics(match[1] ?? match[2]!).filter((stem) => !DESCRIBES.has(stem));
    const isTracked = habits.some((habit) => overlap(habit, placeOf(match)));
    if (
      name.length === 0 ||
      findsNothing(reading, placeOf(match)) ||
      isTracked ||
      (match[2] && !isAsserted(match))
    )
      continue;
    if (/streak$/i.test(match[0]) || !name.some(isWritten))
      throw new Unsupported("a habit that the user does not have");
  }
  for (const match of bare.matchAll(/\p{L}+/gu)) {
    const before = bare.slice(0, match.index);
    const stem = senseOf(match[0]);
    const isActivity =
      ACTIVITIES.has(stem) && !/^(?:run|read|stretch|walk|row|climb|fast)$/.test(stem);
    const isName =
      /^\p{Lu}\p{Ll}{2,}/u.test(match[0]) &&
      /[\p{Ll},] $/u.test(before) &&
      specifics(match[0]).length > 0 &&
      !NOT_THEIRS.has(stem) &&
      !/^Aurelius|^Marcus/.test(match[0]);
    if ((!isActivity && !isName) || findsNothing(reading, placeOf(match))) continue;
    const isPraised = isName && /\b(?:work|done|job|progress)\b/i.test(sentence);
    if (
      (isAsserted(match) || isPraised || /\byour (?:\w+ )?$/i.test(before)) &&
      /\byou|work|done/i.test(STOIC.test(bare) ? clauseAt(clauses, placeOf(match)).text : bare) &&
      !isWritten(stem)
    ) {
      throw new Unsupported(
        isName ? "a name that the user has never written" : "a habit that the user does not have",
      );
    }
  }
}
