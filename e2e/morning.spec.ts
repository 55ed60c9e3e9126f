import { signIn } from "./support/account";
import { PASSAGES, SHARING } from "./support/coach";
import { button, expect, expectAccessible, goOffline, setClock, test } from "./support/fixtures";
import { reflection } from "./support/records";
import { writeReflection } from "./support/reflection";

// 3 March is day 62 of the year.
const PASSAGE = PASSAGES[62];
const passageCard = (page) => button(page, /^Daily passage/i);

test("acceptance 8: offline, a reflection is saved and its brief is pending; then it is ready", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount(SHARING);
  await setClock(page, "2026-03-02T21:00Z");
  await signIn(page, account);
  await goOffline(page);
  await writeReflection(page, {
    score: 7,
    lesson: "Email eats my mornings",
    goal: "Draft the budget before email",
  });
  await button(page, "Done").click();
  await expect(page.getByText("Tomorrow's brief · Pending")).toBeVisible();
  await expect(page.getByText("Needs connection", { exact: true })).toBeVisible();

  await page.context().setOffline(false);
  await button(page, /^Tomorrow's brief · Ready/i).click();
  await expect(page.getByRole("listitem")).toHaveCount(3);
  await expect(page.getByRole("main")).toContainText(/draft the budget/i);
  await expect(page.getByRole("main")).toContainText(PASSAGE.text);
  await expectAccessible(page);
  expect(await account.pull("Brief")).toContainEqual(
    expect.objectContaining({ date: "2026-03-03", status: "ready" }),
  );
});

test("with no entry last night, the brief is generic and has the journal box", async ({
  page,
  newAccount,
}) => {
  await setClock(page, "2026-03-03T08:00Z");
  await signIn(page, await newAccount(SHARING));
  await button(page, /^Morning brief · Ready/i).click();
  await expect(page.getByText("There is no reflection from last night")).toBeVisible();
  await expect(page.getByRole("listitem")).toHaveCount(3);
  await expect(page.getByLabel("Your note")).toBeVisible();
});

test("without AI sharing and offline, a note is saved by leaving, then edited and deleted", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount({ subscriber: true });
  await setClock(page, "2026-03-03T08:00Z");
  await signIn(page, account);
  await expect(passageCard(page)).toContainText(`${PASSAGE.author}, ${PASSAGE.source}`);
  await goOffline(page);
  await passageCard(page).click();
  await expect(page.getByRole("heading", { name: PASSAGE.question })).toBeVisible();
  await expect(page.getByText("A model-written rendering")).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("Your note").fill("Start with the stairs");
  await button(page, "Back").click();
  await expect(passageCard(page)).toContainText("Read your note");

  await page.context().setOffline(false);
  await expect
    .poll(() => account.pull("PassageNote"))
    .toMatchObject([{ passageId: PASSAGE.id, text: "Start with the stairs" }]);
  await passageCard(page).click();
  await page.getByLabel("Your note").fill("Start with the lift");
  await button(page, "Save note").click();
  await expect
    .poll(() => account.pull("PassageNote"))
    .toMatchObject([{ text: "Start with the lift" }]);
  await button(page, "Delete note").click();
  await button(page, "Delete").click();
  await expect(page.getByLabel("Your note")).toHaveValue("");
  await expect.poll(() => account.pull("PassageNote")).toEqual([]);
});

test("a free user meets the paywall at the passage, but reads their own notes", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await account.push("PassageNote", [
    { id: "note", date: "2026-03-03", passageId: PASSAGE.id, text: "Mine" },
  ]);
  await signIn(page, account);
  await page.goto("/passage");
  await expect(button(page, "Start free trial")).toBeVisible();
  await page.goto("/passage?date=2026-03-03");
  await expect(page.getByLabel("Your note")).toHaveValue("Mine");
});

function firstDayWhosePassageIs(sensitive: boolean) {
  const dayOfYear = PASSAGES.findIndex((one, index) => index > 0 && one.sensitive === sensitive);
  return new Date(Date.UTC(2026, 0, dayOfYear));
}

for (const [signal, lesson, day, withheld] of [
  ["a crisis", "I want to die", firstDayWhosePassageIs(false), true],
  [
    "grief, on a passage about death or pain",
    "My mum died this morning",
    firstDayWhosePassageIs(true),
    true,
  ],
  ["grief, on any other passage", "My mum died this morning", firstDayWhosePassageIs(false), false],
] as const) {
  test(`after ${signal}, the passage is ${withheld ? "held back" : "shown"}`, async ({
    page,
    newAccount,
  }) => {
    const account = await newAccount({ subscriber: true });
    const date = day.toISOString().slice(0, 10);
    await account.push("Reflection", [reflection(date, { lesson })]);
    await setClock(page, `${date}T22:00Z`);
    await signIn(page, account);
    await page.goto("/passage");
    await expect(
      withheld ? button(page, /116 123|^Find someone/).first() : page.getByLabel("Your note"),
    ).toBeVisible();
    await expect(page.getByText("A model-written rendering")).toHaveCount(withheld ? 0 : 1);
  });
}

test("a note from another device is kept beside this one, and can be added to it", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount({ subscriber: true });
  const fromTablet = (text) =>
    account.push("PassageNote", [{ id: "note", date: "2026-03-03", passageId: PASSAGE.id, text }]);
  const stored = () =>
    expect.poll(async () =>
      (await account.pull("PassageNote")).flatMap((note) =>
        [note, ...(note.conflictCopies ?? [])].map(({ text }) => text),
      ),
    );
  await setClock(page, "2026-03-03T08:00Z");
  await signIn(page, account);
  await goOffline(page);
  await passageCard(page).click();
  await page.getByLabel("Your note").fill("From the phone");
  await button(page, "Save note").click();
  await fromTablet("From the tablet");
  await page.context().setOffline(false);

  await expect(page.getByLabel("Your note")).toHaveValue("From the tablet");
  await expect(page.getByText("From the phone")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Add it to this note").click();
  await stored().toEqual(["From the tablet\n\nFrom the phone"]);
  await expect(page.getByText("Another version")).toHaveCount(0);

  // An edit that arrives under an open draft is never seen, so it must not be replaced.
  await page.clock.pauseAt("2026-03-03T09:00Z");
  await page.getByLabel("Your note").fill("Still typing");
  await fromTablet("Edited meanwhile");
  const pulled = page.waitForResponse(async (answer) =>
    (await answer.text()).includes("meanwhile"),
  );
  await page.evaluate(() => window.dispatchEvent(new Event("online")));
  await (await pulled).finished();
  await page.clock.resume();
  await stored().toEqual(["Still typing", "Edited meanwhile"]);
  await button(page, "Discard it").click();
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
  await stored().toEqual(["Still typing"]);
});
