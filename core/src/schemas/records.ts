import * as z from "zod";

import { OUTCOMES, PLAYBOOKS, SAFETY_LEVELS } from "../coaching";
import { LIMITS } from "../limits";
import { clockTime, day, id, instant, name, text, weekdays } from "./fields";

// The owner always comes from the session, so `profileId` is optional on input.
const owned = { id, profileId: id.optional() };
const stamped = { ...owned, updatedAt: instant.optional() };

const aiStatus = z.enum(["pending", "ready", "failed"]);
const writer = z.enum(["model", "built-in"]);
const safety = z.enum(SAFETY_LEVELS);
const fileName = z.string().max(300);

const score = z.int("Choose a score from 1 to 10.").min(1).max(10);

/** The part of a profile that its owner may change. */
export const preferencesSchema = z.object({
  reminderTime: clockTime,
  autoAdjustReminder: z.boolean(),
  healthConnected: z.boolean(),
  appLock: z.boolean(),
  aiSharing: z.boolean(),
  timezone: z.string().max(100),
  onboarded: z.boolean().optional(),
  coachTone: z.enum(["gentle", "direct"]).optional(),
  /** Unset until the first photo asks. */
  photoBackup: z.boolean().optional(),
  recapPhotos: z.boolean().optional(),
});

export const profileSchema = preferencesSchema.extend({
  id,
  authUid: z.string(),
  createdAt: instant,
  tier: z.enum(["free", "subscriber"]),
  trialEndsAt: instant.nullish(),
  paidThrough: instant.nullish(),
  autoRenews: z.boolean().nullish(),
  updatedAt: instant.optional(),
  /** When each preference last changed: a profile merges field by field. */
  fieldStamps: z.partialRecord(preferencesSchema.keyof(), instant).optional(),
});

export const collectionSchema = z.object({
  ...stamped,
  name: name(LIMITS.collectionName),
  order: z.int(),
});

const targetMessage = `Choose a target from 1 to ${LIMITS.habitTarget}.`;
const habitTerms = {
  scheduleDays: weekdays,
  targetCount: z.int(targetMessage).min(1, targetMessage).max(LIMITS.habitTarget, targetMessage),
  archived: z.boolean(),
};

export const habitSchema = z.object({
  ...stamped,
  ...habitTerms,
  collectionId: id.nullish(),
  name: name(LIMITS.habitName),
  kind: z.enum(["do", "dont"]),
  createdAt: instant,
  /** The day of `createdAt` where the user was, so that travel cannot move it. */
  createdOn: day.optional(),
  /** Oldest first. Each applied to the days before its `until`. */
  earlierTerms: z
    .array(z.object({ ...habitTerms, until: day }))
    .max(2000)
    .optional(),
});

const habitLogSchema = z.object({
  id: z.string().min(1).max(300),
  habitId: id,
  date: day,
  count: z.int().min(0).max(1000),
  slipped: z.boolean(),
  loggedAt: instant,
});

const answers = { score, win: text(), lesson: text(), goal: text() };

export const reflectionSchema = z.object({
  ...owned,
  ...answers,
  date: day,
  photoPath: fileName.nullish(),
  voiceUsed: z.boolean(),
  completedAt: instant,
  healthWritten: z.boolean(),
  /** `completedAt` moves with each edit; this does not. */
  firstCompletedAt: instant.optional(),
  /** How the goal set on the night before went. */
  goalOutcome: z.enum(OUTCOMES).nullish(),
  /** Versions that lost a conflict between two devices. */
  conflictCopies: z
    .array(z.object({ ...answers, completedAt: instant, photoPath: fileName.nullish() }))
    .optional(),
});

export const briefSchema = z.object({
  ...stamped,
  date: day,
  /** Null in the generic brief. */
  reflectionId: id.nullish(),
  focus: text(),
  actions: z.array(text()).max(3),
  passageId: z.int().nullish(),
  status: aiStatus,
  /** The `completedAt` of the reflection it was written from: an edit renews the brief. */
  reflectionCompletedAt: instant.optional(),
  citations: z.array(id).optional(),
  safety: safety.optional(),
  writer: writer.optional(),
});

