import * as z from "zod";

import { id, instant } from "../schemas/fields";
import { type Entity, preferencesSchema, profileSchema } from "../schemas/records";
import type { Stored } from "./keys";

const recordKey = z.string().min(1).max(300);

/** Without `key`, the server finds the record by its id. */
export const markerSchema = z.object({
  id: recordKey,
  key: recordKey.optional(),
  deleted: z.literal(true),
  updatedAt: instant.optional(),
});

/** Whatever else a client sends of a profile is the server's own, and is dropped. */
export const profileChangeSchema = preferencesSchema
  .partial()
  .extend(profileSchema.pick({ updatedAt: true, fieldStamps: true }).shape);

/** Where a change comes from. It lets the server tell a retry, a later edit and a conflict apart. */
export const originSchema = z.object({
  device: id,
  /** Rises with each write on that device. 0 carries no edit, and only asks for the record. */
  write: z.int().min(0),
  /** The stamp, in milliseconds, of the server's version that was edited. Null if there was none. */
  base: z.int().nullable(),
  /** Fingerprints of the versions of an entry or note that this change knowingly replaces. */
  discarded: z.array(z.int()).optional(),
  /** The head that a restored backup lacks, if `base` was seen before that restore. */
  lostHead: z.int().optional(),
});

export type Origin = z.infer<typeof originSchema>;
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export interface Change {
  entity: Entity;
  record: Stored;
}

export interface PushedChange {
  entity: Entity;
  record: Stored | ProfileChange;
  origin?: Origin;
}

/** `record` is what the server now holds; `stale` means that another version stands. */
export type ChangeResult =
  | { status: "applied" | "stale"; entity: Entity; id: string; record: Stored }
  | { status: "refused"; entity?: string; id?: string; error: { code: string; message: string } };

export interface PushResponse {
  results: ChangeResult[];
  head: number;
}

export interface PullResponse {
  changes: Change[];
  cursor: number;
  more: boolean;
  /** Names the account's latest commit. Sent back, it shows whether the server still has it. */
  head: number;
}

/** The error code for a head that the server lacks, having been restored from a backup. */
export const SERVER_RESTORED = "server_restored";

/** A CoachMessage marker with this id clears every message written before it. */
export const WHOLE_CHAT = "*";
