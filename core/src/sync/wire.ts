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
  /** Fingerprints of the versions of a reflection that this change knowingly replaces. */
  discarded: z.array(z.int()).optional(),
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
}

export interface PullResponse {
  changes: Change[];
  cursor: number;
  more: boolean;
}

/** A CoachMessage marker with this id clears every message written before it. */
export const WHOLE_CHAT = "*";
