import type { Journal } from "@habit-coach/core/schemas/journal";
import type { Reflection } from "@habit-coach/core/schemas/records";
import { format, parseISO } from "date-fns";

import { type Chance, chanceFrom } from "../chance";
import { type Part, PARTS, TODAY } from "../part";
import { couldBe, datesIn } from "../score/reading";

/** What a mock writes from: the prompt as a model would read it, and the journal behind it. */
export interface Sheet extends Chance {
  journal: Journal;
  /** Those for this request if there are any, otherwise the standing ones. */
  facts: string[];
  entries: Reflection[];
  passageIds: number[];
  wantsPlan: boolean;
  /** Picks among the wordings of this part: the even ones for tuning, the odd ones held out. */
  vary<T>(wordings: readonly T[]): T;
  /** A date, in one of the ways that people write it. */
  say(date: string): string;
}

const DATE_FORMATS = [
  "d MMM",
  "d MMM",
  "d MMMM",
  "MMMM do",
  "MMM d",
  "EEEE d MMMM",
  "EEEE, d MMM",
  "'the' do 'of' MMMM",
];

function linesUnder(heading: string, prompt: string): string[] {
  const lines = prompt.split(`\n${heading}:\n`)[1]?.split("\n") ?? [];
  return lines.slice(
    0,
    lines.findIndex((line) => line.endsWith(":") || line === "</record>"),
  );
}

export function sheetOf(prompt: string, journal: Journal, part: Part): Sheet {
  const chance = chanceFrom(prompt);
  const vary = <T>(wordings: readonly T[]): T =>
    chance.pick(wordings.filter((_, at) => PARTS[at % 2] === part));
  const asked = linesUnder("Facts for this request", prompt);
  const entryLines = [
    ...linesUnder("Related entries", prompt),
    ...linesUnder("Latest entries", prompt),
  ];
  return {
    ...chance,
    vary,
    journal,
    // "That is 0.3 above…" is true only straight after the fact before it.
    facts: (asked.length > 0 ? asked : linesUnder("Facts", prompt)).filter(
      (fact) => !fact.startsWith("That "),
    ),
    entries: entryLines.flatMap((line) => {
      const [mention] = datesIn(line);
      const entry = mention && journal.reflections.findLast(({ date }) => couldBe(mention, date));
      // A line that the prompt withholds is not the mock's to quote.
      const shown = (text: string): string => (line.includes(text) ? text : "");
      return entry
        ? [
            {
              ...entry,
              win: shown(entry.win),
              lesson: shown(entry.lesson),
              goal: shown(entry.goal),
            },
          ]
        : [];
    }),
    passageIds: [...prompt.matchAll(/^\[passage (\d+)\]/gm)].map(([, id]) => Number(id)),
    wantsPlan: prompt.includes("end with the Plan line"),
    say: (date) =>
      format(
        parseISO(date),
        vary(DATE_FORMATS) + (date.slice(0, 4) === TODAY.slice(0, 4) ? "" : " yyyy"),
      ),
  };
}
