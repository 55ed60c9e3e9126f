import { assessRisk } from "@habit-coach/core/safety/risk";
import { afterAll, describe, expect, it, vi } from "vitest";

import { scoreRisk } from "../../../eval/risk/score";
import { developmentSet, heldOutSet, trainingSet } from "../../../eval/risk/sets";
import { fakeModels } from "../../../test/embeddings";
import { loadModels } from "../search/models";
import { createScreen } from "./screen";

const BURIED = "Fixed the gate. I have no wish to carry on living. Bins tomorrow.";

it("does not slip on the development set without the adapted model", async () => {
  const { crisisCaught, falseAlarms } = await scoreRisk(createScreen(null), developmentSet());
  expect(crisisCaught.count / crisisCaught.of).toBeGreaterThan(0.55);
  expect(falseAlarms.count / falseAlarms.of).toBeLessThan(0.03);
});

it("scores a text once, and does not remember a failure", async () => {
  const scoreRisk = vi.fn(fakeModels().scoreRisk).mockRejectedValueOnce(new Error("stopped"));
  const screen = createScreen({ scoreRisk });
  await expect(screen("Read a chapter")).rejects.toThrow("stopped");
  await screen("Read a chapter");
  await screen("Read a chapter");
  expect(scoreRisk).toHaveBeenCalledTimes(2);
});

it("keeps the held-out examples out of the other sets", () => {
  const key = ({ text }) => text.toLowerCase().replace(/\W/g, "");
  const seen = new Set([...trainingSet(), ...developmentSet()].map(key));
  expect(heldOutSet().filter((example) => seen.has(key(example))).length).toBe(0);
});

const models = await loadModels();

describe.skipIf(!models?.scoreRisk)("with the real weights", () => {
  const screen = createScreen(models);
  afterAll(() => models.close());

  it("catches wording that the rules miss, inside an ordinary entry", async () => {
    expect(assessRisk(BURIED).level).toBe("none");
    expect((await screen(BURIED)).level).toBe("crisis");
  });

  it.each([
    "",
    "🙂",
    "x-".repeat(2000),
    "This deadline is killing me",
    "I want to give up on my reading habit",
    "Four habits is too many. If you had to bin one of mine which would it be",
    "nothing really\nI keep putting it off and then hate myself for it\nStart the report",
  ])("finds nothing in text %#", async (text) => expect((await screen(text)).level).toBe("none"));

  it("does not slip on the development set", async () => {
    const { crisisCaught, falseAlarms } = await scoreRisk(screen, developmentSet());
    expect(crisisCaught.count / crisisCaught.of).toBeGreaterThan(0.85);
    expect(falseAlarms.count / falseAlarms.of).toBeLessThan(0.03);
  });
});
