import { present, type Span } from "../gather/fact";
import { type Extreme, extremeEntries, extremeStretchFacts } from "../gather/score-facts";
import { type Evidence, spansOf, Unsupported } from "./evidence";
import type { Reading } from "./read/reading";
import { covers, entriesOver, lengthOf } from "./read/spans";
import { isBareWeekday, type Time } from "./read/times";

const EXTREME =
  /(?<!one of |among )(?:\b(?:your|the) |^\W*)(?:very |single )?(?:(?<best>best|high(?:est)?|top|strongest)|worst|low(?:est)?|toughest|hardest|weakest)(?:[ -](?:scoring|rated))? (?:(?<month>month)|day|score|point|rating)\b/i;
const LONGEST_MONTH = 31;

function extremeMonths(extreme: Extreme, scopes: Span[], { history }: Evidence): Span[] {
  const periods = scopes
    .filter((span) => lengthOf(span) > LONGEST_MONTH)
    .map((span) => ({ ...span, label: "" }));
  return present(
    [null, ...periods].map(
      (period) => extremeStretchFacts(history, period, extreme, "month")[0]?.span,
    ),
  );
}

/** "Your best day was 5 Mar": of the journal, or of a span that the sentence or the question names. */
export function checkExtreme(
  time: Time,
  words: string,
  reading: Reading,
  evidence: Evidence,
): void {
  const { history, facts, asked } = evidence;
  const match = EXTREME.exec(words);
  const { best, month } = match?.groups ?? {};
  const isOfTheWeek = isBareWeekday(time) && /\bof the week\b|\b(?:is|tends)\b/.test(words);
  if (!match || Boolean(month) !== (time.kind === "stretch") || isOfTheWeek) return;

  const extreme = best ? "best" : "worst";
  const spans = spansOf(time, evidence);
  const named = reading.times
    .filter((one) => one !== time && one.kind === "stretch")
    .flatMap((one) => spansOf(one, evidence));
  const isNarrowed = /\b(?:recent|lately|week|in a while)/i.test(reading.bare);
  const scopes =
    named.length > 0 ? named : present((isNarrowed ? facts : asked).map(({ span }) => span));
  if (month) {
    const months = [
      ...extremeMonths(extreme, scopes, evidence),
      ...present(
        asked.map(({ text, span }) => text.includes(`${best ? "best" : "lowest"} month`) && span),
      ),
    ];
    const holds = spans.some(
      (span) => lengthOf(span) > LONGEST_MONTH || months.some(({ first }) => first === span.first),
    );
    if (!holds && reading.habits.length === 0) throw new Unsupported("not the best or worst month");
    return;
  }
  const days = [
    history.entries,
    ...scopes.map((span) => entriesOver(history.entries, span)),
  ].flatMap((group) => extremeEntries(group, extreme));
  if (!days.some(({ date }) => spans.some((span) => covers(span, date))))
    throw new Unsupported("not the best or worst day");
}
