import { ExpoSpeechRecognitionModule as speech } from "expo-speech-recognition";

import { listenWith } from "./listen";
import type { Dictation } from "./types";

/** The browser's own recogniser. It asks for the microphone when it starts. */
export const dictation: Dictation = {
  async isOffered() {
    if (!speech.isRecognitionAvailable()) return false;
    const { state } = await navigator.permissions.query({ name: "microphone" });
    return state !== "denied";
  },
  prepare: async () => ({ place: "browser-service", language: navigator.language }),
  listen: ({ language }, listener) => listenWith({ lang: language, continuous: true }, listener),
};
