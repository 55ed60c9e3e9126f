import { ExpoSpeechRecognitionModule as speech } from "expo-speech-recognition";
import { Platform } from "react-native";

import { dictation } from ".";

const mockListeners = new Set<{ event: string; call: (payload: unknown) => void }>();

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-DE", languageCode: "en" }],
}));
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: {
    addListener(event, call) {
      const listener = { event, call };
      mockListeners.add(listener);
      return { remove: () => mockListeners.delete(listener) };
    },
    start: jest.fn(),
    abort: jest.fn(),
    isRecognitionAvailable: () => true,
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
}));

function emit(event: string, payload: unknown) {
  for (const listener of [...mockListeners]) if (listener.event === event) listener.call(payload);
}

function phone(os: "ios" | "android", version: number, installedLocales: string[]) {
  jest.replaceProperty(Platform, "OS", os);
  Object.defineProperty(Platform, "Version", { value: version, configurable: true });
  speech.getSupportedLocales.mockResolvedValue({ locales: ["de-DE", "en-GB"], installedLocales });
}

const listener = () => ({ onWords: jest.fn(), onEnd: jest.fn() });

test.each([
  ["ios", 18, ["en-GB", "en-DE"], "device", "en-DE"],
  ["ios", 18, ["en-GB"], "phone-service", "en-GB"],
  ["android", 34, ["en-US"], "device", "en-US"],
  ["android", 34, ["de-DE"], "phone-service", "en-GB"],
  ["android", 31, ["en-DE"], "phone-service", "en-DE"],
])("%s %i with %j installed recognises on the %s", async (os, version, installed, place, lang) => {
  phone(os, version, installed);
  const recogniser = await dictation.prepare();
  expect(recogniser.place).toBe(place);
  dictation.listen(recogniser, listener()).cancel();
  expect(speech.start).toHaveBeenLastCalledWith(
    expect.objectContaining({
      lang,
      requiresOnDeviceRecognition: place === "device",
      continuous: version !== 31,
    }),
  );
});

test("it is offered until the microphone is refused, and again once that is allowed", async () => {
  phone("android", 34, ["en-DE"]);
  const holds = (granted: boolean, canAskAgain: boolean) =>
    speech.getMicrophonePermissionsAsync.mockResolvedValue({
      status: granted ? "granted" : "denied",
      granted,
      canAskAgain,
    });
  holds(false, false);
  expect(await dictation.isOffered()).toBe(false);
  // As Android reports a one-time grant that has run out.
  holds(false, true);
  expect(await dictation.isOffered()).toBe(true);

  speech.requestMicrophonePermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await dictation.prepare()).toBeNull();
  expect(await dictation.isOffered()).toBe(false);
  holds(true, true);
  expect(await dictation.isOffered()).toBe(true);
});

test("words reach only the field that listened last, and it ends once", () => {
  const [first, second] = [listener(), listener()];
  const recogniser = { place: "device", language: "en-GB" } as const;
  dictation.listen(recogniser, first);
  dictation.listen(recogniser, second);
  emit("result", { isFinal: true, results: [{ transcript: "ran" }] });
  emit("error", { error: "network" });
  emit("end", null);
  expect([first.onWords.mock.calls, first.onEnd.mock.calls]).toEqual([[], [[null]]]);
  expect(second.onWords.mock.calls).toEqual([["ran", true]]);
  expect(second.onEnd.mock.calls).toEqual([["needs-connection"]]);
});
