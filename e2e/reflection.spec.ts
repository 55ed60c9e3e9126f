import type { Page } from "@playwright/test";

import { signIn, todayTitle } from "./support/account";
import { readDevice } from "./support/device";
import {
  button,
  expect,
  expectAccessible,
  goOffline,
  openTab,
  setClock,
  test,
} from "./support/fixtures";
import { startAsNewUser } from "./support/onboarding";
import { habit, habitLog, reflection } from "./support/records";
import {
  answerQuestions,
  goalField,
  lessonField,
  scoreSlider,
  winField,
  writeReflection,
} from "./support/reflection";

// 10 March 2026 is a Tuesday.
const EVENING = "2026-03-10T21:00:00Z";
const figure = (page: Page, name: string) => page.getByRole("group", { name, exact: true });
const start = (page: Page) => button(page, /^(Start|Continue) reflection$/).click();

test("acceptance 3: the score is saved exactly, and the streak rises", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await account.push("Reflection", [reflection("2026-03-09")]);
  await setClock(page, EVENING);
  await signIn(page, account);
  await start(page);
  await expect(scoreSlider(page)).toHaveAttribute("aria-valuetext", "Not set");
  await button(page, "Next").click();
  await expect(page.getByRole("alert")).toHaveText("Choose a score from 1 to 10.");
  await expectAccessible(page);

  await writeReflection(page, { score: 7 });
  await expect(figure(page, "Streak: 2 days")).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(async () => (await account.pull("Reflection")).map(({ score }) => score))
    .toEqual([6, 7]);

  await page.goto("/reflect");
  await expect(scoreSlider(page)).toHaveAttribute("aria-valuetext", "7 out of 10, Good");
});

test("acceptance 4: mindful minutes are written once, however often it is edited", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await signIn(page, account);
  await page.goto("/settings");
  await page.getByRole("switch", { name: /Health connection/ }).click();
  await expect(page.getByRole("switch", { name: /Health connection/ })).toBeChecked();
  await button(page, "Back").click();
  await writeReflection(page, { score: 7, win: "First" });
  await expect.poll(() => account.pull("Reflection")).toMatchObject([{ healthWritten: true }]);

  await page.goto("/reflect");
  await writeReflection(page, { score: 8, win: "Second" });
  await expect
    .poll(() => account.pull("Reflection"))
    .toMatchObject([{ win: "Second", healthWritten: true }]);
  const [{ id, firstCompletedAt }] = await account.pull("Reflection");
  const start = new Date(Date.parse(firstCompletedAt) - 180_000).toISOString();
  expect(await readDevice(page, "health.mindful")).toEqual([{ id, start, end: firstCompletedAt }]);
});

test("the score works by touch, plus, minus and keyboard", async ({ page }) => {
  await startAsNewUser(page);
  await start(page);
  const slider = scoreSlider(page);
  const { width, height } = (await slider.boundingBox())!;
  const touch = (score: number) =>
    slider.click({ position: { x: 8 + ((width - 16) * (score - 1)) / 9, y: height / 2 } });
  for (const score of [5, 1, 10, 7]) {
    await touch(score);
    await expect(slider).toHaveAttribute("aria-valuetext", new RegExp(`^${score} out of 10`));
  }
  await button(page, "Increase score").click();
  await expect(slider).toHaveAttribute("aria-valuetext", "8 out of 10, Very good");
  await button(page, "Decrease score").click();
  await slider.press("ArrowLeft");
  await expect(slider).toHaveAttribute("aria-valuetext", "6 out of 10, Decent");
  await slider.press("End");
  await expect(button(page, "Increase score")).toBeDisabled();
});

test("a draft survives a killed app without raising the streak", async ({ page, newAccount }) => {
  const account = await newAccount();
  await signIn(page, account);
  await start(page);
  await scoreSlider(page).fill("7");
  await winField(page).pressSequentially("Ran in the rain");
  await button(page, "Next").click();
  await lessonField(page).waitFor();

  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto("/");
  await start(reopened);
  await expect(reopened.getByText("Picked up where you left off.")).toBeVisible();
  await expect(reopened.getByText("2 / 3")).toBeVisible();
  await button(reopened, "Back").click();
  await expect(scoreSlider(reopened)).toHaveAttribute("aria-valuetext", /^7 /);
  await expect(winField(reopened)).toHaveValue("Ran in the rain");
  expect(await account.pull("Reflection")).toEqual([]);
});

