import { randomInt } from "node:crypto";
import { homedir } from "node:os";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";

import * as z from "zod";

import { UsageError } from "./errors";
import { type ModelOptions, modelOptionsFrom } from "./model-files";
import { NO_STORES, readStoreSettings, type StoreSettings } from "./store-settings";

const count = z.coerce
  .number("must be a number")
  .int("must be a whole number")
  .min(1, "must be 1 or more");
const portMessage = "must be a number from 0 to 65535";
const folder = z.string().transform((path) => resolve(path.replace(/^~(?=\/|$)/, homedir())));

const environmentSchema = z.object({
  PORT: z.coerce
    .number(portMessage)
    .int(portMessage)
    .min(0, portMessage)
    .max(65535, portMessage)
    .default(8787),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: folder.default(join(homedir(), ".habit-coach")),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  WEB_DIR: folder.default(fileURLToPath(new URL("../../mobile/dist", import.meta.url))),
  LOG_LEVEL: z
    .enum(["silent", "error", "warn", "info"], "must be silent, error, warn or info")
    .optional(),
  LOCAL_MODELS: z.enum(["on", "off"], "must be on or off").optional(),
  LOCAL_MODELS_DIR: folder.optional(),
  COACH_MODEL_URL: z
    .url({ protocol: /^https?$/, error: "must be an http or https address" })
    .optional(),
  COACH_MODEL: z.string().optional(),
  COACH_MODEL_KEY: z.string().optional(),
  COACH_MODEL_CONTEXT: count.min(2048, "must be 2048 or more").optional(),
  COACH_MODEL_TIMEOUT: count.max(3600, "must be 3600 seconds or less").optional(),
  SIGN_INS_PER_HOUR: count.default(30),
  AI_REQUESTS_PER_HOUR: count.default(120),
});

export type Environment = z.infer<typeof environmentSchema>;

export interface Settings {
  /** Local sign-in, pretend purchases and the sample journal. Only `start` turns it on. */
  localMode: boolean;
  /** Set when local mode is open to the network: other devices sign in with it. */
  pairingCode: string | null;
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | null;
  /** The web export to serve, if any. */
  webDir: string | null;
  logLevel: NonNullable<Environment["LOG_LEVEL"]>;
  models: ModelOptions;
  stores: StoreSettings;
  coachModel: {
    url: string;
    model: string;
    key: string | null;
    contextTokens?: number;
    timeoutMs?: number;
  } | null;
  hourlyLimits: { signIn: number; receipt: number; ai: number };
}

function readEnvironment(env: NodeJS.ProcessEnv): Environment {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => `${path.join(".")} ${message}.`);
  throw new UsageError(problems.join("\n"));
}

function coachModelOf(env: Environment): Settings["coachModel"] {
  const { COACH_MODEL_URL: url, COACH_MODEL: model, COACH_MODEL_KEY: key = null } = env;
  const timeoutMs = env.COACH_MODEL_TIMEOUT && env.COACH_MODEL_TIMEOUT * 1000;
  if (url && model) return { url, model, key, contextTokens: env.COACH_MODEL_CONTEXT, timeoutMs };
  if (url || model) throw new UsageError("Set both COACH_MODEL_URL and COACH_MODEL, or neither.");
  return null;
}

function requireStorage({ DATABASE_URL, DATA_DIR }: NodeJS.ProcessEnv): void {
  if (DATABASE_URL?.trim() || DATA_DIR?.trim()) return;
  throw new UsageError("Set DATABASE_URL for PostgreSQL, or DATA_DIR for SQLite.");
}

/** Runs every reader, so that one error names all that is amiss. */
function readAll<T extends unknown[]>(...readers: { [K in keyof T]: () => T[K] }): T {
  const problems: string[] = [];
  const values = readers.map((read) => {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof UsageError)) throw error;
      return problems.push(error.message);
    }
  });
  if (problems.length > 0) throw new UsageError(problems.join("\n"));
  return values as T;
}

export function readSettings(
  variables: NodeJS.ProcessEnv,
  { localMode, network = false }: { localMode: boolean; network?: boolean },
): Settings {
  const [env, , stores] = readAll(
    () => readEnvironment(variables),
    () => localMode || requireStorage(variables),
    () => (localMode ? NO_STORES : readStoreSettings(variables)),
  );
  // HOST is ignored in local mode: some shells export it, and it must not open the server.
  const localHost = network ? "0.0.0.0" : "127.0.0.1";
  return {
    localMode,
    pairingCode: network ? String(randomInt(100_000_000)).padStart(8, "0") : null,
    host: localMode ? localHost : env.HOST,
    port: env.PORT,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL ?? null,
    webDir: localMode ? env.WEB_DIR : null,
    logLevel: env.LOG_LEVEL ?? (localMode ? "warn" : "info"),
    models: modelOptionsFrom({
      LOCAL_MODELS: env.LOCAL_MODELS,
      LOCAL_MODELS_DIR: env.LOCAL_MODELS_DIR,
    }),
    coachModel: coachModelOf(env),
    stores,
    hourlyLimits: {
      signIn: env.SIGN_INS_PER_HOUR,
      receipt: env.SIGN_INS_PER_HOUR,
      ai: env.AI_REQUESTS_PER_HOUR,
    },
  };
}
