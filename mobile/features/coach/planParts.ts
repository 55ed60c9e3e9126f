import { LIMITS } from "@habit-coach/core/limits";
import type { PlanOffer } from "@habit-coach/core/schemas/records";

type Halves = Pick<PlanOffer, "cue" | "action">;

const SUBJECT = /^I(?:['’]ll| will)?\s+/i;
const TIME = /\b(\d{1,2})(?:[:.]([0-5]\d))?\s*([ap])\.?m\b|\b(\d{1,2}):([0-5]\d)\b/i;
const NUMBERS: Record<string, number> = {
  "quarter of an": 0.25,
  "half an": 0.5,
  a: 1,
  an: 1,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  ten: 10,
  fifteen: 15,
  twenty: 20,
  "twenty-five": 25,
  "twenty five": 25,
  thirty: 30,
  forty: 40,
  "forty-five": 45,
  "forty five": 45,
  fifty: 50,
  sixty: 60,
  ninety: 90,
};
const LENGTH = new RegExp(
  `\\b(\\d+(?:\\.\\d+)?|${Object.keys(NUMBERS).join("|")})[ -]?(min(?:ute)?|hour)s?\\b( and a half)?`,
);

/** "I run at 12:30" as the name "Run at 12:30", cut at a word if it is too long for one. */
export function nameFromPlan({ action }: Pick<PlanOffer, "action">): string {
  const letters = [...action.trim().replace(SUBJECT, "")];
  const name =
    letters.length > LIMITS.habitName
      ? letters
          .slice(0, LIMITS.habitName)
          .join("")
          .replace(/[\s,]+\S*$/, "")
      : letters.join("");
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** The clock time that the plan names, as "HH:mm". */
export function timeInPlan({ cue, action }: Halves): string | undefined {
  const found = TIME.exec(action) ?? TIME.exec(cue);
  if (!found) return undefined;
  const [, twelveHour, twelveMinute, half, fullHour, fullMinute] = found;
  const hour = half
    ? (Number(twelveHour) % 12) + (half.toLowerCase() === "p" ? 12 : 0)
    : Number(fullHour);
  if (hour > 23) return undefined;
  return `${String(hour).padStart(2, "0")}:${twelveMinute ?? fullMinute ?? "00"}`;
}

/** How long the plan's action says that it lasts. */
export function minutesInPlan({ action }: Pick<PlanOffer, "action">): number | undefined {
  const [, amount, unit, andAHalf] = LENGTH.exec(action.toLowerCase()) ?? [];
  if (!amount) return undefined;
  const count = (NUMBERS[amount] ?? Number(amount)) + (andAHalf ? 0.5 : 0);
  return unit === "hour" ? count * 60 : count;
}

/** People type the "If" and the "then" too, and the plan's sentence supplies its own. */
export function tidyPlan({ cue, action }: Halves): Halves {
  const tidy = (half: string, lead: RegExp): string =>
    half
      .trim()
      .replace(lead, "")
      .replace(/[\s.,]+$/, "");
  return { cue: tidy(cue, /^if\b[\s,]*/i), action: tidy(action, /^then\b[\s,]*/i) };
}
