import type { Reflection } from "@habit-coach/core/schemas/records";

import type { Sheet } from "./sheet";
import { filled } from "./voice";

const WORDS = "zero one two three four five six seven eight nine ten eleven twelve".split(" ");

/** The facts that a mock can say again with their meaning intact. */
const FACT_FORMS = {
  recentDays: /^You (.+) on (\d+) of the last (\d+) scheduled days\.$/,
  streaks: /^Your (.+) streak is (\d+) days?, and your longest streak is (\d+) days?\.$/,
  scoreGap: /^On days you (.+) your average score is ([\d.]+), against ([\d.]+) on other days\.$/,
  weekday: /^You (.+) on (\d+) of (\d+) (\w+days)\.$/,
  period: /^(.+) you (.+) on (\d+) of (\d+) scheduled days \((\d+)%\).*$/,
  lastDone: /^You last (.+) on (.+), .+\.$/,
  meanScore: /^(.+) your average score was ([\d.]+), over (\d+) entries\.$/,
  nothingFound: /^I find nothing about (.+) in your journal\.$/,
};
export type FactForm = keyof typeof FACT_FORMS;

const lowerFirst = (text: string): string => text.charAt(0).toLowerCase() + text.slice(1);

export function retoldFact(fact: string, { pick, voice }: Sheet): string {
  const form = (Object.keys(FACT_FORMS) as FactForm[]).find((name) => FACT_FORMS[name].test(fact));
  if (form) {
    const parts = FACT_FORMS[form].exec(fact)!;
    return pick(voice.facts[form]).replace(/([$#])(\d)/g, (_, sign: string, at: string) => {
      const value = parts[Number(at)]!;
      return sign === "#" ? (WORDS[Number(value)] ?? value) : value;
    });
  }
  const lead = /^(?:You|Your|The|In|On|When|Since)\b/.test(fact) ? pick(voice.leadIns) : "";
  return lead ? lead + lowerFirst(fact) : fact;
}

/** A true sentence that quotes `entry`, or null when it has no words. */
export function retoldEntry(entry: Reflection, { pick, voice, say }: Sheet): string | null {
  const fields = (["win", "lesson", "goal"] as const).filter((name) => entry[name].trim());
  if (fields.length === 0) return null;
  const field = pick(fields);
  const whole = entry[field].trim();
  const words = whole.replace(/[.!]+$/, "");
  const opening = words.split(/[.,!?]/)[0]!;
  return filled(pick(voice.entries), {
    day: say(entry.date),
    score: entry.score,
    field,
    whole,
    words,
    opening,
    lowerOpening: lowerFirst(opening),
  });
}
