import { signIn } from "./support/account";
import { expect, expectAccessible, openTab, setClock, test } from "./support/fixtures";
import { habit, habitLog, reflection } from "./support/records";
import { writeReflection } from "./support/reflection";

test("acceptance 7: patterns compute at the seventh reflection, without AI sharing", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount({ subscriber: true });
  const days = [1, 2, 3, 4, 5, 6].map((date) => `2026-03-0${date}`);
  await account.push("Habit", [habit("Walk", days[0])]);
  await account.push(
    "HabitLog",
    days.slice(0, 3).map((day) => habitLog("Walk", day)),
  );
  await account.push(
    "Reflection",
    days.map((day, index) => reflection(day, { score: index < 3 ? 8 : 5 })),
  );
  await setClock(page, "2026-03-07T21:00Z");
  await signIn(page, account);
  await openTab(page, "Insights");
  await expect(page.getByRole("heading", { name: "6 of 7 entries" })).toBeVisible();
  await expectAccessible(page);

  await openTab(page, "Today");
  await writeReflection(page, { score: 5 });
  await page.goto("/insights");
  await expect(page.getByText("Goes with better days · Early signal")).toBeVisible();
  await expect(
    page.getByText("You averaged 8.0 on days you did it (3 days) and 5.0 on the other days (4)."),
  ).toBeVisible();
  await expect(page.getByText("AI sharing is off")).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(() => account.pull("Pattern"))
    .toMatchObject([{ habitId: "Walk", direction: "best", lift: 3, sampleDays: 7 }]);
});
