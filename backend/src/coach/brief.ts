import { type Day, shiftDay } from "@habit-coach/core/day";
import { dailyPassage } from "@habit-coach/core/passages";
import type { Journal } from "@habit-coach/core/schemas/journal";
import type { Brief } from "@habit-coach/core/schemas/records";

import { commission } from "./commission";
import { citationsOf, type Draft, textOf } from "./draft";
import { type Engine, type Moment, report } from "./engine";
import { present } from "./gather/fact";
import { type Gathered, gatherAround } from "./gather/gather";
import { dueToday, dueTodayFact, habitSummary } from "./gather/standing";
import { historyOf } from "./history";
import { excerptOf, type Field } from "./language/excerpt";
import { sentencesOf } from "./language/sentences";
import { wordCount } from "./language/wording";
import type { Obstacle } from "./library";
import { concernOf, screenBackdrop } from "./screening";
import { riskIn } from "./support-reply";
import {
  type BriefLines,
  writeBrief,
  writeGenericBrief,
  writeSupportiveBrief,
} from "./write/built-in/brief";

export type WrittenBrief = Omit<Brief, "id" | "profileId" | "updatedAt">;

const ACTIONS = 3;
const LIST_MARK = /^(?:-|\d[.)]|Action \d:)\s*/i;

/** Takes a focus line and a list, or plain prose. Actions that are lacking come from `fallback`. */
function linesFrom(draft: Draft, fallback: BriefLines): BriefLines | null {
  const text = textOf(draft);
  const rows = text
    .split("\n")
    .map((row) => row.trim())
    .filter((row) => row && !row.endsWith(":"));
  const isList = rows.some((row) => LIST_MARK.test(row));
  const parts = isList ? rows : sentencesOf(text);
  const lead =
    parts.find((part) => /^Focus:/i.test(part)) ?? parts.find((part) => !LIST_MARK.test(part));
  const actions = parts
    .filter((part) => part !== lead && (!isList || LIST_MARK.test(part)))
    .map((part) => part.replace(LIST_MARK, ""))
    .filter((part) => wordCount(part) >= 3);
  if (actions.length === 0) return null;
  return {
    focus: lead
      ? { text: lead.replace(/^Focus:\s*/i, ""), entries: draft.entries }
      : { ...fallback.focus, entries: [...draft.entries, ...(fallback.focus.entries ?? [])] },
    actions: [
      ...actions.map((action) => ({ text: action })),
      ...fallback.actions.slice(actions.length),
    ],
  };
}

export async function brief(
  engine: Engine,
  journal: Journal,
  { date, region }: Moment & { date: Day },
  signal?: AbortSignal,
): Promise<WrittenBrief> {
  const startedAt = performance.now();
  // It is usually asked for on the night before, and is written for the morning of its date.
  const history = historyOf(journal, `${date}T07:00`);
  const entry = history.entryOn.get(shiftDay(date, -1));
  const { standing, distress } = await screenBackdrop(history, engine.screen);
  const daily = dailyPassage(date);

  const gather = (): Gathered =>
    gatherAround(
      history,
      present([
        dueTodayFact(history),
        ...dueToday(history).flatMap((track) => habitSummary(track, history)),
      ]),
      present([entry]),
    );
  const written =
    entry && !standing ? await commission(engine, "brief", { history, gather, signal }) : null;
  const concern =
    standing ?? concernOf({ level: written?.draft.flag ?? "none", topic: null }, date);
  const passage = concern || (distress && daily.sensitive) ? null : daily;
  const troubleIn = (field: Field): Promise<Obstacle | undefined> =>
    engine.chooser.obstacleIn(entry && !concern ? (excerptOf(entry, [field])?.text ?? "") : "");
  const [goal, lesson] = await Promise.all([troubleIn("goal"), troubleIn("lesson")]);
  const builtIn = concern
    ? writeSupportiveBrief(riskIn(concern), region)
    : entry
      ? writeBrief(history, entry, { goal, lesson })
      : writeGenericBrief(passage);
  const byModel = !concern && written?.survived ? linesFrom(written.draft, builtIn) : null;
  const { focus, actions } = byModel ?? builtIn;
  const shown = actions.slice(0, ACTIONS);

  const writer = byModel ? "model" : "built-in";
  report(engine, { task: "brief", writer, startedAt }, gather, written);
  return {
    date,
    status: "ready",
    focus: focus.text,
    actions: shown.map(({ text }) => text),
    passageId: passage?.id ?? null,
    reflectionId: entry?.id ?? null,
    reflectionCompletedAt: entry?.completedAt,
    citations: citationsOf({
      entries: present([entry, ...[focus, ...shown].flatMap(({ entries = [] }) => entries)]),
    }),
    safety: concern?.level ?? "none",
    writer,
  };
}
