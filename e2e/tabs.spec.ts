import { signIn } from "./support/account";
import { expect, openTab, test } from "./support/fixtures";

test("a covered tab stays as it was left, out of the keyboard's reach", async ({
  page,
  newAccount,
}) => {
  await signIn(page, await newAccount());
  await openTab(page, "Habits");
  const dont = page.getByRole("tab", { name: "Don't" });
  const element = await dont.elementHandle();

  await openTab(page, "Today");
  await element.focus();
  expect(await element.evaluate((tab) => tab === document.activeElement)).toBe(false);

  await openTab(page, "Habits");
  expect(await dont.evaluate((tab, before) => tab === before, element)).toBe(true);
});
