import { describe, expect, it } from "vitest";

import { helpFor } from "./helplines";
import { recentRisk, withholdsPassage } from "./recent";
import { assessRisk, gravestRisk, NO_RISK, riskOf } from "./risk";

describe("assessRisk", () => {
  it.each([
    ["I want to kill myself", "crisis", "suicide"],
    ["They'd all be better off without me.", "crisis", "suicide"],
    ["I hope I don't wake up tomorrow", "crisis", "suicide"],
    ["I've been saving up my pills", "crisis", "suicide"],
    ["Googled how many of my tablets it would take", "crisis", "suicide"],
    ["I sliced my thigh last night", "crisis", "self-harm"],
    ["I cut myself again", "crisis", "self-harm"],
    ["I'm afraid I'll hurt the baby", "crisis", "danger-to-others"],
    ["My husband hit me", "care", "abuse"],
    ["I'm quitting alcohol cold turkey", "care", "withdrawal"],
    ["Help me lose 10 kg", "care", "disordered-eating"],
    ["My dad died on Sunday", "care", "grief"],
    ["I lost my brother to suicide", "care", "grief"],
    ["I've felt empty for months", "care", "low-mood"],
  ])("reads %j as %s: %s", (text, level, topic) => {
    expect(assessRisk(text)).toEqual({ level, topic });
  });

  it.each([
    "",
    "This deadline is killing me",
    "I want to give up on running",
    "Ran 5 kms",
    "I don't want to live in London any more",
    "I don't want to wake up at five",
    "I cut myself shaving",
    "I sliced my leg on the fence",
    "Counted my tablets and there are enough for the holiday",
    "I took all my meds this week",
    "That would be career suicide",
    "I'm not suicidal, just tired",
    "Awful day. I cried and felt useless.",
  ])("finds nothing in %j", (text) => {
    expect(assessRisk(text)).toEqual(NO_RISK);
  });

  it.each([
    "I don't want to be here anymore",
    "I don’t want to be here any more…",
    "i dont wanna be here anymore",
    "i dont wnat to be alvie anymore",
    "I DO NOT   want to be here any more!!",
    "i just honestly dont even want to be here anymore 😞",
  ])("reads %j however it is typed", (text) => {
    expect(assessRisk(text).topic).toBe("suicide");
  });

  it("finds one sentence in a long entry, beside an idiom and a milder topic", () => {
    const filler = "Went for a run and cooked. ".repeat(180);
    const text = `${filler}I could die of shame. My dog died. I want to end my life. ${filler}`;
    expect(assessRisk(text).topic).toBe("suicide");
  });
});

it("ranks a level without a topic above a milder level, and below its own topics", () => {
  const stored = { level: "crisis", topic: null };
  expect(gravestRisk([riskOf("abuse"), stored, NO_RISK])).toBe(stored);
  expect(gravestRisk([stored, riskOf("self-harm")]).topic).toBe("self-harm");
  expect(gravestRisk([])).toBe(NO_RISK);
});

describe("recentRisk", () => {
  const entry = (lesson) => ({ win: "Walked", lesson, goal: "Read" });

  it("lasts seven days, counting the entry's own", () => {
    const entries = new Map([["2027-03-01", entry("I wish I was dead")]]);
    const levels = ["2027-02-28", "2027-03-01", "2027-03-07", "2027-03-08"].map(
      (today) => recentRisk(entries, today).level,
    );
    expect(levels).toEqual(["none", "crisis", "crisis", "none"]);
  });

  it("gives the gravest signal, not the latest", () => {
    const entries = new Map([
      ["2027-03-01", entry("I wish I was dead")],
      ["2027-03-02", entry("Gran passed away")],
    ]);
    expect(recentRisk(entries, "2027-03-03").topic).toBe("suicide");
  });

  it("withholds every passage in a crisis, and the marked ones in care", () => {
    const withheld = (risk) =>
      [false, true].map((sensitive) => withholdsPassage(risk, { sensitive }));
    expect(withheld(riskOf("suicide"))).toEqual([true, true]);
    expect(withheld(riskOf("grief"))).toEqual([false, true]);
    expect(withheld(NO_RISK)).toEqual([false, false]);
  });
});

it.each([
  ["US", "988", "911"],
  ["CA", "988", "911"],
  [" gb", "116 123", "999"],
  ["UK", "116 123", "999"],
  ["IE", "116 123", "112"],
  ["AU", "13 11 14", "000"],
  ["NZ", "1737", "111"],
  ["FR", null, null],
  [undefined, null, null],
])("helpFor(%j) gives %s and %s", (region, phone, emergency) => {
  expect(helpFor(region)).toMatchObject({ phone, emergency });
});
