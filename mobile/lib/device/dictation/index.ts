import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule as speech } from "expo-speech-recognition";
import { Platform } from "react-native";

import { listenWith } from "./listen";
import type { Dictation, Recogniser } from "./types";

// Android 13 brought continuous and on-device recognition, and the list of installed languages.
const isOldAndroid = (): boolean => Platform.OS === "android" && Platform.Version < 33;

async function chooseRecogniser(): Promise<Recogniser> {
  const [{ languageTag, languageCode }] = getLocales();
  if (isOldAndroid()) return { place: "phone-service", language: languageTag };

  // Some Android services cannot list their languages, and still recognise speech.
  const { locales, installedLocales } = await speech
    .getSupportedLocales({})
    .catch(() => ({ locales: [], installedLocales: [] }));
  const closest = (tags: string[]): string | undefined =>
    tags.find((tag) => tag === languageTag) ??
    tags.find((tag) => tag.split("-")[0] === languageCode);

  const installed = closest(installedLocales);
  // iOS answers for the phone's own language only, and silently uses the network for another.
  const vouchedFor = Platform.OS === "android" || installed === languageTag;
  if (installed && vouchedFor && speech.supportsOnDeviceRecognition()) {
    return { place: "device", language: installed };
  }
  return { place: "phone-service", language: closest(locales) ?? languageTag };
}

let refusedSinceLaunch = false;

export const dictation: Dictation = {
  async isOffered() {
    // Android's "Only this time" also reads as denied once it has run out, so the status won't do.
    const { granted, canAskAgain } = await speech.getMicrophonePermissionsAsync();
    return (granted || (canAskAgain && !refusedSinceLaunch)) && speech.isRecognitionAvailable();
  },

  async prepare() {
    const recogniser = await chooseRecogniser();
    const { granted } = await (recogniser.place === "device"
      ? speech.requestMicrophonePermissionsAsync()
      : speech.requestPermissionsAsync());
    refusedSinceLaunch = !granted;
    return granted ? recogniser : null;
  },

  listen: ({ place, language }, listener) =>
    listenWith(
      {
        lang: language,
        continuous: !isOldAndroid(),
        requiresOnDeviceRecognition: place === "device",
        iosTaskHint: "dictation",
        androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
      },
      listener,
    ),
};
