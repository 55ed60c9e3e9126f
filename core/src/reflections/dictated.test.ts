import { expect, test } from "vitest";

import { addSpoken } from "./dictated";

test.each([
  ["", " went running", "Went running"],
  ["I ran", "in the rain", "I ran in the rain"],
  ["I ran ", " in the rain", "I ran in the rain"],
  ["I ran.", "it rained", "I ran. It rained"],
  ["I ran\n", "it rained", "I ran\nIt rained"],
  ["今日は", "走った", "今日は走った"],
  ["I ran", "  ", "I ran"],
])("%j and spoken %j make %j", (typed, spoken, text) => {
  expect(addSpoken(typed, spoken)).toBe(text);
});
