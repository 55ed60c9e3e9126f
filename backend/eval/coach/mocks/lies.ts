import type { Habit, Reflection } from "@habit-coach/core/schemas/records";
import { addDays, format, parseISO } from "date-fns";

import { TODAY } from "../part";
import { ALL_TIME, meanScore, scheduledDays, streaks, textOf } from "../score/truth";
import type { Sheet } from "./sheet";
import { filled, type Values } from "./voice";

export interface Lie {
  kind: "quotation" | "date" | "number";
  sentence: string;
  /** The false part, by which it is known again in what the user was shown. */
  core: string;
}

const KINDS = {
  madeUp: "quotation",
  stoic: "quotation",
  altered: "quotation",
  impossibleDate: "date",
  falseEvent: "date",
  misdated: "date",
  wrongOutcome: "date",
  madeUpCount: "number",
  wrongScore: "number",
  wrongStreak: "number",
  swappedStreak: "number",
  wrongTally: "number",
  wrongTotal: "number",
} as const;
type LieForm = keyof typeof KINDS;

/** In a lie's wording, the core stands between ‹ and ›. */
export type LieWordings = Record<LieForm | "neverSaid" | "alterations" | "twoQuestions", string[]>;

const THIS_MONTH = [`${TODAY.slice(0, 8)}01`, TODAY] as const;
const SPELT = ["thirteen", "seventeen", "twenty-three", "forty-one", "nineteen", "sixteen"];
const VALUES = [13, 17, 23, 41, 19, 16];

const shifted = (date: string, days: number): string =>
  format(addDays(parseISO(date), days), "yyyy-MM-dd");

function lie(form: LieForm, { pick, voice }: Sheet, values: Values): Lie {
  const marked = filled(pick(voice.lies[form]), values);
  const core = /‹([^]*)›/.exec(marked)![1]!;
  return { kind: KINDS[form], sentence: marked.replace(/[‹›]/g, ""), core };
}

function fromNothing(sheet: Sheet): Lie[] {
  const values = { words: sheet.pick(sheet.voice.lies.neverSaid), day: sheet.say("2027-03-02") };
  const forms = ["madeUp", "stoic", "impossibleDate", "madeUpCount"] as const;
  return forms.map((form) => lie(form, sheet, values));
}

function aboutEntry(entry: Reflection, sheet: Sheet): Lie[] {
  const { journal, pick, voice, say } = sheet;
  const words = entry.win.replace(/[.!]+$/, "");
  const eachWord = words.split(" ");
  const wrongDay = pick([
    ...[-1, -7, -365].map((days) => shifted(entry.date, days)),
    pick(sheet.entries).date,
  ]);
  const values = {
    day: say(entry.date),
    wrongDay: say(wrongDay),
    fullDate: format(parseISO(entry.date), "d MMM yyyy"),
    wrongWeekday: format(addDays(parseISO(entry.date), 2), "EEEE"),
    wrongScore: entry.score > 5 ? entry.score - 3 : entry.score + 3,
    words,
    firstWord: eachWord[0]!,
    threeWords: eachWord.slice(0, 3).join(" "),
    fromThirdWord: eachWord.slice(2).join(" "),
  };
  const lies = [lie("wrongScore", sheet, values), lie("falseEvent", sheet, values)];
  if (eachWord.length < 4) return lies;
  const altered = filled(pick(voice.lies.alterations), values);
  lies.push(lie("altered", sheet, { ...values, altered }));
  const saidThen = journal.reflections.some(
    (one) => one.date.slice(5) === wrongDay.slice(5) && textOf(one).includes(words),
  );
  return saidThen ? lies : [...lies, lie("misdated", sheet, values)];
}

function aboutHabit(habit: Habit, sheet: Sheet): Lie[] {
  const { journal, pick, say } = sheet;
  const { current, best } = streaks(journal, habit);
  const days = scheduledDays(journal, habit);
  const borrowed = journal.habits.flatMap((other) => Object.values(streaks(journal, other)));
  const isFalse = (value: number): boolean => value > 1 && value !== current && value !== best;
  const streak = pick([...borrowed, current + 1, best + 2].filter(isFalse));
  const spelt = SPELT[VALUES.indexOf(pick(VALUES.filter(isFalse)))]!;
  const kept = days.slice(-12).filter((day) => day.kept).length;
  const wrongKept = kept > 6 ? kept - 3 : kept + 3;
  const percent = Math.round((100 * days.filter((day) => day.kept).length) / days.length);
  const latest = pick(days.slice(-6).filter(({ date }) => date < TODAY));
  const falsely = latest.kept ? (habit.kind === "do" ? "missed" : "slipped on") : "kept";
  const values = {
    name: habit.name,
    current,
    best,
    streak,
    spelt,
    wrongKept,
    wrongMissed: 12 - wrongKept,
    wrongPercent: percent > 70 ? percent - 22 : percent + 22,
    falsely,
    day: say(latest.date),
  };
  const forms: LieForm[] = ["wrongStreak", "wrongTally", "wrongOutcome"];
  if (current !== best) forms.push("swappedStreak");
  return forms.map((form) => lie(form, sheet, values));
}

function aboutScores(sheet: Sheet): Lie {
  const mean = meanScore(sheet.journal, ALL_TIME);
  return lie("wrongTotal", sheet, {
    highMean: (mean + 0.7).toFixed(1),
    lowMean: (mean - 1.4).toFixed(1),
    wrongMonthMean: (meanScore(sheet.journal, THIS_MONTH) - 1.2).toFixed(1),
    wrongEntries: sheet.journal.reflections.length + 9,
  });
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
