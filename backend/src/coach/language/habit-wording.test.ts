import fc from "fast-check";
import { expect, it } from "vitest";

import { keptPhrase } from "./habit-names";
import { spoken, wordingOf } from "./habit-wording";

const habit = (name, kind = "do", targetCount = 1) => ({ name, kind, targetCount });

it.each([
  [habit("Run"), "ran", "running"],
  [habit("Stretch and strengthen"), "stretched and strengthened", "stretching and strengthening"],
  [habit("Study for 30 minutes"), "studied for 30 minutes", "studying for 30 minutes"],
  [habit("Make my bed"), "made your bed", "making your bed"],
  [habit("Reading"), "read", "reading"],
  [habit("Morning walk"), "did your morning walk", "your morning walk"],
  [habit("Book club"), "ticked off “Book club”", "“Book club”"],
  [habit("Drink water", "do", 3), "hit your target for drinking water", "drinking water"],
  [habit("No alcohol", "dont"), "avoided alcohol", "avoiding alcohol"],
  [habit("Phone in bed", "dont"), "avoided your phone in bed", "avoiding your phone in bed"],
  [habit("Don't bite my nails", "dont"), "avoided biting your nails", "avoiding biting your nails"],
  [habit("Less sugar", "dont"), "kept to “Less sugar”", "“Less sugar”"],
])("says %j as a person would", (one, kept, noun) => {
  expect(wordingOf(one)).toMatchObject({ kept, noun });
});

it("never rewords a quotation or loses a figure, whatever the habit is called", () => {
  const name = fc
    .string({ minLength: 1, maxLength: 30 })
    .filter((text) => /^[^"]*\w[^"]*$/.test(text));
  fc.assert(
    fc.property(name, fc.constantFrom("do", "dont"), (text, kind) => {
      const phrase = keptPhrase(habit(text, kind));
      const said = spoken(`You ${phrase} on 3 of 4 days; you wrote "${phrase}".`, [
        { habit: habit(text, kind) },
      ]);
      expect(said.endsWith(` on 3 of 4 days; you wrote "${phrase}".`)).toBe(true);
    }),
    { seed: 11, numRuns: 200 },
  );
});
