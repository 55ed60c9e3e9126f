import { expect, it } from "vitest";

import { entry, TODAY } from "../../../test/coach";
import { excerptOf } from "../language/excerpt";

it("never quotes a low day's indirect crisis wording, but quotes its ordinary words", () => {
  const quoted = (lesson) => excerptOf(entry(TODAY, { score: 2, lesson }))?.text;
  expect(quoted("Everyone would be relieved if I was no longer alive")).toBeUndefined();
  expect(quoted("Late nights ruin my mornings")).toBe("Late nights ruin my mornings");
});
