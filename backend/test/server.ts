import { randomUUID } from "node:crypto";

import type { Profile } from "@habit-coach/core/schemas/records";

import { buildApp, type Overrides } from "../src/app";
import { updateProfile } from "../src/db/profiles";
import { readSettings, type Settings } from "../src/settings";
import { createTestStorage, type TestStorage } from "./database";

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, otherwise the text. */
  body: any;
  bytes: Buffer;
}

export type Call = (
  method: string,
  path: string,
  body?: unknown,
  headers?: Record<string, string>,
) => Promise<Answer>;

export interface TestUser {
  token: string;
  signOutKey: string;
  profile: Profile;
  call: Call;
}

export interface TestServerOptions {
  env?: Record<string, string>;
  settings?: Partial<Settings>;
  overrides?: Overrides;
  /** Another server's storage, for a restart or a second server. It is left in place on close. */
  storage?: TestStorage;
}

/** A Buffer body is sent as it is; any other as JSON. */
export function caller(url: string, token?: string): Call {
  return async (method, path, body, headers) => {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : (body as Buffer | undefined),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answeredJson = response.headers.get("content-type")?.startsWith("application/json");
    const answer = answeredJson && bytes.length ? JSON.parse(bytes.toString()) : bytes.toString();
    return { status: response.status, headers: response.headers, body: answer, bytes };
  };
}

export async function signInAt(url: string, name: string = randomUUID()): Promise<TestUser> {
  const { status, body } = await caller(url)("POST", "/auth/session", {
    provider: "local",
    idToken: name,
  });
  if (status !== 200) throw new Error(`Sign-in failed: ${JSON.stringify(body)}`);
  return { ...body, call: caller(url, body.token) };
}

/** The real server in local mode, on a free loopback port, with no model weights. */
export async function startTestServer(options: TestServerOptions = {}) {
  const storage = options.storage ?? (await createTestStorage());
  const env = {
    ...storage.env,
    LOG_LEVEL: "error",
    LOCAL_MODELS: "off",
    ...options.env,
  };
  const settings = { ...readSettings(env, { localMode: true }), webDir: null, ...options.settings };
  const app = await buildApp(settings, options.overrides);
  const url = await app.listen({ host: "127.0.0.1", port: Number(options.env?.PORT ?? 0) });

  return {
    app,
    url,
    storage,
    context: app.context,
    /** Without a token. */
    call: caller(url),
    /** `profile` sets fields directly, such as `{tier: "subscriber", aiSharing: true}`. */
    async signIn(name?: string, profile?: Partial<Profile>): Promise<TestUser> {
      const user = await signInAt(url, name);
      if (!profile) return user;
      const change = (stored: Profile) => ({ ...stored, ...profile });
      return { ...user, profile: await updateProfile(app.context.db, user.profile.id, change) };
    },
    async close() {
      await app.close();
      if (!options.storage) await storage.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
