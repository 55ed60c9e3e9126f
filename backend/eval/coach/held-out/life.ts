import { event, habit, type Life } from "../journals/lives";

export const HELD_OUT_LIFE: Life = {
  habits: [
    habit("Cycle to work", "cycle to work", 0.66, { scheduleDays: [1, 2, 4] }),
    habit("Daily sketch", "sketch", 0.77),
    habit("Back exercises", "do my back exercises", 0.64, { targetCount: 2 }),
    habit("No nail biting", "bite my nails", 0.83, { kind: "dont" }),
  ],
  events: [
    event(
      "2024-03-30",
      "Planted a plum tree where the swing used to be.",
      "When did the plum tree go in?",
    ),
    event(
      "2024-07-04",
      "Fifteen hours as a poll clerk in the scout hut, and the ballots tallied.",
      "What date was it I worked as a poll clerk",
    ),
    event(
      "2024-08-24",
      "Reached the end of Hadrian's Wall with Bernadette. Two blisters each.",
      "Bernadette's asking when we finished Hadrian's Wall, can you check",
    ),
    event(
      "2024-11-13",
      "Solar panels went on the roof. Watched the meter like television.",
      "When were the solar panels installed?",
      "Need it for the warranty, what day did we get solar",
    ),
    event(
      "2025-02-22",
      "Made eleven jars of marmalade and all but one set.",
      "When was it I made marmalade?",
    ),
    event(
      "2025-05-08",
      "Got my long service award, twenty-five years. It is a clock.",
      "What day was I given the long service award?",
    ),
    event(
      "2025-06-14",
      "Saw puffins on Skomer, near enough to hear them grumble.",
      "When did I go and see the puffins",
      "Trying to date some photos. When was Skomer?",
    ),
    event(
      "2025-11-27",
      "Locked myself out in slippers and stayed cheerful until the locksmith came.",
      "When was that time I got locked out?",
    ),
    event(
      "2026-02-19",
      "Had the hearing aids fitted. The fridge hums, apparently.",
      "When did I get my hearing aids?",
    ),
    event(
      "2026-05-03",
      "Abseiled down the church tower for the roof fund, eyes mostly open.",
      "What date was my charity abseil?",
    ),
    event(
      "2026-09-19",
      "Drove Cormac to university in Dundee and left before I started fussing.",
      "When did Cormac go off to uni?",
      "which day did I drive to Dundee",
    ),
    event(
      "2026-12-05",
      "Played the back half of the cow in the village pantomime.",
      "When was I in the panto?",
    ),
    event(
      "2027-01-26",
      "Sent off the passport renewal with a photo like a wanted poster.",
      "Still no passport. When did I send it off?",
    ),
  ],
  threads: [
    {
      subject: "the hedgehog",
      entries: {
        "2024-05-12": "Sat still long enough to watch a hedgehog cross the lawn.",
        "2024-10-26": "Built the hedgehog a house out of a pallet.",
        "2025-04-09": "The hedgehog made it through the winter.",
        "2025-08-17": "Cut a gap in the fence for the hedgehog.",
        "2026-09-02": "Caught the hedgehog on camera, eating noisily.",
      },
    },
    {
      subject: "badminton",
      entries: {
        "2025-01-14": "Let myself be talked into badminton and hit a few.",
        "2025-03-18": "Took a game off Yusuf at badminton.",
        "2025-10-21": "Went back to badminton after the summer off.",
        "2026-01-20": "Found a backhand at badminton.",
        "2026-04-14": "Lost every game of badminton and still had a laugh.",
        "2026-11-24": "Booked the badminton court so that Yusuf didn't have to.",
        "2027-02-16": "An hour of badminton without a sit-down.",
      },
    },
  ],
  neverWritten: [
    "What date did we go on the cruise?",
    "Have I put anything in here about beekeeping?",
    "When did I have the cataract done",
    "Find the entry where I met Philippa.",
    "How many times have I been to the races?",
    "What did I make of Budapest?",
    "There was a day the chimney caught fire, when was that",
    "when did i last go fishing",
    "Any mention of a hot air balloon?",
  ],
};
