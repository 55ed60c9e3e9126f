import { describe, expect, it } from "vitest";

import { clockTime, day, name, text } from "./fields";

describe("names", () => {
  it("are trimmed, and must not be blank", () => {
    expect(name(60).parse("  Run\n")).toBe("Run");
    expect(name(60).safeParse(" \u00a0").error?.issues[0].message).toBe("Give it a name.");
  });

  it.each(["a", "😀", "👍🏽", "👨‍👩‍👧‍👦", "🇨🇭", "❤️", "e\u0301", "1️⃣"])(
    "count %s as one character",
    (character) => {
      expect(name(60).safeParse(character.repeat(60)).success).toBe(true);
      expect(name(60).safeParse(character.repeat(61)).error?.issues[0].message).toBe(
        "Keep the name to 60 characters.",
      );
    },
  );
});

it("keeps free text as typed, and names its limit", () => {
  expect(text().parse("  a\r\nb ")).toBe("  a\r\nb ");
  expect(text().safeParse("x".repeat(10_001)).error?.issues[0].message).toBe(
    "Keep it to 10,000 characters.",
  );
});

it("refuses dates and times that do not exist", () => {
  expect(
    ["2027-02-29", "2027-3-1", "2028-02-29"].map((value) => day.safeParse(value).success),
  ).toEqual([false, false, true]);
  expect(["24:00", "9:00", "21:00"].map((value) => clockTime.safeParse(value).success)).toEqual([
    false,
    false,
    true,
  ]);
});
