import AxeBuilder from "@axe-core/playwright";
import { test as base, expect, type Page } from "@playwright/test";

import { type Account, type AccountOptions, createAccount } from "./account";
import { launchServer, type Server } from "./server";

export const test = base.extend<
  { newAccount: (options?: AccountOptions) => Promise<Account> },
  { server: Server; serverEnv: Record<string, string> }
>({
  serverEnv: [{}, { scope: "worker", option: true }],
  server: [
    async ({ serverEnv }, use) => {
      const server = await launchServer(serverEnv);
      await use(server);
      await server.close();
    },
    { scope: "worker", timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  newAccount: ({ server }, use) => use((options) => createAccount(server.url, options)),
  page: async ({ page }, use) => {
    const uncaught: string[] = [];
    page.on("pageerror", (error) => uncaught.push(error.stack ?? error.message));
    await use(page);
    expect(uncaught).toEqual([]);
  },
});

export { expect };

/** Sets the page's clock, which then runs on. Use a date in the past: the server caps stamps. */
export async function setClock(page: Page, time: string) {
  await page.clock.install({ time: new Date(time) });
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name, exact: true }).click();
}

/** Every screen's code is fetched once Today is drawn, so wait for that before going offline. */
export async function goOffline(page: Page) {
  await page.locator("[data-testid=screens-loaded]").waitFor({ state: "attached" });
  await page.context().setOffline(true);
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}
