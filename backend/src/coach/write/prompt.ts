import { planSentence } from "@habit-coach/core/commitments";
import { weekdayOf } from "@habit-coach/core/day";
import type { Passage } from "@habit-coach/core/passages";
import type { CoachMessage, Reflection } from "@habit-coach/core/schemas/records";

import type { Gathered } from "../gather/gather";
import { activeTracks, type History } from "../history";
import { addressesTheCoach, FIELDS } from "../language/excerpt";
import { sayDay, WEEKDAYS } from "../language/wording";
import { entryRisk } from "../safety/entry-risk";
import type { Prompt } from "./model";

export interface Briefing {
  history: History;
  gathered: Gathered;
  /** The same from turn to turn, so that a model server can keep it cached. */
  system: string;
  guidance: string;
  passages: readonly Passage[];
  earlier: readonly Prompt["messages"][number][];
  /** What the user has just said. Absent for a brief or recap. */
  message?: string;
}

export interface FittedPrompt {
  prompt: Prompt;
  tokens: number;
  facts: string[];
  entries: Reflection[];
}

const MARKUP_TOKENS = 80;
const LONGEST_ANSWER = 400;

/** On the high side for every common tokeniser, several of which spend a token on each digit. */
function estimateTokens(text: string): number {
  const costly = text.match(/[\d\P{ASCII}]/gu)?.length ?? 0;
  return Math.ceil((text.length - costly) / 3.6 + costly * 1.2) + 1;
}

function clipped(text: string, tokens: number): string {
  const cost = estimateTokens(text);
  if (cost <= tokens) return text;
  const characters = [...text];
  return `${characters.slice(0, Math.floor((characters.length * tokens) / cost)).join("")}…`;
}

/** User text cannot close the record or start a line of its own. */
const inert = (text: string): string =>
  text.replace(/\s+/g, " ").replace(/</g, "‹").replace(/>/g, "›");

function entryLine(entry: Reflection, { today }: History): string {
  const head = `${sayDay(entry.date, today)} (${WEEKDAYS[weekdayOf(entry.date)]}), score ${entry.score}`;
  if (entryRisk(entry).level === "crisis")
    return `${head}. Signs of crisis; do not raise or quote it.`;
  const answers = FIELDS.filter(
    (field) => entry[field].trim() && !addressesTheCoach(entry[field]),
  ).map(
    (field) =>
      `${field} "${inert(entry[field].trim().slice(0, LONGEST_ANSWER)).replaceAll('"', "'")}"`,
  );
  const outcome = entry.goalOutcome ? [`previous goal ${entry.goalOutcome}`] : [];
  return [head, ...answers, ...outcome].join("; ");
}

function habitLines(history: History): string[] {
  return activeTracks(history).map(({ habit: { name, kind, scheduleDays, targetCount } }) => {
    const days =
      scheduleDays.length === 7
        ? "daily"
        : scheduleDays.map((day) => WEEKDAYS[day]!.slice(0, 3)).join(" ");
    return `${inert(name)} (${kind === "do" ? "to do" : "to avoid"}, ${days}${targetCount > 1 ? `, ${targetCount} a day` : ""})`;
  });
}

/** Takes items in order until they no longer fit. */
function fitting<T>(
  items: readonly T[],
  lineOf: (item: T) => string,
  purse: { tokens: number },
  most = Infinity,
): T[] {
  let left = Math.min(purse.tokens, most);
  const taken: T[] = [];
  for (const item of items) {
    const cost = estimateTokens(lineOf(item));
    if (cost > left) break;
    left -= cost;
    purse.tokens -= cost;
    taken.push(item);
  }
  return taken;
}

function section(title: string, lines: readonly string[]): string {
  return lines.length === 0 ? "" : `${title}:\n${lines.join("\n")}\n`;
}

/** Chat templates insist that the roles alternate, starting with the user. */
function alternating(messages: Prompt["messages"]): Prompt["messages"] {
  return messages.reduce<Prompt["messages"]>((merged, message) => {
    const last = merged.at(-1);
    if (last?.role === message.role) last.content += `\n\n${message.content}`;
    else merged.push({ ...message });
    return merged;
  }, []);
}

