import { GoogleSignin } from "@react-native-google-signin/google-signin";

import type { Credential } from "./types";

/** Null when the user backs out. */
export async function proveWithGoogle(): Promise<Credential | null> {
  GoogleSignin.configure({
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === "cancelled") return null;
  // The app keeps its own session. Google's would pick the same account next time, unasked.
  await GoogleSignin.signOut();
  if (!response.data.idToken) throw new Error("Google returned no token.");
  return { idToken: response.data.idToken };
}
