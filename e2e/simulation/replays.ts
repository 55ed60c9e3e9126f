import type { Packet } from "./network";
import { TOKENS } from "./user";

/**
 * Finds the writes that reach the server both before a restore and after it, their answer having
 * been lost. The server has forgotten the first time, so it cannot know them for repeats.
 */
export class Replays {
  readonly tokens = new Set<string>();
  restored = false;
  private readonly before = new Set<string>();

  hear({ init }: Packet) {
    for (const { entity, record, origin } of JSON.parse(String(init.body ?? "{}")).changes ?? []) {
      if (record.deleted || origin.write === 0) continue;
      for (const token of TOKENS[entity]?.(record) ?? []) {
        if (!this.restored) this.before.add(token);
        else if (this.before.has(token)) this.tokens.add(token);
      }
    }
  }
}
