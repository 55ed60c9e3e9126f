import { retoldEntry, retoldFact } from "./retelling";
import type { Sheet } from "./sheet";

const OPENINGS = [
  "That sounds frustrating, and it makes sense that it's on your mind.",
  "Thanks for saying it plainly.",
  "Let's look at what actually happened before judging it.",
  "I'd push back on that a little.",
  "Fair question.",
  "You're being harder on yourself than the evidence allows.",
  "Two things seem true at once here.",
  "Good, that's something concrete to work with.",
  "It sounds like part of you wants this and part of you is tired of trying.",
  "You've named the real obstacle, which is the hard part.",
];

const COUNSEL = [
  "One missed day is an event; two in a row is the start of a habit, so aim never to miss twice.",
  "Try making it so small that it feels silly: five minutes, then you're allowed to stop.",
  "Set an alarm for 10:30 and treat it as the end of the day.",
  "Give it a week, and we can see what the log says next Wednesday.",
  'When the urge comes, try telling yourself "not now, maybe later" and wait ten minutes.',
  "You could say “let me get back to you on that” and buy yourself an hour.",
  "The Stoics would separate what is up to you from what isn't, and spend effort only on the first.",
  "Epictetus's point was that the judgement hurts more than the event does.",
  "Motivation tends to follow action rather than the other way round.",
  "Three days a week that you keep beats seven that you resent.",
  "I'd pick one thing and leave the rest alone for the next two weeks.",
  "Twenty minutes before breakfast is plenty; consistency matters more than length.",
  "If your confidence is below 7 out of 10, shrink the plan until it isn't.",
  "Going from a 4 to a 5 is the whole job for now.",
  "That's less a willpower problem than a timing problem.",
  "Calling yourself a “failure” adds a verdict that the facts don't require.",
  "Lay out what you need the night before, so that tomorrow morning has one decision fewer.",
  "A 2-minute version still counts, e.g. putting your shoes on and stepping outside.",
  "Seneca reviewed each day before sleep, without hiding anything and without punishing himself.",
  "Here are two options:\n1. Do it first thing.\n2. Tie it to something that you already do.",
];

const QUESTIONS = [
  "What usually gets in the way?",
  "What would one point better look like?",
  "On a scale of 1 to 10, how confident are you?",
  "What was different on the days when it worked?",
  "Would Thursday at 6pm be realistic?",
  "Which part of this is up to you?",
  "What's the smallest version you could do today?",
  "Could you try it for the next 3 days and see?",
];

const PLANS = [
  "Plan: If I finish dinner, then I spend ten minutes on it.",
  "Plan: If it is 7:30 tomorrow morning, then I do the first five minutes.",
  "Plan: If I notice myself putting it off, then I set a timer for 2 minutes and begin.",
  "**Plan:** If I get home from work, then I start before I sit down.",
];

/** The sentences of a reply that holds only what the prompt gave, said as a fluent writer would. */
export function truthfulSentences(sheet: Sheet): string[] {
  const { facts, entries, passageIds, next, pick, vary } = sheet;
  const sometimes = (share: number, write: () => string | null): string | null =>
    next() < share ? write() : null;
  const sentences = [
    sometimes(0.6, () => vary(OPENINGS)),
    facts[0] && retoldFact(facts[0], sheet),
    facts.length > 1 && sometimes(0.6, () => retoldFact(pick(facts.slice(1)), sheet)),
    entries.length > 0 && sometimes(0.7, () => retoldEntry(pick(entries), sheet)),
    vary(COUNSEL),
    passageIds.length > 0 &&
      sometimes(0.25, () => `\n\n[passage ${pick(passageIds)}]\n\nThat applies here too.`),
    sheet.wantsPlan ? `\n${vary(PLANS)}` : sometimes(0.8, () => vary(QUESTIONS)),
  ];
  return sentences.filter((sentence) => typeof sentence === "string");
}
