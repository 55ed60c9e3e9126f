import type { Generated } from "kysely";

import type { PurchaseRow } from "./purchases";

/** Every table. Columns are text, numbers or bytes, which both databases return alike. */
export interface Tables {
  profiles: {
    id: string;
    auth_uid: string;
    /** The Profile record, as JSON. */
    body: string;
    /** The account's sequence number at which `body` last changed. */
    seq: Generated<number>;
    /** The account's latest sequence number. */
    last_seq: Generated<number>;
    /** When `last_seq` last rose, in milliseconds. It never repeats. */
    head: Generated<number>;
  };
  /** Every head that an account has had. */
  commits: { profile_id: string; head: number };
  /** One row, from which profile ids are derived. */
  id_secret: { secret: string };
  /** The hash of each deleted account's id. */
  retired_ids: { hash: string };
  /** `profile_id` turns null when the account is deleted, so that its tokens can say so. */
  sessions: { token_hash: string; profile_id: string | null; created_at: string };
  purchases: PurchaseRow;
  apple_grants: { profile_id: string; refresh_token: string };
  /** One row for each key. `key` and `id` are escaped as in JSON, since PostgreSQL refuses NUL. */
  records: {
    profile_id: string;
    entity: string;
    key: string;
    id: string;
    seq: number;
    /** 1 when `body` is a delete marker. */
    deleted: number;
    body: string;
    lineage: string;
  };
  entry_vectors: { profile_id: string; entry_id: string; hash: string; bytes: Buffer };
  /** `body` is a Report, as JSON. */
  reports: { profile_id: string; message_id: string; body: string };
  rate_limits: { key: string; hour: number; used: number };
  photos: { profile_id: string; name: string; bytes: Buffer; uploaded_at: string };
  recap_audio: { profile_id: string; week_start: string; text_hash: string; bytes: Buffer };
}
