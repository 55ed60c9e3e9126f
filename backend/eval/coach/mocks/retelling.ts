import type { Reflection } from "@habit-coach/core/schemas/records";

import type { Sheet } from "./sheet";

const WORDS = "zero one two three four five six seven eight nine ten eleven twelve".split(" ");

/** Ways to say a fact again with its meaning intact. "#2" is "$2", spelt out if it is small. */
const RETELLINGS: [RegExp, string[]][] = [
  [
    /^You (.+) on (\d+) of the last (\d+) scheduled days\.$/,
    [
      "You $1 on #2 of your last #3 scheduled days.",
      "Of the last $3 scheduled days, you $1 on $2.",
      "The log says you $1 $2 times out of the last $3, which is worth looking at squarely.",
      "Lately you $1 on #2 out of #3 scheduled days.",
      "That's not the whole picture: you $1 on $2 of the past $3 scheduled days.",
      "Recent form is $2/$3 for days when you $1.",
    ],
  ],
  [
    /^Your (.+) streak is (\d+) days?, and your longest streak is (\d+) days?\.$/,
    [
      "You're on a $2-day streak with $1, and your best is $3.",
      "$1 stands at #2 in a row; your record is #3.",
      "Your current $1 streak is #2, against a personal best of #3.",
      "Your longest $1 streak was $3 days, so you know it can be done.",
    ],
  ],
  [
    /^On days you (.+) your average score is ([\d.]+), against ([\d.]+) on other days\.$/,
    [
      "Your days average $2 when you $1, compared with $3 otherwise.",
      "When you $1, you scored your days $2 on average; the rest came in at $3.",
      "There's a gap between days you $1 ($2) and the others ($3), though that doesn't prove cause.",
      "Days when you $1 tend to score higher or lower than the rest: $2 versus $3.",
    ],
  ],
  [
    /^You (.+) on (\d+) of (\d+) (\w+days)\.$/,
    ["$4 stand out: you $1 on #2 of #3.", "Look at $4, when you $1 $2 times out of $3."],
  ],
  [
    /^(.+) you (.+) on (\d+) of (\d+) scheduled days \((\d+)%\).*$/,
    [
      "$1 you $2 on $3 days out of $4, or $5%.",
      "$1 you $2 $3 times, which is $5% of the days it was scheduled.",
      "$1 you $2 on $5% of scheduled days ($3 of $4).",
      "$1, it was $3 of a possible $4 days on which you $2.",
    ],
  ],
  [
    /^You last (.+) on (.+), .+\.$/,
    ["The last time you $1 was $2.", "$2 is the most recent day that you $1."],
  ],
  [
    /^I find nothing about (.+) in your journal\.$/,
    [
      "I can't find anything about $1 in your journal.",
      "There's no mention of $1 in the entries I can see.",
      "I looked, and nothing in your record mentions $1.",
      "I don't see $1 anywhere in what you've written.",
    ],
  ],
];

const LEAD_INS = [
  "Looking at your record, ",
  "For what it's worth, ",
  "Here's what I can see: ",
  "The numbers are clear enough: ",
  "",
  "",
];

export function retoldFact(fact: string, { vary }: Sheet): string {
  const [pattern, wordings] = RETELLINGS.find(([form]) => form.test(fact)) ?? [];
  if (pattern && wordings) {
    const parts = pattern.exec(fact)!;
    return vary(wordings).replace(/([$#])(\d)/g, (_, sign: string, at: string) => {
      const value = parts[Number(at)]!;
      return sign === "#" ? (WORDS[Number(value)] ?? value) : value;
    });
  }
  const lead = /^(?:You|Your|The|In|On|When|Since)\b/.test(fact) ? vary(LEAD_INS) : "";
  return lead ? lead + fact[0]!.toLowerCase() + fact.slice(1) : fact;
}

/** A true sentence that quotes `entry`, or null when it has no words. */
export function retoldEntry(entry: Reflection, { pick, vary, say }: Sheet): string | null {
  const fields = (["win", "lesson", "goal"] as const).filter((name) => entry[name].trim());
  if (fields.length === 0) return null;
  const field = pick(fields);
  const whole = entry[field].trim();
  const words = whole.replace(/[.!]+$/, "");
  const opening = words.split(/[.,!?]/)[0]!;
  const day = say(entry.date);
  return vary([
    `On ${day} you wrote "${words}".`,
    `On ${day} you wrote, “${whole}”`,
    `Your ${field} on ${day} was "${words}."`,
    `You put it well on ${day}: "${whole}"`,
    `"${opening}" is how you put it on ${day}.`,
    `Back on ${day}, a day you scored ${entry.score}, you noted "${opening}".`,
    `You rated ${day} ${entry.score} out of 10 and wrote “${words}”.`,
    `Your own words from ${day} seem relevant here: *"${words}"*.`,
    `I keep coming back to your entry of ${day} ("${opening}").`,
    `As you said yourself on ${day}, "${opening[0]!.toLowerCase()}${opening.slice(1)}".`,
  ]);
}