export const passageNoteSchema = z.object({
  ...stamped,
  passageId: z.int(),
  date: day,
  text: text(),
  /** Versions that lost a conflict between two devices. */
  conflictCopies: z.array(z.object({ text: text() })).optional(),
});

/** "If `cue`, then `action`", to be asked about on `checkOn`. */
export const planOfferSchema = z.object({ cue: text(300), action: text(300), checkOn: day });

const planSchema = z.object({
  ...stamped,
  ...planOfferSchema.shape,
  createdOn: day,
  outcome: z.enum(OUTCOMES).nullish(),
  /** The coach message that offered it. */
  messageId: id.nullish(),
});

export const coachMessageSchema = z.object({
  ...stamped,
  role: z.enum(["user", "coach"]),
  text: text(),
  createdAt: instant,
  /** The user's day when it was sent. */
  date: day.optional(),
  /** On a coach message: the user message that it answers. */
  replyTo: id.optional(),
  citations: z.array(id).optional(),
  passageId: z.int().nullish(),
  plan: planOfferSchema.nullish(),
  safety: safety.optional(),
  writer: writer.optional(),
  /** Where the guided conversation stands after this message. */
  playbook: z.object({ id: z.enum(PLAYBOOKS), stage: z.int().min(0) }).nullish(),
  /** On a supportive reply: what it responds to, so that the next replies stay careful. */
  concern: z
    .object({
      level: z.enum(["care", "crisis"]),
      topic: z.string().max(40).nullable(),
      raisedOn: day,
      /** Set once the user has said that they are safe: when each entry then flagged was saved. */
      eased: z.array(instant).max(31).optional(),
    })
    .nullish(),
});

/** An aim or a constraint that the user wants the coach to keep in mind. */
export const coachNoteSchema = z.object({ ...stamped, text: text(500), createdAt: instant });

const patternSchema = z.object({
  ...stamped,
  habitId: id,
  direction: z.enum(["best", "worst"]),
  lift: z.number(),
  sampleDays: z.int().min(0),
  computedAt: instant,
  firm: z.boolean().optional(),
});

export const weeklyRecapSchema = z.object({
  ...stamped,
  weekStart: day,
  text: text(),
  audioPath: fileName.nullish(),
  status: aiStatus,
  citations: z.array(id).optional(),
  safety: safety.optional(),
  writer: writer.optional(),
});

export const RECORD_SCHEMAS = {
  Profile: profileSchema,
  Collection: collectionSchema,
  Habit: habitSchema,
  HabitLog: habitLogSchema,
  Reflection: reflectionSchema,
  Brief: briefSchema,
  PassageNote: passageNoteSchema,
  CoachMessage: coachMessageSchema,
  CoachNote: coachNoteSchema,
  Plan: planSchema,
  Pattern: patternSchema,
  WeeklyRecap: weeklyRecapSchema,
} as const;

export type Entity = keyof typeof RECORD_SCHEMAS;
export type RecordOf<E extends Entity> = z.infer<(typeof RECORD_SCHEMAS)[E]>;

export type Preferences = z.infer<typeof preferencesSchema>;
export type PlanOffer = z.infer<typeof planOfferSchema>;
export type Profile = RecordOf<"Profile">;
export type Collection = RecordOf<"Collection">;
export type Habit = RecordOf<"Habit">;
export type HabitLog = RecordOf<"HabitLog">;
export type Reflection = RecordOf<"Reflection">;
export type Brief = RecordOf<"Brief">;
export type PassageNote = RecordOf<"PassageNote">;
export type CoachMessage = RecordOf<"CoachMessage">;
export type CoachNote = RecordOf<"CoachNote">;
export type Plan = RecordOf<"Plan">;
export type Pattern = RecordOf<"Pattern">;
export type WeeklyRecap = RecordOf<"WeeklyRecap">;
