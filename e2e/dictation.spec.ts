import type { Page } from "@playwright/test";

import { signIn } from "./support/account";
import { button, expect, goOffline, test } from "./support/fixtures";
import { winField, writeReflection } from "./support/reflection";

test.use({ permissions: ["microphone"] });

// A stand-in for the browser's recogniser, which needs a voice and a speech service.
const RECOGNISER = `globalThis.webkitSpeechRecognition = class extends EventTarget {
  start() { globalThis.recogniser = this; }
  stop() { this.emit("end"); }
  abort() { this.aborted = true; }
  emit(type, fields) { this.dispatchEvent(Object.assign(new Event(type), fields)); }
  hear(transcript, isFinal) {
    this.emit("result", { resultIndex: 0, results: [Object.assign([{ transcript }], { isFinal })] });
  }
}`;

const hear = (page: Page, words: string, final = false) =>
  page.evaluate(`recogniser.hear(${JSON.stringify(words)}, ${final})`);

async function dictate(page: Page) {
  await button(page, "Dictate").click();
  await expect(
    page.getByText("Your browser may send your voice to its speech service."),
  ).toBeVisible();
}

test.beforeEach(({ page }) => page.addInitScript(RECOGNISER));

test("speech appears live after what is typed, and typing takes over from it", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await signIn(page, account);
  await button(page, "Start reflection").click();
  await winField(page).fill("I ran");
  await dictate(page);
  await hear(page, "in the rein");
  await expect(winField(page)).toHaveValue("I ran in the rein");
  await hear(page, "in the rain.", true);
  await hear(page, " it was cold", true);
  await button(page, "Stop dictating").click();
  await expect(winField(page)).toHaveValue("I ran in the rain. It was cold");

  await dictate(page);
  await winField(page).fill("I walked");
  await expect(button(page, "Dictate")).toBeVisible();
  expect(await page.evaluate("recogniser.aborted")).toBe(true);
  await hear(page, "late words", true);
  await writeReflection(page, { score: 7 });
  await expect
    .poll(() => account.pull("Reflection"))
    .toMatchObject([{ win: "I walked", voiceUsed: true }]);
});

test("offline it falls back to typing, and a refusal hides the microphone", async ({
  page,
  newAccount,
}) => {
  await signIn(page, await newAccount());
  await button(page, "Start reflection").click();
  await dictate(page);
  await goOffline(page);
  await page.evaluate(`recogniser.emit("error", { error: "network" })`);
  await expect(
    page.getByText("Dictation needs a connection on this device. You can type."),
  ).toBeVisible();

  await page.context().setOffline(false);
  await page.reload();
  await dictate(page);
  await page.evaluate(`recogniser.emit("error", { error: "not-allowed" })`);
  await expect(page.getByText("The microphone is off for this app.")).toBeVisible();
  await expect(button(page, "Dictate")).toHaveCount(0);
});
