import type { Page } from "@playwright/test";

import { signIn, todayTitle } from "./support/account";
import { setDevice, setVisibility } from "./support/device";
import { button, expect, expectAccessible, test } from "./support/fixtures";
import { habit } from "./support/records";

const lockSwitch = (page: Page) => page.getByRole("switch", { name: "App lock" });

async function leaveFor(page: Page, ms: number) {
  await setVisibility(page, "hidden");
  await page.clock.fastForward(ms);
  await setVisibility(page, "visible");
}

async function expectOnlyTheLock(page: Page) {
  await expect(button(page, "Unlock")).toBeVisible();
  const seen = await page.locator("body").innerText();
  const spoken = await page.locator("body").ariaSnapshot();
  expect(seen + spoken).not.toMatch(/Therapy|Settings|Today|DELETE/);
}

test.beforeEach(async ({ page, newAccount }) => {
  const account = await newAccount();
  await account.push("Habit", [habit("Therapy", "2026-03-02")]);
  await page.clock.install();
  await signIn(page, account);
  await button(page, "Settings").click();
  await lockSwitch(page).click();
  await expect(lockSwitch(page)).toBeChecked();
});

test("acceptance 9: after two minutes away, nothing shows until recognition succeeds", async ({
  page,
}) => {
  await button(page, "Back").click();
  await leaveFor(page, 30_000);
  await expect(todayTitle(page)).toBeVisible();

  await leaveFor(page, 120_000);
  await expectOnlyTheLock(page);
  await expect(page.getByText("only simulates face recognition")).toBeVisible();
  await expectAccessible(page);
  await setDevice(page, "lock", "refused");
  await button(page, "Unlock").click();
  await expect(page.getByText("You were not recognised.")).toBeVisible();
  await expectOnlyTheLock(page);

  await setDevice(page, "lock", "recognised");
  await button(page, "Unlock").click();
  await expect(page.getByText("Therapy")).toBeVisible();
});

test("a link opened cold waits behind the lock", async ({ page }) => {
  await page.goto("/habit/edit?id=Therapy");
  await expectOnlyTheLock(page);
  await button(page, "Unlock").click();
  await expect(page.getByRole("textbox").first()).toHaveValue("Therapy");
});

test("an open sheet is hidden, and comes back with what was typed", async ({ page }) => {
  await button(page, "Delete all data").click();
  await page.getByLabel("Type DELETE to confirm").fill("DEL");
  await leaveFor(page, 120_000);
  await expectOnlyTheLock(page);
  await button(page, "Unlock").click();
  await expect(page.getByLabel("Type DELETE to confirm")).toHaveValue("DEL");
});

test("turning the lock off needs recognition", async ({ page }) => {
  await setDevice(page, "lock", "refused");
  await lockSwitch(page).click();
  await expect(page.getByText("You were not recognised, so nothing changed.")).toBeVisible();
  await expect(lockSwitch(page)).toBeChecked();
  await setDevice(page, "lock", "recognised");
  await lockSwitch(page).click();
  await expect(lockSwitch(page)).not.toBeChecked();
});
