import { contentWords, wordsOf } from "../words";

const oneOf = (words: string): string => `(?:${words.trim().split(/\s+/).join("|")})`;

const TIMES = oneOf(`before after when whenever while during until once if by morning mornings
  afternoon evening night tonight noon midday midnight breakfast lunch lunchtime dinner supper
  bedtime dawn sunrise sunset commute oclock first.thing as.soon.as all.day on.waking on.(?:the|my).way`);
const CLOCK = String.raw`\d+ ?[ap] ?m|(?:at|from|around) (?:\d+|half|${oneOf("one two three four five six seven eight nine ten eleven twelve")})`;
const PLACES = oneOf(`home work desk office gym park pool library kitchen bedroom bed garden school
  class campus cafe train bus car studio track river outside outdoors indoors upstairs downstairs`);

const NAMES_A_TIME = new RegExp(`\\b(?:${TIMES}|${CLOCK})\\b`);
const NAMES_A_PLACE = new RegExp(
  `\\b(?:(?:at|in|on|to|from|around|by) (?:\\w+ ){0,2}${PLACES}|outside|outdoors)\\b`,
);
const WRITTEN_TIME = /\d[:.h]\d\d/;
const OTHER_SCRIPT = /(?![a-z])\p{L}/iu;
const CLOSING_MARKS = ".!? \t\r\n";

export interface GoalGaps {
  when: boolean;
  where: boolean;
}

/** What a goal leaves unsaid. The rules read English, so they ask nothing of other scripts. */
export function goalGaps(goal: string): GoalGaps {
  const words = wordsOf(goal).join(" ");
  if (contentWords(goal).length === 0 || OTHER_SCRIPT.test(words)) {
    return { when: false, where: false };
  }
  return {
    when: !NAMES_A_TIME.test(words) && !WRITTEN_TIME.test(goal),
    where: !NAMES_A_PLACE.test(words),
  };
}

/** "Run." with "before work" becomes "Run before work." */
export function sharpen(goal: string, detail: string): string {
  let end = goal.length;
  while (end > 0 && CLOSING_MARKS.includes(goal.charAt(end - 1))) end--;
  return `${goal.slice(0, end)} ${detail}${goal.slice(end).trim()}`;
}

/** Adds an earlier goal on a line of its own, keeping what is typed. */
export function carryOver(goal: string, earlier: string): string {
  return goal.trim() === "" ? earlier : `${goal.trimEnd()}\n${earlier}`;
}
