import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";

import { startStandInModel } from "../../backend/test/model";
import { signIn } from "./account";
import { button, openTab, test } from "./fixtures";

type Model = Awaited<ReturnType<typeof startStandInModel>>;

/** For tests whose server talks to the stand-in model, which each test finds at its defaults. */
export const modelTest = test.extend<{ model: Model }, { standIn: Model }>({
  standIn: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
    async ({}, use) => {
      const model = await startStandInModel();
      await use(model);
      await model.close();
    },
    { scope: "worker" },
  ],
  serverEnv: [({ standIn }, use) => use(standIn.env), { scope: "worker" }],
  model: [
    async ({ standIn }, use) => {
      standIn.set();
      await use(standIn);
    },
    { auto: true },
  ],
});

export const PASSAGES = JSON.parse(
  readFileSync(new URL("../../core/data/passages.json", import.meta.url), "utf8"),
);

export const SHARING = { subscriber: true, aiSharing: true };

export const messageField = (page: Page) => page.getByRole("textbox", { name: "Message" });
export const replies = (page: Page) => page.getByRole("article", { name: "The coach said" });
export const questions = (page: Page) => page.getByRole("article", { name: "You said" });

export async function openCoach(page: Page, account: { name: string }) {
  await signIn(page, account);
  await openTab(page, "Coach");
}

export async function say(page: Page, text: string) {
  await messageField(page).fill(text);
  await button(page, "Send").click();
}
