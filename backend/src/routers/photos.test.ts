import { LIMITS } from "@habit-coach/core/limits";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { reflection } from "../../../e2e/support/records";
import { jpeg, push, upload } from "../../test/account-data";
import { startTestServer, type TestServer, type TestUser } from "../../test/server";

const night = reflection("2025-03-01", { photoPath: "a.jpg" });
const later = { completedAt: "2025-03-02T08:00:00.000Z" };
let server: TestServer;
let user: TestUser;
const names = async () => (await user.call("GET", "/photos")).body.names;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await server.signIn(undefined, { photoBackup: true });
  await push(user, "Reflection", night);
  await upload(user, "a.jpg", jpeg("first"));
});
afterAll(() => server.close());

test("a photo of the largest size comes back whole, and one byte more is refused", async () => {
  const largest = jpeg(Buffer.alloc(LIMITS.photoBytes - 3, 7));
  expect((await upload(user, "a.jpg", largest)).status).toBe(204);

  const refused = await server.app.inject({
    method: "PUT",
    url: "/photos/a.jpg",
    headers: { authorization: `Bearer ${user.token}`, "content-type": "image/jpeg" },
    payload: jpeg(Buffer.alloc(LIMITS.photoBytes - 2)),
  });
  expect(refused.json().error).toEqual({
    code: "too_large",
    message: expect.stringContaining("5 MB"),
  });

  const { bytes, headers } = await user.call("GET", "/photos/a.jpg");
  expect(bytes.equals(largest)).toBe(true);
  expect(headers.get("content-type")).toBe("image/jpeg");
});

test.each([
  ["a.jpg", Buffer.from("<html>"), "image/jpeg", 415],
  ["a.jpg", Buffer.alloc(0), "image/jpeg", 415],
  ["a.jpg", jpeg("x"), "image/png", 415],
  ["a.jpg", Buffer.from("{}"), "application/json", 400],
  ["..%2Fa.jpg", jpeg("x"), "image/jpeg", 400],
  ["unused.jpg", jpeg("x"), "image/jpeg", 409],
])("upload %# is refused, and the backup stands", async (name, bytes, type, status) => {
  expect((await upload(user, name, bytes, type)).status).toBe(status);
  expect(await names()).toEqual(["a.jpg"]);
  expect((await user.call("GET", "/photos/a.jpg")).bytes).toEqual(jpeg("first"));
});

test.each([
  ["its reflection is deleted", "Reflection", { id: night.id, deleted: true }],
  ["it is taken off its reflection", "Reflection", { ...night, ...later, photoPath: null }],
  ["it is replaced", "Reflection", { ...night, ...later, photoPath: "b.jpg" }],
  ["backup is turned off", "Profile", { photoBackup: false }],
])(
  "a photo goes when %s, and a late upload does not bring it back",
  async (_when, entity, record) => {
    await push(user, entity, record);
    expect((await upload(user, "a.jpg", jpeg("late"))).status).toBe(409);
    expect(await names()).toEqual([]);
  },
);

test("a photo outlasts other edits, and another night that shared it", async () => {
  const other = reflection("2025-03-02", { photoPath: "a.jpg" });
  await push(user, "Reflection", { ...night, ...later, win: "Edited" }, other);
  await push(user, "Reflection", { id: other.id, deleted: true });
  await push(user, "Profile", { reminderTime: "22:00" });
  expect(await names()).toEqual(["a.jpg"]);

  expect((await user.call("DELETE", "/photos/a.jpg")).status).toBe(204);
  expect((await user.call("GET", "/photos/a.jpg")).body.error.code).toBe("not_found");
});

test("the photo of a version that loses a conflict is kept, and goes with the entry", async () => {
  await push(user, "Reflection", {
    ...night,
    ...later,
    id: "other",
    win: "Mine",
    photoPath: "b.jpg",
  });
  await upload(user, "b.jpg", jpeg("second"));
  expect(await names()).toEqual(["a.jpg", "b.jpg"]);
  await push(user, "Reflection", { id: night.id, deleted: true });
  expect(await names()).toEqual([]);
});

test("nothing is backed up until the user has agreed", async () => {
  const undecided = await server.signIn();
  await push(undecided, "Reflection", night);
  expect((await upload(undecided, "a.jpg", jpeg("x"))).body.error.code).toBe("photo_backup_off");
});
