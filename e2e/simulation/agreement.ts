import { RECORD_SCHEMAS } from "@habit-coach/core/schemas/records";
import { isMarker, keyOf } from "@habit-coach/core/sync/keys";
import { expect } from "vitest";

import type { Database } from "../../backend/src/db/database";
import { pullPage } from "../../backend/src/services/sync/pull";
import type { Phone } from "./phone";
import { TOKENS } from "./user";

/** Checks that every phone holds what the server does, and returns the tokens of each record. */
export async function agreedTokens(
  db: Database,
  profileId: string,
  phones: Phone[],
  mindful: Set<string>,
) {
  const { changes, more } = await pullPage(db, profileId, 0);
  expect(more).toBe(false);
  const live = changes
    .map(({ entity, body }) => ({ entity, record: JSON.parse(body) }))
    .filter(({ record }) => !isMarker(record));
  const onServer = (entity: any) =>
    new Map(
      live.filter((c) => c.entity === entity).map(({ record }) => [keyOf(entity, record), record]),
    );

  for (const phone of phones) {
    expect(phone.status, phone.name).toMatchObject({ unsent: 0, error: null });
    for (const entity of Object.keys(RECORD_SCHEMAS) as any[]) {
      expect(phone.store.views.records(entity), `${entity} on ${phone.name}`).toEqual(
        onServer(entity),
      );
    }
  }
  const nights = onServer("Reflection");
  for (const date of mindful) expect(nights.get(date).healthWritten).toBe(true);
  for (const { record } of live) {
    const ids = [...nights.values()].map(({ id }) => id);
    for (const cited of record.citations ?? []) expect(ids).toContain(cited);
    if (record.habitId) expect([...onServer("Habit").keys()]).toContain(record.habitId);
  }
  return new Map(
    live.map(({ entity, record }) => [
      `${entity}/${keyOf(entity, record)}`,
      TOKENS[entity]?.(record) ?? [],
    ]),
  );
}
