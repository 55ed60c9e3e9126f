import type { Page } from "@playwright/test";

import { signIn, todayTitle } from "./support/account";
import { setDevice } from "./support/device";
import { button, expect, expectAccessible, setClock, test } from "./support/fixtures";
import { writeReflection } from "./support/reflection";

const LOCATION = "GPS 51.5007N 0.1246W";
const photo = (page: Page) => page.getByRole("img", { name: "Photo of the day" });
const sizeShown = (page: Page) =>
  photo(page).evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]);

/** A JPEG with a location in its Exif segment. */
async function jpeg(page: Page, width: number, height: number) {
  const url = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      canvas.getContext("2d")!.fillRect(0, 0, 50, 50);
      return canvas.toDataURL("image/jpeg");
    },
    { width, height },
  );
  const plain = Buffer.from(url.split(",")[1], "base64");
  const exif = Buffer.from(`Exif\0\0${LOCATION}`);
  return Buffer.concat([
    plain.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, exif.length + 2]),
    exif,
    plain.subarray(2),
  ]);
}

async function choose(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a photo").click();
  await (await chooser).setFiles({ name: "day.jpg", mimeType: "image/jpeg", buffer });
}

async function attach(page: Page, width: number, height: number) {
  await button(page, "Start reflection").click();
  await button(page, "Add photo").click();
  await choose(page, await jpeg(page, width, height));
}

const filesHeld = (page: Page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open("habit-coach-photos");
        opening.onsuccess = () => {
          const counting = opening.result.transaction("photos").objectStore("photos").count();
          counting.onsuccess = () => resolve(counting.result);
          opening.result.close();
        };
      }),
  );

test("a backed-up photo is shrunk, loses its location, opens on a new phone and goes with its entry", async ({
  page,
  browser,
  server,
  newAccount,
}) => {
  const account = await newAccount();
  await signIn(page, account);
  await attach(page, 4000, 3000);
  await expect(page.getByText("Otherwise they stay on this phone only")).toBeVisible({
    timeout: 40_000,
  });
  await expectAccessible(page);
  await button(page, "Back up photos").click();
  await writeReflection(page, { score: 8 });
  await expect.poll(async () => (await account.call("GET", "/photos")).names).toHaveLength(1);
  const [{ date, photoPath }] = await account.pull("Reflection");
  const backup = await fetch(`${server.url}/photos/${photoPath}`, {
    headers: { authorization: `Bearer ${account.token}` },
  });
  const bytes = Buffer.from(await backup.arrayBuffer());
  expect([bytes.readUInt16BE(), bytes.includes(LOCATION)]).toEqual([0xffd8, false]);

  const newPhone = await browser.newPage({ baseURL: server.url });
  await signIn(newPhone, account);
  await newPhone.goto(`/entry/${date}`);
  await expect.poll(() => sizeShown(newPhone)).toEqual([1600, 1200]);
  await newPhone.close();

  await page.goto(`/entry/${date}`);
  await button(page, "Delete entry").click();
  await button(page, "Delete").click();
  await expect.poll(() => filesHeld(page)).toBe(0);
  await expect.poll(async () => (await account.call("GET", "/photos")).names).toEqual([]);
});

test("without backup a photo stays on this phone, through signing out, until the account goes", async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  await setClock(page, "2026-03-10T21:00:00Z");
  await signIn(page, account);
  await attach(page, 300, 400);
  await button(page, "Keep on this phone only").click();
  await writeReflection(page, { score: 8 });
  await expect.poll(() => account.pull("Reflection")).toHaveLength(1);

  await page.clock.setSystemTime("2026-03-12T21:00:00Z");
  await page.goto("/settings");
  await button(page, /^Sign out/).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Sign out" })
    .or(page.getByLabel("Your name"))
    .click();
  await page.getByLabel("Your name").waitFor();
  await signIn(page, account);
  await page.getByTestId("screens-loaded").waitFor({ state: "attached" });
  await page.goto("/entry/2026-03-10");
  await expect.poll(() => sizeShown(page)).toEqual([300, 400]);
  expect((await account.call("GET", "/photos")).names).toEqual([]);

  await account.call("DELETE", "/account");
  await page.reload();
  await page.getByLabel("Your name").waitFor();
  await expect.poll(() => filesHeld(page)).toBe(0);
});

test("a draft keeps its photo, and a replaced or discarded one leaves no file", async ({
  page,
  newAccount,
}) => {
  await signIn(page, await newAccount({ photoBackup: false }));
  await page.getByTestId("screens-loaded").waitFor({ state: "attached" });
  await attach(page, 300, 400);
  await button(page, "Change or remove the photo").click();
  await choose(page, await jpeg(page, 200, 100));
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect.poll(() => filesHeld(page)).toBe(1);

  await page.reload();
  await expect.poll(() => sizeShown(page)).toEqual([200, 100]);
  await page.getByTestId("screens-loaded").waitFor({ state: "attached" });
  await button(page, "Discard").click();
  await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
  await expect.poll(() => filesHeld(page)).toBe(0);
  await button(page, "Back").click();
  await expect(todayTitle(page)).toBeVisible();
});

test("a file that is no photo, or a refusal, gets a message", async ({ page, newAccount }) => {
  await signIn(page, await newAccount());
  await button(page, "Start reflection").click();
  await button(page, "Add photo").click();
  await choose(page, Buffer.from("not a photo"));
  await expect(page.getByRole("alert")).toContainText("could not be read as a photo");
  await setDevice(page, "photos", "denied");
  await button(page, "Choose a photo").click();
  await expect(page.getByRole("alert")).toContainText("Allow it in Settings");
});
