import { afterAll, expect, test } from "vitest";

import { reflection } from "../../../e2e/support/records";
import { fakeModels } from "../../test/embeddings";
import { startTestServer } from "../../test/server";
import { openSearch } from "./search";

const server = await startTestServer();
afterAll(() => server.close());

const open = (models = fakeModels()) => openSearch(server.context, async () => models);
const NIGHTS = [
  reflection("2026-03-01", { win: "Ran by the canal." }),
  reflection("2026-03-02", { win: "Baked bread." }),
];
const ENTRIES = NIGHTS.map(({ id, date, win }) => ({ id, date, text: win }));

const push = (user, records) =>
  user.call("POST", "/sync", {
    changes: records.map((record) => ({ entity: "Reflection", record })),
  });

async function writer() {
  const user = await server.signIn();
  await push(user, NIGHTS);
  return user;
}

async function storedIds({ profile }) {
  const rows = await server.context.db
    .selectFrom("entry_vectors")
    .select("entry_id")
    .where("profile_id", "=", profile.id)
    .orderBy("entry_id")
    .execute();
  return rows.map(({ entry_id }) => entry_id);
}

test("stored vectors give the same answer after a restart, without being made again", async () => {
  const { profile } = await writer();
  const ask = ({ search }) =>
    search.find(profile.id, ENTRIES, "bread", { limit: 2, today: "2026-03-03" });
  const before = await ask(await open());

  const models = fakeModels();
  expect(await ask(await open(models))).toEqual(before);
  expect(models.embedded).toEqual(["bread"]);
});

test("vectors go with their entry, and with the account", async () => {
  const [user, other] = [await writer(), await writer()];
  const { search } = await open();
  await search.warm(user.profile.id, ENTRIES);
  await search.warm(other.profile.id, ENTRIES);

  await push(user, [{ id: NIGHTS[0].id, deleted: true }]);
  expect(await storedIds(user)).toEqual([NIGHTS[1].id]);
  await user.call("DELETE", "/account");
  expect(await storedIds(user)).toEqual([]);
  expect(await storedIds(other)).toHaveLength(2);
});

test("an entry deleted before its vectors are ready gets none", async () => {
  const user = await writer();
  const { search } = await open();
  await push(user, [{ id: NIGHTS[0].id, deleted: true }]);
  await search.warm(user.profile.id, ENTRIES);
  expect(await storedIds(user)).toEqual([NIGHTS[1].id]);
});
