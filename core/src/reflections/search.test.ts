import fc from "fast-check";
import { expect, test } from "vitest";

import { SEEDED } from "../../test/nights";
import { excerpt, fold, holdsAll, searchTerms } from "./search";

const finds = (text: string, query: string) => holdsAll(fold(text), searchTerms(query));

test.each([
  ["Coffee at the Café", "CAFE"],
  ["the cafe", "café"],
  ["Cafe\u0301", "café"],
  ["Große Straße", "strasse"],
  ["İstanbul, Diyarbakır", "istanbul diyarbakir"],
  ["Łódź and Tromsø", "lodz tromso"],
  ["ΟΔΌΣ", "οδος"],
  ["Ёлка", "елка"],
  ["I didn’t go", "didn't"],
  ["I didn't go", "didnt"],
  ["今日は散歩した", "散歩"],
  ["مَدْرَسَة", "مدرسة"],
  ["so ❤️ today", "❤"],
  ["a long\nrun", "  “run,”  long "],
  ["learnt c++ (a bit)", "c++ (a"],
])("%s is found by %s", (text, query) => {
  expect(finds(text, query)).toBe(true);
});

test("every word must be there, and none is a pattern", () => {
  expect(finds("a long run", "long swim")).toBe(false);
  expect(finds("a long run", "r*n")).toBe(false);
  expect(searchTerms("  , ")).toEqual([]);
});

test("an excerpt marks the words as they were written, and drops a long lead", () => {
  expect(excerpt("Die Große Straße", "strasse")).toEqual({
    before: "Die Große ",
    match: "Straße",
    after: "",
  });
  expect(excerpt("Cafe\u0301 au lait", "cafe")?.match).toBe("Cafe\u0301");
  expect(excerpt(`${"word ".repeat(30)}swim`, "swim")?.before).toMatch(/^…(word ){7}$/);
  expect(excerpt("run", "swim")).toBeNull();
});

test("any part of a text finds it in any letter case, and its excerpt alters nothing", () => {
  const letters = fc.array(fc.constantFrom(..."aZéßøİıΣς日한🙂’ \n"), {
    minLength: 1,
    maxLength: 30,
  });
  fc.assert(
    fc.property(letters, fc.nat(29), fc.nat(6), (characters, from, length) => {
      const text = characters.join("");
      const query = characters
        .slice(from % characters.length)
        .slice(0, length + 1)
        .join("")
        .toUpperCase();
      expect(finds(text, query)).toBe(true);
      for (const term of searchTerms(query)) {
        const { before, match, after } = excerpt(text, term)!;
        expect(before + match + after).toBe(text);
        expect(fold(match)).toContain(term);
      }
    }),
    SEEDED,
  );
});
