import { CRISIS_TOPICS, RISK_TOPICS, riskOf } from "@habit-coach/core/safety/risk";
import { expect, it } from "vitest";

import { supportText } from "./support";

const replies = (topic, region) =>
  Array.from({ length: 8 }, (_, followUp) => supportText(riskOf(topic), region, { followUp }));

it.each(RISK_TOPICS)("answers %s with one question, and never twice the same in a row", (topic) => {
  replies(topic, "GB").forEach((text, index, all) => {
    expect(text).toMatch(/^[^?{}]+\?$/);
    expect(text.split(" ").length).toBeLessThanOrEqual(120);
    expect(text).not.toBe(all[index - 1]);
  });
});

it.each(CRISIS_TOPICS)("gives the line and the emergency number in every reply to %s", (topic) => {
  for (const text of replies(topic, "AU")) expect(text).toMatch(/13 11 14.*000/);
  for (const text of replies(topic, "FR")) expect(text).toMatch(/findahelpline.*local emergency/);
});

it("asks about suicide directly when a crisis has no topic", () => {
  expect(supportText({ level: "crisis", topic: null }, "US")).toMatch(/thinking about suicide\?$/);
});

it("sends someone who is stopping heavy drinking to a doctor first", () => {
  expect(supportText(riskOf("withdrawal"), "US")).toContain("see a doctor first");
});
