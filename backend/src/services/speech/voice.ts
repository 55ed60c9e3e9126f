import type { ChildProcess } from "node:child_process";

import type { ModelOptions } from "../../model-files";
import { startWorkerProcess } from "../../workers";

/** The speech worker's answer to a text. */
export type SpeechAnswer = { audio: Buffer } | { failure: string };

export interface Voice {
  /** The text as MP3, one call at a time. A failure never quotes the text. */
  speak(text: string): Promise<SpeechAnswer>;
  /** Frees the model, failing any speech under way. The next `speak` loads it again. */
  unload(): void;
}

/** Kokoro, loaded by the first `speak`. */
export function createVoice({ enabled, folder }: ModelOptions): Voice {
  let running: { child: ChildProcess; stopped: Promise<SpeechAnswer> } | undefined;

  function load(): NonNullable<typeof running> {
    const child = startWorkerProcess("speech", folder ? [folder] : []);
    const stopped = new Promise<SpeechAnswer>((resolve) => {
      const stop = (reason: unknown): void => {
        if (running?.child === child) running = undefined;
        resolve({ failure: `The voice stopped: ${reason}` });
      };
      child.on("error", stop).on("exit", (code, signal) => stop(signal ?? `exit code ${code}`));
    });
    return { child, stopped };
  }

  return {
    async speak(text) {
      if (!enabled) return { failure: "LOCAL_MODELS is off." };
      const { child, stopped } = (running ??= load());
      const answered = new Promise<SpeechAnswer>((resolve) => child.once("message", resolve));
      child.send(text);
      return Promise.race([answered, stopped]);
    },
    unload() {
      running?.child.kill();
      running = undefined;
    },
  };
}
