import { randomBytes } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import pg from "pg";

export interface TestStorage {
  /** The variables that point a server at it. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  remove(): Promise<void>;
}

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and, when TEST_DATABASE_URL is set, an empty PostgreSQL database. */
export async function createTestStorage(
  clusterUrl = process.env.TEST_DATABASE_URL,
): Promise<TestStorage> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "habit-coach-"));
  const removeFolder = async () => rmSync(DATA_DIR, { recursive: true, force: true });
  if (!clusterUrl) return { env: { DATA_DIR }, remove: removeFolder };

  const name = `test_${randomBytes(8).toString("hex")}`;
  await administer(clusterUrl, `create database ${name}`);
  const url = new URL(clusterUrl);
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    remove: () => administer(clusterUrl, `drop database ${name} with (force)`).then(removeFolder),
  };
}
