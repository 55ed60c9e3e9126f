import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { type Account, signIn } from "./support/account";
import { openCoach, replies, say, SHARING } from "./support/coach";
import { readDevice, setDevice } from "./support/device";
import { button, expect, expectAccessible, setClock, test } from "./support/fixtures";

const shielded = (page: Page) => expect.poll(() => readDevice(page, "blocking.shielded"));

async function openFocus(page: Page, account: Account) {
  await setClock(page, "2026-03-06T12:00:00Z");
  await signIn(page, account);
  await page.goto("/focus");
}

async function choose(page: Page, app: string) {
  await page
    .getByRole("button", { name: /^Apps to block/ })
    .last()
    .click();
  await page.getByRole("switch", { name: app }).click();
  await button(page, "Done").click();
}

async function blockVideo(page: Page) {
  await choose(page, "Video");
  await page.getByRole("radio", { name: "15 min" }).click();
  await button(page, "Block for 15 minutes").click();
  await expect(page.getByText("15 min left")).toBeVisible();
}

async function scheduleNews(page: Page) {
  await button(page, "New schedule").click();
  await button(page, "Save").click();
  await expect(page.getByText("Give it a name.")).toBeVisible();
  await page.getByLabel("Name", { exact: true }).fill("Deep work");
  await choose(page, "News");
  await page.getByLabel("Ends", { exact: true }).fill("17:00");
  await expectAccessible(page);
  await button(page, "Save").click();
  await expect(page.getByRole("switch", { name: /Deep work.*Blocking until 17:00/ })).toBeChecked();
}

test.use({ timezoneId: "UTC" });

test("acceptance 6: a 15-minute block shields the app, and lifts at the end", async ({
  page,
  newAccount,
}) => {
  await openFocus(page, await newAccount({ subscriber: true }));
  await expect(page.getByText("only simulates blocking")).toBeVisible();
  await expectAccessible(page);
  await blockVideo(page);
  await shielded(page).toEqual(["Video"]);
  await expectAccessible(page);
  await page.reload();
  await expect(button(page, "End early")).toBeVisible();
  await page.clock.fastForward("13:00");
  await shielded(page).toEqual(["Video"]);
  await page.clock.fastForward("02:00");
  await shielded(page).toEqual([]);
  await expect(page.getByRole("heading", { name: "Block now" })).toBeVisible();
});

test("without permission nothing shows as blocking, and Settings is offered", async ({
  page,
  newAccount,
}) => {
  await openFocus(page, await newAccount({ subscriber: true }));
  await blockVideo(page);
  await setDevice(page, "blocking.access", "denied");
  await page.reload();
  await expect(page.getByText("Screen-time access is off")).toBeVisible();
  await expect(page.getByText("This block is not running")).toBeVisible();
  await shielded(page).toEqual([]);
  await expectAccessible(page);
  await button(page, "Open Settings").click();
  await shielded(page).toEqual(["Video"]);
});

test("a schedule outlasts a block that is ended early", async ({ page, newAccount }) => {
  await openFocus(page, await newAccount({ subscriber: true }));
  await scheduleNews(page);
  await blockVideo(page);
  await shielded(page).toEqual(["News", "Video"]);
  await button(page, "End early").click();
  await button(page, "End block").click();
  await shielded(page).toEqual(["News"]);
  await page.clock.fastForward("05:00:00");
  await shielded(page).toEqual([]);
});

test("a lapse ends the block, and keeps the schedule switched off", async ({
  page,
  newAccount,
}) => {
  await openFocus(page, await newAccount({ subscriber: true }));
  await scheduleNews(page);
  await blockVideo(page);
  await page.goto("/paywall");
  await button(page, "End pretend subscription").click();
  await shielded(page).toEqual([]);
  await page.goto("/focus");
  await page.getByRole("radio", { name: /^Monthly/ }).click();
  await button(page, "Subscribe").click();
  await expect(page.getByRole("switch", { name: "Deep work" })).not.toBeChecked();
  await expect(page.getByRole("heading", { name: "Block now" })).toBeVisible();
});

test("the export lists blocks without their app selections", async ({ page, newAccount }) => {
  await openFocus(page, await newAccount({ subscriber: true }));
  await scheduleNews(page);
  await blockVideo(page);
  await page.goto("/settings");
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: /^Export/ }).click();
  const text = await readFile(await (await download).path(), "utf8");
  expect(JSON.parse(text)).toMatchObject({
    blockSchedules: [{ name: "Deep work" }],
    blockSessions: [
      { source: "manual", state: "active" },
      { source: "schedule", state: "active", endsAt: "2026-03-06T17:00:00.000Z" },
    ],
  });
  expect(text).not.toMatch(/News|Video/);
});

test("a coach's plan starts a block, or opens a schedule", async ({ page, newAccount }) => {
  await openCoach(page, await newAccount(SHARING));
  await button(page, "If-then plan").click();
  await expect(replies(page)).toHaveCount(1);
  await say(page, "I will read for 20 minutes after dinner");
  async function makeBlock(choice: string) {
    await button(page, "Make it a focus block").click();
    await expectAccessible(page);
    await button(page, choice).click();
  }

  await makeBlock("Block now for 20 minutes");
  await expect(button(page, "Block for 20 minutes")).toBeVisible();
  await choose(page, "Video");
  await shielded(page).toEqual([]);
  await page.goBack();
  await makeBlock("Block now for 20 minutes");
  await expect(page.getByText("20 min left")).toBeVisible();
  await shielded(page).toEqual(["Video"]);

  await page.goBack();
  await makeBlock("Put it on a schedule");
  await expect(page.getByLabel("Name", { exact: true })).toHaveValue("Read for 20 minutes");
});

test("a plan's name and time fill the editor", async ({ page, newAccount }) => {
  await signIn(page, await newAccount({ subscriber: true }));
  await page.goto("/focus/schedule?name=Read&start=23:30");
  await expect(page.getByLabel("Name", { exact: true })).toHaveValue("Read");
  await expect(page.getByLabel("Ends", { exact: true })).toHaveValue("00:30");
  await expect(page.getByText("The next day")).toBeVisible();
});

test("signing out lifts the shields", async ({ page, newAccount }) => {
  await openFocus(page, await newAccount({ subscriber: true }));
  await blockVideo(page);
  await shielded(page).toEqual(["Video"]);
  await page.goto("/settings");
  await page.getByRole("button", { name: /^Sign out/ }).click();
  await shielded(page).toEqual([]);
});
