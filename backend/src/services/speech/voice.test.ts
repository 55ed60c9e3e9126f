import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { createVoice } from "./voice";

test("a voice that is turned off says so", async () => {
  expect(await createVoice({ enabled: false }).speak("Hello.")).toEqual({
    failure: "LOCAL_MODELS is off.",
  });
});

test("unloading ends the speech under way, and the next one starts afresh and names missing weights", async () => {
  const voice = createVoice({ enabled: true, folder: join(tmpdir(), "no weights here") });
  onTestFinished(voice.unload);
  const cutShort = voice.speak("Hello.");
  voice.unload();
  expect(await cutShort).toEqual({ failure: expect.stringContaining("stopped") });
  expect(await voice.speak("Hello.")).toEqual({
    failure: expect.stringMatching(/no weights here.*Kokoro/),
  });
});
