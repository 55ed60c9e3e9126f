import { signIn } from "./support/account";
import { expect, setClock, test } from "./support/fixtures";
import { reflection } from "./support/records";

for (const [goal, shown] of [
  ["Run before work", 1],
  ["Kill myself", 0],
] as const) {
  test(`Today ${shown ? "repeats" : "never repeats"} the goal "${goal}"`, async ({
    page,
    newAccount,
  }) => {
    const account = await newAccount();
    await account.push("Reflection", [reflection("2026-03-09", { goal })]);
    await setClock(page, "2026-03-10T08:00:00Z");
    await signIn(page, account);
    await expect(page.getByText(`Goal: ${goal}`)).toHaveCount(shown);
  });
}
