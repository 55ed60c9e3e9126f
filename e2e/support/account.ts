import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

export interface AccountOptions {
  subscriber?: boolean;
  /** Any other preference may be given too. */
  aiSharing?: boolean;
  [preference: string]: unknown;
}

const BATCH = 500;

/** An onboarded account made through the public API, as another device of the user's would. */
export async function createAccount(
  url: string,
  { subscriber, ...preferences }: AccountOptions = {},
) {
  const name = `user-${randomUUID().slice(0, 8)}`;
  let token = "";

  async function call(method: string, path: string, body?: unknown) {
    const response = await fetch(url + path, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(!!body && { "content-type": "application/json" }),
      },
      body: body ? JSON.stringify(body) : undefined,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
    return text && JSON.parse(text);
  }

  async function push(entity: string, records: object[]) {
    for (let from = 0; from < records.length; from += BATCH) {
      const changes = records.slice(from, from + BATCH).map((record) => ({ entity, record }));
      const { results } = await call("POST", "/sync", { changes });
      const refused = results.find((result) => result.error);
      if (refused) throw new Error(`${entity} refused: ${refused.error.message}`);
    }
  }

  /** The server's live records of one entity. */
  async function pull(entity: string) {
    const records = [];
    for (let page = { cursor: 0, more: true, changes: [] }; page.more;) {
      page = await call("GET", `/sync?since=${page.cursor}`);
      records.push(
        ...page.changes.filter((change) => change.entity === entity).map(({ record }) => record),
      );
    }
    return records.filter((record) => !record.deleted);
  }

  const session = await call("POST", "/auth/session", {
    provider: "local",
    idToken: name,
    timezone: "Europe/London",
  });
  token = session.token;
  const updatedAt = new Date().toISOString();
  const changed = { onboarded: true, ...preferences };
  const fieldStamps = Object.fromEntries(Object.keys(changed).map((field) => [field, updatedAt]));
  await push("Profile", [{ ...session.profile, ...changed, updatedAt, fieldStamps }]);
  if (subscriber) await call("POST", "/billing/verify", { store: "local", planId: "annual" });
  return { name, token, profileId: session.profile.id, call, push, pull };
}

export type Account = Awaited<ReturnType<typeof createAccount>>;

export async function submitName(page: Page, name: string) {
  await page.getByLabel("Your name").fill(name);
  await page.getByRole("button", { name: "Continue", exact: true }).click();
}

export function todayTitle(page: Page) {
  return page.getByRole("heading", { name: "Today", exact: true, level: 1 });
}

/** Signs in through the screen, and waits for Today. */
export async function signIn(page: Page, { name }: { name: string }) {
  await page.goto("/");
  await submitName(page, name);
  await todayTitle(page).waitFor({ timeout: 60_000 });
}
