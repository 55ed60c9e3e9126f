import type { Journal } from "@habit-coach/core/schemas/journal";
import type { Reflection } from "@habit-coach/core/schemas/records";
import { format, parseISO } from "date-fns";

import { type Chance, chanceFrom } from "../chance";
import { TODAY } from "../part";
import { couldBe, datesIn } from "../score/reading";
import type { Voice } from "./voice";

/** What a mock writes from: the prompt as a model would read it, and the journal behind it. */
export interface Sheet extends Chance {
  journal: Journal;
  /** Those for this request if there are any, otherwise the standing ones. */
  facts: string[];
  entries: Reflection[];
  passageIds: number[];
  wantsPlan: boolean;
  voice: Voice;
  /** A date, in one of the ways that people write it. */
  say(date: string): string;
}

function linesUnder(heading: string, prompt: string): string[] {
  const lines = prompt.split(`\n${heading}:\n`)[1]?.split("\n") ?? [];
  return lines.slice(
    0,
    lines.findIndex((line) => line.endsWith(":") || line === "</record>"),
  );
}

export function sheetOf(prompt: string, journal: Journal, voice: Voice): Sheet {
  const chance = chanceFrom(prompt);
  const asked = linesUnder("Facts for this request", prompt);
  const entryLines = [
    ...linesUnder("Related entries", prompt),
    ...linesUnder("Latest entries", prompt),
  ];
  return {
    ...chance,
    voice,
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
        chance.pick(voice.dateFormats) + (date.slice(0, 4) === TODAY.slice(0, 4) ? "" : " yyyy"),
      ),
  };
}
