import { setImmediate as nextTurn } from "node:timers/promises";

import type { Entity } from "@habit-coach/core/schemas/records";

import type { Context } from "../../context";
import { isSqlite } from "../../db/dialect";
import { LockedAccount } from "./locked-account";

/** The records that a piece of work is known to need. */
export type Needs = readonly { entity: Entity; key: string }[];

interface Job {
  profileId: string;
  needs: Needs;
  work(account: LockedAccount): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

// A group stops growing here, so that a large push does not keep small ones waiting long.
const RECORDS_PER_GROUP = 500;

const lanesOf = new WeakMap<Context, Map<string, Job[]>>();

function groupBy<T, K>(items: readonly T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item)) ?? [];
    group.push(item);
    groups.set(keyOf(item), group);
  }
  return groups;
}

async function commit({ db, hooks, log }: Context, jobs: Job[]): Promise<void> {
  const results = new Map<Job, unknown>();
  const accounts: LockedAccount[] = [];
  await db.transaction().execute(async (transaction) => {
    for (const [profileId, own] of groupBy(jobs, (job) => job.profileId)) {
      const needs = own.flatMap((job) => job.needs);
      const account = await LockedAccount.lock(transaction, profileId, needs.length);
      for (const [entity, wanted] of groupBy(needs, (need) => need.entity)) {
        await account.preload(
          entity,
          wanted.map(({ key }) => key),
        );
      }
      for (const job of own) results.set(job, await job.work(account));
      await account.flush();
      accounts.push(account);
    }
  });
  for (const { profile, changedEntities: entities } of accounts) {
    if (entities.size === 0) continue;
    await hooks.recordsChanged
      .run({ profileId: profile.id, entities })
      .catch((err: unknown) => log.error({ err }, "follow-up to a commit failed"));
  }
  for (const [job, result] of results) job.resolve(result);
}

/** After a failure each job is tried alone, so that only the one at fault fails. */
async function commitOrSplit(context: Context, jobs: Job[]): Promise<void> {
  try {
    await commit(context, jobs);
  } catch (error) {
    if (jobs.length === 1) return jobs[0]?.reject(error);
    for (const job of jobs) await commitOrSplit(context, [job]);
  }
}

function takeGroup(queue: Job[]): Job[] {
  let records = 0;
  const overflow = queue.findIndex(
    ({ needs }, index) => (records += needs.length) > RECORDS_PER_GROUP && index > 0,
  );
  return queue.splice(0, overflow < 0 ? queue.length : overflow);
}

/**
 * Runs `work` under the account's lock, and resolves once it is durable. Work that arrives together
 * shares one transaction, and so one wait for the disk. It may run twice, so it must have no
 * effect outside the transaction.
 */
export function changeAccount<T>(
  context: Context,
  profileId: string,
  needs: Needs,
  work: (account: LockedAccount) => Promise<T>,
): Promise<T> {
  const lanes = lanesOf.get(context) ?? new Map<string, Job[]>();
  lanesOf.set(context, lanes);
  // SQLite has one writer for everyone. On PostgreSQL, accounts need not wait for each other.
  const lane = isSqlite(context.db) ? "" : profileId;

  async function drain(queue: Job[]): Promise<void> {
    lanes.set(lane, queue);
    while (queue.length > 0) {
      await nextTurn();
      await commitOrSplit(context, takeGroup(queue));
    }
    lanes.delete(lane);
  }

  return new Promise<T>((resolve, reject) => {
    const job: Job = { profileId, needs, work, resolve, reject };
    const queue = lanes.get(lane);
    if (queue) queue.push(job);
    else void drain([job]);
  });
}
