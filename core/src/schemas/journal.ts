import * as z from "zod";

import { blockScheduleSchema, blockSessionSchema } from "./blocking";
import { RECORD_SCHEMAS as records } from "./records";

export const JOURNAL_FORMAT_VERSION = 1;

const listOf = <S extends z.ZodType>(schema: S): z.ZodDefault<z.ZodArray<S>> =>
  z.array(schema).default([]);

/** The export file, and one account's whole history as the coach reads it. */
export const journalSchema = z.object({
  formatVersion: z.literal(JOURNAL_FORMAT_VERSION, "This release reads formatVersion 1."),
  profile: records.Profile,
  collections: listOf(records.Collection),
  habits: listOf(records.Habit),
  habitLogs: listOf(records.HabitLog),
  reflections: listOf(records.Reflection),
  briefs: listOf(records.Brief),
  passageNotes: listOf(records.PassageNote),
  coachMessages: listOf(records.CoachMessage),
  coachNotes: listOf(records.CoachNote),
  plans: listOf(records.Plan),
  patterns: listOf(records.Pattern),
  weeklyRecaps: listOf(records.WeeklyRecap),
  blockSchedules: listOf(blockScheduleSchema.omit({ appSelectionToken: true })),
  blockSessions: listOf(blockSessionSchema),
});

export type Journal = z.infer<typeof journalSchema>;

/** Where each synced entity other than the profile is listed in a journal. */
export const JOURNAL_LISTS = {
  Collection: "collections",
  Habit: "habits",
  HabitLog: "habitLogs",
  Reflection: "reflections",
  Brief: "briefs",
  PassageNote: "passageNotes",
  CoachMessage: "coachMessages",
  CoachNote: "coachNotes",
  Plan: "plans",
  Pattern: "patterns",
  WeeklyRecap: "weeklyRecaps",
} as const;
