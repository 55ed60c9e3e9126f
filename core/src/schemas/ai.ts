import * as z from "zod";

import { PLAYBOOKS, type SafetyLevel } from "../coaching";
import { LIMITS } from "../limits";
import { day, id, instant, localTime, text } from "./fields";
import { type CoachMessage, habitSchema, type PlanOffer, reflectionSchema } from "./records";

const context = {
  /** The user's wall clock. Without it, the server goes by the profile's time zone. */
  now: localTime.optional(),
  /** ISO 3166 country code, for help lines. */
  region: z.string().max(3).nullish(),
  reflections: z.array(reflectionSchema).max(LIMITS.recentReflections).optional(),
};

export const habitStatsSchema = z.object({
  id,
  /** Needed only for a habit that has not been synced. */
  name: habitSchema.shape.name.optional(),
  kind: habitSchema.shape.kind.optional(),
  currentStreak: z.int().min(0),
  bestStreak: z.int().min(0),
});

export const coachRequestSchema = z.object({
  ...context,
  /** Sending the same id again returns the same reply, so a retry never doubles it. */
  messageId: id.optional(),
  text: text(LIMITS.chatMessage).regex(/\S/, "Write a message first."),
  createdAt: instant.optional(),
  /** Starts a guided conversation, or with "none" leaves the one under way. */
  playbook: z.enum([...PLAYBOOKS, "none"]).optional(),
  habitStats: z.array(habitStatsSchema).max(LIMITS.habits).optional(),
});

export const briefRequestSchema = z.object({ ...context, date: day });
export const recapRequestSchema = z.object({ ...context, weekStart: day });
export const patternsRequestSchema = z.object(context);
export const reportRequestSchema = z.object({ messageId: id, reason: text(1000).optional() });

export type HabitStats = z.infer<typeof habitStatsSchema>;
export type CoachRequest = z.infer<typeof coachRequestSchema>;
export type BriefRequest = z.infer<typeof briefRequestSchema>;
export type RecapRequest = z.infer<typeof recapRequestSchema>;

export interface Reply {
  text: string;
  /** Ids of the reflections that are the evidence for `text`. */
  citations: string[];
  passageId: number | null;
  safety: SafetyLevel;
  plan: PlanOffer | null;
  writer: "model" | "built-in";
}

/** The JSON answer of `POST /ai/coach`: the reply, and the synced record that holds it. */
export interface CoachAnswer extends Reply {
  message: CoachMessage;
}

/** One line of `POST /ai/coach` under `Accept: application/x-ndjson`. */
export type CoachEvent =
  /** `text` carries its own leading space or line break. */
  | { type: "sentence"; text: string }
  | { type: "done"; answer: CoachAnswer }
  | { type: "error"; error: { code: string; message: string } };
