import type { Page } from "@playwright/test";

import { signIn } from "./support/account";
import {
  button,
  expect,
  expectAccessible,
  goOffline,
  openTab,
  setClock,
  test,
} from "./support/fixtures";
import { reflection } from "./support/records";
import { winField, writeReflection } from "./support/reflection";

const search = (page: Page) => page.getByRole("textbox", { name: "Search your journal" });

test.beforeEach(({ page }) => setClock(page, "2026-03-10T21:00:00Z"));

test("lists entries and notes by month, and finds them in any letter case or accent", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await account.push("Reflection", [
    reflection("2024-07-04", { score: 9, lesson: "The CAFÉ was worth the walk" }),
    reflection("2026-02-27", { score: 2, win: "Got up" }),
    reflection("2026-03-08", { score: 5, win: "Swam" }),
    reflection("2026-03-09", { score: 8, win: "Read" }),
  ]);
  await account.push("PassageNote", [
    { id: "note", passageId: 1, date: "2026-03-09", text: "Thoughts in a cafe" },
  ]);
  await signIn(page, account);
  await openTab(page, "Journal");
  await expect(page.getByText("2 nights · average 6.5")).toBeVisible();
  await expect(button(page, "Sunday 8 March: 5 out of 10, So-so")).toBeVisible();
  await expect(page.getByRole("heading", { name: "February 2026" })).toBeVisible();
  await expectAccessible(page);

  await search(page).fill(" cafè ");
  await expect(page.getByText("2 entries")).toBeVisible();
  await expect(button(page, /Thu 4 Jul 2024.*The CAFÉ was/)).toBeVisible();
  await expectAccessible(page);
  await search(page).fill("cafe swam");
  await expect(page.getByText("Nothing found")).toBeVisible();
  await button(page, "Clear search").click();

  await button(page, /Go to another month/).click();
  await button(page, "Decrease year").click();
  await button(page, "Decrease year").click();
  await page.getByRole("radio", { name: "July 2024" }).click();
  await expect(button(page, "Thursday 4 July 2024: 9 out of 10, Great")).toBeVisible();
  await expect(button(page, "Earlier month")).toBeDisabled();

  await search(page).fill("thoughts");
  await button(page, /Passage note/).click();
  await expect(page).toHaveURL(/\/passage\?date=2026-03-09/);
});

test("a missed night can be written, edited and deleted", async ({ page, newAccount }) => {
  const account = await newAccount();
  await signIn(page, account);
  await openTab(page, "Journal");
  await expect(page.getByText("Your journal starts tonight")).toBeVisible();
  await expect(button(page, "Write Monday 2 March")).toHaveCount(0);
  await button(page, "Write Tuesday 3 March").click();
  await winField(page).waitFor();
  await writeReflection(page, { score: 4, win: "Remembered late" });
  await button(page, "Done").click();

  await button(page, /Tue 3 Mar.*Remembered late/).click();
  await expectAccessible(page);
  await button(page, "Edit").click();
  await expect(winField(page)).toHaveValue("Remembered late");
  await writeReflection(page, { score: 6, win: "Better than I thought" });
  await button(page, "Done").click();
  await expect
    .poll(() => account.pull("Reflection"))
    .toMatchObject([{ date: "2026-03-03", score: 6 }]);

  await button(page, "Delete entry").click();
  await button(page, "Delete").click();
  await expect(button(page, "Write Tuesday 3 March")).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await account.pull("Reflection")))
    .not.toContain("Better");
});

test("the words that lose a conflict between two devices can be recovered", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await signIn(page, account);
  await goOffline(page);
  await writeReflection(page, { score: 7, win: "From the phone" });
  await button(page, "Done").click();
  await account.push("Reflection", [
    reflection("2026-03-10", { win: "From the tablet", completedAt: "2026-03-10T22:00:00.000Z" }),
  ]);
  await page.context().setOffline(false);

  await openTab(page, "Journal");
  await button(page, /Two versions.*From the tablet/).click({ timeout: 40_000 });
  await expect(page.getByText("From the phone")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Add it to this entry").click();
  await expect
    .poll(async () =>
      (await account.pull("Reflection")).map(({ win, conflictCopies }) => [
        win,
        conflictCopies ?? [],
      ]),
    )
    .toEqual([["From the tablet\n\nFrom the phone", []]]);
  await expect(page.getByText("Another version")).toHaveCount(0);
});
