import type { Reflection } from "@habit-coach/core/schemas/records";

import { present } from "../../gather/fact";
import { type Excerpt, excerptOf } from "../../language/excerpt";
import { entryStems, sharedStems, stemOf, stemSet } from "../../language/stems";
import type { Turn } from "../../turn";

/** Too common in any diary to show that two lines are about the same thing. */
const EVERYDAY =
  stemSet(`feel minute hour plan work way help start stop take see try morning evening
  lunch dinner home leave finish people big little new next bit lot put thing need want time day week
  night keep late like make`);
const LESSONS_SEARCHED = 180;
/** A word in more entries than this, such as a colleague's name, does not mark a subject by itself. */
const RARE = 8;

const tellingStems = (stems: Iterable<string>): ReadonlySet<string> =>
  new Set([...stems].filter((stem) => !EVERYDAY.has(stem)));

/** Lessons that tell of the same kind of obstacle, the latest first. */
function lessonsAbout({ history, obstacle }: Turn): Excerpt[] {
  const examples = (obstacle?.examples ?? []).map((example) => tellingStems(stemSet(example)));
  const tellsOfIt = ({ lesson }: Reflection): boolean =>
    examples.some((stems) => sharedStems(lesson, stems) >= 2);
  const entries = history.entries.slice(-LESSONS_SEARCHED).filter(tellsOfIt).reverse();
  return present(entries.map((entry) => excerptOf(entry, ["lesson"])));
}

/** What they have written on the subject: near it in meaning, and sharing a word of it. */
export function relatedExcerpts(turn: Turn): Excerpt[] {
  const { found, question, history } = turn;
  const terms = tellingStems(question.terms.map(stemOf));
  const isRare = (stem: string): boolean =>
    history.entries.filter((entry) => entryStems(entry).has(stem)).length <= RARE;
  const rare = new Set([...terms].filter(isRare));
  const lineOf = (entry: Reflection): ReadonlySet<string> => stemSet(found.lines.get(entry) ?? "");
  const excerpts = present(
    found.near.map((entry) => excerptOf(entry, ["lesson", "win", "goal"], lineOf(entry))),
  );
  const shared = ({ text, entry }: Excerpt): number =>
    sharedStems(text, terms) +
    Number(found.relevant.includes(entry) && sharedStems(text, rare) > 0);
  const related = excerpts
    .filter((excerpt) => shared(excerpt) >= 2)
    .sort((a, b) => shared(b) - shared(a));
  return [...related, ...lessonsAbout(turn)];
}
