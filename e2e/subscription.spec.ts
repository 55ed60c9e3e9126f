import type { Page } from "@playwright/test";

import { signIn } from "./support/account";
import { button, expect, expectAccessible, goOffline, openTab, test } from "./support/fixtures";

const plans = (page: Page) => page.getByRole("radiogroup", { name: "Plans" });
const consent = (page: Page) => button(page, "Agree and continue");

for (const path of ["/focus", "/coach", "/insights"]) {
  test(`acceptance 5: a free user meets the paywall at ${path}`, async ({ page, newAccount }) => {
    await signIn(page, await newAccount());
    await page.goto(path);
    await expect(plans(page).getByRole("radio")).toHaveText([
      /^Annual7-day free trial/,
      /^Monthly\$/,
      /^Weekly\$/,
    ]);
    await expect(page.getByText("purchases are pretend")).toBeVisible();
    await expectAccessible(page);
    await button(page, "Need help now?").click();
    await expect(page.getByText("Samaritans", { exact: true })).toBeVisible();
  });
}

test("the trial leads to the consent, and one tap opens the coach", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await signIn(page, account);
  await openTab(page, "Coach");
  await expect(page.getByText(/Free for 7 days, then \$59.99 a year/)).toBeVisible();
  await button(page, "Start free trial").click();

  await expect(page.getByText(/Never your photos or health data/)).toBeVisible();
  await expect(page.getByText(/writes the replies itself/)).toBeVisible();
  expect(await account.pull("Profile")).toMatchObject([{ tier: "subscriber", aiSharing: false }]);
  await expectAccessible(page);
  await consent(page).click();
  await expect(page.getByRole("textbox")).toBeVisible();
  await expect.poll(() => account.pull("Profile")).toMatchObject([{ aiSharing: true }]);
});

test("the consent names the model and its host", async ({ page, newAccount }) => {
  const coach = { writer: "model", model: "sage-7b", host: "models.test" };
  await page.route("**/config", (route) => route.fulfill({ json: { localMode: true, coach } }));
  await signIn(page, await newAccount({ subscriber: true }));
  await openTab(page, "Coach");
  await expect(page.getByText("the language model sage-7b at models.test")).toBeVisible();
});

test("subscribing, lapsing and restoring", async ({ page, newAccount }) => {
  await signIn(page, await newAccount());
  await button(page, "Settings").click();
  await button(page, /^Subscription/).click();
  await button(page, "Restore purchases").click();
  await expect(page.getByText("The store has no active subscription for you.")).toBeVisible();

  await page.getByRole("radio", { name: /^Monthly/ }).click();
  await button(page, "Subscribe").click();
  await expect(page.getByRole("main").getByText(/^Renews on /)).toBeVisible();
  await expectAccessible(page);
  await button(page, "End pretend subscription").click();
  await button(page, "Restore purchases").click();
  await button(page, "Done").click();
  await expect(button(page, /^Subscription Renews on /)).toBeVisible();
});

test("a purchase without a connection says so, and gives nothing", async ({ page, newAccount }) => {
  await signIn(page, await newAccount());
  await goOffline(page);
  await openTab(page, "Coach");
  await button(page, "Start free trial").click();
  await expect(page.getByText(/^Needs connection/)).toBeVisible();
  await expect(plans(page)).toBeVisible();
});

test("a lapse that the server reports with a 403 shows the paywall", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount({ subscriber: true, aiSharing: true });
  await signIn(page, account);
  await openTab(page, "Coach");
  await page.getByRole("textbox").fill("How was my week?");
  await page.route("**/ai/coach", async (route) => {
    await account.call("POST", "/billing/verify", { store: "local", planId: "none" });
    await route.continue();
  });
  await button(page, "Send").click();
  await expect(plans(page)).toBeVisible();
});
