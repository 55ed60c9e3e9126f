import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";

export interface MockServer {
  url: string;
  close(): void;
}

const PIECE = /[^]{1,7}/g;

/** An OpenAI-compatible server on loopback. It streams in small pieces that split words and quotations. */
export async function startMockServer(write: (prompt: string) => string): Promise<MockServer> {
  const server = createServer(async (request, response) => {
    const { messages } = (await json(request)) as { messages: { role: string; content: string }[] };
    const prompt = messages.filter(({ role }) => role === "user").map(({ content }) => content);
    const send = (choice: object): boolean =>
      response.write(`data: ${JSON.stringify({ choices: [{ index: 0, ...choice }] })}\n\n`);
    response.writeHead(200, { "content-type": "text/event-stream" });
    for (const content of write(prompt.join("\n")).match(PIECE) ?? []) send({ delta: { content } });
    send({ delta: {}, finish_reason: "stop" });
    response.end("data: [DONE]\n\n");
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    close: () => server.close().closeAllConnections(),
  };
}
