import { readFileSync } from "node:fs";

import { type PlaybookId, PLAYBOOKS, THEMES } from "@habit-coach/core/coaching";
import * as z from "zod";

import { assetPath } from "../assets";

const lines = z.array(z.string().min(1));
const themes = z.array(z.enum(THEMES));

/** What the user's answer to a stage supplies. */
const slot = z.enum([
  "aim",
  "outcome",
  "obstacle",
  "reason",
  "exception",
  "rating",
  "confidence",
  "action",
  "cue",
  "note",
]);

/** What the built-in writer brings in from the record. */
const exhibit = z.enum([
  "record",
  "related",
  "goal",
  "exception",
  "pattern",
  "trend",
  "week",
  "weakest",
  "strength",
  "comeback",
  "today",
  "long-view",
  "advice",
  "passage",
]);

const playbookSchema = z.object({
  name: z.string(),
  when: z.string(),
  calledBy: lines,
  examples: lines.min(1),
  themes,
  sources: lines.default([]),
  /** When the record already shows the trouble, the first reply may go straight to a plan. */
  offersEarly: z.boolean().default(false),
  opens: z.array(exhibit),
  stages: z
    .array(
      z.object({ slot, guide: z.string(), shows: z.array(exhibit), say: lines, ask: lines.min(1) }),
    )
    .min(1)
    .max(5),
  closing: z.object({
    guide: z.string(),
    say: lines,
    triggeredBy: z.enum(["cue", "obstacle"]),
    /** These stand in when the user has named none. */
    cue: z.string().optional(),
    action: z.string().optional(),
  }),
});

const obstacleSchema = z.object({
  examples: lines.min(1),
  themes,
  /** A line that shows it has been heard. A field of life, such as money, has none: it is not yet an obstacle. */
  hears: z.string().optional(),
  advice: lines.min(1),
  cue: z.string(),
  action: z.string(),
  /** Its remedy is a smaller version of whatever the user meant to do. */
  shrinks: z.boolean().default(false),
  /** It is a good reason to miss a habit, so the habit's record is not held up against it. */
  excuses: z.boolean().default(false),
});

/** Requests that the built-in writer answers in set words. */
const setRequest = z.enum([
  "about",
  "app",
  "tone",
  "misread",
  "habit-science",
  "remark",
  "stoicism",
  "attribution",
  "off-topic",
  "leave",
  "vent",
]);

const request = z.enum([
  ...setRequest.options,
  ...(["progress", "patterns", "commitments", "lessons", "advice", "passage"] as const),
  ...([
    "success",
    "praise",
    "motivate",
    "kept",
    "partly",
    "missed",
    "dispute",
    "complaint",
  ] as const),
  ...(["greeting", "thanks", "accept", "decline", "unsure", "explain", "smaller"] as const),
]);

/** `other` holds questions that resemble these and ask for no figure. */
const questionKind = z.enum(["streak", "first", "last", "count", "best", "worst", "mean", "other"]);

const PROMPTS = [
  "coach",
  "chat",
  "method",
  "closing",
  "diagnosis",
  "smaller",
  "reply",
  "care",
  "crisis",
  "brief",
  "recap",
  "patterns",
  "gentle",
  "direct",
] as const;

export type Slot = z.infer<typeof slot>;
export type Exhibit = z.infer<typeof exhibit>;
export type Request = z.infer<typeof request>;
export type Obstacle = z.infer<typeof obstacleSchema>;
export type Playbook = z.infer<typeof playbookSchema> & { id: PlaybookId };

/** Everything under assets/coach: the part of the coach that is edited without code. */
export interface Library {
  playbooks: Record<PlaybookId, Playbook>;
  obstacles: Obstacle[];
  requests: Record<Request, string[]>;
  replies: Record<z.infer<typeof setRequest>, string[]>;
  questions: Record<z.infer<typeof questionKind>, string[]>;
  prompts: Record<(typeof PROMPTS)[number], string>;
}

const read = (file: string): string => readFileSync(assetPath(`coach/${file}`), "utf8").trim();

function readData<S extends z.ZodType>(file: string, schema: S): z.output<S> {
  try {
    return schema.parse(JSON.parse(read(file)));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`assets/coach/${file} cannot be used: ${cause}`);
  }
}

export function loadLibrary(): Library {
  const playbooks = PLAYBOOKS.map((id) => [
    id,
    { id, ...readData(`playbooks/${id}.json`, playbookSchema) },
  ]);
  return {
    playbooks: Object.fromEntries(playbooks),
    obstacles: readData("obstacles.json", z.array(obstacleSchema)),
    requests: readData("requests.json", z.record(request, lines.min(1))),
    replies: readData("replies.json", z.record(setRequest, lines.min(1))),
    questions: readData("questions.json", z.record(questionKind, lines.min(1))),
    prompts: Object.fromEntries(
      PROMPTS.map((name) => [name, read(`prompts/${name}.md`)]),
    ) as Library["prompts"],
  };
}
