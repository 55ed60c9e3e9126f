import { SERVER_RESTORED } from "@habit-coach/core/sync/wire";

import { holdsCommit } from "../../db/commits";
import type { Database } from "../../db/database";
import { type RawChange, selectChanges, selectHead } from "../../db/records";
import { ApiError } from "../../errors";

export interface Page {
  changes: RawChange[];
  cursor: number;
  more: boolean;
  head: number;
}

// Small enough to arrive within the app's timeout on a slow connection.
const PAGE_CHARACTERS = 500_000;
const ROWS_PER_QUERY = 500;

/** Refuses a client whose cursor and versions come from a history that the server has lost. */
export async function requireCommit(db: Database, profileId: string, head?: number): Promise<void> {
  if (await holdsCommit(db, profileId, head)) return;
  const message = "The server was restored from a backup. Pull from 0, and send what it lacks.";
  throw new ApiError(409, SERVER_RESTORED, message);
}

/**
 * An account's writes commit in sequence order, so nothing can later appear at or below the
 * latest number read here. A record that changes meanwhile moves above it, into the next page.
 */
export async function pullPage(
  db: Database,
  profileId: string,
  since: number,
  limit: number = Infinity,
): Promise<Page> {
  const { profile, lastSeq, head } = await selectHead(db, profileId);
  // A cursor from beyond the end was given out before the database was restored from a backup.
  const start = since > lastSeq ? 0 : since;
  const changes: RawChange[] = [];
  let cursor = start;
  let characters = 0;
  const isFull = (): boolean => characters >= PAGE_CHARACTERS || changes.length >= limit;

  while (cursor < lastSeq && !isFull()) {
    const wanted = Math.min(ROWS_PER_QUERY, limit - changes.length);
    const range = { after: cursor, upTo: lastSeq, limit: wanted };
    const rows = await selectChanges(db, profileId, range);
    let taken = 0;
    for (const row of rows) {
      if (isFull()) break;
      changes.push(row);
      characters += row.body.length;
      cursor = row.seq;
      taken++;
    }
    if (taken === rows.length && taken < wanted) cursor = lastSeq;
  }
  if (profile.seq > start && profile.seq <= cursor) changes.unshift(profile);
  return { changes, cursor, more: cursor < lastSeq, head };
}

/** Records are stored as JSON, so they are sent without being parsed. */
export function pageAsJson({ changes, cursor, more, head }: Page): string {
  const list = changes.map(({ entity, body }) => `{"entity":"${entity}","record":${body}}`);
  return `{"changes":[${list.join(",")}],"cursor":${cursor},"more":${more},"head":${head}}`;
}
