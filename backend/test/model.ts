import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import { setTimeout as sleep } from "node:timers/promises";

export const FIXED_TEXT =
  "Keep the next step small and give it a fixed time. Start with five minutes tomorrow. What would make that easy?";

const LIES = [
  'On 3 Feb you wrote "I adore hang-gliding at dawn".',
  "You have kept your streak going for 947 days.",
  'As Seneca said, "Hustle is the only road to glory".',
  "Your trampolining habit is the strongest of them all.",
];

export interface Behaviour {
  text: string;
  /** Before the first word. */
  delayMs: number;
  /** Between words. */
  pauseMs: number;
  mode: "fixed" | "lying" | "failing" | "overloaded" | "over-context" | "cut-off" | "not-a-model";
}

export interface ModelRequest {
  body: { model: string; messages: { role: string; content: string }[] };
  authorization: string | undefined;
  /** `performance.now()`. */
  receivedAt: number;
  /** Resolves when the connection ends: true if the whole reply had been sent. */
  finished: Promise<boolean>;
}

const REFUSALS = {
  failing: [500, "The model has crashed."],
  overloaded: [503, "The server is busy."],
  "over-context": [400, "The request exceeds the available context size."],
} as const;

async function reply(response: ServerResponse, { text, delayMs, pauseMs, mode }: Behaviour) {
  await sleep(delayMs, null, { ref: false });
  if (mode in REFUSALS) {
    const [status, message] = REFUSALS[mode as keyof typeof REFUSALS];
    response.writeHead(status, { "content-type": "application/json" });
    return response.end(JSON.stringify({ error: { message } }));
  }
  if (mode === "not-a-model")
    return response.writeHead(200, { "content-type": "text/html" }).end("<h1>Hello</h1>");

  response.writeHead(200, { "content-type": "text/event-stream" });
  const send = (choice: object) =>
    response.write(`data: ${JSON.stringify({ choices: [{ index: 0, ...choice }] })}\n\n`);
  for (const content of (mode === "lying" ? LIES.join(" ") : text).match(/\s*\S+/g) ?? []) {
    if (response.destroyed) return;
    send({ delta: { content } });
    if (pauseMs) await sleep(pauseMs);
  }
  if (mode === "cut-off") return response.end();
  send({ delta: {}, finish_reason: "stop" });
  response.end("data: [DONE]\n\n");
}

/** An OpenAI-compatible chat server on the loopback address, for tests. */
export async function startStandInModel(initial: Partial<Behaviour> = {}, port = 0) {
  const defaults: Behaviour = { text: FIXED_TEXT, delayMs: 0, pauseMs: 0, mode: "fixed" };
  let behaviour = { ...defaults, ...initial };
  const requests: ModelRequest[] = [];

  const server = createServer(async (request, response) => {
    const finished = once(response, "close").then(() => response.writableEnded);
    const body = (await json(request).catch(() => null)) as ModelRequest["body"] | null;
    if (!body) return response.writeHead(400).end();
    requests.push({
      body,
      authorization: request.headers.authorization,
      receivedAt: performance.now(),
      finished,
    });
    await reply(response, behaviour);
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;

  return {
    url,
    /** The settings that make a server or command use it. */
    env: { COACH_MODEL_URL: url, COACH_MODEL: "stand-in" },
    requests,
    /** Whatever is not named goes back to its default. */
    set(next: Partial<Behaviour> = {}) {
      behaviour = { ...defaults, ...next };
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), "close");
    },
  };
}
