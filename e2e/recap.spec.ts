import { signIn } from "./support/account";
import { SHARING } from "./support/coach";
import { button, expect, expectAccessible, openTab, setClock, test } from "./support/fixtures";
import { habit, habitLog, reflection } from "./support/records";

const WEEK = [2, 3, 4, 5, 6, 7, 8].map((date) => `2026-03-0${date}`);

/** Silent MPEG-1 Layer III frames, 128 kbit/s at 44.1 kHz: about 38 to a second. */
function silence(seconds: number) {
  const frame = Buffer.concat([Buffer.from([0xff, 0xfb, 0x90, 0xc0]), Buffer.alloc(413)]);
  return Buffer.concat(Array.from({ length: Math.round(seconds * 38.28) }, () => frame));
}

async function openInsights(page, account, days: string[]) {
  const entries = days.map((day, index) =>
    reflection(day, { score: index < 4 ? 8 : 4, win: `Planted row ${index}` }),
  );
  await account.push("Reflection", entries);
  await setClock(page, "2026-03-11T09:00Z");
  await signIn(page, account);
  await openTab(page, "Insights");
}

test("two entries are not enough for a recap", async ({ page, newAccount }) => {
  const account = await newAccount(SHARING);
  await openInsights(page, account, WEEK.slice(0, 2));
  await expect(page.getByText("Not enough entries")).toBeVisible();
  expect(await account.pull("WeeklyRecap")).toEqual([]);
});

test("the recap is made on the week's first open, and failed audio leaves its text", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount(SHARING);
  await account.push("Habit", [habit("Walk", WEEK[0])]);
  await account.push(
    "HabitLog",
    WEEK.slice(0, 4).map((day) => habitLog("Walk", day)),
  );
  await openInsights(page, account, WEEK);
  const text = button(page, "2 Mar – 8 Mar")
    .locator("..")
    .getByText(/Planted row/)
    .first();
  await expect(text).toBeVisible();
  expect(await account.pull("WeeklyRecap")).toMatchObject([
    { weekStart: WEEK[0], status: "ready" },
  ]);
  await expect(page.getByText("The coach's reading").locator("..")).toContainText(/walk/i);
  await expectAccessible(page);

  // The test server has no voice.
  await button(page, "Listen to the recap").click();
  await expect(page.getByText("The audio could not be made.")).toBeVisible();
  await expect(text).toBeVisible();
});

test("the player waits while the recap is spoken, then plays and pauses it", async ({
  page,
  newAccount,
}) => {
  const tokens: string[] = [];
  await page.route("**/ai/recap/*/audio", (route) =>
    tokens.push(route.request().headers().authorization) === 1
      ? route.fulfill({ status: 202 })
      : route.fulfill({ contentType: "audio/mpeg", body: silence(30) }),
  );
  await openInsights(page, await newAccount(SHARING), WEEK.slice(0, 3));
  await button(page, "Listen to the recap").click();
  await expect(page.getByText("Recording it for you.")).toBeVisible();
  await expect(page.getByText(/^0:0[1-9] \/ 0:30$/)).toBeVisible();
  await button(page, "Pause").click();
  await expect(button(page, "Play")).toBeVisible();
  expect(tokens).toEqual([expect.stringMatching(/^Bearer /), expect.stringMatching(/^Bearer /)]);
});

for (const recapPhotos of [true, false]) {
  test(`the week's photos are ${recapPhotos ? "shown" : "left out"} as the user chose`, async ({
    page,
    newAccount,
  }) => {
    const account = await newAccount({ ...SHARING, recapPhotos });
    await account.push("Reflection", [reflection(WEEK[6], { photoPath: "sunday.jpg" })]);
    await openInsights(page, account, WEEK.slice(0, 3));
    await expect(button(page, "Listen to the recap")).toBeVisible();
    await expect(page.getByRole("group", { name: "The week's photos" })).toHaveCount(
      Number(recapPhotos),
    );
  });
}
