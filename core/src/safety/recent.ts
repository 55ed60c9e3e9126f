import { type Day, daysEndingOn } from "../day";
import type { Reflection } from "../schemas/records";
import { assessRisk, gravestRisk, type Risk } from "./risk";

/** How long an entry's signal lasts, counting the entry's own day. */
export const RISK_DAYS = 7;

export type Answers = Pick<Reflection, "win" | "lesson" | "goal">;

export type ReadRisk = (text: string) => Risk;

// Records are replaced, never changed, so an entry is read once however often Today is drawn.
const assessed = new WeakMap<Answers, { read: ReadRisk; risk: Risk }>();

export function answersText({ win, lesson, goal }: Answers): string {
  return `${win}\n${lesson}\n${goal}`;
}

export function reflectionRisk(reflection: Answers, read: ReadRisk = assessRisk): Risk {
  const known = assessed.get(reflection);
  if (known?.read === read) return known.risk;
  const risk = read(answersText(reflection));
  assessed.set(reflection, { read, risk });
  return risk;
}

/** The gravest thing that the last days' entries signal. */
export function recentRisk(
  reflections: ReadonlyMap<Day, Answers>,
  today: Day,
  read: ReadRisk = assessRisk,
): Risk {
  const recent = daysEndingOn(today, RISK_DAYS).flatMap((day) => reflections.get(day) ?? []);
  return gravestRisk(recent.map((reflection) => reflectionRisk(reflection, read)));
}

/** Whether support takes the place of the day's passage. */
export function withholdsPassage(risk: Risk, passage: { sensitive: boolean }): boolean {
  return risk.level === "crisis" || (risk.level === "care" && passage.sensitive);
}
