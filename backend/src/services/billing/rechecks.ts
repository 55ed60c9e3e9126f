import type { Context } from "../../context";
import type { Billing } from "./billing";

const EVERY_MS = 5 * 60_000;

/** Rechecks purchases on starting, and again a few minutes after each round ends. */
export function keepRechecking({ settings, hooks, log }: Context, billing: Billing): void {
  if (settings.localMode) return;
  let timer: NodeJS.Timeout | undefined;
  let closed = false;

  async function round(): Promise<void> {
    await billing.recheck(new Date()).catch((err: unknown) => log.error({ err }, "recheck failed"));
    if (!closed) timer = setTimeout(round, EVERY_MS).unref();
  }

  void round();
  hooks.closing.add(() => {
    closed = true;
    clearTimeout(timer);
  });
}
