import type { Page } from "@playwright/test";

import { signIn } from "./support/account";
import { readDevice, setDevice } from "./support/device";
import { button, expect, setClock, test } from "./support/fixtures";

const adjust = (page: Page) => page.getByRole("switch", { name: "Adjust to my sleep" });
const nextReminder = async (page: Page) => (await readDevice(page, "reminders"))?.[0];

test.beforeEach(async ({ page, newAccount }) => {
  await setClock(page, "2026-03-09T18:00:00Z");
  await signIn(page, await newAccount());
  await button(page, "Settings").click();
});

test("acceptance 10: a median sleep start of 23:00 sets the reminder to 22:00", async ({
  page,
}) => {
  const starts = ["22:10", "23:50", "23:00", "22:30", "23:30", "22:45", "23:15"];
  const sleep = starts.map((time, night) => ({
    start: `2026-03-0${night + 2}T${time}:00Z`,
    end: `2026-03-0${night + 3}T07:00:00Z`,
  }));
  await setDevice(page, "health.sleep", sleep);
  await expect(page.getByText("A browser cannot send reminders.")).toBeVisible();
  await adjust(page).click();

  await expect(page.getByText("Reminder set to 22:00")).toBeVisible();
  await expect
    .poll(() => nextReminder(page))
    .toEqual({ night: "2026-03-09", at: "2026-03-09T22:00" });
  await expect(page.getByLabel("Reminder time")).toHaveValue("21:00");
  await adjust(page).click();
  await expect.poll(() => nextReminder(page)).toMatchObject({ at: "2026-03-09T21:00" });
});

test("health denied leaves auto-adjust off, and no data leaves the manual time", async ({
  page,
}) => {
  await setDevice(page, "health.access", "denied");
  await adjust(page).click();
  await expect(page.getByText("Health access was refused.")).toBeVisible();
  await expect(adjust(page)).not.toBeChecked();
  await setDevice(page, "health.access", "granted");
  await adjust(page).click();
  await expect(
    page.getByText("No sleep data from the last 7 nights, so 21:00 is used"),
  ).toBeVisible();
});

test("signing out takes the reminders away", async ({ page }) => {
  await expect.poll(() => nextReminder(page)).toBeDefined();
  await button(page, "Sign out").click();
  await expect.poll(() => readDevice(page, "reminders")).toEqual([]);
});

test("a deletion elsewhere takes the reminders away at the next launch", async ({ page }) => {
  await expect.poll(() => nextReminder(page)).toBeDefined();
  const { token } = await page.evaluate(() => JSON.parse(localStorage["habit-coach/session"]));
  await page.goto("/health");
  await page.request.delete("/account", { headers: { authorization: `Bearer ${token}` } });
  await page.goto("/");
  await expect(page.getByLabel("Your name")).toBeVisible();
  await expect.poll(() => readDevice(page, "reminders")).toEqual([]);
});
