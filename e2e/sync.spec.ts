import type { Page } from "@playwright/test";

import { signIn, todayTitle } from "./support/account";
import { button, expect, goOffline, test } from "./support/fixtures";
import { habit, reflection } from "./support/records";

const DAY = "2026-03-02";
const water = (page: Page) => page.getByRole("checkbox", { name: /^Water/ });

async function secondTab(page: Page) {
  const tab = await page.context().newPage();
  await tab.goto("/");
  await expect(todayTitle(tab)).toBeVisible();
  return tab;
}

function storedText(page: Page, profileId: string) {
  return page.evaluate(async (name) => {
    const answer = (request): Promise<any> =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await answer(indexedDB.open(name));
    return (await answer(database.transaction("rows").objectStore("rows").getAll())).join();
  }, `habit-coach/${profileId}`);
}

test("two offline tabs tapping at once lose none of each other's taps", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await account.push("Habit", [habit("Water", DAY, { targetCount: 20 })]);
  await signIn(page, account);
  const tabs = [page, await secondTab(page)];
  await goOffline(tabs[1]);

  const tapEightTimes = (box: HTMLElement) => Array.from({ length: 8 }, () => box.click());
  await Promise.all(tabs.map((tab) => water(tab).evaluate(tapEightTimes)));
  for (const tab of tabs) await expect(water(tab)).toContainText("16 of 20");

  await page.context().setOffline(false);
  await expect.poll(() => account.pull("HabitLog")).toMatchObject([{ count: 16 }]);
});

test("signing out signs every tab out, and leaves no entry in the browser", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await account.push("Reflection", [reflection(DAY, { win: "a private win" })]);
  await signIn(page, account);
  const other = await secondTab(page);
  expect(await storedText(page, account.profileId)).toContain("a private win");

  await button(page, "Settings").click();
  await button(page, "Sign out").click();
  for (const tab of [page, other]) await expect(tab.getByLabel("Your name")).toBeVisible();
  expect(await storedText(page, account.profileId)).not.toContain("a private win");
});

test("a device wipes an account that was deleted elsewhere", async ({ page, newAccount }) => {
  const account = await newAccount();
  await account.push("Reflection", [reflection(DAY, { win: "a private win" })]);
  await signIn(page, account);
  await account.call("DELETE", "/account");
  await page.reload();
  await expect(page.getByLabel("Your name")).toBeVisible();
  expect(await storedText(page, account.profileId)).toMatch(/^\d*$/);
});