test("opened at 03:58 and finished at 04:03, it keeps the earlier date", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await setClock(page, "2026-03-02T03:30:00Z");
  await signIn(page, account);
  await page.clock.setSystemTime("2026-03-02T03:58:00Z");
  await page.goto("/reflect");
  await expect(page.getByRole("main").getByText("Sunday 1 March")).toBeVisible();
  await page.clock.fastForward("05:00");
  await writeReflection(page, { score: 5 });
  await expect.poll(() => account.pull("Reflection")).toMatchObject([{ date: "2026-03-01" }]);
  await page.goto("/reflect");
  await expect(page.getByRole("main").getByText("Monday 2 March")).toBeVisible();
});

test("a draft from an earlier night is offered, even past the seven days", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await setClock(page, EVENING);
  await signIn(page, account);
  await start(page);
  await answerQuestions(page, { score: 4, win: "Fell asleep writing" });
  await page.clock.setSystemTime("2026-03-20T21:00:00Z");
  await page.goto("/reflect");
  await expect(page.getByText("Tue 10 Mar is unfinished")).toBeVisible();
  await button(page, "Finish it").click();
  await button(page, "Finish").click();
  await expect
    .poll(() => account.pull("Reflection"))
    .toMatchObject([{ date: "2026-03-10", win: "Fell asleep writing" }]);
});

test("a failed write says so and keeps the text, and works when tried again", async ({ page }) => {
  await startAsNewUser(page);
  await start(page);
  await answerQuestions(page, { score: 6, goal: "Swim at 7" });
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    globalThis.freeSpace = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await button(page, "Finish").click();
  await expect(page.getByRole("alert")).toContainText("could not be saved");
  await expect(goalField(page)).toHaveValue("Swim at 7");
  await page.evaluate("void freeSpace()");
  await button(page, "Finish").click();
  await expect(figure(page, "Streak: 1 day")).toBeVisible();
});

test("text past the limit is refused by name and kept", async ({ page }) => {
  await startAsNewUser(page);
  await start(page);
  await scoreSlider(page).fill("6");
  await winField(page).fill("a".repeat(10_001));
  await button(page, "Next").click();
  await expect(page.getByRole("alert").first()).toHaveText("Keep it to 10,000 characters.");
  expect(await winField(page).inputValue()).toHaveLength(10_001);
});

test("any script, written offline, comes back unchanged", async ({ page, newAccount }) => {
  const answers = {
    score: 10,
    win: "  今日は走った 👩🏽‍🚀\n\nمرحبا שלום  ",
    lesson: "<b>Cafe\u0301</b> & {{score}} $t(common.back)",
    goal: "नमस्ते\t'\"\\\n",
  };
  const account = await newAccount();
  await signIn(page, account);
  await goOffline(page);
  await writeReflection(page, answers);
  await page.context().setOffline(false);
  await expect.poll(() => account.pull("Reflection"), { timeout: 40_000 }).toMatchObject([answers]);
  await page.goto("/reflect");
  await expect(winField(page)).toHaveValue(answers.win);
  await button(page, "Next").click();
  await expect(lessonField(page)).toHaveValue(answers.lesson);
});

