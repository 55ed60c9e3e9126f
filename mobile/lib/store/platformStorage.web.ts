import { createStore, entries, promisifyRequest } from "idb-keyval";

import type { Storage } from "./storage";

const REVISION = "revision";

/** Tabs share one database, so a write goes in only on top of the revision that this tab knows. */
export function storageFor(profileId: string): Storage {
  const name = `habit-coach/${profileId}`;
  const database = createStore(name, "rows");
  let channel: BroadcastChannel | undefined;
  let known = 0;

  return {
    async read() {
      const rows = new Map(await entries<string, string>(database));
      known = Number(rows.get(REVISION) ?? 0);
      rows.delete(REVISION);
      return rows;
    },

    write: (changes) =>
      database("readwrite", async (rows) => {
        if (Number((await promisifyRequest(rows.get(REVISION))) ?? 0) !== known) return false;
        try {
          for (const [row, text] of changes) {
            if (text === null) rows.delete(row);
            else rows.put(text, row);
          }
          rows.put(String(known + 1), REVISION);
        } catch (error) {
          rows.transaction.abort();
          throw error;
        }
        await promisifyRequest(rows.transaction);
        channel?.postMessage(known + 1);
        known += 1;
        return true;
      }),

    watch(listener) {
      channel = new BroadcastChannel(name);
      channel.onmessage = listener;
      return () => {
        channel?.close();
        channel = undefined;
      };
    },
  };
}
