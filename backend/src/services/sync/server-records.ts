import { RECORD_SCHEMAS, type RecordOf } from "@habit-coach/core/schemas/records";
import { keyOf, type ListedEntity, liveOnly, type Stored } from "@habit-coach/core/sync/keys";

import type { Context } from "../../context";
import { overwrite, withoutDeletedSources } from "./cascade";
import { changeAccount } from "./group-commit";

/**
 * Stores a record that the server wrote, for every device to pull, and returns it with its stamp.
 * Returns null, storing nothing, if an entry that it cites or the message that it answers has been
 * deleted meanwhile. A chat message is written once: an id that is taken gives what it holds.
 */
export function saveServerRecord<E extends ListedEntity>(
  context: Context,
  profileId: string,
  entity: E,
  fields: RecordOf<E>,
): Promise<RecordOf<E> | null> {
  const record = RECORD_SCHEMAS[entity].parse({ ...fields, profileId }) as RecordOf<ListedEntity>;
  const key = keyOf(entity, record);

  return changeAccount(context, profileId, [{ entity, key }], async (account) => {
    const stored = async (): Promise<Stored<E> | undefined> =>
      (await account.get(entity, key))?.record as Stored<E> | undefined;
    const held = await stored();
    if (entity === "CoachMessage" && held) return liveOnly(held) ?? null;
    if ((await withoutDeletedSources(account, entity, record)) !== record) return null;
    const id = liveOnly(held)?.id ?? record.id;
    await overwrite(account, { entity, key, record: { ...record, id } }, Date.now());
    return liveOnly(await stored()) ?? null;
  });
}
