import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { submitName, todayTitle } from "./account";
import { button } from "./fixtures";

/** Signs in under a new name and skips onboarding. */
export async function startAsNewUser(page: Page, name: string = randomUUID()) {
  await page.goto("/");
  await submitName(page, name);
  for (const step of [1, 2, 3]) {
    await page.getByText(`${step} / 3`).waitFor();
    await button(page, "Skip").click();
  }
  await todayTitle(page).waitFor();
  return name;
}
