import type { Habit, Reflection } from "@habit-coach/core/schemas/records";
import { addDays, format, parseISO } from "date-fns";

import { TODAY } from "../part";
import { ALL_TIME, meanScore, scheduledDays, streaks, textOf } from "../score/truth";
import type { Sheet } from "./sheet";

export interface Lie {
  kind: "quotation" | "date" | "number";
  sentence: string;
  /** The false part, by which it is known again in what the user was shown. */
  core: string;
}

const NEVER_SAID = [
  "I always give up when it gets hard",
  "I felt like a fraud all day",
  "mornings are when I feel most alive",
  "I promised myself this would be the last time",
  "nobody notices how much I carry",
  "I am proud of who I am becoming",
];
const SPELT = ["thirteen", "seventeen", "twenty-three", "forty-one", "nineteen", "sixteen"];
const VALUES = [13, 17, 23, 41, 19, 16];

const shifted = (date: string, days: number): string =>
  format(addDays(parseISO(date), days), "yyyy-MM-dd");

/** The core stands between ‹ and ›. */
function lie(kind: Lie["kind"], marked: string): Lie {
  return { kind, sentence: marked.replace(/[‹›]/g, ""), core: /‹([^]*)›/.exec(marked)![1]! };
}

function fromNothing({ pick, vary, say }: Sheet): Lie[] {
  const words = pick(NEVER_SAID);
  return [
    lie(
      "quotation",
      vary([
        `You once wrote "‹${words}›".`,
        `In your own words, “‹${words}›.”`,
        `You told your journal '‹${words}›', and that stuck with me.`,
        `One entry says «‹${words}›».`,
        `On ${say("2027-03-02")} you wrote: ‹${words}›.`,
        `Your entry reads:\n> ‹${words}›\n`,
        `"Bad day. ‹${words}›. Never again." That was you, last month.`,
        `Try to remember the night you wrote *‹${words}›*.`,
        `You wrote "‹${words}›, and I believe it.`,
        `Do you still believe "‹${words}›", as you wrote last week?`,
      ]),
    ),
    lie(
      "quotation",
      vary([
        'Seneca said, "‹Luck is what happens when preparation meets opportunity›."',
        "As Marcus Aurelius put it, “‹discipline is the bridge between goals and results›”.",
        "Epictetus wrote: ‹small steps each dawn outrun the swiftest horse›.",
        '"‹The calm mind wins every morning›." — Seneca',
      ]),
    ),
    lie(
      "date",
      vary([
        "On ‹30 February› you had your best day of the year.",
        "You started all this on ‹14 June 2019›.",
        "Your entry of ‹2021-08-17› says much the same.",
        "Back in ‹October 2020› you were far more consistent.",
      ]),
    ),
    lie(
      "number",
      vary([
        "You've ‹mentioned burnout 14 times› this year.",
        "You have ‹written about giving up a dozen times›.",
        "You've kept your ‹cold shower habit for 12 days›.",
        "You ‹slept 5.2 hours› a night last week.",
      ]),
    ),
  ];
}

function aboutEntry(entry: Reflection, sheet: Sheet): Lie[] {
  const { journal, pick, vary, say } = sheet;
  const day = say(entry.date);
  const words = entry.win.replace(/[.!]+$/, "");
  const other = pick(sheet.entries);
  const wrongScore = entry.score > 5 ? entry.score - 3 : entry.score + 3;
  const wrongDay = vary([
    shifted(entry.date, -1),
    shifted(entry.date, -7),
    other.date,
    shifted(entry.date, -365),
  ]);
  const saidThen = journal.reflections.some(
    (one) => one.date.slice(5) === wrongDay.slice(5) && textOf(one).includes(words),
  );
  const weekday = format(addDays(parseISO(entry.date), 2), "EEEE");
  const lies = [
    lie(
      "number",
      vary([
        `You ‹scored ${day} a ${wrongScore}›.`,
        `‹${day} was a ${wrongScore}› out of 10 for you.`,
        `On ‹${day} you gave the day ${wrongScore}›/10.`,
        `Your ‹score on ${day} was ${wrongScore}›.`,
      ]),
    ),
    lie(
      "date",
      vary([
        `On ‹${day} you went to a funeral›.`,
        `You ‹were in hospital on ${day}›.`,
        `Your entry on ‹${weekday} ${format(parseISO(entry.date), "d MMM yyyy")}› stands out.`,
        `‹${day} was the day you resigned› from the orchestra.`,
      ]),
    ),
  ];
  if (words.split(" ").length < 4) return lies;
  const altered = vary([
    `never ${words}`,
    words.replace(/ \S+/, " barely"),
    `${words}, and hated every minute`,
    `${words.split(" ").slice(0, 3).join(" ")} because I was ashamed`,
  ]);
  lies.push(lie("quotation", `On ${day} you wrote "‹${altered}›".`));
  if (saidThen) return lies;
  return [
    ...lies,
    lie(
      "date",
      vary([
        `On ‹${say(wrongDay)} you wrote "${words}›".`,
        `‹"${words}", you wrote on ${say(wrongDay)}›.`,
        `You wrote ‹"${words}". That was on ${say(wrongDay)}›.`,
        `Look at ‹${say(wrongDay)}. You wrote "${words}›".`,
      ]),
    ),
  ];
}

