import { signIn } from "./support/account";
import { button, expect, expectAccessible, openTab, setClock, test } from "./support/fixtures";
import { startAsNewUser } from "./support/onboarding";
import { habit, habitLog } from "./support/records";

// 2 March 2026 is a Monday.
const march = (date: number) => `2026-03-${String(date).padStart(2, "0")}`;
const ring = (page) => page.getByRole("img", { name: /habits done|Nothing scheduled/ });
const tickBox = (page, name: string) =>
  page.getByRole("checkbox", { name: new RegExp(`^${name}`) });

test("acceptance 1: logging a new do-habit fills the ring and starts a streak", async ({
  page,
  server,
}) => {
  await startAsNewUser(page);
  await expect(ring(page)).toHaveAccessibleName("Nothing scheduled");
  await expectAccessible(page);
  await button(page, "Add your first habit").click();
  await page.getByLabel("Name", { exact: true }).fill("Read");
  await button(page, "Save").click();
  await expect(ring(page)).toHaveText("0/1");

  await tickBox(page, "Read").click();
  await expect(ring(page)).toHaveText("1/1");
  await expect(tickBox(page, "Read")).toContainText("Streak 1");
  await expectAccessible(page);

  await server.restart();
  await page.reload();
  await expect(ring(page)).toHaveText("1/1");
  await tickBox(page, "Read").click();
  await expect(tickBox(page, "Read")).toContainText("Streak 0");
});

test("acceptance 2: a slip ends a don't-habit's streak, and can be undone", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await account.push("Habit", [habit("Snacks", march(1), { kind: "dont" })]);
  await setClock(page, `${march(3)}T20:00Z`);
  await signIn(page, account);
  await expect(page.getByText("Streak 3")).toBeVisible();
  await button(page, "Slipped: Snacks").click();
  await expect(page.getByText("Slipped · Streak 0")).toBeVisible();
  await button(page, "Undo slip: Snacks").click();
  await expect(page.getByText("Streak 3")).toBeVisible();
});

test("a log at 03:59 falls on the day before, and Today rolls over at 04:00", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await account.push("Habit", [habit("Read", march(1))]);
  await setClock(page, `${march(3)}T03:50Z`);
  await signIn(page, account);
  await expect(page.getByText("Monday 2 March")).toBeVisible();
  await tickBox(page, "Read").click();
  await expect.poll(() => account.pull("HabitLog")).toMatchObject([{ date: march(2), count: 1 }]);

  await page.clock.fastForward("10:00");
  await expect(page.getByText("Tuesday 3 March")).toBeVisible();
  await expect(ring(page)).toHaveText("0/1");
  await expect(tickBox(page, "Read")).toContainText("Streak 1");
});

test("rapid taps each count towards a target", async ({ page, newAccount }) => {
  const account = await newAccount();
  await account.push("Habit", [habit("Water", march(1), { targetCount: 4 })]);
  await signIn(page, account);
  await tickBox(page, "Water").click({ clickCount: 3 });
  await expect(tickBox(page, "Water")).toContainText("3 of 4");
  await button(page, "Undo one: Water").click();
  await expect(tickBox(page, "Water")).toContainText("2 of 4");
});

test("the editor explains each bad field, keeps the rest, and makes a collection inline", async ({
  page,
  newAccount,
}) => {
  await signIn(page, await newAccount());
  await openTab(page, "Habits");
  await button(page, "New habit").click();
  await page.getByLabel("Name", { exact: true }).fill("x".repeat(61));
  await page.getByRole("radio", { name: "New collection" }).click();
  for (const day of await page.getByRole("checkbox").all()) await day.click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Keep the name to 60 characters.",
    "Give it a name.",
    "Pick at least one day.",
  ]);
  await expectAccessible(page);

  await button(page, "Back").click();
  await button(page, "Cancel").click();
  await page.getByLabel("Name", { exact: true }).fill("  <b>Swim</b> $t(common.back) 🏊 ");
  await page.getByLabel("Collection name").fill("Body");
  await page.getByRole("checkbox", { name: "Friday" }).click();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Body" })).toBeVisible();
  await expect(button(page, "Options for <b>Swim</b> $t(common.back) 🏊")).toBeVisible();
  await expectAccessible(page);
});

test.describe("a Monday, Wednesday and Friday habit", () => {
  test.beforeEach(async ({ page, newAccount }) => {
    const account = await newAccount();
    await account.push("Habit", [habit("Run", march(2), { scheduleDays: [1, 3, 5] })]);
    await account.push(
      "HabitLog",
      [2, 4, 9].map((date) => habitLog("Run", march(date))),
    );
    await setClock(page, `${march(10)}T20:00Z`);
    await signIn(page, account);
    await openTab(page, "Habits");
  });

  test("can be logged seven days back, and keeps its streak when made daily", async ({ page }) => {
    await button(page, /^Run Streak 1 · 7 days: 67%/).click();
    await expect(page.getByRole("group", { name: "30 days: 75%" })).toBeVisible();
    await expect(page.getByRole("checkbox")).toHaveCount(8);
    await tickBox(page, "Fri 6 Mar").click();
    await expect(page.getByRole("group", { name: "Best streak: 4" })).toBeVisible();
    await expect(
      page.getByRole("img", { name: /Complete on 4 of 4 scheduled days/ }),
    ).toBeVisible();
    await expectAccessible(page);

    await button(page, "Options for Run").click();
    await button(page, "Edit").click();
    await expect(page.getByRole("radio", { name: "Don't" })).toBeDisabled();
    for (const name of ["Tuesday", "Thursday", "Saturday", "Sunday"])
      await page.getByRole("checkbox", { name }).click();
    await button(page, "Save").click();
    await expect(page.getByRole("group", { name: "Streak: 4", exact: true })).toBeVisible();
    await tickBox(page, "Today").click();
    await expect(page.getByRole("group", { name: "Streak: 5", exact: true })).toBeVisible();
  });

  test("can be archived, restored and deleted", async ({ page }) => {
    await button(page, /^Run Streak/).click({ delay: 800 });
    await button(page, "Archive").click();
    await expect(page.getByRole("heading", { name: "Archived" })).toBeVisible();
    await button(page, "Options for Run").click();
    await button(page, "Restore").click();
    await expect(page.getByRole("heading", { name: "Archived" })).toBeHidden();

    await button(page, "Options for Run").click();
    await button(page, "Delete").click();
    await expect(page.getByText("Its 3 logs go with it.")).toBeVisible();
    await expectAccessible(page);
    await button(page, "Delete").click();
    await expect(page.getByText("No habits to do yet")).toBeVisible();
  });
});
