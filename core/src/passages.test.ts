import { describe, expect, it } from "vitest";

import { THEMES } from "./coaching";
import { dayRange } from "./day";
import { dailyPassage, passageById, PASSAGES } from "./passages";

const after = (index, days) => PASSAGES[(index + days) % PASSAGES.length];

describe("the passage library", () => {
  it("holds 366 different passages, at least 100 by each author", () => {
    expect(PASSAGES).toHaveLength(366);
    expect(new Set(PASSAGES.map(({ text }) => text)).size).toBe(366);
    for (const author of ["Marcus Aurelius", "Epictetus", "Seneca"]) {
      expect(PASSAGES.filter((passage) => passage.author === author).length).toBeGreaterThan(99);
    }
  });

  // Notes and briefs store the id, so an id must never move to another section.
  it("keeps each id on its source", async () => {
    const lines = PASSAGES.map((_, index) => `${index + 1} ${passageById(index + 1).source}\n`);
    await expect(lines.join("")).toMatchFileSnapshot("./passage-ids.snap");
    expect(passageById(367)).toBeUndefined();
  });

  it("gives each passage 12 to 110 words, known themes and one question of its own", () => {
    for (const { text, themes, question } of PASSAGES) {
      expect(text.split(" ").length).toBeGreaterThanOrEqual(12);
      expect(text.split(" ").length).toBeLessThanOrEqual(110);
      expect(themes.length).toBeGreaterThan(0);
      expect(THEMES).toEqual(expect.arrayContaining(themes));
      expect(question).toMatch(/^[^?\n]+\?$/);
    }
    expect(new Set(PASSAGES.map(({ question }) => question)).size).toBe(366);
  });

  it.each(THEMES)("has a fortnight of unmarked passages on %s", (theme) => {
    const usable = PASSAGES.filter(({ themes, sensitive }) => themes.includes(theme) && !sensitive);
    expect(usable.length).toBeGreaterThanOrEqual(14);
  });

  it("changes author and theme every day, and spreads out the marked passages", () => {
    PASSAGES.forEach((passage, index) => {
      const next = after(index, 1);
      expect(next.author).not.toBe(passage.author);
      expect(next.themes.filter((theme) => passage.themes.includes(theme))).toEqual([]);
      expect([0, 1, 2, 3].filter((days) => after(index, days).sensitive).length).toBeLessThan(2);
    });
  });
});

describe("the daily passage", () => {
  it("is the day of the year modulo the count", () => {
    expect(dailyPassage("2027-01-01")).toBe(PASSAGES[1]);
    expect(dailyPassage("2027-03-01")).toBe(PASSAGES[60]);
    expect(dailyPassage("2028-03-01")).toBe(PASSAGES[61]);
    expect(dailyPassage("2028-12-31")).toBe(PASSAGES[0]);
  });

  it("does not repeat within a leap year", () => {
    expect(new Set(dayRange("2028-01-01", "2028-12-31").map(dailyPassage)).size).toBe(366);
  });
});