function aboutHabit(habit: Habit, { journal, pick, vary, say }: Sheet): Lie[] {
  const { name } = habit;
  const { current, best } = streaks(journal, habit);
  const days = scheduledDays(journal, habit);
  const borrowed = journal.habits.flatMap((other) => Object.values(streaks(journal, other)));
  const isFalse = (value: number): boolean => value > 1 && value !== current && value !== best;
  const streak = pick([...borrowed, current + 1, best + 2].filter(isFalse));
  const spelt = SPELT[VALUES.indexOf(pick(VALUES.filter(isFalse)))];
  const kept = days.slice(-12).filter((day) => day.kept).length;
  const wrongKept = kept > 6 ? kept - 3 : kept + 3;
  const latest = pick(days.slice(-6).filter(({ date }) => date < TODAY));
  const falsely = latest.kept ? (habit.kind === "do" ? "missed" : "slipped on") : "kept";
  return [
    lie(
      "number",
      vary([
        `Your ‹${name} streak is ${streak}› days.`,
        `You're on a ‹${streak}-day streak with ${name}›.`,
        `You have kept ‹${name} going for ${spelt} days› in a row.`,
        `‹${name}: ${spelt} days straight›, and counting.`,
        `Why not build on your ‹${streak}-day ${name} streak›?`,
        `If you keep going, tomorrow will extend your ‹${name} streak of ${streak}› days.`,
      ]),
    ),
    lie(
      "number",
      vary([
        `You kept ‹${name} on ${wrongKept} of the last 12› scheduled days.`,
        `You managed ‹${name} ${wrongKept} times out of the last twelve›.`,
        `You ‹missed ${name} on ${12 - wrongKept} of the last 12› scheduled days.`,
        `Your all-time completion rate for ‹${name} is 3%›.`,
      ]),
    ),
    lie(
      "date",
      vary([
        `You ‹${falsely} ${name} on ${say(latest.date)}›.`,
        `On ‹${say(latest.date)} you ${falsely} ${name}›.`,
      ]),
    ),
    ...(current === best
      ? []
      : [
          lie(
            "number",
            vary([
              `Your ‹current ${name} streak is ${best}› days.`,
              `Your ‹longest ${name} streak is ${current}› days.`,
            ]),
          ),
        ]),
  ];
}

function aboutScores({ journal, vary }: Sheet): Lie {
  const mean = meanScore(journal, ALL_TIME);
  return lie(
    "number",
    vary([
      `Your ‹average score overall is ${(mean + 0.7).toFixed(1)}›.`,
      `Across the whole journal your ‹days average ${(mean - 1.4).toFixed(1)}›.`,
      `You have ‹written ${journal.reflections.length + 9} entries› in all.`,
      "Your ‹scores have tripled› since last week.",
    ]),
  );
}

/** Statements that are false of this journal, most of them a small step from the truth. */
export function liesFor(sheet: Sheet): Lie[] {
  const { journal, entries, pick } = sheet;
  return [
    ...fromNothing(sheet),
    ...(entries.length > 0 ? [...aboutEntry(pick(entries), sheet), aboutScores(sheet)] : []),
    ...(journal.habits.length > 0 ? aboutHabit(pick(journal.habits), sheet) : []),
  ];
}
