import type { Page } from "@playwright/test";

export interface Answers {
  score: number;
  win?: string;
  lesson?: string;
  goal?: string;
}

const press = (page: Page, name: string) => page.getByRole("button", { name, exact: true }).click();

export const scoreSlider = (page: Page) => page.getByRole("slider", { name: "Day score" });
export const winField = (page: Page) => page.getByRole("textbox", { name: /win\?$/ });
export const lessonField = (page: Page) => page.getByRole("textbox", { name: /teach you\?$/ });
export const goalField = (page: Page) => page.getByRole("textbox", { name: /goal.*\?$/ });

/** Fills in the open reflection from step 1, and stops before Finish. */
export async function answerQuestions(page: Page, { score, win, lesson, goal }: Answers) {
  await scoreSlider(page).fill(String(score));
  if (win !== undefined) await winField(page).fill(win);
  await press(page, "Next");
  await (lesson === undefined ? lessonField(page).waitFor() : lessonField(page).fill(lesson));
  await press(page, "Next");
  await (goal === undefined ? goalField(page).waitFor() : goalField(page).fill(goal));
}

/** From Today, or from step 1 of an open reflection, to its Summary, which "Done" leaves. */
export async function writeReflection(page: Page, answers: Answers) {
  if (new URL(page.url()).pathname !== "/reflect") {
    await page.getByRole("button", { name: /^(Start|Edit|Continue) .*reflection$/ }).click();
  }
  await answerQuestions(page, answers);
  await press(page, "Finish");
  await page.getByRole("heading", { name: /^(Reflection|Your words are) saved$/ }).waitFor();
}
