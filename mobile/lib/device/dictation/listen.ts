import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as speech,
  type ExpoSpeechRecognitionOptions,
} from "expo-speech-recognition";

import type { DictationFailure, DictationListener, Listening } from "./types";

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, DictationFailure>> = {
  "not-allowed": "denied",
  network: "needs-connection",
  "no-speech": "heard-nothing",
  "speech-timeout": "heard-nothing",
};

let interruptCurrent: (() => void) | undefined;

/** There is one recogniser and its events name no owner, so a new listener ends the last. */
export function listenWith(
  options: ExpoSpeechRecognitionOptions,
  listener: DictationListener,
): Listening {
  interruptCurrent?.();
  const subscriptions = [
    speech.addListener("result", ({ results: [best], isFinal }) => {
      // In a browser, the library goes on calling a listener that has been removed.
      if (best && interruptCurrent === interrupt) listener.onWords(best.transcript, isFinal);
    }),
    speech.addListener("error", ({ error }) => {
      end(error === "aborted" ? null : (FAILURES[error] ?? "failed"));
    }),
    speech.addListener("end", () => end(null)),
  ];

  /** False when it was already over. */
  function release(): boolean {
    if (interruptCurrent !== interrupt) return false;
    interruptCurrent = undefined;
    for (const subscription of subscriptions) subscription.remove();
    return true;
  }
  function end(failure: DictationFailure | null): void {
    if (release()) listener.onEnd(failure);
  }
  function interrupt(): void {
    end(null);
    speech.abort();
  }

  interruptCurrent = interrupt;
  speech.start({ interimResults: true, maxAlternatives: 1, addsPunctuation: true, ...options });
  return {
    finish: () => speech.stop(),
    cancel() {
      if (release()) speech.abort();
    },
  };
}
