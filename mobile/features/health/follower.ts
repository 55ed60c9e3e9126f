import type { Day } from "@habit-coach/core/day";

import { inTurn, onForeground } from "@/features/shell/following";
import { healthStore } from "@/lib/device/health";
import { localValue } from "@/lib/store/local";
import { getRecords } from "@/lib/store/records";
import { markHealthWritten, onRecordsChanged } from "@/lib/store/write";

import { healthConnection } from "./connection";

const SESSION_MS = 3 * 60_000;

/** Nights first completed on this device whose mindful minutes have not been written yet. */
const owed = localValue<Day[]>("mindful-minutes-owed", []);

async function writeSession(night: Day): Promise<void> {
  const reflection = getRecords("Reflection").get(night);
  if (!reflection || reflection.healthWritten || !healthConnection.get()) return;
  const end = new Date(reflection.firstCompletedAt ?? reflection.completedAt);
  const session = { id: reflection.id, start: new Date(end.getTime() - SESSION_MS), end };
  if (await healthStore.writeMindful(session)) await markHealthWritten(night);
}

/** A write that fails stays owed. The store's own id check makes a repeat harmless. */
const settle = inTurn(async () => {
  for (const night of owed.get()) {
    await writeSession(night);
    await owed.update((nights) => nights.filter((other) => other !== night));
  }
});

/** Writes three mindful minutes when a reflection is first completed here. */
export function start(): () => void {
  let before = getRecords("Reflection");

  const stops = [
    onRecordsChanged((changes) => {
      const now = getRecords("Reflection");
      const completed = changes
        .filter(({ entity, origin }) => entity === "Reflection" && origin === "local")
        .map(({ key }) => key)
        .filter((night) => now.has(night) && !before.has(night));
      before = now;
      if (completed.length === 0 || !healthConnection.get()) return;
      owed.update((nights) => [...nights, ...completed]).then(settle, console.warn);
    }),
    onForeground(settle),
  ];
  void settle();
  return () => stops.forEach((stop) => stop());
}
