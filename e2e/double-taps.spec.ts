import type { Locator } from "@playwright/test";

import { signIn, todayTitle } from "./support/account";
import { openCoach, replies, SHARING } from "./support/coach";
import { button, expect, test } from "./support/fixtures";
import { winField } from "./support/reflection";

/** Both taps land before the screen has changed, as they do on a slow phone. */
const tapTwice = (target: Locator) =>
  target.evaluate((element: HTMLElement) => [element.click(), element.click()]);

test("two taps open one reflection, so no blank form can overwrite its draft", async ({
  page,
  newAccount,
}) => {
  await signIn(page, await newAccount());
  await tapTwice(button(page, "Start reflection"));
  await winField(page).fill("Rang Mum");
  await button(page, "Back").click();
  await expect(todayTitle(page)).toBeVisible();
});

test("two taps on a starter send one message", async ({ page, newAccount }) => {
  const account = await newAccount(SHARING);
  await openCoach(page, account);
  await tapTwice(page.getByRole("group", { name: "Coaching methods" }).getByRole("button").first());
  await replies(page).first().waitFor();
  const messages = await account.pull("CoachMessage");
  expect(messages.filter(({ role }) => role === "user")).toHaveLength(1);
});
