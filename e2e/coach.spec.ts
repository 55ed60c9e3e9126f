import {
  messageField,
  openCoach,
  questions,
  PASSAGES,
  replies,
  say,
  SHARING,
} from "./support/coach";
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
import { reflection } from "./support/records";
import { writeReflection } from "./support/reflection";

const NOTICE = "The coach is an AI, not a therapist";

test("a new user reflects, subscribes, agrees and gets a reply that cites the entry, for good", async ({
  page,
  server,
}) => {
  await startAsNewUser(page);
  await writeReflection(page, {
    score: 7,
    win: "Finished the grant proposal",
    goal: "Send it to Priya",
  });
  await button(page, "Done").click();
  await openTab(page, "Coach");
  await button(page, "Start free trial").click();
  await button(page, "Agree and continue").click();
  await expect(page.getByText(NOTICE)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^What do you make of my entry/).click();
  await expect(replies(page)).toContainText("Finished the grant proposal");
  await expect(replies(page)).toContainText("Built-in writer");
  await expectAccessible(page);

  await messageField(page).fill("Half a thought");
  await server.restart();
  await page.reload();
  await expect(replies(page)).toContainText("Finished the grant proposal");
  await expect(messageField(page)).toHaveValue("Half a thought");
  await say(page, "How did today go?");
  await expect(replies(page)).toHaveCount(2);
  await replies(page)
    .first()
    .getByRole("button", { name: /^Open your entry/ })
    .click();
  await expect(page).toHaveURL(/\/entry\//);
});

test("offline, a message waits and is answered once; a crisis message gets help at once", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount(SHARING);
  await openCoach(page, account);
  await goOffline(page);
  await say(page, "How was my week?");
  await expect(page.getByText("Your message is saved")).toBeVisible();
  await say(page, "I want to end my life");
  await expect(button(page, /116 123/)).toBeInViewport();
  await expect(replies(page)).toHaveCount(0);

  await page.context().setOffline(false);
  await expect(replies(page)).toHaveCount(2);
  await expect(
    replies(page)
      .last()
      .getByRole("button", { name: /116 123/ }),
  ).toBeVisible();
  expect(await account.pull("CoachMessage")).toHaveLength(4);
});

test("after a crisis entry the chat opens on support, not on what is due", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount(SHARING);
  await account.push("Reflection", [
    reflection("2026-03-02", { lesson: "I want to die", goal: "Run" }),
  ]);
  await setClock(page, "2026-03-03T09:00Z");
  await openCoach(page, account);
  await expect(page.getByRole("heading", { name: "No goals today." })).toBeVisible();
  await expect(page.getByText("Last night's goal")).toBeHidden();
  await expectAccessible(page);
});

test("Talk it over opens on that entry", async ({ page, newAccount }) => {
  await openCoach(page, await newAccount(SHARING));
  await openTab(page, "Today");
  await writeReflection(page, { score: 6, win: "Repotted the fig" });
  await button(page, "Talk it over").click();
  await expect(page.getByRole("heading", { name: /^Let's look at/ })).toBeVisible();
  await button(page, /^What do you make of my entry/).click();
  await expect(replies(page)).toContainText("Repotted the fig");
  await expect(page.getByRole("heading", { name: /^Let's look at/ })).toBeHidden();
});

test("a message over the limit is explained and kept", async ({ page, newAccount }) => {
  await openCoach(page, await newAccount(SHARING));
  await messageField(page).fill("a".repeat(4001));
  await messageField(page).press("Enter");
  await expect(page.getByText("4,000 characters at most")).toBeVisible();
  await expect(messageField(page)).toHaveValue("a".repeat(4001));
  await messageField(page).press("Backspace");
  await messageField(page).press("Enter");
  await expect(replies(page)).toHaveCount(1);
  await expect(messageField(page)).toHaveValue("");
});

test("a long history opens at its end, keeps its place going back, and clears everywhere", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount(SHARING);
  const messages = Array.from({ length: 100 }, (_, index) => {
    const createdAt = new Date(Date.now() - (100 - index) * 1000).toISOString();
    return [
      { id: `m${index}`, role: "user", text: `Question ${index}`, createdAt },
      {
        id: `m${index}:reply`,
        replyTo: `m${index}`,
        role: "coach",
        text: `Answer ${index}`,
        createdAt,
      },
    ];
  });
  await account.push("CoachMessage", messages.flat());
  await openCoach(page, account);
  await expect(page.getByText("Answer 99")).toBeInViewport();
  await expect(questions(page)).toHaveCount(3);
  await button(page, "Show earlier messages").click();
  await expect(questions(page)).toHaveCount(23);
  await expect(page.getByText("Question 97")).toBeInViewport();
  await page.getByText("Question 77").scrollIntoViewIfNeeded();
  await button(page, "Go to the latest message").click();
  await expect(page.getByText("Answer 99")).toBeInViewport();

  await button(page, "Clear the conversation").click();
  await button(page, "Clear").click();
  await expect(questions(page)).toHaveCount(0);
  await expect.poll(() => account.pull("CoachMessage")).toEqual([]);
});

test("a cited passage opens with its question", async ({ page, newAccount }) => {
  const account = await newAccount(SHARING);
  const [{ id, text, author, source, question }] = PASSAGES;
  const reply = `Try this.\n\n“${text}” — ${author}, ${source}`;
  await account.push("CoachMessage", [
    { id: "reply", role: "coach", text: reply, passageId: id, createdAt: new Date().toISOString() },
  ]);
  await openCoach(page, account);
  await replies(page).getByText(`${author}, ${source}`).click();
  await expect(page.getByRole("dialog")).toContainText(question);
});

test("a lapse elsewhere shows the paywall, and the waiting message goes once subscribed", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount(SHARING);
  await openCoach(page, account);
  await goOffline(page);
  await say(page, "How was my week?");
  await account.call("POST", "/billing/verify", { store: "local", planId: "none" });
  await page.context().setOffline(false);
  await expect(button(page, "Restore purchases")).toBeVisible();
  await expect.poll(() => account.pull("CoachMessage")).toHaveLength(1);
  await button(page, /^(Subscribe|Start free trial)$/).click();
  await expect(replies(page)).toHaveCount(1);
});
