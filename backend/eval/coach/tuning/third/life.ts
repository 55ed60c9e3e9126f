import { event, habit, type Life } from "../../journals/lives";

export const THIRD_LIFE: Life = {
  habits: [
    habit("Yoga", "do yoga", 0.68, { scheduleDays: [1, 3, 6] }),
    habit("Piano practice", "practise piano", 0.75),
    habit("Take vitamins", "take my vitamins", 0.62, { targetCount: 2 }),
    habit("No fizzy drinks", "have a fizzy drink", 0.85, { kind: "dont" }),
  ],
  events: [
    event(
      "2024-04-06",
      "Laid the patio with Dad. Only one slab wobbles.",
      "What date did Dad and I do the patio?",
    ),
    event(
      "2024-06-24",
      "Started jury service. Mostly waiting, but I took it seriously.",
      "when did my jury duty start",
    ),
    event(
      "2024-09-09",
      "Walked Anouk to her first day of school and only cried afterwards.",
      "When did Anouk start school?",
    ),
    event(
      "2024-12-14",
      "Rode the sleeper train to Vienna and woke up to snow.",
      "I'm filling in a visa form, when did I travel to Vienna?",
      "When did I take the night train?",
    ),
    event(
      "2025-01-31",
      "Picked up my first pair of glasses. Trees have leaves, it turns out.",
      "How long have I had my glasses?",
    ),
    event(
      "2025-04-12",
      "Threw a surprise party for Gran's ninetieth, and she suspected nothing.",
      "When was Gran's 90th?",
      "what day was the surprise party",
    ),
    event(
      "2025-07-22",
      "Bike stolen outside the station. Reported it and kept my temper.",
      "The insurer wants the date my bike got nicked. Do I have it?",
    ),
    event(
      "2025-10-04",
      "Brought home two kittens, Miso and Pickle.",
      "When did we get the cats?",
      "How long ago did Miso come to live with us?",
    ),
    event(
      "2026-01-09",
      "Signed the remortgage, fixed for five years.",
      "Any idea when we remortgaged?",
    ),
    event(
      "2026-05-16",
      "First pottery class. Made a bowl that is nearly round.",
      "When did I take up pottery?",
    ),
    event(
      "2026-08-03",
      "Stayed up for the northern lights, from our own back step.",
      "which night did I see the aurora",
    ),
    event(
      "2026-11-19",
      "Our team finally won the pub quiz, on a tiebreak.",
      "We won the quiz once, didn't we? When was that?",
    ),
    event(
      "2027-01-15",
      "Passed the first aid course, dummy and all.",
      "Look up when I did my first aid course",
    ),
  ],
  threads: [
    {
      subject: "hay fever",
      entries: {
        "2024-05-29": "Sneezed through a whole workshop with hay fever and still ran it well.",
        "2024-06-17": "Found hay fever tablets that don't make me drowsy.",
        "2025-06-05": "Ate outside in spite of the hay fever.",
        "2025-07-01": "Hay fever eased off, so I mowed the lawn.",
        "2026-04-28": "Got ahead of the hay fever for once.",
        "2026-06-09": "Slept well even with hay fever.",
      },
    },
    {
      subject: "the food bank",
      entries: {
        "2025-09-20": "Did a shift at the food bank, sorting tins.",
        "2025-12-20": "Packed Christmas boxes at the food bank.",
        "2026-07-11": "Drove the van for the food bank.",
        "2027-02-06": "Showed a new volunteer round the food bank.",
      },
    },
  ],
  neverWritten: [
    "When did we go camping?",
    "did i ever write anything about my trip to Iceland",
    "What date did I get the speeding ticket?",
    "How many times have I mentioned Bartholomew?",
    "Remind me what I thought of the opera.",
    "I'm sure I wrote about having covid. When was it?",
    "When was the last time I went skiing?",
    "Is there anything in my diary about learning German?",
    "What did I put the day the basement flooded?",
  ],
};
