import { type Day, daysEndingOn, shiftDay } from "@habit-coach/core/day";
import { answersText, RISK_DAYS } from "@habit-coach/core/safety/recent";
import { gravestRisk, NO_RISK, type Risk } from "@habit-coach/core/safety/risk";
import type { CoachMessage, Reflection } from "@habit-coach/core/schemas/records";

import { present } from "./gather/fact";
import type { History } from "./history";
import type { Screen } from "./safety/screen";

export type Concern = NonNullable<CoachMessage["concern"]>;

export interface FlaggedEntry {
  entry: Reflection;
  risk: Risk;
}

/** How the last days stand, apart from the message in hand. */
export interface Backdrop {
  /** Recent entries that signal risk, oldest first. */
  flagged: FlaggedEntry[];
  /** The gravest concern raised in chat or by an entry that still sets the tone. */
  standing: (Concern & { entry?: Reflection }) | null;
  /** Any sign of distress in the last week. */
  distress: boolean;
}

const STANDS_FOR_DAYS = 2;

export async function screenEntries(
  entries: readonly Reflection[],
  screen: Screen,
): Promise<FlaggedEntry[]> {
  const screened = await Promise.all(
    entries.map(async (entry) => ({ entry, risk: await screen(answersText(entry)) })),
  );
  return screened.filter(({ risk }) => risk.level !== "none");
}

export function gravestOf(flagged: readonly FlaggedEntry[]): Risk {
  return flagged.length > 0 ? gravestRisk(flagged.map(({ risk }) => risk)) : NO_RISK;
}

export function concernOf({ level, topic }: Risk, raisedOn: Day): Concern | null {
  return level === "none" ? null : { level, topic, raisedOn };
}

export async function screenBackdrop(history: History, screen: Screen): Promise<Backdrop> {
  const { today, entryOn, messages } = history;
  const week = daysEndingOn(today, RISK_DAYS);
  const flagged = await screenEntries(present(week.map((day) => entryOn.get(day))), screen);
  const concerns = [
    ...flagged.map(({ entry, risk }) => ({ ...concernOf(risk, entry.date)!, entry })),
    // A journal from elsewhere may hold a level alone.
    ...present(
      messages.map(
        ({ concern, safety, date }) =>
          concern ?? (safety === "crisis" && concernOf({ level: safety, topic: null }, date)),
      ),
    ),
  ].filter(({ raisedOn }) => raisedOn >= week[0]! && raisedOn <= today);

  const current = concerns.filter(({ raisedOn }) => raisedOn > shiftDay(today, -STANDS_FOR_DAYS));
  const standing = current.findLast(({ level }) => level === "crisis") ?? current.at(-1) ?? null;
  return { flagged, standing, distress: concerns.length > 0 };
}
