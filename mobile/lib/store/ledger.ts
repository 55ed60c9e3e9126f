import type { Entity } from "@habit-coach/core/schemas/records";
import type { Marker } from "@habit-coach/core/sync/keys";
import type { Origin } from "@habit-coach/core/sync/wire";

export const LEDGER_ROW = "ledger";
const DEVICE_FORMAT = 1;

/** A record that the server has yet to confirm. For the profile, `key` is one preference. */
export interface QueueMark extends Omit<Origin, "device"> {
  entity: Entity;
  key: string;
  /** Changes whenever an answer to an earlier push of this mark would be out of date. */
  revision: number;
  /** The delete that this record was written after, which the server must see first. */
  deletion?: { marker: Marker; write: number };
  /** Fingerprints of the conflict copies that were made here, which the server lacks. */
  copied?: number[];
  /** Why the server would not take it. */
  refusal?: string;
}

/** Where this device stands with the server. */
export interface Ledger {
  format: number;
  device: string;
  /** The source of write numbers and revisions. */
  counter: number;
  cursor: number;
  /** The latest commit that the server has told of. It outlives a sign-out, as the queue does. */
  head?: number;
  /** Whether the first pull has reached the end. */
  restored: boolean;
  /** Set at sign-out, so that no answer still on its way, in any tab, stores synced text again. */
  signedOut?: boolean;
  /** By `markId`, oldest first. */
  queue: Record<string, QueueMark>;
}

export function markId(entity: Entity, key: string): string {
  return `${entity}/${key}`;
}

export function newLedger(device: string): Ledger {
  return { format: DEVICE_FORMAT, device, counter: 0, cursor: 0, restored: false, queue: {} };
}

export function parseLedger(text: string): Ledger {
  const ledger: Ledger = JSON.parse(text);
  if (ledger.format !== DEVICE_FORMAT) {
    throw new Error("This data was stored by a newer release. Update the app to open it.");
  }
  return ledger;
}
