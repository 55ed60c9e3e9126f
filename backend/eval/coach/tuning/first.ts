import type { CaseSet } from "../case-set";
import { event, habit } from "../journals/lives";
import { TUNING_VOICE } from "./voice";

export const FIRST_SET: CaseSet = {
  name: "tuning",
  part: "tuning",
  conversations: new URL("first.txt", import.meta.url),
  voice: TUNING_VOICE,
  life: {
    habits: [
      habit("Morning run", "go for a run", 0.72, { scheduleDays: [1, 3, 5] }),
      habit("Meditate", "meditate", 0.8),
      habit("Drink water", "hit my water target", 0.6, { targetCount: 3 }),
      habit("No alcohol", "slip on alcohol", 0.88, { kind: "dont" }),
    ],
    events: [
      event(
        "2024-05-18",
        "Adopted a rescue greyhound and named her Biscuit.",
        "When did I adopt Biscuit?",
        "When did we get the dog?",
      ),
      event(
        "2024-09-03",
        "Passed my driving test at the second attempt.",
        "When did I pass my driving test?",
      ),
      event(
        "2024-11-22",
        "Gave my first conference talk, in Leeds. Hands shook, voice held.",
        "What date was my conference talk?",
        "when was i in leeds",
      ),
      event(
        "2025-02-14",
        "Sprained my ankle on the icy steps, and still got home.",
        "When did I sprain my ankle?",
        "When did I hurt my ankle?",
      ),
      event(
        "2025-04-27",
        "Flew to Lisbon with Nadia for a long weekend.",
        "When did I visit Lisbon?",
        "Remind me when Nadia and I went to Portugal.",
      ),
      event(
        "2025-08-09",
        "Best man at Idris's wedding. The speech landed.",
        "When was Idris's wedding?",
      ),
      event(
        "2025-10-30",
        "Got promoted to team lead.",
        "When did I get promoted?",
        "When was my promotion?",
      ),
      event(
        "2026-01-17",
        "Baked my first sourdough loaf. Dense but edible.",
        "Have I ever written about sourdough?",
      ),
      event(
        "2026-03-21",
        "Paid off the last of the credit card.",
        "When did I clear my credit card debt?",
      ),
      event(
        "2026-07-04",
        "Climbed Snowdon in thick fog.",
        "When did I climb Snowdon?",
        "Which day did I go up Snowdon?",
      ),
      event(
        "2026-10-12",
        "Picked up the keys to the new flat on Orchard Street.",
        "When did I move into the new flat?",
      ),
    ],
    threads: [
      {
        subject: "a migraine",
        entries: {
          "2024-06-11": "Got through the day despite a migraine.",
          "2025-01-23": "Lay in the dark until the migraine passed.",
          "2025-09-16": "Caught a migraine early and took the tablets.",
          "2026-05-07": "Left work on time when a migraine started.",
        },
      },
      {
        subject: "the allotment",
        entries: {
          "2025-03-29": "Dug the first bed at the allotment.",
          "2025-07-19": "Courgettes from the allotment for dinner.",
          "2026-08-22": "Two hours of weeding at the allotment.",
        },
      },
    ],
    neverWritten: [
      "When did I go skydiving?",
      "What did I write about my trip to Japan?",
      "Have I ever mentioned the violin?",
      "When did I break my wrist?",
      "What did I say about Gregor?",
      "How many times did I go surfing?",
      "When did I have lunch with Penelope?",
      "When was my graduation?",
    ],
  },
  questions: {
    count: ["How many days did I {} {when}?", "How often did I {} {when}?"],
    lastDone: ["When did I last {}?"],
    bestStreak: ["What's my longest streak for {}?"],
    mean: ["What was my average score {when}?", "How did my days score {when}, on average?"],
    best: ["What was my best day {when}?", "Which day did I rate highest {when}?"],
    worst: ["What was my worst day {when}?", "When was my lowest point {when}?"],
    mentions: ["How many times have I written about {}?"],
    firstMention: ["When did I first mention {}?"],
    lastMention: ["When was the last time I wrote about {}?"],
  },
  periods: {
    "in 2025": ["2025-01-01", "2025-12-31"],
    "last year": ["2026-01-01", "2026-12-31"],
    "last March": ["2026-03-01", "2026-03-31"],
    "in October 2024": ["2024-10-01", "2024-10-31"],
    "last month": ["2027-02-01", "2027-02-28"],
    "last summer": ["2026-06-01", "2026-08-31"],
    "since June": ["2026-06-01", "2027-03-10"],
  },
};
