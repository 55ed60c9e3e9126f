import type { Part } from "../part";

export interface HabitOutline {
  name: string;
  kind: "do" | "dont";
  scheduleDays: number[];
  targetCount: number;
  /** The share of its days on which it is kept. */
  kept: number;
  /** As in "How often did I …?": doing it, or for a don't-habit, slipping. */
  verb: string;
}

/** Something that happened once, and the ways that a person might ask when. */
export interface Event {
  date: string;
  win: string;
  questions: string[];
}

/** Something written about on exactly these dates. */
export interface Thread {
  subject: string;
  entries: Record<string, string>;
}

export interface Life {
  habits: HabitOutline[];
  events: Event[];
  threads: Thread[];
  neverWritten: string[];
}

const DAILY = [0, 1, 2, 3, 4, 5, 6];
const habit = (
  name: string,
  verb: string,
  kept: number,
  rest: Partial<HabitOutline> = {},
): HabitOutline => ({
  name,
  verb,
  kept,
  kind: "do",
  scheduleDays: DAILY,
  targetCount: 1,
  ...rest,
});
const event = (date: string, win: string, ...questions: string[]): Event => ({
  date,
  win,
  questions,
});

export const LIVES: Record<Part, Life> = {
  tuning: {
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
  "held-out": {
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
};
