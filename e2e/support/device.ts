// The browser's stand-ins for a phone keep their state in localStorage.
import type { Page } from "@playwright/test";

export async function setDevice(page: Page, name: string, value: unknown) {
  await page.evaluate(
    ([key, text]) => localStorage.setItem(key, text),
    [`device.${name}`, JSON.stringify(value)],
  );
}

export async function readDevice(page: Page, name: string) {
  return JSON.parse(await page.evaluate((key) => localStorage.getItem(key), `device.${name}`));
}

/** What the app sees as going to the background, or coming back. */
export async function setVisibility(page: Page, state: "hidden" | "visible") {
  await page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, state);
}
