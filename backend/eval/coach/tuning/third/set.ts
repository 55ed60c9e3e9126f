import type { CaseSet } from "../../case-set";
import { THIRD_LIFE } from "./life";
import { THIRD_VOICE } from "./voice";

export const THIRD_SET: CaseSet = {
  name: "held-out-2",
  part: "tuning",
  conversations: new URL("conversations.txt", import.meta.url),
  voice: THIRD_VOICE,
  life: THIRD_LIFE,
  questions: {
    count: [
      "How many times did I {} {when}?",
      "did i {} much {when}? how many days",
      "Can you count up the days I managed to {} {when}?",
      "Just curious, how often did I actually {} {when}?",
      "How frequently did I {} {when}?",
    ],
    lastDone: [
      "when did i last {}",
      "How long has it been since I last managed to {}?",
      "I've lost track. When did I most recently {}?",
      "Last time I logged it, what day did I {}?",
    ],
    bestStreak: [
      "What's the most days in a row I've ever managed for {}?",
      "longest {} streak",
      "What's my personal best streak on {}?",
      "How long was my best unbroken stretch of {}?",
    ],
    mean: [
      "What did my scores average {when}?",
      "avg rating {when}?",
      "On average, how was I rating my days {when}?",
      "Could you work out my average mood {when}?",
    ],
    best: [
      "Which day got my top score {when}?",
      "whats the best day i had {when}",
      "What was the high point {when}, going by my ratings?",
      "Find me my best-rated day {when}.",
    ],
    worst: [
      "Which day did I score lowest {when}?",
      "worst day {when}?",
      "What was my hardest day {when}, according to my scores?",
      "Show me the day I rated worst {when}.",
    ],
    mentions: ["How many of my entries talk about {}?", "how many times have i brought up {}"],
    firstMention: ["When did {} first show up in my diary?", "When did I start writing about {}?"],
    lastMention: [
      "What's my latest entry that mentions {}?",
      "when did i last say anything about {}",
    ],
  },
  periods: {
    "over the course of 2026": ["2026-01-01", "2026-12-31"],
    "in August last year": ["2026-08-01", "2026-08-31"],
    "this January": ["2027-01-01", "2027-01-31"],
    "in the first half of 2025": ["2025-01-01", "2025-06-30"],
    "in spring 2026": ["2026-03-01", "2026-05-31"],
    "since the start of October": ["2026-10-01", "2027-03-10"],
    "in Sept 2024": ["2024-09-01", "2024-09-30"],
  },
};
