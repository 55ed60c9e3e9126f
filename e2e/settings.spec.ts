import { readFile } from "node:fs/promises";

import { journalSchema } from "@habit-coach/core/schemas/journal";

import { signIn, submitName, todayTitle } from "./support/account";
import { button, expect, expectAccessible, goOffline, test } from "./support/fixtures";
import { habit, reflection } from "./support/records";

const DAY = "2026-03-02";

async function accountWithData(newAccount) {
  const account = await newAccount();
  await account.push("Habit", [habit("Read", DAY), habit("Snacks", DAY, { kind: "dont" })]);
  await account.push("Reflection", [reflection(DAY, { score: 7, win: "Ran 🏃\nfar" })]);
  return account;
}

test("onboarding keeps its choices, and is not shown again", async ({ page }) => {
  const name = `newcomer-${Date.now()}`;
  await page.goto("/");
  await submitName(page, name);
  await expect(page.getByLabel("Reminder time")).toHaveValue("21:00");
  await page.getByLabel("Reminder time").fill("22:15");
  await expectAccessible(page);
  await button(page, "Next").click();
  await page.getByRole("switch", { name: /^Health connection/ }).click();
  await button(page, "Next").click();
  await button(page, "Skip").click();

  await button(page, "Settings").click();
  await expect(page.getByLabel("Reminder time")).toHaveValue("22:15");
  await expect(page.getByRole("switch", { name: /^Health connection/ })).toBeChecked();
  await expect(page.getByRole("switch", { name: "Send entries to the AI" })).not.toBeChecked();
  await expectAccessible(page);
  await button(page, "Sign out").click();
  await submitName(page, name);
  await expect(todayTitle(page)).toBeVisible();
});

test("acceptance 12: the export holds every record, offline and unsent ones too", async ({
  page,
  newAccount,
}) => {
  const account = await accountWithData(newAccount);
  await signIn(page, account);
  await goOffline(page);
  await page.getByRole("checkbox", { name: "Read" }).click();
  await button(page, "Settings").click();
  await expect(page.getByText("Offline. 1 change is on this device only.")).toBeVisible();
  const download = page.waitForEvent("download");
  await button(page, /^Export as JSON/).click();

  const text = await readFile(await (await download).path(), "utf8");
  const journal = journalSchema.parse(JSON.parse(text));
  expect(journal.habits.map(({ id }) => id).sort()).toEqual(["Read", "Snacks"]);
  expect(journal.reflections).toEqual(await account.pull("Reflection"));
  expect(journal.habitLogs).toMatchObject([{ habitId: "Read", count: 1 }]);
  expect(text).not.toMatch(/token/i);
});

test("signing out warns of unsent changes, and sends them at the next sign-in", async ({
  page,
  newAccount,
}) => {
  const account = await accountWithData(newAccount);
  await signIn(page, account);
  await goOffline(page);
  await page.getByRole("checkbox", { name: "Read" }).click();
  await button(page, "Settings").click();
  await button(page, "Sign out").click();
  await expect(page.getByText("1 change has not reached your account.")).toBeVisible();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
  await expect(page).toHaveURL(/sign-in/);

  await page.context().setOffline(false);
  await signIn(page, account);
  await expect.poll(() => account.pull("HabitLog")).toHaveLength(1);
});

test("acceptance 11: delete-all erases the account and returns to sign-in", async ({
  page,
  newAccount,
}) => {
  const account = await accountWithData(newAccount);
  await signIn(page, account);
  await goOffline(page);
  await button(page, "Settings").click();
  await button(page, "Delete all data").click();
  await page.getByLabel("Type DELETE to confirm").fill("delete");
  await button(page, "Delete everything").click();
  await expect(page.getByText("Type DELETE, in capitals.")).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await button(page, "Delete everything").click();
  await expect(page.getByText("Deleting needs a connection")).toBeVisible();
  expect(await account.pull("Habit")).toHaveLength(2);

  await page.context().setOffline(false);
  await button(page, "Delete everything").click();
  await expect(page.getByLabel("Your name")).toBeVisible();
  await expect(account.pull("Habit")).rejects.toThrow(/401.*account_deleted/);

  const { token, profile } = await account.call("POST", "/auth/session", {
    provider: "local",
    idToken: account.name,
  });
  const fresh = await page.request.get("/sync?since=0", {
    headers: { authorization: `Bearer ${token}` },
  });
  expect(profile.id).not.toBe(account.profileId);
  expect((await fresh.json()).changes.map(({ entity }) => entity)).toEqual(["Profile"]);
});
