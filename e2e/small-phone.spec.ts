import { signIn } from "./support/account";
import { SHARING } from "./support/coach";
import { expect, setClock, test } from "./support/fixtures";
import { habit, reflection } from "./support/records";

test.use({ viewport: { width: 320, height: 568 } });

test("a long word in a brief wraps within the screen", async ({ page, newAccount }) => {
  const account = await newAccount(SHARING);
  const name = "Donaudampfschifffahrtsgesellschaftskapitän";
  await account.push("Habit", [habit("long", "2026-03-01", { name, kind: "dont" })]);
  await account.push("Reflection", [reflection("2026-03-09", { goal: "Run before work" })]);
  await setClock(page, "2026-03-10T08:00:00Z");
  await signIn(page, account);
  await page.goto("/brief");
  const action = await page.getByRole("listitem").getByText(name).first().boundingBox();
  expect(action!.x + action!.width).toBeLessThan(320);
});
