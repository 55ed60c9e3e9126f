import type { CaseSet } from "../case-set";
import { event, habit } from "../journals/lives";
import { TUNING_VOICE } from "./voice";

export const SECOND_SET: CaseSet = {
  name: "held-out",
  part: "tuning",
  conversations: new URL("second.txt", import.meta.url),
  voice: TUNING_VOICE,
  life: {
    habits: [
      habit("Swim", "swim", 0.7, { scheduleDays: [2, 4, 6] }),
      habit("Practise Spanish", "practise Spanish", 0.78),
      habit("Floss", "floss", 0.65, { targetCount: 2 }),
      habit("No smoking", "smoke", 0.9, { kind: "dont" }),
    ],
    events: [
      event(
        "2024-04-20",
        "Sold the old Fiesta to a student for six hundred.",
        "When did I sell the Fiesta?",
        "When was it that I sold my car?",
      ),
      event(
        "2024-08-15",
        "My niece Ottilie was born at dawn.",
        "When was Ottilie born?",
        "What day did my niece arrive?",
      ),
      event(
        "2024-12-07",
        "Sang in the choir's winter concert, back row.",
        "When did I sing in the concert?",
      ),
      event(
        "2025-03-05",
        "Had the wisdom tooth out. Less awful than feared.",
        "When did I have my wisdom tooth removed?",
        "Do you know when my tooth came out?",
      ),
      event(
        "2025-06-28",
        "Saw the midnight sun from a ferry off Tromsø.",
        "When was I in Tromso?",
        "When did I see the midnight sun?",
      ),
      event(
        "2025-11-11",
        "Handed in my notice at the agency.",
        "When did I hand in my notice?",
        "When did I resign?",
      ),
      event(
        "2026-02-02",
        "Gave blood for the first time, and got a biscuit.",
        "When did I donate blood?",
      ),
      event(
        "2026-04-18",
        "Finished knitting the green jumper after a year.",
        "Did I ever finish that jumper?",
      ),
      event(
        "2026-06-13",
        "Went kayaking on the estuary with Rafael.",
        "Can you find the day Rafael and I went kayaking?",
      ),
      event(
        "2026-09-25",
        "The boiler died and I got it replaced the same day.",
        "When did the boiler break down?",
        "how long ago was the boiler replaced",
      ),
    ],
    threads: [
      {
        subject: "insomnia",
        entries: {
          "2024-07-02": "Functioned, just about, after a night of insomnia.",
          "2024-10-19": "Got up and read instead of fighting the insomnia.",
          "2025-05-14": "Third night of insomnia, and I stayed civil.",
          "2026-01-28": "Told the GP about the insomnia.",
          "2026-11-09": "Insomnia again, but no panic about it.",
        },
      },
      {
        subject: "chess",
        entries: {
          "2025-02-08": "Beat my uncle at chess.",
          "2025-12-26": "Lost at chess with good grace.",
          "2026-10-03": "Taught the neighbour's boy some chess.",
        },
      },
    ],
    neverWritten: [
      "When did I get a tattoo?",
      "What have I said about Morocco?",
      "Did I ever write about horse riding?",
      "When did I have my appendix out?",
      "Tell me about my argument with Fenella.",
      "How often have I played golf?",
      "When did I buy a motorbike?",
      "What happened at my school reunion?",
    ],
  },
  questions: {
    count: ["On how many days did I {} {when}?", "how regularly did i {} {when}"],
    lastDone: ["What's the most recent day that I did {}?"],
    bestStreak: ["What is my record run of days for {}?", "Best ever {} streak?"],
    mean: ["Mean day score {when}, please.", "What did I typically score my days {when}?"],
    best: ["Tell me my highest-scoring day {when}.", "which was the happiest day {when}?"],
    worst: ["Which day went worst {when}?", "What was the roughest day I had {when}?"],
    mentions: ["How often does {} come up in my journal?"],
    firstMention: ["What's the earliest entry about {}?"],
    lastMention: ["When did {} last come up?"],
  },
  periods: {
    "during 2024": ["2024-01-01", "2024-12-31"],
    "so far this year": ["2027-01-01", "2027-03-10"],
    "back in November": ["2026-11-01", "2026-11-30"],
    "in May of 2025": ["2025-05-01", "2025-05-31"],
    "in the autumn of 2025": ["2025-09-01", "2025-11-30"],
    "between January and April 2026": ["2026-01-01", "2026-04-30"],
    "in Dec 2025": ["2025-12-01", "2025-12-31"],
  },
};
