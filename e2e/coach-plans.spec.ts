import { openCoach, replies, say, SHARING } from "./support/coach";
import { button, expect, expectAccessible, openTab, setClock, test } from "./support/fixtures";
import { reflection } from "./support/records";

async function askForPlan(page) {
  await button(page, "If-then plan").click();
  await expect(replies(page)).toHaveCount(1);
  await say(page, "I will walk for ten minutes after dinner");
}

test("a plan is kept only on a tap, and is asked about the next day", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount(SHARING);
  await setClock(page, "2026-03-03T20:00Z");
  await openCoach(page, account);
  await askForPlan(page);
  await expect(button(page, "Commit")).toBeVisible();
  await expectAccessible(page);
  expect(await account.pull("Plan")).toEqual([]);
  await button(page, "Commit").click();
  await expect(page.getByText("I'll ask how it went tomorrow.")).toBeVisible();
  await expect(button(page, /^Leave/)).toBeHidden();

  await page.clock.fastForward("12:00:00");
  await expect(page.getByText("How did it go?")).toBeInViewport();
  await page.getByRole("radio", { name: "Partly" }).click();
  await expect(button(page, "Adjust the plan")).toBeVisible();
  await expect
    .poll(() => account.pull("Plan"))
    .toMatchObject([{ checkOn: "2026-03-04", outcome: "partly" }]);

  await button(page, "What the coach knows").click();
  await expect(page.getByText("0 kept · 1 partly · 0 missed")).toBeVisible();
});

test("a plan can be set aside, or made a habit", async ({ page, newAccount }) => {
  const account = await newAccount(SHARING);
  await openCoach(page, account);
  await askForPlan(page);
  await button(page, "Not now").click();
  await expect(page.getByText("Plan set aside")).toBeVisible();
  await expect(button(page, /^Leave/)).toBeHidden();
  await button(page, "Take it up").click();
  await button(page, "Make it a habit").click();
  await expect(page.getByRole("textbox", { name: "Name", exact: true })).toHaveValue(
    "Walk for ten minutes",
  );
});

test("a method survives a reload, and can be left", async ({ page, newAccount }) => {
  const account = await newAccount(SHARING);
  await openCoach(page, account);
  await button(page, "Beat an obstacle").click();
  await expect(replies(page)).toHaveCount(1);
  await page.reload();
  await button(page, "Leave Beat an obstacle").click();
  await say(page, "Thanks");
  await expect(replies(page)).toHaveCount(2);
  await expect(button(page, /^Leave/)).toBeHidden();
});

test("the message after a commitment gets its own answer", async ({ page, newAccount }) => {
  await setClock(page, "2026-03-03T20:00Z");
  await openCoach(page, await newAccount(SHARING));
  await askForPlan(page);
  await button(page, "Commit").click();
  await expect(button(page, /^Leave/)).toBeHidden();

  await page.clock.fastForward("12:00:00");
  await page.getByRole("radio", { name: "Kept" }).click();
  await button(page, "Build on it").click();
  await expect(replies(page).last()).toContainText("You said you would walk for ten minutes");
});

test("a method left hanging ends with its sitting", async ({ page, newAccount }) => {
  await setClock(page, "2026-03-03T08:00Z");
  await openCoach(page, await newAccount(SHARING));
  await button(page, "In two minds").click();
  await expect(button(page, "Report this reply")).toBeVisible();

  await page.clock.fastForward("12:00:00");
  await openTab(page, "Today");
  await openTab(page, "Coach");
  await expect(page.getByText("What's on your mind?")).toBeVisible();
  await expect(button(page, /^Leave/)).toBeHidden();
  await say(page, "I finally rang the dentist!");
  await expect(replies(page).last()).toContainText("Well done");
});

test("notes, plans, goals and tone can be edited in What the coach knows", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount(SHARING);
  await account.push("Reflection", [
    reflection("2026-03-01", { goal: "Call Jo" }),
    reflection("2026-03-02"),
  ]);
  await openCoach(page, account);
  await button(page, "What the coach knows").click();
  await page.getByRole("radio", { name: "Direct" }).click();

  await button(page, "Add a note").click();
  await page.getByLabel("Note for the coach").fill("I work late on Tuesdays");
  await button(page, "Close").click();
  await button(page, "Add a note").click();
  await button(page, "Save").click();

  await button(page, "Add a plan").click();
  await page.getByLabel("If…").fill("If it rains,");
  await button(page, "Save").click();
  await expect(page.getByText("A plan needs both halves.")).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("Then…").fill("I stretch");
  await button(page, "Save").click();
  await expect(page.getByText("If it rains, then I stretch.")).toBeVisible();

  await button(page, /^Call Jo/).click();
  await page.getByRole("radio", { name: "Kept" }).click();
  await button(page, "Close").click();
  await expect(page.getByText("1 kept · 0 partly · 0 missed")).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(() => account.pull("CoachNote"))
    .toMatchObject([{ text: "I work late on Tuesdays" }]);
  await expect.poll(() => account.pull("Profile")).toMatchObject([{ coachTone: "direct" }]);

  await button(page, "I work late on Tuesdays").click();
  await button(page, "Delete").click();
  await page
    .getByRole("dialog", { name: "Delete this note?" })
    .getByRole("button", { name: "Delete" })
    .click();
  await expect.poll(() => account.pull("CoachNote")).toEqual([]);
});