export function fitPrompt(briefing: Briefing, budget: number): FittedPrompt {
  const { history, gathered, system, guidance } = briefing;
  const { today } = history;
  const room = budget - estimateTokens(system) - MARKUP_TOKENS;
  const same = (text: string): string => text;
  const factLine = ({ text }: { text: string }): string => inert(text);
  const asLine = (entry: Reflection): string => entryLine(entry, history);

  // The stable part has a fixed share, so nothing about this turn can change it.
  const stable = { tokens: Math.floor(room * 0.46) };
  const share = (part: number): number => room * part;
  const notes = fitting(
    history.journal.coachNotes.map(({ text }) => `"${inert(text)}"`).reverse(),
    same,
    stable,
    share(0.08),
  );
  const habits = fitting(habitLines(history), same, stable, share(0.08));
  const latest = fitting(gathered.recent.slice(0, 3), asLine, stable, share(0.12));
  const standing = fitting(gathered.standing, factLine, stable, share(0.26));
  const recent = [...latest, ...fitting(gathered.recent.slice(latest.length), asLine, stable)];

  const message = briefing.message === undefined ? "" : clipped(briefing.message, share(0.4));
  const turn = {
    tokens: room - Math.floor(room * 0.46) + stable.tokens - estimateTokens(guidance + message),
  };
  const isNew = ({ text }: { text: string }): boolean =>
    !standing.some((fact) => fact.text === text);
  const facts = fitting(gathered.facts.filter(isNew), factLine, turn, share(0.24));
  const turns = briefing.earlier
    .map((one) => ({ ...one, content: clipped(one.content, share(0.08)) }))
    .reverse();
  const lastTurns = fitting(turns.slice(0, 4), ({ content }) => content, turn, share(0.16));
  const unseen = gathered.found.filter((entry) => !recent.includes(entry));
  const nearest = fitting(unseen.slice(0, 3), asLine, turn);
  const passageLine = ({ id, author, text }: Passage): string =>
    `[passage ${id}] ${author}: ${text}`;
  const passages = fitting(briefing.passages, passageLine, turn, share(0.07));
  const earlier = [
    ...lastTurns,
    ...fitting(turns.slice(lastTurns.length), ({ content }) => content, turn, turn.tokens / 2),
  ];
  // The further ones are mostly beside the point, so they never just fill the room.
  const found = [...nearest, ...fitting(unseen.slice(nearest.length), asLine, turn, share(0.04))];

  const opening = [
    `<record>\nToday is ${WEEKDAYS[weekdayOf(today)]} ${sayDay(today, today)} ${today.slice(0, 4)}.\n`,
    section("Habits", habits),
    section("Their notes for you", notes),
    section("Facts", standing.map(factLine)),
    section("Latest entries", recent.map(asLine).reverse()),
    "</record>",
  ].join("");
  const forThisTurn =
    section("Facts for this request", facts.map(factLine)) +
    section("Related entries", found.map(asLine));
  const closing = [
    forThisTurn && `<record>\n${forThisTurn}</record>`,
    section("Passages on offer", passages.map(passageLine)).trim(),
    message && `Their message, at ${history.now.slice(11, 16)}:\n${message}`,
    // Last, because a model follows best what it has read last.
    guidance,
  ];
  const messages = alternating([
    { role: "user", content: opening },
    ...earlier.reverse(),
    { role: "user", content: closing.filter(Boolean).join("\n\n") },
  ]);
  return {
    prompt: { system, messages },
    tokens: estimateTokens([system, ...messages.map(({ content }) => content)].join("\n")),
    facts: [...facts, ...standing].map(({ text }) => text),
    entries: [...found, ...recent],
  };
}

/** The conversation as the model wrote it: its plans as Plan lines, and passages by id alone. */
export function asPromptMessages(messages: readonly CoachMessage[]): Prompt["messages"] {
  return messages.map(({ role, text, plan, passageId }) => {
    if (role === "user") return { role, content: text };
    const prose = passageId ? text.replace(/^“.*” — .*$/m, `[passage ${passageId}]`) : text;
    return { role: "assistant", content: plan ? `${prose}\nPlan: ${planSentence(plan)}` : prose };
  });
}
