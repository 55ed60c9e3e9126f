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
  /** The same, of those raised since the user last said that they are safe. */
  open: Backdrop["standing"];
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

function raisedIn({ concern, safety, date }: History["messages"][number]): Concern | null {
  // A journal from elsewhere may hold a level alone.
  return concern ?? (safety === "crisis" ? concernOf({ level: safety, topic: null }, date) : null);
}

export async function screenBackdrop(history: History, screen: Screen): Promise<Backdrop> {
  const { today, entryOn, messages } = history;
  const week = daysEndingOn(today, RISK_DAYS);
  const flagged = await screenEntries(present(week.map((day) => entryOn.get(day))), screen);
  const since = (first: Day, entries: FlaggedEntry[], said: History["messages"]) =>
    [
      ...entries.map(({ entry, risk }) => ({ ...concernOf(risk, entry.date)!, entry })),
      ...present(said.map(raisedIn)),
    ].filter(({ raisedOn }) => raisedOn >= first && raisedOn <= today);
  const gravest = (entries: FlaggedEntry[], said: History["messages"]): Backdrop["standing"] => {
    const current = since(shiftDay(today, 1 - STANDS_FOR_DAYS), entries, said);
    return current.findLast(({ level }) => level === "crisis") ?? current.at(-1) ?? null;
  };

  const easedAt = messages.findLastIndex(({ concern }) => concern?.eased);
  const eased = messages[easedAt]?.concern?.eased ?? [];
  return {
    flagged,
    standing: gravest(flagged, messages),
    open: gravest(
      // An edit changes `completedAt`, so new words are a new signal.
      flagged.filter(({ entry }) => !eased.includes(entry.completedAt)),
      messages.slice(easedAt + 1),
    ),
    distress: since(week[0]!, flagged, messages).length > 0,
  };
}
