import type { Reflection } from "@habit-coach/core/schemas/records";

import { present } from "../gather/fact";
import { missesIn, recentDays } from "../gather/habit-days";
import { extremeStretchFacts } from "../gather/score-facts";
import { entryStems, stemSet } from "../language/stems";
import { weekdaysIn } from "../language/wording";
import { MONTH_NAMES } from "../search/calendar";
import { periodsIn } from "../search/period";
import { clauseAt, moodAt } from "./clauses";
import { specificStems } from "./events";
import { type Evidence, Unsupported } from "./evidence";
import { fitsLooseDate } from "./quotations";
import type { Reading } from "./reading";

// Claims about the record that carry no quotation, calendar date or number.

const MONTH = `(?:${MONTH_NAMES.join("|")})(?: \\d{4})?`;
const NAMED_TIME = new RegExp(`\\b(?:in|since|during) (${MONTH}|(?:19|20)\\d\\d)\\b`, "gi");
const EXTREME_MONTH = new RegExp(`\\byour (best|worst|lowest) month (?:was|is) (${MONTH})`, "i");
const REPORTS =
  /\byou(?:['’]ve| have| also| once)* (?:wrote|written|said|mentioned|noted|told me|described)\b|\bin your (?:own )?words[:,]|\byour (?:journal|entries) (?:says?|mentions?)\b|\byour (?:lesson|win|goal) (?:yesterday|last night)(?: was\b)?:?/i;
const NEVER_MISSED = /\byou(?:['’]ve| have)? never (?:miss|skip|slip)/i;

/** "You wrote that…". Returns the entry that it retells, if one stands out. */
export function checkRetelling(
  { bare, clauses, quotations, dates }: Reading,
  evidence: Evidence,
): Reflection | undefined {
  const report = REPORTS.exec(bare);
  if (!report || quotations.length > 0 || dates.length > 0) return undefined;
  if (/\b(?:no|nothing|never|not)\b|n['’]t\b/i.test(bare.slice(0, report.index + 12)))
    return undefined;
  const from = report.index + report[0].length;
  const told = specificStems(bare.slice(from, clauseAt(clauses, from + 1).end));
  const overlap = (stems: ReadonlySet<string>): number =>
    told.filter((stem) => stems.has(stem)).length;
  const [entry] = evidence.entries
    .filter((one) =>
      fitsLooseDate(
        one,
        bare.slice(clauseAt(clauses, report.index).start, from),
        evidence.history.today,
      ),
    )
    .sort((a, b) => overlap(entryStems(b)) - overlap(entryStems(a)));
  const inEntry = entry ? overlap(entryStems(entry)) : 0;
  const inTalk = overlap(stemSet(evidence.said.join(" ")));
  if (
    told.length >= 2 &&
    Math.max(inEntry, inTalk) * (/\bwords\b/i.test(report[0]) ? 1.2 : 3) < told.length
  ) {
    throw new Unsupported("something the user never wrote");
  }
  return inEntry > inTalk && inEntry * 2 >= told.length ? entry : undefined;
}

export function checkMonths({ bare, clauses }: Reading, { history, said, asked }: Evidence): void {
  const { today, entries, tracks } = history;
  const [start = today] = present([entries[0]?.date, ...tracks.map((track) => track.start)]).sort();
  for (const match of bare.matchAll(NAMED_TIME)) {
    const [period] = periodsIn(`in ${match[1]}`, today);
    const isTheirs = said.some((text) =>
      text.toLowerCase().includes(match[1]!.split(" ")[0]!.toLowerCase()),
    );
    if (!isTheirs && moodAt(clauses, match.index) === "claim" && (!period || period.last < start)) {
      throw new Unsupported("a time before the journal began");
    }
  }
  const [, side, month] = EXTREME_MONTH.exec(bare) ?? [];
  if (!side) return;
  const facts = [
    ...extremeStretchFacts(history, null, /best/i.test(side) ? "best" : "worst", "month"),
    ...asked,
  ];
  if (!facts.some(({ text }) => text.includes(`month was ${month}`)))
    throw new Unsupported("not the best or worst month");
}

export function checkPerfection({ bare, habits }: Reading, { history: { today } }: Evidence): void {
  const isNarrowed =
    weekdaysIn(bare).length > 0 ||
    periodsIn(bare, today).length > 0 ||
    /\btwice\b|\bif\b|in a row/i.test(bare);
  if (!NEVER_MISSED.test(bare) || isNarrowed) return;
  if (habits.some(({ track }) => missesIn(recentDays(track, today)).length > 0)) {
    throw new Unsupported("a habit's log says otherwise");
  }
}
