import type { Journal } from "@habit-coach/core/schemas/journal";

import { readSampleStory, sampleJournal } from "../../../src/services/sample/journal";
import type { CaseSet } from "../case-set";
import { TODAY } from "../part";
import { FIRST_SET } from "../tuning/first";
import { journalOf, PROFILE } from "./records";
import { threeYearJournal } from "./three-years";
import { tinyJournal } from "./tiny";

export const JOURNAL_NAMES = ["sample", "three-years", "tiny", "empty"] as const;
export type JournalName = (typeof JOURNAL_NAMES)[number];

const MAKERS: Record<JournalName, (set: CaseSet) => Journal> = {
  sample: () => sampleJournal(readSampleStory(), PROFILE, TODAY),
  "three-years": threeYearJournal,
  tiny: tinyJournal,
  empty: () => journalOf({}),
};

const made = new Map<string, Journal>();

/** Each set has a three-year journal of its own, and shares the others. */
export function journalFor(name: JournalName, set: CaseSet = FIRST_SET): Journal {
  const key = name === "three-years" ? set.name : name;
  if (!made.has(key)) made.set(key, MAKERS[name](set));
  return made.get(key)!;
}
