import { FIXED_TEXT } from "../backend/test/model";
import { signIn } from "./support/account";
import { modelTest as test, openCoach, questions, replies, say, SHARING } from "./support/coach";
import { button, expect, expectAccessible, setClock } from "./support/fixtures";
import { reflection } from "./support/records";

const FIRST_SENTENCE = "Keep the next step small";

test("sentences stream in, Stop ends the reply, and trying again gives one reply", async ({
  page,
  newAccount,
  model,
}) => {
  const account = await newAccount(SHARING);
  await openCoach(page, account);
  model.set({ pauseMs: 250, text: `${FIXED_TEXT} ${"Take it slowly and see. ".repeat(10)}` });
  await say(page, "Where do I begin?");
  await expect(page.getByText(FIRST_SENTENCE)).toBeVisible();
  await expect(replies(page)).toHaveCount(0);
  await button(page, "Stop the reply").click();
  await expect(page.getByText("You stopped it.")).toBeVisible();

  model.set();
  await button(page, "Try again").click();
  await expect(replies(page)).toContainText(FIXED_TEXT);
  await expect(replies(page)).toContainText("Written by AI");
  expect(await account.pull("CoachMessage")).toHaveLength(2);
});

test("a failing model loses no message, even over a reload, and a retry answers it", async ({
  page,
  newAccount,
  model,
}) => {
  const account = await newAccount(SHARING);
  await openCoach(page, account);
  model.set({ mode: "cut-off" });
  await say(page, "Where do I begin?");
  await expect(page.getByText("The model broke off part-way.")).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText(FIRST_SENTENCE)).toBeHidden();
  await expectAccessible(page);

  await page.reload();
  await expect(questions(page)).toHaveText("Where do I begin?");
  model.set();
  await button(page, "Try again").click();
  await expect(replies(page)).toContainText(FIXED_TEXT);
  expect(await account.pull("CoachMessage")).toHaveLength(2);
});

test("a reply is reported only after agreeing to what is sent", async ({ page, newAccount }) => {
  await openCoach(page, await newAccount(SHARING));
  await say(page, "Where do I begin?");
  await button(page, "Report this reply").click();
  await page.getByLabel(/What was wrong/).fill("Too vague");
  const reported = page.waitForResponse("**/ai/report");
  await button(page, "Agree and send").click();
  expect((await reported).status()).toBe(204);
  await expect(page.getByText("Reported. Thank you.")).toBeVisible();
});

test("a brief fails after repeated failures, and can be retried", async ({
  page,
  newAccount,
  model,
}) => {
  const account = await newAccount(SHARING);
  await account.push("Reflection", [reflection("2026-03-02", { goal: "Call Jo" })]);
  await setClock(page, "2026-03-03T08:00Z");
  model.set({ mode: "failing" });
  await signIn(page, account);
  await expect(page.getByText("Morning brief · Failed")).toBeVisible({ timeout: 30_000 });
  model.set();
  await button(page, "Try again").click();
  await expect(page.getByText("Morning brief · Ready")).toBeVisible();
});