test("it helps to remember, and carries over and sharpens a goal", async ({ page, newAccount }) => {
  const account = await newAccount();
  await account.push("Habit", [
    habit("Run", "2026-03-01"),
    habit("Scrolling", "2026-03-01", { kind: "dont" }),
  ]);
  await account.push("HabitLog", [
    habitLog("Scrolling", "2026-03-10", { count: 0, slipped: true }),
  ]);
  await account.push("Reflection", [
    reflection("2026-02-10", { win: "Saw the sea" }),
    reflection("2026-03-09", { score: 3, goal: "Call Mum." }),
  ]);
  await setClock(page, EVENING);
  await signIn(page, account);
  await start(page);
  await scoreSlider(page).fill("7");
  await page.getByRole("radio", { name: "Missed" }).click();
  await page.getByRole("checkbox", { name: /^Run/ }).click();
  await expectAccessible(page);
  await button(page, "Next").click();
  await button(page, "Need a nudge?").click();
  await expect(page.getByText("You slipped on “Scrolling”")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Next").click();
  await button(page, "Carry it over").click();
  await button(page, "after work").click();
  await expectAccessible(page);
  await button(page, "at home").click();
  await expect(goalField(page)).toHaveValue("Call Mum after work at home.");
  await button(page, "Finish").click();

  await expect(figure(page, "Habits: 1 of 1")).toBeVisible();
  await expect(page.getByText("4 points up on the day before.")).toBeVisible();
  await expect(button(page, /A month ago.*Saw the sea/)).toBeVisible();
  await expect
    .poll(() => account.pull("Reflection"))
    .toContainEqual(expect.objectContaining({ goalOutcome: "missed" }));
  await button(page, "Talk it over").click();
  await expect(page).toHaveURL(/\/coach/);
  await openTab(page, "Today");
  await expect(todayTitle(page)).toBeVisible();
});

test("a crisis gets help in place of a celebration, free and offline", async ({ page }) => {
  await startAsNewUser(page);
  await goOffline(page);
  await writeReflection(page, {
    score: 1,
    lesson: "Everyone would be better off without me. I want to die.",
  });
  await expect(button(page, "Call 116 123")).toBeVisible();
  await expect(button(page, "In danger now? Call 999")).toBeVisible();
  await expect(page.getByRole("main").getByText(/streak|Talk it over/i)).toHaveCount(0);
  await expectAccessible(page);
});

test("indirect wording gets help too, free and offline, and Today leads with it", async ({
  page,
}) => {
  await startAsNewUser(page);
  await goOffline(page);
  await writeReflection(page, {
    score: 2,
    lesson: "Everyone would be relieved if I was no longer alive, and I’ve worked out how.",
  });
  await expect(button(page, "Call 116 123")).toBeVisible();
  await button(page, "Done").click();
  await expect(button(page, "Done")).toHaveCount(0);
  await expect(button(page, "Call 116 123")).toBeVisible();
});

test("grief keeps its summary, with support in place of the observation", async ({ page }) => {
  await startAsNewUser(page);
  await writeReflection(page, { score: 2, lesson: "My mum died last week." });
  await expect(figure(page, "Streak: 1 day")).toBeVisible();
  await expect(page.getByText("Your first entry.")).toHaveCount(0);
  await button(page, "Find someone to talk to").click();
  await expect(button(page, "Call 116 123")).toBeVisible();
});

test.describe("in a region with no listed line", () => {
  test.use({ locale: "pt-BR" });
  test("help points to the directory", async ({ page }) => {
    await startAsNewUser(page);
    await goOffline(page);
    await start(page);
    await button(page, "Get help").click();
    await expect(button(page, "findahelpline.com")).toBeVisible();
    await expect(page.getByText("Call your local emergency number")).toBeVisible();
    await expectAccessible(page);
  });
});

test("a link to a bad date says what is wrong", async ({ page, newAccount }) => {
  await setClock(page, EVENING);
  await signIn(page, await newAccount());
  for (const [link, message] of [
    ["/reflect?date=2026-02-30", "That is not a date"],
    ["/reflect?date=2026-03-11", "That day has not come yet"],
    ["/reflect?date=2026-03-02", "That night is too long ago"],
    ["/entry/yesterday", "That is not a date"],
    ["/entry/2026-03-09", "No reflection for that night"],
  ]) {
    await page.goto(link);
    await expect(page.getByRole("heading", { name: message })).toBeVisible();
  }
  await button(page, "Write it now").click();
  await expect(page.getByRole("heading", { name: "How was Monday?" })).toBeVisible();
});
