import type { FastifyInstance } from "fastify";

export interface Packet {
  url: string;
  init: RequestInit;
}

/** Reading this takes no turn of the event loop, which keeps a seeded run repeatable. */
export function answer(status: number, body: string) {
  return { ok: status < 300, status, json: async () => JSON.parse(body) } as Response;
}

/** Hands a request to the real server, without a socket. */
export async function deliver(app: FastifyInstance, { url, init }: Packet) {
  const { statusCode, body } = await app.inject({
    url,
    method: init.method as "GET",
    headers: init.headers as Record<string, string>,
    payload: init.body as string | undefined,
  });
  return answer(statusCode, body);
}

interface InFlight extends Packet {
  /** Set once the server has answered, while the answer is still on its way. */
  response?: Response;
  resolve(response: Response): void;
  reject(error: Error): void;
}

export const FATES = {
  delivered: 10,
  "answer delayed": 3,
  dropped: 1,
  "answer lost": 2,
  "delivered after the sender gave up": 1,
  "delivered twice": 1,
  "503": 1,
  "500 after the commit": 1,
};

/** Requests wait here until the simulation decides what becomes of each. */
export class Network {
  inFlight: InFlight[] = [];
  /** Requests that nobody waits for, which can reach the server at any later time. */
  strays: Packet[] = [];
  onDelivery = (_packet: Packet) => {};

  constructor(private readonly server: () => FastifyInstance) {}

  fetch = (url: string, init: RequestInit) =>
    new Promise<Response>((resolve, reject) => this.inFlight.push({ url, init, resolve, reject }));

  async resolve(index: number, fate: keyof typeof FATES) {
    const [packet] = this.inFlight.splice(index, 1);
    const fail = () => packet.reject(new Error("Network request failed"));
    if (packet.response) return packet.resolve(packet.response);
    if (fate === "503") return packet.resolve(answer(503, "<html>Bad gateway</html>"));
    if (fate === "delivered twice" || fate === "delivered after the sender gave up") {
      this.strays.push(packet);
    }
    if (fate === "dropped" || fate === "delivered after the sender gave up") return fail();

    const response = await this.deliver(packet);
    if (fate === "answer lost") fail();
    else if (fate === "500 after the commit") packet.resolve(answer(500, ""));
    else if (fate === "answer delayed") this.inFlight.push({ ...packet, response });
    else packet.resolve(response);
  }

  async deliverStray(index: number) {
    await this.deliver(this.strays.splice(index, 1)[0]);
  }

  private deliver(packet: Packet) {
    this.onDelivery(packet);
    return deliver(this.server(), packet);
  }
}
