import type { Generated } from "kysely";

/** Every table. Columns are text, integers or bytes, which both databases return alike. */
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
  };
  /** `profile_id` turns null when the account is deleted, so that its tokens can say so. */
  sessions: { token_hash: string; profile_id: string | null; created_at: string };
  rate_limits: { key: string; hour: number; used: number };
  photos: { profile_id: string; name: string; bytes: Buffer; uploaded_at: string };
  recap_audio: { profile_id: string; week_start: string; text_hash: string; bytes: Buffer };
}
