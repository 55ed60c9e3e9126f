import { sql } from "kysely";

import type { Context } from "../context";
import { ApiError } from "../errors";
import type { Settings } from "../settings";
import { sha256 } from "./sessions";

type Limited = keyof Settings["hourlyLimits"];

const MS_PER_HOUR = 3_600_000;
const WORDING: Record<Limited, string> = {
  signIn: "sign-ins",
  receipt: "purchase checks",
  ai: "coach requests",
};

/**
 * Counts one use in this clock hour, and refuses past the limit. The count goes by the sign-in
 * identity, so deleting the account does not reset it, and is in the database for all processes.
 */
export async function spendAllowance(
  { db, settings }: Context,
  kind: Limited,
  authUid: string,
): Promise<void> {
  const now = Date.now();
  const hour = Math.floor(now / MS_PER_HOUR);
  const { used } = await db
    .insertInto("rate_limits")
    .values({ key: sha256(`${kind} ${hour} ${authUid}`), hour, used: 1 })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({ used: sql`rate_limits.used + 1` }),
    )
    .returning("used")
    .executeTakeFirstOrThrow();
  if (used === 1) await db.deleteFrom("rate_limits").where("hour", "<", hour).execute();

  const limit = settings.hourlyLimits[kind];
  if (used <= limit) return;
  const seconds = Math.ceil(((hour + 1) * MS_PER_HOUR - now) / 1000);
  const message = `The limit is ${limit} ${WORDING[kind]} an hour. Try again in ${Math.ceil(seconds / 60)} min.`;
  throw new ApiError(429, "rate_limited", message, seconds);
}
