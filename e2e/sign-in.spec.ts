import { signIn, submitName, todayTitle } from "./support/account";
import { button, expect, expectAccessible, test } from "./support/fixtures";

test("a failed sign-in keeps the name, and works on a retry", async ({ page, newAccount }) => {
  const { name } = await newAccount();
  await page.goto("/");
  await expect(page.getByText(/six months of model-written entries/)).toBeVisible();
  await expectAccessible(page);
  await page.route("**/auth/session", (route) => route.abort(), { times: 1 });
  await submitName(page, `  ${name.toUpperCase()} `);
  await expect(page.getByText("The server did not answer.")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Try again").click();
  await expect(todayTitle(page)).toBeVisible();
});

test("a blank or overlong name is explained at the field", async ({ page }) => {
  await page.goto("/");
  await submitName(page, "  ");
  await expect(page.getByRole("alert")).toHaveText("Type a name to sign in with.");
  await submitName(page, "a".repeat(61));
  await expect(page.getByRole("alert")).toHaveText("Use a name of up to 60 characters.");
});

test("help is one tap away, with no account", async ({ page }) => {
  await page.goto("/");
  await button(page, "Need help now?").click();
  await expect(page.getByRole("dialog").getByText("Samaritans", { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test("an ended session says why", async ({ page, newAccount }) => {
  const account = await newAccount();
  await signIn(page, account);
  const { token } = await page.evaluate(() => JSON.parse(localStorage["habit-coach/session"]));
  await page.request.delete("/auth/session", { headers: { authorization: `Bearer ${token}` } });
  await page.reload();
  await expect(page.getByText("Your session has ended.")).toBeVisible();

  await signIn(page, account);
  await account.call("DELETE", "/account");
  await page.reload();
  await expect(
    page.getByText(/deleted. A store subscription goes on until you cancel/),
  ).toBeVisible();
});

test("a server open to the network asks for its pairing code", async ({ page }) => {
  const config = { localMode: true, needsPairingCode: true };
  await page.route("**/config", (route) => route.fulfill({ json: config }));
  const error = { code: "invalid_request", message: "pairingCode: Wrong code." };
  await page.route("**/auth/session", (route) => route.fulfill({ status: 400, json: { error } }));
  await page.goto("/");
  await page.getByLabel("Pairing code").fill(" 1234 5678");
  const request = page.waitForRequest("**/auth/session");
  await submitName(page, "Ada");
  expect((await request).postDataJSON()).toMatchObject({ pairingCode: "12345678" });
  await expect(page.getByRole("alert")).toHaveText("Wrong code.");
});
